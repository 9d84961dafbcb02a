import { createTag } from '../../dev/browser/sampleDesigns';
import {
  checkSubject,
  movePreviewDesign,
  setPreviewMaterial,
  setPreviewSettings,
} from '../../src/store/preview/previewThunks';
import { selectBatch, setBatch } from '../../src/store/slices/batchSlice';
import { openDesign, selectDraft } from '../../src/store/slices/editorSlice';
import { selectMaterialById } from '../../src/store/slices/materialsSlice';
import {
  openPreview,
  selectPreviewSubject,
} from '../../src/store/slices/previewSlice';
import { createTestStore } from '../support/createTestStore';

const SETTINGS = { power_pct: 37, speed_mmmin: 900, passes: 2 };

async function createStoreWithDraft() {
  const { store } = await createTestStore();
  store.dispatch(openDesign(createTag()));
  return store;
}

it('writes an edit of the draft back to the editor', async () => {
  const store = await createStoreWithDraft();
  store.dispatch(openPreview({ source: 'draft' }));

  store.dispatch(setPreviewSettings('cut', SETTINGS));

  expect(selectDraft(store.getState()).settingsOverrides.cut).toEqual(SETTINGS);
});

it('drops the edited settings with their material', async () => {
  const store = await createStoreWithDraft();
  store.dispatch(setPreviewSettings('cut', SETTINGS));

  store.dispatch(
    setPreviewMaterial(selectMaterialById(store.getState(), 'cork')),
  );

  expect(selectDraft(store.getState()).settingsOverrides).toEqual({});
});

it('moves a test card without touching the draft', async () => {
  const store = await createStoreWithDraft();
  store.dispatch(openPreview({ source: 'testCard', design: createTag() }));

  store.dispatch(movePreviewDesign({ x: 5, y: 0 }));

  expect(selectPreviewSubject(store.getState()).design.fitTarget.x_mm).toBe(5);
  expect(selectDraft(store.getState()).fitTarget.x_mm).toBe(0);
});

it('moves the template of a batch with its piece', async () => {
  const store = await createStoreWithDraft();
  const template = createTag();
  store.dispatch(setBatch({ template, objectId: 'text', entries: [] }));
  store.dispatch(openPreview({ source: 'batch', design: template }));

  store.dispatch(movePreviewDesign({ x: 5, y: 0 }));

  expect(selectBatch(store.getState()).template.fitTarget.x_mm).toBe(5);
});

it('moves the draft that a batch came from with its piece', async () => {
  const store = await createStoreWithDraft();
  const template = selectDraft(store.getState());
  store.dispatch(setBatch({ template, objectId: 'text', entries: [] }));
  store.dispatch(openPreview({ source: 'batch', design: template }));

  store.dispatch(movePreviewDesign({ x: 5, y: 0 }));

  expect(selectDraft(store.getState()).fitTarget.x_mm).toBe(5);
});

it('checks only the cuts of a subject that has the flag', async () => {
  const store = await createStoreWithDraft();
  store.dispatch(openPreview({ source: 'draft', isCutsOnly: true }));

  const { request } = await store.dispatch(
    checkSubject(selectPreviewSubject(store.getState())),
  );

  expect(request.artwork.layers).toMatchObject([{ operation: 'cut' }]);
});
