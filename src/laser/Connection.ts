import { throwIfAborted } from '../engine/task';
import { AppError, toFailure } from '../errors/AppError';
import { LaserLink, type Endpoint, type LinkOptions } from './LaserLink';
import type { LaserState } from './laserState';
import { REPLY_TIMEOUT_MS, runWithTimeout, waitForDuration } from './timeouts';

const POLL_INTERVAL_MS = 500;
const MAX_UNANSWERED_POLL_COUNT = REPLY_TIMEOUT_MS / POLL_INTERVAL_MS;

/** A one-client laser closes a new connection until it notices that the previous one is dead. */
const MAX_OPEN_ATTEMPT_COUNT = 5;
const OPEN_RETRY_DELAY_MS = 400;
const RECONNECT_DELAY_MS = 1000;

export interface LaserNetwork {
  /** Runs before a socket is opened, inside the deadline. */
  prepareRoute(): Promise<void>;
  /** Asked after a failed attempt, so it must not wait. */
  isAccessDenied(): boolean;
}

export interface ConnectionOptions extends Omit<LinkOptions, 'onLoss'> {
  getEndpoint(): Endpoint;
  network: LaserNetwork;
  /** While true, reconnecting never gives up. */
  isJobOnLaser(): boolean;
  /** From now until the next status report, the app may miss what the laser does. */
  onGap(): void;
  onStateChange(changes: Partial<LaserState>): void;
}

/** Keeps at most one link open, polls it in the foreground, and replaces it when it is lost. */
export class Connection {
  link: LaserLink | null = null;
  isInForeground = true;
  private attempt: Promise<LaserLink> | null = null;
  private attemptController = new AbortController();
  private shouldReconnect = false;
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private unansweredPollCount = 0;
  private isPollingSuspended = false;

  constructor(private readonly options: ConnectionOptions) {}

  /** Resolves once the laser has answered, on the open link or a new one, within one deadline. */
  connect(): Promise<LaserLink> {
    if (this.link && this.isPollingSuspended) {
      return Promise.resolve(this.link);
    }
    this.attempt ??= this.runAttempt();
    return this.attempt;
  }

  /** Connects without a caller to report to. It sends nothing but `?`. */
  reconnect(): void {
    this.shouldReconnect = true;
    this.connect().catch(() => {});
  }

  disconnect(): void {
    this.shouldReconnect = false;
    this.closeLink();
    this.options.onStateChange({
      connection: 'disconnected',
      connectionFailure: null,
    });
  }

  /** An abandoned socket would hold a one-client laser's only slot, so it is closed. */
  enterBackground({ keepsSocket }: { keepsSocket: boolean }): void {
    this.isInForeground = false;
    if (keepsSocket && this.link) {
      clearInterval(this.pollTimer);
      return;
    }
    const wasActive = this.link !== null || this.attempt !== null;
    this.shouldReconnect ||= wasActive;
    this.closeLink();
    if (wasActive) {
      this.options.onStateChange({ connection: 'reconnecting' });
    }
  }

  enterForeground(): void {
    const wasInBackground = !this.isInForeground;
    this.isInForeground = true;
    if (this.link && wasInBackground) {
      this.options.onGap();
      this.startPolling();
    }
    if (this.shouldReconnect) {
      this.reconnect();
    }
  }

  /** For an upload and for homing, during which some firmware does not answer `?`. */
  async suspendPolling<Result>(task: () => Promise<Result>): Promise<Result> {
    this.isPollingSuspended = true;
    try {
      return await task();
    } finally {
      this.isPollingSuspended = false;
      this.unansweredPollCount = 0;
    }
  }

  private async runAttempt(): Promise<LaserLink> {
    const { onStateChange, isJobOnLaser, network } = this.options;
    const { signal } = this.attemptController;
    clearTimeout(this.reconnectTimer);
    if (!this.link) {
      onStateChange({
        connection: isJobOnLaser() ? 'reconnecting' : 'connecting',
      });
    }
    try {
      const link = await runWithTimeout(
        { timeoutMs: REPLY_TIMEOUT_MS, errorCode: 'laserNotFound', signal },
        deadlineSignal => this.findAnsweringLink(deadlineSignal),
      );
      throwIfAborted(signal);
      this.attempt = null;
      this.shouldReconnect = true;
      onStateChange({ connection: 'connected', connectionFailure: null });
      return link;
    } catch (cause) {
      throwIfAborted(signal);
      const error = network.isAccessDenied()
        ? new AppError('localNetworkDenied', {}, { cause })
        : cause;
      this.handleFailedAttempt(error);
      throw error;
    }
  }

  private async findAnsweringLink(signal: AbortSignal): Promise<LaserLink> {
    const openLink = this.link;
    const isAnswering = await openLink?.getStatus(signal).then(
      () => true,
      () => false,
    );
    if (openLink && isAnswering) {
      return openLink;
    }
    throwIfAborted(signal);
    this.dropLink();
    await this.options.network.prepareRoute();
    for (let attemptCount = 1; ; attemptCount++) {
      throwIfAborted(signal);
      try {
        return await this.openLink(signal);
      } catch (error) {
        if (attemptCount === MAX_OPEN_ATTEMPT_COUNT) {
          throw error;
        }
      }
      await waitForDuration(OPEN_RETRY_DELAY_MS);
    }
  }

  private async openLink(signal: AbortSignal): Promise<LaserLink> {
    const link: LaserLink = new LaserLink(this.options.getEndpoint(), {
      ...this.options,
      onStatus: status => {
        // Adopted before the first report is handled, since that report can call for a Stop.
        if (this.link !== link && !signal.aborted) {
          this.link = link;
          this.startPolling();
        }
        this.unansweredPollCount = 0;
        this.options.onStatus(status);
      },
      onLoss: () => {
        if (this.link === link) {
          this.handleLoss();
        }
      },
    });
    await link.open(signal);
    return link;
  }

  private handleFailedAttempt(error: unknown): void {
    const isRetrying = this.options.isJobOnLaser();
    this.closeLink();
    this.options.onStateChange({
      connection: isRetrying ? 'reconnecting' : 'disconnected',
      connectionFailure: toFailure(error),
    });
    if (isRetrying) {
      this.scheduleReconnect();
    }
  }

  private handleLoss(): void {
    this.dropLink();
    this.options.onStateChange({ connection: 'reconnecting' });
    if (this.isInForeground) {
      this.reconnect();
    }
  }

  private scheduleReconnect(): void {
    if (this.isInForeground) {
      this.reconnectTimer = setTimeout(
        () => this.reconnect(),
        RECONNECT_DELAY_MS,
      );
    }
  }

  private startPolling(): void {
    clearInterval(this.pollTimer);
    this.unansweredPollCount = 0;
    if (this.isInForeground) {
      this.pollTimer = setInterval(() => this.pollStatus(), POLL_INTERVAL_MS);
    }
  }

  /** Counts polls, not time, so that a stall of the JavaScript thread is not taken for silence. */
  private pollStatus(): void {
    if (this.isPollingSuspended) {
      return;
    }
    if (this.unansweredPollCount === MAX_UNANSWERED_POLL_COUNT) {
      this.options.onStateChange({
        connectionFailure: { code: 'laserNotFound', details: {} },
      });
      this.handleLoss();
      return;
    }
    this.unansweredPollCount += 1;
    this.link?.requestStatus();
  }

  private dropLink(): void {
    clearInterval(this.pollTimer);
    if (this.link) {
      this.link.close();
      this.link = null;
      this.options.onGap();
    }
  }

  /** Also ends any attempt to open a link. */
  private closeLink(): void {
    clearTimeout(this.reconnectTimer);
    this.attempt = null;
    this.attemptController.abort();
    this.attemptController = new AbortController();
    this.dropLink();
  }
}
