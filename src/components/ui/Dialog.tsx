import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Colors, MaxWidth, Radius, Shadow, Spacing } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { DialogLayer } from './DialogLayer';
import { IconTile, type IconName } from './Icon';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  children?: ReactNode;
  /** The main action first. A `danger` main action also colours the icon. */
  actions?: ButtonProps[];
  /** The label of the button that calls `onClose`; "Cancel" by default. */
  closeLabel?: string;
  onClose(): void;
}

export function Dialog({
  isOpen,
  title,
  message,
  icon,
  children,
  actions = [],
  closeLabel,
  onClose,
}: DialogProps) {
  const { t } = useTranslation();
  if (!isOpen) {
    return null;
  }
  return (
    <DialogLayer label={title} onClose={onClose}>
      <View style={styles.dialog}>
        <View style={styles.heading}>
          {icon && (
            <IconTile name={icon} isDanger={actions[0]?.variant === 'danger'} />
          )}
          <AppText variant="title" role="heading" align="center">
            {title}
          </AppText>
          {message && (
            <AppText color={Colors.textSecondary} align="center">
              {message}
            </AppText>
          )}
        </View>
        {children}
        <View style={styles.actions}>
          {actions.map(action => (
            <Button key={action.label} {...action} />
          ))}
          <Button
            variant="secondary"
            label={closeLabel ?? t('common.cancel')}
            onPress={onClose}
          />
        </View>
      </View>
    </DialogLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: MaxWidth.dialog,
    gap: Spacing.lg,
    padding: Spacing.xl,
    borderRadius: Radius.sheet,
    backgroundColor: Colors.sheet,
    ...Shadow.raised,
  },
  heading: { alignItems: 'center', gap: Spacing.sm },
  actions: { gap: Spacing.sm },
});
