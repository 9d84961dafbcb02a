import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';

interface SheetFooterProps {
  mainAction: ButtonProps;
  secondaryAction?: ButtonProps;
  /** As on the `Sheet`. A full-height one leaves the bottom inset to its content. */
  isFullHeight?: boolean;
}

/** The buttons that end a sheet: side by side, or stacked when their labels would wrap. */
export function SheetFooter({
  mainAction,
  secondaryAction,
  isFullHeight,
}: SheetFooterProps) {
  const insets = useSafeAreaInsets();
  const { hasLargeText } = useWindowLayout();
  const buttonStyle = hasLargeText ? styles.contentWidth : styles.equalWidth;
  return (
    <View
      style={[
        styles.footer,
        isFullHeight && { paddingBottom: insets.bottom + Spacing.lg },
      ]}
    >
      {secondaryAction && (
        <Button variant="secondary" style={buttonStyle} {...secondaryAction} />
      )}
      <Button style={buttonStyle} {...mainAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, flexShrink: 1 },
});
