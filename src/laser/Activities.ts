import { AppError } from '../errors/AppError';
import type { LaserActivity } from './laserState';

const MOVING_ACTIVITIES: Array<LaserActivity | null> = [
  'homing',
  'jogging',
  'framing',
  'testing',
];

interface RunningTask {
  activity: LaserActivity;
  /** Differs from `activity` during a step such as the homing before a frame. */
  step: LaserActivity;
  controller: AbortController;
  abortError: AppError | null;
}

/** Lets one procedure at a time talk to the laser. Only Stop interrupts it. */
export class Activities {
  private task: RunningTask | null = null;
  private stopPromise: Promise<void> | null = null;

  constructor(
    private readonly onChange: (activity: LaserActivity | null) => void,
  ) {}

  get current(): LaserActivity | null {
    return this.stopPromise ? 'stopping' : this.task?.step ?? null;
  }

  get isStopping(): boolean {
    return this.stopPromise !== null;
  }

  get isMoving(): boolean {
    return MOVING_ACTIVITIES.includes(this.current);
  }

  /** Throws `cancelled` for a repeat of the running activity, as from a double tap, and `laserBusy` for another. */
  assertAvailable(activity: LaserActivity): void {
    if (this.task || this.stopPromise) {
      const isRepeat = this.task?.activity === activity;
      throw new AppError(isRepeat ? 'cancelled' : 'laserBusy');
    }
  }

  /** The task starts in the `checking` step, since nothing moves until the laser has been checked. */
  async run<Result>(
    activity: LaserActivity,
    runTask: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    this.assertAvailable(activity);
    const task: RunningTask = {
      activity,
      step: 'checking',
      controller: new AbortController(),
      abortError: null,
    };
    this.task = task;
    this.onChange(this.current);
    try {
      return await runTask(task.controller.signal);
    } catch (error) {
      throw task.abortError ?? error;
    } finally {
      this.task = null;
      this.onChange(this.current);
    }
  }

  setStep(step: LaserActivity): void {
    if (this.task) {
      this.task.step = step;
      this.onChange(this.current);
    }
  }

  /** The running task rejects with `error`. */
  abortCurrent(error: AppError): void {
    if (this.task) {
      this.task.abortError ??= error;
      this.task.controller.abort();
    }
  }

  runStop(runSequence: () => Promise<void>): Promise<void> {
    if (!this.stopPromise) {
      this.abortCurrent(new AppError('cancelled'));
      this.stopPromise = runSequence().finally(() => {
        this.stopPromise = null;
        this.onChange(this.current);
      });
      this.onChange(this.current);
    }
    return this.stopPromise;
  }
}
