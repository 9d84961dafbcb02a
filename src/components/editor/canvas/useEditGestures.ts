import { useEffect, useMemo, useReducer } from 'react';
import { Keyboard } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import {
  applyDragToScene,
  startDrag,
  updateDrag,
  type BoxesById,
  type Drag,
  type DragResult,
} from '../../../engine/canvas/drag';
import { findObjectAt } from '../../../engine/canvas/hitTest';
import { toBedPoint } from '../../../engine/canvas/viewport';
import type { Point } from '../../../engine/geometry/types';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useEdit } from '../../../hooks/useEdit';
import { selectScene } from '../../../store/editor/sceneSelectors';
import { setObjectBoxes } from '../../../store/editor/selectionThunks';
import {
  setSelection,
  toggleSelection,
} from '../../../store/slices/editorSlice';
import { commitPendingEdit } from '../../ui';
import type { ViewportControls } from './useViewport';

const DRAG_THRESHOLD_PT = 5;
const LONG_PRESS_MS = 450;
/** A slow tap still selects. */
const MAX_TAP_MS = 10000;

function finishTyping() {
  commitPendingEdit();
  Keyboard.dismiss();
}

/** Tap selects, a long press extends the selection, and a drag moves, resizes, rotates or pans. */
export function useEditGestures({
  viewport,
  panBy,
  markAdjusted,
}: ViewportControls) {
  const dispatch = useAppDispatch();
  const runEdit = useEdit();
  const storedScene = useAppSelector(selectScene);
  const scene = useSharedValue(storedScene);
  const touchPoint = useSharedValue<Point>({ x: 0, y: 0 });
  /** What the current touch has turned into. */
  const touchKind = useSharedValue<'tap' | 'longPress' | 'drag' | 'multiTouch'>(
    'tap',
  );
  const drag = useSharedValue<Drag | null>(null);
  /** Overrides the stored boxes from the start of a drag until React has drawn its result. */
  const dragResult = useSharedValue<DragResult | null>(null);
  const [commitCount, countCommit] = useReducer(count => count + 1, 0);

  useEffect(() => {
    scene.set(storedScene);
    scheduleOnUI(() => {
      if (!drag.get()) {
        dragResult.set(null);
      }
    });
  }, [storedScene, commitCount, scene, drag, dragResult]);

  const gesture = useMemo(() => {
    const selectObject = (objectId: string | null) => {
      finishTyping();
      dispatch(setSelection(objectId ? [objectId] : []));
    };
    const extendSelection = (objectId: string) => {
      finishTyping();
      dispatch(toggleSelection(objectId));
    };
    const commitDrag = (boxesById: BoxesById) => {
      dispatch(setSelection(Object.keys(boxesById)));
      runEdit(setObjectBoxes(boxesById));
      countCommit();
    };
    const findTouchedObject = () => {
      'worklet';
      const view = viewport.get();
      const point = toBedPoint(touchPoint.get(), view);
      return findObjectAt(scene.get().objects, point, view.scale);
    };
    const cancelDrag = () => {
      'worklet';
      if (drag.get()) {
        drag.set(null);
        dragResult.set(null);
      }
    };

    const pan = Gesture.Pan()
      .withTestId('canvas-pan')
      .maxPointers(1)
      .minDistance(DRAG_THRESHOLD_PT)
      .onBegin(({ x, y }) => {
        touchPoint.set({ x, y });
        touchKind.set('tap');
      })
      .onTouchesDown(({ numberOfTouches }) => {
        if (numberOfTouches > 1) {
          touchKind.set('multiTouch');
          cancelDrag();
        }
      })
      .onStart(() => {
        if (touchKind.get() === 'multiTouch') {
          return;
        }
        const view = viewport.get();
        const point = toBedPoint(touchPoint.get(), view);
        touchKind.set('drag');
        drag.set(startDrag(scene.get(), point, view.scale));
        scheduleOnRN(drag.get() ? commitPendingEdit : markAdjusted);
      })
      .onChange(({ x, y, changeX, changeY }) => {
        const activeDrag = drag.get();
        const view = viewport.get();
        if (activeDrag) {
          dragResult.set(
            updateDrag(activeDrag, toBedPoint({ x, y }, view), view.scale),
          );
        } else if (touchKind.get() === 'drag') {
          panBy({ x: changeX, y: changeY });
        }
      })
      .onEnd((_event, isCompleted) => {
        const result = dragResult.get();
        if (isCompleted && drag.get() && result) {
          drag.set(null);
          // The next drag can start before the store has answered.
          scene.set(applyDragToScene(scene.get(), result.boxesById));
          scheduleOnRN(commitDrag, result.boxesById);
        } else {
          cancelDrag();
        }
      });

    const tap = Gesture.Tap()
      .maxDuration(MAX_TAP_MS)
      .maxDistance(2 * DRAG_THRESHOLD_PT)
      .onEnd((_event, isCompleted) => {
        if (isCompleted && touchKind.get() === 'tap') {
          scheduleOnRN(selectObject, findTouchedObject()?.id ?? null);
        }
      });

    const longPress = Gesture.LongPress()
      .minDuration(LONG_PRESS_MS)
      .onStart(() => {
        const object = findTouchedObject();
        const hasSelection = scene
          .get()
          .objects.some(({ isSelected }) => isSelected);
        // Holding the selection is the start of a slow drag.
        if (
          touchKind.get() === 'tap' &&
          hasSelection &&
          object?.isSelected === false
        ) {
          touchKind.set('longPress');
          scheduleOnRN(extendSelection, object.id);
        }
      });

    return Gesture.Simultaneous(pan, tap, longPress);
  }, [
    dispatch,
    runEdit,
    viewport,
    panBy,
    markAdjusted,
    scene,
    touchPoint,
    touchKind,
    drag,
    dragResult,
  ]);

  return { gesture, dragResult };
}
