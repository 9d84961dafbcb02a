import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MaterialPreset } from '../../../schemas/material';
import { canCut } from '../../engine/material/materialSettings';
import { MaterialSwatch } from '../piece/MaterialSwatch';
import { ListRow } from '../ui';

interface PresetRowProps {
  preset: MaterialPreset;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function PresetRow({ preset, trailing, onPress }: PresetRowProps) {
  const { t } = useTranslation();
  const summary = t('materials.summary', {
    power: preset.engravePower_pct,
    speed: preset.speed_mmmin,
  });
  const hasThickness = canCut(preset) && preset.cutThickness_mm !== undefined;
  return (
    <ListRow
      title={preset.name}
      subtitle={
        hasThickness
          ? `${summary} · ${t('materials.cuts', {
              thickness: preset.cutThickness_mm,
            })}`
          : summary
      }
      leading={
        <MaterialSwatch
          baseMaterialId={preset.baseMaterialId}
          dark={preset.dark}
          size={42}
          shape="rounded"
        />
      }
      trailing={trailing}
      onPress={onPress}
    />
  );
}
