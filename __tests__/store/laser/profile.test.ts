import {
  chooseLaserModel,
  updateLaserProfile,
} from '../../../src/store/laser/profileThunks';
import { selectLaserProfile } from '../../../src/store/slices/laserProfileSlice';
import {
  createLaserApp,
  createReadyApp,
  installFakeClock,
} from '../../support/laserHarness';

installFakeClock();

const getProfile = app => selectLaserProfile(app.store.getState());

it('takes the bed of another model and keeps the connection settings', async () => {
  const app = await createLaserApp();
  await app.runThunk(updateLaserProfile({ ssid: 'Workshop' }));

  await app.runThunk(chooseLaserModel('A4_400'));

  expect(getProfile(app)).toMatchObject({
    model: 'A4_400',
    bedW_mm: 400,
    bedH_mm: 400,
    ssid: 'Workshop',
  });
});

it.each([
  { bedW_mm: 49 },
  { tcpPort: 0 },
  { host: 'example.com' },
  { host: 'http://laser' },
])('refuses %j', async changes => {
  const app = await createLaserApp();

  await expect(app.runThunk(updateLaserProfile(changes))).rejects.toMatchObject(
    { code: 'laserProfileInvalid' },
  );
});

it('forgets the origin when an axis is reversed', async () => {
  const app = await createReadyApp();

  await app.runThunk(updateLaserProfile({ isXReversed: true }));

  expect(app.laserState.hasOrigin).toBe(false);
});

it('forgets the laser mode test when the network changes', async () => {
  const app = await createLaserApp();
  await app.runThunk(updateLaserProfile({ isLaserModeTested: true }));

  await app.runThunk(updateLaserProfile({ ssid: 'Another laser' }));

  expect(getProfile(app).isLaserModeTested).toBe(false);
});

it('refuses a change during a burn', async () => {
  const app = await createReadyApp();
  await app.startRunningJob();

  await expect(
    app.runThunk(updateLaserProfile({ tcpPort: 23 })),
  ).rejects.toMatchObject({ code: 'laserBusy' });
});
