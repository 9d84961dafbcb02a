import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { LASER_MODEL_SPECS } from '../../../catalog/laserModels';
import type { Viewport } from '../../../engine/canvas/viewport';
import { useAppSelector } from '../../../hooks/store';
import { describeSize } from '../../../localization/measurements';
import { selectLaserProfile } from '../../../store/slices/laserProfileSlice';
import { Colors, Spacing } from '../../../theme';
import { AppText } from '../../ui';

/** Names the bed, under its front-left corner. */
export function BedCaption({ viewport }: { viewport: SharedValue<Viewport> }) {
  const { t } = useTranslation();
  const profile = useAppSelector(selectLaserProfile);
  const animatedStyle = useAnimatedStyle(() => {
    const { originX, originY } = viewport.get();
    return { transform: [{ translateX: originX }, { translateY: originY }] };
  });
  return (
    <Animated.View style={[styles.caption, animatedStyle]}>
      {profile && (
        <AppText
          variant="caption"
          color={Colors.textSecondary}
          maxFontSizeMultiplier={1.2}
        >
          {t('editor.canvas.bedCaption', {
            laser: LASER_MODEL_SPECS[profile.model].name,
            size: describeSize(profile.bedW_mm, profile.bedH_mm),
          })}
        </AppText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    left: 0,
    top: Spacing.sm,
    pointerEvents: 'none',
  },
});
