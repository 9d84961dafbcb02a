import svgpath from 'svgpath';

/** Absolute segments, with no arc and no shorthand curve. */
export type PathSegments = ReturnType<typeof svgpath>['segments'];

const COMMAND = /[A-DF-Za-df-z][^A-DF-Za-df-z]*/g;
/** svgpath takes time quadratic in the segments that share a command letter. */
const MAX_COMMAND_LENGTH = 2000;
const LONG_COMMAND = new RegExp(
  `[A-DF-Za-df-z][^A-DF-Za-df-z]{${MAX_COMMAND_LENGTH},}`,
  'g',
);

/** Each captures a sign and the digits without leading zeros. The lookaheads keep a number whole. */
const NUMBER =
  /([-+]?)0*(?!0\d)((?:\d+\.\d*|\.\d+|\d+(?!\.))(?:[eE][-+]?\d+)?)(?!\d)/;
const FLAG = /()([01])/;
const SEPARATOR = /\s*(?:,(?!\s*,)\s*)?/;

function createSegmentSyntax(parameters: RegExp[]) {
  const sources = parameters.map(({ source }) => source + SEPARATOR.source);
  return {
    pattern: new RegExp(`\\s*${sources.join('')}`, 'gy'),
    template: parameters
      .map((_, index) => `$${2 * index + 1}$${2 * index + 2} `)
      .join(''),
  };
}

const SYNTAX_BY_LETTER = new Map([
  [
    'a',
    createSegmentSyntax([NUMBER, NUMBER, NUMBER, FLAG, FLAG, NUMBER, NUMBER]),
  ],
  ...Object.entries({ c: 6, h: 1, l: 2, m: 2, q: 4, s: 4, t: 2, v: 1 }).map(
    ([letter, count]) =>
      [letter, createSegmentSyntax(new Array(count).fill(NUMBER))] as const,
  ),
]);

/** Gives each segment a letter of its own and plain numbers. What follows an error is left unchanged. */
function normalizeCommand(command: string): string {
  const letter = command[0];
  const syntax = SYNTAX_BY_LETTER.get(letter.toLowerCase());
  if (!syntax) {
    return command;
  }
  const repeatedLetter = { M: 'L', m: 'l' }[letter] ?? letter;
  const segments = command
    .slice(1)
    .replace(syntax.pattern, repeatedLetter + syntax.template);
  return letter + segments.slice(segments[0] === repeatedLetter ? 1 : 0);
}

/** Parses SVG path data up to its first error, as a browser does. */
export function parsePathData(pathData: string): PathSegments {
  const path = svgpath(
    pathData.length > MAX_COMMAND_LENGTH
      ? pathData.replace(LONG_COMMAND, normalizeCommand)
      : pathData,
  );
  // Unlike a browser, svgpath also stops at a leading zero and at a comma before a letter.
  const wholePath = path.err
    ? svgpath(pathData.replace(COMMAND, normalizeCommand))
    : path;
  return wholePath.abs().unshort().unarc().segments;
}
