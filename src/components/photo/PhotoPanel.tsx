import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImageObject, PhotoMode } from '../../../schemas/designObject';
import { createImageReport } from '../../engine/image/imageReport';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useServices } from '../../hooks/useServices';
import { getArtworkLoaders } from '../../services/artworkResolver';
import { selectDisplayedMaterial } from '../../store/editor/sceneSelectors';
import { editImage } from '../../store/photo/editImage';
import { Spacing } from '../../theme';
import { Button, Row, SegmentedControl } from '../ui';
import { CropButton } from './CropButton';
import { FillItemButton } from './FillItemButton';
import { PhotoAdjustments } from './PhotoAdjustments';
import { PhotoEnhancements } from './PhotoEnhancements';
import { PhotoNotices } from './PhotoNotices';

const PHOTO_MODES: PhotoMode[] = ['dots', 'shading'];

/** The rows of the selection panel for an image. */
export function PhotoPanel({ object }: { object: ImageObject }) {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isDarkMaterial = useAppSelector(selectDisplayedMaterial)?.dark ?? false;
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
      {sourceSize && <FillItemButton object={object} sourceSize={sourceSize} />}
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
      <Button
        variant="secondary"
        size="small"
        icon="color-wand-outline"
        label={t('photo.sketchWithAi')}
        onPress={() =>
          navigation.navigate('AiArt', { sourceUri: object.payload.imageUri })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: Spacing.sm },
  modes: { flex: 1 },
});
