import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Colors, Radius } from '../../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  borderRadius = Radius.small,
}: SkeletonProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () =>
      opacity.set(withRepeat(withTiming(0.45, { duration: 700 }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[
        { width, height, borderRadius, backgroundColor: Colors.border },
        pulseStyle,
      ]}
    />
  );
}
