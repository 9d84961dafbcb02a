import { Command, InvalidArgumentError } from 'commander';
import { isJobActive, type JobRecord } from '../../schemas/burnJob';
import { createRangeSchema } from '../../schemas/common';
import type { LaserFirmware } from '../../schemas/laserFirmware';
import { PORT_RANGE, type LaserProfile } from '../../schemas/laserProfile';
import { createLaserProfile } from '../../src/catalog/laserModels';
import { AppError, hasErrorCode } from '../../src/errors/AppError';
import { stopLaser } from '../../src/laser/jobControl';
import { LaserSession } from '../../src/laser/LaserSession';
import { disableBeam } from '../../src/laser/motion';
import { prepareToFire, setOriginAtHead } from '../../src/laser/positioning';
import { runProcedure } from '../../src/laser/readiness';
import { sendJob } from '../../src/laser/sendJob';
import { waitForDuration } from '../../src/laser/timeouts';
import {
  describeError,
  describeFailure,
} from '../../src/localization/describeError';
import { createNodeLaserTransport } from '../standIns/nodeLaserTransport';
import { listWordValues, readGcodeFile } from './gcodeFile';
import { describeToolError, UsageError } from './UsageError';

/** The app reconnects until the user gives up; a command has to end by itself. */
const RECONNECT_TIMEOUT_MS = 20000;
const FOLLOW_INTERVAL_MS = 100;

/**
 * Set with the beam off before the run. Without an estimate, a file that ends before its first mark
 * differs from a finished one only in that this value is still in effect.
 */
const UNUSED_POWER_S = 1;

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

class JobRunner {
  private firmware: LaserFirmware | null = null;
  private record: JobRecord | null = null;
  private lastProgressLine = '';
  private stopRequest: Promise<Outcome | null> | null = null;
  private readonly session: LaserSession;

  constructor(private readonly gcode: string, options: CommandOptions) {
    const { host, httpPort: port, tcpPort } = options;
    const profile = createLaserProfile('GENERIC', { host, port, tcpPort });
    this.session = new LaserSession({
      // The user names the laser, so any host is allowed.
      transport: createNodeLaserTransport(
        async () => Buffer.from(gcode),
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

  /** A Stop that fails is repeated by `followJob` for as long as the job is active. */
  requestStop(): void {
    this.stopRequest = stopLaser(this.session).then(
      () => null,
      error => {
        const errorMessage = describeError(error);
        console.error(errorMessage);
        return { state: 'error', errorMessage };
      },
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
    if (isJobActive(record.state) && line !== this.lastProgressLine) {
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
    await runProcedure(this.session, 'checking', async context => {
      await disableBeam(context);
      await context.link.sendQuery(`S${UNUSED_POWER_S}`, context.signal);
    });
  }

  private async assertPowerWasSet(): Promise<void> {
    const lastS = listWordValues(this.gcode, 'S').at(-1) ?? UNUSED_POWER_S;
    const lines = await runProcedure(this.session, 'checking', ({ link }) =>
      link.sendQuery('$G'),
    );
    const modalLine = lines.find(line => line.startsWith('[GC:')) ?? '';
    const [modalS] = listWordValues(modalLine, 'S');
    if (modalS === UNUSED_POWER_S && Math.abs(lastS - modalS) >= 1) {
      throw new AppError('jobStoppedEarly');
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
        byteCount: Buffer.byteLength(this.gcode),
        timeline: null,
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
      if (connection.link) {
        lastConnectedMs = Date.now();
        if (failedStop) {
          this.requestStop();
        }
      } else if (Date.now() - lastConnectedMs > RECONNECT_TIMEOUT_MS) {
        throw new AppError('laserLinkLost');
      }
      await waitForDuration(FOLLOW_INTERVAL_MS);
    }

    const { state, failure, fileName } = this.record;
    if (state === 'done') {
      await this.assertPowerWasSet();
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
  const runner = new JobRunner(await readGcodeFile(path), options);
  // SIGHUP is a closed terminal, after which nobody could press Ctrl-C.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => runner.requestStop());
  }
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
