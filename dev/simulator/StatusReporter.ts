import { getActiveS, MM_PER_INCH } from './gcodeInterpreter';
import type { Hardware } from './Hardware';
import type { Machine } from './Machine';
import type { Point } from './options';
import type { SdJob } from './SdJob';

/** GRBL includes the work offset in one report out of this many, and after it changes. */
const OFFSET_INTERVAL = { idle: 10, busy: 30 };

export class StatusReporter {
  private readonly hardware: Hardware;
  private readonly machine: Machine;
  private reportsUntilOffset = 0;
  private reportedOffset = '';

  constructor(hardware: Hardware, machine: Machine) {
    this.hardware = hardware;
    this.machine = machine;
  }

  restartCadence(): void {
    this.reportsUntilOffset = 0;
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

  private takePeriodicFields(): string[] {
    const offset = this.formatPoint(this.machine.workCoordinateOffset);
    if (this.reportsUntilOffset > 0 && offset === this.reportedOffset) {
      this.reportsUntilOffset -= 1;
      return this.reportsUntilOffset === OFFSET_INTERVAL.idle - 2
        ? ['Ov:100,100,100']
        : [];
    }
    const isIdle =
      this.machine.state === 'Idle' || this.machine.state === 'Alarm';
    this.reportsUntilOffset =
      (isIdle ? OFFSET_INTERVAL.idle : OFFSET_INTERVAL.busy) - 1;
    this.reportedOffset = offset;
    return [`WCO:${offset}`];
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
