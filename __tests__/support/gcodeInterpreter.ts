import type { Bounds, Point } from '../../src/engine/geometry/types';

export interface Move {
  from: Point;
  to: Point;
  isRapid: boolean;
  feed: number;
  /** The S value while M4 is active, else 0. A rapid is not blanked, as outside laser mode. */
  power: number;
}

const MAX_LINE_LENGTH = 79;
const WORD_PATTERN = /([GMXYFS])(-?(?:\d+\.?\d{0,3}|\.\d{1,3}))/g;

function parseWords(line: string): Array<[string, number]> {
  const compactLine = line.replaceAll(' ', '');
  const matches = [...compactLine.matchAll(WORD_PATTERN)];
  const groups = matches.map(([word, letter]) =>
    /^G(9[01]|21)$/.test(word) ? word.slice(0, 2) : letter,
  );
  if (
    line.length > MAX_LINE_LENGTH ||
    matches.map(([word]) => word).join('') !== compactLine ||
    new Set(groups).size !== groups.length
  ) {
    throw new Error(`Invalid G-code line: ${JSON.stringify(line)}`);
  }
  return matches.map(([, letter, value]) => [letter, Number(value)]);
}

/** Replays a job from X0 Y0. Throws on any word outside the subset that a job may use, M3 included. */
export function interpretGcode(gcode: string): Move[] {
  const moves: Move[] = [];
  const values: Record<string, number> = { F: 0, S: 0 };
  let position = { x: 0, y: 0 };
  let isRapid = true;
  let isRelative = false;
  let isEnabled = false;

  for (const line of gcode.split('\n')) {
    const axes: Record<string, number> = {};
    for (const [letter, value] of parseWords(line)) {
      const word = `${letter}${value}`;
      if (letter === 'X' || letter === 'Y') {
        axes[letter] = value;
      } else if (letter in values && value >= 0) {
        values[letter] = value;
      } else if (word === 'G0' || word === 'G1') {
        isRapid = word === 'G0';
      } else if (word === 'G90' || word === 'G91') {
        isRelative = word === 'G91';
      } else if (word === 'M4' || word === 'M5') {
        isEnabled = word === 'M4';
      } else if (word !== 'G21') {
        throw new Error(`Unsupported word ${word} in line "${line}"`);
      }
    }
    if ('X' in axes || 'Y' in axes) {
      if (!isRapid && values.F === 0) {
        throw new Error(`G1 without a feed in line "${line}"`);
      }
      const resolveAxis = (current: number, value?: number) =>
        value === undefined
          ? current
          : Math.round((isRelative ? current + value : value) * 1000) / 1000;
      const to = {
        x: resolveAxis(position.x, axes.X),
        y: resolveAxis(position.y, axes.Y),
      };
      const power = isEnabled ? values.S : 0;
      moves.push({ from: position, to, isRapid, feed: values.F, power });
      position = to;
    }
  }
  return moves;
}

export function listMarks(moves: Move[]): Move[] {
  return moves.filter(move => move.power > 0);
}

export function measureLength(moves: Move[]): number {
  return moves.reduce(
    (sum, { from, to }) => sum + Math.hypot(to.x - from.x, to.y - from.y),
    0,
  );
}

export function measureBounds(moves: Move[]): Bounds {
  return moves.reduce(
    (bounds, { from, to }) => ({
      minX: Math.min(bounds.minX, from.x, to.x),
      minY: Math.min(bounds.minY, from.y, to.y),
      maxX: Math.max(bounds.maxX, from.x, to.x),
      maxY: Math.max(bounds.maxY, from.y, to.y),
    }),
    { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity },
  );
}

/** Returns the moves whose track, `widthMm` wide and with square ends, covers `point`. */
export function findMovesAt(moves: Move[], point: Point, widthMm = 0.1) {
  return moves.filter(({ from, to }) => {
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const length = Math.sqrt(dx * dx + dy * dy);
    const along = ((point.x - from.x) * dx + (point.y - from.y) * dy) / length;
    const across = ((point.x - from.x) * dy - (point.y - from.y) * dx) / length;
    return along >= 0 && along < length && across ** 2 < (widthMm / 2) ** 2;
  });
}
