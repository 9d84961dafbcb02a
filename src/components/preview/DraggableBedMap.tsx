import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { FitTarget } from '../../../schemas/design';
import {
  clampOffsetToBed,
  translateBounds,
} from '../../engine/design/bedPlacement';
import type { Bounds, Point } from '../../engine/geometry/types';
import type { Machine } from '../../engine/toolpath/jobTypes';
import type { MaterialLook } from '../../theme/materialLooks';
import { BedMap, calculateMmPerPoint } from '../piece/BedMap';
import { commitPendingEdit } from '../ui';

interface DraggableBedMapProps {
  machine: Machine;
  size: number;
  look: MaterialLook;
  item: FitTarget | undefined;
  inkBounds: Bounds;
  /** What must stay on the bed. */
  pieceBounds: Bounds;
  headPosition: Point | null;
  onMove(offset: Point): void;
}

const NO_OFFSET = { x: 0, y: 0 };

/** A drag anywhere on the map moves the item, which can be smaller than a fingertip. */
export function DraggableBedMap({
  machine,
  size,
  look,
  item,
  inkBounds,
  pieceBounds,
  headPosition,
  onMove,
}: DraggableBedMapProps) {
  // The offset applies to the bounds that it began from, so it holds until the moved ones arrive.
  const [drag, setDrag] = useState<{ from: Bounds; offset: Point }>();
  const offset = drag?.from === inkBounds ? drag.offset : NO_OFFSET;
  const mmPerPoint = calculateMmPerPoint(machine, size);

  function calculateOffset(event: {
    translationX: number;
    translationY: number;
  }): Point {
    const wholeMmOffset = {
      x: Math.round(event.translationX * mmPerPoint),
      y: Math.round(-event.translationY * mmPerPoint),
    };
    return clampOffsetToBed(wholeMmOffset, pieceBounds, machine);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onBegin(commitPendingEdit)
    .onUpdate(event =>
      setDrag({ from: inkBounds, offset: calculateOffset(event) }),
    )
    .onEnd((event, isCompleted) =>
      isCompleted ? onMove(calculateOffset(event)) : setDrag(undefined),
    );

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <BedMap
          bedWidthMm={machine.bedWidthMm}
          bedHeightMm={machine.bedHeightMm}
          size={size}
          look={look}
          item={
            item && {
              ...item,
              x_mm: item.x_mm + offset.x,
              y_mm: item.y_mm + offset.y,
            }
          }
          jobBounds={translateBounds(inkBounds, offset)}
          headPosition={headPosition}
        />
      </View>
    </GestureDetector>
  );
}
