import type { FamilyId } from './options';

/** Everything in which the simulated firmware families differ. */
export interface Family {
  banner: string;
  hasConnectBanner: boolean;
  getBuildInfo(plannerBlockCount: number): string[];
  /** The reply to `[ESP800]`; null where the command is unknown. */
  firmwareInfo: string | null;
  isFirmwareInfoRefusedInMotion: boolean;
  plannerBlockCount: number;
  secondClient: 'closed' | 'refused' | 'accepted';
  areSettingsReadOnly: boolean;
  hasFullPowerSetting: boolean;
  /** CRLF counts as two line ends. */
  isCarriageReturnALineEnd: boolean;
  isUnlockedAfterReset: boolean;
  /** `G92` is stored, so it outlives a reset and a power cycle. */
  isG92Stored: boolean;
  /** After `ALARM:1` or `ALARM:2`, no line is read until a reset. */
  isBlockedByLimitAlarm: boolean;
  /** A laser that starts up locked and can home refuses `$X` until it has homed. */
  requiresHomingToUnlock: boolean;

  /** The old ESP32 web server: no charset, no chunked body, no third part header. */
  hasStrictMultipart: boolean;
  uploadSizeSource: 'field' | 'query' | 'none';
  isMismatchedUploadKept: boolean;
  isTcpBlockedByUpload: boolean;
  /** Refuses listings and uploads during a job; a refused upload ends the job. */
  isCardLockedByJob: boolean;
  hasCaptivePortal: boolean;
  hasExactListedSize: boolean;
  listedNamePattern: RegExp;
  okStatus: string;
  /** Null answers HTTP 400. */
  noCardStatus: string | null;
  cardFullStatus: string;

  runPattern: RegExp;
  listPattern: RegExp;
  deletePattern: RegExp;
  runReply: 'statusReport' | 'ok' | 'okAtEndOfFile';
  missingFileReply: string[];
  noCardReply: string[];
  runInAlarmReply: string[];
  /** Null starts the file in spite of the motion or the hold. */
  runInMotionReply: string[] | null;

  formatProgress(percent: number, fileName: string): string;
  isProgressKeptUntilIdle: boolean;
  /** A status field outside a job that resembles the progress field. */
  cardStateField: string | null;
  endMessage: string | null;
  badLineReaction: 'close' | 'alarm' | 'closeAndRepeatError';
  /** `error:20` in a file is reported and the line is skipped. */
  isUnsupportedLineSkipped: boolean;
  isLongLineEndOfFile: boolean;
  lineDuringJob: 'error' | 'queued' | 'ownSocketQueued' | 'dropped';
  /** A text line that arrives while the state is momentarily Idle ends the job. */
  isJobEndedByLineInIdle: boolean;
  isJobEndedByConnectionChange: boolean;
}

const GRBL_ESP32: Family = {
  banner: "Grbl 1.3a ['$' for help]",
  hasConnectBanner: true,
  getBuildInfo: () => [
    '[VER:1.3a.20211103:]',
    '[OPT:PHSW]',
    '[MSG:Using machine:Laser]',
  ],
  firmwareInfo: formatFirmwareInfo('1.3a (20211103)'),
  isFirmwareInfoRefusedInMotion: false,
  plannerBlockCount: 16,
  secondClient: 'closed',
  areSettingsReadOnly: false,
  hasFullPowerSetting: true,
  isCarriageReturnALineEnd: true,
  isUnlockedAfterReset: false,
  isG92Stored: false,
  isBlockedByLimitAlarm: true,
  requiresHomingToUnlock: false,
  hasStrictMultipart: true,
  uploadSizeSource: 'field',
  isMismatchedUploadKept: false,
  isTcpBlockedByUpload: true,
  isCardLockedByJob: true,
  hasCaptivePortal: true,
  hasExactListedSize: false,
  listedNamePattern: /./,
  okStatus: 'Ok',
  noCardStatus: 'No SD Card',
  cardFullStatus: 'Upload failed',
  runPattern: /^(?:\$SD\/Run=|\[ESP220\])(.*)$/i,
  listPattern: /^\$SD\/List$/i,
  deletePattern: /^\$SD\/Delete=(.*)$/i,
  runReply: 'statusReport',
  missingFileReply: ['error:61', 'error:66'],
  noCardReply: ['No SD Card', 'error:60'],
  runInAlarmReply: ['Alarm', 'error:8'],
  runInMotionReply: ['error:120'],
  formatProgress: (percent, fileName) =>
    `SD:${percent.toFixed(2)},/${fileName}`,
  isProgressKeptUntilIdle: false,
  cardStateField: null,
  endMessage: null,
  badLineReaction: 'close',
  isUnsupportedLineSkipped: true,
  isLongLineEndOfFile: true,
  lineDuringJob: 'error',
  isJobEndedByLineInIdle: false,
  isJobEndedByConnectionChange: false,
};

const FLUIDNC_3: Family = {
  ...GRBL_ESP32,
  banner: "Grbl 3.9 [FluidNC v3.9.9 (wifi) '$' for help]",
  hasConnectBanner: false,
  getBuildInfo: () => [
    '[VER:3.9 FluidNC v3.9.9:]',
    '[OPT:PHS]',
    '[MSG: Machine: Laser]',
  ],
  firmwareInfo: formatFirmwareInfo(' FluidNC v3.9.9'),
  isFirmwareInfoRefusedInMotion: true,
  secondClient: 'accepted',
  areSettingsReadOnly: true,
  isBlockedByLimitAlarm: false,
  hasFullPowerSetting: false,
  isCarriageReturnALineEnd: false,
  hasStrictMultipart: false,
  isMismatchedUploadKept: true,
  isCardLockedByJob: false,
  hasCaptivePortal: false,
  hasExactListedSize: true,
  noCardStatus: 'No SD card',
  runReply: 'ok',
  missingFileReply: ['error:66'],
  noCardReply: ['error:60'],
  runInMotionReply: null,
  formatProgress: (percent, fileName) =>
    `SD:${percent.toFixed(2)},/sd/${fileName}`,
  badLineReaction: 'alarm',
  isUnsupportedLineSkipped: false,
  isLongLineEndOfFile: false,
  lineDuringJob: 'queued',
};

export const FAMILIES: Record<FamilyId, Family> = {
  grblEsp32: GRBL_ESP32,
  mks: {
    ...GRBL_ESP32,
    banner: "Grbl 1.1 ['$' for help]",
    getBuildInfo: plannerBlockCount => [
      '[VER:1.1.2022042101:]',
      `[OPT:VMPH,${plannerBlockCount},512]`,
      '[MSG:Using machine:MKS DLC32]',
    ],
    firmwareInfo: formatFirmwareInfo('1.1 (2022042101)'),
    isUnlockedAfterReset: true,
    isBlockedByLimitAlarm: false,
    listedNamePattern: /\.(nc|gc|gcode)$/i,
    endMessage: 'SD Print Finish!',
    isJobEndedByLineInIdle: true,
  },
  fluidNc3: FLUIDNC_3,
  fluidNc4: {
    ...FLUIDNC_3,
    banner: "Grbl 4.1 [FluidNC v4.1.1 (wifi) '$' for help]",
    getBuildInfo: () => [
      '[VER:4.1 FluidNC v4.1.1:]',
      '[OPT:PHS]',
      '[MSG: Machine: Laser]',
    ],
    firmwareInfo: formatFirmwareInfo(' FluidNC v4.1.1'),
    uploadSizeSource: 'query',
    isTcpBlockedByUpload: false,
    runReply: 'okAtEndOfFile',
    lineDuringJob: 'ownSocketQueued',
  },
  grblHal: {
    ...GRBL_ESP32,
    banner: "GrblHAL 1.1f ['$' or '$HELP' for help]",
    getBuildInfo: plannerBlockCount => [
      '[VER:1.1f.20261229:]',
      `[OPT:VNMSL,${plannerBlockCount},1024,3,0]`,
      '[NEWOPT:ENUMS,RT+,SED,WIFI,SD]',
      '[FIRMWARE:grblHAL]',
    ],
    firmwareInfo: formatFirmwareInfo('1.1f'),
    plannerBlockCount: 100,
    secondClient: 'refused',
    hasFullPowerSetting: false,
    isCarriageReturnALineEnd: false,
    isG92Stored: true,
    isBlockedByLimitAlarm: false,
    requiresHomingToUnlock: true,
    hasStrictMultipart: false,
    uploadSizeSource: 'none',
    isTcpBlockedByUpload: false,
    isCardLockedByJob: false,
    hasCaptivePortal: false,
    listedNamePattern: /^(?!.*\.gc$).{1,40}$/i,
    okStatus: 'ok',
    noCardStatus: null,
    cardFullStatus: 'ok',
    runPattern: /^\$F=(.*)$/i,
    listPattern: /^\$F$/i,
    deletePattern: /^\$FD=(.*)$/i,
    runReply: 'ok',
    missingFileReply: ['error:84'],
    noCardReply: ['error:65'],
    runInAlarmReply: ['error:9'],
    runInMotionReply: ['error:9'],
    formatProgress: (percent, fileName) =>
      `SD:${Math.min(percent, 99.9).toFixed(1)},${fileName}`,
    isProgressKeptUntilIdle: true,
    cardStateField: 'SD:1',
    endMessage: '[MSG:Pgm End]',
    badLineReaction: 'closeAndRepeatError',
    isUnsupportedLineSkipped: false,
    isLongLineEndOfFile: false,
    lineDuringJob: 'dropped',
    isJobEndedByConnectionChange: true,
  },
  /** A vendor's fork of Grbl_ESP32 that identifies as plain GRBL. */
  unknown: {
    ...GRBL_ESP32,
    banner: "Grbl 1.1h ['$' for help]",
    getBuildInfo: () => ['[VER:1.1h.20240101:]', '[OPT:VZ]'],
    firmwareInfo: null,
    hasFullPowerSetting: false,
  },
};

function formatFirmwareInfo(version: string): string {
  return `FW version:${version} # FW target:grbl-embedded # FW HW:Direct SD # primary sd:/sd # secondary sd:none # authentication:no # webcommunication: Sync: 81 # hostname:laser # axis:3`;
}
