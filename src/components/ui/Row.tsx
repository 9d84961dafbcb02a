import { StyleSheet, View, type ViewProps } from 'react-native';
import { Spacing } from '../../theme';

interface RowProps extends ViewProps {
  gap?: number;
  align?: 'center' | 'flex-start' | 'stretch';
  shouldWrap?: boolean;
}

export function Row({
  gap = Spacing.sm,
  align = 'center',
  shouldWrap,
  style,
  ...viewProps
}: RowProps) {
  return (
    <View
      style={[
        styles.row,
        shouldWrap && styles.wrap,
        { gap, alignItems: align },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
