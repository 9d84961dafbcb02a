import { StyleSheet, View } from 'react-native';
import type { MaterialPreset } from '../../../schemas/material';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Colors, Radius, Spacing } from '../../theme';
import { MaterialSwatch } from '../piece/MaterialSwatch';
import { AppText, Row, Touchable } from '../ui';

interface MaterialGridProps {
  presets: MaterialPreset[];
  selectedId: string | null;
  onSelect(preset: MaterialPreset): void;
}

export function MaterialGrid({
  presets,
  selectedId,
  onSelect,
}: MaterialGridProps) {
  const { isNarrow, hasLargeText } = useWindowLayout();
  const narrowCell = hasLargeText ? styles.halfCell : styles.thirdCell;
  return (
    <Row role="radiogroup" shouldWrap gap={0} align="stretch">
      {presets.map(preset => (
        <View
          key={preset.id}
          style={isNarrow || hasLargeText ? narrowCell : styles.quarterCell}
        >
          <Touchable
            role="radio"
            aria-label={preset.name}
            aria-checked={preset.id === selectedId}
            onPress={() => onSelect(preset)}
            style={[
              styles.option,
              preset.id === selectedId && styles.selectedOption,
            ]}
          >
            <MaterialSwatch
              baseMaterialId={preset.baseMaterialId}
              dark={preset.dark}
              size={58}
              shape="rounded"
            />
            <AppText variant="label" align="center" numberOfLines={3}>
              {preset.name}
            </AppText>
          </Touchable>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  quarterCell: { width: '25%' },
  thirdCell: { width: '33.3%' },
  halfCell: { width: '50%' },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: Spacing.xs,
    paddingVertical: Spacing.sm,
    paddingHorizontal: 2,
    borderRadius: Radius.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selectedOption: {
    borderColor: Colors.primary,
    backgroundColor: Colors.primaryTint,
  },
});
