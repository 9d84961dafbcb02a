import type { LaserFirmware } from '../../schemas/laserFirmware';
import type { LaserProfile } from '../../schemas/laserProfile';
import { DEFAULT_MACHINE } from '../engine/toolpath/machine';
import type { Machine } from '../engine/toolpath/jobTypes';
import { FIRMWARE_FAMILIES } from './families';

/** Combines the user's settings with what the laser reported, which wins for power and limits. */
export function createMachine(
  profile: LaserProfile,
  firmware: LaserFirmware | null,
): Machine {
  return {
    bedWidthMm: profile.bedW_mm,
    bedHeightMm: profile.bedH_mm,
    maxS: firmware?.maxS ?? profile.maxS,
    maxFeedMmPerMin:
      firmware?.maxFeedMmPerMin ?? DEFAULT_MACHINE.maxFeedMmPerMin,
    accelerationMmPerS2:
      firmware?.accelerationMmPerS2 ?? DEFAULT_MACHINE.accelerationMmPerS2,
    plannerBlockCount:
      firmware?.plannerBlockCount ?? DEFAULT_MACHINE.plannerBlockCount,
    isXReversed: profile.isXReversed,
    isYReversed: profile.isYReversed,
    scanOffsetMm: profile.scanOffset_mm,
    isOneWayScan: profile.isOneWayScan,
  };
}

/** Each value but `confirmed` is also the code of the error that refuses a frame or a burn. */
export type LaserModeStatus =
  | 'confirmed'
  | 'laserModeOff'
  | 'laserModeReadOnly'
  | 'laserModeUnknown';

export function getLaserModeStatus(
  profile: LaserProfile,
  firmware: LaserFirmware,
): LaserModeStatus {
  switch (firmware.laserMode) {
    case 'on':
      return 'confirmed';
    case 'off':
      return FIRMWARE_FAMILIES[firmware.familyId].hasConfigFile
        ? 'laserModeReadOnly'
        : 'laserModeOff';
    case 'unknown':
      return profile.isLaserModeTested ? 'confirmed' : 'laserModeUnknown';
  }
}
