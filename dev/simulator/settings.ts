import { ERROR, GrblError } from './gcodeParser';
import type { Hardware } from './Hardware';

type Setting = [name: string, value: number | boolean];

/** FluidNC's configuration paths for the numbered settings. */
const NUMBER_BY_PATH: Partial<Record<string, string>> = {
  '/axes/x/max_rate_mm_per_min': '110',
  '/axes/y/max_rate_mm_per_min': '111',
  '/axes/x/acceleration_mm_per_sec2': '120',
  '/axes/y/acceleration_mm_per_sec2': '121',
  '/axes/x/max_travel_mm': '130',
  '/axes/y/max_travel_mm': '131',
};

function getLaserModeAccess({ options, family }: Hardware) {
  return (
    options.laserModeAccess ??
    (family.areSettingsReadOnly ? 'readOnly' : 'writable')
  );
}

function listNumberedSettings(hardware: Hardware): Setting[] {
  const { options, family } = hardware;
  const isXHomedToMinimum =
    options.homingCorner?.endsWith('Left') !== options.isXReversed;
  const isYHomedToMinimum =
    options.homingCorner?.startsWith('front') !== options.isYReversed;
  const settings: Array<Setting | false> = [
    ['10', options.isMachinePositionReported],
    !family.areSettingsReadOnly && ['11', 0.01],
    ['13', options.isReportedInInches],
    ['20', false],
    ['21', false],
    ['22', options.homingCorner !== null],
    [
      '23',
      options.homingCorner
        ? Number(isXHomedToMinimum) + 2 * Number(isYHomedToMinimum)
        : 0,
    ],
    !family.areSettingsReadOnly && ['27', 0],
    ['30', options.maxS],
    !family.areSettingsReadOnly && ['31', 0],
    getLaserModeAccess(hardware) !== 'unreadable' && [
      '32',
      options.isLaserModeOn,
    ],
    ['110', options.maxFeedMmPerMin],
    ['111', options.maxFeedMmPerMin],
    ['120', options.accelerationMmPerS2],
    ['121', options.accelerationMmPerS2],
    ['130', options.bedWidthMm],
    ['131', options.bedHeightMm],
  ];
  return settings.filter(setting => setting !== false);
}

function formatSetting([name, value]: Setting): string {
  const isInteger = typeof value === 'boolean' || name === '23';
  return `$${name}=${Number(value).toFixed(isInteger ? 0 : 3)}`;
}

/** Returns the lines that answer `$$`. */
export function formatSettings(hardware: Hardware): string[] {
  return listNumberedSettings(hardware).map(formatSetting);
}

/** Returns the line that answers `$name`. */
export function readSetting(hardware: Hardware, name: string): string {
  const { options, family } = hardware;
  if (
    /^Laser\/FullPower$/i.test(name) &&
    family.hasFullPowerSetting &&
    options.fullPowerS !== null
  ) {
    return `$Laser/FullPower=${options.fullPowerS}`;
  }
  const number = (family.areSettingsReadOnly && NUMBER_BY_PATH[name]) || name;
  const setting = listNumberedSettings(hardware).find(
    ([candidate]) => candidate === number,
  );
  if (!setting) {
    throw new GrblError(ERROR.unknownCommand);
  }
  return formatSetting([name, setting[1]]);
}

/** Laser mode is the only setting that a client may change: any other write is a defect of the app. */
export function writeSetting(
  hardware: Hardware,
  name: string,
  value: string,
): void {
  readSetting(hardware, name);
  if (name !== '32' || getLaserModeAccess(hardware) !== 'writable') {
    throw new GrblError(ERROR.readOnlySetting);
  }
  if (value !== '0' && value !== '1') {
    throw new GrblError(ERROR.badNumber);
  }
  hardware.options.isLaserModeOn = value === '1';
}
