import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Colors, Spacing } from '../../theme';
import { AppText, Card } from '../ui';

interface SettingTileProps {
  label: string;
  value: string;
  picture: ReactNode;
  onPress(): void;
}

export function SettingTile({
  label,
  value,
  picture,
  onPress,
}: SettingTileProps) {
  const { hasLargeText } = useWindowLayout();
  return (
    <Card
      accessibilityLabel={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.tile, hasLargeText && styles.wideTile]}
    >
      {picture}
      <View style={styles.texts}>
        <AppText variant="label" color={Colors.textSecondary}>
          {label}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {value}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: Spacing.md,
  },
  wideTile: { flexBasis: '100%' },
  texts: { flex: 1 },
});
