import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../theme';
import { Card, ListRow } from '../ui';

const FEATURES = [
  { key: 'photos', icon: 'image-outline' },
  { key: 'tools', icon: 'color-wand-outline' },
  { key: 'ai', icon: 'sparkles-outline' },
  { key: 'saving', icon: 'bookmark-outline' },
] as const;

export function ProFeatureList({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  return (
    <Card style={isCompact && styles.compactCard}>
      {FEATURES.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`account.paywall.features.${key}.title`)}
          subtitle={
            isCompact ? undefined : t(`account.paywall.features.${key}.detail`)
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  compactCard: { gap: 2, paddingVertical: Spacing.xs },
});
