import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import type { TaskRunner } from '../../hooks/useTask';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { setOriginAtHead, unlockLaser } from '../../store/laser/motionThunks';
import { selectLaser } from '../../store/slices/laserSlice';
import { Colors, Spacing } from '../../theme';
import { AppText, Button } from '../ui';
import { useArmingDelay } from './useArmingDelay';

/** The bed from above, with the head on its way to the front-left corner. */
function OriginDiagram({ height }: { height: number }) {
  return (
    <Svg
      width={1.25 * height}
      height={height}
      viewBox="0 0 200 160"
      aria-hidden
    >
      <Rect
        x={14}
        y={6}
        width={172}
        height={146}
        rx={12}
        fill={Colors.background}
        stroke={Colors.text}
        strokeWidth={5}
      />
      <Path
        d="M57 9v140M100 9v140M143 9v140M17 43h166M17 79h166M17 115h166"
        stroke={Colors.border}
      />
      <G opacity={0.22}>
        <Path d="M14 48h172" stroke={Colors.text} strokeWidth={5} />
        <Rect x={118} y={35} width={26} height={26} rx={6} fill={Colors.text} />
      </G>
      <G
        fill="none"
        stroke={Colors.selection}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M112 63 62 108" strokeDasharray={[1, 8]} />
        <Path d="m73 110-14 1 2-14" />
      </G>
      <Path d="M14 131h172" stroke={Colors.text} strokeWidth={5} />
      <Circle cx={35} cy={131} r={27} fill={Colors.primary} opacity={0.18} />
      <Rect
        x={21}
        y={117}
        width={28}
        height={28}
        rx={7}
        fill={Colors.primary}
      />
      <Circle cx={35} cy={131} r={4.5} fill={Colors.white} />
    </Svg>
  );
}

interface OriginStepProps {
  task: TaskRunner;
  onOriginSet?: () => void;
}

/** Sets X0 Y0 on a laser that cannot home, and so does not know where its head is. */
export function OriginStep({ task, onOriginSet }: OriginStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isNarrow } = useWindowLayout();
  const isArmed = useArmingDelay();
  const isLocked = useAppSelector(state => selectLaser(state).alarm !== null);

  async function setOrigin() {
    if (isLocked) {
      await dispatch(unlockLaser());
    }
    await dispatch(setOriginAtHead());
    onOriginSet?.();
  }

  return (
    <>
      <View style={styles.centered}>
        <OriginDiagram height={isNarrow ? 130 : 170} />
        <AppText variant="label" color={Colors.textSecondary} aria-hidden>
          {t('laser.origin.front')}
        </AppText>
      </View>
      <View style={styles.centered}>
        <AppText variant="heading" align="center">
          {t('laser.origin.instruction')}
        </AppText>
        <AppText color={Colors.textSecondary} align="center">
          {t('laser.origin.explanation')}
        </AppText>
      </View>
      <Button
        label={t('laser.origin.confirm')}
        isDisabled={!isArmed}
        isLoading={task.isRunning}
        // No Retry: it could take a head that has since moved for the corner.
        onPress={() => task.runTask(setOrigin, { canRetry: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', gap: Spacing.xs },
});
