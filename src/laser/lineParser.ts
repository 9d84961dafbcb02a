import type { Point } from '../engine/geometry/types';

export interface SdJob {
  /** Of the file's bytes read, which is ahead of the motion. */
  percent: number;
  /** Without its directory. Null while grblHAL waits to start a file. */
  fileName: string | null;
}

/** Positions are in the controller's report units. A field that was not sent is null. */
export interface StatusReport {
  /** `Idle`, `Run`, `Hold`, `Jog`, `Home`, `Alarm`, `Door`, `Check`, `Sleep` or a vendor's own. */
  state: string;
  subState: number | null;
  machinePosition: Point | null;
  workPosition: Point | null;
  workOffset: Point | null;
  feedOverridePercent: number | null;
  sdJob: SdJob | null;
}

export type LaserLine =
  | { kind: 'status'; report: StatusReport }
  | { kind: 'ok' }
  | { kind: 'banner' }
  /** `fileError` is about a line of the running file, so it answers no command. */
  | { kind: 'error' | 'fileError' | 'alarm'; number: number | null }
  | { kind: 'text'; text: string };

/** Far longer than any firmware line. Bounds the memory that a device that is not a laser can take. */
const MAX_LINE_LENGTH = 4096;

/** Returns a function that takes chunks as they arrive and returns the non-empty lines that they complete. */
export function createLineSplitter(): (chunk: string) => string[] {
  let partialLine = '';
  return chunk => {
    const lines = (partialLine + chunk).split(/[\r\n]/);
    partialLine = (lines.pop() ?? '').slice(0, MAX_LINE_LENGTH);
    return lines.map(line => line.trim()).filter(line => line !== '');
  };
}

export function parseDecimal(text: string | undefined): number | null {
  return text !== undefined && /^\s*[-+]?(\d+\.?\d*|\.\d+)\s*$/.test(text)
    ? Number(text)
    : null;
}

function parsePoint(text: string | undefined): Point | null {
  const [x = null, y = null] = text?.split(',').map(parseDecimal) ?? [];
  return x === null || y === null ? null : { x, y };
}

function parseSdJob(text: string | undefined): SdJob | null {
  if (text === 'Pending') {
    return { percent: 0, fileName: null };
  }
  // Without a comma the field is grblHAL's card state, or FluidNC's note that the file was sent.
  const match = text?.match(/^(\d+(?:\.\d+)?),(?:.*\/)?(.*)$/);
  return match ? { percent: Number(match[1]), fileName: match[2] } : null;
}

function parseStatusReport(body: string): StatusReport {
  const [stateText, ...fieldTexts] = body.split('|');
  const [state, subState] = stateText.split(':');
  const readField = (name: string) =>
    fieldTexts
      .find(text => text.startsWith(`${name}:`))
      ?.slice(name.length + 1);
  return {
    state,
    subState: parseDecimal(subState),
    machinePosition: parsePoint(readField('MPos')),
    workPosition: parsePoint(readField('WPos')),
    workOffset: parsePoint(readField('WCO')),
    feedOverridePercent: parseDecimal(readField('Ov')?.split(',')[0]),
    sdJob: parseSdJob(readField('SD')),
  };
}

/** The first group of each pattern is the number. Grbl_ESP32 can print words in its place. */
const NUMBERED_LINE_PATTERNS = [
  ['fileError', /^error:\s*(\d+) in SD file/],
  ['fileError', /^\[MSG:ERR:\s*(\d+) .* at line \d+/],
  ['error', /^error[: ]\s*(\d+)?/],
  ['alarm', /^ALARM:\s*(\d+)?/],
] as const;

/** Classifies one trimmed line. Whatever is not recognised is `text`. */
export function parseLine(text: string): LaserLine {
  if (text === 'ok') {
    return { kind: 'ok' };
  }
  if (/^<[A-Za-z]+(:\d+)?\|.*>$/.test(text)) {
    return { kind: 'status', report: parseStatusReport(text.slice(1, -1)) };
  }
  if (/^Grbl\w* \d/i.test(text)) {
    return { kind: 'banner' };
  }
  for (const [kind, pattern] of NUMBERED_LINE_PATTERNS) {
    const match = text.match(pattern);
    if (match) {
      return { kind, number: parseDecimal(match[1]) };
    }
  }
  return { kind: 'text', text };
}
