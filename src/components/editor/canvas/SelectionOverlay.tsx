import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { BOX_CORNERS, getBoxPoint, type Box } from '../../../engine/canvas/box';
import type { DragResult } from '../../../engine/canvas/drag';
import {
  getRotateHandlePoint,
  listResizeHandles,
} from '../../../engine/canvas/hitTest';
import {
  toCanvasPoint,
  type Size,
  type Viewport,
} from '../../../engine/canvas/viewport';
import { useAppSelector } from '../../../hooks/store';
import { selectSceneSelection } from '../../../store/editor/sceneSelectors';
import { Colors, Radius } from '../../../theme';
import { Icon } from '../../ui';
import { AnimatedPath, CanvasLayer } from './animatedSvg';
import { SizeLabel } from './SizeLabel';

const CORNER_RADIUS_PT = 6;
const EDGE_RADIUS_PT = 4.5;
const ROTATE_HANDLE_SIZE = 26;

function toBoxPathData(box: Box, viewport: Viewport): string {
  'worklet';
  const corners = BOX_CORNERS.map(corner => {
    const { x, y } = toCanvasPoint(getBoxPoint(box, corner), viewport);
    return `${x} ${y}`;
  });
  return `M${corners.join('L')}Z`;
}

interface SelectionOverlayProps {
  viewport: SharedValue<Viewport>;
  dragResult: SharedValue<DragResult | null>;
  canvas: Size;
}

/** The frame, its handles and the snapping guides, in canvas points so that they keep their size. */
export function SelectionOverlay({
  viewport,
  dragResult,
  canvas,
}: SelectionOverlayProps) {
  const selection = useAppSelector(selectSceneSelection);
  // A blank text has no size, and so nothing to frame.
  const storedFrame =
    selection && selection.frame.width > 0 ? selection.frame : null;
  const storedBoxes = selection?.objects.map(object => object.box) ?? [];
  const canStretch = selection?.canStretch ?? false;
  const isLocked = selection?.isLocked ?? false;
  const frame = useDerivedValue(() => dragResult.get()?.frame ?? storedFrame);
  const handleFrame = useDerivedValue(() =>
    isLocked || dragResult.get()?.kind === 'move' ? null : frame.get(),
  );

  const guideProps = useAnimatedProps(() => {
    const { x = null, y = null } = dragResult.get()?.guides ?? {};
    const point = toCanvasPoint({ x: x ?? 0, y: y ?? 0 }, viewport.get());
    const vertical = x === null ? '' : `M${point.x} 0V${canvas.height}`;
    const horizontal = y === null ? '' : `M0 ${point.y}H${canvas.width}`;
    return { d: vertical + horizontal };
  });
  const memberProps = useAnimatedProps(() => {
    const result = dragResult.get();
    const boxes = result ? Object.values(result.boxesById) : storedBoxes;
    const members = boxes.length > 1 ? boxes : [];
    return {
      d: members.map(box => toBoxPathData(box, viewport.get())).join(''),
    };
  });
  const frameProps = useAnimatedProps(() => {
    const box = frame.get();
    return { d: box ? toBoxPathData(box, viewport.get()) : '' };
  });
  const handleProps = useAnimatedProps(() => {
    const box = handleFrame.get();
    const view = viewport.get();
    if (!box) {
      return { d: '' };
    }
    const circles = listResizeHandles(box, canStretch, view.scale).map(
      handle => {
        const { x, y } = toCanvasPoint(getBoxPoint(box, handle), view);
        const radius = handle.x && handle.y ? CORNER_RADIUS_PT : EDGE_RADIUS_PT;
        const arc = `A${radius} ${radius} 0 0 0`;
        return `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${
          x - radius
        } ${y}Z`;
      },
    );
    return { d: circles.join('') };
  });
  const rotateHandleStyle = useAnimatedStyle(() => {
    const box = handleFrame.get();
    const view = viewport.get();
    const { x, y } = box
      ? toCanvasPoint(getRotateHandlePoint(box, view.scale), view)
      : { x: 0, y: 0 };
    return {
      opacity: box ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });

  return (
    <>
      <CanvasLayer>
        <AnimatedPath
          animatedProps={guideProps}
          stroke={Colors.selection}
          strokeDasharray={[4, 3]}
        />
        <AnimatedPath
          animatedProps={memberProps}
          fill="none"
          stroke={Colors.selection}
          strokeOpacity={0.6}
          strokeDasharray={[3, 3]}
        />
        <AnimatedPath
          animatedProps={frameProps}
          fill="none"
          stroke={Colors.white}
          strokeOpacity={0.45}
          strokeWidth={3}
        />
        <AnimatedPath
          testID="selection-frame"
          animatedProps={frameProps}
          fill="none"
          stroke={isLocked ? Colors.textSecondary : Colors.selection}
          strokeWidth={1.25}
        />
        <AnimatedPath
          animatedProps={handleProps}
          fill={Colors.white}
          stroke={Colors.selection}
          strokeWidth={2}
        />
      </CanvasLayer>
      <Animated.View
        testID="rotate-handle"
        style={[styles.rotateHandle, rotateHandleStyle]}
      >
        <Icon name="refresh" size={15} color={Colors.white} />
      </Animated.View>
      <SizeLabel viewport={viewport} dragResult={dragResult} canvas={canvas} />
    </>
  );
}

const styles = StyleSheet.create({
  rotateHandle: {
    position: 'absolute',
    left: -ROTATE_HANDLE_SIZE / 2,
    top: -ROTATE_HANDLE_SIZE / 2,
    width: ROTATE_HANDLE_SIZE,
    height: ROTATE_HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    backgroundColor: Colors.selection,
    pointerEvents: 'none',
  },
});
