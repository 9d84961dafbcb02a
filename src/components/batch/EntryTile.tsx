import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BatchEntry, NameBatch } from '../../../schemas/nameBatch';
import { Colors, Radius, Spacing } from '../../theme';
import { AppText, Badge, Card, Row } from '../ui';
import { EntryPiece } from './EntryPiece';

interface EntryTileProps {
  batch: NameBatch;
  entry: BatchEntry;
  width: number;
  onPress(): void;
}

export function EntryTile({ batch, entry, width, onPress }: EntryTileProps) {
  const { t } = useTranslation();
  const status = t(`materials.batch.status.${entry.status}`);
  return (
    <Card
      accessibilityLabel={t('materials.batch.entryLabel', {
        name: entry.name,
        status,
      })}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <View
        aria-hidden
        style={[
          styles.piece,
          entry.status === 'skipped' && styles.skippedPiece,
        ]}
      >
        <EntryPiece batch={batch} entry={entry} />
      </View>
      <Row style={styles.caption}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {entry.name}
        </AppText>
        {entry.status !== 'pending' && (
          <Badge
            label={status}
            tone={entry.status === 'done' ? 'success' : 'neutral'}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: Spacing.xs, padding: Spacing.sm },
  piece: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.field,
    backgroundColor: Colors.canvas,
  },
  skippedPiece: { opacity: 0.4 },
  caption: { minHeight: 28, paddingHorizontal: Spacing.xs },
  name: { flex: 1 },
});
