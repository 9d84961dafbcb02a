import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Colors, Radius } from '../../theme';
import { Touchable } from '../ui';

interface OptionTileProps {
  /** Read by screen readers. */
  label: string;
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One choice of a group, shown as a picture. */
export function OptionTile({
  label,
  isSelected,
  onPress,
  children,
  style,
}: OptionTileProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.field,
    borderWidth: 2,
    borderColor: Colors.field,
    backgroundColor: Colors.field,
  },
  selectedTile: {
    borderColor: Colors.primary,
    backgroundColor: Colors.primaryTint,
  },
});
