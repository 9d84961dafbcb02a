import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/routes';
import { useAppSelector } from '../../hooks/store';
import { selectLaser } from '../../store/slices/laserSlice';
import type { RootState } from '../../store/types';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Badge, Touchable, type Tone } from '../ui';

const STATUS_TONES = {
  disconnected: 'neutral',
  connecting: 'warning',
  reconnecting: 'warning',
  connected: 'success',
  locked: 'danger',
} satisfies Record<string, Tone>;

function selectStatus(state: RootState): keyof typeof STATUS_TONES {
  const { connection, isJoining, alarm } = selectLaser(state);
  if (connection === 'connected') {
    return alarm ? 'locked' : 'connected';
  }
  return isJoining ? 'connecting' : connection;
}

export function ConnectionBadge() {
  const { t } = useTranslation();
  const status = useAppSelector(selectStatus);
  return (
    <Badge
      isStatus
      tone={STATUS_TONES[status]}
      label={t(`laser.status.${status}`)}
    />
  );
}

/** The link's state, as a button that opens Laser setup. */
export function ConnectionChip() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useAppSelector(selectStatus);
  return (
    <Touchable
      aria-label={t('laser.chipLabel', {
        status: t(`laser.status.${status}`),
      })}
      onPress={() => navigation.navigate('LaserSetup')}
      style={styles.chip}
    >
      <ConnectionBadge />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', flexShrink: 1 },
});
