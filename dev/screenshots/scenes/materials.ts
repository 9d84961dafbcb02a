import { reachConfirmation } from '../../browser/laserSteps';
import {
  completeBurn,
  openMaterialTest,
  openNameList,
  submitNameList,
} from '../../browser/materialSteps';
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
  await openMaterialTest(app);
  await capture('grid');
  await app.fill('Lowest speed', '100');
  await app.fill('Highest power', '10');
  await capture('grid-invalid');
  await app.tap('Test card', 'radio');
  await capture('test-card');
};

export const showGridResult: Scene = async ({ openApp, capture }) => {
  const app = await openApp();
  await openMaterialTest(app);
  await app.tap('Preview');
  await capture('grid-preview');
  await completeBurn(app, 'Send & Burn');
  await capture('grid-done');
  await app.tap('Pick the best square');
  await app.tap('80% at 2000 mm/min', 'radio');
  await capture('grid-result');
  await app.tap('Save as my material');
  await capture('grid-saved');
};

export const showLargestGridResult: Scene = async ({ openApp, capture }) => {
  const app = await openApp();
  await openMaterialTest(app);
  const slider = app.page.getByRole('slider', { name: 'Grid size' });
  await slider.scrollIntoViewIfNeeded();
  const { width, height } = (await slider.boundingBox())!;
  await slider.tap({ position: { x: width - 1, y: height / 2 } });
  await app.waitForText('10 × 10');
  await app.tap('Preview');
  await completeBurn(app, 'Send & Burn');
  await app.tap('Pick the best square');
  await app.tap('82% at 2111 mm/min', 'radio');
  await capture('grid-result-largest');
};

export const showNameBatch: Scene = async ({ openApp, capture }) => {
  const app = await openApp();
  await openNameList(app);
  await submitNameList(app, 'Amy\nRex 🐶');
  await capture('batch-list-invalid');
  await submitNameList(app, 'Amy\nJo\nBartholomew Alexander\nPriya\nZoë');
  await capture('batch-pieces');
  await app.tap('Jo: To burn');
  await capture('batch-entry');
  await app.tap('Skip it');
  await app.tap('Preview “Amy”');
  await capture('batch-preview');
  await completeBurn(app, 'Send & Burn');
  await capture('batch-done');
  await app.tap(/^Next name/);
  await reachConfirmation(app);
  await capture('batch-confirmation');
  await app.tap('Close');
  await app.tap('Done');
  await capture('batch-on-home');
  await app.tap(/^Continue the name batch/);
  await capture('batch-progress');
};
