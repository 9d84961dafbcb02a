import sharp from 'sharp';
import { createCachedAccountState } from '../../../dev/browser/cachedAccount';
import { createShapeObject } from '../../../src/engine/design/shapeObject';
import { archiveUnreadableSlices, createStore } from '../../../src/store';
import { createCopyName } from '../../../src/store/designs/designNames';
import {
  selectLinkedDesign,
  selectSavedDesigns,
} from '../../../src/store/designs/designSelectors';
import {
  deleteSavedDesign,
  duplicateSavedDesign,
  openSavedDesign,
  renameSavedDesign,
  saveDraft,
} from '../../../src/store/designs/designThunks';
import { removeUnusedMedia } from '../../../src/store/designs/removeUnusedMedia';
import { searchDesigns } from '../../../src/store/designs/searchDesigns';
import {
  addObjects,
  startNewDesign,
} from '../../../src/store/editor/draftThunks';
import { flushState } from '../../../src/store/flushState';
import { importImageBytes } from '../../../src/store/photo/addImage';
import {
  endSession,
  expireSession,
  startSession,
} from '../../../src/store/slices/accountSlice';
import {
  selectDraft,
  selectIsDraftUnsaved,
} from '../../../src/store/slices/editorSlice';
import { createTestStore } from '../../support/createTestStore';

const { user, cache } = createCachedAccountState().account;
const USER_DIRECTORY = `designs/${user.id}`;

let store, services;

function addShape(type) {
  store.dispatch(
    addObjects([createShapeObject({ type }, { x: 20, y: 20 }, 10)]),
  );
}

async function addPhoto() {
  const image = sharp({
    create: { width: 8, height: 8, channels: 3, background: 'grey' },
  });
  await store.dispatch(
    importImageBytes(new Uint8Array(await image.png().toBuffer())),
  );
  return selectDraft(store.getState()).objects.at(-1).payload.imageUri;
}

const listDesigns = () => selectSavedDesigns(store.getState());
const listNames = () => listDesigns().map(({ local }) => local.name);

async function listSavedShapes(id = listDesigns()[0].id) {
  await store.dispatch(openSavedDesign(id));
  return selectDraft(store.getState()).objects.map(
    ({ payload }) => payload.type,
  );
}

beforeEach(async () => {
  ({ store, services } = await createTestStore());
  store.dispatch(
    startSession({ user, entitlement: cache.entitlement, clockMs: Date.now() }),
  );
  // An expired session keeps Pro and starts no sync, so these tests open no socket.
  store.dispatch(expireSession(user.id));
  store.dispatch(startNewDesign());
  addShape('ring');
  await store.dispatch(saveDraft('Coaster'));
});

describe('saving', () => {
  it('reopens the design after a restart', async () => {
    store = await createStore(services);

    expect(await listSavedShapes()).toEqual(['ring']);
  });

  it('replaces the design and its files on the next save', async () => {
    addShape('star');

    await store.dispatch(saveDraft());

    expect(listNames()).toEqual(['Coaster']);
    expect(await services.files.listDirectory(USER_DIRECTORY)).toHaveLength(2);
    expect(selectIsDraftUnsaved(store.getState())).toBe(false);
  });

  it('needs Pro', async () => {
    store.dispatch(endSession());

    await expect(store.dispatch(saveDraft('Other'))).rejects.toMatchObject({
      code: 'proRequired',
    });
  });

  it.each([
    ['document', () => jest.spyOn(services.files, 'writeText')],
    ['index', () => jest.spyOn(services.storage, 'setItem')],
  ])(
    'keeps the previous copy and the unsaved draft when the %s cannot be written',
    async (_name, spyOnWrite) => {
      addShape('star');
      // redux-persist logs each failed write.
      jest.spyOn(console, 'error').mockImplementation(() => {});
      spyOnWrite().mockRejectedValue(new Error('ENOSPC'));

      await expect(store.dispatch(saveDraft())).rejects.toMatchObject({
        code: 'designNotStored',
      });

      expect(selectIsDraftUnsaved(store.getState())).toBe(true);
      jest.restoreAllMocks();
      store = await createStore(services);
      expect(await listSavedShapes()).toEqual(['ring']);
    },
  );

  it('keeps the previous copy when the app is killed before the index is written', async () => {
    addShape('star');
    const { setItem } = services.storage;
    const killed = new Promise(resolve => {
      services.storage.setItem = (key, value) =>
        key === 'persist:designs'
          ? new Promise(() => resolve())
          : setItem(key, value);
    });
    store.dispatch(saveDraft());
    await killed;

    store = await createStore({
      ...services,
      storage: { ...services.storage, setItem },
    });

    expect(await listSavedShapes()).toEqual(['ring']);
  });

  it('keeps the link of a design that was opened during a save', async () => {
    const [{ id }] = listDesigns();
    store.dispatch(startNewDesign());
    addShape('star');
    jest
      .spyOn(services.imageCodec, 'encodeFile')
      .mockImplementation(() => store.dispatch(openSavedDesign(id)));

    await store.dispatch(saveDraft('Star'));

    expect(selectLinkedDesign(store.getState()).id).toBe(id);
  });

  it('saves without a thumbnail when none can be made', async () => {
    jest
      .spyOn(services.imageCodec, 'encodeFile')
      .mockRejectedValue(new Error('Out of memory'));
    addShape('star');

    await store.dispatch(saveDraft());

    expect(await listSavedShapes()).toEqual(['ring', 'star']);
  });

  it('names a damaged design and leaves the draft as it is', async () => {
    const [{ id, local }] = listDesigns();
    await services.files.writeText(
      `${USER_DIRECTORY}/${local.fileId}.json`,
      '{"formatVersion":',
    );
    const draft = selectDraft(store.getState());

    await expect(store.dispatch(openSavedDesign(id))).rejects.toMatchObject({
      code: 'designUnreadable',
      details: { name: 'Coaster' },
    });

    expect(selectDraft(store.getState())).toBe(draft);
  });
});

describe('the list', () => {
  it("keeps a rename at the open draft's next save", async () => {
    await store.dispatch(renameSavedDesign(listDesigns()[0].id, ' Mat '));

    await store.dispatch(saveDraft());

    expect(listNames()).toEqual(['Mat']);
  });

  it('keeps a duplicate whole when its original is deleted', async () => {
    const [{ id }] = listDesigns();
    await store.dispatch(duplicateSavedDesign(id));

    await store.dispatch(deleteSavedDesign(id));

    expect(listNames()).toEqual(['Coaster (copy)']);
    expect(await listSavedShapes()).toEqual(['ring']);
  });

  it("removes a deleted design's files and its unchanged draft", async () => {
    await store.dispatch(deleteSavedDesign(listDesigns()[0].id));

    expect(await services.files.listDirectory(USER_DIRECTORY)).toEqual([]);
    expect(selectDraft(store.getState())).toBeNull();
  });

  it("keeps a deleted design's draft when it has unsaved changes", async () => {
    addShape('star');

    await store.dispatch(deleteSavedDesign(listDesigns()[0].id));

    expect(selectDraft(store.getState()).objects).toHaveLength(2);
  });

  it("shortens a copy's name to 60 characters without splitting an emoji", () => {
    expect(createCopyName('🐶'.repeat(30), 'copy')).toBe(
      `${'🐶'.repeat(26)} (copy)`,
    );
  });

  it.each(['zoe', 'MAT zoë', 'zoe’s'])(
    'finds "Zoë\'s mat" by the query %s',
    query => {
      const designs = ["Zoë's mat", 'Coaster'].map(name => ({
        local: { name },
      }));

      expect(searchDesigns(designs, query)).toEqual([designs[0]]);
    },
  );
});

describe('removeUnusedMedia', () => {
  async function isKept(path) {
    await store.dispatch(removeUnusedMedia());
    return services.files.hasFile(path);
  }

  it("keeps the draft's photo", async () => {
    expect(await isKept(await addPhoto())).toBe(true);
  });

  it("keeps the photo of a signed-out user's design", async () => {
    const path = await addPhoto();
    await store.dispatch(saveDraft());
    store.dispatch(startNewDesign());
    store.dispatch(endSession());

    expect(await isKept(path)).toBe(true);
  });

  it("keeps a saved design's photo when the index is lost", async () => {
    const path = await addPhoto();
    await store.dispatch(saveDraft());
    await services.storage.removeItem('persist:designs');
    store = await createStore(services);
    store.dispatch(startNewDesign());

    expect(await isKept(path)).toBe(true);
  });

  it('keeps the photo of a draft that was archived as unreadable', async () => {
    const path = await addPhoto();
    await store.dispatch(flushState());
    const storedText = await services.storage.getItem('persist:editor');
    await services.storage.setItem('persist:editor', storedText.slice(0, -1));
    await archiveUnreadableSlices(services);
    store = await createStore(services);

    expect(await isKept(path)).toBe(true);
  });

  it('removes the photo of a replaced draft', async () => {
    const path = await addPhoto();
    store.dispatch(startNewDesign());

    expect(await isKept(path)).toBe(false);
  });

  it('removes what a killed import left', async () => {
    await services.files.writeText('imports/leftover', 'bytes');

    expect(await isKept('imports/leftover')).toBe(false);
  });

  it('removes nothing when a document cannot be read', async () => {
    const path = await addPhoto();
    await store.dispatch(saveDraft());
    store.dispatch(startNewDesign());
    jest.spyOn(services.files, 'readText').mockRejectedValue(new Error('EIO'));

    expect(await isKept(path)).toBe(true);
  });
});
