import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  laserFirmwareSchema,
  type LaserFirmware,
} from '../../../schemas/laserFirmware';
import { BED_SIZE_RANGE_MM } from '../../../schemas/laserProfile';
import type { Machine } from '../../engine/toolpath/jobTypes';
import { DEFAULT_MACHINE } from '../../engine/toolpath/machine';
import { FIRMWARE_FAMILIES } from '../../laser/families';
import { INITIAL_LASER_STATE, type LaserState } from '../../laser/laserState';
import {
  createMachine,
  getLaserModeStatus,
  type LaserModeStatus,
} from '../../laser/machine';
import type { RootState } from '../types';
import { selectLaserProfile } from './laserProfileSlice';

export const laserStoredSchema = z.object({
  firmware: laserFirmwareSchema.nullable(),
});

export interface LaserSliceState extends LaserState {
  firmware: LaserFirmware | null;
  /** True from the tap on Join until the laser answers or the join fails. */
  isJoining: boolean;
}

const initialState: LaserSliceState = {
  ...INITIAL_LASER_STATE,
  firmware: null,
  isJoining: false,
};

const laserSlice = createSlice({
  name: 'laser',
  initialState,
  reducers: {
    updateLaserState(state, action: PayloadAction<Partial<LaserSliceState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateLaserState } = laserSlice.actions;
export const laserReducer = laserSlice.reducer;

export function selectLaser(state: RootState): LaserSliceState {
  return state.laser;
}

export function selectFirmware(state: RootState): LaserFirmware | null {
  return state.laser.firmware;
}

export const selectMachine = createSelector(
  [selectLaserProfile, selectFirmware],
  (profile, firmware): Machine =>
    profile ? createMachine(profile, firmware) : DEFAULT_MACHINE,
);

/** Null until the laser's settings have been read. */
export const selectLaserModeStatus = createSelector(
  [selectLaserProfile, selectFirmware],
  (profile, firmware): LaserModeStatus | null =>
    profile && firmware && getLaserModeStatus(profile, firmware),
);

/** The laser's full-power S value, where it overrides a different one in the profile. */
export const selectDifferingMaxS = createSelector(
  [selectLaserProfile, selectFirmware],
  (profile, firmware): number | null =>
    firmware && firmware.maxS !== profile?.maxS ? firmware.maxS : null,
);

/** The reported travel as a bed size to offer, where it is a valid one that differs from the profile's. */
export const selectDifferingTravel = createSelector(
  [selectLaserProfile, selectFirmware],
  (profile, firmware) => {
    if (!profile || !firmware?.travelMm) {
      return null;
    }
    const { x, y } = firmware.travelMm;
    const isValid =
      Math.min(x, y) >= BED_SIZE_RANGE_MM.min &&
      Math.max(x, y) <= BED_SIZE_RANGE_MM.max;
    const isDifferent = x !== profile.bedW_mm || y !== profile.bedH_mm;
    return isValid && isDifferent ? { bedW_mm: x, bedH_mm: y } : null;
  },
);

/** True where leaving the app can stop a burn. */
export function selectMustKeepAppOpen(state: RootState): boolean {
  const firmware = selectFirmware(state);
  return (
    firmware !== null &&
    FIRMWARE_FAMILIES[firmware.familyId].stopsJobOnDisconnect
  );
}

/** A hint only: the laser may be on a network that also has internet. */
export function selectIsOnLaserWifi(state: RootState): boolean {
  const { connection } = state.laser;
  return connection === 'connected' || connection === 'reconnecting';
}
