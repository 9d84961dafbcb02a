import { useBottomSheetModalInternal } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/useBackHandler';
import { Colors, Spacing } from '../../theme';
import { useOverlayRegistration } from './OverlayProvider';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';

const FADE_DURATION_MS = 160;

interface DialogLayerProps {
  label: string;
  children: ReactNode;
  onClose(): void;
}

function Scrim({ label, children, onClose }: DialogLayerProps) {
  const insets = useSafeAreaInsets();
  const scrollRef = useFocusedFieldScroll();
  const opacity = useSharedValue(0);
  useEffect(
    () => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })),
    [opacity],
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      role="dialog"
      aria-label={label}
      aria-modal
      onAccessibilityEscape={onClose}
      style={[styles.scrim, fadeStyle]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={[
            styles.content,
            {
              paddingTop: insets.top + Spacing.lg,
              paddingBottom: insets.bottom + Spacing.lg,
            },
          ]}
          keyboardShouldPersistTaps="handled"
          bounces={false}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/**
 * Centres `children` above the screens and the open sheets. It is not a `Modal`, because iOS drops
 * one that is presented while another is open or closing, as when a failure follows a confirmation.
 */
export function DialogLayer(props: DialogLayerProps) {
  const { hostName } = useBottomSheetModalInternal();
  useOverlayRegistration(true);
  useBackHandler(true, props.onClose);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal hostName={hostName}>
      <Scrim {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: Colors.scrim },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Spacing.xl,
  },
});
