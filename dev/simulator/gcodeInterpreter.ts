import { divideArc } from './arc';
import { ERROR, GrblError, parseLine, type ParsedLine } from './gcodeParser';
import type { LaserOptions, Point } from './options';

export const MM_PER_INCH = 25.4;
export const ORIGIN: Point = { x: 0, y: 0 };

const JOG_WORDS = ['G20', 'G21', 'G53', 'G90', 'G91', ...'XYZFN'];

export interface ModalState {
  motion: string;
  units: string;
  distance: string;
  spindle: string;
  feedMmPerMin: number;
  s: number;
  g92Offset: Point;
  /** The end of the last planned move, in machine coordinates. */
  position: Point;
}

export interface Move {
  target: Point;
  /** Infinity for a rapid. */
  feedMmPerMin: number;
  /** 0 with the beam off. */
  s: number;
}

/** The effect of one line. Producing it changes nothing, so a refused line has no effect. */
export interface Instruction {
  state: ModalState;
  moves: Move[];
  /** The planner must run empty before the line takes effect. */
  isSynchronous: boolean;
  dwellSeconds: number;
  /** The G54 offset that a `G10` stores. */
  workOffset?: Point;
}

export function createModalState(
  position: Point,
  g92Offset = ORIGIN,
): ModalState {
  return {
    motion: 'G0',
    units: 'G21',
    distance: 'G90',
    spindle: 'M5',
    feedMmPerMin: 0,
    s: 0,
    g92Offset,
    position,
  };
}

export function getActiveS(state: ModalState): number {
  return state.spindle === 'M5' ? 0 : state.s;
}

export function interpretLine(
  line: string,
  previous: ModalState,
  options: LaserOptions,
): Instruction {
  const parsed = parseLine(line);
  const { commands, values } = parsed;
  const state = applyModalWords(parsed, previous);
  const hasAxisWord = (values.X ?? values.Y ?? values.Z) !== undefined;
  const isOffsetCommand =
    commands.nonModal === 'G92' || commands.nonModal === 'G10';
  const isMove = hasAxisWord && !isOffsetCommand;
  assertWordsUsed(
    parsed,
    isMove && (state.motion === 'G2' || state.motion === 'G3'),
  );
  if (isOffsetCommand && (commands.motion || !hasAxisWord)) {
    throw new GrblError(
      commands.motion ? ERROR.axisConflict : ERROR.missingAxis,
    );
  }
  if (
    (isMove || commands.motion) &&
    state.motion !== 'G0' &&
    state.feedMmPerMin === 0
  ) {
    throw new GrblError(ERROR.missingFeed);
  }

  // Laser mode exists so that a move can change the power without a stop.
  const isPowerChangeSynchronous =
    getActiveS(state) !== getActiveS(previous) &&
    !(options.isLaserModeOn && isMove);
  const instruction: Instruction = {
    state,
    moves: isMove ? planMoves(parsed, state, options) : [],
    isSynchronous:
      state.spindle !== previous.spindle ||
      isPowerChangeSynchronous ||
      (commands.nonModal !== undefined && commands.nonModal !== 'G53') ||
      (commands.programEnd ?? commands.coolant) !== undefined,
    dwellSeconds: commands.nonModal === 'G4' ? values.P ?? 0 : 0,
  };
  state.position = instruction.moves.at(-1)?.target ?? state.position;
  applyOffsetCommand(parsed, instruction, options.workOffset);
  if (commands.programEnd) {
    Object.assign(state, { motion: 'G1', distance: 'G90', spindle: 'M5' });
  }
  return instruction;
}

/** A jog leaves the modal state alone, and so inherits its beam. */
export function interpretJog(
  line: string,
  previous: ModalState,
  options: LaserOptions,
): Instruction {
  const parsed = parseLine(line);
  const { X, Y, Z, F } = parsed.values;
  const words = [
    ...Object.values(parsed.commands),
    ...Object.keys(parsed.values),
  ];
  if (!words.every(word => JOG_WORDS.includes(word))) {
    throw new GrblError(ERROR.malformedJog);
  }
  if (!F || (X ?? Y ?? Z) === undefined) {
    throw new GrblError(F ? ERROR.missingAxis : ERROR.missingFeed);
  }
  const moves = planMoves(
    parsed,
    { ...applyModalWords(parsed, previous), motion: 'G1' },
    options,
  );
  return {
    state: { ...previous, position: moves[0].target },
    moves,
    isSynchronous: false,
    dwellSeconds: 0,
  };
}

function applyModalWords(
  { commands, values }: ParsedLine,
  previous: ModalState,
): ModalState {
  const units = commands.units ?? previous.units;
  return {
    motion: commands.motion ?? previous.motion,
    units,
    distance: commands.distance ?? previous.distance,
    spindle: commands.spindle ?? previous.spindle,
    feedMmPerMin:
      values.F === undefined
        ? previous.feedMmPerMin
        : values.F * getMmPerUnit(units),
    s: values.S ?? previous.s,
    g92Offset: previous.g92Offset,
    position: previous.position,
  };
}

function assertWordsUsed(
  { commands, values }: ParsedLine,
  isArc: boolean,
): void {
  const isG10 = commands.nonModal === 'G10';
  const needsP = isG10 || commands.nonModal === 'G4';
  const hasArcCenter = (values.I ?? values.J) !== undefined;
  if ((needsP && values.P === undefined) || (isG10 && values.L === undefined)) {
    throw new GrblError(ERROR.missingValue);
  }
  if (isG10 && values.L !== 2 && values.L !== 20) {
    throw new GrblError(ERROR.unsupported);
  }
  if (isArc && !hasArcCenter) {
    throw new GrblError(ERROR.missingArcCenter);
  }
  if (
    (!needsP && values.P !== undefined) ||
    (!isG10 && values.L !== undefined) ||
    (!isArc && hasArcCenter)
  ) {
    throw new GrblError(ERROR.unusedWord);
  }
}

function planMoves(
  parsed: ParsedLine,
  state: ModalState,
  options: LaserOptions,
): Move[] {
  const { position, g92Offset, motion } = state;
  const target = mapAxisWords(parsed, state, position, (valueMm, axis) => {
    if (parsed.commands.nonModal === 'G53') {
      return valueMm;
    }
    return (
      valueMm +
      (state.distance === 'G91'
        ? position[axis]
        : options.workOffset[axis] + g92Offset[axis])
    );
  });
  const s = getActiveS(state);
  if (motion === 'G0') {
    return [
      { target, feedMmPerMin: Infinity, s: options.isLaserModeOn ? 0 : s },
    ];
  }
  if (motion === 'G1') {
    return [{ target, feedMmPerMin: state.feedMmPerMin, s }];
  }
  const center = {
    x: position.x + (parsed.values.I ?? 0) * getMmPerUnit(state.units),
    y: position.y + (parsed.values.J ?? 0) * getMmPerUnit(state.units),
  };
  return divideArc(position, target, center, motion === 'G2').map(point => ({
    target: point,
    feedMmPerMin: state.feedMmPerMin,
    s,
  }));
}

function applyOffsetCommand(
  parsed: ParsedLine,
  instruction: Instruction,
  workOffset: Point,
): void {
  const { state } = instruction;
  switch (parsed.commands.nonModal) {
    case 'G92':
      state.g92Offset = mapAxisWords(
        parsed,
        state,
        state.g92Offset,
        (valueMm, axis) => state.position[axis] - workOffset[axis] - valueMm,
      );
      break;
    case 'G92.1':
      state.g92Offset = ORIGIN;
      break;
    case 'G10':
      instruction.workOffset = mapAxisWords(
        parsed,
        state,
        workOffset,
        (valueMm, axis) =>
          parsed.values.L === 2
            ? valueMm
            : state.position[axis] - state.g92Offset[axis] - valueMm,
      );
      break;
  }
}

/** Converts the X and Y words; an axis without a word keeps its value in `fallback`. */
function mapAxisWords(
  { values }: ParsedLine,
  state: ModalState,
  fallback: Point,
  convertValue: (valueMm: number, axis: keyof Point) => number,
): Point {
  const mmPerUnit = getMmPerUnit(state.units);
  return {
    x:
      values.X === undefined
        ? fallback.x
        : convertValue(values.X * mmPerUnit, 'x'),
    y:
      values.Y === undefined
        ? fallback.y
        : convertValue(values.Y * mmPerUnit, 'y'),
  };
}

function getMmPerUnit(units: string): number {
  return units === 'G20' ? MM_PER_INCH : 1;
}
