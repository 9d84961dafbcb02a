import {
  laserProfileSchema,
  type LaserModel,
  type LaserProfile,
} from '../../../schemas/laserProfile';
import {
  createLaserProfile,
  DEFAULT_WIFI_PASSWORD,
  LASER_MODEL_SPECS,
  LASER_PROFILE_ID,
} from '../../catalog/laserModels';
import { AppError } from '../../errors/AppError';
import {
  selectLaserProfile,
  setLaserProfile,
} from '../slices/laserProfileSlice';
import type { AppThunk } from '../types';
import { getLaserSession, requireLaserProfile } from './session';

type ProfileKey = keyof LaserProfile;

const PASSWORD_KEY = `wifiPassword.${LASER_PROFILE_ID}`;
const ENDPOINT_KEYS: ProfileKey[] = ['host', 'port', 'tcpPort'];

/** The origin was computed from these. */
const GEOMETRY_KEYS: ProfileKey[] = [
  'bedW_mm',
  'bedH_mm',
  'homingCorner',
  'isXReversed',
  'isYReversed',
];

/** A change of these may mean another laser, for which the guided test says nothing. */
const IDENTITY_KEYS: ProfileKey[] = ['model', 'ssid', 'host'];

/** Throws `laserBusy` while the laser works, except for the address of a laser that cannot be reached. */
export function updateLaserProfile(
  changes: Partial<LaserProfile>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previous = requireLaserProfile(getState());
    const { data: profile } = laserProfileSchema.safeParse({
      ...previous,
      ...changes,
    });
    if (!profile) {
      throw new AppError('laserProfileInvalid');
    }
    const changedKeys = (Object.keys(changes) as ProfileKey[]).filter(
      key => profile[key] !== previous[key],
    );
    const hasChanged = (keys: ProfileKey[]) =>
      changedKeys.some(key => keys.includes(key));
    const session = dispatch(getLaserSession());
    const isAddressRepair =
      !session.connection.link &&
      changedKeys.every(key => key === 'ssid' || ENDPOINT_KEYS.includes(key));
    const isBusy = session.hasJobOnLaser || session.activities.current !== null;
    if (isBusy && changedKeys.length > 0 && !isAddressRepair) {
      throw new AppError('laserBusy');
    }

    if (hasChanged(IDENTITY_KEYS)) {
      profile.isLaserModeTested = false;
    }
    dispatch(setLaserProfile(profile));
    if (hasChanged([...GEOMETRY_KEYS, ...ENDPOINT_KEYS, ...IDENTITY_KEYS])) {
      session.clearOrigin();
    }
    if (hasChanged(ENDPOINT_KEYS) && !session.hasJobOnLaser) {
      session.connection.disconnect();
    }
  };
}

/** A change of model keeps the connection and axis settings, since it is often only a correction. */
export function chooseLaserModel(model: LaserModel): AppThunk<Promise<void>> {
  return async (dispatch, getState, { config }) => {
    const previous = selectLaserProfile(getState());
    if (!previous) {
      dispatch(
        setLaserProfile(createLaserProfile(model, config.defaultLaserEndpoint)),
      );
    } else if (previous.model !== model) {
      const { power_w, bedW_mm, bedH_mm } = LASER_MODEL_SPECS[model];
      await dispatch(
        updateLaserProfile({
          model,
          power_w: power_w ?? previous.power_w,
          bedW_mm,
          bedH_mm,
        }),
      );
    }
  };
}

export function readWifiPassword(): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { keychain }) =>
    (await keychain.getSecret(PASSWORD_KEY)) ?? DEFAULT_WIFI_PASSWORD;
}

/** An empty password is an open network. */
export function saveWifiPassword(password: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { keychain }) =>
    keychain.setSecret(PASSWORD_KEY, password);
}
