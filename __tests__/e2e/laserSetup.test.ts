import {
  acceptSafetyNotice,
  completeFirstRun,
} from '../../dev/browser/homeSteps';
import { openLaserSetup } from '../../dev/browser/laserSteps';
import { openTestApp } from './support/openTestApp';
import { pausePageClock, waitForTextWithin } from './support/pageClock';

async function openSetupAndJoin(options) {
  const app = await openTestApp(options);
  await openLaserSetup(app);
  await app.tap('Join laser Wi-Fi');
  return app;
}

function readPhoneState(app) {
  return app.page.evaluate('window.standIns.phone.state');
}

describe('a fresh install', () => {
  it('acceptance check 1: reaches an empty Home after the safety notice and the model choice', async () => {
    const app = await openTestApp({ isFreshInstall: true });
    await app.waitForText('Before your first burn');

    await completeFirstRun(app);

    await app.waitForText('No saved designs yet');
    await app.waitForText('T1-7W');
  });

  it("stores a generic laser's power and bed size", async () => {
    const app = await openTestApp({ isFreshInstall: true });
    await acceptSafetyNotice(app);

    await app.tap('Generic GRBL', 'radio');
    await app.tap('Continue');
    await app.tap('12 W', 'radio');
    await app.fill('Bed width', '220,5');
    await app.tap('Continue');

    await openLaserSetup(app);
    await app.waitForText('12 W · 220.5 × 300 mm bed');
  });
});

describe('Join laser Wi-Fi', () => {
  it('acceptance check 2: shows Connected within 10 s', async () => {
    const app = await openTestApp();
    await openLaserSetup(app);
    await app.page.clock.install();
    await pausePageClock(app);

    await app.tap('Join laser Wi-Fi');

    await waitForTextWithin(app, /^Connected$/, 10000);
    await app.waitForText('Firmware: MKS');
  });

  it('offers the Wi-Fi settings when the join fails', async () => {
    const app = await openTestApp({ phone: { joinOutcome: 'failed' } });
    app.simulator.laser.setReachable(false);
    await openLaserSetup(app);

    await app.tap('Join laser Wi-Fi');
    await app.waitForText(
      "Couldn't join. Open Wi-Fi settings and join the laser network manually",
    );
    await app.tap('Open Wi-Fi settings');

    expect((await readPhoneState(app)).openedSettings).toBe('wifi');
  });

  it('joins the network whose name is still being typed', async () => {
    const app = await openTestApp();
    app.simulator.laser.setReachable(false);
    await openLaserSetup(app);

    await app.page.getByRole('textbox', { name: 'Wi-Fi name' }).fill('Shed');
    await app.tap('Join laser Wi-Fi');
    await app.waitForText('Laser not found');

    expect((await readPhoneState(app)).joinedSsid).toBe('Shed');
  });
});

describe('a connected laser', () => {
  it('has its laser mode turned on from the warning', async () => {
    const app = await openSetupAndJoin({ simulator: { isLaserModeOn: false } });

    await app.tap('Turn on laser mode');
    await app.page
      .getByText('Laser mode is off')
      .waitFor({ state: 'detached' });

    expect(app.simulator.laser.options.isLaserModeOn).toBe(true);
  });

  it('needs no further laser mode test after one that passed', async () => {
    const app = await openSetupAndJoin({
      simulator: { laserModeAccess: 'unreadable' },
    });

    await app.tap('Test on scrap');
    await app.tap('The head is in the corner');
    await app.tap('Burn the test dash');
    await app.tap('One clean dash');
    await app.waitForText('Laser mode works');

    expect(await app.page.getByText('Test on scrap').count()).toBe(0);
  });

  it('has only its reversed axis corrected by the direction check', async () => {
    const app = await openSetupAndJoin({
      simulator: { isXReversed: true, initialHeadPosition: { x: 50, y: 50 } },
    });

    await app.tap(/Check directions/);
    await app.tap('Move the head sideways');
    await app.tap('Left');
    await app.tap('Move the head front to back');
    await app.tap('Away from me');
    await app.waitForText('corrected the directions');
    await app.tap('Close');
    await app.tap('Advanced');

    const isOn = name => app.page.getByRole('switch', { name }).isChecked();
    expect(await isOn('Reverse left and right')).toBe(true);
    expect(await isOn('Reverse front and back')).toBe(false);
  });
});
