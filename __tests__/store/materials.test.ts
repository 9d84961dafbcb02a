import { createLaserProfile } from '../../src/catalog/laserModels';
import { createDesign } from '../../src/store/editor/draftThunks';
import { setLaserProfile } from '../../src/store/slices/laserProfileSlice';
import {
  deleteCustomPreset,
  saveCustomPreset,
  selectCurrentMaterial,
  selectDesignMaterial,
  selectMaterialById,
  setCurrentMaterial,
} from '../../src/store/slices/materialsSlice';
import { createTestStore } from '../support/createTestStore';

async function createStoreWithCustomPreset() {
  const { store, services } = await createTestStore();
  const wood = selectCurrentMaterial(store.getState());
  const customPreset = {
    ...wood,
    id: 'walnut',
    name: 'Walnut',
    builtIn: false,
  };
  store.dispatch(saveCustomPreset(customPreset));
  const changeLaser = model =>
    store.dispatch(
      setLaserProfile(
        createLaserProfile(model, services.config.defaultLaserEndpoint),
      ),
    );
  return { store, wood, customPreset, changeLaser };
}

it("finds a design's custom preset", async () => {
  const { store, customPreset } = await createStoreWithCustomPreset();

  expect(
    selectDesignMaterial(store.getState(), createDesign(customPreset)),
  ).toEqual(customPreset);
});

it('has no material for a design whose preset was deleted', async () => {
  const { store, customPreset } = await createStoreWithCustomPreset();

  store.dispatch(deleteCustomPreset(customPreset.id));

  expect(
    selectDesignMaterial(store.getState(), createDesign(customPreset)),
  ).toBeNull();
});

it('has no material for a design made for another laser', async () => {
  const { store, wood, changeLaser } = await createStoreWithCustomPreset();

  changeLaser('T1_12W');

  expect(selectDesignMaterial(store.getState(), createDesign(wood))).toBeNull();
});

it('does not offer a custom preset on a laser of another power', async () => {
  const { store, customPreset, changeLaser } =
    await createStoreWithCustomPreset();

  changeLaser('T1_12W');

  expect(selectMaterialById(store.getState(), customPreset.id)).toBeNull();
});

it('falls back to wood when the current preset is deleted', async () => {
  const { store, customPreset } = await createStoreWithCustomPreset();
  store.dispatch(setCurrentMaterial(customPreset.id));

  store.dispatch(deleteCustomPreset(customPreset.id));

  expect(selectCurrentMaterial(store.getState()).id).toBe('wood');
});

it('does not delete a built-in preset', async () => {
  const { store } = await createStoreWithCustomPreset();

  store.dispatch(deleteCustomPreset('slate'));

  expect(selectMaterialById(store.getState(), 'slate')).not.toBeNull();
});
