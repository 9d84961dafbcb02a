import { createShapeObject } from '../../../src/engine/design/shapeObject';
import { waitForDuration } from '../../../src/laser/timeouts';
import { startBurn, stopLaser } from '../../../src/store/laser/burnThunks';
import { setOriginAtHead } from '../../../src/store/laser/motionThunks';
import { chooseLaserModel } from '../../../src/store/laser/profileThunks';
import { selectUploadProgress } from '../../../src/store/slices/burnSlice';
import {
  advanceTime,
  createReadyApp,
  FAMILY_IDS,
  installFakeClock,
  measureSegmentBounds,
  PANEL_JOB,
  settlePromise,
  SQUARE_BOUNDS,
  waitUntil,
} from '../../support/laserHarness';

installFakeClock();

/** Returns once a throttled upload has begun; `burn` resolves when the sending ends. */
async function startSlowUpload(app) {
  app.laser.configure({ uploadBytesPerSecond: 500 });
  const burn = app.store.dispatch(
    startBurn({ design: app.createDiscDesign(), source: 'draft' }),
  );
  await waitUntil(() =>
    app.laser.records.httpRequests.some(request => request.startsWith('POST')),
  );
  return { burn };
}

function expectNotStarted(app, code) {
  expect(app.job).toMatchObject({ state: 'error', failure: { code } });
  expect(app.laser.startedFileNames).toEqual([]);
}

describe.each(FAMILY_IDS)('on %s', family => {
  it.each([
    ['Upload failed', 'uploadRejected'],
    ['serverError', 'uploadRejected'],
    ['htmlPage', 'uploadRejected'],
    ['discard', 'uploadRejected'],
    ['truncate', 'uploadIncomplete'],
    ['disconnect', 'uploadInterrupted'],
    ['stall', 'uploadStalled'],
    ['powerOff', 'uploadStalled'],
  ])(
    'does not run the file after the upload fault "%s"',
    async (fault, code) => {
      const app = await createReadyApp({ family });
      app.laser.failNextUpload(fault);

      await app.sendDesign();

      expectNotStarted(app, code);
    },
  );

  it('uploads nothing without a card', async () => {
    const app = await createReadyApp({ family, hasCard: false });

    await app.sendDesign();

    expectNotStarted(
      app,
      family === 'grblHal' ? 'cardUnreadable' : 'cardMissing',
    );
    expect(app.laser.records.uploads).toEqual([]);
  });

  it('uploads nothing to a full card', async () => {
    const app = await createReadyApp({ family, cardCapacityBytes: 300 });

    await app.sendDesign();

    expectNotStarted(app, 'cardFull');
    expect(app.laser.records.uploads).toEqual([]);
  });

  it('burns on Retry after a failed upload', async () => {
    const app = await createReadyApp({ family });
    app.laser.failNextUpload('Upload failed');
    await app.sendDesign(app.createSquareDesign());

    await app.runThunk(startBurn(app.job.subject));

    expect((await app.waitForJobEnd()).state).toBe('done');
  });

  it('cancels an upload on Stop, without a reset', async () => {
    const app = await createReadyApp({ family });
    const { burn } = await startSlowUpload(app);

    await app.runThunk(stopLaser());
    await settlePromise(burn);
    await advanceTime(10000);

    expect([app.job.state, app.laser.startedFileNames]).toEqual([
      'stopped',
      [],
    ]);
    expect(app.laser.records.receivedText).not.toContain('\x18');
  });

  it("deletes its own earlier file and nobody else's", async () => {
    const app = await createReadyApp({ family });
    app.laser.card.writeFile('EFFECTS1.NC', 'M5\n');
    await app.sendDesign(app.createSquareDesign());
    const { fileName } = await app.waitForJobEnd();

    await app.sendDesign(app.createSquareDesign());

    expect(
      app.laser.records.httpRequests.filter(request =>
        request.includes('delete'),
      ),
    ).toEqual([`GET /upload?path=%2F&action=delete&filename=${fileName}`]);
  });

  it('starts one job on a double tap', async () => {
    const app = await createReadyApp({ family });
    const tap = () =>
      app.store.dispatch(
        startBurn({ design: app.createSquareDesign(), source: 'draft' }),
      );

    await settlePromise(Promise.allSettled([tap(), tap()]));
    await settlePromise(Promise.allSettled([tap()]));

    expect((await app.waitForJobEnd()).state).toBe('done');
    expect(app.laser.startedFileNames).toHaveLength(1);
  });

  it('uploads nothing during a job that it has not seen yet', async () => {
    const app = await createReadyApp({ family });
    app.laser.startJobFromPanel('OTHER.NC', PANEL_JOB);

    await app.sendDesign();

    expect(app.job.failure.code).toBe('laserBusy');
    expect(app.laser.records).toMatchObject({
      httpRequestsDuringJob: [],
      linesDuringJob: [],
    });
  });
});

it.each([
  [
    'mks',
    '$I\n$$\n$Laser/FullPower\n$SD/List\nM5\nG21 G90\n\x90\x99$SD/Run=/NAME\n$G\n',
  ],
  ['fluidNc4', '$I\n$$\nM5\nG21 G90\n\x90\x99$SD/Run=/NAME\n$G\n'],
  ['grblHal', '$I\n$$\n$F\n\nM5\nG21 G90\n\x90\x99$F=/NAME\n$G\n'],
])(
  'sends exactly these bytes for a whole burn on %s',
  async (family, expectedText) => {
    const app = await createReadyApp({ family });
    const getSentText = app.recordSentText();

    await app.sendDesign();
    const { fileName } = await app.waitForJobEnd();

    expect(getSentText().replace(fileName, 'NAME')).toBe(expectedText);
  },
);

it("uploads under an 8.3 name, whatever the design's name", async () => {
  const app = await createReadyApp();

  await app.sendDesign({ ...app.createSquareDesign(), name: "Zoë's 🐶" });

  expect(app.laser.startedFileNames).toEqual([
    expect.stringMatching(/^[A-Z0-9]{1,8}\.NC$/),
  ]);
});

it('completes an upload that takes longer than the stall timeout', async () => {
  const app = await createReadyApp({ uploadBytesPerSecond: 1000 });
  const design = app.createDesign([
    createShapeObject({ type: 'ring' }, { x: 50, y: 50 }, 90),
  ]);
  const remainingTimes = [];
  app.store.subscribe(() =>
    remainingTimes.push(
      selectUploadProgress(app.store.getState())?.remainingSeconds ?? 0,
    ),
  );

  await app.sendDesign({
    ...design,
    settingsOverrides: {
      engrave: { power_pct: 20, speed_mmmin: 3000, passes: 2 },
    },
  });

  expect(Math.max(...remainingTimes)).toBeGreaterThan(20);
  expect([
    app.laser.startedFileNames.length,
    app.laser.records.connectionCount,
  ]).toEqual([1, 1]);
});

it('waits past the stall timeout for a socket buffer to drain', async () => {
  const app = await createReadyApp();
  const transport = app.shared.laserTransport;
  const sendUpload = transport.sendUpload.bind(transport);
  transport.sendUpload = async request => {
    request.onProgress(500000, 500000);
    await waitForDuration(30000);
    return sendUpload(request);
  };

  await app.sendDesign();

  expect(app.laser.startedFileNames).toHaveLength(1);
});

it('starts nothing once the app has left the foreground', async () => {
  const app = await createReadyApp();
  const { burn } = await startSlowUpload(app);

  app.phone.setInForeground(false);
  await settlePromise(burn);
  app.phone.setInForeground(true);
  await advanceTime(10000);

  expectNotStarted(app, 'appLeftForeground');
});

it('starts nothing when the laser was reset during the upload', async () => {
  const app = await createReadyApp();
  const { burn } = await startSlowUpload(app);

  app.laser.sendUnsolicitedLine("Grbl 1.1 ['$' for help]");
  await settlePromise(burn);

  expectNotStarted(app, 'originRequired');
});

it('starts nothing when Stop comes while the record is being stored', async () => {
  const app = await createReadyApp();
  const unsubscribe = app.store.subscribe(() => {
    if (app.job?.state === 'ready') {
      unsubscribe();
      app.store.dispatch(stopLaser());
    }
  });

  await app.sendDesign();

  expect([app.job.state, app.laser.startedFileNames]).toEqual(['stopped', []]);
});

it('keeps the screen awake during the upload only', async () => {
  const app = await createReadyApp();
  await startSlowUpload(app);
  expect(app.phone.state.isKeptAwake).toBe(true);

  await waitUntil(() => app.job.state === 'running');

  expect(app.phone.state.isKeptAwake).toBe(false);
});

it('removes the local G-code file', async () => {
  const app = await createReadyApp();

  await app.sendDesign();

  expect(await app.services.files.listDirectory('jobs')).toEqual([]);
});

it('burns only the cuts on request', async () => {
  const app = await createReadyApp();
  const [square] = app.createSquareDesign().objects;
  const [disc] = app.createDiscDesign({ x: 70, y: 70 }).objects;
  const design = app.createDesign([disc, { ...square, operation: 'cut' }]);

  await app.runThunk(startBurn({ design, source: 'draft', isCutsOnly: true }));
  app.laser.finishMotion();

  expect(measureSegmentBounds(app.laser.records.burnSegments)).toEqual(
    SQUARE_BOUNDS,
  );
});

it("builds with the laser's own full-power value", async () => {
  const app = await createReadyApp({ maxS: 255 });
  const score = { power_pct: 40, speed_mmmin: 1000, passes: 1 };

  await app.sendDesign({
    ...app.createSquareDesign(),
    settingsOverrides: { score },
  });
  app.laser.finishMotion();

  expect(
    app.laser.records.burnSegments.map(segment => segment.powerPercent),
  ).toEqual(Array(4).fill(expect.closeTo(40, 0)));
});

describe('refusals', () => {
  it('creates no job for a Pro design without Pro', async () => {
    const app = await createReadyApp();
    const [disc] = app.createDiscDesign().objects;

    await expect(
      app.sendDesign(app.createDesign([{ ...disc, requiresPro: true }])),
    ).rejects.toMatchObject({ code: 'proRequired' });
    expect(app.job).toBeNull();
  });

  it('creates no job with the settings of a weaker laser', async () => {
    const app = await createReadyApp();
    const design = app.createDiscDesign();
    await app.runThunk(chooseLaserModel('T1_12W'));
    await app.runThunk(setOriginAtHead());

    await expect(app.sendDesign(design)).rejects.toMatchObject({
      code: 'materialRequired',
    });
  });

  it('sends no design that exceeds the bed', async () => {
    const app = await createReadyApp();

    await app.sendDesign(app.createDiscDesign({ x: 1, y: 50 }));

    expectNotStarted(app, 'designExceedsBed');
  });

  it('sends no empty design', async () => {
    const app = await createReadyApp();

    await app.sendDesign(app.createDesign([]));

    expectNotStarted(app, 'emptyDesign');
  });
});

it('runs the job when the card takes 8 s to list its files', async () => {
  const app = await createReadyApp();
  const { laser } = app;
  const listFiles = laser.card.listFiles.bind(laser.card);
  laser.card.listFiles = () => {
    if (laser.records.receivedLines.at(-1) === '$SD/List') {
      laser.goSilent(8000);
    }
    return listFiles();
  };

  await app.sendDesign();

  expect((await app.waitForJobEnd()).state).toBe('done');
});

it('shows a job whose record could not be stored as running after the app was killed', async () => {
  const app = await createReadyApp();
  // redux-persist logs each failed write.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  app.shared.storage.setItem = () => Promise.reject(new Error('ENOSPC'));
  await app.startRunningJob();
  const { fileName } = app.job;

  await app.relaunch();
  await advanceTime(1000);

  logError.mockRestore();
  expect(app.laserState.foreignJob).toMatchObject({ fileName });
});
