import { useTranslation } from 'react-i18next';
import { LicenseList } from '../components/about/LicenseList';
import { SafetyRules } from '../components/safety/SafetyRules';
import {
  AppText,
  EmptyState,
  Notice,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../components/ui';
import { useServices } from '../hooks/useServices';
import { Colors } from '../theme';

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion, modelName } = useServices().device;
  return (
    <Screen header={<ScreenHeader title={t('home.about.title')} />}>
      <EmptyState
        title={t('common.appName')}
        message={t('home.about.version', {
          version: appVersion,
          device: modelName,
        })}
      />
      <Notice tone="primary" message={t('home.about.independence')} />
      <SectionHeader title={t('home.about.safety')} />
      <AppText color={Colors.textSecondary}>{t('home.safety.message')}</AppText>
      <SafetyRules />
      <SectionHeader title={t('home.about.licenses')} />
      <LicenseList />
    </Screen>
  );
}
