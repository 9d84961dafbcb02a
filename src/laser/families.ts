import type { FirmwareFamilyId } from '../../schemas/laserFirmware';

export interface FirmwareFamily {
  name: string;
  /** Followed by the file's absolute path. */
  runCommand: string;
  /** Lists the card with exact sizes. */
  listCommand: string;
  /** Selects the meaning of the error and alarm numbers that differ. */
  codeDialect: 'esp32' | 'fluidNc' | 'grblHal' | null;
  /** Where set, this setting scales the power in place of `$30`. */
  fullPowerSetting: string | null;
  /** Settings come from a configuration file: `$32` is read-only and `$/path` reads the rest. */
  hasConfigFile: boolean;
  /** A job stops when its socket closes, unless `/command` was requested before the start. */
  stopsJobOnDisconnect: boolean;
  /** After an error every G-code line repeats it, until an empty line is sent. */
  repeatsLastError: boolean;
  defaultPlannerBlockCount: number;
}

const MKS: FirmwareFamily = {
  name: 'MKS',
  runCommand: '$SD/Run=',
  listCommand: '$SD/List',
  codeDialect: 'esp32',
  fullPowerSetting: 'Laser/FullPower',
  hasConfigFile: false,
  stopsJobOnDisconnect: false,
  repeatsLastError: false,
  defaultPlannerBlockCount: 16,
};

const FLUID_NC: Omit<FirmwareFamily, 'name'> = {
  ...MKS,
  codeDialect: 'fluidNc',
  fullPowerSetting: null,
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
    fullPowerSetting: null,
    hasConfigFile: false,
    stopsJobOnDisconnect: true,
    repeatsLastError: true,
    defaultPlannerBlockCount: 100,
  },
  unknown: { ...MKS, name: 'GRBL', codeDialect: null },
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
