import { StyleSheet, View } from 'react-native';
import type { Design } from '../../../schemas/design';
import { Colors, Radius, Spacing } from '../../theme';
import { PieceView } from '../piece/PieceView';
import { Card, Icon, ListRow } from '../ui';

interface ResumeCardProps {
  title: string;
  subtitle: string;
  design: Design;
  onPress(): void;
}

/** Leads back to unfinished work. */
export function ResumeCard({
  title,
  subtitle,
  design,
  onPress,
}: ResumeCardProps) {
  return (
    <Card
      accessibilityLabel={`${title}: ${subtitle}`}
      onPress={onPress}
      style={styles.card}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={
          <View aria-hidden style={styles.thumbnail}>
            <PieceView design={design} />
          </View>
        }
        trailing={
          <Icon name="chevron-forward" size={18} color={Colors.textSecondary} />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: Spacing.md },
  thumbnail: {
    width: 60,
    height: 60,
    overflow: 'hidden',
    borderRadius: Radius.field,
    backgroundColor: Colors.canvas,
  },
});
