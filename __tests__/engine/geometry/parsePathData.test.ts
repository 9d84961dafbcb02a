import fc from 'fast-check';
import {
  parsePathData,
  parsePathDataSliced,
  PATH_CHUNK_LENGTH,
} from '../../../src/engine/geometry/parsePathData';
import { createTimeSlicer } from '../../../src/engine/task';

const RUNS = { seed: 2107, numRuns: 100 };
const number = fc.oneof(
  fc.integer({ min: -9999, max: 9999 }).map(value => `${value / 100}`),
  fc.constantFrom('0', '.5', '-.25', '+7', '1e1', '25E-1'),
);
const flag = fc.constantFrom('0', '1');
const PARAMETERS_BY_LETTER = {
  a: [number, number, number, flag, flag, number, number],
  c: new Array(6).fill(number),
  h: [number],
  l: [number, number],
  q: new Array(4).fill(number),
  s: new Array(4).fill(number),
  t: [number, number],
  v: [number],
};

function createCommand(minLength) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(PARAMETERS_BY_LETTER)), fc.boolean())
    .chain(([letter, isAbsolute]) =>
      fc.record({
        letter: fc.constant(isAbsolute ? letter.toUpperCase() : letter),
        segments: fc.array(fc.tuple(...PARAMETERS_BY_LETTER[letter]), {
          minLength,
          maxLength: minLength + 3,
        }),
      }),
    );
}

function formatPlainPath({ letter, segments }) {
  return `M1 2${segments.map(values => letter + values.join(' ')).join('')}z`;
}

describe('parsePathData', () => {
  it('reads hundreds of segments under one letter as under a letter each', () => {
    fc.assert(
      fc.property(createCommand(700), command => {
        const values = command.segments.flat().join(',');

        expect(parsePathData(`M1 2${command.letter} ${values}z`)).toEqual(
          parsePathData(formatPlainPath(command)),
        );
      }),
      { ...RUNS, numRuns: 20 },
    );
  });

  it('reads the pairs after a long relative move as relative lines', () => {
    const segments = parsePathData(`m5 5${' 1 2'.repeat(1000)}`);

    expect([segments[0], segments[1000]]).toEqual([
      ['M', 5, 5],
      ['L', 1005, 2005],
    ]);
  });

  it('reads arc flags that no separator follows in a long command', () => {
    expect(parsePathData(`M0 0a${'5 5 0 0110 0 '.repeat(200)}`)).toEqual(
      parsePathData(`M0 0${'a5 5 0 0 1 10 0'.repeat(200)}`),
    );
  });

  it('accepts a comma before a command letter', () => {
    fc.assert(
      fc.property(createCommand(1), command => {
        const values = command.segments.flat().join(',');

        expect(parsePathData(`M1,2,${command.letter}${values}, z`)).toEqual(
          parsePathData(formatPlainPath(command)),
        );
      }),
      RUNS,
    );
  });

  it.each([
    ['M010 010L090 -00.5', 'M10 10L90 -0.5'],
    ['M000 100h0100', 'M0 100h100'],
    ['M0 0A040 040 000 0 1 080 000', 'M0 0A40 40 0 0 1 80 0'],
  ])('reads the leading zeros of %s as %s', (pathData, plainPathData) => {
    expect(parsePathData(pathData)).toEqual(parsePathData(plainPathData));
  });

  it.each([
    'M0 0L9 0 3.5L9 9',
    'M0 0L9 0 35L9 9',
    'M0 0L9 0,,3 5L9 9',
    'M0 0L9 0L L9 9',
    'M0 0L9 0L,3 5',
    'M0 0L9 0 NaN 5L9 9',
    'M0 0L9 0A5 5 0 2 1 9 9',
  ])('stops at the error in %s', pathData => {
    expect(parsePathData(pathData)).toEqual([
      ['M', 0, 0],
      ['L', 9, 0],
    ]);
  });

  it.each(['0', '2', ' '])(
    'stops at an incomplete segment with long runs of "%s"',
    character => {
      const value = `${character.repeat(20_000)}2 `;

      expect(parsePathData(`M0 0C${value.repeat(5)}`)).toEqual([['M', 0, 0]]);
    },
  );
});

describe('parsePathDataSliced', () => {
  const subpath = fc
    .tuple(fc.constantFrom('M', 'm', 'm'), createCommand(1), fc.boolean())
    .map(
      ([move, { letter, segments }, isClosed]) =>
        `${move}.1-.7${letter}${segments.flat().join(' ')}${
          isClosed ? 'z' : ''
        }`,
    );
  const longPath = fc
    .array(subpath, { minLength: 1, maxLength: 9 })
    .map(subpaths => subpaths.join(''))
    .map(text => text.repeat((2.5 * PATH_CHUNK_LENGTH) / text.length));

  it.each([
    ['a long path', pathData => pathData],
    ['a long path with an error', pathData => `${pathData}L5${pathData}`],
    ['a long path that ends in an error', pathData => `${pathData}L5`],
    ['a long path without a first move', pathData => `L5 5${pathData}`],
  ])('reads %s as parsePathData does', async (_, createPathData) => {
    await fc.assert(
      fc.asyncProperty(longPath.map(createPathData), async pathData => {
        const segments = await parsePathDataSliced(
          pathData,
          createTimeSlicer(),
        );

        expect(segments.join(';')).toBe(parsePathData(pathData).join(';'));
      }),
      { ...RUNS, numRuns: 8 },
    );
  });
});
