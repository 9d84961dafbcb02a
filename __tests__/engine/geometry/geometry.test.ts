import fc from 'fast-check';
import {
  intersectRings,
  subtractRings,
} from '../../../src/engine/geometry/clipper';
import { calculateConvexHull } from '../../../src/engine/geometry/convexHull';
import { dashPolyline } from '../../../src/engine/geometry/dash';
import { calculateEnclosingCircle } from '../../../src/engine/geometry/enclosingCircle';
import {
  createRotation,
  createScale,
  createTranslation,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
} from '../../../src/engine/geometry/matrix';
import {
  flattenPathData,
  toPathData,
} from '../../../src/engine/geometry/pathData';
import {
  calculateLength,
  containsPoint,
  toCoordinates,
  toPoints,
} from '../../../src/engine/geometry/polygon';
import {
  createRoundStyle,
  strokePolylines,
} from '../../../src/engine/geometry/stroke';
import { measureArea } from '../../support/artwork';

const RUNS = { seed: 2107, numRuns: 200 };
const coordinate = fc
  .integer({ min: -5000, max: 5000 })
  .map(value => value / 100);
const point = fc.record({ x: coordinate, y: coordinate });
const path = fc
  .array(point, { minLength: 3, maxLength: 12 })
  .map(toCoordinates);
/** Off the lattice of the vertices, so that it never lies on an axis-parallel edge. */
const probe = point.map(({ x, y }) => ({ x: x + 0.00317, y: y + 0.00471 }));

function measureDistance({ x, y }, { coordinates, isClosed }) {
  const points = toPoints(coordinates);
  const ends = isClosed ? [...points.slice(1), points[0]] : points.slice(1);
  const distances = ends.map((end, index) => {
    const start = points[index];
    const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
    const projection =
      ((x - start.x) * deltaX + (y - start.y) * deltaY) /
      (deltaX ** 2 + deltaY ** 2 || 1);
    const fraction = Math.min(1, Math.max(0, projection));
    return Math.hypot(
      start.x + fraction * deltaX - x,
      start.y + fraction * deltaY - y,
    );
  });
  return Math.min(...distances);
}

describe('matrices', () => {
  it('apply the last factor first', () => {
    const matrix = multiplyMatrices(createTranslation(10, 0), createScale(2));

    expect(transformPoint({ x: 1, y: 1 }, matrix)).toEqual({ x: 12, y: 2 });
  });

  it('are undone by their inverse', () => {
    fc.assert(
      fc.property(point, point, coordinate, (source, offset, degrees) => {
        const matrix = multiplyMatrices(
          createTranslation(offset.x, offset.y),
          createRotation(degrees),
          createScale(2, -0.5),
        );
        const { x, y } = transformPoint(
          transformPoint(source, matrix),
          invertMatrix(matrix),
        );
        expect(Math.hypot(x - source.x, y - source.y)).toBeLessThan(1e-9);
      }),
      RUNS,
    );
  });
});

describe('path data', () => {
  it('flattens a cubic curve to within 0.01 mm', () => {
    const controlPoints = fc.array(point, { minLength: 4, maxLength: 4 });
    fc.assert(
      fc.property(controlPoints, fc.nat(100), (points, percent) => {
        const t = percent / 100;
        const weights = [
          (1 - t) ** 3,
          3 * t * (1 - t) ** 2,
          3 * t * t * (1 - t),
          t ** 3,
        ];
        const blend = axis =>
          points.reduce(
            (sum, control, index) => sum + weights[index] * control[axis],
            0,
          );
        const [x, y, ...rest] = toCoordinates(points);
        const [polyline] = flattenPathData(`M${x} ${y}C${rest.join(' ')}`);
        expect(
          measureDistance({ x: blend('x'), y: blend('y') }, polyline),
        ).toBeLessThan(0.0101);
      }),
      RUNS,
    );
  });

  it('closes a subpath that returns to its start without Z', () => {
    expect(flattenPathData('M0 0h4v4L0 0')).toEqual([
      { coordinates: [0, 0, 4, 0, 4, 4], isClosed: true },
    ]);
  });

  it('continues from the start of a subpath after Z', () => {
    expect(flattenPathData('M1 1h4v4zl0 9')[1].coordinates).toEqual([
      1, 1, 1, 10,
    ]);
  });

  it('reads back what it wrote', () => {
    const polylines = [
      { coordinates: [0, 0, 4.125, -1, 4, 4], isClosed: true },
      { coordinates: [-2, 3, 7, 8], isClosed: false },
    ];

    expect(flattenPathData(toPathData(polylines))).toEqual(polylines);
  });
});

describe('a stroke', () => {
  it('with round joins covers exactly the points within half its width', () => {
    const width = fc.integer({ min: 1, max: 60 });
    fc.assert(
      fc.property(
        path,
        fc.boolean(),
        width,
        probe,
        (coordinates, isClosed, strokeWidth, position) => {
          const polyline = { coordinates, isClosed };
          const clearance =
            measureDistance(position, polyline) - strokeWidth / 2;
          fc.pre(Math.abs(clearance) > 0.02);
          const rings = strokePolylines(
            [polyline],
            createRoundStyle(strokeWidth),
          );
          expect(containsPoint(rings, position)).toBe(clearance < 0);
        },
      ),
      { ...RUNS, numRuns: 2000 },
    );
  });

  it.each([
    ['butt', 20],
    ['square', 24],
    ['round', 20 + Math.PI],
  ])('with %s caps has the area of its definition', (lineCap, expectedArea) => {
    const line = { coordinates: [0, 0, 10, 0], isClosed: false };

    const rings = strokePolylines([line], { ...createRoundStyle(2), lineCap });

    expect(measureArea(rings)).toBeCloseTo(expectedArea, 1);
  });

  it.each([
    [4, 80],
    [1.2, 78],
  ])(
    'with a miter limit of %d round a square has an area of %d',
    (miterLimit, expectedArea) => {
      const square = {
        coordinates: [0, 0, 10, 0, 10, 10, 0, 10],
        isClosed: true,
      };

      const rings = strokePolylines([square], {
        width: 2,
        lineCap: 'butt',
        lineJoin: 'miter',
        miterLimit,
      });

      expect(measureArea(rings)).toBeCloseTo(expectedArea);
    },
  );
});

describe('dashes', () => {
  it('start at the offset and turn corners', () => {
    const corner = { coordinates: [0, 0, 6, 0, 6, 6], isClosed: false };

    const dashes = dashPolyline(corner, [4, 2], 2);

    expect(dashes.map(dash => dash.coordinates)).toEqual([
      [0, 0, 2, 0],
      [4, 0, 6, 0, 6, 2],
      [6, 4, 6, 6],
    ]);
  });

  it('and their gaps add up to the path', () => {
    const length = fc.integer({ min: 1, max: 30 });
    fc.assert(
      fc.property(path, length, length, (coordinates, dash, gap) => {
        const polyline = { coordinates, isClosed: true };
        const shifted = dashPolyline(polyline, [gap, dash], -dash);
        const total = [
          ...dashPolyline(polyline, [dash, gap], 0),
          ...shifted,
        ].reduce((sum, part) => sum + calculateLength(part), 0);
        expect(total).toBeCloseTo(calculateLength(polyline));
      }),
      RUNS,
    );
  });
});

describe('polygon operations', () => {
  it('split an area into its difference and its intersection', () => {
    fc.assert(
      fc.property(path, path, (subject, clip) => {
        const area =
          measureArea(subtractRings([subject], [clip])) +
          measureArea(intersectRings([subject], [clip]));
        expect(area).toBeCloseTo(measureArea([subject]), 0);
      }),
      RUNS,
    );
  });
});

describe('the convex hull', () => {
  it('holds every vertex', () => {
    fc.assert(
      fc.property(path, coordinates => {
        const hull = calculateConvexHull([coordinates]);
        const outside = toPoints(coordinates).filter(
          vertex =>
            !containsPoint([hull], vertex) &&
            measureDistance(vertex, { coordinates: hull, isClosed: true }) >
              1e-9,
        );
        expect(outside).toEqual([]);
      }),
      RUNS,
    );
  });

  it('leaves out interior and collinear vertices', () => {
    expect(calculateConvexHull([[0, 0, 2, 0, 4, 0, 2, 1, 2, 4]])).toEqual([
      0, 0, 4, 0, 2, 4,
    ]);
  });
});

describe('the enclosing circle', () => {
  const measureReach = (coordinates, center) =>
    Math.max(
      ...toPoints(coordinates).map(({ x, y }) =>
        Math.hypot(x - center.x, y - center.y),
      ),
    );

  it('reaches the farthest vertex', () => {
    fc.assert(
      fc.property(path, coordinates => {
        const { center, radius } = calculateEnclosingCircle([coordinates]);
        expect(measureReach(coordinates, center)).toBeCloseTo(radius, 5);
      }),
      RUNS,
    );
  });

  it('has no nearby centre with a smaller radius', () => {
    fc.assert(
      fc.property(path, point, (coordinates, step) => {
        const { center, radius } = calculateEnclosingCircle([coordinates]);
        const moved = {
          x: center.x + step.x / 100,
          y: center.y + step.y / 100,
        };
        expect(measureReach(coordinates, moved)).toBeGreaterThan(radius - 1e-6);
      }),
      RUNS,
    );
  });
});
