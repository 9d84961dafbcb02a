import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImageObject } from '../../../schemas/designObject';
import { cropImageObject, fillItem } from '../../engine/image/imageObject';
import type { Crop } from '../../engine/image/toneImage';
import type { PixelSize } from '../../engine/image/types';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { editImage } from '../../store/photo/editImage';
import { selectDraft } from '../../store/slices/editorSlice';
import { Colors, Radius, Spacing } from '../../theme';
import { AppText, Icon, Row, Touchable, type IconName } from '../ui';
import { CropSheet } from './CropSheet';

interface ActionTileProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

function ActionTile({ icon, label, isDisabled, onPress }: ActionTileProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.tile}
    >
      <Icon name={icon} size={20} />
      <AppText variant="label" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface PhotoActionsProps {
  object: ImageObject;
  /** Null while the image loads. */
  sourceSize: PixelSize | null;
}

export function PhotoActions({ object, sourceSize }: PhotoActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const item = useAppSelector(state => selectDraft(state)?.fitTarget);
  const [isCropOpen, setIsCropOpen] = useState(false);
  const canReshape = sourceSize !== null && !object.locked;

  function reshapeImage(
    reshape: (image: ImageObject, size: PixelSize) => ImageObject,
  ) {
    if (sourceSize) {
      dispatch(editImage(object.id, image => reshape(image, sourceSize)));
    }
  }

  function applyCrop(crop: Crop) {
    setIsCropOpen(false);
    reshapeImage((image, size) => cropImageObject(image, size, crop));
  }

  return (
    <Row align="stretch">
      <ActionTile
        icon="crop-outline"
        label={t('photo.crop.title')}
        isDisabled={!canReshape}
        onPress={() => setIsCropOpen(true)}
      />
      {item && (
        <ActionTile
          icon="scan-outline"
          label={t('photo.fillItem')}
          isDisabled={!canReshape}
          onPress={() =>
            reshapeImage((image, size) => fillItem(image, size, item))
          }
        />
      )}
      <ActionTile
        icon="color-wand-outline"
        label={t('photo.sketchWithAi')}
        onPress={() =>
          navigation.navigate('AiArt', { sourceUri: object.payload.imageUri })
        }
      />
      {sourceSize && (
        <CropSheet
          isOpen={isCropOpen}
          payload={object.payload}
          imageSize={sourceSize}
          onApply={applyCrop}
          onClose={() => setIsCropOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 54,
    padding: Spacing.xs,
    borderRadius: Radius.field,
    backgroundColor: Colors.field,
  },
});
