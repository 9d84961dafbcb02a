import fc from 'fast-check';
import {
  clampOffsetToBed,
  translateBounds,
} from '../../../src/engine/design/bedPlacement';
import { isInsideBed } from '../../../src/engine/toolpath/checkJob';
import { DEFAULT_MACHINE } from '../../../src/engine/toolpath/machine';

const coordinate = fc.double({ min: -1000, max: 1000, noNaN: true });
const point = fc.record({ x: coordinate, y: coordinate });
const side = fc.double({ min: 0, max: 400, noNaN: true });

it('keeps any bounds that fit on the bed, whatever the offset', () => {
  fc.assert(
    fc.property(point, side, side, point, (corner, maxX, maxY, offset) => {
      const bounds = translateBounds({ minX: 0, minY: 0, maxX, maxY }, corner);
      const clamped = clampOffsetToBed(offset, bounds, DEFAULT_MACHINE);
      return isInsideBed(translateBounds(bounds, clamped), DEFAULT_MACHINE);
    }),
    { seed: 1 },
  );
});

it('leaves an offset that stays on the bed unchanged', () => {
  const bounds = { minX: 10, minY: 10, maxX: 50, maxY: 50 };

  expect(clampOffsetToBed({ x: -5, y: 30 }, bounds, DEFAULT_MACHINE)).toEqual({
    x: -5,
    y: 30,
  });
});

it('moves an oversized axis to the origin', () => {
  const bounds = { minX: 10, minY: 10, maxX: 500, maxY: 50 };

  expect(clampOffsetToBed({ x: 30, y: 0 }, bounds, DEFAULT_MACHINE).x).toBe(
    -10,
  );
});
