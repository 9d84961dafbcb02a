import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../hooks/routes';
import { useAppSelector } from '../../../hooks/store';
import { formatNumber } from '../../../localization/numbers';
import { selectHasPro } from '../../../store/slices/accountSlice';
import { Colors, Radius, Spacing } from '../../../theme';
import { AppText, Button, Icon, Row, SegmentedControl, Slider } from '../../ui';
import type { DrawSession } from '../canvas/useDrawGesture';
import { PANEL_PADDING, PanelHeader } from './PanelHeader';

const TOOLS = ['pen', 'eraser'] as const;
const WIDTH_RANGES_MM = {
  pen: { min: 0.2, max: 6, step: 0.1 },
  eraser: { min: 0.5, max: 20, step: 0.5 },
};

interface DrawPanelProps {
  session: DrawSession;
  onChange(session: DrawSession): void;
  onDone(): void;
}

export function DrawPanel({ session, onChange, onDone }: DrawPanelProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasPro = useAppSelector(selectHasPro);
  const { tool, widthsMm } = session;
  return (
    <>
      <PanelHeader title={t('editor.draw.title')} onDone={onDone} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <SegmentedControl
          label={t('editor.draw.tool')}
          options={TOOLS.map(value => ({
            value,
            label: t(`editor.draw.${value}`),
          }))}
          value={tool}
          onChange={nextTool => onChange({ ...session, tool: nextTool })}
        />
        <Slider
          label={t('editor.draw.width')}
          value={widthsMm[tool]}
          {...WIDTH_RANGES_MM[tool]}
          formatValue={value =>
            t('editor.millimeters', { value: formatNumber(value) })
          }
          onCommit={widthMm =>
            onChange({ ...session, widthsMm: { ...widthsMm, [tool]: widthMm } })
          }
        />
        {hasPro ? (
          <AppText variant="caption" color={Colors.textSecondary}>
            {t('editor.draw.hint')}
          </AppText>
        ) : (
          <Row style={styles.proNotice}>
            <Icon name="lock-closed" size={16} color={Colors.onPrimaryTint} />
            <AppText
              variant="caption"
              color={Colors.onPrimaryTint}
              style={styles.proText}
            >
              {t('editor.draw.proNotice')}
            </AppText>
            <Button
              variant="text"
              size="small"
              label={t('editor.draw.seePro')}
              onPress={() => navigation.navigate('Paywall')}
            />
          </Row>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: Spacing.xs,
    paddingHorizontal: Spacing.lg,
    paddingBottom: Spacing.md,
  },
  proNotice: {
    paddingLeft: PANEL_PADDING,
    paddingRight: Spacing.xs,
    borderRadius: Radius.field,
    backgroundColor: Colors.primaryTint,
  },
  proText: { flex: 1, paddingVertical: Spacing.xs },
});
