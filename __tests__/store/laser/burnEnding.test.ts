import {
  setOriginAtHead,
  unlockLaser,
} from '../../../src/store/laser/motionThunks';
import {
  advanceTime,
  createReadyApp,
  FAMILY_IDS,
  installFakeClock,
  waitUntil,
} from '../../support/laserHarness';

installFakeClock();

async function burnDesign(app, design?) {
  await app.sendDesign(design);
  return app.waitForJobEnd();
}

describe.each(FAMILY_IDS)('on %s', family => {
  it('is done when the whole file has run, and not before', async () => {
    const app = await createReadyApp({ family });

    const job = await burnDesign(app);

    expect(job).toMatchObject({
      state: 'done',
      progress_pct: 100,
      remainingSeconds: 0,
      failure: null,
    });
    expect(app.laser.records).toMatchObject({
      jobs: [{ outcome: 'completed' }],
      linesDuringJob: [],
      stationaryBurns: [],
    });
  });

  it.each([
    ['replies split across packets', { packetByteCount: 3 }],
    ['replies joined in one packet', { replyDelayMs: 700 }],
    ['unknown fields and messages', { hasUnknownOutput: true }],
    ['a raised feed override', { timeScale: 2 }],
  ])('is done with %s', async (_description, laserOptions) => {
    const app = await createReadyApp({ family, ...laserOptions });

    expect((await burnDesign(app)).state).toBe('done');
  });

  it('keeps running through Idle in the middle of the job', async () => {
    const app = await createReadyApp({ family, plannerBlockCount: 16 });
    await app.startRunningJob();

    app.laser.stallCard(8000);
    await waitUntil(() => app.laser.state === 'Idle');
    await advanceTime(2000);

    expect(app.job.state).toBe('running');
    expect((await app.waitForJobEnd()).state).toBe('done');
  });

  it('is done for a job that ends between two polls', async () => {
    const app = await createReadyApp({ family });

    const job = await burnDesign(
      app,
      app.createSquareDesign(0.5, { x: 1, y: 1 }),
    );

    expect(app.laser.records.jobs[0].motionSeconds).toBeLessThan(0.5);
    expect(job.state).toBe('done');
  });

  it('reports a card fault at 70% as "Stopped early"', async () => {
    const app = await createReadyApp({ family });
    app.laser.failNextJob('cardError', 70);

    const job = await burnDesign(app);

    expect([job.state, job.errorMessage]).toEqual([
      'error',
      expect.stringMatching(/^Stopped early/),
    ]);
  });

  it('reports a job that ends before its first move, at X0 Y0, by the clock', async () => {
    const app = await createReadyApp({ family });
    app.laser.failNextJob('cardError', 0);

    const job = await burnDesign(app);

    expect([job.state, app.laser.headPosition]).toEqual([
      'error',
      { x: 0, y: 0 },
    ]);
  });

  it('reports an error line with its code, and stops the laser', async () => {
    const app = await createReadyApp({ family });
    app.laser.failNextJob('badLine');

    const job = await burnDesign(app);

    expect([job.state, job.errorMessage]).toEqual([
      'error',
      expect.stringMatching(/^Error \d+: /),
    ]);
    expect(app.laser.records.receivedText).toContain('\x18');
    expect(app.laser.isJobActive).toBe(false);
  });

  it('burns again after an error line', async () => {
    const app = await createReadyApp({ family });
    app.laser.failNextJob('badLine');
    await burnDesign(app);
    await app.runThunk(unlockLaser());
    await app.runThunk(setOriginAtHead());

    expect((await burnDesign(app, app.createSquareDesign())).state).toBe(
      'done',
    );
  });

  it('reports an alarm with its code, and resets the laser', async () => {
    const app = await createReadyApp({ family });
    app.laser.failNextJob('alarm');

    const job = await burnDesign(app);

    expect([job.state, job.errorMessage]).toEqual([
      'error',
      expect.stringMatching(/^Alarm 1: The head hit a limit switch/),
    ]);
    expect(app.laser.records.receivedText).toContain('\x18');
  });

  it('reports a power cycle as "Stopped early", although the position reads X0 Y0', async () => {
    const app = await createReadyApp({ family });
    await app.startRunningJob();

    app.laser.powerCycle();

    expect((await app.waitForJobEnd()).failure.code).toBe('jobStoppedEarly');
  });

  it('reports a refused run command with its code', async () => {
    const app = await createReadyApp({ family });
    app.store.subscribe(
      () =>
        app.job?.state === 'ready' && app.laser.configure({ hasCard: false }),
    );

    const job = await burnDesign(app);

    expect(job.errorMessage).toMatch(
      family === 'unknown'
        ? /^Error 60: /
        : /^Error \d+: The laser can't read its SD card/,
    );
  });

  it('shows progress and time left by the planner model', async () => {
    const app = await createReadyApp({ family });
    await app.startRunningJob();
    const samples = [];
    while (app.job.state === 'running') {
      samples.push({
        ...app.job,
        motionSeconds: app.laser.records.jobs[0].motionSeconds,
      });
      await advanceTime(1000);
    }

    const totalSeconds = app.laser.records.jobs[0].motionSeconds;
    for (const { progress_pct, remainingSeconds, motionSeconds } of samples) {
      expect(
        Math.abs(progress_pct - (100 * motionSeconds) / totalSeconds),
      ).toBeLessThan(10);
      expect(
        Math.abs(remainingSeconds - (totalSeconds - motionSeconds)),
      ).toBeLessThan(totalSeconds / 10);
    }
  });
});

it('shows half-way progress for a job that the planner holds whole', async () => {
  const app = await createReadyApp({ family: 'fluidNc4' });
  await app.sendDesign(app.createSquareDesign(60, { x: 40, y: 40 }));

  await advanceTime((app.job.timeline.estimatedSeconds / 2) * 1000);

  expect(Math.abs(app.job.progress_pct - 50)).toBeLessThan(8);
});

it.each([1, 9])(
  'reports a cut that ends at X0 Y0 after %i of 10 passes',
  async passCount => {
    const app = await createReadyApp();
    const [square] = app.createSquareDesign(20, { x: 10, y: 10 }).objects;
    const design = {
      ...app.createDesign([{ ...square, operation: 'cut' }]),
      settingsOverrides: {
        cut: { power_pct: 100, speed_mmmin: 3000, passes: 10 },
      },
    };
    const passGcode = 'X20\nY20\nX0\nY0\n';
    app.store.subscribe(() => {
      if (app.job?.state === 'ready') {
        app.laser.card.writeFile(
          app.job.fileName,
          `M4\nG1 F3000 S1000\n${passGcode.repeat(passCount)}`,
        );
      }
    });

    const job = await burnDesign(app, design);

    expect([job.failure.code, app.laser.headPosition]).toEqual([
      'jobStoppedEarly',
      { x: 0, y: 0 },
    ]);
  },
);

it('is done on a firmware that refuses $G', async () => {
  const app = await createReadyApp();
  await app.startRunningJob();

  app.laser.rejectNextCommand(3);

  expect((await app.waitForJobEnd()).state).toBe('done');
});

it('stops a job in which the firmware skips a line and burns on', async () => {
  const app = await createReadyApp();
  await app.startRunningJob();

  app.laser.sendUnsolicitedLine('error:20 in SD file at line 4');
  const job = await app.waitForJobEnd();

  expect([job.failure.code, app.laser.isJobActive]).toEqual([
    'laserError.unsupportedCommand',
    false,
  ]);
});

it("reports a reset from the laser's own screen", async () => {
  const app = await createReadyApp();
  await app.startRunningJob();

  app.laser.sendUnsolicitedLine("Grbl 1.1 ['$' for help]");

  expect((await app.waitForJobEnd()).failure.code).toBe('laserRestarted');
});

it('shows the reminder for as long as the job is on the laser', async () => {
  const app = await createReadyApp();
  await app.startRunningJob();
  expect(app.phone.state.reminder.title).toBe('Stay with the laser');

  await app.waitForJobEnd();

  expect(app.phone.state.reminder).toBeNull();
});
