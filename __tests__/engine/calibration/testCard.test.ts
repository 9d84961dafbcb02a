import { createTestCard } from '../../../src/engine/calibration/testCard';
import { hasProObjects } from '../../../src/store/account/proGate';
import { listMarks, measureLength } from '../../support/gcodeInterpreter';
import { replayPiece, resolver, WOOD_SETTINGS } from './replayPiece';

const TEXTS = { sample: 'Aa8', dots: 'Dots', shading: 'Shading' };

async function listCardMarks(canCut) {
  return listMarks(
    await replayPiece(await createTestCard(resolver, TEXTS, canCut)),
  );
}

function measureCutLength(marks) {
  return measureLength(
    marks.filter(({ feed }) => feed === WOOD_SETTINGS.cut.speed_mmmin),
  );
}

it('cuts an 8 mm square on a material that can be cut', async () => {
  expect(measureCutLength(await listCardMarks(true))).toBeCloseTo(
    32 * WOOD_SETTINGS.cut.passes,
    1,
  );
});

it('has no square on a material that cannot be cut', async () => {
  expect(measureCutLength(await listCardMarks(false))).toBe(0);
});

it('burns the shading ramp at many power levels', async () => {
  const powers = new Set(
    (await listCardMarks(false)).map(({ power }) => power),
  );

  expect(powers.size).toBeGreaterThanOrEqual(30);
});

it('is free to burn', async () => {
  expect(hasProObjects(await createTestCard(resolver, TEXTS, true))).toBe(
    false,
  );
});
