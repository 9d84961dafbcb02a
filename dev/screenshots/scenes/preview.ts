import {
  changeLaserModel,
  confirmOrigin,
  openDraftPreview,
  reachConfirmation,
} from '../../browser/laserSteps';
import {
  createCoaster,
  createDraftState,
  createPatch,
} from '../../browser/sampleDesigns';
import { translateDesign } from '../../../src/engine/design/transformObjects';
import type { Scene } from '../scene';

export const showCoaster: Scene = async ({ openApp, capture }) => {
  const laserModel = 'A4_400';
  const app = await openApp({
    laserModel,
    simulator: { bedWidthMm: 400, bedHeightMm: 400 },
    storedState: createDraftState(await createCoaster({ laserModel })),
  });
  await openDraftPreview(app);
  await app.waitForText(/^\d+ min$/);
  await capture('coaster');
  await app.tap('Frame');
  await app.waitForText('Move the head to the front-left corner');
  await capture('origin');
  await confirmOrigin(app);
  await app.waitForText('Framing');
  await capture('framing');
  await app.tap('Position');
  await app.tap('50 mm', 'radio');
  await app.tap('Move the head right');
  await app.tap('Move the head right');
  await app.tap('Move the head back');
  await app.tap('Put the item under the laser by its centre');
  await capture('position');
  await app.tap('Done');
  await app.tap('Send & Burn');
  await reachConfirmation(app);
  await capture('confirmation');
};

export const showPatch: Scene = async ({ openApp, capture }) => {
  const app = await openApp({
    simulator: { family: 'grblHal' },
    storedState: createDraftState(await createPatch()),
  });
  await openDraftPreview(app);
  await app.waitForText(/^\d+ min$/);
  await capture('patch');
  await app.tap('Position');
  await capture('position-offline');
  await app.tap('Done');
  await app.fill('Engrave power', '100');
  await app.fill('Engrave speed', '200');
  await app.fill('Cut passes', '40');
  await capture('edited-settings');
  await app.tap('Send & Burn');
  await reachConfirmation(app);
  await capture('fire-risk');
};

export const showProblems: Scene = async ({ openApp, capture }) => {
  const patch = await createPatch({ materialId: 'slate' });
  const app = await openApp({
    storedState: createDraftState(translateDesign(patch, { x: 50, y: 0 })),
  });
  app.simulator.laser.setReachable(false);
  await openDraftPreview(app);
  await app.waitForText('Design exceeds laser bed');
  await capture('exceeds-bed');
  await app.tap('Move it onto the bed');
  await app.fill('Engrave speed', '6000');
  await app.tap('Frame');
  await app.waitForText('Laser not found');
  await capture('laser-not-found');
};

export const showMissingMaterial: Scene = async ({ openApp, capture }) => {
  const app = await openApp({
    storedState: createDraftState(await createCoaster()),
  });
  await openDraftPreview(app);
  await changeLaserModel(app, 'T1-12W');
  await capture('missing-material');
};
