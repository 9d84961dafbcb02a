import type { SocketListeners } from '../../src/laser/transport';
import type { LaserOptions } from './options';
import type { Client } from './SdJob';

/** The laser's end of one TCP connection: buffers both directions, and shapes the output into packets. */
export class Connection implements Client {
  /** Received, and not yet read by the firmware. */
  unreadText = '';
  /** The part of a line that has been read so far. */
  partialLine = '';
  /** grblHAL: whether `/command` was requested over HTTP while this connection was open. */
  hasSeenHttpCommand = false;
  private readonly listeners: SocketListeners;
  private readonly options: LaserOptions;
  private unsentText = '';
  private isFlushScheduled = false;
  private isPaused = false;
  private isClosed = false;

  constructor(listeners: SocketListeners, options: LaserOptions) {
    this.listeners = listeners;
    this.options = options;
  }

  sendLines(...lines: string[]): void {
    this.unsentText += lines.map(line => `${line}\r\n`).join('');
    this.scheduleFlush(this.options.replyDelayMs);
  }

  /** Like TCP across a silent link, a paused connection delays its output and loses none. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.scheduleFlush(0);
  }

  close(initiator: 'laser' | 'client'): void {
    if (!this.isClosed && initiator === 'laser') {
      setTimeout(() => this.listeners.onClose(), 0);
    }
    this.isClosed = true;
  }

  private scheduleFlush(delayMs: number): void {
    if (!this.isFlushScheduled && this.unsentText !== '') {
      this.isFlushScheduled = true;
      setTimeout(() => this.flushOutput(), delayMs);
    }
  }

  private flushOutput(): void {
    this.isFlushScheduled = false;
    while (this.unsentText !== '' && !this.isPaused && !this.isClosed) {
      const packet = this.unsentText.slice(
        0,
        this.options.packetByteCount ?? undefined,
      );
      this.unsentText = this.unsentText.slice(packet.length);
      this.listeners.onData(packet);
    }
  }
}
