import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Radius, Spacing } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { TONES, type Tone } from './tones';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** The next steps. */
  actions?: ButtonProps[];
}

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
  darkDanger: 'alert-circle-outline',
};

/** An inline message. A `danger` notice is announced to screen readers. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  actions = [],
}: NoticeProps) {
  const { color, backgroundColor } = TONES[tone];
  const isError = tone === 'danger' || tone === 'darkDanger';
  useEffect(() => {
    if (isError) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isError, message]);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Row align="flex-start">
        <Icon
          name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle-outline'}
          size={20}
          color={color}
        />
        <View style={styles.texts}>
          {title && (
            <AppText variant="bodyStrong" color={color}>
              {title}
            </AppText>
          )}
          <AppText color={color} style={styles.message}>
            {message}
          </AppText>
        </View>
      </Row>
      {actions.length > 0 && (
        <Row shouldWrap>
          {actions.map(action => (
            <Button
              key={action.label}
              variant="secondary"
              size="small"
              style={styles.action}
              {...action}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: Spacing.md, padding: Spacing.md, borderRadius: Radius.field },
  texts: { flex: 1, gap: 2 },
  message: { fontSize: 14, lineHeight: 20 },
  action: { flexGrow: 1, flexShrink: 1 },
});
