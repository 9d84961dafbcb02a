import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Spacing } from '../../theme';

/** The backdrop of a piece. */
export function PieceStage({
  height,
  children,
}: {
  height: number;
  children: ReactNode;
}) {
  return <View style={[styles.stage, { height }]}>{children}</View>;
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: Spacing.sm,
    borderRadius: Radius.card,
    backgroundColor: Colors.canvas,
  },
});
