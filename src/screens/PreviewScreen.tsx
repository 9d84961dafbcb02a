import { useTranslation } from 'react-i18next';
import { ConnectionChip } from '../components/laser/ConnectionChip';
import { PreviewContent } from '../components/preview/PreviewContent';
import { EmptyState, Screen, ScreenHeader } from '../components/ui';
import type { ScreenProps } from '../hooks/routes';
import { useAppSelector } from '../hooks/store';
import { describeFailure } from '../localization/describeError';
import { selectPreviewSubject } from '../store/slices/previewSlice';

export function PreviewScreen({ navigation }: ScreenProps<'Preview'>) {
  const { t } = useTranslation();
  const subject = useAppSelector(selectPreviewSubject);
  const header = (
    <ScreenHeader
      title={t('burn.preview.title')}
      trailing={<ConnectionChip />}
    />
  );

  if (subject && subject.design.objects.length > 0) {
    return <PreviewContent header={header} subject={subject} />;
  }
  return (
    <Screen header={header} isCentered>
      <EmptyState
        title={t('burn.preview.emptyTitle')}
        message={describeFailure({ code: 'emptyDesign', details: {} })}
        mascotSize={120}
        action={{
          label: t('burn.preview.backToDesign'),
          onPress: navigation.goBack,
        }}
      />
    </Screen>
  );
}
