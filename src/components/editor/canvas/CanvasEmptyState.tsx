import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../../engine/canvas/viewport';
import { Colors, Radius, Shadow } from '../../../theme';
import { EmptyState } from '../../ui';

const MASCOT_SIZE = 96;
const MASCOT_HEIGHT_RATIO = 0.22;

interface CanvasEmptyStateProps {
  canvas: Size;
  /** On an item the text gets a card, since the material can be any colour. */
  hasItem: boolean;
}

export function CanvasEmptyState({ canvas, hasItem }: CanvasEmptyStateProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <View style={[styles.content, hasItem && styles.card]}>
        <EmptyState
          title={t('editor.canvas.emptyTitle')}
          message={t('editor.canvas.emptyMessage')}
          mascotSize={Math.min(
            hasItem ? 0.7 * MASCOT_SIZE : MASCOT_SIZE,
            MASCOT_HEIGHT_RATIO * canvas.height,
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  content: { maxWidth: '78%' },
  card: {
    maxWidth: 220,
    borderRadius: Radius.card,
    backgroundColor: Colors.sheet,
    ...Shadow.card,
  },
});
