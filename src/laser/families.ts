import type { FirmwareFamilyId } from '../../schemas/laserFirmware';

export interface FirmwareFamily {
  name: string;
  /** Followed by the file's absolute path. */
  runCommand: string;
  /** Lists the card with exact sizes. */
  listCommand: string;
  /** Selects the meaning of the error and alarm numbers that differ. */
  codeDialect: 'esp32' | 'fluidNc' | 'grblHal' | null;
  /** `$Spindle/Type` decides whether `$32` has any effect and which setting scales the power. */
  hasSpindleType: boolean;
  /** Settings come from a configuration file: `$32` is read-only and `$/path` reads the rest. */
  hasConfigFile: boolean;
  /** A job stops when its socket closes, unless `/command` was requested before the start. */
  stopsJobOnDisconnect: boolean;
  /** After an error every G-code line repeats it, until an empty line is sent. */
  repeatsLastError: boolean;
  /** False where `G92` is, or may be, stored across a restart. */
  clearsOffsetOnRestart: boolean;
  defaultPlannerBlockCount: number;
}

const MKS: FirmwareFamily = {
  name: 'MKS',
  runCommand: '$SD/Run=',
  listCommand: '$SD/List',
  codeDialect: 'esp32',
  hasSpindleType: true,
  hasConfigFile: false,
  stopsJobOnDisconnect: false,
  repeatsLastError: false,
  clearsOffsetOnRestart: true,
  defaultPlannerBlockCount: 16,
};

const FLUID_NC: Omit<FirmwareFamily, 'name'> = {
  ...MKS,
  codeDialect: 'fluidNc',
  hasSpindleType: false,
  hasConfigFile: true,
};

export const FIRMWARE_FAMILIES: Record<FirmwareFamilyId, FirmwareFamily> = {
  mks: MKS,
  grblEsp32: { ...MKS, name: 'Grbl_ESP32' },
  fluidNc3: { ...FLUID_NC, name: 'FluidNC 3' },
  fluidNc4: { ...FLUID_NC, name: 'FluidNC 4' },
  grblHal: {
    name: 'grblHAL',
    runCommand: '$F=',
    listCommand: '$F',
    codeDialect: 'grblHal',
    hasSpindleType: false,
    hasConfigFile: false,
    stopsJobOnDisconnect: true,
    repeatsLastError: true,
    clearsOffsetOnRestart: false,
    defaultPlannerBlockCount: 100,
  },
  unknown: {
    ...MKS,
    name: 'GRBL',
    codeDialect: null,
    clearsOffsetOnRestart: false,
  },
};

/** The first match wins: MKS is a fork of Grbl_ESP32 and prints its markers too. */
const BUILD_INFO_MARKERS: Array<[RegExp, FirmwareFamilyId]> = [
  [/\[FIRMWARE:grblHAL/i, 'grblHal'],
  [/FluidNC v?[0-3]\./i, 'fluidNc3'],
  [/FluidNC/i, 'fluidNc4'],
  [/\[(PRODUCER|MSG:\s*Using machine):\s*MKS/i, 'mks'],
  [/\[VER:1\.3a|\[MSG:\s*Using machine:/i, 'grblEsp32'],
];

/** `buildInfo` is the reply to `$I`. */
export function detectFamily(buildInfo: string): FirmwareFamilyId {
  const marker = BUILD_INFO_MARKERS.find(([pattern]) =>
    pattern.test(buildInfo),
  );
  return marker?.[1] ?? 'unknown';
}
