import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { NameBatch } from '../../../schemas/nameBatch';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useBatchPreview } from '../../hooks/useBatchPreview';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  getBatchProgress,
  selectNextEntry,
  setBatch,
} from '../../store/slices/batchSlice';
import { Colors, MaxWidth, Spacing } from '../../theme';
import {
  Button,
  Dialog,
  IconButton,
  ProgressBar,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../ui';
import { EntrySheet } from './EntrySheet';
import { EntryTile } from './EntryTile';

/** Every piece of the batch, with its progress. */
export function BatchOverview({ batch }: { batch: NameBatch }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showEntry = useBatchPreview();
  const nextEntry = useAppSelector(selectNextEntry);
  const { width, isTablet } = useWindowLayout();
  const [sheet, setSheet] = useState({
    isOpen: false,
    entry: batch.entries[0],
  });
  const [isEnding, setIsEnding] = useState(false);

  const columnCount = isTablet ? 3 : 2;
  const tileWidth =
    (Math.min(width, MaxWidth.readable) - 2 * Spacing.lg + Spacing.md) /
      columnCount -
    Spacing.md;
  const progress = getBatchProgress(batch);
  const progressText = t('materials.batch.progress', progress);

  function endBatch() {
    navigation.popTo('Home');
    dispatch(setBatch(null));
  }

  const endButton = (
    <IconButton
      icon="trash-outline"
      color={Colors.danger}
      label={t('materials.batch.end')}
      onPress={() => setIsEnding(true)}
    />
  );
  return (
    <Screen
      isScrollable={false}
      maxWidth={MaxWidth.readable}
      header={
        <ScreenHeader title={t('materials.batch.title')} trailing={endButton} />
      }
      footer={
        nextEntry ? (
          <Button
            label={t('materials.batch.burn', { name: nextEntry.name })}
            onPress={() => showEntry(nextEntry)}
          />
        ) : (
          <Button
            icon="checkmark"
            label={t('materials.batch.finish')}
            onPress={endBatch}
          />
        )
      }
    >
      <FlatList
        key={columnCount}
        data={batch.entries}
        numColumns={columnCount}
        initialNumToRender={3}
        windowSize={5}
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View>
            <SectionHeader
              title={progressText}
              action={{
                label: t('materials.batch.editList'),
                onPress: () => navigation.navigate('NameBatch'),
              }}
            />
            <ProgressBar
              label={progressText}
              fraction={progress.done / progress.total}
            />
          </View>
        }
        renderItem={({ item: entry }) => (
          <EntryTile
            batch={batch}
            entry={entry}
            width={tileWidth}
            onPress={() => setSheet({ isOpen: true, entry })}
          />
        )}
      />
      <EntrySheet
        {...sheet}
        batch={batch}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
      <Dialog
        isOpen={isEnding}
        icon="trash-outline"
        title={t('materials.batch.endTitle')}
        message={t('materials.batch.endMessage')}
        actions={[
          {
            label: t('materials.batch.end'),
            variant: 'danger',
            onPress: endBatch,
          },
        ]}
        onClose={() => setIsEnding(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    paddingBottom: Spacing.lg,
  },
  row: { gap: Spacing.md },
});
