import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafetyRules } from '../components/safety/SafetyRules';
import { AppText, Button, Checkbox, Mascot, Screen } from '../components/ui';
import type { ScreenProps } from '../hooks/routes';
import { useAppDispatch } from '../hooks/store';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { acceptSafetyNotice } from '../store/slices/settingsSlice';
import { Colors, Spacing } from '../theme';

export function SafetyScreen({ navigation }: ScreenProps<'Safety'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isNarrow } = useWindowLayout();
  const [isUnderstood, setIsUnderstood] = useState(false);

  function acceptNotice() {
    dispatch(acceptSafetyNotice());
    navigation.replace('LaserSetup', { isFirstRun: true });
  }

  return (
    <Screen>
      <View style={styles.introduction}>
        <Mascot size={isNarrow ? 88 : 132} />
        <AppText
          variant={isNarrow ? 'title' : 'display'}
          role="heading"
          align="center"
        >
          {t('home.safety.title')}
        </AppText>
        <AppText
          color={Colors.textSecondary}
          align="center"
          style={styles.message}
        >
          {t('home.safety.message')}
        </AppText>
      </View>
      <SafetyRules />
      {/* The checkbox scrolls with the rules, so that it cannot be ticked above unseen ones. */}
      <View style={styles.acceptance}>
        <Checkbox
          label={t('home.safety.accept')}
          isChecked={isUnderstood}
          onChange={setIsUnderstood}
        />
        <Button
          label={t('common.continue')}
          isDisabled={!isUnderstood}
          onPress={acceptNotice}
        />
        <AppText variant="caption" color={Colors.textSecondary} align="center">
          {t('home.safety.independence')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: Spacing.xs,
    paddingTop: Spacing.xl,
    paddingBottom: Spacing.xs,
  },
  message: { maxWidth: 300 },
  acceptance: { marginTop: 'auto', gap: Spacing.md },
});
