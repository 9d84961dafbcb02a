import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImageObject, PhotoMode } from '../../../schemas/designObject';
import { createImageReport } from '../../engine/image/imageReport';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useServices } from '../../hooks/useServices';
import { getArtworkLoaders } from '../../services/artworkResolver';
import { editImage } from '../../store/photo/editImage';
import { selectDraft } from '../../store/slices/editorSlice';
import { selectMaterialById } from '../../store/slices/materialsSlice';
import type { RootState } from '../../store/types';
import { Spacing } from '../../theme';
import { Row, SegmentedControl } from '../ui';
import { CropButton } from './CropButton';
import { PhotoActions } from './PhotoActions';
import { PhotoAdjustments } from './PhotoAdjustments';
import { PhotoEnhancements } from './PhotoEnhancements';
import { PhotoNotices } from './PhotoNotices';

const PHOTO_MODES: PhotoMode[] = ['dots', 'shading'];

function selectIsDraftMaterialDark(state: RootState): boolean {
  const draft = selectDraft(state);
  return Boolean(draft && selectMaterialById(state, draft.materialId)?.dark);
}

function PhotoControls({ object }: { object: ImageObject }) {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useAppDispatch();
  const isDarkMaterial = useAppSelector(selectIsDraftMaterialDark);
  const { value: report } = useAsyncResult(
    useCallback(
      () =>
        createImageReport(object, getArtworkLoaders(services), {
          isDarkMaterial,
        }),
      [object, services, isDarkMaterial],
    ),
  );
  const sourceSize = report?.sourceSize ?? null;
  return (
    <View style={styles.panel}>
      <PhotoNotices report={report} />
      <PhotoEnhancements
        object={object}
        isPreparing={
          report?.isLaserReady === false && object.payload.laserReady
        }
      />
      <Row>
        <SegmentedControl
          style={styles.modes}
          label={t('photo.mode')}
          options={PHOTO_MODES.map(value => ({
            value,
            label: t(`photo.modes.${value}`),
          }))}
          value={object.photoMode ?? 'dots'}
          onChange={photoMode =>
            dispatch(editImage(object.id, image => ({ ...image, photoMode })))
          }
        />
        <CropButton object={object} sourceSize={sourceSize} />
      </Row>
      <PhotoAdjustments object={object} isDarkMaterial={isDarkMaterial} />
      <PhotoActions object={object} sourceSize={sourceSize} />
    </View>
  );
}

/** The rows of the selection panel for an image. Selecting another one cancels a running task. */
export function PhotoPanel({ object }: { object: ImageObject }) {
  return <PhotoControls key={object.id} object={object} />;
}

const styles = StyleSheet.create({
  panel: { gap: Spacing.sm },
  modes: { flex: 1 },
});
