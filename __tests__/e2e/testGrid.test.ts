import { getButton } from '../../dev/browser/laserSteps';
import {
  completeBurn,
  openMaterialTest,
} from '../../dev/browser/materialSteps';
import { openTestApp } from './support/openTestApp';

async function openGridPreview() {
  const app = await openTestApp();
  await openMaterialTest(app);
  await app.fill('Lowest power', '20');
  await app.fill('Highest power', '100');
  await app.fill('Lowest speed', '500');
  await app.fill('Highest speed', '3000');
  await app.tap('Preview');
  await getButton(app, 'Send & Burn').waitFor();
  return app;
}

describe('acceptance check 10', () => {
  it('previews 25 cells and their 10 labels', async () => {
    const app = await openGridPreview();

    const piece = app.page.getByRole('img', { name: /^Test grid/ });
    await piece.waitFor();

    expect(await piece.locator('path[fill-rule="nonzero"]').count()).toBe(
      25 + 10,
    );
  });

  it('saves a tapped cell as a custom preset, even after a restart', async () => {
    const app = await openGridPreview();
    await completeBurn(app, 'Send & Burn');
    await app.restart();

    await app.tap(/^Pick the best square/);
    await app.tap('80% at 1750 mm/min', 'radio');
    await app.fill('Name', 'Walnut coasters');
    await app.tap('Save as my material');
    await app.tap('Done');

    await app.tap('Material: Walnut coasters');
    await app.tap('Manage materials');
    expect(await getButton(app, /^Walnut coasters/).textContent()).toContain(
      '80% · 1750 mm/min',
    );
  });
});

it('explains a reversed range at its field', async () => {
  const app = await openTestApp();
  await openMaterialTest(app);

  await app.fill('Highest power', '10');

  expect(await app.page.getByRole('alert').textContent()).toBe(
    'Must be higher than 20',
  );
});
