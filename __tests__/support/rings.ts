import fc from 'fast-check';
import { getBoundsRing } from '../../src/engine/geometry/bounds';
import {
  calculateWindingNumber,
  reverseCoordinates,
} from '../../src/engine/geometry/polygon';

const corner = fc.record({ x: fc.nat(30), y: fc.nat(30) });

const polygon = fc
  .tuple(
    corner,
    fc.array(fc.tuple(fc.nat(5), fc.nat(5)), { minLength: 3, maxLength: 6 }),
  )
  .map(([{ x, y }, offsets]) =>
    offsets.flatMap(([deltaX, deltaY]) => [x + deltaX, y + deltaY]),
  );

/** Concentric, so that they often enclose one another and the polygons. */
const square = fc
  .tuple(fc.integer({ min: 1, max: 24 }), fc.boolean())
  .map(([radius, isReversed]) => {
    const [min, max] = [17 - radius, 17 + radius];
    const ring = getBoundsRing({ minX: min, minY: min, maxX: max, maxY: max });
    return isReversed ? reverseCoordinates(ring) : ring;
  });

/** Rings on a coarse integer lattice, where they often nest, cross, touch or coincide. */
export const latticeRings = fc.array(fc.oneof(polygon, square), {
  maxLength: 8,
});

/** One point in each cell of the lattice, clear of every edge between lattice points. */
export const LATTICE_PROBES = Array.from({ length: 36 * 36 }, (_, index) => ({
  x: (index % 36) + 0.4142,
  y: Math.floor(index / 36) + 0.732,
}));

export const sumWindings = (rings, point) =>
  rings.reduce((sum, ring) => sum + calculateWindingNumber(ring, point), 0);
