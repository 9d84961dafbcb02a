import {
  assertValidNames,
  splitNameList,
} from '../../../src/engine/batch/nameList';

it('ignores a byte order mark, CRLF, blank lines and stray spaces', () => {
  expect(splitNameList('\uFEFFAmy \r\n\r\n  Mary\t Jo\r\n \nTom\n')).toEqual([
    'Amy',
    'Mary Jo',
    'Tom',
  ]);
});

it('keeps a repeated name', () => {
  expect(splitNameList('Amy\nAmy')).toEqual(['Amy', 'Amy']);
});

it('accepts 200 names', () => {
  expect(() => assertValidNames(Array(200).fill('Amy'))).not.toThrow();
});

it.each([
  ['noNames', []],
  ['tooManyNames', Array(201).fill('Amy')],
  ['nameTooLong', ['Amy', 'x'.repeat(61)]],
])('throws %s', (code, names) => {
  expect(() => assertValidNames(names)).toThrow(code);
});
