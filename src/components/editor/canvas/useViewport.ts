import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitViewport,
  panViewport,
  zoomViewport,
  type Size,
} from '../../../engine/canvas/viewport';
import type { Point } from '../../../engine/geometry/types';
import { useAppSelector } from '../../../hooks/store';
import { selectBedBounds } from '../../../store/editor/placement';
import { selectFocusBounds } from '../../../store/editor/sceneSelectors';

/** Leaves room for the rulers and for the handles of an object that fills the item. */
const MAX_PADDING_PT = 38;
const PADDING_RATIO = 0.11;
/** The rotate handle stands above such an object. A canvas squeezed by the keyboard gives less. */
const MAX_TOP_PADDING_PT = 43;
const TOP_PADDING_RATIO = 0.2;
const ZOOM_TIMING = { duration: 240 };

/** The view follows the item and the canvas size until the user pans or zooms it. */
export function useViewport(canvas: Size) {
  const focusBounds = useAppSelector(selectFocusBounds);
  const { maxX: bedWidth, maxY: bedHeight } = useAppSelector(selectBedBounds);
  const fittedViewport = useMemo(() => {
    const shorterSide = Math.min(canvas.width, canvas.height);
    const paddingPt = Math.min(MAX_PADDING_PT, PADDING_RATIO * shorterSide);
    const topPaddingPt = Math.min(
      MAX_TOP_PADDING_PT,
      TOP_PADDING_RATIO * canvas.height,
    );
    return fitViewport(focusBounds, canvas, paddingPt, topPaddingPt);
  }, [focusBounds, canvas]);
  const viewport = useSharedValue(fittedViewport);
  const [adjustedBounds, setAdjustedBounds] = useState<object | null>(null);
  const isAdjusted = adjustedBounds === focusBounds;

  useEffect(() => {
    if (!isAdjusted) {
      viewport.set(withTiming({ ...fittedViewport }, ZOOM_TIMING));
    }
  }, [fittedViewport, isAdjusted, viewport]);

  const previousCanvas = useRef(canvas);
  const keepCenter = useEffectEvent(() => {
    if (isAdjusted) {
      const { scale, originX, originY } = viewport.get();
      const { width, height } = previousCanvas.current;
      const centered = {
        scale,
        originX: originX + (canvas.width - width) / 2,
        originY: originY + (canvas.height - height) / 2,
      };
      viewport.set(withTiming(centered, ZOOM_TIMING));
    }
    previousCanvas.current = canvas;
  });
  useEffect(() => keepCenter(), [canvas]);

  const controls = useMemo(() => {
    const bed = { width: bedWidth, height: bedHeight };
    const markAdjusted = () => setAdjustedBounds(focusBounds);
    const panBy = (offset: Point) => {
      'worklet';
      viewport.set(panViewport(viewport.get(), offset, bed, canvas));
    };
    const twoFingerPan = Gesture.Pan()
      .minPointers(2)
      .averageTouches(true)
      .onStart(() => scheduleOnRN(markAdjusted))
      .onChange(({ changeX, changeY }) => panBy({ x: changeX, y: changeY }));
    const pinch = Gesture.Pinch()
      .onStart(() => scheduleOnRN(markAdjusted))
      .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
        // The focal point jumps to the remaining finger when one lifts.
        if (numberOfPointers === 2) {
          const focalPoint = { x: focalX, y: focalY };
          viewport.set(
            zoomViewport(viewport.get(), scaleChange, focalPoint, bed),
          );
        }
      });
    return {
      panBy,
      markAdjusted,
      twoFingerGesture: Gesture.Simultaneous(twoFingerPan, pinch),
    };
  }, [bedWidth, bedHeight, canvas, focusBounds, viewport]);

  return {
    ...controls,
    viewport,
    isAdjusted,
    resetView: () => setAdjustedBounds(null),
  };
}

export type ViewportControls = ReturnType<typeof useViewport>;
