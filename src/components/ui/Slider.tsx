import { useState } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Colors, MIN_TOUCH_SIZE, Radius, Spacing } from '../../theme';
import { AppText } from './AppText';

const THUMB_SIZE = 26;
const ACCESSIBILITY_STEP_COUNT = 20;

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?(value: number): string;
  /** Called for each step of a drag. */
  onChange?(value: number): void;
  /** Called once, when the drag ends. */
  onCommit(value: number): void;
}

export function Slider({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
  onCommit,
}: SliderProps) {
  const { hasLargeText } = useWindowLayout();
  const [trackWidth, setTrackWidth] = useState(0);
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const shownValue = draggedValue ?? value;

  const roundToStep = (rawValue: number) =>
    Math.min(
      max,
      Math.max(min, Number((Math.round(rawValue / step) * step).toFixed(4))),
    );
  const getValueAt = (x: number) =>
    roundToStep(min + ((x - THUMB_SIZE / 2) / trackWidth) * (max - min));
  const toPercent = (distance: number): DimensionValue =>
    `${(100 * distance) / (max - min)}%`;

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => {
      const nextValue = getValueAt(x);
      if (nextValue !== shownValue) {
        setDraggedValue(nextValue);
        onChange?.(nextValue);
      }
    })
    .onEnd(({ x }) => {
      onCommit(getValueAt(x));
      setDraggedValue(null);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onCommit(getValueAt(x)));

  // A range that spans zero fills from zero.
  const fillOrigin = roundToStep(0);
  const accessibilityStep = Math.max(
    step,
    (max - min) / ACCESSIBILITY_STEP_COUNT,
  );
  return (
    <View style={[styles.row, hasLargeText && styles.wrappingRow]}>
      <AppText
        aria-hidden
        style={hasLargeText ? styles.fullWidthLabel : styles.label}
      >
        {label}
      </AppText>
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuetext={formatValue(shownValue)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            onCommit(
              roundToStep(
                value +
                  (nativeEvent.actionName === 'increment'
                    ? accessibilityStep
                    : -accessibilityStep),
              ),
            )
          }
          style={styles.touchArea}
        >
          <View
            style={styles.track}
            onLayout={({ nativeEvent }) =>
              setTrackWidth(nativeEvent.layout.width)
            }
          >
            <View
              style={[
                styles.fill,
                {
                  left: toPercent(Math.min(fillOrigin, shownValue) - min),
                  width: toPercent(Math.abs(shownValue - fillOrigin)),
                },
              ]}
            />
            <View
              style={[
                styles.thumb,
                {
                  left: toPercent(
                    Math.min(max, Math.max(min, shownValue)) - min,
                  ),
                },
              ]}
            />
          </View>
        </View>
      </GestureDetector>
      <AppText
        aria-hidden
        variant="bodyStrong"
        align="right"
        style={styles.value}
      >
        {formatValue(shownValue)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.xs },
  label: { minWidth: 102, maxWidth: '40%' },
  wrappingRow: { flexWrap: 'wrap', rowGap: 0 },
  fullWidthLabel: { width: '100%' },
  value: { minWidth: 48 },
  touchArea: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    height: 6,
    justifyContent: 'center',
    borderRadius: Radius.pill,
    backgroundColor: Colors.border,
  },
  fill: {
    position: 'absolute',
    height: 6,
    borderRadius: Radius.pill,
    backgroundColor: Colors.primary,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: Colors.border,
    backgroundColor: Colors.white,
    boxShadow: '0 2px 6px rgba(90, 46, 24, 0.25)',
  },
});
