import type { Scene } from '../scene';

export const showCustomPresets: Scene = async ({ openApp, capture }) => {
  const app = await openApp();
  await app.tap('Material: Wood');
  await app.tap('Manage materials');
  await capture('list-empty');
  await app.tap('Duplicate Leatherette');
  await app.fill(
    'Name',
    'Rawhide hat patches from the big box on the top shelf',
  );
  await app.fill('Engrave speed', '90');
  await capture('form-invalid');
  await app.tap('Back');
  await capture('form-discard');
  await app.tap('Keep editing');
  await app.tap('Save material');
  await capture('list-long-name');
  await app.tap(/^Rawhide/);
  await app.tap('Delete material');
  await capture('delete');
};

export const showTestSetup: Scene = async ({ openApp, capture }) => {
  const app = await openApp();
  await app.tap(/^Test card \/ Grid/);
  await capture('grid');
  await app.fill('Lowest speed', '100');
  await app.fill('Highest power', '10');
  await capture('grid-invalid');
  await app.tap('Test card', 'radio');
  await capture('test-card');
};
