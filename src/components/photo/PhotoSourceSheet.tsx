import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_IMAGE_FILE_MB } from '../../engine/image/limits';
import { useAppNavigation } from '../../hooks/routes';
import { useAppSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { describeFailure } from '../../localization/describeError';
import { selectHasPro } from '../../store/slices/accountSlice';
import { Colors, Spacing } from '../../theme';
import { AppText, Badge, Button, ListRow, Notice, Sheet } from '../ui';
import { usePhotoImport } from './usePhotoImport';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  /** Also called once a photo has been added. */
  onClose(): void;
}

interface PhotoSourcesProps {
  onAdded(): void;
  onOpenAiArt(): void;
}

function PhotoSources({ onAdded, onOpenAiArt }: PhotoSourcesProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const hasPro = useAppSelector(selectHasPro);
  const { importPhoto, cancelImport, isPreparing, deniedSources, failure } =
    usePhotoImport(onAdded);
  const isCameraDenied = deniedSources.includes('camera');
  const isGalleryDenied = deniedSources.includes('gallery');

  if (isPreparing) {
    return (
      <View style={styles.progress}>
        <ActivityIndicator size="large" color={Colors.primary} />
        <AppText variant="bodyStrong" role="status">
          {t('photo.source.preparing')}
        </AppText>
        <Button
          variant="secondary"
          size="small"
          label={t('common.cancel')}
          onPress={cancelImport}
        />
      </View>
    );
  }
  return (
    <>
      {failure && <Notice tone="danger" message={describeFailure(failure)} />}
      {isCameraDenied ? (
        <ListRow
          icon="camera-outline"
          title={t('errors.cameraDenied')}
          subtitle={t('photo.source.cameraDeniedHint')}
          isDanger
          onPress={device.openAppSettings}
        />
      ) : (
        <ListRow
          icon="camera-outline"
          title={t('photo.source.camera')}
          subtitle={t('photo.source.cameraHint')}
          onPress={() => importPhoto('camera')}
        />
      )}
      {isGalleryDenied ? (
        <Notice
          tone="warning"
          icon="images-outline"
          message={t('errors.photosDenied')}
          actions={[
            {
              label: t('common.openSettings'),
              onPress: device.openAppSettings,
            },
          ]}
        />
      ) : (
        <ListRow
          icon="images-outline"
          title={t('photo.source.gallery')}
          subtitle={t('photo.source.galleryHint')}
          onPress={() => importPhoto('gallery')}
        />
      )}
      <ListRow
        icon="folder-open-outline"
        title={t('photo.source.files')}
        subtitle={t('photo.source.filesHint', {
          maxMegabytes: MAX_IMAGE_FILE_MB,
        })}
        onPress={() => importPhoto('files')}
      />
      <ListRow
        icon="sparkles-outline"
        title={t('photo.source.ai')}
        subtitle={t('photo.source.aiHint')}
        trailing={
          hasPro ? undefined : (
            <Badge tone="primary" icon="lock-closed" label={t('common.pro')} />
          )
        }
        onPress={onOpenAiArt}
      />
      {!hasPro && <Notice tone="primary" message={t('photo.proNotice')} />}
    </>
  );
}

export function PhotoSourceSheet({ isOpen, onClose }: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openAiArt() {
    onClose();
    navigation.navigate('AiArt');
  }

  return (
    <Sheet isOpen={isOpen} title={t('photo.source.title')} onClose={onClose}>
      <PhotoSources onAdded={onClose} onOpenAiArt={openAiArt} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: {
    alignItems: 'center',
    gap: Spacing.lg,
    paddingVertical: Spacing.xxl,
  },
});
