import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/store';
import { FIRMWARE_FAMILIES } from '../../laser/families';
import { selectFirmware } from '../../store/slices/laserSlice';
import { Colors, Radius, Spacing } from '../../theme';
import { AppText, Card, Icon } from '../ui';

interface ConnectionCardProps {
  isConnected: boolean;
  children: ReactNode;
}

export function ConnectionCard({ isConnected, children }: ConnectionCardProps) {
  const { t } = useTranslation();
  const firmware = useAppSelector(selectFirmware);
  const state = isConnected ? 'connected' : 'join';
  return (
    <Card>
      <View style={styles.heading}>
        <View style={[styles.emblem, isConnected && styles.connectedEmblem]}>
          <Icon
            name={isConnected ? 'checkmark' : 'wifi'}
            size={30}
            color={isConnected ? Colors.success : Colors.primary}
          />
        </View>
        <AppText variant="title" role="heading" align="center">
          {t(`laser.connection.${state}Title`)}
        </AppText>
        <AppText color={Colors.textSecondary} align="center">
          {t(`laser.connection.${state}Message`)}
        </AppText>
        {isConnected && firmware && (
          <AppText variant="label" color={Colors.textSecondary} align="center">
            {t('laser.connection.firmware', {
              family: FIRMWARE_FAMILIES[firmware.familyId].name,
              version: firmware.version,
            })}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: Spacing.xs },
  emblem: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: Spacing.xs,
    borderRadius: Radius.pill,
    backgroundColor: Colors.primaryTint,
  },
  connectedEmblem: { backgroundColor: Colors.successTint },
});
