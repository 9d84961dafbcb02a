import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Spacing } from '../../theme';
import { AppText } from '../ui';

export function ProfileHeader({ email }: { email: string }) {
  return (
    <View style={styles.header}>
      <View aria-hidden style={styles.avatar}>
        <AppText
          variant="display"
          color={Colors.white}
          maxFontSizeMultiplier={1}
        >
          {email[0].toUpperCase()}
        </AppText>
      </View>
      <AppText variant="heading" align="center" style={styles.email}>
        {email}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: Spacing.sm,
    paddingVertical: Spacing.sm,
  },
  avatar: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    backgroundColor: Colors.primary,
  },
  email: { maxWidth: '100%' },
});
