import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/store';
import { useEdit } from '../../hooks/useEdit';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { renameDraft } from '../../store/editor/draftThunks';
import { selectLinkedDesign } from '../../store/designs/designSelectors';
import { selectHasPro } from '../../store/slices/accountSlice';
import { selectDraft } from '../../store/slices/editorSlice';
import { Colors, MIN_TOUCH_SIZE, Spacing } from '../../theme';
import { ProBadge } from '../designs/ProBadge';
import { SyncStatusRow } from '../designs/SyncStatusRow';
import { useSaveDraft } from '../designs/useSaveDraft';
import { AppText, Icon, ListRow, NameDialog, Sheet, Touchable } from '../ui';

/** The design's name in the header, and the menu that it opens. */
export function DesignTitleMenu() {
  const { t } = useTranslation();
  const runEdit = useEdit();
  const { isNarrow } = useWindowLayout();
  const name = useAppSelector(state => selectDraft(state)?.name ?? '');
  const [openPart, setOpenPart] = useState<'menu' | 'rename' | null>(null);
  const closeMenu = () => setOpenPart(null);
  const hasPro = useAppSelector(selectHasPro);
  const savedDesign = useAppSelector(selectLinkedDesign);
  const { saveState, requestSave, saveDialogs } = useSaveDraft();
  const saveStateText = saveState && t(`designs.save.states.${saveState}`);
  const savedHint = saveState === 'edited' ? 'unsaved' : 'upToDate';

  return (
    <>
      <Touchable
        aria-label={t('editor.header.title', { name })}
        accessibilityHint={saveStateText ?? undefined}
        onPress={() => setOpenPart('menu')}
        style={[styles.title, isNarrow && styles.narrowTitle]}
      >
        <View style={styles.name}>
          <AppText
            variant={isNarrow ? 'bodyStrong' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {name}
          </AppText>
          {saveStateText && (
            <AppText
              variant="label"
              aria-live="polite"
              color={
                saveState === 'syncFailed'
                  ? Colors.danger
                  : Colors.textSecondary
              }
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {saveStateText}
            </AppText>
          )}
        </View>
        {!isNarrow && (
          <Icon name="chevron-down" size={14} color={Colors.textSecondary} />
        )}
      </Touchable>
      <Sheet isOpen={openPart === 'menu'} title={name} onClose={closeMenu}>
        <ListRow
          icon="bookmark-outline"
          title={t('common.save')}
          subtitle={t(`designs.save.${savedDesign ? savedHint : 'new'}`)}
          trailing={hasPro ? undefined : <ProBadge />}
          onPress={() => {
            closeMenu();
            requestSave();
          }}
        />
        <ListRow
          icon="pencil-outline"
          title={t('common.rename')}
          onPress={() => setOpenPart('rename')}
        />
        {savedDesign && saveState !== 'edited' && (
          <SyncStatusRow design={savedDesign} />
        )}
      </Sheet>
      {saveDialogs}
      {openPart === 'rename' && (
        <NameDialog
          title={t('editor.header.renameTitle')}
          initialName={name}
          submitLabel={t('common.rename')}
          onSubmit={newName => {
            runEdit(renameDraft(newName));
            closeMenu();
          }}
          onClose={closeMenu}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: Spacing.sm,
  },
  narrowTitle: { paddingLeft: Spacing.xs },
  name: { flexShrink: 1 },
});
