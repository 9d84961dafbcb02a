import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  Colors,
  DarkColors,
  MIN_TOUCH_SIZE,
  Radius,
  Shadow,
  Spacing,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: {
    color: Colors.white,
    style: { backgroundColor: Colors.primary, ...Shadow.glow },
  },
  secondary: {
    color: Colors.text,
    style: {
      backgroundColor: Colors.white,
      borderWidth: 1,
      borderColor: Colors.border,
    },
  },
  tinted: {
    color: Colors.onPrimaryTint,
    style: { backgroundColor: Colors.primaryTint },
  },
  text: {
    color: Colors.onPrimaryTint,
    style: { paddingHorizontal: Spacing.sm },
  },
  danger: { color: Colors.white, style: { backgroundColor: Colors.danger } },
  /** The main action on a dark screen. */
  light: { color: Colors.text, style: { backgroundColor: DarkColors.text } },
  /** A secondary action on a dark screen. */
  dark: {
    color: DarkColors.text,
    style: {
      backgroundColor: DarkColors.card,
      borderWidth: 1,
      borderColor: DarkColors.border,
    },
  },
} satisfies Record<string, { color: string; style: ViewStyle }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { color, style: variantStyle } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[size], variantStyle, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && (
          <Icon name={icon} size={size === 'large' ? 20 : 18} color={color} />
        )
      )}
      <AppText
        variant={size === 'large' ? 'heading' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingVertical: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    borderRadius: Radius.pill,
  },
  large: { minHeight: 56 },
  small: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});
