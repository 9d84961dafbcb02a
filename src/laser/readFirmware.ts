import type { LaserFirmware } from '../../schemas/laserFirmware';
import { detectFamily, FIRMWARE_FAMILIES } from './families';
import { parseDecimal } from './lineParser';

/** Sends one `$` command and returns its text lines; none when the firmware refuses it. */
export type Query = (command: string) => Promise<string[]>;

/** Where FluidNC versions without the numbered settings keep the same values. */
const CONFIG_PATHS_BY_SETTING = {
  110: '/axes/x/max_rate_mm_per_min',
  111: '/axes/y/max_rate_mm_per_min',
  120: '/axes/x/acceleration_mm_per_sec2',
  121: '/axes/y/acceleration_mm_per_sec2',
  130: '/axes/x/max_travel_mm',
  131: '/axes/y/max_travel_mm',
};

type Settings = Map<string, number | null>;

function parseSettings(lines: string[]): Settings {
  const settings: Settings = new Map();
  for (const line of lines) {
    // Some vendor builds follow the value with its description.
    const match = line.match(/^\$(\d+)=\s*([^\s(]+)/);
    if (match) {
      settings.set(match[1], parseDecimal(match[2]));
    }
  }
  return settings;
}

/** Reads the last number of a named setting, ignoring the percentages of a speed map. */
async function readNamedSetting(
  query: Query,
  name: string,
): Promise<number | null> {
  const lines = await query(`$${name}`);
  const line = lines.find(text => text.startsWith('$'));
  return parseDecimal(line?.match(/[= ]([\d.]+)(=[\d.]+%)?$/)?.[1]);
}

/**
 * Grbl_ESP32 has `$Laser/FullPower` and `$32` whatever its spindle type, but obeys them only for the
 * type `LASER`. A firmware that reports no type is taken to obey them.
 */
async function readSpindle(
  query: Query,
): Promise<{ fullPower: number | null; mayIgnoreLaserMode: boolean }> {
  const fullPower = await readNamedSetting(query, 'Laser/FullPower');
  const typeLines = fullPower === null ? [] : await query('$Spindle/Type');
  const isOtherType = typeLines.some(line =>
    /^\$Spindle\/Type=(?!LASER)/i.test(line),
  );
  return {
    fullPower: isOtherType ? null : fullPower,
    mayIgnoreLaserMode: isOtherType,
  };
}

function toPositive(value: number | null | undefined): number | null {
  return value && value > 0 ? value : null;
}

function getAxisValues(settings: Settings, xSettingNumber: number) {
  const x = toPositive(settings.get(String(xSettingNumber)));
  const y = toPositive(settings.get(String(xSettingNumber + 1)));
  return x && y ? { x, y } : null;
}

function getLaserMode(settings: Settings): LaserFirmware['laserMode'] {
  const mode = settings.get('32') ?? null;
  if (mode === null) {
    return 'unknown';
  }
  // On grblHAL, 2 is lathe mode.
  return mode === 1 ? 'on' : 'off';
}

/** Must not run during a job: a text line can end the job, or be executed after it. */
export async function readFirmware(query: Query): Promise<LaserFirmware> {
  let buildInfo = (await query('$I')).join('\n');
  if (detectFamily(buildInfo) === 'unknown') {
    // grblHAL's compatibility builds name themselves only in the extended reply.
    buildInfo += `\n${(await query('$I+')).join('\n')}`;
  }
  const familyId = detectFamily(buildInfo);
  const family = FIRMWARE_FAMILIES[familyId];
  const settings = parseSettings(await query('$$'));

  if (family.hasConfigFile) {
    const paths = { ...CONFIG_PATHS_BY_SETTING, 30: '/Laser/speed_map' };
    for (const [number, path] of Object.entries(paths)) {
      if (!settings.has(number)) {
        settings.set(number, await readNamedSetting(query, path));
      }
    }
  }
  const spindle = family.hasSpindleType ? await readSpindle(query) : null;
  const laserMode = getLaserMode(settings);
  const blockCount = parseDecimal(buildInfo.match(/\[OPT:[^,\]]*,(\d+)/)?.[1]);
  const directionMask = settings.get('23') ?? null;

  return {
    familyId,
    version: buildInfo.match(/\[VER:([^:\]]*)/)?.[1].trim() ?? '',
    laserMode:
      laserMode === 'on' && spindle?.mayIgnoreLaserMode ? 'unknown' : laserMode,
    maxS: toPositive(spindle?.fullPower) ?? toPositive(settings.get('30')),
    maxFeedMmPerMin: getAxisValues(settings, 110),
    accelerationMmPerS2: getAxisValues(settings, 120),
    travelMm: getAxisValues(settings, 130),
    plannerBlockCount:
      toPositive(blockCount) ?? family.defaultPlannerBlockCount,
    reportsInches: settings.get('13') === 1,
    // On grblHAL `$22` is a bit field.
    canHome: ((settings.get('22') ?? 0) & 1) === 1,
    homingDirectionMask: directionMask === null ? null : directionMask & 3,
    homingPullOffMm: toPositive(settings.get('27')) ?? 0,
  };
}
