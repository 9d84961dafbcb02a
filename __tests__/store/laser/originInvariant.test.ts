import fc from 'fast-check';
import { stopLaser } from '../../../src/store/laser/burnThunks';
import {
  frameDesign,
  homeLaser,
  jogHead,
  setOriginAtHead,
} from '../../../src/store/laser/motionThunks';
import {
  advanceTime,
  BEAM_OFF_FRAME,
  createReadyApp,
  FAMILY_IDS,
  installFakeClock,
} from '../../support/laserHarness';

installFakeClock();

const RUN_COUNT = Number(process.env.LASER_RUN_COUNT ?? 60);

const ACTIONS = {
  async setOrigin(app) {
    await app.runThunk(stopLaser());
    app.laser.moveHeadByHand({ x: 0, y: 0 });
    await app.runThunk(setOriginAtHead());
  },
  home: app => app.runThunk(homeLaser()),
  jog: app => app.runThunk(jogHead({ x: 10, y: 5 })),
  frame: app =>
    app.runThunk(frameDesign(app.createSquareDesign(), BEAM_OFF_FRAME)),
  burn: app => app.sendDesign(app.createSquareDesign()),
};

const EVENTS_WHILE_LOCKED = {
  nothing: () => {},
  moveHeadWhileOff(laser) {
    laser.powerOff();
    laser.moveHeadByHand({ x: 15, y: 25 });
    laser.powerOn();
  },
  setOriginFromPanel: laser => laser.runLineFromPanel('G92 X5 Y5'),
  jogFromPanel: laser => laser.runLineFromPanel('$J=G91 X5 F1000'),
};

const scenarioArbitrary = fc.record({
  laserOptions: fc.record({
    family: fc.constantFrom(...FAMILY_IDS),
    homingCorner: fc.constantFrom(null, 'frontLeft', 'rearRight'),
    isReportedInInches: fc.boolean(),
    isMachinePositionReported: fc.boolean(),
    workOffset: fc.constantFrom({ x: 0, y: 0 }, { x: -100, y: -100 }),
  }),
  steps: fc.array(
    fc.record({
      actionName: fc.constantFrom(...Object.keys(ACTIONS)),
      eventName: fc.constantFrom(
        'nothing',
        ...Object.keys(EVENTS_WHILE_LOCKED),
      ),
    }),
    { minLength: 3, maxLength: 6 },
  ),
});

it('keeps an origin through a locked phone only when the head is where the app shows it', async () => {
  let keptOriginCount = 0;

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ laserOptions, steps }) => {
      const app = await createReadyApp(laserOptions);
      for (const { actionName, eventName } of steps) {
        // A refusal is a valid outcome.
        await ACTIONS[actionName](app).catch(() => {});
        app.phone.setInForeground(false);
        jest.advanceTimersByTime(60000);
        EVENTS_WHILE_LOCKED[eventName](app.laser);
        jest.advanceTimersByTime(1000);
        app.phone.setInForeground(true);
        await advanceTime(600);

        const { headPosition } = app.laserState;
        if (headPosition) {
          keptOriginCount += 1;
          expect(app.laser.headPosition).toEqual({
            x: expect.closeTo(headPosition.x, 1),
            y: expect.closeTo(headPosition.y, 1),
          });
        }
      }
      app.kill();
      jest.clearAllTimers();
    }),
    { seed: 5, numRuns: RUN_COUNT },
  );

  expect(keptOriginCount).toBeGreaterThan(RUN_COUNT / 2);
});
