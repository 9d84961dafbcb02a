import type { Machine } from '../toolpath/jobTypes';
import {
  FULL_POWER,
  RAPID,
  UM_PER_MM,
  type PathStroke,
  type ScanStroke,
  type Stroke,
} from '../toolpath/strokes';

/** Millimetres, absolute positions, and dynamic power, which is off whenever the head is still. */
export const GCODE_HEADER = 'G21\nG90\nM4\n';

/** Below this `maxS`, whole S values would be coarser than one per cent of power. */
const MIN_INTEGER_MAX_S = 100;

/** Exceeds the count of distinct powers, so that a length and a power form one cache key. */
const POWER_KEY_RANGE = FULL_POWER + 2;

/** Bounds the cache of a job whose run lengths rarely repeat. */
const MAX_CACHED_LINE_COUNT = 50000;

export interface GcodeEncoder {
  encodeStroke(stroke: Stroke): string;
  encodeEnding(): string;
}

/** Formats as `12.5`, `.1` or `-.1`: fixed-point, with no optional zero. */
function formatThousandths(thousandths: number): string {
  return String(thousandths / UM_PER_MM).replace(/^(-?)0\./, '$1.');
}

/** Returns an encoder that omits every word which the controller's modal state makes redundant. */
export function createGcodeEncoder(machine: Machine): GcodeEncoder {
  const xSign = machine.isXReversed ? -1 : 1;
  const ySign = machine.isYReversed ? -1 : 1;
  const scanLines = new Map<number, string>();
  // NaN is unknown: a frame or an interrupted job can leave any position, feed and power.
  let headXUm = NaN;
  let headYUm = NaN;
  let activeFeed = NaN;
  let activePower = NaN;
  let isRelative = false;
  let isRapid = false;

  function formatPower(power: number): string {
    if (power <= 0) {
      return 'S0';
    }
    const value = (power * machine.maxS) / FULL_POWER;
    return machine.maxS < MIN_INTEGER_MAX_S
      ? `S${formatThousandths(Math.max(1, Math.round(value * 1000)))}`
      : `S${Math.max(1, Math.round(value))}`;
  }

  function changePower(power: number): string {
    const word = power === activePower ? '' : formatPower(power);
    activePower = power;
    return word;
  }

  function changeFeed(feed: number): string {
    const word = feed === activeFeed ? '' : `F${feed}`;
    activeFeed = feed;
    return word;
  }

  function changePosition(xUm: number, yUm: number): string {
    const xWord = xUm === headXUm ? '' : `X${formatThousandths(xSign * xUm)}`;
    const yWord = yUm === headYUm ? '' : `Y${formatThousandths(ySign * yUm)}`;
    headXUm = xUm;
    headYUm = yUm;
    return xWord + yWord;
  }

  /** Always names X after a relative row, which confines the controller's rounding to that row. */
  function encodeTravel(xUm: number, yUm: number): string {
    const modeWord = isRelative ? 'G90' : '';
    headXUm = isRelative ? NaN : headXUm;
    isRelative = false;
    const position = changePosition(xUm, yUm);
    if (position === '') {
      return '';
    }
    isRapid = true;
    return `${modeWord}G0${position}${changePower(0)}\n`;
  }

  function encodePath({ pointsUm, power, feedMmPerMin }: PathStroke): string {
    let text = encodeTravel(pointsUm[0], pointsUm[1]);
    for (let index = 2; index < pointsUm.length; index += 2) {
      const position = changePosition(pointsUm[index], pointsUm[index + 1]);
      if (position !== '') {
        const motionWord = isRapid ? 'G1' : '';
        const settingWords = changeFeed(feedMmPerMin) + changePower(power);
        text += `${motionWord}${position}${settingWords}\n`;
        isRapid = false;
      }
    }
    return text;
  }

  function createScanLine(key: number, dxUm: number, power: number): string {
    const motionWord = power === RAPID ? 'G0' : '';
    const powerWord = formatPower(power);
    const line = `${motionWord}X${formatThousandths(dxUm)}${powerWord}\n`;
    if (scanLines.size >= MAX_CACHED_LINE_COUNT) {
      scanLines.clear();
    }
    scanLines.set(key, line);
    return line;
  }

  /** The hot loop of a photo: each move is one lookup of a line that is already formatted. */
  function encodeScan(stroke: ScanStroke): string {
    const { lengthsUm, powers } = stroke;
    const sign = xSign * Math.sign(stroke.endXUm - stroke.startXUm);
    let text = encodeTravel(stroke.startXUm, stroke.yUm);
    text += `G91G1${changeFeed(stroke.feedMmPerMin)}`;
    let power = 0;
    for (let index = 0, count = lengthsUm.length; index < count; index++) {
      if (power === RAPID) {
        text += 'G1';
      }
      power = powers[index];
      const dxUm = sign * lengthsUm[index];
      const key = dxUm * POWER_KEY_RANGE + power;
      text += scanLines.get(key) ?? createScanLine(key, dxUm, power);
    }
    headXUm = stroke.endXUm;
    activePower = power;
    isRelative = true;
    isRapid = false;
    return text;
  }

  return {
    encodeStroke: stroke =>
      stroke.kind === 'scan' ? encodeScan(stroke) : encodePath(stroke),
    // S0 leaves no power set for a later M4, and G90 makes the return to the origin absolute.
    encodeEnding: () => `${activePower === 0 ? '' : 'S0\n'}G90\nM5\nG0 X0 Y0\n`,
  };
}
