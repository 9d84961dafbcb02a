import { archiveUnreadableSlices, createStore } from '../../src/store';
import { flushState } from '../../src/store/flushState';
import { setCurrentMaterial } from '../../src/store/slices/materialsSlice';
import { acceptSafetyNotice } from '../../src/store/slices/settingsSlice';
import { createTestStore } from '../support/createTestStore';

const MATERIALS_KEY = 'persist:materials';

async function createStoredApp() {
  const { store, services } = await createTestStore();
  store.dispatch(acceptSafetyNotice());
  store.dispatch(setCurrentMaterial('slate'));
  await store.dispatch(flushState());
  return { store, services };
}

it('restores the stored state after a restart', async () => {
  const { services } = await createStoredApp();

  expect(
    (await createStore(services)).getState().materials.currentMaterialId,
  ).toBe('slate');
});

describe.each([
  ['truncated', text => text.slice(0, 20)],
  ['invalid', text => text.replace('"[]"', '"7"')],
  [
    'from a later format version',
    text => text.replace('version\\":1', 'version\\":2'),
  ],
])('a stored slice that is %s', (_description, corruptText) => {
  async function createCorruptApp() {
    const { services } = await createStoredApp();
    const corruptedText = corruptText(
      await services.storage.getItem(MATERIALS_KEY),
    );
    await services.storage.setItem(MATERIALS_KEY, corruptedText);
    return { services, corruptedText };
  }

  it('fails the load and is not overwritten', async () => {
    const { services, corruptedText } = await createCorruptApp();

    await expect(createStore(services)).rejects.toThrow();

    expect(await services.storage.getItem(MATERIALS_KEY)).toBe(corruptedText);
  });

  it('is copied to a backup key when the user continues without it', async () => {
    const { services, corruptedText } = await createCorruptApp();
    const setItem = jest.spyOn(services.storage, 'setItem');

    await archiveUnreadableSlices(services);

    expect(setItem.mock.calls).toEqual([
      [expect.stringMatching(/^backup:materials:/), corruptedText],
    ]);
  });

  it('does not take the other slices with it', async () => {
    const { services } = await createCorruptApp();

    await archiveUnreadableSlices(services);

    expect(
      (await createStore(services)).getState().settings.hasAcceptedSafetyNotice,
    ).toBe(true);
  });
});

it('reports a failed write', async () => {
  const { store, services } = await createStoredApp();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(services.storage, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));

  store.dispatch(setCurrentMaterial('cork'));
  await store.dispatch(flushState());

  expect(store.getState().settings.hasStorageFailure).toBe(true);
});
