import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { describeFailure } from '../../localization/describeError';
import { storeImageFile } from '../../services/imageImport';
import { Colors, Radius, Spacing } from '../../theme';
import { FileImage } from '../designs/FileImage';
import { AppText, Button, Card, Icon, Notice, Row } from '../ui';

interface SourcePhotoFormProps {
  sourceUri?: string;
  isInvalid: boolean;
  isDisabled: boolean;
  onChange(sourceUri: string): void;
}

const DENIAL_CODES = ['cameraDenied', 'photosDenied'];

export function SourcePhotoForm({
  sourceUri,
  isInvalid,
  isDisabled,
  onChange,
}: SourcePhotoFormProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { pickers, device } = services;
  const { failure, isRunning, runTask } = useTask();
  const sources = [
    { key: 'camera', pickFile: () => pickers.takePhoto() },
    { key: 'gallery', pickFile: () => pickers.pickGalleryPhoto() },
    { key: 'files', pickFile: () => pickers.pickDocument(['image']) },
  ] as const;

  function choosePhoto({ pickFile }: (typeof sources)[number]) {
    runTask(async () => {
      const file = await pickFile();
      if (file) {
        onChange((await storeImageFile(services, file)).imageUri);
      }
    });
  }

  const settingsAction = {
    label: t('common.openSettings'),
    onPress: device.openAppSettings,
  };
  return (
    <Card>
      {sourceUri ? (
        <View
          accessible
          role="img"
          aria-label={t('ai.sourcePhoto')}
          style={styles.picture}
        >
          <FileImage path={sourceUri} />
        </View>
      ) : (
        <View style={styles.picture}>
          {isRunning ? (
            <ActivityIndicator size="large" color={Colors.primary} />
          ) : (
            <Icon name="image-outline" size={36} color={Colors.borderStrong} />
          )}
          <AppText
            variant="caption"
            align="center"
            color={Colors.textSecondary}
          >
            {t('ai.sourceHint')}
          </AppText>
        </View>
      )}
      {failure && (
        <Notice
          tone="danger"
          message={describeFailure(failure)}
          actions={DENIAL_CODES.includes(failure.code) ? [settingsAction] : []}
        />
      )}
      {isInvalid && !failure && (
        <Notice tone="danger" message={t('ai.sourceMissing')} />
      )}
      <Row shouldWrap>
        {sources.map(source => (
          <Button
            key={source.key}
            variant="tinted"
            size="small"
            label={t(`ai.sources.${source.key}`)}
            isDisabled={isDisabled || isRunning}
            onPress={() => choosePhoto(source)}
            style={styles.button}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: {
    height: 180,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    padding: Spacing.sm,
    borderRadius: Radius.field,
    backgroundColor: Colors.field,
  },
  button: { flexGrow: 1, paddingHorizontal: Spacing.sm },
});
