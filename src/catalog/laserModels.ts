import type {
  LaserModel,
  LaserPower,
  LaserProfile,
} from '../../schemas/laserProfile';

export interface LaserModelSpec {
  /** A product name, so it is not translated. */
  name: string;
  /** Null where the model is sold with several modules, so the user is asked. */
  power_w: LaserPower | null;
  bedW_mm: number;
  bedH_mm: number;
}

/** The T1's bed size is not published; 100 mm is an assumption that the user can edit. */
export const LASER_MODEL_SPECS: Record<LaserModel, LaserModelSpec> = {
  T1_3W: { name: 'T1-3W', power_w: 3, bedW_mm: 100, bedH_mm: 100 },
  T1_7W: { name: 'T1-7W', power_w: 7, bedW_mm: 100, bedH_mm: 100 },
  T1_12W: { name: 'T1-12W', power_w: 12, bedW_mm: 100, bedH_mm: 100 },
  A4_400: { name: 'A4-400', power_w: null, bedW_mm: 400, bedH_mm: 400 },
  K4_400: { name: 'K4-400', power_w: null, bedW_mm: 400, bedH_mm: 400 },
  GENERIC: { name: 'Generic GRBL', power_w: null, bedW_mm: 300, bedH_mm: 300 },
};

/** The factory access point of MKS boards. */
const DEFAULT_SSID = 'MKS_DLC';
export const DEFAULT_WIFI_PASSWORD = '12345678';

const DEFAULT_POWER_W = 7;
const DEFAULT_MAX_S = 1000;

/** The app keeps one profile, so its keychain entry survives a change of model. */
export const LASER_PROFILE_ID = 'laser';

export function createLaserProfile(
  model: LaserModel,
  { host, port, tcpPort }: Pick<LaserProfile, 'host' | 'port' | 'tcpPort'>,
): LaserProfile {
  const { power_w, bedW_mm, bedH_mm } = LASER_MODEL_SPECS[model];
  return {
    id: LASER_PROFILE_ID,
    model,
    power_w: power_w ?? DEFAULT_POWER_W,
    bedW_mm,
    bedH_mm,
    maxS: DEFAULT_MAX_S,
    ssid: DEFAULT_SSID,
    host,
    port,
    tcpPort,
    homingCorner: 'frontLeft',
    isXReversed: false,
    isYReversed: false,
    scanOffset_mm: 0,
    isOneWayScan: false,
    isLaserModeTested: false,
  };
}
