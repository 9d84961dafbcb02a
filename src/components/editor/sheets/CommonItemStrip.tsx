import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { COMMON_ITEMS, type CommonItem } from '../../../catalog/commonItems';
import { expandBounds } from '../../../engine/geometry/bounds';
import { useAppSelector } from '../../../hooks/store';
import { describeItemSize } from '../../../localization/measurements';
import type { ItemSize } from '../../../store/editor/itemThunks';
import { selectBedBounds } from '../../../store/editor/placement';
import { selectDisplayedMaterial } from '../../../store/editor/sceneSelectors';
import { Colors, Spacing } from '../../../theme';
import { getMaterialLook } from '../../../theme/materialLooks';
import { BedSvg } from '../../piece/BedSvg';
import { MaterialSurface } from '../../piece/MaterialSurface';
import { AppText } from '../../ui';
import { OptionTile } from '../OptionTile';

/** Smaller items are drawn with more room around them, which hints at their real size. */
const SAMPLE_PADDING_MM = 10;

interface CommonItemStripProps {
  size: ItemSize | null;
  onSelect(item: CommonItem): void;
}

/** Lists the items that fit the bed, in the design's material. */
export function CommonItemStrip({ size, onSelect }: CommonItemStripProps) {
  const { t } = useTranslation();
  const bed = useAppSelector(selectBedBounds);
  const look = getMaterialLook(useAppSelector(selectDisplayedMaterial));
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('editor.fit.commonItems')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {COMMON_ITEMS.filter(
        ({ w_mm, h_mm }) => w_mm <= bed.maxX && h_mm <= bed.maxY,
      ).map(item => {
        const { id, shape, w_mm, h_mm } = item;
        const target = { shape, w_mm, h_mm, x_mm: 0, y_mm: 0, margin_mm: 0 };
        return (
          <OptionTile
            key={id}
            label={t(`editor.fit.items.${id}`)}
            isSelected={
              size?.shape === shape && size.w_mm === w_mm && size.h_mm === h_mm
            }
            onPress={() => onSelect(item)}
            style={styles.tile}
          >
            <View style={styles.sample}>
              <BedSvg
                viewBounds={expandBounds(
                  { minX: 0, minY: 0, maxX: w_mm, maxY: h_mm },
                  SAMPLE_PADDING_MM,
                )}
              >
                <MaterialSurface item={target} look={look} />
              </BedSvg>
            </View>
            <AppText variant="captionStrong">
              {t(`editor.fit.items.${id}`)}
            </AppText>
            <AppText variant="label" color={Colors.textSecondary}>
              {describeItemSize(target)}
            </AppText>
          </OptionTile>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -Spacing.lg },
  content: { gap: Spacing.sm, paddingHorizontal: Spacing.lg },
  tile: { minWidth: 100, paddingHorizontal: 6, paddingVertical: Spacing.sm },
  sample: { width: 76, height: 54 },
});
