import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Row';

interface SectionHeaderProps {
  title: string;
  /** Drawn after the title, such as a badge. */
  accessory?: ReactNode;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({
  title,
  accessory,
  action,
}: SectionHeaderProps) {
  return (
    <Row style={action && styles.rowWithAction}>
      <Row style={styles.titleRow}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </Row>
      {action && <Button variant="text" size="small" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  rowWithAction: { minHeight: MIN_TOUCH_SIZE },
  titleRow: { flex: 1 },
  title: { flexShrink: 1 },
});
