import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OperationSettings } from '../../../schemas/material';
import { BASE_MATERIALS } from '../../catalog/materials';
import { getItemBounds } from '../../engine/design/itemBounds';
import { useArtwork } from '../../hooks/useArtwork';
import type { BurntGrid } from '../../store/slices/testGridSlice';
import { Colors, Radius, Spacing } from '../../theme';
import { getMaterialLook } from '../../theme/materialLooks';
import { ArtworkLayers } from '../piece/ArtworkLayers';
import { BedSvg } from '../piece/BedSvg';
import { MaterialSurface } from '../piece/MaterialSurface';
import { Touchable } from '../ui';

/** Half the gap between cells, so that every point of the grid belongs to a cell. */
const CELL_PADDING_MM = 1;

interface GridCellPickerProps {
  grid: BurntGrid;
  selectedSettings: OperationSettings | null;
  onSelect(settings: OperationSettings): void;
}

export function GridCellPicker({
  grid: { design, baseMaterialId },
  selectedSettings,
  onSelect,
}: GridCellPickerProps) {
  const { t } = useTranslation();
  const { artwork, preset } = useArtwork(design);
  const [width, setWidth] = useState(0);
  const item = design.fitTarget;
  if (!item) {
    return null;
  }
  const look = getMaterialLook(
    preset ?? { baseMaterialId, dark: BASE_MATERIALS[baseMaterialId].isDark },
  );
  const pointsPerMm = width / item.w_mm;

  return (
    <View style={styles.stage}>
      <View
        role="radiogroup"
        style={{ aspectRatio: item.w_mm / item.h_mm }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <BedSvg viewBounds={getItemBounds(item)}>
          <MaterialSurface item={item} look={look} hasShadow={false} />
          {artwork && <ArtworkLayers layers={artwork.layers} look={look} />}
        </BedSvg>
        {design.objects.map(
          ({ id, x_mm, y_mm, w_mm, engraveSettings }) =>
            engraveSettings && (
              <Touchable
                key={id}
                role="radio"
                aria-label={t('materials.result.cell', {
                  power: engraveSettings.power_pct,
                  speed: engraveSettings.speed_mmmin,
                })}
                aria-checked={engraveSettings === selectedSettings}
                onPress={() => onSelect(engraveSettings)}
                style={[
                  styles.cell,
                  engraveSettings === selectedSettings && styles.selectedCell,
                  {
                    left: (x_mm - item.x_mm - CELL_PADDING_MM) * pointsPerMm,
                    bottom: (y_mm - item.y_mm - CELL_PADDING_MM) * pointsPerMm,
                    width: (w_mm + 2 * CELL_PADDING_MM) * pointsPerMm,
                  },
                ]}
              />
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    padding: Spacing.md,
    borderRadius: Radius.card,
    backgroundColor: Colors.canvas,
  },
  cell: { position: 'absolute', aspectRatio: 1, borderRadius: Radius.small },
  selectedCell: {
    borderWidth: 3,
    borderColor: Colors.primary,
    boxShadow: `0 0 0 2px ${Colors.white}`,
  },
});
