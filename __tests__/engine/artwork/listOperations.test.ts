import { listOperations } from '../../../src/engine/artwork/listOperations';

const FILL = { kind: 'fill', rings: [] };
const CUT = { kind: 'line', operation: 'cut', polylines: [] };

it('lists each operation once, in burn order', () => {
  expect(listOperations([CUT, FILL, FILL], { canCut: true })).toEqual([
    'engrave',
    'cut',
  ]);
});

it('lists a cut as an outline on a material that cannot be cut', () => {
  expect(listOperations([CUT], { canCut: false })).toEqual(['score']);
});

it('omits a fill that has its own settings', () => {
  const settings = { power_pct: 50, speed_mmmin: 1000, passes: 1 };

  expect(listOperations([{ ...FILL, settings }], { canCut: true })).toEqual([]);
});

it('lists only the cut for a job of only the cuts', () => {
  expect(
    listOperations([FILL, CUT], { canCut: true, isCutsOnly: true }),
  ).toEqual(['cut']);
});
