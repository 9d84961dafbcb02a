import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg, { Polyline } from 'react-native-svg';
import type { BrushMode, BrushStroke } from '../../engine/image/maskBrush';
import type { PixelSize } from '../../engine/image/types';
import { Colors } from '../../theme';
import { StoredPhoto } from './PhotoStage';
import { useStageZoom } from './useStageZoom';

const STROKE_COLORS = { keep: Colors.successTint, erase: Colors.danger };

function StrokeLine({ stroke, scale }: { stroke: BrushStroke; scale: number }) {
  // Repeating the first point makes a tap a zero-length line, which the round cap draws as a dot.
  const points = [stroke.points[0], ...stroke.points];
  return (
    <Polyline
      points={points.map(({ x, y }) => `${x * scale},${y * scale}`).join(' ')}
      fill="none"
      stroke={STROKE_COLORS[stroke.mode]}
      strokeOpacity={0.6}
      strokeWidth={2 * stroke.radius * scale}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface MaskCanvasProps {
  imageUri: string;
  overlayUri: string;
  /** The displayed size of the photo, before zooming. */
  size: PixelSize;
  stageSize: PixelSize;
  brushMode: BrushMode;
  /** In points on the screen, so that zooming in makes the brush finer. */
  brushSize: number;
  /** Finished strokes that the overlay does not show yet. */
  pendingStrokes: BrushStroke[];
  onStroke(stroke: BrushStroke): void;
}

export function MaskCanvas({
  imageUri,
  overlayUri,
  size,
  stageSize,
  brushMode,
  brushSize,
  pendingStrokes,
  onStroke,
}: MaskCanvasProps) {
  const { t } = useTranslation();
  const { pinch, zoomStyle, convertLength, convertTouch } = useStageZoom(
    size,
    stageSize,
  );
  // Touches can arrive faster than renders, so the handlers read the ref.
  const strokeRef = useRef<BrushStroke | null>(null);
  const [liveStroke, setLiveStroke] = useState<BrushStroke | null>(null);

  function updateStroke(stroke: BrushStroke | null) {
    strokeRef.current = stroke;
    setLiveStroke(stroke);
  }

  const paint = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(touch =>
      updateStroke({
        mode: brushMode,
        radius: convertLength(brushSize / 2),
        points: [convertTouch(touch)],
      }),
    )
    .onTouchesDown(({ numberOfTouches }) => {
      // A second finger starts a zoom, whose first touch was not meant to paint.
      if (numberOfTouches > 1) {
        updateStroke(null);
      }
    })
    .onUpdate(touch => {
      const stroke = strokeRef.current;
      if (stroke) {
        updateStroke({
          ...stroke,
          points: [...stroke.points, convertTouch(touch)],
        });
      }
    })
    .onFinalize(() => {
      if (strokeRef.current) {
        onStroke(strokeRef.current);
      }
      updateStroke(null);
    });

  const strokes = liveStroke ? [...pendingStrokes, liveStroke] : pendingStrokes;
  return (
    <GestureDetector gesture={Gesture.Simultaneous(paint, pinch)}>
      <View
        accessible
        role="img"
        aria-label={t('photo.mask.canvas')}
        style={[StyleSheet.absoluteFill, styles.touchArea]}
      >
        <Animated.View style={[size, styles.photo, zoomStyle]}>
          <StoredPhoto imageUri={imageUri} />
          <Image
            source={{ uri: overlayUri }}
            resizeMode="stretch"
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
          <Svg {...size} style={StyleSheet.absoluteFill}>
            {strokes.map((stroke, index) => (
              <StrokeLine key={index} stroke={stroke} scale={size.width} />
            ))}
          </Svg>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { alignItems: 'center', justifyContent: 'center' },
  photo: { pointerEvents: 'none' },
});
