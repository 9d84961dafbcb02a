import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Colors, MIN_TOUCH_SIZE, Radius, Shadow, Spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Shown instead of the label. */
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: ReadonlyArray<SegmentOption<Value>>;
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const { hasLargeText } = useWindowLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, hasLargeText && styles.wrappingTrack, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? Colors.text : Colors.textSecondary;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasLargeText ? styles.fittedSegment : styles.equalSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            {option.icon ? (
              <Icon name={option.icon} size={20} color={color} />
            ) : (
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={color}
                align="center"
                style={styles.label}
              >
                {option.label}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: Radius.card,
    backgroundColor: Colors.canvas,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  equalSegment: { flex: 1 },
  fittedSegment: { flexGrow: 1, paddingHorizontal: Spacing.md },
  segment: {
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Spacing.xs,
    borderRadius: Radius.card - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: Colors.white, ...Shadow.card },
  label: { fontSize: 14 },
});
