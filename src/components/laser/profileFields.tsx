import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BED_SIZE_RANGE_MM,
  LASER_POWERS_W,
  MAX_S_RANGE,
  type LaserPower,
  type LaserProfile,
} from '../../../schemas/laserProfile';
import { Colors, Spacing } from '../../theme';
import { AppText, NumberField, Row, SegmentedControl } from '../ui';

export interface ProfileFieldsProps {
  profile: LaserProfile;
  onChange(changes: Partial<LaserProfile>): void;
}

interface PowerFieldProps {
  /** Null until the user has chosen. */
  power: LaserPower | null;
  onChange(power: LaserPower): void;
}

export function PowerField({ power, onChange }: PowerFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.group}>
      <View>
        <AppText variant="bodyStrong">{t('laser.setup.power')}</AppText>
        <AppText variant="caption" color={Colors.textSecondary}>
          {t('laser.setup.powerHint')}
        </AppText>
      </View>
      <SegmentedControl
        label={t('laser.setup.power')}
        options={LASER_POWERS_W.map(value => ({
          value,
          label: t('laser.setup.watts', { power: value }),
        }))}
        value={power}
        onChange={onChange}
      />
    </View>
  );
}

export function BedFields({ profile, onChange }: ProfileFieldsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.group}>
      <Row align="flex-start">
        <NumberField
          label={t('laser.setup.bedWidth')}
          unit={t('common.units.mm')}
          value={profile.bedW_mm}
          range={BED_SIZE_RANGE_MM}
          onCommit={bedW_mm => onChange({ bedW_mm })}
        />
        <NumberField
          label={t('laser.setup.bedHeight')}
          unit={t('common.units.mm')}
          value={profile.bedH_mm}
          range={BED_SIZE_RANGE_MM}
          onCommit={bedH_mm => onChange({ bedH_mm })}
        />
      </Row>
      <Row>
        <NumberField
          label={t('laser.setup.maxS')}
          value={profile.maxS}
          range={MAX_S_RANGE}
          onCommit={maxS => onChange({ maxS })}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: Spacing.sm },
});
