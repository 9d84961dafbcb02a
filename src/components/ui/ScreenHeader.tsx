import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/routes';
import { Colors, DarkColors, MIN_TOUCH_SIZE, Spacing } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface ScreenHeaderProps {
  title?: string;
  backIcon?: IconName;
  /** Going back by default. */
  onBack?: () => void;
  trailing?: ReactNode;
  isDark?: boolean;
}

export function ScreenHeader({
  title,
  backIcon = 'chevron-back',
  onBack,
  trailing,
  isDark,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={backIcon}
          variant={isDark ? 'dark' : 'raised'}
          label={t(backIcon === 'close' ? 'common.close' : 'common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      </View>
      {title && (
        <AppText
          variant="heading"
          role="heading"
          color={isDark ? DarkColors.text : Colors.text}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailingSide]}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: Spacing.lg, paddingVertical: Spacing.sm },
  side: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE },
  trailingSide: { alignItems: 'flex-end' },
  title: { flexShrink: 1 },
});
