import { applyBrushStrokes } from '../../../src/engine/image/maskBrush';

function createMask(value) {
  return { width: 100, height: 50, values: new Uint8Array(5000).fill(value) };
}

function createStroke(mode, ...points) {
  return { mode, radius: 0.05, points: points.map(([x, y]) => ({ x, y })) };
}

function countKept({ values }) {
  return values.filter(value => value === 255).length;
}

it('paints a disc for a tap', () => {
  const mask = applyBrushStrokes(createMask(0), [
    createStroke('keep', [0.5, 0.25]),
  ]);

  expect(Math.abs(countKept(mask) - Math.PI * 5 ** 2)).toBeLessThan(4);
});

it('leaves no gap between distant points', () => {
  const mask = applyBrushStrokes(createMask(255), [
    createStroke('erase', [0, 0.25], [1, 0.25]),
  ]);

  expect(new Set(mask.values.subarray(2200, 2800))).toEqual(new Set([0]));
});

it('does not wrap a stroke at the right edge onto the left edge', () => {
  const mask = applyBrushStrokes(createMask(0), [
    createStroke('keep', [1, 0.25], [1.3, 0.25]),
  ]);

  expect(
    mask.values.filter((value, index) => value > 0 && index % 100 < 90),
  ).toHaveLength(0);
});

it('lets a later stroke cover an earlier one', () => {
  const strokes = [
    createStroke('keep', [0.5, 0.25]),
    createStroke('erase', [0.5, 0.25]),
  ];

  expect(countKept(applyBrushStrokes(createMask(0), strokes))).toBe(0);
});

it('leaves the given mask unchanged', () => {
  const mask = createMask(0);

  applyBrushStrokes(mask, [createStroke('keep', [0.5, 0.25])]);

  expect(countKept(mask)).toBe(0);
});
