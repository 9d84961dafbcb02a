import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Colors, Radius } from '../../theme';
import { AppText } from './AppText';
import { fieldStyles } from './FieldFrame';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface ToggleProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  /** `field` stands beside number fields; `row` fills a card's width. */
  layout?: 'row' | 'field';
  style?: StyleProp<ViewStyle>;
}

export function Toggle({
  label,
  description,
  isOn,
  onChange,
  layout = 'row',
  style,
}: ToggleProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) },
    ],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.onTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[layout === 'field' && fieldStyles.box, style]}
    >
      {layout === 'field' ? (
        <>
          <AppText variant="label" color={Colors.textSecondary}>
            {label}
          </AppText>
          {track}
        </>
      ) : (
        <ListRow title={label} subtitle={description} trailing={track} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 24 + THUMB_TRAVEL,
    padding: 2,
    borderRadius: Radius.pill,
    backgroundColor: Colors.borderStrong,
  },
  onTrack: { backgroundColor: Colors.primary },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: Radius.pill,
    backgroundColor: Colors.white,
  },
});
