import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Colors, MIN_TOUCH_SIZE, Radius, Spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Drawn before the label, such as a material swatch. */
  leading?: ReactNode;
  /** Shows that the chip opens a sheet. */
  hasChevron?: boolean;
  /** Makes the chip one option of a group. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  leading,
  hasChevron,
  isSelected,
  accessibilityLabel,
}: ChipProps) {
  const isOption = isSelected !== undefined;
  const color = isSelected ? Colors.onPrimaryTint : Colors.text;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={[
        styles.chip,
        isOption && styles.option,
        isSelected && styles.selected,
      ]}
    >
      {leading}
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-down" size={15} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: Colors.white,
    backgroundColor: Colors.white,
  },
  option: { borderColor: Colors.border, paddingHorizontal: Spacing.lg },
  selected: {
    borderColor: Colors.primary,
    backgroundColor: Colors.primaryTint,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
