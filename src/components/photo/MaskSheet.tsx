import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageObject } from '../../../schemas/designObject';
import type { BrushStroke } from '../../engine/image/maskBrush';
import { Dialog, Sheet } from '../ui';
import { MaskEditor } from './MaskEditor';

interface MaskSheetProps {
  isOpen: boolean;
  object: ImageObject;
  onClose(): void;
}

/** The strokes are held outside the sheet, so that they survive an accidental swipe down. */
export function MaskSheet({ isOpen, object, onClose }: MaskSheetProps) {
  const { t } = useTranslation();
  const [strokes, setStrokes] = useState<BrushStroke[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet() {
    setStrokes([]);
    setIsConfirming(false);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && !isConfirming}
        title={t('photo.mask.title')}
        isFullHeight
        hasGestures
        onClose={() =>
          strokes.length > 0 ? setIsConfirming(true) : closeSheet()
        }
      >
        <MaskEditor
          object={object}
          strokes={strokes}
          onChangeStrokes={setStrokes}
          onDone={closeSheet}
        />
      </Sheet>
      <Dialog
        isOpen={isConfirming}
        title={t('photo.mask.discardTitle')}
        actions={[
          {
            variant: 'danger',
            label: t('photo.mask.discard'),
            onPress: closeSheet,
          },
        ]}
        closeLabel={t('photo.mask.keepEditing')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
