import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors, DarkColors, MaxWidth, Spacing } from '../../theme';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** The main action, fixed at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the child scrolls itself or fills the screen; it then gets no padding. */
  isScrollable?: boolean;
  /** Centres short content vertically. */
  isCentered?: boolean;
  maxWidth?: number;
  isDark?: boolean;
}

/** A centred column that stays clear of the system bars and the keyboard. */
export function Screen({
  header,
  children,
  footer,
  isScrollable = true,
  isCentered,
  maxWidth = MaxWidth.form,
  isDark,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const scrollRef = useFocusedFieldScroll();
  const columnStyle = [styles.column, { maxWidth }];
  const bottomPadding = {
    paddingBottom: Math.max(insets.bottom, Spacing.sm) + Spacing.sm,
  };
  return (
    // The app is edge-to-edge on Android too, where the keyboard does not resize the window.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, isDark && styles.darkScreen]}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              columnStyle,
              styles.content,
              isCentered && styles.centeredContent,
              !footer && bottomPadding,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.fill]}>{children}</View>
        )}
        {footer && (
          <View style={[columnStyle, styles.footer, bottomPadding]}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: Colors.background },
  darkScreen: { backgroundColor: DarkColors.background },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  content: {
    flexGrow: 1,
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.xs,
    paddingBottom: Spacing.lg,
  },
  centeredContent: { justifyContent: 'center' },
  footer: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.sm,
  },
});
