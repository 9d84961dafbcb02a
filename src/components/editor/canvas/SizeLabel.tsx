import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { calculateBoxBounds } from '../../../engine/canvas/box';
import type { DragResult } from '../../../engine/canvas/drag';
import {
  clamp,
  toCanvasPoint,
  type Size,
  type Viewport,
} from '../../../engine/canvas/viewport';
import { describeSize } from '../../../localization/measurements';
import { formatNumber } from '../../../localization/numbers';
import { Colors, Radius, Spacing } from '../../../theme';
import { AppText } from '../../ui';

const LABEL_WIDTH = 180;
const LABEL_HEIGHT = 26;
/** Above the frame and its rotate handle, where the finger does not cover it. */
const LABEL_DISTANCE = 72;

interface SizeLabelProps {
  viewport: SharedValue<Viewport>;
  dragResult: SharedValue<DragResult | null>;
  canvas: Size;
}

/** Shows the position, size or angle that a drag is changing. It is the only part that renders during one. */
export function SizeLabel({ viewport, dragResult, canvas }: SizeLabelProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState<Pick<DragResult, 'kind' | 'frame'> | null>(
    null,
  );
  useAnimatedReaction(
    () => dragResult.get(),
    result =>
      scheduleOnRN(
        setShown,
        result && { kind: result.kind, frame: result.frame },
      ),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const frame = dragResult.get()?.frame;
    const { x, y } = frame
      ? toCanvasPoint(
          { x: frame.centerX, y: calculateBoxBounds([frame]).maxY },
          viewport.get(),
        )
      : { x: 0, y: 0 };
    return {
      opacity: frame ? 1 : 0,
      transform: [
        {
          translateX: clamp(x - LABEL_WIDTH / 2, 0, canvas.width - LABEL_WIDTH),
        },
        {
          translateY: clamp(
            y - LABEL_DISTANCE,
            Spacing.xs,
            canvas.height - LABEL_HEIGHT,
          ),
        },
      ],
    };
  });

  function describeDrag({ kind, frame }: NonNullable<typeof shown>): string {
    switch (kind) {
      case 'resize':
        return describeSize(frame.width, frame.height);
      case 'rotate':
        return t('editor.degrees', { value: formatNumber(frame.rotationDeg) });
      case 'move':
        return t('editor.canvas.position', {
          x: formatNumber(frame.centerX - frame.width / 2),
          y: formatNumber(frame.centerY - frame.height / 2),
        });
    }
  }

  return (
    <Animated.View style={[styles.anchor, animatedStyle]}>
      {shown && (
        <View style={styles.pill}>
          <AppText
            variant="captionStrong"
            color={Colors.white}
            allowFontScaling={false}
          >
            {describeDrag(shown)}
          </AppText>
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: LABEL_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: Radius.small,
    backgroundColor: Colors.selection,
  },
});
