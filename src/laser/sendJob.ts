import type { JobRecord, JobTimeline } from '../../schemas/burnJob';
import { throwIfAborted } from '../engine/task';
import type { Machine } from '../engine/toolpath/jobTypes';
import { AppError, hasErrorCode, toFailure } from '../errors/AppError';
import { JobTracker } from './JobTracker';
import type { UploadFile } from './LaserHttp';
import type { LaserSession } from './LaserSession';
import type { UploadProgress } from './laserState';
import { createMachine } from './machine';
import { disableBeam } from './motion';
import { prepareToFire } from './positioning';
import {
  assertAtRest,
  assertOrigin,
  assertUnlocked,
  runProcedure,
  type LaserContext,
} from './readiness';

/** The first second's rate is that of the OS buffers, not of the laser. */
const MIN_RATE_SAMPLE_MS = 1000;

/** The file must end at X0 Y0 with the beam off, which is the evidence of its completion. */
export interface BuiltFile {
  /** Relative to the app's data directory. */
  filePath: string;
  byteCount: number;
  timeline: JobTimeline | null;
}

export interface JobSource {
  /** Receives the new record. Its later versions go to the session's `onJobChange`. */
  onJobCreated(record: JobRecord): void;
  /** `machine` holds the limits that the laser has just reported. */
  buildFile(machine: Machine, signal: AbortSignal): Promise<BuiltFile>;
  /** The files that the app put on the card earlier. No other file is deleted. */
  ownFileNames: string[];
  onOwnFileNamesChange(fileNames: string[]): void;
  onUploadProgress(progress: UploadProgress): void;
  /** Resolves once the record is stored, so that an app killed after the run command finds the job. */
  flushRecord(): Promise<void>;
}

/** A random 8.3 name, by which status reports identify the job after a reconnect. */
function createFileName(): string {
  const digits = Math.floor(Math.random() * 36 ** 7).toString(36);
  return `E${digits.toUpperCase().padStart(7, '0')}.NC`;
}

function createJobRecord(): JobRecord {
  return {
    fileName: createFileName(),
    gcodeBytes: 0,
    state: 'building',
    progress_pct: 0,
    failure: null,
    timeline: null,
    timelineSeconds: 0,
    elapsedSeconds: 0,
    remainingSeconds: null,
    measuredAtMs: Date.now(),
    workOffset: null,
  };
}

async function prepareCard(
  context: LaserContext,
  { fileName, byteCount }: UploadFile,
  { ownFileNames, onOwnFileNamesChange }: JobSource,
): Promise<void> {
  const { link, signal } = context;
  let listing = await link.http.listCard(signal);
  const listOwnFiles = () =>
    ownFileNames.filter(name => listing.fileSizes.has(name));
  if (listOwnFiles().length > 0) {
    for (const name of listOwnFiles()) {
      await link.http.deleteFile(name, signal);
    }
    listing = await link.http.listCard(signal);
  }
  if (listing.freeByteCount !== null && listing.freeByteCount < byteCount) {
    throw new AppError('cardFull', { byteCount });
  }
  // Recorded before the upload, which can leave a partial file.
  onOwnFileNamesChange([...listOwnFiles(), fileName]);
}

async function uploadToCard(
  context: LaserContext,
  file: UploadFile,
  source: JobSource,
): Promise<void> {
  const { session, link, signal } = context;
  await assertAtRest(context);
  // One task serves both HTTP and the socket on most families.
  await session.connection.suspendPolling(async () => {
    await prepareCard(context, file, source);
    await assertAtRest(context);
    const startMs = Date.now();
    await link.uploadFile(file, {
      signal,
      onProgress(sentByteCount, totalByteCount) {
        const elapsedMs = Date.now() - startMs;
        const hasRate = elapsedMs >= MIN_RATE_SAMPLE_MS && sentByteCount > 0;
        source.onUploadProgress({
          sentByteCount,
          totalByteCount,
          remainingSeconds: hasRate
            ? (elapsedMs / 1000) * (totalByteCount / sentByteCount - 1)
            : null,
        });
      },
    });
  });
}

/** An upload takes minutes, in which the laser can have been reset, locked or given another job. */
async function assertStillReady(context: LaserContext): Promise<void> {
  await assertAtRest(context);
  assertUnlocked(context);
  assertOrigin(context);
}

/**
 * Builds, uploads, verifies and runs one job; this is the only caller of `runFile`. Call it only on
 * the user's confirmation. It throws if another activity is running. Otherwise the record is
 * published before it returns, and any failure goes to the record.
 */
export function sendJob(
  session: LaserSession,
  source: JobSource,
): Promise<void> {
  session.activities.assertAvailable('sending');
  if (session.hasJobOnLaser) {
    throw new AppError('laserBusy');
  }
  let record = createJobRecord();
  function updateRecord(changes: Partial<JobRecord>): void {
    record = { ...record, ...changes };
    session.options.onJobChange(record);
  }
  source.onJobCreated(record);

  return runProcedure(session, 'sending', async context => {
    const { link, signal } = context;
    const firmware = await prepareToFire(context);
    session.activities.setStep('sending');
    const { filePath, byteCount, timeline } = await source.buildFile(
      createMachine(session.options.getProfile(), firmware),
      signal,
    );
    throwIfAborted(signal);
    updateRecord({
      state: 'uploading',
      gcodeBytes: byteCount,
      timeline,
      remainingSeconds: timeline?.estimatedSeconds ?? null,
    });
    const { fileName } = record;
    await uploadToCard(context, { fileName, filePath, byteCount }, source);

    await assertStillReady(context);
    await disableBeam(context);
    if (link.family.stopsJobOnDisconnect) {
      await link.http.requestFirmwareInfo(signal);
    }
    updateRecord({
      state: 'ready',
      startedAt: new Date().toISOString(),
      measuredAtMs: Date.now(),
      workOffset: session.origin.workOffset,
    });
    await source.flushRecord();
    await assertStillReady(context);

    // Nothing is awaited from here on, so a Stop comes either before the run command or after it.
    throwIfAborted(signal);
    assertOrigin(context);
    link.runFile(fileName);
    session.tracker = new JobTracker({ ...record, measuredAtMs: Date.now() });
    link.requestStatus();
  }).catch(error =>
    updateRecord(
      hasErrorCode(error, 'cancelled')
        ? { state: 'stopped' }
        : { state: 'error', failure: toFailure(error) },
    ),
  );
}
