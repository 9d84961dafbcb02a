import svgpath from 'svgpath';
import type { TimeSlicer } from '../task';

/** Absolute segments, with no arc and no shorthand curve. */
export type PathSegments = ReturnType<typeof svgpath>['segments'];

const COMMAND = /[A-DF-Za-df-z][^A-DF-Za-df-z]*/g;
/** svgpath takes time quadratic in the segments that share a command letter. */
const MAX_COMMAND_LENGTH = 2000;
const LONG_COMMAND = new RegExp(
  `[A-DF-Za-df-z][^A-DF-Za-df-z]{${MAX_COMMAND_LENGTH},}`,
  'g',
);

/** Parsing this many characters takes about half a time slice. */
export const PATH_CHUNK_LENGTH = 20_000;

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

function parsePath(pathData: string): ReturnType<typeof svgpath> {
  const path = svgpath(
    pathData.length > MAX_COMMAND_LENGTH
      ? pathData.replace(LONG_COMMAND, normalizeCommand)
      : pathData,
  );
  // Unlike a browser, svgpath also stops at a leading zero and at a comma before a letter.
  const wholePath = path.err
    ? svgpath(pathData.replace(COMMAND, normalizeCommand))
    : path;
  return wholePath.abs().unshort().unarc();
}

/** Parses SVG path data up to its first error, as a browser does. */
export function parsePathData(pathData: string): PathSegments {
  return parsePath(pathData).segments;
}

/** As `parsePathData`, but yields to the UI between subpaths: a traced picture is often one path. */
export async function parsePathDataSliced(
  pathData: string,
  slicer: TimeSlicer,
): Promise<PathSegments> {
  const chunks: PathSegments[] = [];
  const moveLetter = /[Mm]|$/g;
  // A move to the end of the previous chunk, from which a relative move continues.
  let prefix = '';
  for (let start = 0; start < pathData.length; ) {
    moveLetter.lastIndex = start + PATH_CHUNK_LENGTH;
    const end = moveLetter.exec(pathData)?.index ?? pathData.length;
    const { segments, err } = parsePath(
      `${prefix}${pathData.slice(start, end)}m0 0`,
    );
    chunks.push(segments.slice(prefix ? 1 : 0, err ? undefined : -1));
    if (err) {
      break;
    }
    const [, x, y] = segments[segments.length - 1];
    prefix = `M${x} ${y}`;
    start = end;
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
  }
  return chunks.flat();
}
