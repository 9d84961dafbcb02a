import { memo, type ReactNode } from 'react';
import { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { G, Rect } from 'react-native-svg';
import type { DesignObject } from '../../../../schemas/designObject';
import type { MaterialPreset } from '../../../../schemas/material';
import { createUnitMatrix, getObjectBox } from '../../../engine/canvas/box';
import type { DragResult } from '../../../engine/canvas/drag';
import {
  createScale,
  createTranslation,
  multiplyMatrices,
} from '../../../engine/geometry/matrix';
import { canCut } from '../../../engine/material/materialSettings';
import { Colors } from '../../../theme';
import { getMaterialLook } from '../../../theme/materialLooks';
import { ArtworkLayers } from '../../piece/ArtworkLayers';
import { AnimatedGroup } from './animatedSvg';
import { useObjectLayers } from './useObjectLayers';

const BACKDROPS = {
  /** Marks an object that cannot be burnt. */
  error: { fill: Colors.danger, fillOpacity: 0.22 },
  /** Light marks beside a dark item would not show on the bed. */
  contrast: { fill: Colors.text, fillOpacity: 0.4 },
  loading: { fill: Colors.white, fillOpacity: 0.25 },
};

interface DraggableGroupProps {
  object: DesignObject;
  dragResult: SharedValue<DragResult | null>;
  /** SVG elements in the unit square around the origin. */
  children: ReactNode;
}

/** The matrix is absolute, so the handover from a drag to the stored box moves nothing. */
function DraggableGroup({ object, dragResult, children }: DraggableGroupProps) {
  const { id } = object;
  const storedMatrix = createUnitMatrix(getObjectBox(object));
  const animatedProps = useAnimatedProps(() => {
    const draggedBox = dragResult.get()?.boxesById[id];
    return { matrix: draggedBox ? createUnitMatrix(draggedBox) : storedMatrix };
  });
  return (
    <AnimatedGroup animatedProps={animatedProps}>{children}</AnimatedGroup>
  );
}

/** Changes when the object gets other ink together with another box, rather than a stretch of the same ink. */
function getInkKey(object: DesignObject): string {
  if (object.kind === 'text') {
    return JSON.stringify({ ...object.payload, size_mm: null });
  }
  return object.kind === 'path' ? object.payload.pointsUri : '';
}

interface CanvasObjectProps {
  object: DesignObject;
  preset: MaterialPreset | null;
  lineWidthMm: number;
  backdrop: 'error' | 'contrast' | null;
  dragResult: SharedValue<DragResult | null>;
}

export const CanvasObject = memo(function CanvasObjectView({
  object,
  preset,
  lineWidthMm,
  backdrop,
  dragResult,
}: CanvasObjectProps) {
  const look = getMaterialLook(preset);
  const { value, failure } = useObjectLayers(object, look.isDark);
  const resolved = value?.object ?? object;
  // The old ink keeps its old box until the new ink is ready; the key then swaps both at once.
  const inkKey = getInkKey(resolved);
  const shown = inkKey === getInkKey(object) ? object : resolved;
  const toUnitSquare = multiplyMatrices(
    createScale(
      (shown.flipX ? -1 : 1) / (resolved.w_mm || 1),
      (shown.flipY ? -1 : 1) / (resolved.h_mm || 1),
    ),
    createTranslation(-resolved.w_mm / 2, -resolved.h_mm / 2),
  );
  const backdropName = failure ? 'error' : value ? backdrop : 'loading';

  return (
    <DraggableGroup key={inkKey} object={shown} dragResult={dragResult}>
      <G transform={[...toUnitSquare]}>
        {backdropName && (
          <Rect
            width={resolved.w_mm}
            height={resolved.h_mm}
            {...BACKDROPS[backdropName]}
          />
        )}
        {value && (
          <ArtworkLayers
            layers={value.layers}
            look={look}
            lineWidthMm={lineWidthMm}
            lineIntervalMm={preset?.lineInterval_mm}
            canCut={!preset || canCut(preset)}
          />
        )}
      </G>
    </DraggableGroup>
  );
});
