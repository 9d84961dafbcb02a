import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { StyleSheet, View } from 'react-native';
import { Colors, Radius } from '../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = 22, color = Colors.text }: IconProps) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

export function IconTile({
  name,
  isDanger,
}: {
  name: IconName;
  isDanger?: boolean;
}) {
  return (
    <View style={[styles.tile, isDanger && styles.dangerTile]}>
      <Icon name={name} color={isDanger ? Colors.danger : Colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    borderRadius: Radius.field,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: Colors.primaryTint,
  },
  dangerTile: { backgroundColor: Colors.dangerTint },
});
