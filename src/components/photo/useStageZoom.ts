import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { clamp } from '../../engine/canvas/viewport';
import type { Point } from '../../engine/geometry/types';
import type { PixelSize } from '../../engine/image/types';

const MAX_ZOOM = 6;

/** Two-finger zoom and pan of a photo of `size` that is centred on a stage of `stageSize`. */
export function useStageZoom(size: PixelSize, stageSize: PixelSize) {
  const view = useSharedValue({ x: 0, y: 0, scale: 1 });
  const lastFocus = useSharedValue({ x: 0, y: 0 });
  const centerX = stageSize.width / 2;
  const centerY = stageSize.height / 2;

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) =>
      lastFocus.set({ x: focalX - centerX, y: focalY - centerY }),
    )
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // The focus jumps to the remaining finger when the other one lifts.
      if (numberOfPointers < 2) {
        return;
      }
      const previous = view.get();
      const scale = clamp(previous.scale * scaleChange, 1, MAX_ZOOM);
      const ratio = scale / previous.scale;
      const focus = { x: focalX - centerX, y: focalY - centerY };
      const x = focus.x + (previous.x - lastFocus.get().x) * ratio;
      const y = focus.y + (previous.y - lastFocus.get().y) * ratio;
      const maxX = (size.width * (scale - 1)) / 2;
      const maxY = (size.height * (scale - 1)) / 2;
      lastFocus.set(focus);
      view.set({
        x: clamp(x, -maxX, maxX),
        y: clamp(y, -maxY, maxY),
        scale,
      });
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: view.get().x },
      { translateY: view.get().y },
      { scale: view.get().scale },
    ],
  }));

  /** Converts a length in points on the stage to a fraction of the photo's width. */
  function convertLength(length: number): number {
    return length / view.get().scale / size.width;
  }

  /** Converts a touch on the stage to fractions of the photo's width from its top left. */
  function convertTouch({ x, y }: Point): Point {
    return {
      x: convertLength(x - centerX - view.get().x) + 0.5,
      y:
        convertLength(y - centerY - view.get().y) +
        size.height / size.width / 2,
    };
  }

  return { pinch, zoomStyle, convertLength, convertTouch };
}
