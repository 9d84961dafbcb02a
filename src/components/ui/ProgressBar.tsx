import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Colors, DarkColors, Radius } from '../../theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  fraction: number;
  isDark?: boolean;
}

export function ProgressBar({ label, fraction, isDark }: ProgressBarProps) {
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: 200 }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isDark && styles.darkTrack]}
    >
      <Animated.View
        style={[styles.fill, isDark && styles.darkFill, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: Radius.pill,
    backgroundColor: Colors.border,
  },
  darkTrack: { backgroundColor: DarkColors.border },
  fill: {
    height: '100%',
    borderRadius: Radius.pill,
    backgroundColor: Colors.primary,
  },
  darkFill: { backgroundColor: DarkColors.progress },
});
