import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { commitPendingEdit } from './pendingEdit';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.4;

interface TouchableProps
  extends Omit<
    PressableProps,
    'style' | 'onPress' | 'onPressIn' | 'onPressOut'
  > {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of every control: a button by default, with press feedback. */
export function Touchable({
  style,
  onPress,
  disabled,
  role = 'button',
  ...pressableProps
}: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.value * (1 - PRESSED_OPACITY)),
    transform: [{ scale: 1 - pressProgress.value * (1 - PRESSED_SCALE) }],
  }));

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => {
        commitPendingEdit();
        pressProgress.set(withTiming(1, { duration: 70 }));
      }}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: 160 }))}
      onPress={() => {
        // A screen reader activates a control without a press-in.
        commitPendingEdit();
        onPress?.();
      }}
      style={[StyleSheet.flatten(style), animatedStyle]}
      {...pressableProps}
    />
  );
}
