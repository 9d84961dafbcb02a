import { useTranslation } from 'react-i18next';
import { AppText, Button, EmptyState, Screen } from '../components/ui';
import { Colors } from '../theme';

interface UnreadableDataScreenProps {
  onRetry(): void;
  onSkip(): void;
}

export function UnreadableDataScreen({
  onRetry,
  onSkip,
}: UnreadableDataScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen
      isCentered
      footer={
        <>
          <Button label={t('common.retry')} onPress={onRetry} />
          <Button
            variant="secondary"
            label={t('home.unreadableData.skip')}
            onPress={onSkip}
          />
          <AppText
            variant="caption"
            color={Colors.textSecondary}
            align="center"
          >
            {t('home.unreadableData.skipMessage')}
          </AppText>
        </>
      }
    >
      <EmptyState
        title={t('home.unreadableData.title')}
        message={t('home.unreadableData.message')}
        mascotSize={120}
      />
    </Screen>
  );
}
