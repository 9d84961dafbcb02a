import { useTranslation } from 'react-i18next';
import type { FitTarget } from '../../../schemas/design';
import type { ImageObject } from '../../../schemas/designObject';
import { fillItem } from '../../engine/image/imageObject';
import type { PixelSize } from '../../engine/image/types';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectItem } from '../../store/editor/placement';
import { editImage } from '../../store/photo/editImage';
import { Button } from '../ui';

const BOX_KEYS = ['x_mm', 'y_mm', 'w_mm', 'h_mm'] as const;
const BOX_TOLERANCE_MM = 0.5;

function isItemFilled(
  object: ImageObject,
  sourceSize: PixelSize,
  item: FitTarget,
) {
  const filled = fillItem(object, sourceSize, item);
  return (
    object.payload.crop.shape === item.shape &&
    BOX_KEYS.every(
      key => Math.abs(object[key] - filled[key]) < BOX_TOLERANCE_MM,
    )
  );
}

interface FillItemButtonProps {
  object: ImageObject;
  sourceSize: PixelSize;
}

/** Renders only while there is an item that the photo does not fill. */
export function FillItemButton({ object, sourceSize }: FillItemButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const item = useAppSelector(selectItem);
  if (!item || isItemFilled(object, sourceSize, item)) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      size="small"
      icon="scan-outline"
      label={t('photo.fillItem')}
      onPress={() =>
        dispatch(
          editImage(object.id, image => fillItem(image, sourceSize, item)),
        )
      }
    />
  );
}
