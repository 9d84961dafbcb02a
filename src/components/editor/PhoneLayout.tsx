import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Colors, Radius, Shadow, Spacing } from '../../theme';
import { EditorCanvas } from './canvas/EditorCanvas';
import { EditorChips } from './EditorChips';
import { DrawPanel } from './panels/DrawPanel';
import { PanelTransition } from './panels/PanelTransition';
import { SelectionPanel } from './panels/SelectionPanel';
import { Toolbar } from './Toolbar';
import type { EditorActions } from './useEditorActions';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Every kind of object gets the same height, so that the canvas keeps still between selections. */
const MAX_PANEL_HEIGHT = 318;
const PANEL_HEIGHT_RATIO = 0.42;
/** The title row and the text field with its font strip. */
const TYPING_PANEL_HEIGHT = 182;
const MIN_CANVAS_HEIGHT = 84;

export function PhoneLayout({ actions }: { actions: EditorActions }) {
  const { drawSession, hasSelection, openSheet } = actions;
  const { width, height, isNarrow } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  const panelHeight = isKeyboardVisible
    ? TYPING_PANEL_HEIGHT
    : Math.min(MAX_PANEL_HEIGHT, PANEL_HEIGHT_RATIO * height);

  function renderPanel() {
    if (drawSession) {
      return (
        <PanelTransition key="draw">
          <DrawPanel
            session={drawSession}
            onChange={actions.setDrawSession}
            onDone={actions.finishDrawing}
          />
        </PanelTransition>
      );
    }
    return hasSelection ? (
      <PanelTransition key="selection" height={panelHeight}>
        <SelectionPanel
          width={width}
          onDone={isKeyboardVisible ? Keyboard.dismiss : actions.clearSelection}
        />
      </PanelTransition>
    ) : (
      <View style={styles.toolbar}>
        <Toolbar isDrawing={false} onSelectTool={actions.selectTool} />
      </View>
    );
  }

  return (
    <>
      {!(isKeyboardVisible && hasSelection) && (
        <EditorChips
          onOpenSheet={openSheet}
          isCompact={isNarrow}
          style={[styles.chips, isNarrow && styles.narrowChips]}
        />
      )}
      <View style={styles.body}>
        <EditorCanvas
          drawSession={drawSession}
          onFit={() => openSheet('fit')}
          style={styles.canvas}
        />
        <View style={[styles.panel, { paddingBottom: bottomInset }]}>
          {renderPanel()}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: Spacing.lg, paddingBottom: Spacing.sm },
  narrowChips: { paddingHorizontal: Spacing.sm, paddingBottom: Spacing.xs },
  body: { flex: 1, backgroundColor: Colors.canvas },
  canvas: { minHeight: MIN_CANVAS_HEIGHT },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    backgroundColor: Colors.sheet,
    ...Shadow.raised,
  },
  toolbar: { paddingHorizontal: Spacing.sm, paddingVertical: Spacing.md },
});
