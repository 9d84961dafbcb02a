import type { Machine } from './jobTypes';
import { calculateJunctionSpeedSquared } from './machine';
import { RAPID, UM_PER_MM, type Stroke } from './strokes';

/** 80 steps per mm. GRBL plans in whole steps, which sharpens the corners between very short moves. */
const STEP_UM = 12.5;

/** Models GRBL's planner: trapezoidal speed, per-axis limits, junction deviation and look-ahead. */
export interface MotionPlanner {
  /** Queues a move. Pass `Infinity` as the feed of a rapid. */
  moveTo(xUm: number, yUm: number, feedMmPerMin: number): void;
  addStroke(stroke: Stroke): void;
  /** Executes the oldest queued move, as at the end of a file. Returns false when none is left. */
  drainMove(): boolean;
  getQueuedMoveCount(): number;
  getExecutedMoveCount(): number;
  /** The duration of the executed moves, which trail the queued ones by the look-ahead. */
  getElapsedSeconds(): number;
}

/** A queued move, in mm and seconds. */
interface Block {
  length: number;
  acceleration: number;
  speed: number;
  /** The sum of `2 · acceleration · length` up to this block's end. Differences are changes of v². */
  endReach: number;
}

/** A junction that limits the speed: `reach` is its own reach plus its speed limit squared. */
interface Corner {
  moveIndex: number;
  reach: number;
}

function calculateBlockSeconds(
  { length, acceleration, speed }: Block,
  entrySpeed: number,
  exitSpeed: number,
): number {
  const peakSquared =
    acceleration * length +
    (entrySpeed * entrySpeed + exitSpeed * exitSpeed) / 2;
  if (peakSquared <= speed * speed) {
    return (2 * Math.sqrt(peakSquared) - entrySpeed - exitSpeed) / acceleration;
  }
  const cruiseLength = (peakSquared - speed * speed) / acceleration;
  return (
    (2 * speed - entrySpeed - exitSpeed) / acceleration + cruiseLength / speed
  );
}

/** Returns the highest value along the unit vector that keeps both axes within `limits`. */
function limitByAxes(
  limits: { x: number; y: number },
  unitX: number,
  unitY: number,
): number {
  return Math.min(limits.x / Math.abs(unitX), limits.y / Math.abs(unitY));
}

/**
 * GRBL replans its whole buffer for each move. The same speeds follow in constant time from a
 * sliding minimum: a block's exit speed is limited by the tightest queued corner, and by a stop
 * at the end of the buffer.
 */
export function createMotionPlanner(machine: Machine): MotionPlanner {
  const { accelerationMmPerS2, maxFeedMmPerMin } = machine;
  // GRBL's ring buffer keeps one slot empty.
  const capacity = Math.max(1, machine.plannerBlockCount - 1);
  const blocks = Array.from({ length: capacity }, () => ({
    length: 0,
    acceleration: 0,
    speed: 0,
    endReach: 0,
  }));
  /** Ascending in both fields, so that the first is the tightest. */
  const corners: Corner[] = [];
  let cornerReach = Infinity;
  let cornerMoveIndex = Infinity;
  let queuedCount = 0;
  let executedCount = 0;
  let totalReach = 0;
  let currentSpeed = 0;
  let elapsedSeconds = 0;
  let last = { unitX: 0, unitY: 0, acceleration: 0, speed: 0 };
  let headXSteps = 0;
  let headYSteps = 0;

  function cacheFirstCorner(): void {
    cornerReach = corners[0]?.reach ?? Infinity;
    cornerMoveIndex = corners[0]?.moveIndex ?? Infinity;
  }

  function addCorner(speedSquared: number): void {
    const reach = totalReach + speedSquared;
    while (corners.length > 0 && corners[corners.length - 1].reach >= reach) {
      corners.pop();
    }
    corners.push({ moveIndex: queuedCount, reach });
    cacheFirstCorner();
  }

  function executeBlock(block: Block): void {
    if (cornerMoveIndex <= executedCount) {
      corners.shift();
      cacheFirstCorner();
    }
    const { length, acceleration, speed } = block;
    const brakingLimit =
      (cornerReach < totalReach ? cornerReach : totalReach) - block.endReach;
    if (currentSpeed === speed && brakingLimit >= speed * speed) {
      elapsedSeconds += length / speed;
    } else {
      const reachable = currentSpeed * currentSpeed + 2 * acceleration * length;
      const exitSquared = reachable < brakingLimit ? reachable : brakingLimit;
      const exitSpeed =
        exitSquared < speed * speed ? Math.sqrt(exitSquared) : speed;
      elapsedSeconds += calculateBlockSeconds(block, currentSpeed, exitSpeed);
      currentSpeed = exitSpeed;
    }
    executedCount++;
  }

  /** Queues a move with the direction and the speed of the last one. */
  function queueBlock(length: number): void {
    const block = blocks[queuedCount % capacity];
    block.length = length;
    block.acceleration = last.acceleration;
    block.speed = last.speed;
    totalReach += 2 * last.acceleration * length;
    block.endReach = totalReach;
    queuedCount++;
    if (queuedCount - executedCount === capacity) {
      executeBlock(blocks[executedCount % capacity]);
    }
  }

  function changeDirection(unitX: number, unitY: number, feed: number): void {
    const speed =
      Math.min(feed, limitByAxes(maxFeedMmPerMin, unitX, unitY)) / 60;
    let limitSquared = Math.min(speed, last.speed) ** 2;
    const turnX = unitX - last.unitX;
    const turnY = unitY - last.unitY;
    if (turnX !== 0 || turnY !== 0) {
      const turnLength = Math.sqrt(turnX * turnX + turnY * turnY);
      const junctionSquared = calculateJunctionSpeedSquared(
        unitX * last.unitX + unitY * last.unitY,
        limitByAxes(accelerationMmPerS2, turnX, turnY) * turnLength,
      );
      limitSquared = Math.min(limitSquared, junctionSquared);
    }
    addCorner(limitSquared);
    const acceleration = limitByAxes(accelerationMmPerS2, unitX, unitY);
    last = { unitX, unitY, acceleration, speed };
  }

  function moveTo(xUm: number, yUm: number, feedMmPerMin: number): void {
    const dx = Math.round(xUm / STEP_UM) - headXSteps;
    const dy = Math.round(yUm / STEP_UM) - headYSteps;
    const stepCount = Math.sqrt(dx * dx + dy * dy);
    if (stepCount > 0) {
      changeDirection(dx / stepCount, dy / stepCount, feedMmPerMin);
      queueBlock((stepCount * STEP_UM) / UM_PER_MM);
      headXSteps += dx;
      headYSteps += dy;
    }
  }

  function addStroke(stroke: Stroke): void {
    const { feedMmPerMin } = stroke;
    if (stroke.kind === 'path') {
      const { pointsUm } = stroke;
      moveTo(pointsUm[0], pointsUm[1], Infinity);
      for (let index = 2; index < pointsUm.length; index += 2) {
        moveTo(pointsUm[index], pointsUm[index + 1], feedMmPerMin);
      }
      return;
    }
    const { lengthsUm, powers } = stroke;
    const unitX = Math.sign(stroke.endXUm - stroke.startXUm);
    moveTo(stroke.startXUm, stroke.yUm, Infinity);
    let wasRapid: boolean | null = null;
    for (let index = 0, count = lengthsUm.length; index < count; index++) {
      const isRapid: boolean = powers[index] === RAPID;
      if (isRapid !== wasRapid) {
        changeDirection(unitX, 0, isRapid ? Infinity : feedMmPerMin);
        wasRapid = isRapid;
      }
      queueBlock(lengthsUm[index] / UM_PER_MM);
    }
    headXSteps = Math.round(stroke.endXUm / STEP_UM);
  }

  return {
    moveTo,
    addStroke,
    drainMove() {
      const hasMove = executedCount < queuedCount;
      if (hasMove) {
        executeBlock(blocks[executedCount % capacity]);
      }
      return hasMove;
    },
    getQueuedMoveCount: () => queuedCount,
    getExecutedMoveCount: () => executedCount,
    getElapsedSeconds: () => elapsedSeconds,
  };
}
