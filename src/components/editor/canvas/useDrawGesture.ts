import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { DrawingStroke } from '../../../../schemas/pathFile';
import { appendSample } from '../../../engine/canvas/strokeSamples';
import { toBedPoint, type Viewport } from '../../../engine/canvas/viewport';
import type { Coordinates, Point } from '../../../engine/geometry/types';
import { useEdit } from '../../../hooks/useEdit';
import { addDrawingStroke } from '../../../store/editor/insertThunks';

export interface DrawSession {
  tool: DrawingStroke['tool'];
  widthsMm: Record<DrawingStroke['tool'], number>;
  /** The id of the object that holds this session's strokes. */
  drawingId: string;
}

/** One finger or a stylus draws. A second finger cancels the stroke, because it starts a pan or a zoom. */
export function useDrawGesture(
  viewport: SharedValue<Viewport>,
  session: DrawSession | null,
) {
  const runEdit = useEdit();
  const activeStroke = useSharedValue<Coordinates>([]);
  /** Finished strokes stay on the canvas until the draft has them. */
  const pendingStrokes = useSharedValue<Coordinates[]>([]);

  const gesture = useMemo(() => {
    const commitStroke = async (coordinates: Coordinates) => {
      if (session) {
        const { drawingId, tool, widthsMm } = session;
        await runEdit(
          addDrawingStroke(drawingId, {
            tool,
            width_mm: widthsMm[tool],
            coordinates,
          }),
        );
      }
      requestAnimationFrame(() =>
        pendingStrokes.modify(strokes => {
          'worklet';
          strokes.shift();
          return strokes;
        }),
      );
    };
    const addSample = (samples: Coordinates, canvasPoint: Point) => {
      'worklet';
      const view = viewport.get();
      activeStroke.set(
        appendSample(samples, toBedPoint(canvasPoint, view), view.scale),
      );
    };

    return (
      Gesture.Pan()
        .maxPointers(1)
        .minDistance(0)
        .onBegin(({ x, y }) => addSample([], { x, y }))
        .onTouchesDown(({ numberOfTouches }) => {
          if (numberOfTouches > 1) {
            activeStroke.set([]);
          }
        })
        .onUpdate(({ x, y }) => {
          if (activeStroke.get().length > 0) {
            addSample(activeStroke.get(), { x, y });
          }
        })
        // A dot never activates the pan, so the stroke ends here and not in `onEnd`.
        .onFinalize(({ numberOfPointers }) => {
          const coordinates = activeStroke.get();
          if (coordinates.length > 0 && numberOfPointers <= 1) {
            pendingStrokes.set([...pendingStrokes.get(), coordinates]);
            scheduleOnRN(commitStroke, coordinates);
          }
          activeStroke.set([]);
        })
    );
  }, [session, runEdit, viewport, activeStroke, pendingStrokes]);

  return { gesture, activeStroke, pendingStrokes };
}
