import { AppError } from '../errors/AppError';
import { createLineSplitter, parseLine, type LaserLine } from './lineParser';
import { REPLY_TIMEOUT_MS, runWithTimeout } from './timeouts';
import type { LaserAddress, LaserSocket, LaserTransport } from './transport';

const REALTIME_BYTES = {
  statusQuery: 0x3f,
  feedHold: 0x21,
  cycleStart: 0x7e,
  softReset: 0x18,
  resetFeedOverride: 0x90,
  resetPowerOverride: 0x99,
} as const;
export type RealtimeCommand = keyof typeof REALTIME_BYTES;

/** FluidNC answers a run command with this error when a reset ends the job. */
const INTERRUPTED_BY_RESET_ERROR = 113;

export interface ChannelListeners {
  onLine(line: LaserLine): void;
  /** The connection ended for a reason other than `close`. */
  onLoss(): void;
}

export interface CommandOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface CommandReply {
  /** The first error or alarm that arrived; null when every command was accepted. */
  refusal: { kind: 'error' | 'alarm'; number: number | null } | null;
  textLines: string[];
}

interface LineWaiter {
  isLast(line: LaserLine): boolean;
  resolve(line: LaserLine): void;
  reject(error: AppError): void;
}

/** One socket: pairs text commands with their replies, and sends real-time bytes ahead of them. */
export class Channel {
  private socket: LaserSocket | null = null;
  private isClosed = false;
  private readonly splitLines = createLineSplitter();
  private readonly waiters = new Set<LineWaiter>();
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly listeners: ChannelListeners) {}

  async open(
    transport: LaserTransport,
    address: LaserAddress,
    signal: AbortSignal,
  ): Promise<void> {
    this.socket = await transport.openSocket(
      address,
      {
        onData: chunk => this.handleChunk(chunk),
        onClose: () => this.handleLoss(),
      },
      signal,
    );
    if (this.isClosed) {
      this.socket.close();
    }
  }

  close(): void {
    this.isClosed = true;
    this.socket?.close();
    this.waiters.forEach(({ reject }) => reject(new AppError('laserNotFound')));
    this.waiters.clear();
  }

  sendRealtime(command: RealtimeCommand): void {
    this.socket?.write(Uint8Array.of(REALTIME_BYTES[command]));
  }

  /** Writes without waiting for a reply. LF only: CRLF would be acknowledged twice. */
  writeLines(lines: string[]): void {
    const text = lines.map(line => `${line}\n`).join('');
    this.socket?.write(Uint8Array.from(text, char => char.charCodeAt(0)));
  }

  /** Resolves with the first line for which `isLast` is true. */
  waitForLine(
    isLast: (line: LaserLine) => boolean,
    { timeoutMs = REPLY_TIMEOUT_MS, signal }: CommandOptions = {},
  ): Promise<LaserLine> {
    if (this.isClosed) {
      return Promise.reject(new AppError('laserNotFound'));
    }
    return runWithTimeout(
      { timeoutMs, errorCode: 'laserNotFound', signal },
      waitSignal =>
        new Promise((resolve, reject) => {
          const waiter: LineWaiter = { isLast, resolve, reject };
          this.waiters.add(waiter);
          waitSignal.addEventListener('abort', () => {
            this.waiters.delete(waiter);
            reject(new AppError('cancelled'));
          });
        }),
    );
  }

  /** Sends `commands` in one packet, once the earlier commands are answered. */
  sendCommands(
    commands: string[],
    options: CommandOptions = {},
  ): Promise<CommandReply> {
    const reply = this.queueTail.then(() => this.exchange(commands, options));
    this.queueTail = reply.catch(() => {});
    return reply;
  }

  /** For a reset that printed no banner: the command that it discarded is never answered. */
  abandonPendingCommand(): void {
    this.notifyWaiters([...this.waiters], { kind: 'banner' });
  }

  private async exchange(
    commands: string[],
    { timeoutMs, signal }: CommandOptions,
  ): Promise<CommandReply> {
    // A command that was queued before a Stop must not follow the reset.
    if (signal?.aborted) {
      throw new AppError('cancelled');
    }
    const reply: CommandReply = { refusal: null, textLines: [] };
    let unansweredCount = commands.length;
    // The wait ignores `signal`: an abandoned reply would be paired with the next command.
    const lastLine = this.waitForLine(
      line => {
        if (line.kind === 'text') {
          reply.textLines.push(line.text);
        }
        if (line.kind === 'error' || line.kind === 'alarm') {
          reply.refusal ??= { kind: line.kind, number: line.number };
        }
        if (line.kind === 'ok' || line.kind === 'error') {
          unansweredCount -= 1;
        }
        return unansweredCount === 0 || line.kind === 'banner';
      },
      { timeoutMs },
    );
    this.writeLines(commands);

    const { kind } = await lastLine.catch(error => {
      this.handleLoss();
      throw error;
    });
    if (kind === 'banner' && !reply.refusal) {
      throw new AppError('laserRestarted');
    }
    return reply;
  }

  private handleChunk(chunk: string): void {
    for (const line of this.splitLines(chunk).map(parseLine)) {
      const isResetEcho =
        line.kind === 'error' && line.number === INTERRUPTED_BY_RESET_ERROR;
      if (this.isClosed || isResetEcho) {
        continue;
      }
      // A wait that the listener starts is for a later line.
      const waiters = [...this.waiters];
      this.listeners.onLine(line);
      this.notifyWaiters(waiters, line);
    }
  }

  private notifyWaiters(waiters: LineWaiter[], line: LaserLine): void {
    for (const waiter of waiters) {
      if (waiter.isLast(line)) {
        this.waiters.delete(waiter);
        waiter.resolve(line);
      }
    }
  }

  private handleLoss(): void {
    if (!this.isClosed) {
      this.close();
      this.listeners.onLoss();
    }
  }
}
