import { SHAPE_TYPES } from '../../../schemas/designObject';
import { createShapeObject } from '../../../src/engine/design/shapeObject';
import {
  createTestResolver,
  isEngravedAt,
  listLines,
  measureEngravedArea,
  measureLines,
  resolveObjects,
} from '../../support/artwork';

const resolver = createTestResolver();

function resolveShape(payload, fields = {}) {
  const shape = createShapeObject(payload, { x: 25, y: 25 }, 50);
  return resolveObjects(resolver, { ...shape, ...fields });
}

describe.each(SHAPE_TYPES)('a %s', type => {
  it.each([0, 2])('with a border of %d mm spans its box', async border_mm => {
    const { bounds } = await resolveShape(
      { type, border_mm },
      { x_mm: 5, y_mm: 10, w_mm: 60, h_mm: 30 },
    );

    expect(bounds).toEqual({
      minX: expect.closeTo(5, 6),
      minY: expect.closeTo(10, 6),
      maxX: expect.closeTo(65, 6),
      maxY: expect.closeTo(40, 6),
    });
  });

  it('with a hairline border is cut along one path', async () => {
    const { layers } = await resolveShape(
      { type, border_mm: 0.2 },
      { operation: 'cut' },
    );

    expect(listLines(layers)).toHaveLength(1);
  });
});

describe('a border', () => {
  it('has its thickness on every side of a stretched shape', async () => {
    const { layers } = await resolveShape(
      { type: 'rectangle', border_mm: 2 },
      { w_mm: 80, h_mm: 20 },
    );

    expect(measureEngravedArea(layers)).toBeCloseTo(80 * 20 - 76 * 16);
  });

  it('leaves the middle clear', async () => {
    const { layers } = await resolveShape({ type: 'heart', border_mm: 2 });

    expect(isEngravedAt(layers, 25, 25)).toBe(false);
  });

  it('makes a solid shape when it is thicker than the shape', async () => {
    const { layers } = await resolveShape({ type: 'rectangle', border_mm: 40 });

    expect(measureEngravedArea(layers)).toBeCloseTo(2500);
  });

  it('is cut along its outer edge', async () => {
    const { layers } = await resolveShape(
      { type: 'rectangle', border_mm: 5 },
      { operation: 'cut' },
    );

    expect(measureLines(layers)).toBeCloseTo(200);
  });
});

it('cuts both edges of a wide ring', async () => {
  const { layers } = await resolveShape(
    { type: 'ring', border_mm: 5 },
    { operation: 'cut' },
  );

  expect(measureLines(layers)).toBeCloseTo(Math.PI * (50 + 40), 0);
});

it('scores a thick line once, along its middle', async () => {
  const { layers } = await resolveShape(
    { type: 'line' },
    { operation: 'score', y_mm: 10, h_mm: 4 },
  );

  expect(listLines(layers, 'score')).toEqual([
    { coordinates: [0, 12, 50, 12], isClosed: false },
  ]);
});

it('limits a corner radius to half the shorter side', async () => {
  const { layers } = await resolveShape({
    type: 'rectangle',
    cornerRadius_mm: 500,
  });

  expect(measureEngravedArea(layers) / (Math.PI * 25 ** 2)).toBeCloseTo(1);
});

it('points a heart towards the front of the bed', async () => {
  const { layers, bounds } = await resolveShape({ type: 'heart' });

  expect(isEngravedAt(layers, 25, bounds.minY + 2)).toBe(true);
  expect(isEngravedAt(layers, 25, bounds.maxY - 2)).toBe(false);
});
