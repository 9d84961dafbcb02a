import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const SLIDE_DISTANCE = 24;
const DURATION_MS = 180;

interface PanelTransitionProps {
  height?: number;
  children: ReactNode;
}

/** Slides a panel in. An `entering` animation would hide it at first, and a hidden field cannot take the focus. */
export function PanelTransition({ height, children }: PanelTransitionProps) {
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => {
    offset.set(withTiming(0, { duration: DURATION_MS }));
  }, [offset]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / SLIDE_DISTANCE,
    transform: [{ translateY: offset.get() }],
  }));
  return (
    <Animated.View style={[styles.panel, { height }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ panel: { flexShrink: 1 } });
