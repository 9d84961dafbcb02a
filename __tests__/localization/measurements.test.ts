import {
  describeDuration,
  describeTransfer,
  formatClock,
} from '../../src/localization/measurements';

it.each([
  [0.2, '1 s'],
  [59.4, '59 s'],
  [59.6, '1 min'],
  [655, '11 min'],
  [3590, '1 h 0 min'],
  [3900, '1 h 5 min'],
])('describes an estimate of %d s as "%s"', (seconds, expected) => {
  expect(describeDuration(seconds)).toBe(expected);
});

it.each([
  [0, '0:00'],
  [59.7, '1:00'],
  [408, '6:48'],
  [3723, '1:02:03'],
])('formats a timer at %d s as "%s"', (seconds, expected) => {
  expect(formatClock(seconds)).toBe(expected);
});

it.each([
  [0, 400, '0 of 1 KB'],
  [46000, 92000, '46 of 92 KB'],
  [200000, 3400000, '0.2 of 3.4 MB'],
])('describes %d of %d bytes as "%s"', (sentCount, totalCount, expected) => {
  expect(describeTransfer(sentCount, totalCount)).toBe(expected);
});
