import { getButton } from '../../dev/browser/laserSteps';
import { openTestApp } from './support/openTestApp';

async function duplicateSlate() {
  const app = await openTestApp();
  await app.tap('Material: Wood');
  await app.tap('Manage materials');
  await app.tap('Duplicate Slate');
  return app;
}

it('saves the value that is still being typed', async () => {
  const app = await duplicateSlate();

  await app.page.getByRole('textbox', { name: 'Engrave power' }).fill('55');
  await app.tap('Save material');

  expect(await getButton(app, /^Slate copy/).textContent()).toContain('55%');
});

it('states the range and keeps the old value for an entry outside it', async () => {
  const app = await duplicateSlate();

  await app.fill('Engrave speed', '90');

  await app.waitForText('Enter a whole number from 100 to 6000');
  expect(
    await app.page.getByRole('textbox', { name: 'Engrave speed' }).inputValue(),
  ).toBe('3000');
});

it('deletes a preset after the confirmation', async () => {
  const app = await duplicateSlate();
  await app.tap('Save material');

  await app.tap(/^Slate copy/);
  await app.tap('Delete material');
  await app.tap('Delete');

  await app.waitForText('No materials of your own yet');
  expect(await getButton(app, /^Slate copy/).count()).toBe(0);
});
