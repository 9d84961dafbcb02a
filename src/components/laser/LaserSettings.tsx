import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LaserProfile } from '../../../schemas/laserProfile';
import { useAppNavigation } from '../../hooks/routes';
import { useAppSelector } from '../../hooks/store';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectIsBurnActive } from '../../store/slices/burnSlice';
import { selectLaser } from '../../store/slices/laserSlice';
import { Colors, Spacing } from '../../theme';
import {
  Button,
  Card,
  Icon,
  ListRow,
  Notice,
  Screen,
  ScreenHeader,
  Sheet,
  Touchable,
} from '../ui';
import { AdvancedSettings } from './AdvancedSettings';
import { AxisCheck } from './AxisCheck';
import { ConnectionCard } from './ConnectionCard';
import { ConnectionBadge } from './ConnectionChip';
import { FailureNotice } from './FailureNotice';
import { LaserChecks } from './LaserChecks';
import { ModelCard } from './ModelCard';
import { useLaserSetup } from './useLaserSetup';
import { WifiFields } from './WifiFields';

/** Laser setup once a model is chosen. */
export function LaserSettings({ profile }: { profile: LaserProfile }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isNarrow } = useWindowLayout();
  const { task, ...setup } = useLaserSetup();
  const isConnected = useAppSelector(
    state => selectLaser(state).connection === 'connected',
  );
  const isConnecting = useAppSelector(state => {
    const { isJoining, connection } = selectLaser(state);
    return isJoining || connection === 'connecting';
  });
  const isBurnActive = useAppSelector(selectIsBurnActive);
  const [isAdvancedOpen, setIsAdvancedOpen] = useState(false);
  const [isAxisCheckOpen, setIsAxisCheckOpen] = useState(false);
  const fieldProps = { profile, onChange: setup.changeProfile };
  const wifiFields = (
    <WifiFields
      {...fieldProps}
      password={setup.password}
      onChangePassword={setup.changePassword}
    />
  );

  const footer = (
    <>
      {task.failure && (
        <FailureNotice
          failure={task.failure}
          runTask={task.runTask}
          isLinkScreen
        />
      )}
      {isConnected ? (
        <Button label={t('common.done')} onPress={navigation.goBack} />
      ) : (
        <Button
          icon="wifi"
          label={t('laser.actions.join')}
          isLoading={isConnecting && task.isRunning}
          onPress={setup.joinWifi}
        />
      )}
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('laser.setup.title')}
          // Where there is no room for both, the card below states the connection.
          trailing={!isNarrow && <ConnectionBadge />}
        />
      }
      footer={footer}
    >
      <ConnectionCard isConnected={isConnected}>
        {isConnected ? (
          <Button
            variant="secondary"
            size="small"
            label={t('laser.actions.leave')}
            isDisabled={isBurnActive}
            onPress={setup.leaveWifi}
          />
        ) : (
          <>
            {!isBurnActive && wifiFields}
            <Button
              variant="text"
              size="small"
              label={t('laser.connection.alreadyJoined')}
              onPress={setup.connectOnCurrentWifi}
            />
          </>
        )}
      </ConnectionCard>
      {isBurnActive ? (
        <Notice message={t('laser.setup.lockedDuringBurn')} />
      ) : (
        <>
          {isConnected && (
            <LaserChecks
              onChange={setup.changeProfile}
              runTask={task.runTask}
            />
          )}
          <ModelCard {...fieldProps} onChangeModel={setup.changeModel} />
          <Card style={styles.compactCard}>
            {isConnected && (
              <ListRow
                icon="move-outline"
                title={t('laser.axes.title')}
                subtitle={t('laser.axes.subtitle')}
                onPress={() => setIsAxisCheckOpen(true)}
              />
            )}
            <Touchable
              aria-label={t('laser.advanced.title')}
              aria-expanded={isAdvancedOpen}
              onPress={() => setIsAdvancedOpen(!isAdvancedOpen)}
            >
              <ListRow
                icon="options-outline"
                title={t('laser.advanced.title')}
                subtitle={t('laser.advanced.subtitle')}
                trailing={
                  <Icon
                    name={isAdvancedOpen ? 'chevron-up' : 'chevron-down'}
                    size={18}
                    color={Colors.textSecondary}
                  />
                }
              />
            </Touchable>
          </Card>
          {isAdvancedOpen && isConnected && <Card>{wifiFields}</Card>}
          {isAdvancedOpen && <AdvancedSettings {...fieldProps} />}
        </>
      )}
      <Sheet
        isOpen={isAxisCheckOpen}
        title={t('laser.axes.title')}
        onClose={() => setIsAxisCheckOpen(false)}
      >
        <AxisCheck
          profile={profile}
          onClose={() => setIsAxisCheckOpen(false)}
        />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  compactCard: { padding: Spacing.md },
});
