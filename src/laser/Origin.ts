import type { LaserFirmware } from '../../schemas/laserFirmware';
import type { LaserProfile } from '../../schemas/laserProfile';
import type { Point } from '../engine/geometry/types';
import {
  getWorkPosition,
  isSamePosition,
  MAX_WORK_OFFSET_REPORT_COUNT,
  ZERO_POINT,
  type LaserStatus,
} from './laserStatus';

/**
 * A laser that cannot home usually has its origin at machine zero, where a restart changes neither the
 * position nor the offset. So the origin is set this far along X: less than a motor step, but visible
 * in the reported offset, also in inches, until a restart clears it.
 */
export const RESTART_MARKER_MM = 0.004;

function hasRestartMarker(offset: Point): boolean {
  const differenceMm = Math.abs(Math.abs(offset.x) - RESTART_MARKER_MM);
  return differenceMm < RESTART_MARKER_MM / 2;
}

/** Converts bed coordinates to work coordinates, and back. */
export function mirrorReversedAxes(
  { x, y }: Point,
  { isXReversed, isYReversed }: LaserProfile,
): Point {
  return { x: isXReversed ? 0 - x : x, y: isYReversed ? 0 - y : y };
}

/** Returns where on the bed the head rests after homing. */
export function getHomePosition(
  profile: LaserProfile,
  { homingDirectionMask: mask, homingPullOffMm, travelMm }: LaserFirmware,
): Point {
  const { homingCorner, isXReversed, isYReversed, bedW_mm, bedH_mm } = profile;
  // The laser's own setting is preferred: a wrong corner would drive the first move into the switch.
  const isAtRight =
    mask === null
      ? homingCorner.endsWith('Right')
      : ((mask & 1) === 0) !== isXReversed;
  const isAtRear =
    mask === null
      ? homingCorner.startsWith('rear')
      : ((mask & 2) === 0) !== isYReversed;

  // Where the bed takes the whole travel, the pull-off comes out of the bed, so that X0 Y0 is reachable.
  function getFarCoordinate(bedSizeMm: number, axisTravelMm = 0): number {
    const spareMm = Math.max(0, axisTravelMm - bedSizeMm);
    return bedSizeMm - Math.max(0, homingPullOffMm - spareMm);
  }
  return {
    x: isAtRight ? getFarCoordinate(bedW_mm, travelMm?.x) : 0,
    y: isAtRear ? getFarCoordinate(bedH_mm, travelMm?.y) : 0,
  };
}

/** Knows whether work X0 Y0 is still the bed's front-left corner. In doubt, it is not. */
export class Origin {
  /** The machine coordinates of X0 Y0; null without a valid origin. */
  workOffset: Point | null = null;
  /** The offset from before a gap, until the reports show whether it survived. */
  private unverifiedOffset: Point | null = null;
  private machinePosition: Point | null = null;
  private unverifiedReportCount = 0;

  get isUnverified(): boolean {
    return this.unverifiedOffset !== null;
  }

  setOffset(workOffset: Point | null): void {
    this.workOffset = workOffset;
    this.unverifiedOffset = null;
  }

  markGap(): void {
    this.unverifiedOffset ??= this.workOffset;
    this.unverifiedReportCount = 0;
    this.workOffset = null;
  }

  handleStatus(status: LaserStatus): void {
    if (this.unverifiedOffset) {
      this.verifyAfterGap(status, this.unverifiedOffset);
      return;
    }
    this.machinePosition = status.machinePosition;
    // The laser's own screen, or another client, can move the origin.
    const { workOffset } = status;
    if (workOffset && !isSamePosition(workOffset, this.workOffset)) {
      this.workOffset = null;
    }
  }

  /** Rounded to 0.01 mm, which keeps the restart marker out of jogs and placements. */
  getWorkPosition(status: LaserStatus): Point | null {
    const position =
      this.workOffset && getWorkPosition(status, this.workOffset);
    // Adding 0 turns -0 into 0.
    const round = (valueMm: number) => Math.round(valueMm * 100) / 100 + 0;
    return position && { x: round(position.x), y: round(position.y) };
  }

  /**
   * A restart zeroes the machine position, so a head at machine zero needs the marker as proof: it may
   * have been moved while switched off. The head must be where it was, or at X0 Y0, where a job ends.
   */
  private verifyAfterGap(status: LaserStatus, offset: Point): void {
    const { machinePosition, workOffset } = status;
    const isPositionExpected =
      isSamePosition(machinePosition, this.machinePosition) ||
      isSamePosition(machinePosition, offset);
    this.unverifiedReportCount += 1;
    const isOffsetOverdue =
      this.unverifiedReportCount >= MAX_WORK_OFFSET_REPORT_COUNT;
    if ((machinePosition && !isPositionExpected) || isOffsetOverdue) {
      this.setOffset(null);
    } else if (workOffset) {
      const isRestartRuledOut =
        !isSamePosition(machinePosition, ZERO_POINT) ||
        (hasRestartMarker(offset) && hasRestartMarker(workOffset));
      const isValid =
        isPositionExpected &&
        isRestartRuledOut &&
        isSamePosition(workOffset, offset);
      this.setOffset(isValid ? offset : null);
      this.machinePosition = machinePosition;
    }
  }
}
