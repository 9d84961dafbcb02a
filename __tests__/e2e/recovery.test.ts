import { causeRenderError } from '../../dev/browser/homeSteps';
import { openDraftPreview, startBurn } from '../../dev/browser/laserSteps';
import {
  createCoaster,
  createDraftState,
} from '../../dev/browser/sampleDesigns';
import { waitUntil } from '../support/waitUntil';
import { openTestApp } from './support/openTestApp';

async function openAppWithDraft() {
  return openTestApp({ storedState: createDraftState(await createCoaster()) });
}

it('keeps the draft through a render error', async () => {
  const app = await openAppWithDraft();
  await causeRenderError(app);

  await app.tap('Back to home');

  expect(
    await app.page
      .getByRole('button', { name: /Continue editing/ })
      .textContent(),
  ).toContain('Sam & Lee');
});

it('stops a running job from the recovery screen', async () => {
  const app = await openAppWithDraft();
  await openDraftPreview(app);
  await startBurn(app);
  await app.restart();
  await app.waitForText('Connected');
  await causeRenderError(app);

  await app.tap(/^Stop/);

  await waitUntil(() => app.simulator.laser.state === 'Idle');
  expect(app.simulator.laser.isBeamOn).toBe(false);
});
