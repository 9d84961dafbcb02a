import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LINE_INTERVAL_RANGE_MM,
  POWER_RANGE_PCT,
  THICKNESS_RANGE_MM,
  type MaterialPreset,
  type Operation,
} from '../../../schemas/material';
import { BASE_MATERIALS } from '../../catalog/materials';
import {
  canCut,
  getOperationSettings,
  hasFireRisk,
  withOperationSettings,
} from '../../engine/material/materialSettings';
import { useAppSelector } from '../../hooks/store';
import { selectMaterials } from '../../store/slices/materialsSlice';
import { MaterialSwatch } from '../piece/MaterialSwatch';
import {
  Card,
  ListRow,
  Notice,
  NumberField,
  Row,
  SectionHeader,
  Sheet,
  Toggle,
} from '../ui';
import { HazardNotice } from './HazardNotice';
import { MaterialGrid } from './MaterialGrid';
import { OperationFields } from './OperationFields';

interface PresetFieldsProps {
  preset: MaterialPreset;
  onChange(preset: MaterialPreset): void;
}

/** Every field of a custom preset but its name. */
export function PresetFields({ preset, onChange }: PresetFieldsProps) {
  const { t } = useTranslation();
  const builtInPresets = useAppSelector(selectMaterials).filter(
    ({ builtIn }) => builtIn,
  );
  const [isKindSheetOpen, setIsKindSheetOpen] = useState(false);
  const baseCut = BASE_MATERIALS[preset.baseMaterialId].cut;

  function changeKind(basePreset: MaterialPreset) {
    setIsKindSheetOpen(false);
    if (basePreset.id !== preset.baseMaterialId) {
      onChange({ ...basePreset, id: preset.id, name: preset.name });
    }
  }

  const renderSettings = (operation: Operation) => (
    <OperationFields
      operation={operation}
      settings={getOperationSettings(preset, operation)}
      onChange={settings =>
        onChange(withOperationSettings(preset, operation, settings))
      }
    />
  );

  return (
    <>
      <Card>
        <ListRow
          title={t(`materials.names.${preset.baseMaterialId}`)}
          subtitle={t('materials.form.kind')}
          leading={
            <MaterialSwatch
              baseMaterialId={preset.baseMaterialId}
              dark={preset.dark}
              size={42}
              shape="rounded"
            />
          }
          onPress={() => setIsKindSheetOpen(true)}
        />
        <Toggle
          label={t('materials.form.dark')}
          description={t('materials.form.darkMessage')}
          isOn={preset.dark}
          onChange={dark => onChange({ ...preset, dark })}
        />
        <HazardNotice baseMaterialId={preset.baseMaterialId} />
      </Card>
      <Card>
        <SectionHeader title={t('common.operations.engrave')} />
        {renderSettings('engrave')}
        <Row>
          <NumberField
            label={t('materials.form.lineInterval')}
            unit={t('common.units.mm')}
            value={preset.lineInterval_mm}
            range={LINE_INTERVAL_RANGE_MM}
            decimalCount={3}
            onCommit={lineInterval_mm =>
              onChange({ ...preset, lineInterval_mm })
            }
          />
        </Row>
        <SectionHeader title={t('common.operations.score')} />
        {renderSettings('score')}
        {hasFireRisk(preset, { objects: [], settingsOverrides: {} }) && (
          <Notice
            tone="danger"
            icon="flame-outline"
            message={t('materials.form.fireRisk')}
          />
        )}
      </Card>
      {baseCut && (
        <Card>
          <Toggle
            label={t('materials.form.canCut')}
            isOn={canCut(preset)}
            onChange={isOn =>
              onChange({
                ...preset,
                cutPower_pct: isOn ? POWER_RANGE_PCT.max : 0,
              })
            }
          />
          {canCut(preset) && (
            <>
              {renderSettings('cut')}
              <Row>
                <NumberField
                  label={t('materials.form.thickness')}
                  unit={t('common.units.mm')}
                  value={preset.cutThickness_mm ?? baseCut.thicknessMm}
                  range={THICKNESS_RANGE_MM}
                  onCommit={cutThickness_mm =>
                    onChange({ ...preset, cutThickness_mm })
                  }
                />
              </Row>
            </>
          )}
        </Card>
      )}
      <Sheet
        isOpen={isKindSheetOpen}
        title={t('materials.form.kind')}
        onClose={() => setIsKindSheetOpen(false)}
      >
        <Notice message={t('materials.form.kindMessage')} />
        <MaterialGrid
          presets={builtInPresets}
          selectedId={preset.baseMaterialId}
          onSelect={changeKind}
        />
      </Sheet>
    </>
  );
}
