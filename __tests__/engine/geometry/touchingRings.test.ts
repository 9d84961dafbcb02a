import fc from 'fast-check';
import { createEllipseRing } from '../../../src/engine/geometry/curves';
import { toPoints } from '../../../src/engine/geometry/polygon';
import { findTouchingRings } from '../../../src/engine/geometry/touchingRings';
import { latticeRings } from '../../support/rings';

const SQUARE = [0, 0, 10, 0, 10, 10, 0, 10];

const calculateSide = (from, to, point) =>
  Math.sign(
    (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x),
  );

/** Exact for integer coordinates. */
function areEdgesTouching([a, b], [c, d]) {
  const overlapsOnAxis = axis =>
    Math.min(a[axis], b[axis]) <= Math.max(c[axis], d[axis]) &&
    Math.min(c[axis], d[axis]) <= Math.max(a[axis], b[axis]);
  return (
    ['x', 'y'].every(overlapsOnAxis) &&
    calculateSide(a, b, c) * calculateSide(a, b, d) <= 0 &&
    calculateSide(c, d, a) * calculateSide(c, d, b) <= 0
  );
}

function listEdges(ring) {
  const points = toPoints(ring);
  return points
    .map((point, index) => [point, points[(index + 1) % points.length]])
    .filter(([from, to]) => from.x !== to.x || from.y !== to.y);
}

/** Tests every pair of edges that are not neighbours in a ring. */
function isRingTouching(rings, ringIndex) {
  const edges = listEdges(rings[ringIndex]);
  const foreignEdges = rings
    .filter((_, index) => index !== ringIndex)
    .flatMap(listEdges);
  return edges.some((edge, index) =>
    [
      ...edges.slice(index + 2, index === 0 ? -1 : undefined),
      ...foreignEdges,
    ].some(other => areEdgesTouching(edge, other)),
  );
}

it.each([
  ['a square', SQUARE],
  ['a square with a repeated vertex', [0, 0, 0, 10, 0, 10, 10, 10, 10, 0]],
  ['a circle', createEllipseRing(0, 0, 5, 5)],
  ['a comb', [0, 0, 9, 0, 9, 5, 7, 1, 5, 5, 3, 1, 0, 5]],
])('finds no contact in %s', (_, ring) => {
  expect(findTouchingRings([ring])).toEqual([false]);
});

it.each([
  ['a bow tie', [0, 0, 10, 10, 10, 0, 0, 10]],
  ['a pentagram', [5, 10, 2, 0, 10, 6, 0, 6, 8, 0]],
  ['a level spike', [0, 0, 5, 0, 5, 2, 9, 2, 6, 2, 6, 5, 0, 5]],
])('finds where %s touches itself', (_, ring) => {
  expect(findTouchingRings([ring])).toEqual([true]);
});

it('tells a nested ring from two that cross', () => {
  const rings = [
    SQUARE,
    createEllipseRing(3, 3, 1, 1),
    createEllipseRing(10, 5, 1, 1),
  ];

  expect(findTouchingRings(rings)).toEqual([true, false, true]);
});

it('counts rings that differ only by rounding as touching', () => {
  const inset = SQUARE.map(value => (value === 0 ? 1e-9 : 10 - 1e-9));

  expect(findTouchingRings([SQUARE, inset])).toEqual([true, true]);
});

it('misses no contact, shared vertices and collinear edges included', () => {
  fc.assert(
    fc.property(latticeRings, rings => {
      const missedRings = findTouchingRings(rings).filter(
        (isTouching, index) => !isTouching && isRingTouching(rings, index),
      );

      expect(missedRings).toEqual([]);
    }),
    { seed: 31, numRuns: 1000 },
  );
});
