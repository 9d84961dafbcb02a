import type { Failure } from '../errors/AppError';
import type { FirmwareFamily } from './families';

type Dialect = NonNullable<FirmwareFamily['codeDialect']>;

/** Maps a key under `laserError` or `laserAlarm` in the locale files to the numbers that it describes. */
type CodeTable = Record<string, number[]>;

const COMMON_ERRORS: CodeTable = {
  malformedCommand: [1, 2, 4, 21, 23, 24, 25, 26, 27, 28, 31, 36],
  unknownCommand: [3],
  homingDisabled: [5],
  invalidSetting: [6, 10, 12, 17],
  settingsUnreadable: [7],
  notIdle: [8],
  locked: [9],
  lineTooLong: [11, 14],
  doorOpen: [13],
  jogOutOfRange: [15],
  malformedJog: [16],
  unsupportedCommand: [20, 29, 30, 37, 38],
  feedMissing: [22],
  impossibleMove: [32, 33, 34, 35],
};

const ESP32_ERRORS: CodeTable = {
  homingDisabled: [18],
  valueOutOfRange: [39],
  cardNotMounted: [60],
  fileReadFailed: [61],
  directoryUnreadable: [62, 63],
  fileEmpty: [64],
  fileNotFound: [65],
  fileOpenFailed: [66],
  cardBusy: [67],
  cardWriteFailed: [68, 69],
  radioFailed: [70, 71],
  invalidSetting: [80, 81],
  internal: [90, 101, 111],
  settingsWriteFailed: [100],
  loginRequired: [110],
  busy: [120],
  jogCancelled: [130],
};

const DIALECT_ERRORS: Record<Dialect, CodeTable> = {
  esp32: ESP32_ERRORS,
  fluidNc: {
    ...ESP32_ERRORS,
    radioFailed: [],
    homingDisabled: [18, 19],
    inputActive: [40],
    cardWriteFailed: [68, 69, 70, 82, 83],
    internal: [90, 101, 111, 112, 114, 115],
    invalidConfiguration: [150, 151, 152],
    transferFailed: [160, 161],
    readOnlySetting: [162],
    macroFailed: [170, 171, 172, 173, 174, 175, 176, 177, 178, 179, 180],
    valueOutOfRange: [39, 181],
  },
  grblHal: {
    resetInProgress: [18],
    valueOutOfRange: [19, 39, 43, 44],
    toolProblem: [40, 41, 47, 87, 88],
    unsupportedCommand: [42, 54, 56, 58, 86, 90, 91, 92],
    limitSwitchPressed: [45],
    homingRequired: [46],
    malformedCommand: [48, 57, 93],
    selfTestFailed: [49],
    emergencyStop: [50],
    motorFault: [51],
    invalidSetting: [52, 53, 55],
    cardNotMounted: [60, 64, 65],
    fileReadFailed: [61],
    directoryUnreadable: [62, 63],
    cardWriteFailed: [66, 85, 89],
    radioFailed: [70],
    macroFailed: [71, 72, 73, 74, 75, 76, 80, 81, 82, 83, 253],
    loginRequired: [77, 78],
    locked: [79],
    fileOpenFailed: [84],
  },
};

const COMMON_ALARMS: CodeTable = {
  limitSwitchHit: [1],
  outOfRange: [2],
  resetWhileMoving: [3],
  probeFailed: [4, 5],
  homingInterrupted: [6, 7],
  homingSwitchStuck: [8],
  homingSwitchNotFound: [9],
};

const DIALECT_ALARMS: Record<Dialect, CodeTable> = {
  esp32: { laserControlFailed: [10] },
  fluidNc: {
    laserControlFailed: [10],
    inputActive: [11],
    limitSwitchPressed: [12],
    hardStop: [13],
    homingRequired: [14],
    lockedAtStart: [15],
    hardwareFault: [16],
    badJobLine: [17],
    probeFailed: [18],
  },
  grblHal: {
    emergencyStop: [10],
    homingRequired: [11],
    limitSwitchPressed: [12],
    probeFailed: [13],
    laserControlFailed: [14],
    homingSwitchNotFound: [15, 18],
    hardwareFault: [16, 19, 20, 21, 22],
    motorFault: [17],
  },
};

const CODE_TABLES = {
  error: {
    prefix: 'laserError',
    common: COMMON_ERRORS,
    dialects: DIALECT_ERRORS,
  },
  alarm: {
    prefix: 'laserAlarm',
    common: COMMON_ALARMS,
    dialects: DIALECT_ALARMS,
  },
};

/** A lock whose alarm the app did not see, such as the one at power-on. */
export const LOCKED_FAILURE: Failure = { code: 'laserLocked', details: {} };

export function describeFirmwareCode(
  kind: 'error' | 'alarm',
  number: number | null,
  { codeDialect }: FirmwareFamily,
): Failure {
  const { prefix, common, dialects } = CODE_TABLES[kind];
  if (number === null) {
    return { code: `${prefix}.unnumbered`, details: {} };
  }
  const entry = [
    ...Object.entries(common),
    ...Object.entries(codeDialect ? dialects[codeDialect] : {}),
  ].find(([, numbers]) => numbers.includes(number));
  return { code: `${prefix}.${entry?.[0] ?? 'unknown'}`, details: { number } };
}

/** Locks that only mean "not homed since power-on", so homing needs no warning first. */
const STARTUP_LOCK_CODES = [
  LOCKED_FAILURE.code,
  'laserAlarm.homingRequired',
  'laserAlarm.lockedAtStart',
];

export function isStartupLock({ code }: Failure): boolean {
  return STARTUP_LOCK_CODES.includes(code);
}

export type NextStep = 'unlock' | 'home' | 'retry';

/** Homing would only fail again after these. */
const HOMING_FAULT_CODES = [
  'laserAlarm.homingSwitchStuck',
  'laserAlarm.homingSwitchNotFound',
];

const LOCK_CODES = [
  LOCKED_FAILURE.code,
  'laserError.locked',
  'laserError.homingRequired',
];

export function getNextStep({ code }: Failure, canHome: boolean): NextStep {
  if (!code.startsWith('laserAlarm.') && !LOCK_CODES.includes(code)) {
    return 'retry';
  }
  return canHome && !HOMING_FAULT_CODES.includes(code) ? 'home' : 'unlock';
}
