import {
  isJobOnLaser,
  isJobPreparing,
  type BurnJob,
} from '../../../schemas/burnJob';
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
import { selectBurnJob, setBurnJob } from '../slices/burnSlice';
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
      // Runs beside the attempt, to fit its deadline, and on the HTTP port, to leave the one TCP slot free.
      wifi.isLocalNetworkDenied({ host, port }).then(
        result => (isDenied = result),
        () => {},
      );
      await wifi.bindToWifi();
    },
    isAccessDenied: () => isDenied,
  };
}

/** Keeps the reminder and the screen lock in step with the job. Neither may make a burn fail. */
export function syncPhoneWithJob(): AppThunk {
  return (_dispatch, getState, { device, notifications }) => {
    const state = selectBurnJob(getState())?.state ?? 'stopped';
    device.setKeepAwake(
      isJobPreparing(state) ||
        state === 'ready' ||
        (isJobOnLaser(state) && selectMustKeepAppOpen(getState())),
    );
    const reminderChange = isJobOnLaser(state)
      ? notifications.showBurnReminder({
          title: i18n.t('reminder.title'),
          body: i18n.t('reminder.body'),
          channelName: i18n.t('reminder.channelName'),
        })
      : notifications.cancelBurnReminder();
    reminderChange.catch(() => {});
  };
}

export function publishBurnJob(job: BurnJob): AppThunk {
  return (dispatch, getState) => {
    const previous = selectBurnJob(getState());
    const errorMessage = job.failure ? describeFailure(job.failure) : undefined;
    dispatch(setBurnJob({ ...job, errorMessage }));
    // Showing the reminder again at each pause would sound it again.
    const isPauseChange = [previous?.state, job.state].every(
      state => state === 'running' || state === 'paused',
    );
    if (job.state !== previous?.state && !isPauseChange) {
      dispatch(syncPhoneWithJob());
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
