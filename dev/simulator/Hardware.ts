import { FAMILIES, type Family } from './families';
import { DEFAULT_OPTIONS, type LaserOptions, type Point } from './options';
import { createRecords } from './records';
import { SdCard } from './SdCard';

const COLLISION_TOLERANCE_MM = 0.01;

/** What survives a power cycle: the stored settings, the card and the head's true position. */
export class Hardware {
  readonly options: LaserOptions;
  readonly card = new SdCard();
  readonly records = createRecords();
  /** In mm from the bed's front-left corner. The firmware cannot read it. */
  headPosition: Point;
  isDoorOpen = false;
  /** Stays zero unless the family stores `G92`. */
  storedG92Offset: Point = { x: 0, y: 0 };

  constructor(options: Partial<LaserOptions>) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
    this.headPosition = this.options.initialHeadPosition;
  }

  get family(): Family {
    return FAMILIES[this.options.family];
  }

  get plannerBlockCount(): number {
    return this.options.plannerBlockCount ?? this.family.plannerBlockCount;
  }

  get fullPowerS(): number {
    const { fullPowerS, maxS } = this.options;
    return (this.family.hasFullPowerSetting ? fullPowerS : null) ?? maxS;
  }

  /** Returns where a motor displacement takes the head, ignoring the ends of the axes. */
  projectHead(deltaX: number, deltaY: number): Point {
    return {
      x: this.headPosition.x + (this.options.isXReversed ? -deltaX : deltaX),
      y: this.headPosition.y + (this.options.isYReversed ? -deltaY : deltaY),
    };
  }

  /** At the end of an axis the head stops and the motor loses steps. */
  driveHead(deltaX: number, deltaY: number): void {
    const { x, y } = this.projectHead(deltaX, deltaY);
    this.headPosition = {
      x: Math.min(Math.max(x, 0), this.options.bedWidthMm),
      y: Math.min(Math.max(y, 0), this.options.bedHeightMm),
    };
    const lostMm =
      Math.abs(x - this.headPosition.x) + Math.abs(y - this.headPosition.y);
    if (lostMm > COLLISION_TOLERANCE_MM) {
      this.records.collisionCount += 1;
    }
  }
}
