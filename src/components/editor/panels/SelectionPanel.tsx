import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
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
import { Button, IconButton, ListRow } from '../../ui';
import { describeObjectKind } from '../objectNames';
import { ArrangeControls } from './ArrangeControls';
import { FrameFields } from './FrameFields';
import { ObjectFailureNotice } from './ObjectFailureNotice';
import { OperationControl } from './OperationControl';
import { PANEL_PADDING, PanelHeader } from './PanelHeader';
import { ShapeControls } from './ShapeControls';
import { TextControls } from './TextControls';
import { TextLayoutControls } from './TextLayoutControls';
import { usePanelScroll } from './usePanelScroll';

/** Below this panel width, at the normal text size, four number fields do not fit in a row. */
const MIN_WIDE_PANEL_WIDTH = 370;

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
  const scroll = usePanelScroll();
  const object = objects.length === 1 ? objects[0] : null;

  const title = object
    ? describeObjectKind(object)
    : t('editor.selection.count', { count: objects.length });
  if (selection.isLocked) {
    return (
      <>
        <PanelHeader title={title} onDone={onDone} />
        <View style={styles.lockedContent}>
          <ListRow
            icon="lock-closed-outline"
            title={t('editor.selection.lockedTitle')}
            subtitle={t('editor.selection.lockedMessage')}
          />
          <Button
            variant="tinted"
            size="small"
            icon="lock-open-outline"
            label={t('editor.selection.unlock')}
            onPress={() => runEdit(unlockSelection())}
          />
        </View>
      </>
    );
  }

  return (
    <>
      <PanelHeader title={title} onDone={onDone}>
        {scroll.hasHiddenOptions && (
          <IconButton
            icon="options-outline"
            variant={scroll.isAtOptions ? 'tinted' : 'plain'}
            label={t('editor.selection.moreOptions')}
            onPress={scroll.toggleOptions}
          />
        )}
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
      <ScrollView ref={scroll.scrollRef} {...scroll.scrollProps}>
        <View style={styles.content}>
          <View style={styles.section} onLayout={scroll.measureMainSection}>
            {object && <ObjectFailureNotice object={object} />}
            {object?.kind === 'text' && (
              <TextControls object={object} isCompact={isCompact} />
            )}
            {object?.kind === 'shape' && <ShapeControls object={object} />}
            {object?.kind === 'image' && <PhotoPanel object={object} />}
            <FrameFields selection={selection} isCompact={isCompact} />
            <OperationControl />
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
  lockedContent: {
    gap: Spacing.lg,
    padding: Spacing.lg,
    paddingTop: Spacing.sm,
  },
  section: { gap: Spacing.sm },
});
