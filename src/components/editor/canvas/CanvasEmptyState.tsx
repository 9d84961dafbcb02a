import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../../engine/canvas/viewport';
import { Colors, Radius, Shadow, Spacing } from '../../../theme';
import { AppText, EmptyState, Mascot, Row } from '../../ui';

const MAX_MASCOT_SIZE = 96;
const MASCOT_HEIGHT_RATIO = 0.22;
const HINT_MASCOT_SIZE = 40;

interface CanvasEmptyStateProps {
  canvas: Size;
  /** With an item, a small hint takes the place of the large mascot, which would hide it. */
  hasItem: boolean;
}

export function CanvasEmptyState({ canvas, hasItem }: CanvasEmptyStateProps) {
  const { t } = useTranslation();
  const title = t('editor.canvas.emptyTitle');
  const message = t('editor.canvas.emptyMessage');
  return hasItem ? (
    <View style={[styles.container, styles.hintContainer]}>
      <Row style={styles.hint}>
        <Mascot size={HINT_MASCOT_SIZE} />
        <View style={styles.hintTexts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color={Colors.textSecondary}>
            {message}
          </AppText>
        </View>
      </Row>
    </View>
  ) : (
    <View style={styles.container}>
      <EmptyState
        title={title}
        message={message}
        mascotSize={Math.min(
          MAX_MASCOT_SIZE,
          MASCOT_HEIGHT_RATIO * canvas.height,
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Spacing.xl,
    pointerEvents: 'none',
  },
  hintContainer: { justifyContent: 'flex-end', paddingBottom: Spacing.lg },
  hint: {
    maxWidth: '100%',
    paddingVertical: Spacing.sm,
    paddingLeft: Spacing.md,
    paddingRight: Spacing.lg,
    borderRadius: Radius.card,
    backgroundColor: Colors.sheet,
    ...Shadow.card,
  },
  hintTexts: { flexShrink: 1 },
});
