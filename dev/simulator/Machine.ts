import {
  createModalState,
  getActiveS,
  ORIGIN,
  type Instruction,
  type ModalState,
} from './gcodeInterpreter';
import type { Hardware } from './Hardware';
import type { Point } from './options';
import { Planner } from './Planner';
import type { MoveSource } from './records';

export type MachineState =
  | 'Idle'
  | 'Run'
  | 'Jog'
  | 'Home'
  | 'Hold:0'
  | 'Hold:1'
  | 'Door:1'
  | 'Alarm';

const HOMING_SPEED_MM_PER_S = 50;
const HOMING_LOCATE_SECONDS = 1;

interface PendingLine {
  instruction: Instruction;
  source: MoveSource;
  isApplied: boolean;
  nextMoveIndex: number;
  onDone(): void;
}

/** Executes instructions in order, and holds the state that the status report shows. */
export class Machine {
  readonly planner: Planner;
  modalState: ModalState;
  isAlarmed: boolean;
  isHomed = false;
  private readonly hardware: Hardware;
  private pendingLine: PendingLine | null = null;
  /** A dwell or a homing cycle. */
  private wait: {
    remainingSeconds: number;
    isHoming: boolean;
    onDone(): void;
  } | null = null;
  private hold: { settledAtMs: number } | null = null;
  private isCancellingJog = false;

  constructor(hardware: Hardware) {
    this.hardware = hardware;
    this.planner = new Planner(hardware);
    this.modalState = createModalState(ORIGIN, hardware.storedG92Offset);
    this.isAlarmed = hardware.options.isLockedAtPowerOn;
  }

  get state(): MachineState {
    if (this.wait?.isHoming) {
      return 'Home';
    }
    if (this.isAlarmed) {
      return 'Alarm';
    }
    if (this.hold) {
      const isSettled =
        this.planner.speedMmPerS === 0 && Date.now() >= this.hold.settledAtMs;
      if (!isSettled) {
        return 'Hold:1';
      }
      return this.hardware.isDoorOpen ? 'Door:1' : 'Hold:0';
    }
    if (this.planner.isEmpty) {
      return 'Idle';
    }
    return this.planner.currentBlock?.source === 'jog' ? 'Jog' : 'Run';
  }

  get isReadyForLine(): boolean {
    return (
      !this.pendingLine && !this.wait && !this.hold && !this.isCancellingJog
    );
  }

  get isDrained(): boolean {
    return this.planner.isEmpty && !this.pendingLine && !this.wait;
  }

  get canAdvance(): boolean {
    return this.hold ? this.planner.speedMmPerS > 0 : !this.isDrained;
  }

  get workCoordinateOffset(): Point {
    const { workOffset } = this.hardware.options;
    const { g92Offset } = this.modalState;
    return { x: workOffset.x + g92Offset.x, y: workOffset.y + g92Offset.y };
  }

  get isBeamOn(): boolean {
    const block = this.planner.currentBlock;
    if (block && this.canAdvance) {
      return block.move.s > 0;
    }
    const { spindle, motion } = this.modalState;
    const isBlankedWhenStill =
      this.hardware.options.isLaserModeOn &&
      (spindle === 'M4' || motion === 'G0' || this.hold !== null);
    return (
      !isBlankedWhenStill && (block?.move.s ?? getActiveS(this.modalState)) > 0
    );
  }

  /** `onDone` runs once the planner has taken the whole line, which is when GRBL answers `ok`. */
  executeInstruction(
    instruction: Instruction,
    source: MoveSource,
    onDone: () => void,
  ): void {
    this.pendingLine = {
      instruction,
      source,
      isApplied: false,
      nextMoveIndex: 0,
      onDone,
    };
    this.continuePendingLine();
  }

  /** Runs to the next event, `maxSeconds` at most. Returns the seconds used. Needs `canAdvance`. */
  advance(maxSeconds: number): number {
    const seconds = this.wait
      ? this.advanceWait(this.wait, maxSeconds)
      : this.planner.runPhase(
          maxSeconds,
          this.hold !== null || this.isCancellingJog,
        );
    if (this.planner.speedMmPerS === 0) {
      if (this.isCancellingJog) {
        this.discardMotion();
      }
      this.recordStationaryBurn();
    }
    this.continuePendingLine();
    return seconds;
  }

  holdFeed(): void {
    const { state } = this;
    if (state === 'Jog') {
      this.cancelJog();
    } else if (state === 'Idle' || state === 'Run') {
      const delayMs = state === 'Run' ? this.hardware.options.holdDelayMs : 0;
      this.hold = { settledAtMs: Date.now() + delayMs };
    }
  }

  checkDoor(): void {
    if (this.hardware.isDoorOpen) {
      this.holdFeed();
    }
  }

  resumeCycle(): void {
    if (this.state === 'Hold:0') {
      this.hold = null;
      this.continuePendingLine();
    }
  }

  cancelJog(): void {
    if (this.state !== 'Jog') {
      return;
    }
    this.isCancellingJog = true;
    this.pendingLine?.onDone();
    this.pendingLine = null;
    if (this.planner.speedMmPerS === 0) {
      this.discardMotion();
    }
  }

  /** Stops at once and drops all pending work. The modal state stays, `M4` included. */
  discardMotion(): void {
    this.planner.abortMotion();
    this.pendingLine = null;
    this.wait = null;
    this.hold = null;
    this.isCancellingJog = false;
    this.modalState = {
      ...this.modalState,
      position: this.planner.machinePosition,
    };
  }

  resetModalState(): void {
    this.modalState = createModalState(
      this.modalState.position,
      this.hardware.storedG92Offset,
    );
  }

  startHoming(onDone: () => void): void {
    const { homingCorner, bedWidthMm, bedHeightMm } = this.hardware.options;
    const corner = {
      x: homingCorner?.endsWith('Right') ? bedWidthMm : 0,
      y: homingCorner?.startsWith('rear') ? bedHeightMm : 0,
    };
    const { x, y } = this.hardware.headPosition;
    this.wait = {
      remainingSeconds:
        HOMING_LOCATE_SECONDS +
        Math.hypot(corner.x - x, corner.y - y) / HOMING_SPEED_MM_PER_S,
      isHoming: true,
      onDone: () => {
        this.hardware.headPosition = corner;
        this.planner.setMachinePosition(ORIGIN);
        this.modalState = { ...this.modalState, position: ORIGIN };
        this.isAlarmed = false;
        this.isHomed = true;
        onDone();
      },
    };
  }

  private advanceWait(
    wait: NonNullable<Machine['wait']>,
    maxSeconds: number,
  ): number {
    const seconds = Math.min(wait.remainingSeconds, maxSeconds);
    wait.remainingSeconds -= seconds;
    if (wait.remainingSeconds <= 0) {
      this.wait = null;
      wait.onDone();
    }
    return seconds;
  }

  private continuePendingLine(): void {
    const line = this.pendingLine;
    if (!line || this.hold) {
      return;
    }
    const { state, moves, isSynchronous, dwellSeconds, workOffset } =
      line.instruction;
    if (!line.isApplied) {
      if (isSynchronous && !this.planner.isEmpty) {
        return;
      }
      line.isApplied = true;
      this.modalState = state;
      if (this.hardware.family.isG92Stored) {
        this.hardware.storedG92Offset = state.g92Offset;
      }
      this.hardware.options.workOffset =
        workOffset ?? this.hardware.options.workOffset;
    }
    while (line.nextMoveIndex < moves.length) {
      if (this.planner.isFull) {
        return;
      }
      this.planner.addMove(moves[line.nextMoveIndex], line.source);
      line.nextMoveIndex += 1;
    }
    this.pendingLine = null;
    this.recordStationaryBurn();
    if (dwellSeconds > 0) {
      this.wait = {
        remainingSeconds: dwellSeconds,
        isHoming: false,
        onDone: line.onDone,
      };
    } else {
      line.onDone();
    }
  }

  private recordStationaryBurn(): void {
    const isStill = this.planner.isEmpty || !this.canAdvance;
    if (isStill && this.isBeamOn) {
      this.hardware.records.stationaryBurns.push(this.planner.headPosition);
    }
  }
}
