import { createPathObject } from '../../../src/engine/design/pathObject';
import { createShapeObject } from '../../../src/engine/design/shapeObject';
import { createTextObject } from '../../../src/engine/design/textObject';
import { createCutContour } from '../../../src/engine/drawing/cutContour';
import { smoothStroke } from '../../../src/engine/drawing/drawingOutline';
import { listInkPaths } from '../../../src/engine/artwork/layers';
import { calculateBounds } from '../../../src/engine/geometry/bounds';
import {
  offsetRings,
  subtractRings,
} from '../../../src/engine/geometry/clipper';
import {
  createTestResolver,
  isEngravedAt,
  measureArea,
  measureLines,
  resolveObjects,
} from '../../support/artwork';
import { createFill, createRectangle } from '../../support/jobs';

const POINTS_URI = 'media/drawing.json';
const PEN = { tool: 'pen', width_mm: 2, coordinates: [10, 10, 50, 10] };
const ERASER = { tool: 'eraser', width_mm: 6, coordinates: [30, 0, 30, 20] };

function createDrawingFile(...strokes) {
  return { formatVersion: 1, type: 'drawing', strokes };
}

async function resolveDrawing(strokes, fields = {}, storedText?) {
  const file = createDrawingFile(...strokes);
  const resolver = createTestResolver({
    [POINTS_URI]: storedText ?? JSON.stringify(file),
  });
  return resolveObjects(resolver, {
    ...(await createPathObject(file, POINTS_URI)),
    ...fields,
  });
}

describe('a drawing', () => {
  it('burns where it was drawn, at the pen width', async () => {
    const { bounds } = await resolveDrawing([PEN]);

    expect(bounds).toEqual({
      minX: expect.closeTo(9, 1),
      minY: expect.closeTo(9, 1),
      maxX: expect.closeTo(51, 1),
      maxY: expect.closeTo(11, 1),
    });
  });

  it('makes a dot of a tap', async () => {
    const { layers } = await resolveDrawing([
      { ...PEN, coordinates: [10, 10] },
    ]);

    expect(measureArea(layers[0].rings)).toBeCloseTo(Math.PI, 1);
  });

  it('loses the ink under an eraser', async () => {
    const { layers } = await resolveDrawing([PEN, ERASER]);

    expect([26, 30, 34].map(x => isEngravedAt(layers, x, 10))).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('keeps a stroke drawn after the eraser', async () => {
    const { layers } = await resolveDrawing([PEN, ERASER, PEN]);

    expect(isEngravedAt(layers, 30, 10)).toBe(true);
  });

  it('gets its ink back when the eraser is undone', async () => {
    await resolveDrawing([PEN, ERASER]);

    const { layers } = await resolveDrawing([PEN]);

    expect(isEngravedAt(layers, 30, 10)).toBe(true);
  });

  it('is cut along what is left of the middle of its strokes', async () => {
    const { layers } = await resolveDrawing([PEN, ERASER], {
      operation: 'cut',
    });

    expect(measureLines(layers)).toBeCloseTo(34);
  });

  it('makes no object once it is wholly erased', async () => {
    const file = createDrawingFile(PEN, {
      ...PEN,
      tool: 'eraser',
      width_mm: 5,
    });

    expect(await createPathObject(file, POINTS_URI)).toBeNull();
  });

  it('requires Pro', async () => {
    expect(
      await createPathObject(createDrawingFile(PEN), POINTS_URI),
    ).toMatchObject({ requiresPro: true });
  });

  it('has the jitter of its samples smoothed', () => {
    const samples = Array.from({ length: 21 }, (_, index) => [
      index,
      index % 2,
    ]).flat();

    const { minY, maxY } = calculateBounds([
      smoothStroke(samples).slice(2, -2),
    ]);

    expect(maxY - minY).toBeLessThan(0.6);
  });

  it.each([
    ['is truncated', '{"formatVersion":1,"ty'],
    [
      'has a newer format',
      JSON.stringify({ ...createDrawingFile(PEN), formatVersion: 2 }),
    ],
  ])('is refused when its file %s', async (_, storedText) => {
    await expect(resolveDrawing([PEN], {}, storedText)).rejects.toMatchObject({
      code: 'artworkFileDamaged',
    });
  });
});

describe('a cut line', () => {
  const resolver = createTestResolver();

  it('runs at its distance from the ink', async () => {
    const rings = await createCutContour(
      [createFill(createRectangle(10, 10, 20))],
      3,
    );

    expect(calculateBounds(rings)).toEqual({
      minX: expect.closeTo(7, 1),
      minY: expect.closeTo(7, 1),
      maxX: expect.closeTo(33, 1),
      maxY: expect.closeTo(33, 1),
    });
  });

  it('cuts no hole inside a ring', async () => {
    const { layers } = await resolveObjects(
      resolver,
      createShapeObject({ type: 'ring' }, { x: 50, y: 50 }, 60),
    );

    expect(await createCutContour(layers, 2)).toHaveLength(1);
  });

  it('keeps distant parts in one piece', async () => {
    const layers = [
      createFill(createRectangle(0, 0, 5), createRectangle(90, 40, 5)),
    ];

    expect(await createCutContour(layers, 1)).toHaveLength(1);
  });

  it('follows a concave shape', async () => {
    const { layers } = await resolveObjects(
      resolver,
      createShapeObject({ type: 'star' }, { x: 50, y: 50 }, 80),
    );

    const rings = await createCutContour(layers, 2);

    expect(isEngravedAt([createFill(...rings)], 50, 17)).toBe(false);
  });

  it('clears every letter of a text', async () => {
    const text = await createTextObject(
      resolver,
      { text: 'Sam & Lee\n2 July' },
      { x: 50, y: 50 },
    );
    const { layers } = await resolveObjects(resolver, text);

    const rings = await createCutContour(layers, 3);

    expect(
      subtractRings(listInkPaths(layers), offsetRings(rings, -2.9)),
    ).toEqual([]);
  });

  it('surrounds an open line', async () => {
    const line = {
      kind: 'line',
      operation: 'score',
      polylines: [{ coordinates: [0, 0, 30, 0], isClosed: false }],
    };

    expect(calculateBounds(await createCutContour([line], 2)).maxY).toBeCloseTo(
      2,
      1,
    );
  });

  it('is a cut that needs no Pro', async () => {
    const file = {
      formatVersion: 1,
      type: 'contour',
      rings: [createRectangle(0, 0, 20)],
    };

    expect(await createPathObject(file, POINTS_URI)).toMatchObject({
      operation: 'cut',
      requiresPro: false,
    });
  });
});
