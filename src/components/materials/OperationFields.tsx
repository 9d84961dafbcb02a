import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  PASSES_RANGE,
  POWER_RANGE_PCT,
  SPEED_RANGE_MMMIN,
  type Operation,
  type OperationSettings,
} from '../../../schemas/material';
import { NumberField, Row } from '../ui';
import { MAX_FONT_SCALE } from '../ui/AppText';

/** At 100% text size, all three fields fit one row of a card on a 320 pt screen. */
const SHORT_FIELD_WIDTH = 61;
const LONG_FIELD_WIDTH = 118;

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
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const shortField = { minWidth: SHORT_FIELD_WIDTH * fontScale };
  const longField = { flex: 1.6, minWidth: LONG_FIELD_WIDTH * fontScale };
  const fields = [
    {
      key: 'power_pct',
      label: t('materials.power'),
      unit: t('common.units.percent'),
      range: POWER_RANGE_PCT,
      style: shortField,
    },
    {
      key: 'speed_mmmin',
      label: t('materials.speed'),
      unit: t('common.units.speed'),
      range: SPEED_RANGE_MMMIN,
      style: longField,
    },
    {
      key: 'passes',
      label: t('materials.passes'),
      range: PASSES_RANGE,
      style: shortField,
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
