import { memo } from 'react';
import { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import {
  listSteps,
  toCanvasPoint,
  type Grid,
  type Viewport,
} from '../../../engine/canvas/viewport';
import type { ItemShape } from '../../../engine/design/pieceLayout';
import type { Bounds } from '../../../engine/geometry/types';
import { Colors } from '../../../theme';
import type { MaterialLook } from '../../../theme/materialLooks';
import { MaterialSurface } from '../../piece/MaterialSurface';
import { AnimatedPath, BedGroup, CanvasLayer } from './animatedSvg';

const DOT_SIZE_PER_PITCH = 0.06;

/** Each row is one line of round dashes, which is far cheaper to draw than a circle per dot. */
function DotGrid({ grid }: { grid: Grid }) {
  const pitchMm = grid.stepMm / 2;
  const dashMm = pitchMm / 100;
  const pathData = listSteps(
    grid.minY - grid.stepMm,
    grid.maxY + grid.stepMm,
    pitchMm,
  )
    .map(y => `M${grid.minX - grid.stepMm} ${y}H${grid.maxX + grid.stepMm}`)
    .join('');
  return (
    <Path
      d={pathData}
      stroke={Colors.borderStrong}
      strokeOpacity={0.55}
      strokeWidth={DOT_SIZE_PER_PITCH * pitchMm}
      strokeLinecap="round"
      strokeDasharray={[dashMm, pitchMm - dashMm]}
    />
  );
}

interface BedLayerProps {
  viewport: SharedValue<Viewport>;
  bed: Bounds;
  grid: Grid;
  /** The material to draw; null leaves the bed bare. */
  surface: ItemShape | null;
  look: MaterialLook;
}

export const BedLayer = memo(function BedLayerView({
  viewport,
  bed,
  grid,
  surface,
  look,
}: BedLayerProps) {
  // In canvas points, so that the outline keeps its width at any zoom.
  const bedProps = useAnimatedProps(() => {
    const from = toCanvasPoint({ x: bed.minX, y: bed.minY }, viewport.get());
    const to = toCanvasPoint({ x: bed.maxX, y: bed.maxY }, viewport.get());
    return { d: `M${from.x} ${from.y}H${to.x}V${to.y}H${from.x}Z` };
  });
  return (
    <CanvasLayer>
      <AnimatedPath
        animatedProps={bedProps}
        fill={Colors.white}
        fillOpacity={0.5}
        stroke={Colors.borderStrong}
        strokeLinejoin="round"
      />
      <BedGroup viewport={viewport}>
        <DotGrid grid={grid} />
        {surface && <MaterialSurface item={surface} look={look} />}
      </BedGroup>
    </CanvasLayer>
  );
});
