import { acceptSafetyNotice } from '../../browser/homeSteps';
import { openLaserSetup } from '../../browser/laserSteps';
import type { Scene } from '../scene';

export const showFirstRun: Scene = async ({ openApp, capture }) => {
  const app = await openApp({ isFreshInstall: true });
  await acceptSafetyNotice(app);
  await app.tap('T1-7W', 'radio');
  await capture('first-run');
  await app.tap('Generic GRBL', 'radio');
  await app.tap('Continue');
  await app.fill('Bed width', '20');
  await capture('first-run-generic');
};

export const showJoinFailures: Scene = async ({ openApp, capture }) => {
  const app = await openApp({ phone: { joinOutcome: 'failed' } });
  app.simulator.laser.setReachable(false);
  await openLaserSetup(app);
  await capture('not-connected');
  await app.tap('Join laser Wi-Fi');
  await app.waitForText("Couldn't join");
  await capture('join-failed');
  await app.page.evaluate(
    'window.standIns.phone.state.isLocalNetworkDenied = true',
  );
  await app.tap('Join laser Wi-Fi');
  await app.waitForText('local network access');
  await capture('local-network-denied');
};

export const showConnected: Scene = async ({ openApp, capture }) => {
  const app = await openApp({
    simulator: { isLaserModeOn: false, bedWidthMm: 130, maxS: 255 },
  });
  await openLaserSetup(app);
  await app.tap('Join laser Wi-Fi');
  await app.waitForText('Laser mode is off');
  await capture('checks');
  await app.tap('Turn on laser mode');
  await app.tap('Use 130 × 100 mm');
  await capture('connected');
  await app.tap(/Check directions/);
  await app.tap('Move the head sideways');
  await app.waitForText('Which way');
  await capture('axis-check');
  await app.tap('Close');
  await app.tap('Advanced');
  await app.fill('Host', 'example.com');
  await capture('advanced');
};

export const showLaserModeTest: Scene = async ({ openApp, capture }) => {
  const app = await openApp({ simulator: { laserModeAccess: 'unreadable' } });
  await openLaserSetup(app);
  await app.tap('Join laser Wi-Fi');
  await app.tap('Test on scrap');
  await app.tap('The head is in the corner');
  await app.waitForText('The laser will fire');
  await capture('laser-mode-test');
  await app.tap('Burn the test dash');
  await app.waitForText('What do you see');
  await capture('laser-mode-question');
};
