import { useTranslation } from 'react-i18next';
import type { Failure } from '../../errors/AppError';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import type { TaskRunner } from '../../hooks/useTask';
import { useServices } from '../../hooks/useServices';
import { getNextStep } from '../../laser/firmwareCodes';
import { joinLaserWifi } from '../../store/laser/connectionThunks';
import {
  enableLaserMode,
  homeLaser,
  unlockLaser,
} from '../../store/laser/motionThunks';
import { selectLaser } from '../../store/slices/laserSlice';
import { selectHasRunningJob } from '../monitor/monitorStatus';
import type { ButtonProps } from '../ui';

export interface FailureActionOptions {
  runTask: TaskRunner['runTask'];
  /** Omitted where the screen's own main button repeats the action. */
  onRetry?: () => void;
  /** Closes the sheet that shows the failure, which would cover the next screen. */
  onNavigate?: () => void;
  /** Offered next to Home, since homing itself can be what fails. */
  onSetOriginByHand?: () => void;
  /** Set where the screen manages the link itself: it omits Join and the ways to Laser setup. */
  isLinkScreen?: boolean;
}

/** Returns the next steps for a failure of the link or the laser. None of them fires the beam. */
export function useFailureActions(
  failure: Failure,
  {
    runTask,
    onRetry,
    onNavigate,
    onSetOriginByHand,
    isLinkScreen,
  }: FailureActionOptions,
): ButtonProps[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { device, wifi } = useServices();
  const canHome = useAppSelector(
    state => selectLaser(state).firmware?.canHome ?? false,
  );
  const hasJob = useAppSelector(selectHasRunningJob);

  const createTaskAction = (label: string, task: () => unknown) => ({
    label,
    onPress: () => runTask(task),
  });
  const createRouteAction = (
    label: string,
    routeName: 'LaserSetup' | 'BurnMonitor',
  ) => ({
    label,
    onPress() {
      onNavigate?.();
      navigation.navigate(routeName, undefined, { pop: true });
    },
  });
  const retry = onRetry ? [{ label: t('common.retry'), onPress: onRetry }] : [];
  const openSetup = isLinkScreen
    ? []
    : [createRouteAction(t('laser.actions.openSetup'), 'LaserSetup')];
  const openAppSettings = createTaskAction(t('common.openSettings'), () =>
    device.openAppSettings(),
  );
  const openWifiSettings = createTaskAction(
    t('laser.actions.openWifiSettings'),
    () => wifi.openWifiSettings(),
  );

  switch (failure.code) {
    case 'laserNotFound':
      return isLinkScreen
        ? retry
        : [
            createTaskAction(t('laser.actions.join'), () =>
              dispatch(joinLaserWifi()),
            ),
            ...retry,
          ];
    case 'wifiJoinFailed':
    case 'locationServicesOff':
      return [openWifiSettings, ...openSetup];
    case 'localNetworkDenied':
      return [openAppSettings];
    case 'wifiPermissionDenied':
      return [openAppSettings, openWifiSettings];
    case 'laserHttpFailed':
      return [...openSetup, ...retry];
    case 'laserModeOff':
      return [
        createTaskAction(t('laser.actions.enableLaserMode'), () =>
          dispatch(enableLaserMode()),
        ),
      ];
    case 'laserModeUnknown':
      return isLinkScreen
        ? []
        : [createRouteAction(t('laser.actions.testLaserMode'), 'LaserSetup')];
    case 'laserBusy':
      return hasJob
        ? [createRouteAction(t('laser.actions.openMonitor'), 'BurnMonitor')]
        : retry;
  }

  switch (getNextStep(failure, canHome)) {
    case 'unlock':
      return [
        createTaskAction(t('laser.actions.unlock'), () =>
          dispatch(unlockLaser()),
        ),
      ];
    case 'home':
      return [
        createTaskAction(t('laser.actions.home'), () => dispatch(homeLaser())),
        ...(onSetOriginByHand
          ? [{ label: t('laser.origin.byHand'), onPress: onSetOriginByHand }]
          : []),
      ];
    case 'retry':
      return retry;
  }
}
