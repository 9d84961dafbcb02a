import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { Colors, Radius, Spacing } from '../../theme';

interface PieceStageProps {
  /** Without it, the stage fills its parent. */
  height?: number;
  children: ReactNode;
}

/** The backdrop of a piece. */
export function PieceStage({ height, children }: PieceStageProps) {
  const gradientId = useId();
  return (
    <View style={[styles.stage, height ? { height } : styles.fill]}>
      <Svg
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
        aria-hidden
      >
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="40%" r="75%">
            <Stop offset={0} stopColor={Colors.background} />
            <Stop offset={1} stopColor={Colors.border} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.piece}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', borderRadius: Radius.sheet },
  fill: { flex: 1 },
  piece: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: Spacing.md,
  },
});
