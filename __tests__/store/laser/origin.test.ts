import { getNextStep } from '../../../src/laser/firmwareCodes';
import {
  answerUnconfirmedBurn,
  resumeBurn,
  stopLaser,
} from '../../../src/store/laser/burnThunks';
import {
  frameDesign,
  homeLaser,
  jogHead,
  prepareLaser,
  setOriginAtHead,
  unlockLaser,
} from '../../../src/store/laser/motionThunks';
import { updateLaserProfile } from '../../../src/store/laser/profileThunks';
import {
  advanceTime,
  BEAM_ON_FRAME,
  createConnectedApp,
  createReadyApp,
  FAMILY_IDS,
  installFakeClock,
  measureSegmentBounds,
  PANEL_JOB,
  SQUARE_BOUNDS,
} from '../../support/laserHarness';

installFakeClock();

async function expectSquareInPosition(app) {
  await app.sendDesign(app.createSquareDesign());
  expect((await app.waitForJobEnd()).state).toBe('done');
  expect(measureSegmentBounds(app.laser.records.burnSegments)).toEqual(
    SQUARE_BOUNDS,
  );
  expect(app.laser.records.collisionCount).toBe(0);
}

async function returnFromBackground(app, actWhileAway = () => {}) {
  app.phone.setInForeground(false);
  await advanceTime(1000);
  actWhileAway();
  app.phone.setInForeground(true);
  await advanceTime(1000);
}

async function sleepThroughBurn(app) {
  await app.startRunningJob();
  app.phone.setInForeground(false);
  await advanceTime(30000);
  app.phone.setInForeground(true);
  expect((await app.waitForJobEnd()).state).toBe('unconfirmed');
  await advanceTime(1000);
}

function moveHeadWhileOff({ laser }) {
  laser.powerOff();
  laser.moveHeadByHand({ x: 60, y: 60 });
  laser.powerOn();
}

describe.each(['mks', 'grblEsp32', 'fluidNc3', 'fluidNc4'])(
  'on %s, with the origin at machine zero',
  family => {
    it.each([
      {},
      { isReportedInInches: true },
      { isMachinePositionReported: false },
    ])(
      'keeps the origin while the phone is locked, with %j',
      async reportOptions => {
        const app = await createReadyApp({ family, ...reportOptions });

        await returnFromBackground(app);

        await expectSquareInPosition(app);
      },
    );

    it('keeps the origin through a burn whose ending the phone slept through', async () => {
      const app = await createReadyApp({ family });

      await sleepThroughBurn(app);

      expect(app.laserState.hasOrigin).toBe(true);
    });
  },
);

describe.each(FAMILY_IDS)('on %s', family => {
  it('forgets an origin at machine zero when the laser restarted while the phone was away', async () => {
    const app = await createReadyApp({ family });

    await returnFromBackground(app, () => moveHeadWhileOff(app));

    expect(app.laserState.hasOrigin).toBe(false);
  });

  it('keeps a homed origin through a burn whose ending the phone slept through', async () => {
    const app = await createConnectedApp({ family, homingCorner: 'rearRight' });

    await sleepThroughBurn(app);

    expect(app.laserState.hasOrigin).toBe(true);
  });

  it('offers Unlock for a limit alarm that was raised while the phone was away', async () => {
    const app = await createReadyApp({ family });
    await returnFromBackground(app, () => app.laser.raiseAlarm(1));

    const error = await app.runThunk(prepareLaser()).catch(thrown => thrown);

    expect(getNextStep(error, false)).toBe('unlock');
  });

  it('burns in position after the head is moved to the corner by hand', async () => {
    const app = await createConnectedApp({
      family,
      initialHeadPosition: { x: 55, y: 70 },
    });
    app.laser.moveHeadByHand({ x: 0, y: 0 });

    await app.runThunk(setOriginAtHead());

    await expectSquareInPosition(app);
  });

  it('burns in position after homing to the rear right, with negative machine coordinates', async () => {
    await expectSquareInPosition(
      await createConnectedApp({
        family,
        homingCorner: 'rearRight',
        initialHeadPosition: { x: 40, y: 40 },
      }),
    );
  });

  it('burns in position in spite of a stored work offset', async () => {
    await expectSquareInPosition(
      await createReadyApp({ family, workOffset: { x: 12, y: -7 } }),
    );
  });

  it('homes a laser that is locked at power-on', async () => {
    await expectSquareInPosition(
      await createConnectedApp({
        family,
        homingCorner: 'frontLeft',
        isLockedAtPowerOn: true,
      }),
    );
  });

  it('offers Unlock for a locked laser that cannot home', async () => {
    const app = await createConnectedApp({ family, isLockedAtPowerOn: true });

    const error = await app.runThunk(prepareLaser()).catch(thrown => thrown);

    expect([error.code, getNextStep(error, false)]).toEqual([
      'laserLocked',
      'unlock',
    ]);
  });

  it('burns after Unlock and the corner step', async () => {
    const app = await createConnectedApp({ family, isLockedAtPowerOn: true });

    await app.runThunk(unlockLaser());
    await app.runThunk(setOriginAtHead());

    await expectSquareInPosition(app);
  });

  it('forgets the origin when the laser restarted while the phone was away', async () => {
    const app = await createReadyApp({ family });
    await app.runThunk(jogHead({ x: 10, y: 10 }));

    await returnFromBackground(app, () => app.laser.powerCycle());

    await expect(app.runThunk(prepareLaser())).rejects.toMatchObject({
      code: 'originRequired',
    });
  });

  it('keeps the origin when the position shows that the laser did not restart', async () => {
    const app = await createReadyApp({ family });
    await app.runThunk(jogHead({ x: 10, y: 10 }));

    await returnFromBackground(app);

    expect(app.laserState).toMatchObject({
      hasOrigin: true,
      headPosition: { x: 10, y: 10 },
    });
  });
});

describe('placement', () => {
  it.each(['frontLeft', 'frontRight', 'rearLeft'])(
    'burns in position after homing to %s',
    async homingCorner => {
      await expectSquareInPosition(
        await createConnectedApp({
          homingCorner,
          initialHeadPosition: { x: 40, y: 40 },
        }),
      );
    },
  );

  it.each([null, 'frontLeft', 'rearRight'])(
    'burns in position with reversed axes and homing corner %s',
    async homingCorner => {
      const axes = { isXReversed: true, isYReversed: true };
      const app = await createConnectedApp({ ...axes, homingCorner });
      await app.runThunk(updateLaserProfile(axes));

      await app.runThunk(homingCorner ? homeLaser() : setOriginAtHead());

      await expectSquareInPosition(app);
    },
  );

  it.each([{ isReportedInInches: true }, { isMachinePositionReported: false }])(
    'follows the head with %j',
    async reportOptions => {
      const app = await createReadyApp({
        ...reportOptions,
        workOffset: { x: 3, y: 4 },
      });

      await app.runThunk(jogHead({ x: 50, y: 10 }));

      expect(app.laserState.headPosition).toEqual({
        x: expect.closeTo(50, 1),
        y: expect.closeTo(10, 1),
      });
      await expectSquareInPosition(app);
    },
  );

  it('sets the origin with G92, after turning the beam off', async () => {
    const app = await createConnectedApp();
    const getSentText = app.recordSentText();

    await app.runThunk(setOriginAtHead());

    expect(getSentText()).toBe(
      '$I\n$$\n$Laser/FullPower\nM5\nG21 G90\nG92 X0.004 Y0\n',
    );
  });

  it('turns the beam off before homing', async () => {
    const app = await createConnectedApp({ homingCorner: 'rearRight' });

    await app.runThunk(homeLaser());

    expect(app.laser.records.receivedLines.slice(-4)).toEqual([
      'M5',
      'G21 G90',
      '$H',
      'G92 X100 Y100',
    ]);
  });
});

describe('the origin is required', () => {
  const expectOriginRequired = app =>
    expect(app.runThunk(prepareLaser())).rejects.toMatchObject({
      code: 'originRequired',
    });

  it('before the first burn', async () => {
    const app = await createConnectedApp();

    await app.sendDesign();

    expect([app.job.failure.code, app.laser.records.uploads]).toEqual([
      'originRequired',
      [],
    ]);
  });

  it('after a Stop', async () => {
    const app = await createReadyApp();
    await app.startRunningJob();

    await app.runThunk(stopLaser());

    await expectOriginRequired(app);
  });

  it('after an alarm', async () => {
    const app = await createReadyApp();
    app.laser.raiseAlarm(1);

    await app.runThunk(unlockLaser());

    await expectOriginRequired(app);
  });

  it('after a job error', async () => {
    const app = await createReadyApp();
    app.laser.failNextJob('badLine');

    await app.sendDesign();
    await app.waitForJobEnd();

    await expectOriginRequired(app);
  });

  it('after a banner', async () => {
    const app = await createReadyApp();

    app.laser.sendUnsolicitedLine("Grbl 1.1 ['$' for help]");

    await expectOriginRequired(app);
  });

  it("after the laser's own screen has moved it", async () => {
    const app = await createReadyApp();

    app.laser.runLineFromPanel('G92 X5 Y5');

    await expectOriginRequired(app);
  });

  it('after it was moved while the phone was away', async () => {
    const app = await createReadyApp();
    await app.runThunk(jogHead({ x: 10, y: 10 }));

    await returnFromBackground(app, () =>
      app.laser.runLineFromPanel('G92 X0 Y0'),
    );

    await expectOriginRequired(app);
  });

  it('after a burn that the user says came out badly', async () => {
    const app = await createReadyApp();
    await sleepThroughBurn(app);

    await app.runThunk(answerUnconfirmedBurn(false));

    await expectOriginRequired(app);
  });

  it("after someone else's job", async () => {
    const app = await createReadyApp();
    app.laser.startJobFromPanel('OTHER.NC', PANEL_JOB);
    await advanceTime(1000);

    app.laser.finishMotion();

    await expectOriginRequired(app);
  });

  it('after the app restarts', async () => {
    const app = await createReadyApp();

    await app.relaunch();

    await expectOriginRequired(app);
  });
});

it('shows an alarm before it homes again', async () => {
  const app = await createConnectedApp({
    family: 'fluidNc4',
    homingCorner: 'frontLeft',
  });
  app.laser.raiseAlarm(1);

  const error = await app.runThunk(prepareLaser()).catch(thrown => thrown);

  expect([error.code, getNextStep(error, true)]).toEqual([
    'laserAlarm.limitSwitchHit',
    'home',
  ]);
});

it('keeps the origin after a burn that is done', async () => {
  const app = await createReadyApp();

  await expectSquareInPosition(app);

  expect(app.laserState.hasOrigin).toBe(true);
});

it('asks for the notification permission before the origin is set, not at the burn', async () => {
  const app = await createConnectedApp();
  const requestPermission = jest.fn(() => returnFromBackground(app));
  app.services.notifications.requestPermission = requestPermission;
  await app.runThunk(setOriginAtHead());

  await app.runThunk(prepareLaser());
  await expectSquareInPosition(app);

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('keeps the origin when the lid is opened between two burns', async () => {
  const app = await createReadyApp();
  app.laser.setDoorOpen(true);
  await advanceTime(1000);
  app.laser.setDoorOpen(false);

  await app.runThunk(resumeBurn());

  await expectSquareInPosition(app);
});

it('does not move the head when the user leaves the app at the permission prompt', async () => {
  const app = await createConnectedApp({ homingCorner: 'rearRight' });
  app.services.notifications.requestPermission = async () =>
    app.phone.setInForeground(false);

  await expect(
    app.runThunk(frameDesign(app.createSquareDesign(), BEAM_ON_FRAME)),
  ).rejects.toMatchObject({ code: 'appLeftForeground' });
  expect(app.laser.headPosition).toEqual({ x: 0, y: 0 });
});
