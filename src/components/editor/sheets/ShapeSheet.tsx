import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { SHAPE_TYPES } from '../../../../schemas/designObject';
import { createShapeObject } from '../../../engine/design/shapeObject';
import { toPathData } from '../../../engine/geometry/pathData';
import { createShapeOutline } from '../../../engine/shapes/shapeOutline';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import type { ShapeType } from '../../../store/editor/insertThunks';
import { Colors, Radius, Spacing } from '../../../theme';
import { BedSvg } from '../../piece/BedSvg';
import { AppText, Row, Sheet, Touchable } from '../../ui';
import { ShapeStyleControl } from '../panels/ShapeControls';

const SAMPLE_SIZE_MM = 20;
const SAMPLE_BORDER_MM = 1.3;

function ShapeSample({
  type,
  isBorder,
}: {
  type: ShapeType;
  isBorder: boolean;
}) {
  const { pathData, viewBounds } = useMemo(() => {
    const fields = isBorder ? { type, border_mm: SAMPLE_BORDER_MM } : { type };
    const { payload, w_mm, h_mm } = createShapeObject(
      fields,
      { x: 0, y: 0 },
      SAMPLE_SIZE_MM,
    );
    return {
      pathData: toPathData(createShapeOutline(payload, w_mm, h_mm).rings),
      viewBounds: { minX: 0, minY: 0, maxX: w_mm, maxY: h_mm },
    };
  }, [type, isBorder]);
  return (
    <View style={styles.sample}>
      <BedSvg viewBounds={viewBounds}>
        <Path d={pathData} fill={Colors.text} />
      </BedSvg>
    </View>
  );
}

interface ShapeSheetProps {
  isOpen: boolean;
  onSelect(type: ShapeType, isBorder: boolean): void;
  onClose(): void;
}

export function ShapeSheet({ isOpen, onSelect, onClose }: ShapeSheetProps) {
  const { t } = useTranslation();
  const { hasLargeText } = useWindowLayout();
  const [isBorder, setIsBorder] = useState(false);
  return (
    <Sheet isOpen={isOpen} title={t('editor.shape.title')} onClose={onClose}>
      <ShapeStyleControl isBorder={isBorder} onChange={setIsBorder} />
      <Row shouldWrap gap={0} align="stretch" style={styles.grid}>
        {SHAPE_TYPES.map(type => (
          <View
            key={type}
            style={[styles.cell, hasLargeText && styles.wideCell]}
          >
            <Touchable
              aria-label={t(`editor.shape.types.${type}`)}
              onPress={() => onSelect(type, isBorder)}
              style={styles.tile}
            >
              <ShapeSample type={type} isBorder={isBorder} />
              <AppText
                variant="label"
                color={Colors.textSecondary}
                align="center"
              >
                {t(`editor.shape.types.${type}`)}
              </AppText>
            </Touchable>
          </View>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -Spacing.xs },
  cell: { width: '25%', padding: Spacing.xs },
  wideCell: { width: '50%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: Spacing.sm,
    paddingTop: Spacing.lg,
    paddingBottom: Spacing.sm,
    borderRadius: Radius.field,
    backgroundColor: Colors.field,
  },
  sample: { width: 38, height: 38 },
});
