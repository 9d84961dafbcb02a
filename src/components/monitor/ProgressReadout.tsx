import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { DarkColors, Radius, Spacing } from '../../theme';
import { AppText, Row } from '../ui';

interface ProgressReadoutProps {
  /** Read by screen readers. */
  label: string;
  /** Null where the laser reports none. */
  percent: number | null;
  caption?: string;
  figures?: Array<{ label: string; value: string }>;
}

export function ProgressReadout({
  label,
  percent,
  caption,
  figures = [],
}: ProgressReadoutProps) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  return (
    <>
      <View>
        {percent !== null && (
          <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.floor(percent)}
          >
            <AppText
              variant="display"
              color={DarkColors.text}
              align="center"
              maxFontSizeMultiplier={1.3}
              style={[styles.tabular, !isNarrow && styles.percent]}
            >
              {t('burn.monitor.percent', { percent: Math.floor(percent) })}
            </AppText>
          </View>
        )}
        {caption && (
          <AppText
            variant="caption"
            color={DarkColors.textSecondary}
            align="center"
          >
            {caption}
          </AppText>
        )}
      </View>
      {figures.length > 0 && (
        <Row gap={Spacing.md} align="stretch">
          {figures.map(figure => (
            <View
              key={figure.label}
              accessible
              style={[styles.tile, isNarrow && styles.narrowTile]}
            >
              <AppText variant="caption" color={DarkColors.textSecondary}>
                {figure.label}
              </AppText>
              <AppText
                variant={isNarrow ? 'heading' : 'title'}
                color={DarkColors.text}
                align="center"
                style={styles.tabular}
              >
                {figure.value}
              </AppText>
            </View>
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  percent: { fontSize: 56, lineHeight: 66, letterSpacing: -1.5 },
  tabular: { fontVariant: ['tabular-nums'] },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: Spacing.lg,
    paddingHorizontal: Spacing.sm,
    borderRadius: Radius.card,
    borderWidth: 1,
    borderColor: DarkColors.border,
    backgroundColor: DarkColors.card,
  },
  narrowTile: { paddingVertical: Spacing.sm },
});
