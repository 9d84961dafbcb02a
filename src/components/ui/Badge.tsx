import { StyleSheet, View } from 'react-native';
import { Radius, Spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** The larger form with a leading dot, for a live state in a header. */
  isStatus?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, isStatus }: BadgeProps) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View
      style={[styles.badge, isStatus && styles.status, { backgroundColor }]}
    >
      {isStatus && <View style={[styles.dot, { backgroundColor: color }]} />}
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingHorizontal: Spacing.sm,
    paddingVertical: 3,
    borderRadius: Radius.pill,
  },
  status: {
    gap: 6,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
  },
  dot: { width: 8, height: 8, borderRadius: Radius.pill },
  label: { flexShrink: 1 },
});
