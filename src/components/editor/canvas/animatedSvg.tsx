import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import type { Viewport } from '../../../engine/canvas/viewport';
import type { Matrix } from '../../../engine/geometry/types';

interface MatrixGroupProps {
  matrix?: Matrix;
  children: ReactNode;
  ref?: Ref<G<object>>;
}

/**
 * Reanimated writes straight to the native group, whose prop is `matrix`. It also passes the first
 * and the settled value through React, where `G` accepts that matrix only as `transform`.
 */
function MatrixGroup({ matrix, children, ref }: MatrixGroupProps) {
  return (
    <G ref={ref} transform={matrix && [...matrix]}>
      {children}
    </G>
  );
}

export const AnimatedGroup = Animated.createAnimatedComponent(MatrixGroup);
export const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Fills the canvas. A native SVG view redraws as a whole, so parts that move separately get one each. */
export function CanvasLayer({ children }: { children: ReactNode }) {
  return (
    <Svg width="100%" height="100%" style={styles.layer}>
      {children}
    </Svg>
  );
}

interface BedGroupProps {
  viewport: SharedValue<Viewport>;
  /** SVG elements in bed millimetres, Y up. */
  children: ReactNode;
}

export function BedGroup({ viewport, children }: BedGroupProps) {
  const animatedProps = useAnimatedProps(() => {
    const { scale, originX, originY } = viewport.get();
    const matrix: Matrix = [scale, 0, 0, -scale, originX, originY];
    return { matrix };
  });
  return (
    <AnimatedGroup animatedProps={animatedProps}>{children}</AnimatedGroup>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
