import { readFile } from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Command, InvalidArgumentError } from 'commander';
import { isJobActive, type JobRecord } from '../../schemas/burnJob';
import { createRangeSchema } from '../../schemas/common';
import type { LaserFirmware } from '../../schemas/laserFirmware';
import { PORT_RANGE, type LaserProfile } from '../../schemas/laserProfile';
import { createLaserProfile } from '../../src/catalog/laserModels';
import { AppError, hasErrorCode } from '../../src/errors/AppError';
import { stopLaser } from '../../src/laser/jobControl';
import { LaserSession } from '../../src/laser/LaserSession';
import { prepareToFire, setOriginAtHead } from '../../src/laser/positioning';
import { runProcedure } from '../../src/laser/readiness';
import { sendJob } from '../../src/laser/sendJob';
import { waitForDuration } from '../../src/laser/timeouts';
import {
  describeError,
  describeFailure,
} from '../../src/localization/describeError';
import { createNodeLaserTransport } from '../standIns/nodeLaserTransport';
import { describeToolError, UsageError } from './UsageError';

/** The app reconnects until the user gives up; a command has to end by itself. */
const RECONNECT_TIMEOUT_MS = 20000;
const FOLLOW_INTERVAL_MS = 100;

interface CommandOptions {
  host: string;
  httpPort: number;
  tcpPort: number;
  confirm?: boolean;
}

interface Outcome {
  state: JobRecord['state'];
  errorMessage: string | null;
}

function parsePort(text: string): number {
  const { data } = createRangeSchema(PORT_RANGE).safeParse(Number(text));
  if (data === undefined) {
    throw new InvalidArgumentError('Expected an integer from 1 to 65535.');
  }
  return data;
}

/** Returns the file as UTF-8 without a byte order mark, which the firmware would read as commands. */
async function readGcode(path: string): Promise<Buffer> {
  const bytes = await readFile(path).catch((error: Error) => {
    throw new UsageError(`Couldn't read ${path}: ${error.message}`);
  });
  const text = legacyHookDecode(bytes);
  if (text.trim() === '' || text.includes('\0')) {
    throw new UsageError(`${path} holds no G-code.`);
  }
  // Grbl_ESP32 can drop a last line that has no line end.
  return Buffer.from(text.endsWith('\n') ? text : `${text}\n`);
}

function endsWithBeamOff(gcode: string): boolean {
  const code = gcode.replace(/\(.*?\)|;.*/g, '');
  const beamCommands = code.match(/M0*[345](?!\d)/gi);
  return beamCommands?.at(-1)?.endsWith('5') ?? false;
}

class JobRunner {
  private firmware: LaserFirmware | null = null;
  private record: JobRecord | null = null;
  private lastProgressLine = '';
  private stopRequest: Promise<Outcome | null> | null = null;
  private readonly session: LaserSession;

  constructor(private readonly gcode: Buffer, options: CommandOptions) {
    const { host, httpPort: port, tcpPort } = options;
    const profile = createLaserProfile('GENERIC', { host, port, tcpPort });
    this.session = new LaserSession({
      // The user names the laser, so any host is allowed.
      transport: createNodeLaserTransport(
        async () => gcode,
        () => {},
      ),
      network: { prepareRoute: async () => {}, isAccessDenied: () => false },
      getProfile: () => this.withReportedBed(profile),
      getFirmware: () => this.firmware,
      setFirmware: firmware => (this.firmware = firmware),
      onStateChange: () => {},
      onJobChange: record => this.setRecord(record),
    });
  }

  requestStop(): void {
    this.stopRequest ??= stopLaser(this.session).then(
      () => null,
      error => ({ state: 'error', errorMessage: describeError(error) }),
    );
  }

  async runJob(): Promise<Outcome> {
    try {
      await this.prepareLaser();
      await this.sendFile();
      return await this.followJob();
    } catch (error) {
      if (hasErrorCode(error, 'cancelled')) {
        return (
          (await this.stopRequest) ?? { state: 'stopped', errorMessage: null }
        );
      }
      throw error;
    } finally {
      this.session.connection.disconnect();
    }
  }

  /** There is no profile to ask, so the bed is the travel that the laser reports. */
  private withReportedBed(profile: LaserProfile): LaserProfile {
    const travel = this.firmware?.travelMm;
    return travel
      ? { ...profile, bedW_mm: travel.x, bedH_mm: travel.y }
      : profile;
  }

  private setRecord(record: JobRecord): void {
    this.record = record;
    const line = `${record.state} ${Math.floor(record.progress_pct)}%`;
    if (line !== this.lastProgressLine) {
      this.lastProgressLine = line;
      console.log(line);
    }
  }

  /** `--confirm` also answers "Move the head to the front-left corner". */
  private async prepareLaser(): Promise<void> {
    try {
      await runProcedure(this.session, 'checking', prepareToFire);
    } catch (error) {
      if (!hasErrorCode(error, 'originRequired')) {
        throw error;
      }
      await setOriginAtHead(this.session);
    }
  }

  private sendFile(): Promise<void> {
    if (this.stopRequest) {
      throw new AppError('cancelled');
    }
    return sendJob(this.session, {
      onJobCreated: record => this.setRecord(record),
      buildFile: async () => ({
        filePath: 'job.nc',
        byteCount: this.gcode.length,
        timeline: null,
        endsWithBeamOff: endsWithBeamOff(this.gcode.toString()),
      }),
      ownFileNames: [],
      onOwnFileNamesChange: () => {},
      onUploadProgress: () => {},
      flushRecord: async () => {},
    });
  }

  private async followJob(): Promise<Outcome> {
    const { connection, activities } = this.session;
    let lastConnectedMs = Date.now();
    // A stop that follows a fault has to finish before the socket closes.
    while (
      !this.record ||
      isJobActive(this.record.state) ||
      activities.isStopping
    ) {
      const failedStop = await this.stopRequest;
      if (failedStop) {
        return failedStop;
      }
      if (connection.link) {
        lastConnectedMs = Date.now();
      } else if (Date.now() - lastConnectedMs > RECONNECT_TIMEOUT_MS) {
        throw new AppError('laserLinkLost');
      }
      await waitForDuration(FOLLOW_INTERVAL_MS);
    }

    const { state, failure, fileName } = this.record;
    if (state === 'done') {
      // The tool keeps no list of its files for a later run to delete.
      await connection.link?.http.deleteFile(fileName).catch(() => {});
    }
    return { state, errorMessage: failure && describeFailure(failure) };
  }
}

async function runCommand(
  path: string,
  options: CommandOptions,
): Promise<Outcome> {
  if (!options.confirm) {
    throw new UsageError(
      'Nothing was sent. Put on eye protection, move the head to the front-left corner unless the laser homes, stay with the laser, and add --confirm.',
    );
  }
  const runner = new JobRunner(await readGcode(path), options);
  process.on('SIGINT', () => runner.requestStop());
  process.on('SIGTERM', () => runner.requestStop());
  return runner.runJob();
}

// npm runs a script in the package's directory, but the file is relative to the caller's.
process.chdir(process.env.INIT_CWD ?? '.');

new Command('run-job')
  .description(
    'Uploads a G-code file to a laser, runs it and follows it as the app does. Ctrl-C is Stop.',
  )
  .argument('<gcode-file>', 'a job that ends at X0 Y0')
  .requiredOption('--host <host>', "the laser's address")
  .requiredOption('--http-port <n>', 'the port of its web server', parsePort)
  .requiredOption('--tcp-port <n>', 'the port of its raw socket', parsePort)
  .option('--confirm', "stands for the app's confirmations")
  .action(async (path: string, options: CommandOptions) => {
    const outcome = await runCommand(path, options).catch(
      (error): Outcome => ({
        state: 'error',
        errorMessage: describeToolError(error),
      }),
    );
    if (outcome.errorMessage) {
      console.error(outcome.errorMessage);
    }
    console.log(JSON.stringify(outcome));
    process.exitCode = outcome.state === 'done' ? 0 : 1;
  })
  .parseAsync();
