import { ActivityIndicator, StyleSheet } from 'react-native';
import { Colors, MIN_TOUCH_SIZE, Radius, Spacing } from '../../theme';
import { AppText, Icon, Touchable, type IconName } from '../ui';

interface FeatureToggleProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  isBusy?: boolean;
  /** Shows that turning it on needs Pro. */
  isLocked: boolean;
  onPress(): void;
}

/** A one-tap, reversible photo improvement. */
export function FeatureToggle({
  label,
  icon,
  isOn,
  isBusy,
  isLocked,
  onPress,
}: FeatureToggleProps) {
  const color = isOn ? Colors.onPrimaryTint : Colors.text;
  const offIcon = isLocked ? 'lock-closed-outline' : icon;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.toggle, isOn && styles.activeToggle]}
    >
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        <Icon
          name={isOn ? 'checkmark-circle' : offIcon}
          size={16}
          color={color}
        />
      )}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: Spacing.xs,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: Colors.border,
    backgroundColor: Colors.white,
  },
  activeToggle: {
    borderColor: Colors.primaryTint,
    backgroundColor: Colors.primaryTint,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
