import { SIMULATOR_ENDPOINT } from '../../../dev/simulator/endpoint';
import { describeFailure } from '../../../src/localization/describeError';
import {
  connectLaser,
  joinLaserWifi,
  leaveLaserWifi,
} from '../../../src/store/laser/connectionThunks';
import { frameDesign } from '../../../src/store/laser/motionThunks';
import {
  readWifiPassword,
  saveWifiPassword,
  updateLaserProfile,
} from '../../../src/store/laser/profileThunks';
import { selectLaserProfile } from '../../../src/store/slices/laserProfileSlice';
import {
  selectDifferingMaxS,
  selectDifferingTravel,
  selectMachine,
} from '../../../src/store/slices/laserSlice';
import {
  advanceTime,
  BEAM_OFF_FRAME,
  createConnectedApp,
  createLaserApp,
  createReadyApp,
  FAMILY_IDS,
  installFakeClock,
  PANEL_JOB,
  waitUntil,
} from '../../support/laserHarness';

installFakeClock();

describe.each(FAMILY_IDS)('on %s', family => {
  it('detects the family', async () => {
    const app = await createConnectedApp({ family });

    expect(app.laserState).toMatchObject({
      connection: 'connected',
      firmware: { familyId: family, laserMode: 'on' },
    });
  });

  it("uses the laser's limits and full-power value", async () => {
    const app = await createConnectedApp({
      family,
      maxS: 255,
      maxFeedMmPerMin: 4000,
      accelerationMmPerS2: 250,
    });

    expect(selectMachine(app.store.getState())).toMatchObject({
      maxS: 255,
      maxFeedMmPerMin: { x: 4000, y: 4000 },
      accelerationMmPerS2: { x: 250, y: 250 },
    });
  });

  it('sends only status queries to a laser that is already burning', async () => {
    const app = await createLaserApp({ family });
    app.laser.startJobFromPanel('OTHER.NC', PANEL_JOB);

    await app.runThunk(connectLaser());

    expect(app.laser.records.receivedText).toMatch(/^\?+$/);
  });
});

describe('reported settings', () => {
  it('prefers $Laser/FullPower to $30 and reports the difference', async () => {
    const app = await createConnectedApp({ maxS: 10000, fullPowerS: 255 });

    expect(selectDifferingMaxS(app.store.getState())).toBe(255);
  });

  it('offers a travel that differs from the bed', async () => {
    const app = await createConnectedApp({ bedWidthMm: 130, bedHeightMm: 120 });

    expect(selectDifferingTravel(app.store.getState())).toEqual({
      bedW_mm: 130,
      bedH_mm: 120,
    });
  });

  it('remembers the limits after a restart with the laser off', async () => {
    const app = await createConnectedApp({ plannerBlockCount: 63 });
    await advanceTime(100);
    app.laser.powerOff();

    await app.relaunch();

    expect(selectMachine(app.store.getState()).plannerBlockCount).toBe(63);
  });
});

describe('a laser that does not answer', () => {
  async function measureFrameFailure(app) {
    const startMs = Date.now();
    const error = await app
      .runThunk(frameDesign(app.createSquareDesign(), BEAM_OFF_FRAME))
      .catch(thrown => thrown);
    return { code: error?.code, fakeElapsedMs: Date.now() - startMs };
  }

  it('fails Frame within the deadline when it was never connected', async () => {
    const app = await createLaserApp();
    app.laser.powerOff();

    const { code, fakeElapsedMs } = await measureFrameFailure(app);

    expect(code).toBe('laserNotFound');
    expect(fakeElapsedMs).toBeLessThan(4600);
  });

  it.each([0, 2000, 4400, 6000])(
    'fails Frame within the deadline %i ms after it was switched off',
    async delayMs => {
      const app = await createReadyApp();
      app.laser.powerOff();
      await advanceTime(delayMs);

      const { code, fakeElapsedMs } = await measureFrameFailure(app);

      expect(code).toBe('laserNotFound');
      expect(fakeElapsedMs).toBeLessThan(4600);
    },
  );

  it('says so after 5 s of silence', async () => {
    const app = await createConnectedApp();
    app.laser.goSilent(20000);

    await advanceTime(5000);

    expect(describeFailure(app.laserState.connectionFailure)).toBe(
      "Laser not found. Check it's on and you're on its Wi-Fi",
    );
  });

  it('keeps the link through 3 s of silence', async () => {
    const app = await createReadyApp();
    app.laser.goSilent(3000);

    await advanceTime(8000);

    expect(app.laser.records.connectionCount).toBe(1);
  });

  it('unbinds the Wi-Fi so that the backend is reachable', async () => {
    const app = await createLaserApp();
    app.laser.powerOff();

    await app.runThunk(connectLaser()).catch(() => {});

    expect(app.phone.state.isBoundToWifi).toBe(false);
  });

  it('explains a denied local network', async () => {
    const app = await createLaserApp();
    app.laser.setReachable(false);
    app.phone.state.isLocalNetworkDenied = true;

    await expect(app.runThunk(connectLaser())).rejects.toMatchObject({
      code: 'localNetworkDenied',
    });
  });
});

describe('polling', () => {
  const countQueries = ({ laser }) =>
    laser.records.receivedText.split('?').length - 1;

  it('sends one query every 500 ms', async () => {
    const app = await createConnectedApp();
    const initialCount = countQueries(app);

    await advanceTime(5000);

    expect(countQueries(app) - initialCount).toBe(10);
  });

  it('closes the socket in the background', async () => {
    const app = await createConnectedApp();

    app.phone.setInForeground(false);
    await advanceTime(5000);

    expect(app.laser.openConnectionCount).toBe(0);
  });

  it('reconnects after a dropped socket', async () => {
    const app = await createConnectedApp();

    app.laser.dropConnections();
    await advanceTime(1000);

    expect([
      app.laserState.connection,
      app.laser.records.connectionCount,
    ]).toEqual(['connected', 2]);
  });
});

describe('joining the Wi-Fi', () => {
  async function createAppOffNetwork(joinOutcome, isReachableAfterJoin) {
    const app = await createLaserApp();
    app.laser.setReachable(false);
    app.services.wifi.joinNetwork = jest.fn(async () => {
      app.laser.setReachable(isReachableAfterJoin);
      return joinOutcome;
    });
    return app;
  }

  it('joins with the stored SSID and password, binds and connects', async () => {
    const app = await createAppOffNetwork('joined', true);
    await app.runThunk(saveWifiPassword('correct horse'));

    await app.runThunk(joinLaserWifi());

    expect(app.services.wifi.joinNetwork).toHaveBeenCalledWith(
      'MKS_DLC',
      'correct horse',
    );
    expect([app.laserState.connection, app.phone.state.isBoundToWifi]).toEqual([
      'connected',
      true,
    ]);
  });

  it('does not join when the laser already answers', async () => {
    const app = await createLaserApp();

    await app.runThunk(joinLaserWifi());

    expect([app.laserState.connection, app.phone.state.joinedSsid]).toEqual([
      'connected',
      null,
    ]);
  });

  it('connects when the join reports a failure but the laser answers', async () => {
    const app = await createAppOffNetwork('failed', true);

    await app.runThunk(joinLaserWifi());

    expect(app.laserState.connection).toBe('connected');
  });

  it.each([
    ['failed', 'wifiJoinFailed'],
    ['permissionDenied', 'wifiPermissionDenied'],
    ['locationServicesOff', 'locationServicesOff'],
    ['cancelled', 'cancelled'],
    ['joined', 'laserNotFound'],
  ])('reports the outcome %s without a laser as %s', async (outcome, code) => {
    const app = await createAppOffNetwork(outcome, false);

    await expect(app.runThunk(joinLaserWifi())).rejects.toMatchObject({ code });
    expect(app.laserState).toMatchObject({
      connection: 'disconnected',
      isJoining: false,
    });
  });

  it('joins once on a double tap', async () => {
    const app = await createAppOffNetwork('joined', true);

    app.store.dispatch(joinLaserWifi());
    await app.runThunk(joinLaserWifi()).catch(() => {});
    await waitUntil(() => !app.laserState.isJoining);

    expect(app.services.wifi.joinNetwork).toHaveBeenCalledTimes(1);
  });

  it('keeps an empty password for an open network', async () => {
    const app = await createLaserApp();

    await app.runThunk(saveWifiPassword(''));

    expect(await app.runThunk(readWifiPassword())).toBe('');
  });

  it('leaves the network and stays off it', async () => {
    const app = await createConnectedApp();

    await app.runThunk(leaveLaserWifi());
    app.phone.setInForeground(false);
    app.phone.setInForeground(true);
    await advanceTime(2000);

    expect([
      app.laser.openConnectionCount,
      app.phone.state.isBoundToWifi,
    ]).toEqual([0, false]);
  });

  it('refuses to leave during a burn', async () => {
    const app = await createReadyApp();
    await app.startRunningJob();

    await expect(app.runThunk(leaveLaserWifi())).rejects.toMatchObject({
      code: 'laserBusy',
    });
  });
});

describe('candidate endpoints', () => {
  async function createAppWithWrongPort() {
    const app = await createLaserApp();
    app.services.config.candidateLaserEndpoints = [
      { ...SIMULATOR_ENDPOINT, tcpPort: 2 },
      SIMULATOR_ENDPOINT,
    ];
    await app.runThunk(updateLaserProfile({ tcpPort: 1 }));
    return app;
  }

  it('stores the candidate that answers', async () => {
    const app = await createAppWithWrongPort();

    await app.runThunk(connectLaser({ searchesCandidates: true }));

    expect(selectLaserProfile(app.store.getState())).toMatchObject(
      SIMULATOR_ENDPOINT,
    );
    expect(app.laserState.connection).toBe('connected');
  });

  it('tries none outside Laser setup', async () => {
    const app = await createAppWithWrongPort();

    await expect(app.runThunk(connectLaser())).rejects.toMatchObject({
      code: 'laserNotFound',
    });
  });
});
