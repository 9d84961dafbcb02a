import { createFillOpacityScale } from '../../../src/components/piece/fillOpacity';

function createCell(power_pct, speed_mmmin) {
  return {
    kind: 'fill',
    rings: [],
    settings: { power_pct, speed_mmmin, passes: 1 },
  };
}

it('shades cells in the order of their energy, up to solid', () => {
  const cells = [
    createCell(20, 3000),
    createCell(100, 3000),
    createCell(40, 500),
  ];

  const [faint, medium, solid] = cells.map(createFillOpacityScale(cells));

  expect(faint).toBeLessThan(medium);
  expect(medium).toBeLessThan(solid);
  expect(solid).toBeCloseTo(1);
});

it('draws a fill without its own settings solid', () => {
  const label = { kind: 'fill', rings: [] };
  const layers = [label, createCell(20, 3000), createCell(40, 500)];

  expect(createFillOpacityScale(layers)(label)).toBe(1);
});

it('draws cells of one energy solid', () => {
  const cells = [createCell(50, 1000), createCell(50, 1000)];

  expect(cells.map(createFillOpacityScale(cells))).toEqual([1, 1]);
});
