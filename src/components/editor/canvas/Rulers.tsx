import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  calculateGrid,
  listSteps,
  toCanvasPoint,
  type Grid,
  type Size,
  type Viewport,
} from '../../../engine/canvas/viewport';
import type { Bounds } from '../../../engine/geometry/types';
import { Colors } from '../../../theme';
import { AppText } from '../../ui';
import { AnimatedPath, CanvasLayer } from './animatedSvg';

const TICKS_PER_STEP = 5;
const MAJOR_TICK_PT = 8;
const MINOR_TICK_PT = 4;
/** Labels are hidden in the corner where the two rulers meet. */
const CORNER_PT = 22;

/** Follows the viewport, but renders only when a ruler step enters or leaves the view. */
export function useGrid(viewport: SharedValue<Viewport>, canvas: Size): Grid {
  const [grid, setGrid] = useState(() => calculateGrid(viewport.get(), canvas));
  useAnimatedReaction(
    () => calculateGrid(viewport.get(), canvas),
    (current, previous) => {
      if (JSON.stringify(current) !== JSON.stringify(previous)) {
        scheduleOnRN(setGrid, current);
      }
    },
  );
  return grid;
}

interface RulerLabelProps {
  viewport: SharedValue<Viewport>;
  axis: 'x' | 'y';
  valueMm: number;
}

const RulerLabel = memo(function RulerLabelView({
  viewport,
  axis,
  valueMm,
}: RulerLabelProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = toCanvasPoint({ x: valueMm, y: valueMm }, viewport.get());
    return {
      opacity: (axis === 'x' ? x : y - CORNER_PT / 2) < CORNER_PT ? 0 : 1,
      transform: [
        { translateX: axis === 'x' ? x + 3 : 6 },
        { translateY: axis === 'x' ? 5 : y - 15 },
      ],
    };
  });
  return (
    <Animated.View style={[styles.label, animatedStyle]}>
      <AppText
        variant="label"
        color={Colors.textSecondary}
        allowFontScaling={false}
        style={styles.labelText}
      >
        {valueMm}
      </AppText>
    </Animated.View>
  );
});

interface RulersProps {
  viewport: SharedValue<Viewport>;
  canvas: Size;
  bed: Bounds;
  grid: Grid;
}

export const Rulers = memo(function RulersView({
  viewport,
  canvas,
  bed,
  grid,
}: RulersProps) {
  const tickProps = useAnimatedProps(() => {
    const view = viewport.get();
    const { stepMm, minX, maxX, minY, maxY } = calculateGrid(view, canvas);
    const tickMm = stepMm / TICKS_PER_STEP;
    const getLength = (index: number) =>
      index % TICKS_PER_STEP === 0 ? MAJOR_TICK_PT : MINOR_TICK_PT;
    const topTicks = listSteps(minX, maxX, tickMm).map(
      (x, index) =>
        `M${toCanvasPoint({ x, y: 0 }, view).x} 0v${getLength(index)}`,
    );
    const leftTicks = listSteps(minY, maxY, tickMm).map(
      (y, index) =>
        `M0 ${toCanvasPoint({ x: 0, y }, view).y}h${getLength(index)}`,
    );
    return { d: topTicks.join('') + leftTicks.join('') };
  });
  const renderLabels = (axis: 'x' | 'y', min: number, max: number) =>
    listSteps(Math.max(0, min), max, grid.stepMm).map(valueMm => (
      <RulerLabel
        key={valueMm}
        viewport={viewport}
        axis={axis}
        valueMm={valueMm}
      />
    ));

  return (
    <View aria-hidden style={styles.rulers}>
      <CanvasLayer>
        <AnimatedPath animatedProps={tickProps} stroke={Colors.borderStrong} />
      </CanvasLayer>
      {renderLabels('x', grid.minX, Math.min(grid.maxX, bed.maxX))}
      {renderLabels('y', grid.minY, Math.min(grid.maxY, bed.maxY))}
    </View>
  );
});

const styles = StyleSheet.create({
  rulers: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  label: { position: 'absolute', left: 0, top: 0 },
  labelText: { fontSize: 10, lineHeight: 14 },
});
