import { removeSpikes } from '../../../src/engine/geometry/clipper';

const WIDTH_MM = 0.001;

it('removes a spike from a ring', () => {
  const spiked = [0, 0, 10, 0, 10, 5, 30, 5, 10, 5.0002, 10, 10, 0, 10];

  expect(removeSpikes([spiked], WIDTH_MM)).toEqual([
    [0, 0, 10, 0, 10, 10, 0, 10],
  ]);
});

it('removes a triangle that is thinner than the width', () => {
  expect(removeSpikes([[0, 0, 10, 0.0002, 20, 0]], WIDTH_MM)).toEqual([]);
});

it('keeps a triangle that is wider', () => {
  const triangle = [0, 0, 10, 0.01, 20, 0];

  expect(removeSpikes([triangle], WIDTH_MM)).toEqual([triangle]);
});
