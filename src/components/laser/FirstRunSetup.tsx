import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LaserModel, LaserProfile } from '../../../schemas/laserProfile';
import { LASER_MODEL_SPECS } from '../../catalog/laserModels';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  chooseLaserModel,
  updateLaserProfile,
} from '../../store/laser/profileThunks';
import { selectLaserProfile } from '../../store/slices/laserProfileSlice';
import { Colors, Spacing } from '../../theme';
import { AppText, Button, Card, Screen, ScreenHeader } from '../ui';
import { LaserIllustration } from './LaserIllustration';
import { ModelList } from './ModelList';
import { BedFields, PowerField } from './profileFields';

interface DetailsStepProps {
  profile: LaserProfile;
  onBack(): void;
  onDone(): void;
}

function DetailsStep({ profile, onBack, onDone }: DetailsStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isNarrow } = useWindowLayout();
  // Every preset is scaled by the power, so a default must not pass for the user's answer.
  const [hasChosenPower, setHasChosenPower] = useState(false);
  const changeProfile = (changes: Partial<LaserProfile>) =>
    dispatch(updateLaserProfile(changes));
  useBackHandler(true, onBack);

  return (
    <Screen
      header={
        <ScreenHeader
          title={LASER_MODEL_SPECS[profile.model].name}
          onBack={onBack}
        />
      }
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!hasChosenPower}
          onPress={onDone}
        />
      }
    >
      <View style={styles.picture}>
        <LaserIllustration model={profile.model} size={isNarrow ? 96 : 190} />
      </View>
      <Card>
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
      </Card>
    </Screen>
  );
}

/** The model choice that follows the safety notice. */
export function FirstRunSetup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const profile = useAppSelector(selectLaserProfile);
  const [model, setModel] = useState<LaserModel | null>(null);
  const [isAskingForDetails, setIsAskingForDetails] = useState(false);
  const openHome = () => navigation.reset({ routes: [{ name: 'Home' }] });

  async function confirmModel(chosenModel: LaserModel) {
    await dispatch(chooseLaserModel(chosenModel));
    if (LASER_MODEL_SPECS[chosenModel].power_w === null) {
      setIsAskingForDetails(true);
    } else {
      openHome();
    }
  }

  if (profile && isAskingForDetails) {
    return (
      <DetailsStep
        profile={profile}
        onBack={() => setIsAskingForDetails(false)}
        onDone={openHome}
      />
    );
  }
  return (
    <Screen
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!model}
          onPress={() => model && confirmModel(model)}
        />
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
      <ModelList selectedModel={model} onSelect={setModel} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: Spacing.sm,
    paddingTop: Spacing.xxl,
    paddingBottom: Spacing.sm,
  },
  picture: { alignItems: 'center' },
});
