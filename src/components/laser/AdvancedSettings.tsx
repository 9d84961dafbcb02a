import { useTranslation } from 'react-i18next';
import {
  BED_CORNERS,
  PORT_RANGE,
  SCAN_OFFSET_RANGE_MM,
} from '../../../schemas/laserProfile';
import { useAppSelector } from '../../hooks/store';
import { parseHost } from '../../laser/networkSettings';
import { selectFirmware } from '../../store/slices/laserSlice';
import { Colors } from '../../theme';
import {
  AppText,
  Card,
  Chip,
  NumberField,
  Row,
  SectionHeader,
  Toggle,
} from '../ui';
import { BedFields, type ProfileFieldsProps } from './profileFields';
import { ValidatedTextField } from './ValidatedTextField';

function AddressCard({ profile, onChange }: ProfileFieldsProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeader title={t('laser.advanced.address')} />
      <ValidatedTextField
        label={t('laser.advanced.host')}
        value={profile.host}
        rule={t('laser.advanced.hostRule')}
        keyboardType="url"
        parseText={parseHost}
        onCommit={host => onChange({ host })}
      />
      <Row align="flex-start">
        <NumberField
          label={t('laser.advanced.httpPort')}
          value={profile.port}
          range={PORT_RANGE}
          onCommit={port => onChange({ port })}
        />
        <NumberField
          label={t('laser.advanced.tcpPort')}
          value={profile.tcpPort}
          range={PORT_RANGE}
          onCommit={tcpPort => onChange({ tcpPort })}
        />
      </Row>
    </Card>
  );
}

function AxesCard({ profile, onChange }: ProfileFieldsProps) {
  const { t } = useTranslation();
  const firmware = useAppSelector(selectFirmware);
  const isCornerReported = typeof firmware?.homingDirectionMask === 'number';
  return (
    <Card>
      <SectionHeader title={t('laser.advanced.axes')} />
      <Toggle
        label={t('laser.advanced.reverseX')}
        isOn={profile.isXReversed}
        onChange={isXReversed => onChange({ isXReversed })}
      />
      <Toggle
        label={t('laser.advanced.reverseY')}
        isOn={profile.isYReversed}
        onChange={isYReversed => onChange({ isYReversed })}
      />
      {!isCornerReported && (
        <>
          <AppText variant="bodyStrong">
            {t('laser.advanced.homingCorner')}
          </AppText>
          <Row
            shouldWrap
            role="radiogroup"
            aria-label={t('laser.advanced.homingCorner')}
          >
            {BED_CORNERS.map(homingCorner => (
              <Chip
                key={homingCorner}
                label={t(`laser.advanced.corners.${homingCorner}`)}
                isSelected={homingCorner === profile.homingCorner}
                onPress={() => onChange({ homingCorner })}
              />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

function ScanningCard({ profile, onChange }: ProfileFieldsProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeader title={t('laser.advanced.scanning')} />
      <AppText variant="caption" color={Colors.textSecondary}>
        {t('laser.advanced.scanOffsetHint')}
      </AppText>
      <Row>
        <NumberField
          label={t('laser.advanced.scanOffset')}
          unit={t('common.units.mm')}
          value={profile.scanOffset_mm}
          range={SCAN_OFFSET_RANGE_MM}
          decimalCount={2}
          onCommit={scanOffset_mm => onChange({ scanOffset_mm })}
        />
      </Row>
      <Toggle
        label={t('laser.advanced.oneWay')}
        description={t('laser.advanced.oneWayHint')}
        isOn={profile.isOneWayScan}
        onChange={isOneWayScan => onChange({ isOneWayScan })}
      />
    </Card>
  );
}

export function AdvancedSettings(props: ProfileFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      {/* A generic laser shows these fields with its model. */}
      {props.profile.model !== 'GENERIC' && (
        <Card>
          <SectionHeader title={t('laser.advanced.bed')} />
          <BedFields {...props} />
        </Card>
      )}
      <AddressCard {...props} />
      <AxesCard {...props} />
      <ScanningCard {...props} />
    </>
  );
}
