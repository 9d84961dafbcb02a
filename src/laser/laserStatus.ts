import type { Point } from '../engine/geometry/types';
import type { SdJob, StatusReport } from './lineParser';

const MM_PER_INCH = 25.4;

/** Covers the rounding of a position to motor steps. */
const POSITION_TOLERANCE_MM = 0.1;

/** The work offset comes in at least one report of 30. */
export const MAX_WORK_OFFSET_REPORT_COUNT = 32;

export const ZERO_POINT: Point = { x: 0, y: 0 };

/** A status report in millimetres, completed with the fields that come only every 10 to 30 reports. */
export interface LaserStatus {
  state: string;
  subState: number | null;
  machinePosition: Point | null;
  workPosition: Point | null;
  workOffset: Point | null;
  /** 1 is the programmed feed. */
  feedFactor: number;
  sdJob: SdJob | null;
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function isSamePosition(
  first: Point | null,
  second: Point | null,
): boolean {
  return (
    first !== null &&
    second !== null &&
    Math.hypot(first.x - second.x, first.y - second.y) <= POSITION_TOLERANCE_MM
  );
}

export function resolveStatus(
  report: StatusReport,
  previous: Pick<LaserStatus, 'workOffset' | 'feedFactor'> | null,
  reportsInches: boolean,
): LaserStatus {
  const scale = reportsInches ? MM_PER_INCH : 1;
  const toMm = (point: Point | null) =>
    point && { x: point.x * scale, y: point.y * scale };
  const machine = toMm(report.machinePosition);
  const work = toMm(report.workPosition);
  const offset = toMm(report.workOffset) ?? previous?.workOffset ?? null;
  return {
    state: report.state,
    subState: report.subState,
    machinePosition:
      machine ??
      (work && offset && { x: work.x + offset.x, y: work.y + offset.y }),
    workPosition:
      work ?? (machine && offset && subtractPoints(machine, offset)),
    workOffset: offset,
    feedFactor: report.feedOverridePercent
      ? report.feedOverridePercent / 100
      : previous?.feedFactor ?? 1,
    sdJob: report.sdJob,
  };
}

/** Falls back on `knownOffset` while the connection has not yet reported the work offset. */
export function getWorkPosition(
  { workPosition, machinePosition }: LaserStatus,
  knownOffset: Point | null,
): Point | null {
  return (
    workPosition ??
    (machinePosition &&
      knownOffset &&
      subtractPoints(machinePosition, knownOffset))
  );
}

export function isHeld({ state }: LaserStatus): boolean {
  return state === 'Hold' || state === 'Door';
}

/** `Idle` with `SD:` is a job between moves, and `Run` without it is a job's last moves. */
export function hasJob(status: LaserStatus): boolean {
  return status.sdJob !== null || status.state === 'Run' || isHeld(status);
}

export function isMoving({ state, subState }: LaserStatus): boolean {
  return (
    state === 'Run' ||
    state === 'Jog' ||
    (state === 'Hold' && subState === 1) ||
    (state === 'Door' && (subState === 2 || subState === 3))
  );
}

/** These states refuse or ignore G-code until the controller is unlocked or reset. */
export function isLocked({ state }: LaserStatus): boolean {
  return state === 'Alarm' || state === 'Sleep' || state === 'Check';
}
