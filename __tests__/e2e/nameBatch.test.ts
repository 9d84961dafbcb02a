import { getButton } from '../../dev/browser/laserSteps';
import {
  completeBurn,
  openNameList,
  submitNameList,
} from '../../dev/browser/materialSteps';
import { openTestApp } from './support/openTestApp';

it('burns three names in turn, across a restart', async () => {
  const app = await openTestApp();
  await openNameList(app);
  await submitNameList(app, ' Amy\r\n\r\nJo \r\nBartholomew\r\n');

  await app.tap('Preview “Amy”');
  await completeBurn(app, 'Send & Burn');
  await completeBurn(app, 'Next name: Jo');
  await app.restart();
  await app.tap('Continue the name batch: 2 of 3 burnt');
  await app.tap('Preview “Bartholomew”');
  await completeBurn(app, 'Send & Burn');
  await app.tap('See all names');

  await app.waitForText('3 of 3 burnt');
  const { jobs, uploads } = app.simulator.laser.records;
  expect(jobs.map(({ outcome }) => outcome)).toEqual([
    'completed',
    'completed',
    'completed',
  ]);
  expect(new Set(uploads.map(({ text }) => text)).size).toBe(3);
});

it('offers the following name once one is skipped', async () => {
  const app = await openTestApp();
  await openNameList(app);
  await submitNameList(app, 'Amy\nJo');

  await app.tap('Amy: To burn');
  await app.tap('Skip it');

  await getButton(app, 'Amy: Skipped').waitFor();
  expect(await getButton(app, /^Preview/).textContent()).toBe('Preview “Jo”');
});
