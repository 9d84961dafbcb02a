import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import {
  ART_IDS_BY_CATEGORY,
  ART_VIEW_SIZE,
  getArtPathData,
  type ArtCategory,
} from '../../catalog/art';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  ART_CATEGORIES,
  getArtName,
  searchArt,
} from '../../localization/searchArt';
import { Colors, MaxWidth, Radius, Spacing } from '../../theme';
import { Chip, EmptyState, SearchField, Sheet, Touchable } from '../ui';

const MIN_TILE_SIZE = 80;
const ART_TO_TILE_RATIO = 0.72;

interface ArtSheetProps {
  isOpen: boolean;
  onSelect(artId: string): void;
  onClose(): void;
}

function ArtBrowser({ onSelect }: Pick<ArtSheetProps, 'onSelect'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const gridWidth =
    Math.min(useWindowLayout().width, MaxWidth.form) - 2 * Spacing.lg;
  const columnCount = Math.floor(
    (gridWidth + Spacing.sm) / (MIN_TILE_SIZE + Spacing.sm),
  );
  const tileSize = (gridWidth + Spacing.sm) / columnCount - Spacing.sm;
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<ArtCategory | 'all'>('all');
  const artIds =
    query || category === 'all'
      ? searchArt(query)
      : ART_IDS_BY_CATEGORY[category];

  return (
    <>
      <SearchField placeholder={t('art.search')} onChangeQuery={setQuery} />
      {!query && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('art.category')}
          showsHorizontalScrollIndicator={false}
          style={styles.categories}
          contentContainerStyle={styles.categoryRow}
        >
          {(['all', ...ART_CATEGORIES] as const).map(option => (
            <Chip
              key={option}
              label={t(`art.categories.${option}`)}
              isSelected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </ScrollView>
      )}
      <BottomSheetFlatList
        key={`${columnCount}-${category}`}
        data={artIds}
        numColumns={columnCount}
        keyExtractor={(artId: string) => artId}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={7}
        columnWrapperStyle={styles.gridRow}
        contentContainerStyle={{ paddingBottom: insets.bottom + Spacing.lg }}
        ListEmptyComponent={
          <EmptyState
            title={t('art.noMatchTitle', { query })}
            message={t('art.noMatchMessage')}
          />
        }
        renderItem={({ item: artId }: { item: string }) => (
          <Touchable
            aria-label={getArtName(artId)}
            onPress={() => onSelect(artId)}
            style={[styles.tile, { width: tileSize, height: tileSize }]}
          >
            <Svg
              width={tileSize * ART_TO_TILE_RATIO}
              height={tileSize * ART_TO_TILE_RATIO}
              viewBox={`0 0 ${ART_VIEW_SIZE} ${ART_VIEW_SIZE}`}
            >
              <Path d={getArtPathData(artId)} fill={Colors.text} />
            </Svg>
          </Touchable>
        )}
      />
    </>
  );
}

export function ArtSheet({ isOpen, onSelect, onClose }: ArtSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      isFullHeight
      title={t('art.title')}
      onClose={onClose}
    >
      <ArtBrowser onSelect={onSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  categories: { flexGrow: 0, flexShrink: 0, marginHorizontal: -Spacing.lg },
  categoryRow: { gap: Spacing.sm, paddingHorizontal: Spacing.lg },
  gridRow: { gap: Spacing.sm, marginBottom: Spacing.sm },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.field,
    backgroundColor: Colors.field,
  },
});
