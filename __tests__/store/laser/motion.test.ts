import { stopLaser } from '../../../src/store/laser/burnThunks';
import {
  enableLaserMode,
  frameDesign,
  jogHead,
  runLaserModeTest,
  setOriginAtHead,
  testAxisDirection,
} from '../../../src/store/laser/motionThunks';
import { updateLaserProfile } from '../../../src/store/laser/profileThunks';
import {
  advanceTime,
  BEAM_OFF_FRAME,
  BEAM_ON_FRAME,
  createConnectedApp,
  createReadyApp,
  FAMILY_IDS,
  installFakeClock,
  measureSegmentBounds,
  settlePromise,
  SQUARE_BOUNDS,
  waitUntil,
} from '../../support/laserHarness';

installFakeClock();

/** Returns once the beam is on; `frame` resolves with the frame's error. */
async function startFrame(app) {
  const frame = app.store
    .dispatch(frameDesign(app.createSquareDesign(), BEAM_ON_FRAME))
    .catch(error => error);
  await waitUntil(() => app.laser.isBeamOn);
  return { frame };
}

describe.each(FAMILY_IDS)('on %s', family => {
  it('frames the bounds at 1% power', async () => {
    const app = await createReadyApp({ family, maxS: 255 });

    await app.runThunk(frameDesign(app.createSquareDesign(), BEAM_ON_FRAME));

    const { burnSegments } = app.laser.records;
    expect(measureSegmentBounds(burnSegments)).toEqual(SQUARE_BOUNDS);
    expect(
      Math.max(...burnSegments.map(segment => segment.powerPercent)),
    ).toBeLessThanOrEqual(1);
  });

  it('stops a frame without an alarm', async () => {
    const app = await createReadyApp({ family });
    const { frame } = await startFrame(app);

    await app.runThunk(stopLaser());

    expect((await settlePromise(frame)).code).toBe('cancelled');
    expect([app.laser.state, app.laser.records.receivedLines.at(-1)]).toEqual([
      'Idle',
      'M5',
    ]);
  });

  it('does not burn on a jog after a dropped frame', async () => {
    const app = await createReadyApp({ family });
    const design = app.createSquareDesign();
    app.store.dispatch(frameDesign(design, BEAM_ON_FRAME)).catch(() => {});
    await waitUntil(() => app.laser.records.receivedLines.includes('M4 S10'));
    app.laser.dropConnections();
    await advanceTime(5000);
    // A frame that is cut off before its M5 leaves the controller in this state.
    app.laser.runLineFromPanel('M4 S10');
    await app.runThunk(setOriginAtHead());
    app.laser.runLineFromPanel('M4 S10');

    await app.runThunk(jogHead({ x: 10, y: 0 }));

    const jogMoves = app.laser.records.movesOutsideJob.filter(
      move => move.source === 'jog',
    );
    expect(jogMoves.map(move => move.powerPercent)).toEqual([0]);
  });

  it('sends no motion while laser mode is off', async () => {
    const app = await createReadyApp({
      family,
      isLaserModeOn: false,
      homingCorner: 'rearRight',
    });
    const code = family.startsWith('fluidNc')
      ? 'laserModeReadOnly'
      : 'laserModeOff';

    await expect(
      app.runThunk(frameDesign(app.createSquareDesign(), BEAM_OFF_FRAME)),
    ).rejects.toMatchObject({ code });
    await app.sendDesign();

    expect(app.job.failure.code).toBe(code);
    expect(app.laser.records).toMatchObject({
      movesOutsideJob: [],
      uploads: [],
      jobs: [],
    });
  });

  it('asks for the guided test when laser mode is unreadable', async () => {
    const app = await createReadyApp({ family, laserModeAccess: 'unreadable' });

    await app.sendDesign();

    expect([app.job.failure.code, app.laser.startedFileNames]).toEqual([
      'laserModeUnknown',
      [],
    ]);
  });
});

describe('frame', () => {
  it('sends exactly these bytes', async () => {
    const app = await createReadyApp({ family: 'fluidNc4' });
    const getSentText = app.recordSentText();

    await app.runThunk(frameDesign(app.createSquareDesign(), BEAM_ON_FRAME));

    expect(getSentText()).toBe(
      '$I\n$$\nM5\nG21 G90\nG0 X20 Y10\nM4 S10\nG1 X40 Y10 F3000\nG1 X40 Y30 F3000\nG1 X20 Y30 F3000\nG1 X20 Y10 F3000\nM5\n',
    );
  });

  it('can be repeated, and resolves only when the head has stopped', async () => {
    const app = await createReadyApp();

    await app.runThunk(frameDesign(app.createSquareDesign(), BEAM_OFF_FRAME));
    await app.runThunk(frameDesign(app.createSquareDesign(), BEAM_OFF_FRAME));

    const { movesOutsideJob, burnSegments } = app.laser.records;
    expect([
      movesOutsideJob.length,
      burnSegments.length,
      app.laser.state,
    ]).toEqual([9, 0, 'Idle']);
  });

  it('follows a round item', async () => {
    const app = await createReadyApp();
    const fitTarget = {
      shape: 'circle',
      x_mm: 10,
      y_mm: 0,
      w_mm: 40,
      h_mm: 40,
      margin_mm: 2,
    };

    await app.runThunk(
      frameDesign(
        { ...app.createDiscDesign(), fitTarget },
        { shape: 'circle', isBeamOn: true },
      ),
    );

    const radii = app.laser.records.burnSegments.map(({ to }) =>
      Math.hypot(to.x - 30, to.y - 20),
    );
    expect(radii).toEqual(Array(48).fill(expect.closeTo(20, 1)));
  });

  it('refuses a design outside the bed', async () => {
    const app = await createReadyApp();
    const design = app.createSquareDesign(20, { x: 95, y: 50 });

    await expect(
      app.runThunk(frameDesign(design, BEAM_ON_FRAME)),
    ).rejects.toMatchObject({ code: 'designExceedsBed' });
    expect(app.laser.records.movesOutsideJob).toEqual([]);
  });

  it('does not start after a Stop that came while the laser was being checked', async () => {
    const app = await createReadyApp({ replyDelayMs: 100 });
    const frame = app.store.dispatch(
      frameDesign(app.createSquareDesign(), BEAM_ON_FRAME),
    );

    app.store.dispatch(stopLaser());

    await expect(settlePromise(frame)).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(app.laser.records.movesOutsideJob).toEqual([]);
  });

  it('runs once on a double tap', async () => {
    const app = await createReadyApp();
    const tap = () =>
      app.store.dispatch(frameDesign(app.createSquareDesign(), BEAM_ON_FRAME));

    await settlePromise(Promise.allSettled([tap(), tap()]));

    expect(app.laser.records.burnSegments).toHaveLength(4);
  });

  it('reports an alarm with its code', async () => {
    const app = await createReadyApp({ family: 'fluidNc4' });
    const { frame } = await startFrame(app);

    app.laser.raiseAlarm(1);

    expect(await settlePromise(frame)).toMatchObject({
      code: 'laserAlarm.limitSwitchHit',
      details: { number: 1 },
    });
  });
});

describe('jog', () => {
  it('sends exactly these bytes', async () => {
    const app = await createReadyApp();
    const getSentText = app.recordSentText();

    await app.runThunk(jogHead({ x: 10, y: 0 }));

    expect(getSentText()).toBe('M5\nG21 G90\n$J=G21 G90 X10 Y0 F3000\n');
  });

  it("adds up fast taps and stops at the bed's edge", async () => {
    const app = await createReadyApp();
    const tap = step => app.store.dispatch(jogHead(step));
    const firstJog = tap({ x: 50, y: -10 });
    await advanceTime(200);

    await settlePromise(
      Promise.all([
        firstJog,
        tap({ x: 50, y: 0 }),
        tap({ x: 50, y: 0 }),
        tap({ x: -10, y: 1 }),
      ]),
    );

    expect([app.laser.headPosition, app.laser.records.collisionCount]).toEqual([
      { x: expect.closeTo(90), y: 1 },
      0,
    ]);
  });

  it('is refused without an origin', async () => {
    const app = await createConnectedApp();

    await expect(app.runThunk(jogHead({ x: 1, y: 0 }))).rejects.toMatchObject({
      code: 'originRequired',
    });
  });

  it('is refused during a burn', async () => {
    const app = await createReadyApp();
    await app.startRunningJob();

    await expect(app.runThunk(jogHead({ x: 1, y: 0 }))).rejects.toMatchObject({
      code: 'laserBusy',
    });
  });

  it('does not move when M5 is refused', async () => {
    const app = await createReadyApp();
    app.laser.rejectNextCommand(9);

    await expect(app.runThunk(jogHead({ x: 1, y: 0 }))).rejects.toMatchObject({
      code: 'laserError.locked',
    });
    expect(app.laser.records.movesOutsideJob).toEqual([]);
  });
});

describe('axis direction check', () => {
  const REVERSED_LASER = {
    isXReversed: true,
    initialHeadPosition: { x: 50, y: 50 },
  };

  it('shows a reversed axis as a move against the prediction', async () => {
    const app = await createConnectedApp(REVERSED_LASER);

    const direction = await app.runThunk(testAxisDirection('x'));

    expect([direction, app.laser.headPosition.x]).toEqual(['right', 40]);
  });

  it('matches the prediction once the profile is corrected', async () => {
    const app = await createConnectedApp(REVERSED_LASER);
    await app.runThunk(updateLaserProfile({ isXReversed: true }));

    const direction = await app.runThunk(testAxisDirection('x'));

    expect([direction, app.laser.headPosition.x]).toEqual(['right', 60]);
  });
});

describe('laser mode', () => {
  it.each(['mks', 'grblEsp32', 'grblHal', 'unknown'])(
    'is turned on, on %s',
    async family => {
      const app = await createConnectedApp({ family, isLaserModeOn: false });

      await app.runThunk(enableLaserMode());

      expect([
        app.laser.options.isLaserModeOn,
        app.laserState.firmware.laserMode,
      ]).toEqual([true, 'on']);
    },
  );

  it('says so when the setting is read-only', async () => {
    const app = await createConnectedApp({
      isLaserModeOn: false,
      laserModeAccess: 'readOnly',
    });

    await expect(app.runThunk(enableLaserMode())).rejects.toMatchObject({
      code: 'laserModeReadOnly',
    });
  });

  it('is read again before each burn', async () => {
    const app = await createReadyApp();
    app.laser.configure({ isLaserModeOn: false });

    await app.sendDesign();

    expect(app.job.failure.code).toBe('laserModeOff');
  });

  it.each([
    [true, { minX: 0, minY: 0, maxX: 10, maxY: 0 }],
    [false, { minX: 0, minY: 0, maxX: 15, maxY: 2 }],
  ])(
    'leaves a different mark in the guided test when it is %s',
    async (isLaserModeOn, expectedBounds) => {
      const app = await createReadyApp({
        family: 'fluidNc3',
        laserModeAccess: 'unreadable',
        isLaserModeOn,
      });

      await app.runThunk(runLaserModeTest());

      expect(measureSegmentBounds(app.laser.records.burnSegments)).toEqual(
        expectedBounds,
      );
      expect(app.laser.isBeamOn).toBe(false);
    },
  );

  it('allows a burn after the guided test has passed', async () => {
    const app = await createReadyApp({ laserModeAccess: 'unreadable' });
    await app.runThunk(updateLaserProfile({ isLaserModeTested: true }));

    await app.sendDesign();

    expect(app.laser.startedFileNames).toHaveLength(1);
  });

  it('ignores a passed test when the laser says that it is off', async () => {
    const app = await createReadyApp({ isLaserModeOn: false });
    await app.runThunk(updateLaserProfile({ isLaserModeTested: true }));

    await app.sendDesign();

    expect(app.job.failure.code).toBe('laserModeOff');
  });
});
