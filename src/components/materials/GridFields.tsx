import { useTranslation } from 'react-i18next';
import { POWER_RANGE_PCT, SPEED_RANGE_MMMIN } from '../../../schemas/material';
import {
  GRID_SIZE_RANGE,
  type GridFaults,
  type GridSpec,
} from '../../engine/calibration/testGrid';
import { Colors } from '../../theme';
import { FieldPair } from '../app/FieldPair';
import { AppText, Card, NumberField, Slider } from '../ui';

interface GridFieldsProps {
  spec: GridSpec;
  faults: GridFaults;
  speedLimitMmPerMin: number;
  onChange(spec: GridSpec): void;
}

export function GridFields({
  spec,
  faults,
  speedLimitMmPerMin,
  onChange,
}: GridFieldsProps) {
  const { t } = useTranslation();
  const describeFault = (fault: GridFaults['speed'], min: number) =>
    fault
      ? t(`materials.test.${fault}`, {
          min,
          least: min + spec.size - 1,
          max: speedLimitMmPerMin,
        })
      : undefined;
  const bindField = (key: keyof GridSpec) => ({
    value: spec[key],
    onCommit: (value: number) => onChange({ ...spec, [key]: value }),
  });
  const powerProps = {
    unit: t('common.units.percent'),
    range: POWER_RANGE_PCT,
  };
  const speedProps = {
    unit: t('common.units.speed'),
    range: SPEED_RANGE_MMMIN,
  };

  return (
    <Card>
      <FieldPair>
        <NumberField
          label={t('materials.test.minPower')}
          {...powerProps}
          {...bindField('minPowerPct')}
        />
        <NumberField
          label={t('materials.test.maxPower')}
          {...powerProps}
          {...bindField('maxPowerPct')}
          error={describeFault(faults.power, spec.minPowerPct)}
        />
      </FieldPair>
      <FieldPair>
        <NumberField
          label={t('materials.test.minSpeed')}
          {...speedProps}
          {...bindField('minSpeedMmPerMin')}
        />
        <NumberField
          label={t('materials.test.maxSpeed')}
          {...speedProps}
          {...bindField('maxSpeedMmPerMin')}
          error={describeFault(faults.speed, spec.minSpeedMmPerMin)}
        />
      </FieldPair>
      <Slider
        label={t('materials.test.size')}
        min={GRID_SIZE_RANGE.min}
        max={GRID_SIZE_RANGE.max}
        formatValue={size => `${size} × ${size}`}
        {...bindField('size')}
      />
      {faults.size && (
        <AppText role="alert" variant="label" color={Colors.danger}>
          {t('materials.test.overBed')}
        </AppText>
      )}
    </Card>
  );
}
