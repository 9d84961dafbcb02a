import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Spacing } from '../../theme';
import { Row, Screen, useFocusedFieldScroll } from '../ui';

const MIN_STAGE_HEIGHT = 170;
const PANEL_WIDTH = 360;

interface StageScreenProps {
  header: ReactNode;
  /** The picture of the piece. It fills the space that it is given. */
  stage: ReactNode;
  /** On a phone, the height that the header, the first cards and the footer need beside the stage. */
  reservedHeight: number;
  children: ReactNode;
  footer: ReactNode;
  isDark?: boolean;
}

/** The piece above its cards on a phone, and beside a side panel on a tablet. */
export function StageScreen({
  header,
  stage,
  reservedHeight,
  children,
  footer,
  isDark,
}: StageScreenProps) {
  const { width, height, isTablet, hasLargeText } = useWindowLayout();
  const panelRef = useFocusedFieldScroll();
  const insets = useSafeAreaInsets();

  if (!isTablet) {
    // Large text needs all the height that the stage can give up.
    const freeHeight = hasLargeText
      ? 0
      : height - insets.top - insets.bottom - reservedHeight;
    const stageHeight = Math.max(
      MIN_STAGE_HEIGHT,
      Math.min(width - 2 * Spacing.lg, freeHeight),
    );
    return (
      <Screen header={header} footer={footer} isDark={isDark}>
        <View style={{ height: stageHeight }}>{stage}</View>
        {children}
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      maxWidth={width}
      isDark={isDark}
    >
      <Row
        gap={0}
        align="stretch"
        style={[styles.fill, { paddingBottom: insets.bottom + Spacing.lg }]}
      >
        <View style={styles.stage}>{stage}</View>
        <View style={styles.panel}>
          <ScrollView
            ref={panelRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.cards, isDark && styles.centered]}
          >
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </View>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, paddingLeft: Spacing.lg, paddingTop: Spacing.xs },
  panel: { width: PANEL_WIDTH + 2 * Spacing.lg, maxWidth: '55%' },
  cards: {
    flexGrow: 1,
    gap: Spacing.md,
    padding: Spacing.lg,
    paddingTop: Spacing.xs,
  },
  centered: { justifyContent: 'center' },
  footer: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.sm,
  },
});
