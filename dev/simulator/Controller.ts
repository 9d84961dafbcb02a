import { executeCommand } from './commands';
import { interpretLine } from './gcodeInterpreter';
import { ERROR, GrblError } from './gcodeParser';
import type { Hardware } from './Hardware';
import { Machine } from './Machine';
import type { Client, ScheduledJobFault, SdJob } from './SdJob';
import { StatusReporter } from './StatusReporter';

const MAX_FILE_LINE_LENGTH = 254;
const CORRUPT_LINE = 'G1X?';
const ALARM = {
  hardLimit: 1,
  softLimit: 2,
  resetInMotion: 3,
  resetInHoming: 6,
  badJobLine: 17,
};

export interface ControllerHost {
  /** Reaches every connected client. */
  broadcast: Client;
  takeJobFault(): ScheduledJobFault | null;
  powerCycle(): void;
}

/** The firmware from one power-on to the next: routes lines and real-time bytes, and streams the SD job. */
export class Controller {
  readonly hardware: Hardware;
  readonly host: ControllerHost;
  readonly machine: Machine;
  readonly statusReporter: StatusReporter;
  job: SdJob | null = null;
  /** After a bad line in a file, grblHAL answers all G-code with this error until an empty line. */
  repeatedErrorCode: number | null = null;
  private isAwaitingReset = false;
  private queuedLines: Array<{ line: string; client: Client }> = [];

  constructor(hardware: Hardware, host: ControllerHost) {
    this.hardware = hardware;
    this.host = host;
    this.machine = new Machine(hardware);
    this.statusReporter = new StatusReporter(hardware, this.machine);
  }

  get hasPendingWork(): boolean {
    return (
      this.machine.canAdvance ||
      (this.job !== null && this.machine.isReadyForLine)
    );
  }

  /** Returns false when `character` is not a real-time command. */
  receiveRealtimeByte(character: string, client: Client): boolean {
    if (character === '?') {
      client.sendLines(...this.statusReporter.createReport(this.job));
    } else if (character === '!') {
      this.machine.holdFeed();
    } else if (character === '~') {
      this.machine.resumeCycle();
    } else if (character === '\x18') {
      this.reset();
    } else if (character === '\x85') {
      this.machine.cancelJog();
    } else {
      return character >= '\x80';
    }
    this.feedMachine();
    return true;
  }

  receiveLine(line: string, client: Client): void {
    const { job } = this;
    const { lineDuringJob, isJobEndedByLineInIdle } = this.hardware.family;
    const isQueued =
      lineDuringJob === 'queued' ||
      (lineDuringJob === 'ownSocketQueued' && client === job?.client);
    if (!job?.isFileOpen || isQueued) {
      this.queuedLines.push({ line, client });
    } else if (lineDuringJob !== 'dropped') {
      client.sendLines(lineDuringJob === 'error' ? 'error 120' : 'error:120');
      if (isJobEndedByLineInIdle && this.machine.state === 'Idle') {
        this.abandonFile();
      }
    }
    this.feedMachine();
  }

  advance(seconds: number): void {
    let remainingSeconds = seconds;
    this.feedMachine();
    while (remainingSeconds > 0 && this.machine.canAdvance) {
      const usedSeconds = this.machine.advance(remainingSeconds);
      remainingSeconds -= usedSeconds;
      if (this.job) {
        this.job.record.motionSeconds += usedSeconds;
      }
      this.feedMachine();
    }
  }

  /** Closes the file without a message. The planned moves still run. */
  abandonFile(): void {
    if (this.job?.isFileOpen) {
      this.job.isFileOpen = false;
      this.job.hasSkippedLine = true;
    }
  }

  raiseAlarm(code: number): void {
    this.halt();
    this.machine.isAlarmed = true;
    this.isAwaitingReset =
      this.hardware.family.isBlockedByLimitAlarm &&
      (code === ALARM.hardLimit || code === ALARM.softLimit);
    this.host.broadcast.sendLines(`ALARM:${code}`);
  }

  /** Ends all motion and the job at once. */
  halt(): void {
    if (this.job) {
      this.job.record.outcome = 'incomplete';
      this.job = null;
    }
    this.queuedLines = [];
    this.machine.discardMotion();
  }

  private reset(): void {
    const { family } = this.hardware;
    const { state } = this.machine;
    if (this.job?.isFileOpen && family.runReply === 'okAtEndOfFile') {
      this.job.client.sendLines('error:113');
    }
    if (
      state === 'Run' ||
      state === 'Jog' ||
      state === 'Hold:1' ||
      state === 'Home'
    ) {
      this.raiseAlarm(
        state === 'Home' ? ALARM.resetInHoming : ALARM.resetInMotion,
      );
    }
    this.halt();
    this.machine.resetModalState();
    this.machine.checkDoor();
    this.repeatedErrorCode = null;
    this.isAwaitingReset = false;
    this.statusReporter.resetPeriodicFields();
    this.host.broadcast.sendLines('', family.banner);
    if (this.machine.isAlarmed) {
      this.host.broadcast.sendLines("[MSG:'$H'|'$X' to unlock]");
      if (family.isUnlockedAfterReset) {
        this.machine.isAlarmed = false;
        this.host.broadcast.sendLines('[MSG:Caution: Unlocked]');
      }
    }
  }

  private feedMachine(): void {
    while (this.machine.isReadyForLine && !this.isAwaitingReset) {
      const { job } = this;
      if (job?.isFileOpen) {
        if (job.stalledUntilMs > 0 && Date.now() < job.stalledUntilMs) {
          return;
        }
        this.runNextFileLine(job);
        continue;
      }
      if (job && this.machine.isDrained) {
        this.endJob(job);
      }
      const queued = this.queuedLines.shift();
      if (!queued) {
        return;
      }
      executeCommand(this, queued.line, queued.client);
    }
  }

  private runNextFileLine(job: SdJob): void {
    if (job.isFullyRead) {
      this.closeFile(job);
      return;
    }
    const line = job.readLine();
    const fault = job.takeDueFault();
    const isTooLong = line.length > MAX_FILE_LINE_LENGTH;
    if (fault === 'powerCycle') {
      this.halt();
      this.host.powerCycle();
    } else if (fault === 'alarm') {
      this.raiseAlarm(ALARM.hardLimit);
    } else if (
      fault === 'cardError' ||
      (isTooLong && this.hardware.family.isLongLineEndOfFile)
    ) {
      job.hasSkippedLine = true;
      this.closeFile(job);
    } else if (isTooLong) {
      this.rejectFileLine(job, ERROR.lineTooLong);
    } else {
      this.executeFileLine(job, fault === 'badLine' ? CORRUPT_LINE : line);
    }
  }

  private executeFileLine(job: SdJob, line: string): void {
    try {
      const instruction = interpretLine(
        line,
        this.machine.modalState,
        this.hardware.options,
      );
      this.machine.executeInstruction(instruction, 'job', () => {});
    } catch (error) {
      if (!(error instanceof GrblError)) {
        throw error;
      }
      this.rejectFileLine(job, error.code);
    }
  }

  private rejectFileLine(job: SdJob, code: number): void {
    const { badLineReaction, isUnsupportedLineSkipped } = this.hardware.family;
    const { broadcast } = this.host;
    job.hasSkippedLine = true;
    if (badLineReaction === 'alarm') {
      broadcast.sendLines(
        `[MSG:ERR: ${code} (Bad GCode) in /sd/${job.record.fileName} at line ${job.lineNumber}]`,
      );
      this.raiseAlarm(ALARM.badJobLine);
      return;
    }
    broadcast.sendLines(`error:${code} in SD file at line ${job.lineNumber}`);
    job.isFileOpen = code === ERROR.unsupported && isUnsupportedLineSkipped;
    if (badLineReaction === 'closeAndRepeatError') {
      broadcast.sendLines(`error:${code}`);
      this.repeatedErrorCode = code;
    }
  }

  private closeFile(job: SdJob): void {
    const { runReply, endMessage, isProgressKeptUntilIdle } =
      this.hardware.family;
    job.isFileOpen = false;
    job.hasReachedEnd = true;
    if (runReply === 'okAtEndOfFile') {
      job.client.sendLines('ok');
    }
    if (endMessage && !isProgressKeptUntilIdle) {
      this.host.broadcast.sendLines(endMessage);
    }
  }

  private endJob(job: SdJob): void {
    const { endMessage, isProgressKeptUntilIdle } = this.hardware.family;
    job.record.outcome = job.hasSkippedLine ? 'incomplete' : 'completed';
    this.job = null;
    if (endMessage && isProgressKeptUntilIdle && job.hasReachedEnd) {
      this.host.broadcast.sendLines(endMessage);
    }
  }
}
