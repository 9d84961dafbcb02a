import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  PASSES_RANGE,
  POWER_RANGE_PCT,
  SPEED_RANGE_MMMIN,
  type Operation,
  type OperationSettings,
} from '../../../schemas/material';
import { NumberField, Row } from '../ui';

interface OperationFieldsProps {
  operation: Operation;
  settings: OperationSettings;
  onChange(settings: OperationSettings): void;
}

export function OperationFields({
  operation,
  settings,
  onChange,
}: OperationFieldsProps) {
  const { t } = useTranslation();
  const fields = [
    {
      key: 'power_pct',
      label: t('materials.power'),
      unit: t('common.units.percent'),
      range: POWER_RANGE_PCT,
      style: styles.shortField,
    },
    {
      key: 'speed_mmmin',
      label: t('materials.speed'),
      unit: t('common.units.speed'),
      range: SPEED_RANGE_MMMIN,
      style: styles.longField,
    },
    {
      key: 'passes',
      label: t('materials.passes'),
      range: PASSES_RANGE,
      style: styles.shortField,
    },
  ] as const;
  return (
    <Row align="flex-start" shouldWrap>
      {fields.map(({ key, ...field }) => (
        <NumberField
          key={key}
          {...field}
          aria-label={t('materials.fieldLabel', {
            operation: t(`common.operations.${operation}`),
            field: field.label.toLowerCase(),
          })}
          value={settings[key]}
          onCommit={value => onChange({ ...settings, [key]: value })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortField: { minWidth: 60 },
  longField: { flex: 1.6, minWidth: 122 },
});
