import type {
  HttpResponse,
  LaserSocket,
  SocketListeners,
} from '../../src/laser/transport';
import { runFile } from './commands';
import { Controller } from './Controller';
import { Hardware } from './Hardware';
import { HttpService, type IncomingRequest } from './HttpService';
import type { MachineState } from './Machine';
import type { JobFault, LaserOptions, Point, UploadFault } from './options';
import type { Client, ScheduledJobFault } from './SdJob';
import { TcpService } from './TcpService';
import { startBackgroundTimer, waitForCallback } from './waiting';

const TICK_MS = 50;
/** The laser's own touchscreen, whose replies reach no socket. */
const PANEL: Client = { sendLines: () => {} };

/**
 * A Wi-Fi laser without sockets, driven by `setTimeout` and `Date.now`, with the faults that tests
 * inject. It keeps no timer while it is idle.
 */
export class VirtualLaser {
  private readonly hardware: Hardware;
  private readonly tcp: TcpService;
  private readonly http: HttpService;
  /** Null while the power is off. */
  private controller: Controller | null = null;
  private nextJobFault: ScheduledJobFault | null = null;
  private isReachable = true;
  private silenceCount = 0;
  private readonly networkListeners: Array<() => void> = [];
  private lastAdvanceMs = Date.now();
  private tickTimer: NodeJS.Timeout | undefined;

  constructor(options: Partial<LaserOptions> = {}) {
    this.hardware = new Hardware(options);
    this.tcp = new TcpService(this.hardware, {
      useController: action => this.useController(action),
    });
    this.http = new HttpService(this.hardware, this.tcp, {
      waitForNetwork: signal => this.waitForNetwork(signal),
      powerOff: () => this.powerOff(),
    });
    this.powerOn();
  }

  get options(): Readonly<LaserOptions> {
    return this.hardware.options;
  }

  get card() {
    return this.hardware.card;
  }

  get records() {
    this.advanceToNow();
    return this.hardware.records;
  }

  get startedFileNames(): string[] {
    return this.records.jobs.map(job => job.fileName);
  }

  get state(): MachineState | 'Off' {
    return this.advanceToNow()?.machine.state ?? 'Off';
  }

  /** True from the run command to the end of the job's motion, holds included. */
  get isJobActive(): boolean {
    return Boolean(this.advanceToNow()?.job);
  }

  get isBeamOn(): boolean {
    return this.advanceToNow()?.machine.isBeamOn ?? false;
  }

  /** In physical mm from the bed's front-left corner. */
  get headPosition(): Point {
    return (
      this.advanceToNow()?.machine.planner.headPosition ??
      this.hardware.headPosition
    );
  }

  get openConnectionCount(): number {
    return this.tcp.openConnectionCount;
  }

  async openSocket(
    listeners: SocketListeners,
    signal: AbortSignal,
  ): Promise<LaserSocket> {
    await this.waitForNetwork(signal);
    signal.throwIfAborted();
    return this.tcp.accept(listeners);
  }

  handleHttpRequest(request: IncomingRequest): Promise<HttpResponse> {
    return this.http.handleRequest(request);
  }

  configure(options: Partial<LaserOptions>): void {
    this.advanceToNow();
    Object.assign(this.hardware.options, options);
  }

  /** Open sockets go quiet without closing, and new connections and requests hang. */
  powerOff(): void {
    this.advanceToNow()?.halt();
    this.controller = null;
    clearTimeout(this.tickTimer);
    this.tickTimer = undefined;
  }

  /** Machine zero is wherever the head stands. Sockets from before are closed. */
  powerOn(): void {
    if (this.controller) {
      return;
    }
    this.tcp.dropConnections();
    this.controller = new Controller(this.hardware, {
      broadcast: this.tcp,
      powerCycle: () => this.powerCycle(),
      takeJobFault: () => {
        const fault = this.nextJobFault;
        this.nextJobFault = null;
        return fault;
      },
    });
    this.notifyNetworkListeners();
  }

  powerCycle(): void {
    this.powerOff();
    this.powerOn();
  }

  /** Delays all traffic for `durationMs`; sockets stay open and the job goes on. */
  goSilent(durationMs: number): void {
    const resumeTraffic = this.tcp.pauseTraffic();
    this.silenceCount += 1;
    startBackgroundTimer(() => {
      this.silenceCount -= 1;
      resumeTraffic();
      this.notifyNetworkListeners();
    }, durationMs);
  }

  /** False closes every socket and fails each new connection and request at once; the job goes on. */
  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.tcp.dropConnections();
    }
    this.notifyNetworkListeners();
  }

  dropConnections(): void {
    this.tcp.dropConnections();
  }

  failNextUpload(fault: UploadFault): void {
    this.http.nextUploadFault = fault;
  }

  /** The fault happens when reading, which is ahead of the motion, passes `atPercent` of the file. */
  failNextJob(fault: JobFault, atPercent = 50): void {
    this.nextJobFault = { fault, atPercent };
  }

  rejectNextCommand(errorCode: number): void {
    this.tcp.nextErrorCode = errorCode;
  }

  raiseAlarm(code: number): void {
    this.useController(controller => controller.raiseAlarm(code));
  }

  /** Withholds the running file's lines, so the planner runs empty and reports Idle with `SD:`. */
  stallCard(durationMs: number): void {
    this.useController(({ job }) => {
      if (job) {
        job.stalledUntilMs = Date.now() + durationMs;
      }
    });
  }

  /** The firmware does not notice. */
  moveHeadByHand(position: Point): void {
    this.advanceToNow();
    this.hardware.headPosition = position;
  }

  sendUnsolicitedLine(line: string): void {
    this.useController(() => this.tcp.sendLines(line));
  }

  /** Runs `line` as the laser's touchscreen would, for example `M4 S500` or `G92 X5 Y5`. */
  runLineFromPanel(line: string): void {
    this.useController(controller => controller.receiveLine(line, PANEL));
  }

  /** Opening it holds the laser, also with nothing running, until it is closed and `~` is sent. */
  setDoorOpen(isOpen: boolean): void {
    this.hardware.isDoorOpen = isOpen;
    this.useController(({ machine }) => machine.checkDoor());
  }

  startJobFromPanel(fileName: string, text: string): void {
    this.card.writeFile(fileName, text);
    this.useController(controller => runFile(controller, fileName, PANEL));
  }

  /** Runs `seconds` of motion at once, whatever the time scale. */
  advanceMotion(seconds: number): void {
    this.useController(controller => controller.advance(seconds));
  }

  /** Runs all pending motion at once, up to a hold. */
  finishMotion(): void {
    this.advanceMotion(Infinity);
  }

  private useController(action: (controller: Controller) => void): void {
    const controller = this.advanceToNow();
    if (controller) {
      action(controller);
      this.advanceToNow();
    }
  }

  private advanceToNow(): Controller | null {
    const elapsedMs = Math.max(Date.now() - this.lastAdvanceMs, 0);
    this.lastAdvanceMs += elapsedMs;
    this.controller?.advance((elapsedMs / 1000) * this.options.timeScale);
    if (this.controller?.hasPendingWork && this.tickTimer === undefined) {
      this.tickTimer = startBackgroundTimer(() => {
        this.tickTimer = undefined;
        this.advanceToNow();
      }, TICK_MS);
    }
    return this.controller;
  }

  private async waitForNetwork(signal: AbortSignal): Promise<Controller> {
    for (;;) {
      signal.throwIfAborted();
      if (!this.isReachable) {
        throw new Error('EHOSTUNREACH: the simulated laser is unreachable');
      }
      const controller = this.advanceToNow();
      if (controller && this.silenceCount === 0) {
        return controller;
      }
      await waitForCallback(
        callback => this.networkListeners.push(callback),
        signal,
      );
    }
  }

  private notifyNetworkListeners(): void {
    this.networkListeners.splice(0).forEach(listener => listener());
  }
}
