import { isJobOnLaser, type BurnJob } from '../../../schemas/burnJob';
import type { LaserProfile } from '../../../schemas/laserProfile';
import { AppError } from '../../errors/AppError';
import type { LaserNetwork } from '../../laser/Connection';
import { LaserSession } from '../../laser/LaserSession';
import type { LaserState } from '../../laser/laserState';
import { describeFailure } from '../../localization/describeError';
import { i18n } from '../../localization/i18n';
import type { AppServices } from '../../services/AppServices';
import type { WifiService } from '../../services/deviceServices';
import { memoizeByServices } from '../../services/memoizeByServices';
import {
  selectBurnJob,
  selectIsBurnActive,
  setBurnJob,
} from '../slices/burnSlice';
import {
  selectLaserProfile,
  setLaserProfile,
} from '../slices/laserProfileSlice';
import {
  selectFirmware,
  selectMustKeepAppOpen,
  updateLaserState,
} from '../slices/laserSlice';
import type { AppDispatch, AppThunk, RootState } from '../types';

export function requireLaserProfile(state: RootState): LaserProfile {
  const profile = selectLaserProfile(state);
  if (!profile) {
    throw new AppError('laserProfileRequired');
  }
  return profile;
}

function createLaserNetwork(
  wifi: WifiService,
  getProfile: () => LaserProfile,
): LaserNetwork {
  let isDenied = false;
  return {
    async prepareRoute() {
      const { host, port } = getProfile();
      isDenied = false;
      // Runs beside the attempt, to fit its deadline.
      wifi.isLocalNetworkDenied({ host, port }).then(
        result => (isDenied = result),
        () => {},
      );
      await wifi.bindToWifi();
    },
    isAccessDenied: () => isDenied,
  };
}

/** A failure of the notification must not affect the burn. */
export function syncBurnReminder(): AppThunk {
  return (_dispatch, getState, { notifications }) => {
    const job = selectBurnJob(getState());
    const change =
      job && isJobOnLaser(job.state)
        ? notifications.showBurnReminder({
            title: i18n.t('reminder.title'),
            body: i18n.t('reminder.body'),
            channelName: i18n.t('reminder.channelName'),
          })
        : notifications.cancelBurnReminder();
    change.catch(() => {});
  };
}

/** A locked screen cancels an upload, and can stop a job on grblHAL. */
export function syncKeepAwake(): AppThunk {
  return (_dispatch, getState, { device }) => {
    const job = selectBurnJob(getState());
    const isBurning = job?.state === 'running' || job?.state === 'paused';
    device.setKeepAwake(
      isBurning
        ? selectMustKeepAppOpen(getState())
        : selectIsBurnActive(getState()),
    );
  };
}

export function publishBurnJob(job: BurnJob): AppThunk {
  return (dispatch, getState) => {
    const previousState = selectBurnJob(getState())?.state ?? 'stopped';
    const errorMessage = job.failure ? describeFailure(job.failure) : undefined;
    dispatch(setBurnJob({ ...job, errorMessage }));
    if (job.state !== previousState) {
      dispatch(syncKeepAwake());
    }
    if (isJobOnLaser(job.state) !== isJobOnLaser(previousState)) {
      dispatch(syncBurnReminder());
    }
  };
}

function publishLaserState(changes: Partial<LaserState>): AppThunk {
  return (dispatch, getState, { wifi }) => {
    dispatch(updateLaserState(changes));
    if (changes.connection === 'connected') {
      const lastConnectedAt = new Date().toISOString();
      dispatch(
        setLaserProfile({
          ...requireLaserProfile(getState()),
          lastConnectedAt,
        }),
      );
    } else if (changes.connection === 'disconnected') {
      // A process that stays bound to a Wi-Fi without internet cannot reach the backend.
      wifi.unbindFromWifi();
    }
  };
}

const getSessionOfServices = memoizeByServices(
  (services: AppServices, dispatch: AppDispatch, getState: () => RootState) => {
    const getProfile = () => requireLaserProfile(getState());
    return new LaserSession({
      transport: services.laserTransport,
      network: createLaserNetwork(services.wifi, getProfile),
      getProfile,
      getFirmware: () => selectFirmware(getState()),
      setFirmware(firmware) {
        // An equal value keeps its identity, so that the estimate is not computed again.
        const known = selectFirmware(getState());
        if (JSON.stringify(firmware) !== JSON.stringify(known)) {
          dispatch(updateLaserState({ firmware }));
        }
      },
      onStateChange: changes => dispatch(publishLaserState(changes)),
      onJobChange(record) {
        const job = selectBurnJob(getState());
        if (job?.fileName === record.fileName) {
          dispatch(publishBurnJob({ ...job, ...record }));
        }
      },
    });
  },
);

/** Returns the app's one session, whose state is mirrored in the laser and burn slices. */
export function getLaserSession(): AppThunk<LaserSession> {
  return (dispatch, getState, services) =>
    getSessionOfServices(services, dispatch, getState);
}
