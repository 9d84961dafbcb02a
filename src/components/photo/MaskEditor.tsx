import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ImageObject } from '../../../schemas/designObject';
import type { BrushMode, BrushStroke } from '../../engine/image/maskBrush';
import { useAppDispatch } from '../../hooks/store';
import { describeFailure } from '../../localization/describeError';
import { correctMask } from '../../store/photo/editImage';
import { Colors } from '../../theme';
import { AppText, Notice, SegmentedControl, SheetFooter, Slider } from '../ui';
import { MaskCanvas } from './MaskCanvas';
import { PhotoStage } from './PhotoStage';
import { useAbortableTask } from './useAbortableTask';
import { useMaskOverlay } from './useMaskOverlay';

const BRUSH_MODES: BrushMode[] = ['erase', 'keep'];
const BRUSH_SIZE_RANGE = { min: 8, max: 80 };
const DEFAULT_BRUSH_SIZE = 32;

interface MaskEditorProps {
  object: ImageObject;
  strokes: BrushStroke[];
  onChangeStrokes(strokes: BrushStroke[]): void;
  onDone(): void;
}

export function MaskEditor({
  object,
  strokes,
  onChangeStrokes,
  onDone,
}: MaskEditorProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [brushMode, setBrushMode] = useState<BrushMode>('erase');
  const [brushSize, setBrushSize] = useState(DEFAULT_BRUSH_SIZE);
  const { overlay, failure: overlayFailure } = useMaskOverlay(
    object.payload,
    strokes,
  );
  const saving = useAbortableTask();
  const failure = saving.failure ?? overlayFailure;

  async function applyStrokes() {
    if (strokes.length > 0) {
      await dispatch(correctMask(object, strokes));
    }
    onDone();
  }

  return (
    <>
      {overlay ? (
        <PhotoStage imageSize={overlay}>
          {(size, stageSize) => (
            <MaskCanvas
              imageUri={object.payload.imageUri}
              overlayUri={overlay.uri}
              size={size}
              stageSize={stageSize}
              brushMode={brushMode}
              brushSize={brushSize}
              pendingStrokes={strokes.slice(overlay.strokes.length)}
              onStroke={stroke => onChangeStrokes([...strokes, stroke])}
            />
          )}
        </PhotoStage>
      ) : (
        <View style={styles.loading}>
          {!failure && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={Colors.primary}
            />
          )}
        </View>
      )}
      {failure ? (
        <Notice tone="danger" message={describeFailure(failure)} />
      ) : (
        <AppText variant="caption" color={Colors.textSecondary} align="center">
          {t('photo.mask.hint')}
        </AppText>
      )}
      <View>
        <SegmentedControl
          label={t('photo.mask.brush')}
          options={BRUSH_MODES.map(value => ({
            value,
            label: t(`photo.mask.${value}`),
          }))}
          value={brushMode}
          onChange={mode => setBrushMode(mode)}
        />
        <Slider
          label={t('photo.mask.size')}
          value={brushSize}
          {...BRUSH_SIZE_RANGE}
          onCommit={setBrushSize}
        />
      </View>
      <SheetFooter
        isFullHeight
        secondaryAction={{
          icon: 'arrow-undo-outline',
          label: t('photo.mask.undo'),
          accessibilityLabel: t('photo.mask.undoStroke'),
          isDisabled: strokes.length === 0,
          onPress: () => onChangeStrokes(strokes.slice(0, -1)),
        }}
        mainAction={{
          label: t('photo.mask.apply'),
          isLoading: saving.progress !== null,
          onPress: () => saving.runTask(applyStrokes),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center' },
});
