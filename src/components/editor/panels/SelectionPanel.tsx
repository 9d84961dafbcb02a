import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import type { DesignObject } from '../../../../schemas/designObject';
import type { Selection } from '../../../engine/canvas/drag';
import { useAppSelector } from '../../../hooks/store';
import { useEdit } from '../../../hooks/useEdit';
import { selectSceneSelection } from '../../../store/editor/sceneSelectors';
import {
  deleteSelection,
  duplicateSelection,
  unlockSelection,
} from '../../../store/editor/selectionThunks';
import { selectSelectedObjects } from '../../../store/slices/editorSlice';
import { Spacing } from '../../../theme';
import { PhotoPanel } from '../../photo/PhotoPanel';
import { SvgColorsPanel } from '../../svgImport/SvgColorsPanel';
import { IconButton, Notice } from '../../ui';
import { describeObjectKind } from '../objectNames';
import { ArrangeControls } from './ArrangeControls';
import { FrameFields } from './FrameFields';
import { OperationControl } from './OperationControl';
import { PANEL_PADDING, PanelHeader } from './PanelHeader';
import { ShapeControls } from './ShapeControls';
import { TextControls } from './TextControls';
import { TextLayoutControls } from './TextLayoutControls';

/** Below this panel width, at the normal text size, four number fields do not fit in a row. */
const MIN_WIDE_PANEL_WIDTH = 370;
/** From the top of an input to the top of its field's label, with a gap. */
const FIELD_LABEL_HEIGHT = 30;

interface SelectionControlsProps {
  objects: DesignObject[];
  selection: Selection;
  isCompact: boolean;
  onDone(): void;
}

function SelectionControls({
  objects,
  selection,
  isCompact,
  onDone,
}: SelectionControlsProps) {
  const { t } = useTranslation();
  const runEdit = useEdit();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [moreOptionsY, setMoreOptionsY] = useState(0);
  const [isAtMoreOptions, setIsAtMoreOptions] = useState(false);
  const object = objects.length === 1 ? objects[0] : null;

  /** The keyboard makes the panel shorter, which can leave the focused field outside it. */
  function revealFocusedField() {
    if (contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y) =>
          scrollRef.current?.scrollTo({
            y: Math.max(0, y - FIELD_LABEL_HEIGHT),
          }),
      );
    }
  }

  const title = object
    ? describeObjectKind(object)
    : t('editor.selection.count', { count: objects.length });
  if (selection.isLocked) {
    return (
      <>
        <PanelHeader title={title} onDone={onDone} />
        <View style={styles.content}>
          <Notice
            icon="lock-closed-outline"
            message={t('editor.selection.locked')}
            actions={[
              {
                label: t('editor.selection.unlock'),
                onPress: () => runEdit(unlockSelection()),
              },
            ]}
          />
        </View>
      </>
    );
  }

  return (
    <>
      <PanelHeader title={title} onDone={onDone}>
        <IconButton
          icon="options-outline"
          variant={isAtMoreOptions ? 'tinted' : 'plain'}
          label={t('editor.selection.moreOptions')}
          onPress={() =>
            scrollRef.current?.scrollTo({
              y: isAtMoreOptions ? 0 : moreOptionsY,
            })
          }
        />
        <IconButton
          icon="copy-outline"
          variant="plain"
          label={t('common.duplicate')}
          onPress={() => runEdit(duplicateSelection())}
        />
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={t('common.delete')}
          onPress={() => runEdit(deleteSelection())}
        />
      </PanelHeader>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onLayout={revealFocusedField}
        onScroll={({
          nativeEvent: { contentOffset, contentSize, layoutMeasurement },
        }) =>
          setIsAtMoreOptions(
            contentOffset.y >
              Math.min(
                moreOptionsY,
                contentSize.height - layoutMeasurement.height,
              ) /
                2,
          )
        }
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <View
            style={styles.section}
            onLayout={({ nativeEvent }) =>
              setMoreOptionsY(nativeEvent.layout.height + Spacing.sm)
            }
          >
            {object?.kind === 'text' && (
              <TextControls object={object} isCompact={isCompact} />
            )}
            {object?.kind === 'shape' && <ShapeControls object={object} />}
            {object?.kind === 'image' && <PhotoPanel object={object} />}
            <FrameFields selection={selection} isCompact={isCompact} />
            <OperationControl objects={objects} />
            {object?.kind === 'svg' && <SvgColorsPanel object={object} />}
          </View>
          {object?.kind === 'text' && <TextLayoutControls object={object} />}
          <ArrangeControls rotationDeg={selection.frame.rotationDeg} />
        </View>
      </ScrollView>
    </>
  );
}

interface SelectionPanelProps {
  width: number;
  onDone(): void;
}

export function SelectionPanel({ width, onDone }: SelectionPanelProps) {
  const { fontScale } = useWindowDimensions();
  const objects = useAppSelector(selectSelectedObjects);
  const selection = useAppSelector(selectSceneSelection);
  return (
    selection && (
      <SelectionControls
        // Text that was typed for one selection must not be committed to the next.
        key={objects.map(({ id }) => id).join()}
        objects={objects}
        selection={selection}
        isCompact={width / fontScale < MIN_WIDE_PANEL_WIDTH}
        onDone={onDone}
      />
    )
  );
}

const styles = StyleSheet.create({
  content: {
    gap: Spacing.sm,
    paddingHorizontal: PANEL_PADDING,
    paddingBottom: Spacing.md,
  },
  section: { gap: Spacing.sm },
});
