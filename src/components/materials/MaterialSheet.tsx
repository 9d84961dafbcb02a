import { useTranslation } from 'react-i18next';
import type { MaterialPreset } from '../../../schemas/material';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectMaterials,
  setCurrentMaterial,
} from '../../store/slices/materialsSlice';
import { Colors } from '../../theme';
import { AppText, Button, Notice, Sheet } from '../ui';
import { HazardNotice } from './HazardNotice';
import { MaterialGrid } from './MaterialGrid';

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
  const selectedPreset = presets.find(({ id }) => id === selectedId);

  function selectPreset(preset: MaterialPreset) {
    dispatch(setCurrentMaterial(preset.id));
    onSelect(preset);
  }

  function openMaterialList() {
    onClose();
    navigation.navigate('Materials');
  }

  return (
    <Sheet isOpen={isOpen} title={t('materials.title')} onClose={onClose}>
      {message && <Notice tone="warning" message={message} />}
      <MaterialGrid
        presets={presets}
        selectedId={selectedId}
        onSelect={selectPreset}
      />
      {selectedPreset && (
        <HazardNotice baseMaterialId={selectedPreset.baseMaterialId} />
      )}
      <AppText variant="caption" color={Colors.textSecondary} align="center">
        {t('materials.recommended', { power: presets[0]?.laserPower_w })}
      </AppText>
      <Button
        variant="secondary"
        size="small"
        icon="options-outline"
        label={t('materials.manage')}
        onPress={openMaterialList}
      />
    </Sheet>
  );
}
