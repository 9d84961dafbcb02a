import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Colors, MaxWidth, Radius, Spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useOverlayRegistration } from './OverlayProvider';
import { Row } from './Row';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';
import { useSheetPortal } from './useSheetPortal';

const FULL_HEIGHT_SNAP_POINTS = ['92%'];
/** Without a threshold, the sheet's pan takes the sideways drags of lists and sliders on Android. */
const PAN_THRESHOLDS: [number, number] = [-8, 8];

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Mounted only while the sheet is open, so its state starts anew each time. */
  children: ReactNode;
  /** A fixed tall sheet whose child scrolls itself, such as a `BottomSheetFlatList`. */
  isFullHeight?: boolean;
  /** Set when the content has drag gestures of its own. */
  hasGestures?: boolean;
  /** Called when the user closes the sheet; not when `isOpen` becomes false. */
  onClose(): void;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

export function Sheet({
  isOpen,
  title,
  children,
  isFullHeight,
  hasGestures,
  onClose,
}: SheetProps) {
  const { t } = useTranslation();
  const { width } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isOpenRef = useRef(false);
  const scrollRef = useFocusedFieldScroll();
  const { portalName, releasePortal } = useSheetPortal(isOpen);
  useOverlayRegistration(isOpen);
  useBackHandler(isOpen, onClose);

  useEffect(() => {
    if (isOpen !== isOpenRef.current) {
      isOpenRef.current = isOpen;
      Keyboard.dismiss();
      if (isOpen) {
        sheetRef.current?.present();
      } else {
        sheetRef.current?.dismiss();
      }
    }
  }, [isOpen]);

  function handleDismiss() {
    releasePortal();
    if (isOpenRef.current) {
      isOpenRef.current = false;
      onClose();
    }
  }

  const header = (
    <Row>
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="close"
        variant="plain"
        label={t('common.close')}
        onPress={onClose}
      />
    </Row>
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      name={portalName}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={title}
      stackBehavior="push"
      topInset={insets.top + Spacing.sm}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enableContentPanningGesture={!hasGestures}
      activeOffsetY={PAN_THRESHOLDS}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      style={{ marginHorizontal: Math.max(0, (width - MaxWidth.form) / 2) }}
      onDismiss={handleDismiss}
    >
      {isFullHeight ? (
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.content, styles.fullHeight]}
        >
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
        >
          <View
            role="dialog"
            aria-label={title}
            aria-modal
            onAccessibilityEscape={onClose}
            style={[
              styles.content,
              { paddingBottom: insets.bottom + Spacing.lg },
            ]}
          >
            {header}
            {children}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: Colors.scrim },
  background: {
    borderRadius: Radius.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: Colors.sheet,
  },
  handle: { width: 40, backgroundColor: Colors.borderStrong },
  content: { gap: Spacing.md, paddingHorizontal: Spacing.lg },
  fullHeight: { flex: 1 },
  title: { flex: 1 },
});
