import { createTextObject } from '../../src/engine/design/textObject';
import { getArtworkResolver } from '../../src/services/artworkResolver';
import {
  createBatchSubject,
  saveBatch,
} from '../../src/store/batch/batchThunks';
import { createDesign } from '../../src/store/editor/draftThunks';
import { advanceBatchPreview } from '../../src/store/preview/previewThunks';
import {
  selectBatch,
  selectNextEntry,
  setEntryStatus,
} from '../../src/store/slices/batchSlice';
import { setBurnJob } from '../../src/store/slices/burnSlice';
import { selectCurrentMaterial } from '../../src/store/slices/materialsSlice';
import {
  openPreview,
  selectPreviewSubject,
} from '../../src/store/slices/previewSlice';
import { createTestStore } from '../support/createTestStore';

async function createStoreWithBatch() {
  const { store, services } = await createTestStore();
  const text = await createTextObject(
    getArtworkResolver(services),
    { text: 'Name' },
    { x: 50, y: 50 },
  );
  const source = {
    template: createDesign(selectCurrentMaterial(store.getState()), [text]),
    objectId: text.id,
  };
  await store.dispatch(saveBatch(source, ['Amy', 'Tom']));
  async function endNextBurn(state) {
    const subject = await store.dispatch(
      createBatchSubject(selectNextEntry(store.getState())),
    );
    store.dispatch(setBurnJob({ id: 'job', state, subject }));
  }
  return { store, source, endNextBurn };
}

it('moves to the next name after a burn that is done', async () => {
  const { store, endNextBurn } = await createStoreWithBatch();

  await endNextBurn('done');

  expect(selectNextEntry(store.getState()).name).toBe('Tom');
});

it.each(['stopped', 'error', 'unconfirmed'])(
  'stays on the name after a burn that is %s',
  async state => {
    const { store, endNextBurn } = await createStoreWithBatch();

    await endNextBurn(state);

    expect(selectNextEntry(store.getState()).name).toBe('Amy');
  },
);

it('shows the next name in a Preview that showed the last one', async () => {
  const { store } = await createStoreWithBatch();
  const [amy, tom] = selectBatch(store.getState()).entries;
  store.dispatch(openPreview(await store.dispatch(createBatchSubject(amy))));

  await store.dispatch(advanceBatchPreview(tom));

  expect(selectPreviewSubject(store.getState()).design.name).toBe('Tom');
});

it('passes over a skipped name', async () => {
  const { store } = await createStoreWithBatch();

  store.dispatch(
    setEntryStatus({
      id: selectNextEntry(store.getState()).id,
      status: 'skipped',
    }),
  );

  expect(selectNextEntry(store.getState()).name).toBe('Tom');
});

it('keeps the progress when the list is edited', async () => {
  const { store, source, endNextBurn } = await createStoreWithBatch();
  await endNextBurn('done');

  await store.dispatch(saveBatch(source, ['Zoe', 'Amy', 'Amy']));

  expect(
    selectBatch(store.getState()).entries.map(({ status }) => status),
  ).toEqual(['pending', 'done', 'pending']);
});

it('refuses a list with a character that the font lacks, and names it', async () => {
  const { store, source } = await createStoreWithBatch();

  await expect(
    store.dispatch(saveBatch(source, ['Zoë', 'Rex 🐶'])),
  ).rejects.toMatchObject({
    code: 'namesLackCharacters',
    details: { names: 'Rex 🐶 (🐶)' },
  });
});
