import {
  confirmBurn,
  getButton,
  startBurn,
  waitForStatus,
} from '../../dev/browser/laserSteps';
import { completeFirstRun } from '../../dev/browser/homeSteps';
import {
  completeBurn,
  openNameList,
  submitNameList,
} from '../../dev/browser/materialSteps';
import { waitUntil } from '../support/waitUntil';
import { openTestApp } from './support/openTestApp';

const LOCK_DURATION_MS = 600000;

async function finishBurnWhileLocked(app) {
  const { laser } = app.simulator;
  await waitForStatus(app, 'Burning');
  await app.setInForeground(false);
  await waitUntil(() => laser.openConnectionCount === 0);
  laser.finishMotion();
  await app.page.clock.setSystemTime(Date.now() + LOCK_DURATION_MS);
  await app.setInForeground(true);
}

it('burns three coasters from a fresh install, through a locked phone, a restart and a spoiled piece', async () => {
  const app = await openTestApp({ isFreshInstall: true });
  await app.page.clock.install();
  await completeFirstRun(app);
  await openNameList(app);
  await submitNameList(app, ' Amy\r\n\r\nJo \r\nBartholomew\r\n');

  await app.tap('Preview “Amy”');
  await completeBurn(app, 'Send & Burn');
  await app.tap('Next name: Jo');
  await confirmBurn(app);
  await finishBurnWhileLocked(app);
  await app.tap("Yes, it's finished");
  await app.waitForText('2 of 3 burnt');
  await app.restart();
  await app.tap('Continue the name batch: 2 of 3 burnt');
  await app.tap('Preview “Bartholomew”');
  await startBurn(app);
  await app.tap('Stop');
  await completeBurn(app, 'Burn again');
  await app.tap('See all names');

  await app.waitForText('3 of 3 burnt');
  const { jobs, uploads } = app.simulator.laser.records;
  expect(jobs.map(({ outcome }) => outcome === 'completed')).toEqual([
    true,
    true,
    false,
    true,
  ]);
  expect(new Set(uploads.map(({ text }) => text)).size).toBe(3);
}, 240000);

it('keeps a name skipped when the list is edited', async () => {
  const app = await openTestApp();
  await openNameList(app);
  await submitNameList(app, 'Amy\nJo');
  await app.tap('Amy: To burn');
  await app.tap('Skip it');

  await app.tap('Edit list');
  await submitNameList(app, 'Amy\nJoe');

  await getButton(app, 'Amy: Skipped').waitFor();
  expect(await getButton(app, /^Preview/).textContent()).toBe('Preview “Joe”');
});
