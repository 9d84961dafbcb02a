import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Crop } from '../../engine/image/toneImage';
import type { PixelSize } from '../../engine/image/types';
import { Colors, Radius } from '../../theme';
import {
  convertToFractions,
  findHandle,
  moveBox,
  resizeBox,
  scaleBox,
  zoomBox,
  type CropBox,
} from './cropGeometry';
import { STAGE_PADDING, StoredPhoto } from './PhotoStage';

const HANDLE_SIZE = 22;
const ACCESSIBILITY_ZOOM_STEP = 1.15;

interface CropFrameProps {
  imageUri: string;
  /** The displayed size of the photo. */
  size: PixelSize;
  crop: Crop;
  /** Called when a gesture ends. */
  onChange(crop: Crop): void;
}

export function CropFrame({ imageUri, size, crop, onChange }: CropFrameProps) {
  const { t } = useTranslation();
  const { width, height } = size;
  const isCircle = crop.shape === 'circle';
  const box = useSharedValue(scaleBox(crop, width, height));
  const handle = useSharedValue({ x: 0, y: 0 });
  useEffect(
    () => box.set(scaleBox(crop, width, height)),
    [box, crop, width, height],
  );

  function commitBox(changedBox: CropBox) {
    onChange({ ...convertToFractions(changedBox, size), shape: crop.shape });
  }

  const pan = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) =>
      handle.set(findHandle(box.get(), x - STAGE_PADDING, y - STAGE_PADDING)),
    )
    .onChange(({ changeX, changeY }) =>
      box.set(
        handle.get().x === 0
          ? moveBox(box.get(), changeX, changeY, size)
          : resizeBox(
              box.get(),
              handle.get(),
              changeX,
              changeY,
              size,
              isCircle,
            ),
      ),
    )
    .onEnd(() => scheduleOnRN(commitBox, box.get()));
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) =>
      box.set(zoomBox(box.get(), scaleChange, size)),
    )
    .onEnd(() => scheduleOnRN(commitBox, box.get()));
  const frameStyle = useAnimatedStyle(() => ({ ...box.get() }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View
        accessible
        role="slider"
        aria-label={t('photo.crop.frame')}
        aria-valuetext={t('photo.crop.frameSize', {
          percent: Math.round(100 * crop.width),
        })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const exponent = nativeEvent.actionName === 'increment' ? 1 : -1;
          commitBox(
            zoomBox(box.get(), ACCESSIBILITY_ZOOM_STEP ** exponent, size),
          );
        }}
        style={styles.touchArea}
      >
        <View style={size}>
          <StoredPhoto imageUri={imageUri} />
          <Animated.View style={[styles.frame, frameStyle]}>
            <View style={[styles.outline, isCircle && styles.circle]}>
              <View style={styles.columnGuides} />
              <View style={styles.rowGuides} />
            </View>
            <View style={[styles.handle, styles.left, styles.top]} />
            <View style={[styles.handle, styles.right, styles.top]} />
            <View style={[styles.handle, styles.left, styles.bottom]} />
            <View style={[styles.handle, styles.right, styles.bottom]} />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const GUIDE_COLOR = 'rgba(255, 255, 255, 0.45)';

const styles = StyleSheet.create({
  touchArea: { padding: STAGE_PADDING },
  frame: { position: 'absolute' },
  // The shadow's spread dims everything outside the crop; the stage clips it.
  outline: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: Colors.white,
    boxShadow: '0 0 0 1200px rgba(27, 18, 13, 0.66)',
  },
  circle: { borderRadius: Radius.pill },
  columnGuides: {
    position: 'absolute',
    left: '33.3%',
    width: '33.3%',
    height: '100%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: GUIDE_COLOR,
  },
  rowGuides: {
    position: 'absolute',
    top: '33.3%',
    width: '100%',
    height: '33.3%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: GUIDE_COLOR,
  },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: Radius.pill,
    borderWidth: 3,
    borderColor: Colors.selection,
    backgroundColor: Colors.white,
  },
  left: { left: -HANDLE_SIZE / 2 },
  right: { right: -HANDLE_SIZE / 2 },
  top: { top: -HANDLE_SIZE / 2 },
  bottom: { bottom: -HANDLE_SIZE / 2 },
});
