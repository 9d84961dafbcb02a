import type { LaserFirmware } from '../../schemas/laserFirmware';
import type { LaserProfile } from '../../schemas/laserProfile';
import { throwIfAborted } from '../engine/task';
import { AppError, hasErrorCode } from '../errors/AppError';
import { findListedByteCount } from './cardListing';
import { Channel, type CommandOptions, type CommandReply } from './Channel';
import { FIRMWARE_FAMILIES, type FirmwareFamily } from './families';
import { describeFirmwareCode } from './firmwareCodes';
import { LaserHttp, type UploadFile, type UploadOptions } from './LaserHttp';
import {
  MAX_WORK_OFFSET_REPORT_COUNT,
  resolveStatus,
  type LaserStatus,
} from './laserStatus';
import type { LaserLine } from './lineParser';
import { runWithTimeout, waitForDuration } from './timeouts';
import type { LaserTransport } from './transport';

const BANNER_TIMEOUT_MS = 2000;
/** The list command mounts the card and walks every directory on it. */
const LIST_TIMEOUT_MS = 20000;
const FAST_POLL_INTERVAL_MS = 100;

export type Endpoint = Pick<LaserProfile, 'host' | 'port' | 'tcpPort'>;

export interface LinkOptions {
  transport: LaserTransport;
  getFirmware(): LaserFirmware | null;
  onStatus(status: LaserStatus): void;
  /** Receives the lines other than status reports. */
  onLine(line: LaserLine): void;
  onLoss(): void;
}

/** One connection to a laser, in the terms of its firmware family. It is never reopened. */
export class LaserLink {
  readonly http: LaserHttp;
  private readonly channel: Channel;
  private status: LaserStatus | null = null;

  constructor(
    private readonly endpoint: Endpoint,
    private readonly options: LinkOptions,
  ) {
    const { host, port } = endpoint;
    this.http = new LaserHttp(options.transport, { host, port });
    this.channel = new Channel({
      onLine: line => this.handleLine(line),
      onLoss: options.onLoss,
    });
  }

  get family(): FirmwareFamily {
    return FIRMWARE_FAMILIES[this.options.getFirmware()?.familyId ?? 'unknown'];
  }

  /** Resolves once the laser has answered `?`, which is safe to send in any state. */
  async open(signal: AbortSignal): Promise<void> {
    const { host, tcpPort: port } = this.endpoint;
    try {
      await this.channel.open(this.options.transport, { host, port }, signal);
      await this.getStatus(signal);
    } catch (cause) {
      this.close();
      throw new AppError('laserNotFound', { host, port }, { cause });
    }
  }

  close(): void {
    this.channel.close();
  }

  requestStatus(): void {
    this.channel.sendRealtime('statusQuery');
  }

  async getStatus(signal?: AbortSignal): Promise<LaserStatus> {
    const reply = this.channel.waitForLine(({ kind }) => kind === 'status', {
      signal,
    });
    this.requestStatus();
    await reply;
    return this.status as LaserStatus;
  }

  /** Discards the cached work offset, then polls until the laser reports it, if it ever does. */
  async getStatusWithOffset(signal?: AbortSignal): Promise<LaserStatus> {
    this.status &&= { ...this.status, workOffset: null };
    for (let queryCount = 1; ; queryCount++) {
      const status = await this.getStatus(signal);
      if (status.workOffset || queryCount === MAX_WORK_OFFSET_REPORT_COUNT) {
        return status;
      }
    }
  }

  /** Polls quickly until `isExpected` holds. Resolves null on a timeout. */
  async waitForStatus(
    isExpected: (status: LaserStatus) => boolean,
    { timeoutMs, signal }: { timeoutMs: number; signal?: AbortSignal },
  ): Promise<LaserStatus | null> {
    const errorCode = 'statusTimeout';
    return runWithTimeout(
      { timeoutMs, errorCode, signal },
      async waitSignal => {
        let status = await this.getStatus(waitSignal);
        while (!isExpected(status)) {
          await waitForDuration(FAST_POLL_INTERVAL_MS);
          throwIfAborted(waitSignal);
          status = await this.getStatus(waitSignal);
        }
        return status;
      },
    ).catch(error =>
      hasErrorCode(error, errorCode) ? null : Promise.reject(error),
    );
  }

  /** Sends `commands` in one packet. Throws the first error or alarm that they cause. */
  async sendCommands(
    commands: string[],
    options: CommandOptions,
  ): Promise<void> {
    const { refusal } = await this.exchangeText(commands, options);
    throwIfAborted(options.signal);
    if (refusal) {
      const { kind, number } = refusal;
      const { code, details } = describeFirmwareCode(kind, number, this.family);
      throw new AppError(code, details);
    }
  }

  /** Sends a command that the firmware may not know. Returns no lines when it is refused. */
  async sendQuery(
    command: string,
    signal?: AbortSignal,
    timeoutMs?: number,
  ): Promise<string[]> {
    const reply = await this.exchangeText([command], { signal, timeoutMs });
    return reply.refusal ? [] : reply.textLines;
  }

  /** Resolves only when the card holds the file at its full size. */
  async uploadFile(file: UploadFile, options: UploadOptions): Promise<void> {
    this.assertNoSdJob();
    const { fileName, byteCount } = file;
    const { status, fileSizes } = await this.http.sendFile(file, options);
    // grblHAL reports "ok" for a file that did not fit.
    if (status.toLowerCase() !== 'ok' || !fileSizes.has(fileName)) {
      throw new AppError('uploadRejected', { fileName, status });
    }

    let size = fileSizes.get(fileName);
    if (size?.toleranceByteCount !== 0) {
      await this.getStatus(options.signal);
      const lines = await this.sendQuery(
        this.family.listCommand,
        options.signal,
        LIST_TIMEOUT_MS,
      );
      const listedByteCount = findListedByteCount(lines, fileName);
      if (listedByteCount !== null) {
        size = { byteCount: listedByteCount, toleranceByteCount: 0 };
      }
    }
    if (
      !size ||
      Math.abs(size.byteCount - byteCount) > size.toleranceByteCount
    ) {
      throw new AppError('uploadIncomplete', { fileName, byteCount });
    }
  }

  /** Awaits no reply: the families send `ok` at once, at the end of the file, or never. */
  runFile(fileName: string): void {
    this.assertNoSdJob();
    // An override left by the laser's own screen would change the burn.
    this.channel.sendRealtime('resetFeedOverride');
    this.channel.sendRealtime('resetPowerOverride');
    this.channel.writeLines([`${this.family.runCommand}/${fileName}`]);
  }

  holdJob(): void {
    this.channel.sendRealtime('feedHold');
  }

  resumeJob(): void {
    this.channel.sendRealtime('cycleStart');
  }

  /**
   * Waits for the banner, because a line sent before it is discarded. Resolves false without one, which
   * is no failure: FluidNC's can be configured away.
   */
  async resetController(): Promise<boolean> {
    const banner = this.channel.waitForLine(({ kind }) => kind === 'banner', {
      timeoutMs: BANNER_TIMEOUT_MS,
    });
    this.channel.sendRealtime('softReset');
    try {
      await banner;
      return true;
    } catch {
      this.channel.abandonPendingCommand();
      return false;
    }
  }

  private async exchangeText(
    commands: string[],
    options: CommandOptions,
  ): Promise<CommandReply> {
    this.assertNoSdJob();
    return this.channel.sendCommands(commands, options);
  }

  /** A text line or an upload during a job can end it, corrupt it or run after it. */
  private assertNoSdJob(): void {
    if (this.status?.sdJob) {
      throw new AppError('laserBusy');
    }
  }

  private handleLine(line: LaserLine): void {
    if (line.kind === 'status') {
      const reportsInches = this.options.getFirmware()?.reportsInches ?? false;
      this.status = resolveStatus(line.report, this.status, reportsInches);
      this.options.onStatus(this.status);
    } else if (this.status) {
      // Some families greet a new connection with the banner, which then means no reset.
      this.options.onLine(line);
    }
  }
}
