import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { DarkColors, Radius, Spacing } from '../../theme';
import { AppText, Button } from '../ui';
import { ShowcaseCoaster } from './ShowcaseCoaster';

const COASTER_SIZES = { narrow: 140, phone: 186, tablet: 240 };

export function HeroBanner({ onNewDesign }: { onNewDesign(): void }) {
  const { t } = useTranslation();
  const { isNarrow, isTablet, hasLargeText } = useWindowLayout();
  const coasterSize =
    COASTER_SIZES[isNarrow ? 'narrow' : isTablet ? 'tablet' : 'phone'];
  return (
    <View style={[styles.banner, isTablet && styles.tabletBanner]}>
      <Svg
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
        aria-hidden
      >
        <Defs>
          <RadialGradient
            id="heroGlow"
            cx="85%"
            cy="60%"
            r="75%"
            fx="85%"
            fy="60%"
          >
            <Stop offset={0} stopColor={DarkColors.glow} />
            <Stop offset={1} stopColor={DarkColors.background} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#heroGlow)" />
      </Svg>
      <View style={styles.texts}>
        <AppText
          variant={isNarrow ? 'title' : 'display'}
          role="heading"
          color={DarkColors.text}
        >
          {t('home.heroTitle')}
        </AppText>
        <AppText variant="caption" color={DarkColors.textSecondary}>
          {t('home.heroMessage')}
        </AppText>
        <Button
          size="small"
          icon="add"
          label={t('home.newDesign')}
          onPress={onNewDesign}
          style={styles.button}
        />
      </View>
      {(isTablet || !hasLargeText) && (
        <View
          style={
            !isTablet && {
              marginRight: isNarrow ? -0.2 * coasterSize : -Spacing.lg,
            }
          }
        >
          <ShowcaseCoaster size={coasterSize} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    paddingLeft: 20,
    borderRadius: Radius.sheet,
    backgroundColor: DarkColors.background,
  },
  tabletBanner: { paddingHorizontal: Spacing.xxl },
  texts: {
    flex: 1,
    alignItems: 'flex-start',
    gap: Spacing.xs,
    paddingVertical: Spacing.xl,
  },
  button: { minHeight: 48, marginTop: Spacing.md },
});
