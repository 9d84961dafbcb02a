import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { OperationSettings } from '../../../schemas/material';
import { BASE_MATERIALS } from '../../catalog/materials';
import { CELL_PITCH_MM } from '../../engine/calibration/testGrid';
import { getItemBounds } from '../../engine/design/itemBounds';
import { useArtwork } from '../../hooks/useArtwork';
import type { BurntGrid } from '../../store/slices/testGridSlice';
import { Colors, MIN_TOUCH_SIZE, Radius, Spacing } from '../../theme';
import { getMaterialLook } from '../../theme/materialLooks';
import { ArtworkLayers } from '../piece/ArtworkLayers';
import { BedSvg } from '../piece/BedSvg';
import { MaterialSurface } from '../piece/MaterialSurface';
import { Touchable } from '../ui';

const MIN_POINTS_PER_MM = MIN_TOUCH_SIZE / CELL_PITCH_MM;

interface GridCellPickerProps {
  grid: BurntGrid;
  selectedSettings: OperationSettings | null;
  onSelect(settings: OperationSettings): void;
}

/** A cell's target spans the pitch. The grid scrolls sideways where that would be too small to tap. */
export function GridCellPicker({
  grid: { design, baseMaterialId },
  selectedSettings,
  onSelect,
}: GridCellPickerProps) {
  const { t } = useTranslation();
  const { artwork, preset } = useArtwork(design);
  const [stageWidth, setStageWidth] = useState(0);
  const item = design.fitTarget;
  if (!item) {
    return null;
  }
  const look = getMaterialLook(
    preset ?? { baseMaterialId, dark: BASE_MATERIALS[baseMaterialId].isDark },
  );
  const pointsPerMm = Math.max(
    MIN_POINTS_PER_MM,
    (stageWidth - 2 * Spacing.md) / item.w_mm,
  );
  const toTargetOffset = (centerMm: number) =>
    (centerMm - CELL_PITCH_MM / 2) * pointsPerMm;

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      style={styles.stage}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setStageWidth(nativeEvent.layout.width)}
    >
      <View
        role="radiogroup"
        style={{
          width: item.w_mm * pointsPerMm,
          height: item.h_mm * pointsPerMm,
        }}
      >
        <BedSvg viewBounds={getItemBounds(item)}>
          <MaterialSurface item={item} look={look} hasShadow={false} />
          {artwork && <ArtworkLayers layers={artwork.layers} look={look} />}
        </BedSvg>
        {design.objects.map(
          ({ id, x_mm, y_mm, w_mm, h_mm, engraveSettings }) =>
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
                    left: toTargetOffset(x_mm + w_mm / 2 - item.x_mm),
                    bottom: toTargetOffset(y_mm + h_mm / 2 - item.y_mm),
                    width: CELL_PITCH_MM * pointsPerMm,
                  },
                ]}
              />
            ),
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 0,
    borderRadius: Radius.card,
    backgroundColor: Colors.canvas,
  },
  content: { padding: Spacing.md },
  cell: { position: 'absolute', aspectRatio: 1, borderRadius: Radius.small },
  selectedCell: {
    borderWidth: 3,
    borderColor: Colors.primary,
    boxShadow: `0 0 0 2px ${Colors.white}`,
  },
});
