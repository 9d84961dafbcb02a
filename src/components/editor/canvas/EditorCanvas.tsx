import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Size } from '../../../engine/canvas/viewport';
import { createBoxFromBounds } from '../../../engine/design/baseObject';
import {
  containsBounds,
  expandBounds,
  getBoundsWidth,
} from '../../../engine/geometry/bounds';
import { isInsideBed } from '../../../engine/toolpath/checkJob';
import { useAppSelector } from '../../../hooks/store';
import { selectBedBounds, selectItem } from '../../../store/editor/placement';
import {
  selectDisplayedMaterial,
  selectFocusBounds,
} from '../../../store/editor/sceneSelectors';
import { selectObjects } from '../../../store/slices/editorSlice';
import { selectMachine } from '../../../store/slices/laserSlice';
import { Colors, Spacing } from '../../../theme';
import { getMaterialLook } from '../../../theme/materialLooks';
import { IconButton } from '../../ui';
import { BedGroup, CanvasLayer } from './animatedSvg';
import { BedCaption } from './BedCaption';
import { BedLayer } from './BedLayer';
import { CanvasEmptyState } from './CanvasEmptyState';
import { CanvasMessage } from './CanvasMessage';
import { CanvasObject } from './CanvasObject';
import { LiveStrokes } from './LiveStrokes';
import { Rulers, useGrid } from './Rulers';
import { SelectionOverlay } from './SelectionOverlay';
import { useDrawGesture, type DrawSession } from './useDrawGesture';
import { useEditGestures } from './useEditGestures';
import { useOverflowingIds } from './useOverflowingIds';
import { useViewport } from './useViewport';

/** The displayed width of an outline, as a fraction of the item's or the bed's width. */
const LINE_WIDTH_RATIO = 0.004;
const ITEM_TOLERANCE_MM = 0.5;

interface EditorCanvasProps {
  /** Null outside Draw mode. */
  drawSession: DrawSession | null;
  onFit(): void;
  style?: StyleProp<ViewStyle>;
}

function MeasuredCanvas({
  canvas,
  drawSession,
  onFit,
}: EditorCanvasProps & { canvas: Size }) {
  const { t } = useTranslation();
  const objects = useAppSelector(selectObjects);
  const item = useAppSelector(selectItem);
  const bed = useAppSelector(selectBedBounds);
  const machine = useAppSelector(selectMachine);
  const focusBounds = useAppSelector(selectFocusBounds);
  const preset = useAppSelector(selectDisplayedMaterial);
  const look = getMaterialLook(preset);
  const outsideBedIds = useOverflowingIds(
    objects,
    useCallback(bounds => isInsideBed(bounds, machine), [machine]),
  );
  const outsideItemIds = useOverflowingIds(
    objects,
    useCallback(
      bounds =>
        containsBounds(expandBounds(focusBounds, ITEM_TOLERANCE_MM), bounds),
      [focusBounds],
    ),
  );

  const controls = useViewport(canvas);
  const { viewport, twoFingerGesture } = controls;
  const grid = useGrid(viewport, canvas);
  const { gesture: editGesture, dragResult } = useEditGestures(controls);
  const { gesture: drawGesture, ...strokes } = useDrawGesture(
    viewport,
    drawSession,
  );
  const oneFingerGesture = drawSession ? drawGesture : editGesture;
  const gesture = useMemo(
    () => Gesture.Simultaneous(twoFingerGesture, oneFingerGesture),
    [twoFingerGesture, oneFingerGesture],
  );

  const isEmpty = objects.length === 0 && !drawSession;
  // Until there is an item the whole bed is the material, so that marks always show as they will burn.
  const bedSurface = useMemo(
    () => ({ shape: 'rectangle' as const, ...createBoxFromBounds(bed) }),
    [bed],
  );

  function getBackdrop(objectId: string) {
    if (outsideBedIds.includes(objectId)) {
      return 'error';
    }
    return look.isDark && outsideItemIds.includes(objectId) ? 'contrast' : null;
  }

  return (
    <>
      <BedLayer
        viewport={viewport}
        bed={bed}
        grid={grid}
        surface={item ?? (isEmpty ? null : bedSurface)}
        look={look}
      />
      {!item && <BedCaption viewport={viewport} />}
      <CanvasLayer>
        <BedGroup viewport={viewport}>
          {objects.map(object => (
            <CanvasObject
              key={object.id}
              object={object}
              preset={preset}
              lineWidthMm={LINE_WIDTH_RATIO * getBoundsWidth(focusBounds)}
              backdrop={getBackdrop(object.id)}
              dragResult={dragResult}
            />
          ))}
        </BedGroup>
      </CanvasLayer>
      <Rulers viewport={viewport} canvas={canvas} bed={bed} grid={grid} />
      {drawSession ? (
        <LiveStrokes
          viewport={viewport}
          session={drawSession}
          look={look}
          {...strokes}
        />
      ) : (
        <SelectionOverlay
          viewport={viewport}
          dragResult={dragResult}
          canvas={canvas}
        />
      )}
      {isEmpty && <CanvasEmptyState canvas={canvas} hasItem={!!item} />}
      {/* Above the SVG views, whose own hit testing would otherwise take the touch. */}
      <GestureDetector key={drawSession ? 'draw' : 'edit'} gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('editor.canvas.label', { count: objects.length })}
          accessibilityHint={t('editor.canvas.hint')}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      {controls.isAdjusted && (
        <View style={styles.resetButton}>
          <IconButton
            icon="contract-outline"
            label={t(
              item ? 'editor.canvas.zoomToItem' : 'editor.canvas.zoomToBed',
            )}
            onPress={controls.resetView}
          />
        </View>
      )}
      <CanvasMessage exceedsBed={outsideBedIds.length > 0} onFit={onFit} />
    </>
  );
}

export function EditorCanvas({ style, ...props }: EditorCanvasProps) {
  const [canvas, setCanvas] = useState<Size | null>(null);
  return (
    <View
      testID="editor-canvas"
      style={[styles.canvas, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is hidden behind another one can report no size.
        if (layout.width > 0 && layout.height > 0) {
          setCanvas({ width: layout.width, height: layout.height });
        }
      }}
    >
      {canvas && <MeasuredCanvas canvas={canvas} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: Colors.canvas },
  resetButton: { position: 'absolute', right: Spacing.md, bottom: Spacing.md },
});
