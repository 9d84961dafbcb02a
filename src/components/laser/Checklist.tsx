import { StyleSheet, View } from 'react-native';
import { Colors, Spacing } from '../../theme';
import { AppText, Icon, Row, type IconName } from '../ui';

interface ChecklistProps {
  items: Array<{ icon: IconName; text: string }>;
}

export function Checklist({ items }: ChecklistProps) {
  return (
    <View role="list" style={styles.list}>
      {items.map(({ icon, text }) => (
        <Row key={text} role="listitem" gap={Spacing.md} align="flex-start">
          <Icon name={icon} size={20} color={Colors.primary} />
          <AppText style={styles.text}>{text}</AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: Spacing.md, padding: Spacing.xs },
  text: { flex: 1 },
});
