import { createShapeObject } from '../../../src/engine/design/shapeObject';
import { createTextObject } from '../../../src/engine/design/textObject';
import { getArtworkResolver } from '../../../src/services/artworkResolver';
import {
  createReadyApp,
  FAMILY_IDS,
  installFakeClock,
  measureSegmentBounds,
} from '../../support/laserHarness';

installFakeClock();

async function createNameDesign(app) {
  const text = await createTextObject(
    getArtworkResolver(app.services),
    { text: 'Sam', size_mm: 8 },
    { x: 30, y: 20 },
  );
  return app.createDesign([text]);
}

/** Runs the job at once, and returns what the laser recorded. */
async function executeDesign(app, design) {
  await app.sendDesign(design);
  app.laser.finishMotion();
  return app.laser.records;
}

it('sends M4 and none of the commands that keep the beam on at rest', async () => {
  const app = await createReadyApp();

  const { uploads } = await executeDesign(app, await createNameDesign(app));

  expect(uploads[0].text).toMatch(/^M4/m);
  expect(uploads[0].text).not.toMatch(/M0?[3789]|G0?4/);
});

it('burns no line between two shapes, even if rapids are not blanked', async () => {
  const app = await createReadyApp();
  const squares = [10, 60].flatMap(
    x => app.createSquareDesign(10, { x, y: 20 }).objects,
  );
  app.store.subscribe(
    () =>
      app.job?.state === 'ready' &&
      app.laser.configure({ isLaserModeOn: false }),
  );

  const { burnSegments } = await executeDesign(app, app.createDesign(squares));

  expect(
    burnSegments.map(({ from, to }) =>
      Math.hypot(to.x - from.x, to.y - from.y),
    ),
  ).toEqual(Array(8).fill(expect.closeTo(10)));
});

it("keeps a fast fill at the bed's edge inside the bed", async () => {
  const app = await createReadyApp();
  const fill = createShapeObject({ type: 'ellipse' }, { x: 7, y: 5 }, 10);
  const engrave = { power_pct: 50, speed_mmmin: 6000, passes: 1 };

  const records = await executeDesign(app, {
    ...app.createDesign([fill]),
    settingsOverrides: { engrave },
  });

  expect([
    records.collisionCount,
    measureSegmentBounds(records.burnSegments),
  ]).toEqual([0, { minX: 2, minY: 0, maxX: 12, maxY: 10 }]);
});

it.each([
  { accelerationMmPerS2: 500 },
  { accelerationMmPerS2: 100 },
  { maxFeedMmPerMin: 1000 },
])(
  'estimates within 10% of the simulated duration with %j',
  async laserOptions => {
    const app = await createReadyApp(laserOptions);

    const { jobs } = await executeDesign(app, await createNameDesign(app));

    expect(
      Math.abs(app.job.timeline.estimatedSeconds / jobs[0].motionSeconds - 1),
    ).toBeLessThan(0.1);
  },
);

it.each(FAMILY_IDS.flatMap(family => [10, 120].map(depth => [family, depth])))(
  'is done on %s with %i planner blocks, reported or not',
  async (family, plannerBlockCount) => {
    const app = await createReadyApp({
      family,
      plannerBlockCount,
      timeScale: 4,
    });

    await app.sendDesign(await createNameDesign(app));

    expect((await app.waitForJobEnd()).state).toBe('done');
  },
);
