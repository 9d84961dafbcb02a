import type { OperationSettings } from '../../../schemas/material';
import type { Machine } from './jobTypes';
import { FULL_POWER, type BurnSettings } from './strokes';

/** Returns the highest feed that both axes reach, and so the highest that burns evenly in any direction. */
export function getFeedLimit({ maxFeedMmPerMin }: Machine): number {
  return Math.floor(Math.min(maxFeedMmPerMin.x, maxFeedMmPerMin.y));
}

/** Clamps the feed to the machine's limit, and lowers the power so that the energy per mm stays. */
export function toBurnSettings(
  { power_pct, speed_mmmin, passes }: OperationSettings,
  machine: Machine,
): BurnSettings {
  const feedMmPerMin = Math.min(speed_mmmin, getFeedLimit(machine));
  const power = (power_pct * FULL_POWER * feedMmPerMin) / (100 * speed_mmmin);
  return {
    power: Math.max(1, Math.floor(power)),
    feedMmPerMin,
    passCount: passes,
  };
}
