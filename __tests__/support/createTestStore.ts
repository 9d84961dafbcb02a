import { createLaserProfile } from '../../src/catalog/laserModels';
import { createStore } from '../../src/store';
import { setLaserProfile } from '../../src/store/slices/laserProfileSlice';
import { createTestServices } from './createTestServices';

/** Returns a store with a T1-7W chosen. `createStore(services)` on the result is a restart. */
export async function createTestStore(overrides = {}, laserOptions = {}) {
  const context = createTestServices(overrides, laserOptions);
  const store = await createStore(context.services);
  store.dispatch(
    setLaserProfile(
      createLaserProfile('T1_7W', context.services.config.defaultLaserEndpoint),
    ),
  );
  return { ...context, store };
}
