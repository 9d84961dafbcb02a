import {
  pauseBurn,
  resumeBurn,
  stopLaser,
} from '../../../src/store/laser/burnThunks';
import { homeLaser } from '../../../src/store/laser/motionThunks';
import {
  advanceTime,
  createConnectedApp,
  createReadyApp,
  FAMILY_IDS,
  installFakeClock,
  PANEL_JOB,
  settlePromise,
  waitUntil,
} from '../../support/laserHarness';

installFakeClock();

async function createBurningApp(laserOptions = {}) {
  const app = await createReadyApp(laserOptions);
  await app.startRunningJob();
  return app;
}

describe.each(FAMILY_IDS)('on %s', family => {
  it('sends the hold in the same tick as the tap', async () => {
    const app = await createBurningApp({ family });
    const getSentText = app.recordSentText();

    app.store.dispatch(pauseBurn());

    expect(getSentText()).toBe('!');
  });

  it('shows paused within 1 s, with the beam off', async () => {
    const app = await createBurningApp({ family });

    app.store.dispatch(pauseBurn());
    await advanceTime(1000);

    expect([app.job.state, app.laser.isBeamOn]).toEqual(['paused', false]);
  });

  it('is done after a pause and a resume', async () => {
    const app = await createBurningApp({ family });
    await app.runThunk(pauseBurn());
    await advanceTime(3000);

    await app.runThunk(resumeBurn());

    expect(app.job.state).toBe('running');
    expect((await app.waitForJobEnd()).state).toBe('done');
  });

  it('resumes when Resume is tapped during Hold:1', async () => {
    const app = await createBurningApp({ family, holdDelayMs: 800 });
    await app.runThunk(pauseBurn());
    expect(app.laser.state).toBe('Hold:1');

    await app.runThunk(resumeBurn());

    expect(app.laser.state).toBe('Run');
  });

  it('stops a run with a hold, a reset and M5, and no alarm', async () => {
    const app = await createBurningApp({ family });
    const getSentText = app.recordSentText();

    await app.runThunk(stopLaser());

    expect(getSentText()).toBe('!\x18M5\n');
    expect([
      app.job.state,
      app.job.failure,
      app.laserState.alarm,
      app.laser.state,
    ]).toEqual(['stopped', null, null, 'Idle']);
  });

  it('stops a paused job', async () => {
    const app = await createBurningApp({ family });
    await app.runThunk(pauseBurn());

    await app.runThunk(stopLaser());

    expect([app.job.state, app.laser.state, app.laser.isJobActive]).toEqual([
      'stopped',
      'Idle',
      false,
    ]);
  });

  it('resets even when the hold takes too long, and shows the alarm', async () => {
    const app = await createBurningApp({ family, holdDelayMs: 5000 });

    await app.runThunk(stopLaser());

    expect([app.job.state, app.laser.isJobActive]).toEqual(['stopped', false]);
    // MKS unlocks itself after a reset.
    expect(app.laserState.alarm?.code).toBe(
      family === 'mks' ? undefined : 'laserAlarm.resetWhileMoving',
    );
  });

  it('shows, pauses and stops a job that it did not start', async () => {
    const app = await createConnectedApp({ family });
    app.laser.startJobFromPanel('OTHER.NC', PANEL_JOB);
    await advanceTime(1000);
    expect(app.laserState.foreignJob).toMatchObject({
      fileName: 'OTHER.NC',
      isPaused: false,
    });

    await app.runThunk(pauseBurn());
    expect(app.laserState.foreignJob.isPaused).toBe(true);

    await app.runThunk(stopLaser());
    expect([app.laserState.foreignJob, app.laser.isJobActive]).toEqual([
      null,
      false,
    ]);
  });
});

it('counts no time while paused', async () => {
  const app = await createBurningApp();
  await app.runThunk(pauseBurn());
  const { elapsedSeconds, remainingSeconds } = app.job;

  await advanceTime(20000);

  expect(app.job).toMatchObject({ elapsedSeconds, remainingSeconds });
});

it('resets once on a double tap of Stop', async () => {
  const app = await createBurningApp();
  const getSentText = app.recordSentText();

  await settlePromise(
    Promise.all([
      app.store.dispatch(stopLaser()),
      app.store.dispatch(stopLaser()),
    ]),
  );

  expect(getSentText()).toBe('!\x18M5\n');
});

it.each([
  ['Pause', pauseBurn],
  ['Stop', stopLaser],
])('drops a waiting Resume when %s follows it', async (_name, createThunk) => {
  const app = await createBurningApp({ holdDelayMs: 600 });
  const getSentText = app.recordSentText();
  await app.runThunk(pauseBurn());
  app.store.dispatch(resumeBurn()).catch(() => {});

  await app.runThunk(createThunk());
  await advanceTime(2000);

  expect(getSentText()).not.toContain('~');
});

it('sends no hold to an idle laser, which would block the next job', async () => {
  const app = await createReadyApp();

  await app.runThunk(pauseBurn());

  expect(app.laser.state).toBe('Idle');
});

it('stops homing', async () => {
  const app = await createConnectedApp({
    family: 'grblEsp32',
    homingCorner: 'rearRight',
  });
  app.store.dispatch(homeLaser()).catch(() => {});
  await waitUntil(() => app.laser.state === 'Home');

  await app.runThunk(stopLaser());

  expect([app.laserState.alarm.code, app.laserState.hasOrigin]).toEqual([
    'laserAlarm.homingInterrupted',
    false,
  ]);
});

it.each([
  ['Pause', pauseBurn],
  ['Resume', resumeBurn],
  ['Stop', stopLaser],
])(
  'points to the power switch on %s without a link',
  async (_name, createThunk) => {
    const app = await createBurningApp();
    app.laser.setReachable(false);
    await advanceTime(100);

    await expect(app.runThunk(createThunk())).rejects.toMatchObject({
      code: 'laserLinkLost',
    });
    expect(app.job.state).toBe('running');
  },
);

it('does not claim a Stop that the laser never confirmed', async () => {
  const app = await createBurningApp();
  app.laser.goSilent(30000);

  await expect(app.runThunk(stopLaser())).rejects.toMatchObject({
    code: 'stopUnconfirmed',
  });
  expect(app.job.state).toBe('running');
});

it('finishes a Stop when the phone is locked right after the tap', async () => {
  const app = await createBurningApp();

  const stop = app.store.dispatch(stopLaser());
  app.phone.setInForeground(false);
  await settlePromise(stop);

  expect([app.job.state, app.laser.isJobActive]).toEqual(['stopped', false]);
});

it('confirms a Stop while the lid is open', async () => {
  const app = await createBurningApp();
  app.laser.setDoorOpen(true);
  await advanceTime(1000);

  await app.runThunk(stopLaser());

  expect([app.job.state, app.laser.isJobActive]).toEqual(['stopped', false]);
});

it('refuses Resume while the lid is open', async () => {
  const app = await createBurningApp();
  app.laser.setDoorOpen(true);
  await advanceTime(1000);

  await expect(app.runThunk(resumeBurn())).rejects.toMatchObject({
    code: 'doorOpen',
  });
});
