import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageObject } from '../../../schemas/designObject';
import { cropImageObject } from '../../engine/image/imageObject';
import type { Crop } from '../../engine/image/toneImage';
import type { PixelSize } from '../../engine/image/types';
import { useAppDispatch } from '../../hooks/store';
import { editImage } from '../../store/photo/editImage';
import { IconButton } from '../ui';
import { CropSheet } from './CropSheet';

interface CropButtonProps {
  object: ImageObject;
  /** Null while the image loads. */
  sourceSize: PixelSize | null;
}

export function CropButton({ object, sourceSize }: CropButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);

  function applyCrop(size: PixelSize, crop: Crop) {
    setIsOpen(false);
    if (crop !== object.payload.crop) {
      dispatch(
        editImage(object.id, image => cropImageObject(image, size, crop)),
      );
    }
  }

  return (
    <>
      <IconButton
        icon="crop-outline"
        variant="tinted"
        label={t('photo.crop.title')}
        isDisabled={!sourceSize}
        onPress={() => setIsOpen(true)}
      />
      {sourceSize && (
        <CropSheet
          isOpen={isOpen}
          payload={object.payload}
          imageSize={sourceSize}
          onApply={crop => applyCrop(sourceSize, crop)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
