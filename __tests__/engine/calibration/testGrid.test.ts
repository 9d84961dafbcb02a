import { LASER_POWERS_W } from '../../../schemas/laserProfile';
import { BASE_MATERIAL_IDS } from '../../../schemas/material';
import { createBuiltInPreset } from '../../../src/catalog/materials';
import {
  createDefaultGridSpec,
  createTestGrid,
  findGridFaults,
} from '../../../src/engine/calibration/testGrid';
import { getBoxCenter } from '../../../src/engine/design/baseObject';
import { hasFireRisk } from '../../../src/engine/material/materialSettings';
import { DEFAULT_MACHINE } from '../../../src/engine/toolpath/machine';
import {
  findMovesAt,
  listMarks,
  measureBounds,
} from '../../support/gcodeInterpreter';
import { replayPiece, resolver, SMALL_MACHINE } from './replayPiece';

const SPEC = {
  size: 5,
  minPowerPct: 20,
  maxPowerPct: 100,
  minSpeedMmPerMin: 500,
  maxSpeedMmPerMin: 3000,
};

function listLabels(objects, pattern) {
  return objects
    .filter(
      object => object.kind === 'text' && pattern.test(object.payload.text),
    )
    .map(object => ({
      value: parseInt(object.payload.text, 10),
      ...getBoxCenter(object),
    }));
}

describe('the G-code of a 5 × 5 grid', () => {
  let powerLabels;
  let speedLabels;
  let moves;
  let cellMarks;

  beforeAll(async () => {
    const piece = await createTestGrid(resolver, SPEC);
    powerLabels = listLabels(piece.objects, /%$/);
    speedLabels = listLabels(piece.objects, /^\d+$/);
    moves = await replayPiece(piece);
    cellMarks = listMarks(moves).filter(
      ({ from }) =>
        from.x > powerLabels[0].x - 3 && from.y < speedLabels[4].y + 3,
    );
  });

  it('is labelled in even steps', () => {
    expect(powerLabels.map(({ value }) => value)).toEqual([
      20, 40, 60, 80, 100,
    ]);
    expect(speedLabels.map(({ value }) => value)).toEqual([
      500, 1125, 1750, 2375, 3000,
    ]);
  });

  it('burns each cell once, at the power above it and the feed beside it', () => {
    for (const column of powerLabels) {
      for (const row of speedLabels) {
        expect(
          findMovesAt(cellMarks, { x: column.x, y: row.y + 0.02 }),
        ).toMatchObject([{ power: 10 * column.value, feed: row.value }]);
      }
    }
  });

  it('burns 5 mm cells', () => {
    const bounds = measureBounds(
      cellMarks.filter(({ power, feed }) => power === 600 && feed === 1750),
    );

    expect(bounds.maxX - bounds.minX).toBeCloseTo(5, 1);
  });

  it('burns the cells from the lowest energy to the highest', () => {
    const energies = cellMarks.map(({ power, feed }) => power / feed);

    expect(energies).toEqual(
      [...energies].sort((first, second) => first - second),
    );
  });

  it('enters each row of the fastest cells after an unpowered lead-in', () => {
    const leadIns = cellMarks
      .filter(({ feed }) => feed === 3000)
      .map(mark => moves[moves.indexOf(mark) - 1]);

    expect(
      leadIns.filter(
        ({ from, to, power }) => power > 0 || Math.abs(to.x - from.x) < 2.49,
      ),
    ).toEqual([]);
  });
});

it('keeps a 10 × 10 grid at the highest speed inside a 100 mm bed', async () => {
  const bounds = measureBounds(
    await replayPiece(
      await createTestGrid(resolver, {
        ...SPEC,
        size: 10,
        maxSpeedMmPerMin: 6000,
      }),
    ),
  );

  expect(Math.min(bounds.minX, bounds.minY)).toBeGreaterThanOrEqual(0);
  expect(Math.max(bounds.maxX, bounds.maxY)).toBeLessThanOrEqual(100);
});

describe.each(LASER_POWERS_W)('the default ranges at %i W', power_w => {
  const presets = BASE_MATERIAL_IDS.map(id =>
    createBuiltInPreset(id, { model: 'GENERIC', power_w }),
  );

  it('have no fault, even at the largest size', () => {
    for (const preset of presets) {
      expect(
        findGridFaults(
          { ...createDefaultGridSpec(preset, 6000), size: 10 },
          SMALL_MACHINE,
        ),
      ).toEqual({ size: null, power: null, speed: null });
    }
  });

  it('need no fire confirmation', async () => {
    for (const preset of presets) {
      const { objects } = await createTestGrid(
        resolver,
        createDefaultGridSpec(preset, 6000),
      );
      expect([
        preset.id,
        hasFireRisk(preset, { objects, settingsOverrides: {} }),
      ]).toEqual([preset.id, false]);
    }
  });
});

it.each([
  [
    'a reversed power range',
    { minPowerPct: 80, maxPowerPct: 20 },
    {},
    { power: 'reversed' },
  ],
  [
    'an empty speed range',
    { minSpeedMmPerMin: 3000 },
    {},
    { speed: 'tooNarrow' },
  ],
  [
    "a speed above the laser's limit",
    {},
    { maxFeedMmPerMin: { x: 2000, y: 2000 } },
    { speed: 'overLimit' },
  ],
  [
    'a grid larger than the bed',
    { size: 10 },
    { bedWidthMm: 50 },
    { size: 'overBed' },
  ],
])('reports %s', (_description, specChanges, machineChanges, expected) => {
  expect(
    findGridFaults(
      { ...SPEC, ...specChanges },
      { ...DEFAULT_MACHINE, ...machineChanges },
    ),
  ).toMatchObject(expected);
});
