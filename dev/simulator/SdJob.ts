import type { JobFault } from './options';
import type { JobRecord } from './records';

export interface Client {
  sendLines(...lines: string[]): void;
}

export interface ScheduledJobFault {
  fault: JobFault;
  atPercent: number;
}

/** A file that is being run, from its run command to the end of its motion. */
export class SdJob {
  readonly record: JobRecord;
  /** The client that sent the run command. */
  readonly client: Client;
  isFileOpen = true;
  /** The firmware saw the end of the file, which a card error imitates. */
  hasReachedEnd = false;
  hasSkippedLine = false;
  lineNumber = 0;
  /** `Date.now` before which the card delivers no line. */
  stalledUntilMs = 0;
  private readonly text: string;
  private offset = 0;
  private scheduledFault: ScheduledJobFault | null;

  constructor(
    fileName: string,
    text: string,
    client: Client,
    scheduledFault: ScheduledJobFault | null,
  ) {
    this.record = { fileName, outcome: 'running', motionSeconds: 0 };
    this.text = text;
    this.client = client;
    this.scheduledFault = scheduledFault;
  }

  get readPercent(): number {
    return this.isFullyRead ? 100 : (100 * this.offset) / this.text.length;
  }

  get isFullyRead(): boolean {
    return this.offset >= this.text.length;
  }

  readLine(): string {
    const newlineIndex = this.text.indexOf('\n', this.offset);
    const endIndex = newlineIndex < 0 ? this.text.length : newlineIndex;
    const line = this.text.slice(this.offset, endIndex);
    this.offset = endIndex + 1;
    this.lineNumber += 1;
    return line;
  }

  /** Returns the scheduled fault, once, when reading has passed its position. */
  takeDueFault(): JobFault | null {
    if (
      !this.scheduledFault ||
      this.readPercent < this.scheduledFault.atPercent
    ) {
      return null;
    }
    const { fault } = this.scheduledFault;
    this.scheduledFault = null;
    return fault;
  }
}
