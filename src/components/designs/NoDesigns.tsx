import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/routes';
import { useAppSelector } from '../../hooks/store';
import { selectHasPro, selectUser } from '../../store/slices/accountSlice';
import type { RootState } from '../../store/types';
import { MaxWidth, Radius, Spacing } from '../../theme';
import { EmptyState, Row, Skeleton } from '../ui';
import { useColumnCount } from './useColumnCount';

/** True until the first sync of this user on this device has said whether they have designs. */
function selectIsLoadingLibrary(state: RootState): boolean {
  const userId = selectUser(state)?.id ?? '';
  const { isRunning, hasRun } = state.sync;
  return isRunning && !hasRun && !state.designs.librariesByUserId[userId];
}

export function NoDesigns({ mascotSize }: { mascotSize?: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasPro = useAppSelector(selectHasPro);
  const isLoading = useAppSelector(selectIsLoadingLibrary);
  const columnCount = useColumnCount(MaxWidth.readable);

  if (isLoading) {
    return (
      <Row gap={Spacing.md}>
        {Array.from({ length: columnCount }, (_, index) => (
          <View key={index} style={styles.cell}>
            <Skeleton height={190} borderRadius={Radius.card} />
          </View>
        ))}
      </Row>
    );
  }
  return (
    <EmptyState
      mascotSize={mascotSize}
      title={t('designs.empty')}
      message={t(hasPro ? 'designs.emptyHint' : 'designs.emptyFreeHint')}
      action={
        hasPro
          ? undefined
          : {
              label: t('designs.seePro'),
              onPress: () => navigation.navigate('Paywall'),
            }
      }
    />
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
