import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Colors } from '../../theme';
import { EmptyState } from '../ui';

export function GenerationProgress() {
  const { t } = useTranslation();
  return (
    <View role="status" aria-live="polite" style={styles.container}>
      <EmptyState title={t('ai.generating')} message={t('ai.generatingHint')} />
      <ActivityIndicator size="large" color={Colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
});
