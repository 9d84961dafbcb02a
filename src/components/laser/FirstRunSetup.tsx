import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LaserModel, LaserProfile } from '../../../schemas/laserProfile';
import { LASER_MODEL_SPECS } from '../../catalog/laserModels';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useLaserTask } from '../../hooks/useLaserTask';
import { describeFailure } from '../../localization/describeError';
import {
  chooseLaserModel,
  updateLaserProfile,
} from '../../store/laser/profileThunks';
import { selectLaserProfile } from '../../store/slices/laserProfileSlice';
import { Colors, Spacing } from '../../theme';
import { AppText, Button, Notice, Screen } from '../ui';
import { ModelList } from './ModelList';
import { BedFields, PowerField } from './profileFields';

/** The model choice that follows the safety notice. */
export function FirstRunSetup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const profile = useAppSelector(selectLaserProfile);
  const { failure, runTask } = useLaserTask();
  // Every preset is scaled by the power, so a default must not pass for the user's answer.
  const [hasChosenPower, setHasChosenPower] = useState(false);
  const asksForPower =
    profile !== null && LASER_MODEL_SPECS[profile.model].power_w === null;
  const isPowerMissing = asksForPower && !hasChosenPower;

  function selectModel(model: LaserModel) {
    if (model !== profile?.model) {
      setHasChosenPower(false);
      runTask(() => dispatch(chooseLaserModel(model)));
    }
  }

  function changeProfile(changes: Partial<LaserProfile>) {
    runTask(() => dispatch(updateLaserProfile(changes)));
  }

  return (
    <Screen
      footer={
        <>
          {failure && (
            <Notice tone="danger" message={describeFailure(failure)} />
          )}
          <Button
            label={t(
              isPowerMissing ? 'laser.setup.choosePower' : 'common.continue',
            )}
            isDisabled={!profile || isPowerMissing}
            onPress={() => navigation.reset({ routes: [{ name: 'Home' }] })}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <AppText variant="display" role="heading" align="center">
          {t('laser.setup.firstRunTitle')}
        </AppText>
        <AppText color={Colors.textSecondary} align="center">
          {t('laser.setup.firstRunMessage')}
        </AppText>
      </View>
      <ModelList
        selectedModel={profile?.model ?? null}
        onSelect={selectModel}
        selectedDetails={
          asksForPower && (
            <>
              <PowerField
                power={hasChosenPower ? profile.power_w : null}
                onChange={power_w => {
                  setHasChosenPower(true);
                  changeProfile({ power_w });
                }}
              />
              {profile.model === 'GENERIC' && (
                <BedFields profile={profile} onChange={changeProfile} />
              )}
            </>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: Spacing.sm,
    paddingTop: Spacing.xl,
    paddingBottom: Spacing.sm,
  },
});
