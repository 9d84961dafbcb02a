import { useCallback, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { PixelSize } from '../../engine/image/types';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useServices } from '../../hooks/useServices';
import { DarkColors, Radius, Spacing } from '../../theme';

/** Leaves room for a crop handle at the photo's edge. */
export const STAGE_PADDING = Spacing.xl;

/** A stored image that fills its parent. */
export function StoredPhoto({ imageUri }: { imageUri: string }) {
  const { files } = useServices();
  const { value: uri } = useAsyncResult(
    useCallback(() => files.getUri(imageUri), [files, imageUri]),
  );
  return (
    <View style={styles.photo}>
      {uri && (
        <Image source={{ uri }} resizeMode="stretch" style={styles.fill} />
      )}
    </View>
  );
}

interface PhotoStageProps {
  imageSize: PixelSize;
  /** Receives the size at which the whole image fits, and the stage's, in points. */
  children(size: PixelSize, stageSize: PixelSize): ReactNode;
}

/** The dark area in which a photo is cropped or touched up. It takes the free height. */
export function PhotoStage({ imageSize, children }: PhotoStageProps) {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const scale = Math.min(
    (area.width - 2 * STAGE_PADDING) / imageSize.width,
    (area.height - 2 * STAGE_PADDING) / imageSize.height,
  );
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      {scale > 0 &&
        children(
          {
            width: imageSize.width * scale,
            height: imageSize.height * scale,
          },
          area,
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: Radius.card,
    backgroundColor: DarkColors.background,
  },
  // Mid-grey shows both black and white artwork on a transparent background.
  photo: { flex: 1, backgroundColor: '#B8B0A8' },
  fill: { flex: 1 },
});
