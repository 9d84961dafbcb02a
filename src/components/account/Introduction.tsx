import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors, Spacing } from '../../theme';
import { AppText } from '../ui';

interface IntroductionProps {
  picture?: ReactNode;
  title: string;
  message: string;
}

/** The centred picture, title and sentence at the top of Sign-in and the Paywall. */
export function Introduction({ picture, title, message }: IntroductionProps) {
  return (
    <View style={styles.introduction}>
      {picture}
      <AppText variant="display" role="heading" align="center">
        {title}
      </AppText>
      <AppText
        color={Colors.textSecondary}
        align="center"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: Spacing.xs,
    marginBottom: Spacing.xs,
  },
  message: { maxWidth: '100%' },
});
