import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StopLaserButton } from '../components/monitor/StopLaserButton';
import { Button, EmptyState, Screen } from '../components/ui';

/** Replaces the navigator after a render error. The store, and so the draft and the link, live on. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen
      isCentered
      footer={
        <>
          <StopLaserButton />
          <Button
            label={t('home.recovery.action')}
            onPress={resetErrorBoundary}
          />
        </>
      }
    >
      <EmptyState
        title={t('home.recovery.title')}
        message={t('home.recovery.message')}
        mascotSize={120}
      />
    </Screen>
  );
}
