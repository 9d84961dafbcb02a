import { createNativeStorage } from '../../src/native/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

it('opens the same database each time', async () => {
  await createNativeStorage().setItem('persist:editor', '{}');

  expect(await createNativeStorage().getItem('persist:editor')).toBe('{}');
});
