import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MaterialPreset } from '../../../schemas/material';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  selectMaterials,
  setCurrentMaterial,
} from '../../store/slices/materialsSlice';
import { Colors, Radius, Spacing } from '../../theme';
import { MaterialSwatch } from '../piece/MaterialSwatch';
import { AppText, Button, Notice, Row, Sheet, Touchable } from '../ui';

interface MaterialSheetProps {
  isOpen: boolean;
  selectedId: string | null;
  /** Says why the app is asking, when the user did not open the sheet. */
  message?: string;
  onSelect(preset: MaterialPreset): void;
  onClose(): void;
}

/** The choice also becomes the material of the next new design. */
export function MaterialSheet({
  isOpen,
  selectedId,
  message,
  onSelect,
  onClose,
}: MaterialSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const presets = useAppSelector(selectMaterials);
  const { isNarrow } = useWindowLayout();

  return (
    <Sheet isOpen={isOpen} title={t('materials.title')} onClose={onClose}>
      {message && <Notice tone="warning" message={message} />}
      <Row role="radiogroup" shouldWrap gap={0} align="stretch">
        {presets.map(preset => (
          <View
            key={preset.id}
            style={isNarrow ? styles.wideCell : styles.cell}
          >
            <Touchable
              role="radio"
              aria-label={preset.name}
              aria-checked={preset.id === selectedId}
              onPress={() => {
                dispatch(setCurrentMaterial(preset.id));
                onSelect(preset);
              }}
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
      <AppText variant="caption" color={Colors.textSecondary} align="center">
        {t('materials.recommended', { power: presets[0]?.laserPower_w })}
      </AppText>
      <Button
        variant="secondary"
        size="small"
        icon="options-outline"
        label={t('materials.manage')}
        onPress={() => {
          onClose();
          navigation.navigate('Materials');
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: { width: '25%' },
  wideCell: { width: '33.3%' },
  option: {
    flex: 1,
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
