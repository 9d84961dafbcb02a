import { createFakePhone } from '../../dev/standIns/fakePhone';
import { isJobActive } from '../../schemas/burnJob';
import { createShapeObject } from '../../src/engine/design/shapeObject';
import { createStore } from '../../src/store';
import { createDesign } from '../../src/store/editor/draftThunks';
import { flushState } from '../../src/store/flushState';
import { startBurn } from '../../src/store/laser/burnThunks';
import { connectLaser } from '../../src/store/laser/connectionThunks';
import { setOriginAtHead } from '../../src/store/laser/motionThunks';
import { startLaser } from '../../src/store/laser/startLaser';
import { selectBurnJob } from '../../src/store/slices/burnSlice';
import { selectLaser } from '../../src/store/slices/laserSlice';
import { selectMaterialById } from '../../src/store/slices/materialsSlice';
import { createTestStore } from './createTestStore';

export { FAMILY_IDS } from '../../dev/simulator/options';

const STEP_MS = 50;
const MAX_WAIT_MS = 600000;

export const BEAM_OFF_FRAME = { shape: 'rectangle', isBeamOn: false };
export const BEAM_ON_FRAME = { shape: 'rectangle', isBeamOn: true };

export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}

/** Runs every pending promise callback. */
function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

export async function advanceTime(durationMs) {
  await flushPromises();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    jest.advanceTimersByTime(Math.min(STEP_MS, durationMs - elapsedMs));
    await flushPromises();
  }
}

/** Advances the fake clock until `isMet` holds. Returns the fake milliseconds that this took. */
export async function waitUntil(isMet) {
  const startMs = Date.now();
  await flushPromises();
  while (!isMet()) {
    if (Date.now() - startMs > MAX_WAIT_MS) {
      throw new Error(`waitUntil timed out: ${isMet}`);
    }
    jest.advanceTimersToNextTimer();
    jest.advanceTimersByTime(1);
    await flushPromises();
  }
  return Date.now() - startMs;
}

/** Advances the fake clock until `promise` settles. */
export async function settlePromise(promise) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await waitUntil(() => isSettled);
  return promise;
}

/** Returns services whose sockets close, and whose requests and writes are lost, once `kill` is called. */
function createKillableServices(shared, phone) {
  const { laserTransport, storage } = shared;
  const lifetime = new AbortController();
  const runWhileAlive = (call, signal = new AbortController().signal) =>
    new Promise((resolve, reject) => {
      if (!lifetime.signal.aborted) {
        const ifAlive = settle => value =>
          lifetime.signal.aborted || settle(value);
        call(AbortSignal.any([signal, lifetime.signal])).then(
          ifAlive(resolve),
          ifAlive(reject),
        );
      }
    });
  const sockets = [];
  const services = {
    ...shared,
    wifi: phone.wifi,
    notifications: phone.notifications,
    device: phone.device,
    storage: {
      ...storage,
      setItem: (key, value) => runWhileAlive(() => storage.setItem(key, value)),
    },
    laserTransport: {
      openSocket: (address, listeners, signal) =>
        runWhileAlive(async combined => {
          const socket = await laserTransport.openSocket(
            address,
            listeners,
            combined,
          );
          sockets.push(socket);
          return socket;
        }, signal),
      sendGet: request =>
        runWhileAlive(
          signal => laserTransport.sendGet({ ...request, signal }),
          request.signal,
        ),
      sendUpload: request =>
        runWhileAlive(
          signal => laserTransport.sendUpload({ ...request, signal }),
          request.signal,
        ),
    },
  };
  function kill() {
    lifetime.abort();
    sockets.forEach(socket => socket.close());
  }
  return { services, kill };
}

/** The app's real store and link on a simulated laser. It needs `installFakeClock`. */
class LaserApp {
  constructor(shared, laser) {
    this.shared = shared;
    this.laser = laser;
  }

  get job() {
    return selectBurnJob(this.store.getState());
  }

  get laserState() {
    return selectLaser(this.store.getState());
  }

  async launch() {
    this.phone = createFakePhone();
    const { services, kill } = createKillableServices(this.shared, this.phone);
    this.services = services;
    this.kill = kill;
    this.store = await settlePromise(createStore(services));
    this.store.dispatch(startLaser());
  }

  async relaunch() {
    this.kill();
    await this.launch();
  }

  /** Dispatches a thunk and advances the fake clock until it settles. */
  runThunk(thunk) {
    return settlePromise(Promise.resolve(this.store.dispatch(thunk)));
  }

  createDesign(objects) {
    return createDesign(
      selectMaterialById(this.store.getState(), 'wood'),
      objects,
    );
  }

  /** A filled 6 mm disc: about 15 s of burning, in more lines than any planner holds. */
  createDiscDesign(center = { x: 30, y: 20 }) {
    return this.createDesign([
      createShapeObject({ type: 'ellipse' }, center, 6),
    ]);
  }

  /** The outline of a square: few enough lines for the planner to hold them all. */
  createSquareDesign(sizeMm = 20, center = { x: 30, y: 20 }) {
    const square = createShapeObject({ type: 'rectangle' }, center, sizeMm);
    return this.createDesign([
      { ...square, w_mm: sizeMm, h_mm: sizeMm, operation: 'score' },
    ]);
  }

  /** Resolves once the run command is sent or the job has failed. */
  sendDesign(design = this.createDiscDesign()) {
    return this.runThunk(startBurn({ design, source: 'draft' }));
  }

  async startRunningJob(design = this.createDiscDesign()) {
    await this.sendDesign(design);
    await waitUntil(() => this.job.state !== 'ready');
    await advanceTime(1000);
    expect(this.job.state).toBe('running');
  }

  /** Also waits for the stop that follows a fault. */
  async waitForJobEnd() {
    await waitUntil(
      () => !isJobActive(this.job.state) && this.laserState.activity === null,
    );
    return this.job;
  }

  /** Returns a function that gives the bytes that the laser has received since this call, without polls. */
  recordSentText() {
    const startIndex = this.laser.records.receivedText.length;
    return () =>
      this.laser.records.receivedText.slice(startIndex).replaceAll('?', '');
  }
}

export async function createLaserApp(laserOptions = {}, serviceOverrides = {}) {
  const { store, services, laser } = await settlePromise(
    createTestStore(serviceOverrides, laserOptions),
  );
  await settlePromise(store.dispatch(flushState()));
  const app = new LaserApp(services, laser);
  await app.launch();
  return app;
}

export async function createConnectedApp(laserOptions = {}) {
  const app = await createLaserApp(laserOptions);
  await app.runThunk(connectLaser());
  return app;
}

/** Connected, with the origin set at the head. */
export async function createReadyApp(laserOptions = {}) {
  const app = await createConnectedApp(laserOptions);
  await app.runThunk(setOriginAtHead());
  return app;
}

export function measureSegmentBounds(segments) {
  const points = segments.flatMap(({ from, to }) => [from, to]);
  const round = value => Math.round(value) + 0;
  return {
    minX: round(Math.min(...points.map(({ x }) => x))),
    minY: round(Math.min(...points.map(({ y }) => y))),
    maxX: round(Math.max(...points.map(({ x }) => x))),
    maxY: round(Math.max(...points.map(({ y }) => y))),
  };
}

/** The bounds of `createSquareDesign()`. */
export const SQUARE_BOUNDS = { minX: 20, minY: 10, maxX: 40, maxY: 30 };

/** A 100 s job for the laser's own screen to start. */
export const PANEL_JOB = `G21\nG90\nM4 S300\n${'G1 X10 F600\nG1 X0\n'.repeat(
  50,
)}M5\n`;
