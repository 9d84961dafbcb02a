import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/routes';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { MaxWidth, Spacing } from '../../theme';
import { ConnectionChip } from '../laser/ConnectionChip';
import { AppText, IconButton, Mascot, Row } from '../ui';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isNarrow } = useWindowLayout();
  return (
    <Row style={styles.header}>
      <Mascot size={44} />
      <View style={styles.title}>
        {!isNarrow && (
          <AppText variant="title" role="heading" numberOfLines={1}>
            {t('common.appName')}
          </AppText>
        )}
      </View>
      <ConnectionChip />
      <IconButton
        icon="person-outline"
        label={t('home.account')}
        onPress={() => navigation.navigate('Account')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: MaxWidth.readable,
    alignSelf: 'center',
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
  },
  title: { flex: 1 },
});
