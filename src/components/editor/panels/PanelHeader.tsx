import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '../../../theme';
import { AppText, IconButton, Row } from '../../ui';

/** The horizontal padding of a panel's content. */
export const PANEL_PADDING = Spacing.md;

interface PanelHeaderProps {
  title: string;
  /** Icon buttons, before Done. */
  children?: ReactNode;
  onDone(): void;
}

export function PanelHeader({ title, children, onDone }: PanelHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row gap={0} style={styles.header}>
      <AppText
        variant="heading"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
      <IconButton
        icon="checkmark-circle"
        iconSize={30}
        variant="plain"
        color={Colors.primary}
        label={t('common.done')}
        onPress={onDone}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: 6,
    paddingBottom: 2,
    paddingLeft: PANEL_PADDING + 6,
    paddingRight: Spacing.sm,
  },
  title: { flex: 1 },
});
