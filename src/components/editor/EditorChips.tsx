import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppSelector } from '../../hooks/store';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { describeItemSize } from '../../localization/measurements';
import { selectItem } from '../../store/editor/placement';
import { selectDraftMaterial } from '../../store/editor/sceneSelectors';
import { MaterialSwatch } from '../piece/MaterialSwatch';
import { Chip, IconButton, Row } from '../ui';
import type { EditorSheetName } from './useEditorActions';

/** A longer material name needs the chevrons' width. */
const MAX_SHORT_NAME_LENGTH = 7;

interface EditorChipsProps {
  onOpenSheet(sheetName: EditorSheetName): void;
  /** Leaves out the chevrons, so that the labels fit. */
  isCompact: boolean;
  style?: StyleProp<ViewStyle>;
}

export function EditorChips({
  onOpenSheet,
  isCompact,
  style,
}: EditorChipsProps) {
  const { t } = useTranslation();
  const { hasLargeText } = useWindowLayout();
  const preset = useAppSelector(selectDraftMaterial);
  const item = useAppSelector(selectItem);
  const itemSize = item && describeItemSize(item);
  const hasChevron =
    !isCompact && (preset?.name.length ?? Infinity) <= MAX_SHORT_NAME_LENGTH;
  return (
    <Row align="flex-start" style={style}>
      <Row shouldWrap={hasLargeText} style={styles.chips}>
        {preset ? (
          <Chip
            label={preset.name}
            accessibilityLabel={t('editor.chips.material', {
              name: preset.name,
            })}
            leading={
              <MaterialSwatch
                baseMaterialId={preset.baseMaterialId}
                dark={preset.dark}
                size={20}
                shape="circle"
              />
            }
            hasChevron={hasChevron}
            onPress={() => onOpenSheet('material')}
          />
        ) : (
          <Chip
            label={t('editor.chips.chooseMaterial')}
            icon="warning-outline"
            onPress={() => onOpenSheet('material')}
          />
        )}
        <View style={styles.fitChip}>
          <Chip
            label={itemSize ?? t('editor.fit.title')}
            accessibilityLabel={
              itemSize && t('editor.chips.fitWithItem', { size: itemSize })
            }
            icon="scan-outline"
            hasChevron={hasChevron}
            onPress={() => onOpenSheet('fit')}
          />
        </View>
      </Row>
      <IconButton
        icon="layers-outline"
        iconSize={20}
        label={t('editor.layers.title')}
        onPress={() => onOpenSheet('layers')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flex: 1 },
  // Only the material's name is shortened: a shortened size would misstate the item.
  fitChip: { maxWidth: '100%' },
});
