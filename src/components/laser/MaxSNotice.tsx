import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { selectLaserProfile } from '../../store/slices/laserProfileSlice';
import { selectDifferingMaxS } from '../../store/slices/laserSlice';
import { Notice } from '../ui';

/** Renders nothing unless the laser's full-power S value overrides the profile's. */
export function MaxSNotice() {
  const { t } = useTranslation();
  const reported = useAppSelector(selectDifferingMaxS);
  const configured = useAppSelector(state => selectLaserProfile(state)?.maxS);
  return (
    reported !== null && (
      <Notice
        tone="info"
        icon="flash-outline"
        message={t('laser.checks.maxS', { reported, configured })}
      />
    )
  );
}
