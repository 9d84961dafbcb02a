import { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { toStrokePathData } from '../../../engine/canvas/strokeSamples';
import type { Viewport } from '../../../engine/canvas/viewport';
import type { Coordinates } from '../../../engine/geometry/types';
import type { MaterialLook } from '../../../theme/materialLooks';
import { AnimatedPath, BedGroup, CanvasLayer } from './animatedSvg';
import type { DrawSession } from './useDrawGesture';

interface LiveStrokesProps {
  viewport: SharedValue<Viewport>;
  activeStroke: SharedValue<Coordinates>;
  pendingStrokes: SharedValue<Coordinates[]>;
  session: DrawSession;
  look: MaterialLook;
}

/** The strokes that the draft does not hold yet. The eraser paints the material's colour. */
export function LiveStrokes({
  viewport,
  activeStroke,
  pendingStrokes,
  session,
  look,
}: LiveStrokesProps) {
  const animatedProps = useAnimatedProps(() => ({
    d: [...pendingStrokes.get(), activeStroke.get()]
      .map(toStrokePathData)
      .join(''),
  }));
  return (
    <CanvasLayer>
      <BedGroup viewport={viewport}>
        <AnimatedPath
          animatedProps={animatedProps}
          fill="none"
          stroke={
            session.tool === 'pen' ? look.markColor : look.surfaceColors[0]
          }
          strokeWidth={session.widthsMm[session.tool]}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </BedGroup>
    </CanvasLayer>
  );
}
