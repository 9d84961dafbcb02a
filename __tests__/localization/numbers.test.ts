import fc from 'fast-check';
import { formatNumber, parseNumber } from '../../src/localization/numbers';

const RANGE = { min: -100, max: 2000 };

it.each([
  ['12,5', 12.5],
  [' 12.5 ', 12.5],
  [',5', 0.5],
  ['7.', 7],
  ['−3', -3],
])('parses "%s" as %d', (text, expected) => {
  expect(parseNumber(text, RANGE)).toBe(expected);
});

it.each(['', ' ', 'abc', '1e3', '0x10', '1,2,3', '2001', '-101'])(
  'rejects "%s"',
  text => {
    expect(parseNumber(text, RANGE)).toBeNull();
  },
);

it('rejects the ambiguous "1,000" in an integer field', () => {
  expect(parseNumber('1,000', { ...RANGE, isInteger: true })).toBeNull();
});

it('parses what it formats, with either separator', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 20000 }),
      fc.constantFrom('.', ','),
      (tenths, separator) => {
        expect(
          parseNumber(formatNumber(tenths / 10).replace('.', separator), RANGE),
        ).toBe(tenths / 10);
      },
    ),
    { seed: 1 },
  );
});
