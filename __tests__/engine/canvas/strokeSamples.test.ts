import { appendSample } from '../../../src/engine/canvas/strokeSamples';

it('starts a stroke with its first sample, rounded to 0.01 mm', () => {
  expect(appendSample([], { x: 1.234, y: 5.678 }, 4)).toEqual([1.23, 5.68]);
});

it('drops a sample that is too near the last one on the screen', () => {
  expect(appendSample([10, 10], { x: 10.3, y: 10 }, 4)).toEqual([10, 10]);
});

it('keeps the same sample when the view is zoomed in', () => {
  expect(appendSample([10, 10], { x: 10.3, y: 10 }, 40)).toEqual([
    10, 10, 10.3, 10,
  ]);
});
