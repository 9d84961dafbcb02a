import { AppError, hasErrorCode, toFailure } from '../../errors/AppError';
import { findEndpoint, PROBE_TIMEOUT_MS } from '../../laser/findEndpoint';
import type { LaserSession } from '../../laser/LaserSession';
import { connectAndIdentify } from '../../laser/readiness';
import { runWithTimeout } from '../../laser/timeouts';
import { selectLaser, updateLaserState } from '../slices/laserSlice';
import type { AppThunk } from '../types';
import { readWifiPassword, updateLaserProfile } from './profileThunks';
import { getLaserSession, requireLaserProfile } from './session';

export interface ConnectOptions {
  /** For Laser setup only: elsewhere another address could be someone else's laser. */
  searchesCandidates?: boolean;
}

const JOIN_ERROR_CODES = {
  permissionDenied: 'wifiPermissionDenied',
  locationServicesOff: 'locationServicesOff',
  cancelled: 'cancelled',
};

/** Stores the first candidate endpoint that answers. Resolves false when none does. */
function adoptCandidateEndpoint(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { config, laserTransport, wifi }) => {
    const session = dispatch(getLaserSession());
    session.updateState({ connection: 'connecting', connectionFailure: null });
    await wifi.bindToWifi();
    const endpoint = await findEndpoint(
      laserTransport,
      requireLaserProfile(getState()),
      config.candidateLaserEndpoints,
    );
    if (!session.connection.link) {
      session.connection.disconnect();
    }
    if (endpoint) {
      await dispatch(updateLaserProfile(endpoint));
    }
    return endpoint !== null;
  };
}

export function connectLaser({
  searchesCandidates = false,
}: ConnectOptions = {}): AppThunk<Promise<void>> {
  return async dispatch => {
    const session = dispatch(getLaserSession());
    try {
      await connectAndIdentify(session);
    } catch (error) {
      const canSearch =
        searchesCandidates &&
        hasErrorCode(error, 'laserNotFound') &&
        !session.hasJobOnLaser;
      if (!canSearch) {
        throw error;
      }
      if (!(await dispatch(adoptCandidateEndpoint()))) {
        session.updateState({ connectionFailure: toFailure(error) });
        throw error;
      }
      await connectAndIdentify(session);
    }
  };
}

/** Joining a network that the phone is already on fails on iOS, and shows a needless dialog on Android. */
async function probeLaser({ connection }: LaserSession): Promise<boolean> {
  const probe = connection.link
    ? connection.connect()
    : runWithTimeout(
        { timeoutMs: PROBE_TIMEOUT_MS, errorCode: 'laserNotFound' },
        () => connection.connect(),
      );
  try {
    await probe;
    return true;
  } catch {
    connection.disconnect();
    return false;
  }
}

function joinAndConnect(options: ConnectOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState, { wifi }) => {
    const { ssid } = requireLaserProfile(getState());
    const password = await dispatch(readWifiPassword());
    const outcome = ssid ? await wifi.joinNetwork(ssid, password) : 'failed';
    if (outcome !== 'joined' && outcome !== 'failed') {
      throw new AppError(JOIN_ERROR_CODES[outcome]);
    }
    // Both platforms can report a failure for a network that is up, so only the laser's answer counts.
    await dispatch(connectLaser(options)).catch(cause => {
      const isJoinFailure =
        outcome === 'failed' && hasErrorCode(cause, 'laserNotFound');
      throw isJoinFailure
        ? new AppError('wifiJoinFailed', {}, { cause })
        : cause;
    });
  };
}

export function joinLaserWifi(
  options: ConnectOptions = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectLaser(getState()).isJoining) {
      throw new AppError('cancelled');
    }
    const session = dispatch(getLaserSession());
    dispatch(updateLaserState({ isJoining: true }));
    try {
      const isReachable = await probeLaser(session);
      await dispatch(isReachable ? connectLaser() : joinAndConnect(options));
    } catch (error) {
      if (!session.connection.link && !hasErrorCode(error, 'cancelled')) {
        session.updateState({ connectionFailure: toFailure(error) });
      }
      if (session.hasJobOnLaser) {
        session.connection.reconnect();
      }
      throw error;
    } finally {
      dispatch(updateLaserState({ isJoining: false }));
    }
  };
}

/** Gives the phone its internet back. Refused while the laser works, since Stop would be out of reach. */
export function leaveLaserWifi(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { wifi }) => {
    const session = dispatch(getLaserSession());
    if (session.hasJobOnLaser || session.activities.current) {
      throw new AppError('laserBusy');
    }
    session.connection.disconnect();
    await wifi.leaveNetwork(requireLaserProfile(getState()).ssid);
  };
}
