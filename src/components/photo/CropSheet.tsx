import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageObject } from '../../../schemas/designObject';
import { fitCropToAspectRatio } from '../../engine/image/imageObject';
import { FULL_CROP, type Crop } from '../../engine/image/toneImage';
import type { PixelSize } from '../../engine/image/types';
import { Colors } from '../../theme';
import { AppText, SegmentedControl, Sheet, SheetFooter } from '../ui';
import { CropFrame } from './CropFrame';
import { PhotoStage } from './PhotoStage';

const CROP_SHAPES: Array<Crop['shape']> = ['rectangle', 'circle'];

interface CropEditorProps {
  payload: ImageObject['payload'];
  imageSize: PixelSize;
  onApply(crop: Crop): void;
}

function CropEditor({ payload, imageSize, onApply }: CropEditorProps) {
  const { t } = useTranslation();
  const [crop, setCrop] = useState(payload.crop);

  function setShape(shape: Crop['shape']) {
    const next = { ...crop, shape };
    setCrop(
      shape === 'circle' ? fitCropToAspectRatio(next, imageSize, 1) : next,
    );
  }

  return (
    <>
      <PhotoStage imageSize={imageSize}>
        {size => (
          <CropFrame
            imageUri={payload.imageUri}
            size={size}
            crop={crop}
            onChange={setCrop}
          />
        )}
      </PhotoStage>
      <AppText variant="caption" color={Colors.textSecondary} align="center">
        {t('photo.crop.hint')}
      </AppText>
      <SegmentedControl
        label={t('photo.crop.shape')}
        options={CROP_SHAPES.map(value => ({
          value,
          label: t(`photo.crop.${value}`),
        }))}
        value={crop.shape}
        onChange={setShape}
      />
      <SheetFooter
        isFullHeight
        secondaryAction={{
          label: t('photo.crop.reset'),
          onPress: () => setCrop(FULL_CROP),
        }}
        mainAction={{
          label: t('photo.crop.apply'),
          onPress: () => onApply(crop),
        }}
      />
    </>
  );
}

interface CropSheetProps extends CropEditorProps {
  isOpen: boolean;
  onClose(): void;
}

export function CropSheet({ isOpen, onClose, ...editorProps }: CropSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('photo.crop.title')}
      isFullHeight
      hasGestures
      onClose={onClose}
    >
      <CropEditor {...editorProps} />
    </Sheet>
  );
}
