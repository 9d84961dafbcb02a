import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Spacing } from '../../theme';
import { Button, Row, type ButtonProps } from '../ui';

interface SheetFooterProps {
  secondaryAction: ButtonProps;
  mainAction: ButtonProps;
}

/** The last row of a full-height sheet, clear of the home bar. */
export function SheetFooter({ secondaryAction, mainAction }: SheetFooterProps) {
  const insets = useSafeAreaInsets();
  return (
    <Row style={{ paddingBottom: insets.bottom + Spacing.lg }}>
      <Button variant="secondary" {...secondaryAction} />
      <Button style={styles.mainAction} {...mainAction} />
    </Row>
  );
}

const styles = StyleSheet.create({ mainAction: { flex: 1 } });
