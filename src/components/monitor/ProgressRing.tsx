import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { DarkColors } from '../../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** In a viewBox of 100 units. */
const RING_RADIUS = 48.5;
const RING_WIDTH = 2.6;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CONTENT_FRACTION = 0.86;

/** The interval between two status reports, so that the ring moves without a pause. */
const STEP_DURATION_MS = 500;

interface ProgressRingProps {
  fraction: number;
  color: string;
  children: ReactNode;
}

/** The largest ring that fits the parent view, round `children`. The screen states the figure. */
export function ProgressRing({ fraction, color, children }: ProgressRingProps) {
  const [size, setSize] = useState(0);
  const shownFraction = useSharedValue(fraction);
  useEffect(() => {
    // A drop starts a new phase, which must not look like the last one running backwards.
    const duration = fraction < shownFraction.get() ? 0 : STEP_DURATION_MS;
    shownFraction.set(
      withTiming(fraction, { duration, easing: Easing.linear }),
    );
  }, [fraction, shownFraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - shownFraction.value),
  }));
  const circleProps = {
    cx: 50,
    cy: 50,
    r: RING_RADIUS,
    fill: 'none',
    strokeWidth: RING_WIDTH,
  };
  const contentSize = CONTENT_FRACTION * size;

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height))
      }
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
        aria-hidden
      >
        <Circle {...circleProps} stroke={DarkColors.border} />
        <AnimatedCircle
          {...circleProps}
          stroke={fraction > 0 ? color : 'none'}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          transform="rotate(-90 50 50)"
          animatedProps={arcProps}
        />
      </Svg>
      <View
        style={[styles.content, { width: contentSize, height: contentSize }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  content: { alignItems: 'center', justifyContent: 'center' },
});
