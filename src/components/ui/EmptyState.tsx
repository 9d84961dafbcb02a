import { StyleSheet, View } from 'react-native';
import { Colors, Spacing } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { Mascot } from './Mascot';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Marks a failure: the icon replaces the mascot. */
  errorIcon?: IconName;
  mascotSize?: number;
  action?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  errorIcon,
  mascotSize = 96,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {errorIcon ? (
        <IconTile name={errorIcon} isDanger />
      ) : (
        <Mascot size={mascotSize} />
      )}
      <AppText variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      {message && (
        <AppText color={Colors.textSecondary} align="center">
          {message}
        </AppText>
      )}
      {action && (
        <Button
          variant="tinted"
          size="small"
          style={styles.action}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 360,
    gap: Spacing.xs,
    padding: Spacing.lg,
  },
  title: { marginTop: Spacing.xs },
  action: { marginTop: Spacing.md },
});
