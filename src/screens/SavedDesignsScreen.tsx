import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DesignRow, splitIntoRows } from '../components/designs/DesignRow';
import { NoDesigns } from '../components/designs/NoDesigns';
import { SyncNotice } from '../components/designs/SyncNotice';
import { useColumnCount } from '../components/designs/useColumnCount';
import { useDesignActions } from '../components/designs/useDesignActions';
import {
  EmptyState,
  Notice,
  Screen,
  ScreenHeader,
  SearchField,
} from '../components/ui';
import type { ScreenProps } from '../hooks/routes';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { useTask } from '../hooks/useTask';
import { selectSavedDesigns } from '../store/designs/designSelectors';
import { searchDesigns } from '../store/designs/searchDesigns';
import { syncDesigns } from '../store/designs/syncDesigns';
import { selectProAccess } from '../store/slices/accountSlice';
import { MaxWidth, Spacing } from '../theme';

export function SavedDesignsScreen({
  navigation,
}: ScreenProps<'SavedDesigns'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const access = useAppSelector(selectProAccess);
  const designs = useAppSelector(selectSavedDesigns);
  const actions = useDesignActions();
  const refreshTask = useTask();
  const [query, setQuery] = useState('');
  const columnCount = useColumnCount(MaxWidth.wide);
  const rows = useMemo(
    () => splitIntoRows(searchDesigns(designs, query), columnCount),
    [designs, query, columnCount],
  );

  useEffect(() => {
    dispatch(syncDesigns());
  }, [dispatch]);

  const notices = (
    <>
      {access !== 'granted' && designs.length > 0 && (
        <Notice
          tone="primary"
          icon="lock-closed-outline"
          message={t(
            access === 'unverified' ? 'errors.proUnverified' : 'designs.locked',
          )}
          actions={[
            {
              label: t(
                access === 'unverified'
                  ? 'account.paywall.verify'
                  : 'designs.seePro',
              ),
              onPress: () => navigation.navigate('Paywall'),
            },
          ]}
        />
      )}
      <SyncNotice />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      maxWidth={MaxWidth.wide}
      header={<ScreenHeader title={t('designs.title')} />}
    >
      {designs.length > 0 && (
        <View style={styles.search}>
          <SearchField
            placeholder={t('designs.search')}
            onChangeQuery={setQuery}
          />
        </View>
      )}
      <FlatList
        data={rows}
        renderItem={({ item }) => (
          <DesignRow
            designs={item}
            columnCount={columnCount}
            actions={actions}
          />
        )}
        initialNumToRender={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshing={refreshTask.isRunning}
        onRefresh={() => refreshTask.runTask(() => dispatch(syncDesigns()))}
        contentContainerStyle={[
          styles.list,
          { paddingBottom: insets.bottom + Spacing.lg },
        ]}
        ListHeaderComponent={notices}
        ListHeaderComponentStyle={styles.notices}
        ListEmptyComponent={
          designs.length > 0 ? (
            <EmptyState
              title={t('designs.noMatch', { query })}
              message={t('designs.noMatchHint')}
            />
          ) : (
            <NoDesigns />
          )
        }
      />
      {actions.overlays}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: Spacing.lg, paddingVertical: Spacing.xs },
  list: { gap: Spacing.md, paddingHorizontal: Spacing.lg },
  notices: { gap: Spacing.sm, paddingTop: Spacing.xs },
});
