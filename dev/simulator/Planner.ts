import { ORIGIN, type Move } from './gcodeInterpreter';
import type { Hardware } from './Hardware';
import type { Point } from './options';
import type { MoveSource } from './records';

/** GRBL's default `$11`. */
const JUNCTION_DEVIATION_MM = 0.01;
const EPSILON_MM = 1e-7;

/** Speeds are in mm/s, in machine coordinates. */
interface Block {
  move: Move;
  source: MoveSource;
  unitX: number;
  unitY: number;
  remainingMm: number;
  nominalSpeed: number;
  acceleration: number;
  junctionSpeedSquared: number;
  /** The most that still lets the head stop at the end of the queue. */
  entrySpeedSquared: number;
}

/** GRBL's look-ahead queue and the motors that execute it with trapezoidal speed profiles. */
export class Planner {
  speedMmPerS = 0;
  private readonly hardware: Hardware;
  private blocks: Block[] = [];
  /** Where the first block started, in machine coordinates. */
  private start = ORIGIN;
  private traveledMm = 0;

  constructor(hardware: Hardware) {
    this.hardware = hardware;
  }

  get isEmpty(): boolean {
    return this.blocks.length === 0;
  }

  /** GRBL's ring buffer keeps one of its blocks free. */
  get isFull(): boolean {
    return this.blocks.length >= this.hardware.plannerBlockCount - 1;
  }

  get currentBlock(): { move: Move; source: MoveSource } | undefined {
    return this.blocks[0];
  }

  get machinePosition(): Point {
    const [deltaX, deltaY] = this.getDisplacement();
    return { x: this.start.x + deltaX, y: this.start.y + deltaY };
  }

  get headPosition(): Point {
    return this.hardware.projectHead(...this.getDisplacement());
  }

  setMachinePosition(position: Point): void {
    this.start = position;
  }

  addMove(move: Move, source: MoveSource): void {
    const last = this.blocks.at(-1);
    const from = last?.move.target ?? this.start;
    const deltaX = move.target.x - from.x;
    const deltaY = move.target.y - from.y;
    const lengthMm = Math.sqrt(deltaX ** 2 + deltaY ** 2);
    if (lengthMm < EPSILON_MM) {
      return;
    }
    const { maxFeedMmPerMin, accelerationMmPerS2 } = this.hardware.options;
    const unitX = deltaX / lengthMm;
    const unitY = deltaY / lengthMm;
    const block: Block = {
      move,
      source,
      unitX,
      unitY,
      remainingMm: lengthMm,
      nominalSpeed:
        Math.min(
          move.feedMmPerMin,
          limitByAxes(maxFeedMmPerMin, unitX, unitY),
        ) / 60,
      acceleration: limitByAxes(accelerationMmPerS2, unitX, unitY),
      junctionSpeedSquared: 0,
      entrySpeedSquared: 0,
    };
    if (last) {
      block.junctionSpeedSquared = calculateJunctionSpeedSquared(
        last,
        block,
        accelerationMmPerS2,
      );
    }
    this.blocks.push(block);
    this.updateEntrySpeeds();
  }

  /** Runs the first block until its acceleration changes, `maxSeconds` at most. Returns the seconds used. */
  runPhase(maxSeconds: number, isBraking: boolean): number {
    const block = this.blocks[0];
    const startSpeed = this.speedMmPerS;
    const [distanceMm, endSpeed] = isBraking
      ? this.planBraking(block)
      : this.planPhase(block);
    const phaseSeconds = (2 * distanceMm) / (startSpeed + endSpeed);
    const isPartial = phaseSeconds > maxSeconds;
    const seconds = isPartial ? maxSeconds : phaseSeconds;
    this.speedMmPerS = isPartial
      ? startSpeed + ((endSpeed - startSpeed) * seconds) / phaseSeconds
      : endSpeed;
    const stepMm = isPartial
      ? ((startSpeed + this.speedMmPerS) / 2) * seconds
      : distanceMm;
    this.traveledMm += stepMm;
    block.remainingMm -= stepMm;
    if (block.remainingMm < EPSILON_MM) {
      this.endBlock(block, block.move.target);
    }
    return seconds;
  }

  /** Stops at once, wherever the head is, and discards the queue. */
  abortMotion(): void {
    if (this.traveledMm > 0) {
      this.endBlock(this.blocks[0], this.machinePosition);
    }
    this.blocks = [];
    this.speedMmPerS = 0;
  }

  private getDisplacement(): [number, number] {
    const { unitX = 0, unitY = 0 } = this.blocks[0] ?? {};
    return [unitX * this.traveledMm, unitY * this.traveledMm];
  }

  private updateEntrySpeeds(): void {
    let exitSpeedSquared = 0;
    for (let index = this.blocks.length - 1; index > 0; index -= 1) {
      const block = this.blocks[index];
      const entrySpeedSquared = Math.min(
        block.junctionSpeedSquared,
        exitSpeedSquared + 2 * block.acceleration * block.remainingMm,
      );
      if (entrySpeedSquared === block.entrySpeedSquared) {
        return;
      }
      block.entrySpeedSquared = entrySpeedSquared;
      exitSpeedSquared = entrySpeedSquared;
    }
  }

  /** Returns the length and the end speed of the next acceleration, cruise or deceleration. */
  private planPhase({
    remainingMm,
    acceleration,
    nominalSpeed,
  }: Block): [number, number] {
    const speed = this.speedMmPerS;
    const exitSquared = this.blocks[1]?.entrySpeedSquared ?? 0;
    const slackMm =
      remainingMm - (speed ** 2 - exitSquared) / (2 * acceleration);
    if (slackMm < EPSILON_MM && speed > 0) {
      return [remainingMm, Math.sqrt(exitSquared)];
    }
    const rampMm = (nominalSpeed ** 2 - speed ** 2) / (2 * acceleration);
    if (rampMm < EPSILON_MM && speed > 0) {
      return [Math.min(slackMm, remainingMm), speed];
    }
    const distanceMm = Math.min(rampMm, slackMm / 2, remainingMm);
    return [distanceMm, Math.sqrt(speed ** 2 + 2 * acceleration * distanceMm)];
  }

  private planBraking({ remainingMm, acceleration }: Block): [number, number] {
    const brakingMm = this.speedMmPerS ** 2 / (2 * acceleration);
    return brakingMm <= remainingMm
      ? [brakingMm, 0]
      : [remainingMm, Math.sqrt(2 * acceleration * (brakingMm - remainingMm))];
  }

  private endBlock({ move, source, nominalSpeed }: Block, end: Point): void {
    const { hardware } = this;
    const from = hardware.headPosition;
    hardware.driveHead(end.x - this.start.x, end.y - this.start.y);
    const segment = {
      from,
      to: hardware.headPosition,
      powerPercent: Math.min((100 * move.s) / hardware.fullPowerS, 100),
      feedMmPerMin: Math.round(nominalSpeed * 60),
      source,
    };
    if (move.s > 0) {
      hardware.records.burnSegments.push(segment);
    }
    if (source !== 'job') {
      hardware.records.movesOutsideJob.push(segment);
    }
    this.start = end;
    this.traveledMm = 0;
    this.blocks.shift();
    if (this.isEmpty) {
      this.speedMmPerS = 0;
    }
  }
}

/** Returns the greatest magnitude along a unit vector at which no axis exceeds `axisLimit`. */
function limitByAxes(axisLimit: number, unitX: number, unitY: number): number {
  return axisLimit / Math.max(Math.abs(unitX), Math.abs(unitY));
}

function calculateJunctionSpeedSquared(
  previous: Block,
  next: Block,
  axisAcceleration: number,
): number {
  const nominalSquared =
    Math.min(previous.nominalSpeed, next.nominalSpeed) ** 2;
  const cosine = -(previous.unitX * next.unitX + previous.unitY * next.unitY);
  if (Math.abs(cosine) > 0.999999) {
    return cosine > 0 ? 0 : nominalSquared;
  }
  const turnX = next.unitX - previous.unitX;
  const turnY = next.unitY - previous.unitY;
  const turn = Math.hypot(turnX, turnY);
  const acceleration = limitByAxes(
    axisAcceleration,
    turnX / turn,
    turnY / turn,
  );
  const halfAngleSine = Math.sqrt((1 - cosine) / 2);
  return Math.min(
    nominalSquared,
    (acceleration * JUNCTION_DEVIATION_MM * halfAngleSine) /
      (1 - halfAngleSine),
  );
}
