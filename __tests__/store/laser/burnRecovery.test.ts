import {
  abandonBurn,
  answerUnconfirmedBurn,
  dismissBurn,
  pauseBurn,
  resumeBurn,
  startBurn,
} from '../../../src/store/laser/burnThunks';
import { flushState } from '../../../src/store/flushState';
import {
  advanceTime,
  createReadyApp,
  FAMILY_IDS,
  installFakeClock,
  PANEL_JOB,
  waitUntil,
} from '../../support/laserHarness';

installFakeClock();

async function createBurningApp(laserOptions = {}) {
  const app = await createReadyApp(laserOptions);
  await app.startRunningJob();
  return app;
}

async function lockPhone(app, durationMs) {
  app.phone.setInForeground(false);
  await advanceTime(durationMs);
  app.phone.setInForeground(true);
  await advanceTime(500);
}

/** Kills the app at the moment when the job enters `state`, with that state stored. */
async function killAppInState(app, state) {
  const { store, kill } = app;
  let isKilled = false;
  const unsubscribe = store.subscribe(async () => {
    if (app.job?.state === state) {
      unsubscribe();
      await store.dispatch(flushState());
      kill();
      isKilled = true;
    }
  });
  store.dispatch(
    startBurn({ design: app.createDiscDesign(), source: 'draft' }),
  );
  await waitUntil(() => isKilled);
  await app.launch();
}

describe.each(FAMILY_IDS)('on %s', family => {
  it('shows live progress on return from the background, and is then done', async () => {
    const app = await createBurningApp({ family });
    const { progress_pct } = app.job;

    await lockPhone(app, 3000);

    expect(app.job.progress_pct).toBeGreaterThan(progress_pct + 10);
    expect((await app.waitForJobEnd()).state).toBe('done');
  });

  it('sends only status queries on return, over one socket', async () => {
    const app = await createBurningApp({ family });
    const getSentText = app.recordSentText();

    await lockPhone(app, 3000);

    expect([
      getSentText(),
      app.laser.openConnectionCount,
      app.laser.records.httpRequestsDuringJob,
    ]).toEqual(['', 1, []]);
  });

  it('is unconfirmed when the phone slept through the ending', async () => {
    const app = await createBurningApp({ family });

    await lockPhone(app, 30000);

    expect([app.job.state, app.laser.records.jobs[0].outcome]).toEqual([
      'unconfirmed',
      'completed',
    ]);
  });

  it('reports a card fault that the phone slept through', async () => {
    const app = await createReadyApp({ family, plannerBlockCount: 16 });
    app.laser.failNextJob('cardError', 70);
    await app.startRunningJob();

    await lockPhone(app, 30000);

    expect(app.job.failure.code).toBe('jobStoppedEarly');
  });

  it('keeps reconnecting through a lost link, and is then done', async () => {
    const app = await createBurningApp({ family });
    await app.runThunk(pauseBurn());
    app.laser.setReachable(false);
    await advanceTime(20000);
    expect([app.job.state, app.laserState.connection]).toEqual([
      'paused',
      'reconnecting',
    ]);

    app.laser.setReachable(true);
    await waitUntil(() => app.laserState.connection === 'connected');
    await app.runThunk(resumeBurn());

    expect((await app.waitForJobEnd()).state).toBe('done');
  });

  it('follows the job again after 6 s of silence', async () => {
    const app = await createBurningApp({ family });

    app.laser.goSilent(6000);

    expect((await app.waitForJobEnd()).state).toBe('done');
    expect(app.laser.records.connectionCount).toBe(2);
  });

  it.each(['building', 'uploading', 'ready'])(
    'starts nothing after the app was killed in %s',
    async state => {
      const app = await createReadyApp({
        family,
        replyDelayMs: 20,
        uploadBytesPerSecond: 1000,
      });

      await killAppInState(app, state);
      await advanceTime(10000);

      expect([app.job.state, app.laser.startedFileNames]).toEqual([
        'error',
        [],
      ]);
    },
  );

  it('finds the job when the app was killed right after the run command', async () => {
    const app = await createReadyApp({ family, replyDelayMs: 20 });
    app.store.dispatch(
      startBurn({
        design: app.createDiscDesign(),
        source: 'batch',
        sourceKey: '3',
      }),
    );
    await waitUntil(() => app.laser.isJobActive);

    await app.relaunch();

    expect(app.job.state).toBe('ready');
    expect(await app.waitForJobEnd()).toMatchObject({
      state: 'done',
      subject: { source: 'batch', sourceKey: '3' },
    });
  });

  it('finds a running job, with its progress and the head, after the app was killed', async () => {
    const app = await createBurningApp({ family });
    await advanceTime(4000);
    const { progress_pct } = app.job;

    await app.relaunch();
    await advanceTime(1000);

    expect(app.job.progress_pct).toBeGreaterThanOrEqual(progress_pct);
    expect(app.laserState.headPosition.x).toBeGreaterThan(20);
    expect((await app.waitForJobEnd()).state).toBe('done');
  });

  it('leaves a paused job paused after the app was killed', async () => {
    const app = await createBurningApp({ family });
    await app.runThunk(pauseBurn());
    await advanceTime(500);

    await app.relaunch();
    await advanceTime(5000);

    expect([app.job.state, app.laser.state]).toEqual(['paused', 'Hold:0']);
  });
});

it('keeps the socket open and the screen awake on grblHAL', async () => {
  const app = await createBurningApp({ family: 'grblHal' });

  app.phone.setInForeground(false);
  await advanceTime(2000);

  expect([app.laser.openConnectionCount, app.phone.state.isKeptAwake]).toEqual([
    1,
    true,
  ]);
});

it('is done after a gap in a job whose file was already read', async () => {
  const app = await createReadyApp();
  await app.startRunningJob(app.createSquareDesign(60, { x: 40, y: 40 }));

  await lockPhone(app, 2000);

  expect((await app.waitForJobEnd()).state).toBe('done');
});

it("neither claims nor stops someone else's job that started while the phone was away", async () => {
  const app = await createBurningApp();
  app.phone.setInForeground(false);
  app.laser.powerCycle();
  app.laser.startJobFromPanel('OTHER.NC', PANEL_JOB);

  await lockPhone(app, 1000);

  expect([
    app.job.state,
    app.laserState.foreignJob.fileName,
    app.laser.state,
  ]).toEqual(['error', 'OTHER.NC', 'Run']);
});

it.each([
  [true, 'done'],
  [false, 'stopped'],
])(
  'turns the answer %s to an unconfirmed burn into %s',
  async (isComplete, state) => {
    const app = await createBurningApp();
    await lockPhone(app, 30000);

    app.store.dispatch(answerUnconfirmedBurn(isComplete));

    expect(app.job.state).toBe(state);
  },
);

it('keeps a finished job after the app was killed', async () => {
  const app = await createBurningApp();
  const job = await app.waitForJobEnd();
  await advanceTime(100);

  await app.relaunch();

  expect(app.job).toEqual(job);
});

it('gives up on a laser that was switched off when the user says so', async () => {
  const app = await createBurningApp();
  app.laser.powerOff();
  await waitUntil(() => app.laserState.connection === 'reconnecting');

  app.store.dispatch(abandonBurn());

  expect([app.job.state, app.phone.state.reminder]).toEqual(['stopped', null]);
});

it.each([abandonBurn, dismissBurn])(
  'ignores %p while the laser is seen to burn',
  async createThunk => {
    const app = await createBurningApp();

    app.store.dispatch(createThunk());

    expect(app.job.state).toBe('running');
  },
);

it('writes nothing to storage for a status report', async () => {
  const app = await createBurningApp();
  const setItem = jest.spyOn(app.shared.storage, 'setItem');

  await advanceTime(3000);

  expect(setItem).not.toHaveBeenCalled();
});
