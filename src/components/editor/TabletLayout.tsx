import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from '../../engine/canvas/viewport';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Radius, Spacing } from '../../theme';
import { Card, ListRow, Row } from '../ui';
import { BedMapCard } from './BedMapCard';
import { EditorCanvas } from './canvas/EditorCanvas';
import { EditorChips } from './EditorChips';
import { DrawPanel } from './panels/DrawPanel';
import { SelectionPanel } from './panels/SelectionPanel';
import { Toolbar } from './Toolbar';
import type { EditorActions } from './useEditorActions';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const SIDE_WIDTH_RATIO = 0.35;
const MIN_SIDE_WIDTH = 324;
const MAX_SIDE_WIDTH = 410;
const MIN_BED_MAP_WINDOW_HEIGHT = 640;

export function TabletLayout({ actions }: { actions: EditorActions }) {
  const { drawSession, hasSelection, openSheet } = actions;
  const { t } = useTranslation();
  const { width, height } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const sideWidth = clamp(
    SIDE_WIDTH_RATIO * width,
    MIN_SIDE_WIDTH,
    MAX_SIDE_WIDTH,
  );
  // In portrait the canvas needs the width, so the tools go under it.
  const hasToolRail = width > height;
  const toolbar = (
    <Toolbar
      isVertical={hasToolRail}
      isDrawing={drawSession !== null}
      onSelectTool={actions.selectTool}
    />
  );

  function renderPanel() {
    if (drawSession) {
      return (
        <DrawPanel
          session={drawSession}
          onChange={actions.setDrawSession}
          onDone={actions.finishDrawing}
        />
      );
    }
    return hasSelection ? (
      <SelectionPanel width={sideWidth} onDone={actions.clearSelection} />
    ) : (
      <View style={styles.idlePanel}>
        <ListRow
          icon="hand-left-outline"
          title={t('editor.selection.idleTitle')}
          subtitle={t('editor.selection.idleMessage')}
        />
      </View>
    );
  }

  return (
    <View
      style={[
        styles.body,
        { paddingBottom: Spacing.lg + (isKeyboardVisible ? 0 : insets.bottom) },
      ]}
    >
      <Row align="stretch" gap={Spacing.md} style={styles.fill}>
        {hasToolRail && (
          <Card style={styles.rail}>
            <ScrollView showsVerticalScrollIndicator={false}>
              {toolbar}
            </ScrollView>
          </Card>
        )}
        <EditorCanvas
          drawSession={drawSession}
          onFit={() => openSheet('fit')}
          style={styles.canvas}
        />
        <View style={[styles.column, { width: sideWidth }]}>
          <EditorChips
            onOpenSheet={openSheet}
            isCompact={sideWidth < MAX_SIDE_WIDTH}
          />
          <Card style={styles.panel}>{renderPanel()}</Card>
          {height >= MIN_BED_MAP_WINDOW_HEIGHT && !isKeyboardVisible && (
            <BedMapCard />
          )}
        </View>
      </Row>
      {!hasToolRail && <Card style={styles.toolRow}>{toolbar}</Card>}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: Spacing.md, paddingHorizontal: Spacing.lg },
  fill: { flex: 1 },
  column: { gap: Spacing.md },
  rail: { width: 76, padding: Spacing.sm },
  toolRow: { padding: Spacing.xs },
  canvas: { borderRadius: Radius.card },
  panel: { flexShrink: 1, gap: 0, padding: 0, overflow: 'hidden' },
  idlePanel: { padding: Spacing.lg },
});
