import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/store';
import { useBatchPreview } from '../../hooks/useBatchPreview';
import { selectBatch } from '../../store/slices/batchSlice';
import { selectPreviewSubject } from '../../store/slices/previewSlice';
import { Colors, Spacing } from '../../theme';
import { AppText, Card, IconButton } from '../ui';

/** Steps Preview through the names of the batch. */
export function BatchPieceSelector() {
  const { t } = useTranslation();
  const showEntry = useBatchPreview();
  const entries = useAppSelector(selectBatch)?.entries ?? [];
  const entryId = useAppSelector(
    state => selectPreviewSubject(state)?.sourceKey,
  );
  const index = entries.findIndex(({ id }) => id === entryId);
  if (index < 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={t('materials.batch.previous')}
        isDisabled={index === 0}
        onPress={() => showEntry(entries[index - 1])}
      />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {entries[index].name}
        </AppText>
        <AppText variant="caption" color={Colors.textSecondary} align="center">
          {t('materials.batch.position', {
            number: index + 1,
            total: entries.length,
          })}{' '}
          · {t(`materials.batch.status.${entries[index].status}`)}
        </AppText>
      </View>
      <IconButton
        icon="chevron-forward"
        variant="plain"
        label={t('materials.batch.following')}
        isDisabled={index === entries.length - 1}
        onPress={() => showEntry(entries[index + 1])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: Spacing.xs },
  texts: { flex: 1, alignItems: 'center' },
});
