import fc from 'fast-check';
import {
  jobFaultSchema,
  uploadFaultSchema,
} from '../../../dev/simulator/options';
import {
  abandonBurn,
  dismissBurn,
  pauseBurn,
  resumeBurn,
  startBurn,
  stopLaser,
} from '../../../src/store/laser/burnThunks';
import {
  connectLaser,
  joinLaserWifi,
  leaveLaserWifi,
} from '../../../src/store/laser/connectionThunks';
import {
  frameDesign,
  homeLaser,
  jogHead,
  prepareLaser,
  setOriginAtHead,
  testAxisDirection,
  unlockLaser,
} from '../../../src/store/laser/motionThunks';
import {
  advanceTime,
  BEAM_ON_FRAME,
  createReadyApp,
  FAMILY_IDS,
  installFakeClock,
  PANEL_JOB,
} from '../../support/laserHarness';

installFakeClock();

const RUN_COUNT = Number(process.env.LASER_RUN_COUNT ?? 60);
const PANEL_FILE_NAME = 'OTHER.NC';

/** A user does not wait for one action to finish before the next, and a refusal is a valid outcome. */
function tap(app, thunk) {
  Promise.resolve(app.store.dispatch(thunk)).catch(() => {});
}

function confirmBurn(app, design) {
  app.confirmationCount += 1;
  tap(app, startBurn({ design, source: 'draft' }));
}

const USER_ACTIONS = {
  frame: app => tap(app, frameDesign(app.createSquareDesign(), BEAM_ON_FRAME)),
  jog: app => tap(app, jogHead({ x: 10, y: 10 })),
  testAxis: app => tap(app, testAxisDirection('y')),
  home: app => tap(app, homeLaser()),
  unlock: app => tap(app, unlockLaser()),
  prepare: app => tap(app, prepareLaser()),
  pause: app => tap(app, pauseBurn()),
  resume: app => tap(app, resumeBurn()),
  stop: app => tap(app, stopLaser()),
  abandon: app => tap(app, abandonBurn()),
  dismiss: app => tap(app, dismissBurn()),
  connect: app => tap(app, connectLaser()),
  join: app => tap(app, joinLaserWifi()),
  leave: app => tap(app, leaveLaserWifi()),
};

/** Weighted up, so that most sequences reach a job. */
const BURN_ACTIONS = {
  burnDisc: app => confirmBurn(app, app.createDiscDesign()),
  burnSquare: app => confirmBurn(app, app.createSquareDesign()),
  burnSquareAtOrigin: app =>
    confirmBurn(app, {
      ...app.createSquareDesign(5, { x: 2.5, y: 2.5 }),
      settingsOverrides: {
        score: { power_pct: 50, speed_mmmin: 3000, passes: 10 },
      },
    }),
  setOrigin: app => tap(app, setOriginAtHead()),
};

const FAULTS = {
  lockPhone: async app => {
    app.phone.setInForeground(false);
    await advanceTime(2000);
    app.phone.setInForeground(true);
  },
  killApp: async app => {
    await app.relaunch();
    watchJobs(app);
  },
  dropLink: ({ laser }) => laser.dropConnections(),
  goSilentBriefly: ({ laser }) => laser.goSilent(1500),
  goSilent: ({ laser }) => laser.goSilent(6000),
  powerCycle: ({ laser }) => laser.powerCycle(),
  alarm: ({ laser }) => laser.raiseAlarm(1),
  stallCard: ({ laser }) => laser.stallCard(3000),
  // The laser's own screen is used only between the app's actions: no client can rule out a start between two of its packets.
  startPanelJob: ({ laser, laserState }) =>
    laser.state === 'Idle' &&
    !laser.isJobActive &&
    !laserState.activity &&
    laser.startJobFromPanel(PANEL_FILE_NAME, PANEL_JOB),
  ...Object.fromEntries(
    uploadFaultSchema.options.map(fault => [
      `upload ${fault}`,
      ({ laser }) => laser.failNextUpload(fault),
    ]),
  ),
};

/** The closing `G0 X0 Y0` is spared: with the head already there, losing it changes nothing that can be observed. */
const JOB_FAULTS = Object.fromEntries(
  jobFaultSchema.options.flatMap(fault =>
    [0, 40, 70, 90].map(percent => [
      `job ${fault} at ${percent}%`,
      ({ laser }) => laser.failNextJob(fault, percent),
    ]),
  ),
);

const ACTIONS = { ...USER_ACTIONS, ...BURN_ACTIONS, ...FAULTS, ...JOB_FAULTS };

const pickName = (actions, weight) => ({
  arbitrary: fc.constantFrom(...Object.keys(actions)),
  weight,
});

const scenarioArbitrary = fc.record({
  laserOptions: fc.record({
    family: fc.constantFrom(...FAMILY_IDS),
    homingCorner: fc.constantFrom(null, 'frontLeft'),
    replyDelayMs: fc.constantFrom(0, 30),
    holdDelayMs: fc.constantFrom(0, 300),
    uploadBytesPerSecond: fc.constantFrom(null, 4000),
  }),
  steps: fc.array(
    fc.record({
      name: fc.oneof(
        pickName(USER_ACTIONS, 4),
        pickName(BURN_ACTIONS, 5),
        pickName(FAULTS, 2),
        pickName(JOB_FAULTS, 1),
      ),
      waitMs: fc.constantFrom(0, 50, 200, 600, 2000, 8000),
    }),
    { minLength: 6, maxLength: 16, size: 'max' },
  ),
});

/** Notes what the laser had executed at each moment when the app showed `done`. */
function watchJobs(app) {
  const { store } = app;
  store.subscribe(() => {
    const { job } = app;
    if (
      store === app.store &&
      job?.state === 'done' &&
      !app.outcomesAtDone.has(job.fileName)
    ) {
      const executed = app.laser.records.jobs.find(
        ({ fileName }) => fileName === job.fileName,
      );
      app.outcomesAtDone.set(job.fileName, executed?.outcome);
    }
  });
}

/** Checks random sequences with `assertInvariant`, and that enough of them reached a job. */
async function runScenarios(seed, assertInvariant) {
  let jobCount = 0;
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ laserOptions, steps }) => {
      const app = Object.assign(await createReadyApp(laserOptions), {
        confirmationCount: 0,
        outcomesAtDone: new Map(),
      });
      watchJobs(app);
      for (const { name, waitMs } of steps) {
        await ACTIONS[name](app);
        await advanceTime(waitMs);
      }
      await advanceTime(10000);
      app.kill();
      jest.clearAllTimers();

      jobCount += app.laser.records.jobs.length;
      assertInvariant(app);
    }),
    { seed, numRuns: RUN_COUNT },
  );
  expect(jobCount).toBeGreaterThan(RUN_COUNT / 2);
}

it('sends no run command without a confirmation and a verified upload', () =>
  runScenarios(1, ({ laser, confirmationCount }) => {
    const runFileNames = laser.records.receivedLines.flatMap(
      line => line.match(/^\$(?:SD\/Run|F)=\/(.*)$/)?.[1] ?? [],
    );
    const storedFileNames = laser.records.uploads
      .filter(upload => upload.isStored)
      .map(upload => upload.fileName);

    expect(runFileNames.length).toBeLessThanOrEqual(confirmationCount);
    expect(new Set(runFileNames).size).toBe(runFileNames.length);
    expect(storedFileNames).toEqual(expect.arrayContaining(runFileNames));
  }));

it('sends no text line and no HTTP request during a job', () =>
  runScenarios(2, ({ laser }) => {
    expect(laser.records).toMatchObject({
      linesDuringJob: [],
      httpRequestsDuringJob: [],
    });
  }));

it('never has the beam on outside a job or a frame', () =>
  runScenarios(3, ({ laser }) => {
    const isFrameEdge = ({ source, powerPercent }) =>
      source === 'command' && powerPercent <= 1;
    const { burnSegments, stationaryBurns } = laser.records;

    expect(
      burnSegments.filter(
        segment => segment.source !== 'job' && !isFrameEdge(segment),
      ),
    ).toEqual([]);
    expect(stationaryBurns).toEqual([]);
  }));

it('never shows done unless the laser has executed the whole file', async () => {
  let doneCount = 0;

  await runScenarios(4, ({ outcomesAtDone }) => {
    doneCount += outcomesAtDone.size;
    expect(
      [...outcomesAtDone.values()].filter(outcome => outcome !== 'completed'),
    ).toEqual([]);
  });

  expect(doneCount).toBeGreaterThan(RUN_COUNT / 10);
});
