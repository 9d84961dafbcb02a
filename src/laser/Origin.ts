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

  getWorkPosition(status: LaserStatus): Point | null {
    return this.workOffset && getWorkPosition(status, this.workOffset);
  }

  /**
   * A restart zeroes the machine position and a reset clears the offset, so finding both unchanged
   * rules them out. A head at machine zero proves nothing: it may have been moved while switched off.
   */
  private verifyAfterGap(status: LaserStatus, offset: Point): void {
    const { machinePosition, workOffset } = status;
    const isPositionProof =
      isSamePosition(machinePosition, this.machinePosition) &&
      !isSamePosition(machinePosition, ZERO_POINT);
    this.unverifiedReportCount += 1;
    const isOffsetOverdue =
      this.unverifiedReportCount >= MAX_WORK_OFFSET_REPORT_COUNT;
    if ((machinePosition && !isPositionProof) || isOffsetOverdue) {
      this.setOffset(null);
    } else if (workOffset) {
      const isUnchanged = isPositionProof && isSamePosition(workOffset, offset);
      this.setOffset(isUnchanged ? offset : null);
    }
  }
}
