import { StyleSheet, type ViewStyle } from 'react-native';
import {
  Colors,
  DarkColors,
  MIN_TOUCH_SIZE,
  Radius,
  Shadow,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  raised: {
    color: Colors.text,
    style: { backgroundColor: Colors.white, ...Shadow.card },
  },
  plain: { color: Colors.text, style: {} },
  tinted: {
    color: Colors.onPrimaryTint,
    style: { backgroundColor: Colors.primaryTint },
  },
  dark: { color: DarkColors.text, style: { backgroundColor: DarkColors.card } },
} satisfies Record<string, { color: string; style: ViewStyle }>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: string;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color,
  iconSize,
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, VARIANTS[variant].style]}
    >
      <Icon
        name={icon}
        size={iconSize}
        color={color ?? VARIANTS[variant].color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: Radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
