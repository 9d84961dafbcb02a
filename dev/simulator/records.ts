import type { Point } from './options';

/** `job` is a line of an SD file, `command` a G-code line from a socket, `jog` a `$J` line. */
export type MoveSource = 'job' | 'command' | 'jog';

/** A straight move in physical mm: origin at the bed's front-left corner, Y to the rear. */
export interface Segment {
  from: Point;
  to: Point;
  /** Of the laser's full power; 0 with the beam off. */
  powerPercent: number;
  feedMmPerMin: number;
  source: MoveSource;
}

export interface JobRecord {
  fileName: string;
  /** `completed` only when every line of the file was executed and its motion has ended. */
  outcome: 'running' | 'completed' | 'incomplete';
  /** Simulated time, holds excluded. */
  motionSeconds: number;
}

export interface UploadRecord {
  fileName: string;
  text: string;
  /** The card holds all of `text`, and the reply said so. */
  isStored: boolean;
}

/** What the laser has received and done, each list in chronological order. It survives a power cycle. */
export interface LaserRecords {
  /** Every TCP byte, as Latin-1. */
  receivedText: string;
  /** TCP lines, without real-time bytes. */
  receivedLines: string[];
  /** For example `GET /upload?path=%2F`. */
  httpRequests: string[];
  uploads: UploadRecord[];
  jobs: JobRecord[];
  linesDuringJob: string[];
  httpRequestsDuringJob: string[];
  /** The URL of each upload that began during a job. */
  uploadsDuringJob: string[];
  /** Every move with the beam on. */
  burnSegments: Segment[];
  /** Every frame and jog move, whatever the beam did. */
  movesOutsideJob: Segment[];
  /** The positions where the beam was on while the head stood still. */
  stationaryBurns: Point[];
  /** The number of moves that drove the head against the end of an axis. */
  collisionCount: number;
  /** The number of TCP connections accepted. */
  connectionCount: number;
}

export function createRecords(): LaserRecords {
  return {
    receivedText: '',
    receivedLines: [],
    httpRequests: [],
    uploads: [],
    jobs: [],
    linesDuringJob: [],
    httpRequestsDuringJob: [],
    uploadsDuringJob: [],
    burnSegments: [],
    movesOutsideJob: [],
    stationaryBurns: [],
    collisionCount: 0,
    connectionCount: 0,
  };
}
