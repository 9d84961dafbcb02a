import { describeDay } from '../../src/localization/dates';

const NOW = new Date(2027, 2, 10, 0, 30);

it.each([
  [new Date(2027, 2, 10, 0, 5), 'today'],
  [new Date(2027, 2, 9, 23, 55), 'yesterday'],
  [new Date(2027, 2, 5), 'Friday'],
  [new Date(2027, 2, 3), '3 Mar'],
  [new Date(2026, 11, 24), '24 Dec 2026'],
])('describes %s as %s', (date, expectedText) => {
  expect(describeDay(date.toISOString(), NOW)).toBe(expectedText);
});
