import { getActiveS, MM_PER_INCH } from './gcodeInterpreter';
import type { Hardware } from './Hardware';
import type { Machine } from './Machine';
import type { Point } from './options';
import type { SdJob } from './SdJob';

/** GRBL includes each of these fields in one report out of this many, and after it changes. */
const IDLE_INTERVAL = { WCO: 10, Ov: 10 };
const BUSY_INTERVAL = { WCO: 30, Ov: 20 };

export class StatusReporter {
  private readonly hardware: Hardware;
  private readonly machine: Machine;
  private readonly periodicFields = new Map<
    string,
    { value: string; remainingReportCount: number }
  >();

  constructor(hardware: Hardware, machine: Machine) {
    this.hardware = hardware;
    this.machine = machine;
  }

  resetPeriodicFields(): void {
    this.periodicFields.clear();
  }

  /** Puts the overrides in the next report, so that a client knows the time scale from the start. */
  announceOverrides(): void {
    this.periodicFields.delete('Ov');
  }

  /** Returns the lines that answer `?`. */
  createReport(job: SdJob | null): string[] {
    const { state, planner, modalState } = this.machine;
    const { hasUnknownOutput } = this.hardware.options;
    const feed = (planner.speedMmPerS * 60) / this.getMmPerUnit();
    const fields = [
      state,
      this.formatPositionField(),
      `FS:${Math.round(feed)},${
        planner.currentBlock?.move.s ?? getActiveS(modalState)
      }`,
      ...this.takePeriodicFields(),
      ...(hasUnknownOutput ? ['Pn:P', '', 'Temp:41.5,x'] : []),
      ...this.formatCardFields(job),
    ];
    const report = `<${fields.join('|')}>`;
    return hasUnknownOutput
      ? ['[MSG:INFO: Heap 91234]', '', 'wifi rssi -52', report]
      : [report];
  }

  formatPoint({ x, y }: Point): string {
    const decimalCount = this.hardware.options.isReportedInInches ? 4 : 3;
    return [x, y, 0]
      .map(valueMm => (valueMm / this.getMmPerUnit()).toFixed(decimalCount))
      .join(',');
  }

  private getMmPerUnit(): number {
    return this.hardware.options.isReportedInInches ? MM_PER_INCH : 1;
  }

  private formatPositionField(): string {
    const { x, y } = this.machine.planner.machinePosition;
    const offset = this.machine.workCoordinateOffset;
    return this.hardware.options.isMachinePositionReported
      ? `MPos:${this.formatPoint({ x, y })}`
      : `WPos:${this.formatPoint({ x: x - offset.x, y: y - offset.y })}`;
  }

  /** The time scale shows as the feed override, which is how a real laser says that it runs fast. */
  private takePeriodicFields(): string[] {
    const { state, workCoordinateOffset } = this.machine;
    const interval =
      state === 'Idle' || state === 'Alarm' ? IDLE_INTERVAL : BUSY_INTERVAL;
    const feedOverridePercent =
      Math.round(100 * this.hardware.options.timeScale) || 100;
    return [
      ...this.takeFieldIfDue(
        'WCO',
        this.formatPoint(workCoordinateOffset),
        interval.WCO,
      ),
      ...this.takeFieldIfDue(
        'Ov',
        `${feedOverridePercent},100,100`,
        interval.Ov,
      ),
    ];
  }

  private takeFieldIfDue(
    name: string,
    value: string,
    interval: number,
  ): string[] {
    const last = this.periodicFields.get(name);
    if (last?.value === value && last.remainingReportCount > 0) {
      last.remainingReportCount -= 1;
      return [];
    }
    this.periodicFields.set(name, {
      value,
      remainingReportCount: interval - 1,
    });
    return [`${name}:${value}`];
  }

  private formatCardFields(job: SdJob | null): string[] {
    const { formatProgress, isProgressKeptUntilIdle, cardStateField } =
      this.hardware.family;
    if (
      job &&
      (job.isFileOpen || (job.hasReachedEnd && isProgressKeptUntilIdle))
    ) {
      return [formatProgress(job.readPercent, job.record.fileName)];
    }
    return cardStateField ? [cardStateField] : [];
  }
}
