import { FirstRunSetup } from '../components/laser/FirstRunSetup';
import { LaserSettings } from '../components/laser/LaserSettings';
import type { ScreenProps } from '../hooks/routes';
import { useAppSelector } from '../hooks/store';
import { selectLaserProfile } from '../store/slices/laserProfileSlice';

export function LaserSetupScreen({ route }: ScreenProps<'LaserSetup'>) {
  const profile = useAppSelector(selectLaserProfile);
  return profile && !route.params?.isFirstRun ? (
    <LaserSettings profile={profile} />
  ) : (
    <FirstRunSetup />
  );
}
