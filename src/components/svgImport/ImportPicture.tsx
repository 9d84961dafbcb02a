import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Colors, Radius, Spacing } from '../../theme';

/** Leaves the size fields above the keyboard on a small phone. */
const PICTURE_HEIGHT_RATIO = 0.27;

export function ImportPicture({ children }: { children: ReactNode }) {
  const { height } = useWindowLayout();
  return (
    <View style={[styles.picture, { height: height * PICTURE_HEIGHT_RATIO }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    justifyContent: 'center',
    padding: Spacing.sm,
    borderRadius: Radius.card,
    backgroundColor: Colors.canvas,
  },
});
