import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors, MIN_TOUCH_SIZE, Spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It must not be a control when the row is one. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDanger?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  isDanger,
  isDisabled,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconTile name={icon} isDanger={isDanger} /> : leading}
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color={isDanger ? Colors.danger : Colors.text}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color={Colors.textSecondary}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ??
        (onPress && (
          <Icon name="chevron-forward" size={18} color={Colors.textSecondary} />
        ))}
    </>
  );
  return onPress ? (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  texts: { flex: 1 },
});
