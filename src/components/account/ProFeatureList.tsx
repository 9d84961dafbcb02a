import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../ui';

const FEATURES = [
  { key: 'photos', icon: 'image-outline' },
  { key: 'tools', icon: 'color-wand-outline' },
  { key: 'ai', icon: 'sparkles-outline' },
  { key: 'saving', icon: 'bookmark-outline' },
] as const;

export function ProFeatureList() {
  const { t } = useTranslation();
  return (
    <Card>
      {FEATURES.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`account.paywall.features.${key}.title`)}
          subtitle={t(`account.paywall.features.${key}.detail`)}
        />
      ))}
    </Card>
  );
}
