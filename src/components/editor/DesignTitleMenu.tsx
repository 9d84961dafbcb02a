import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/store';
import { useEdit } from '../../hooks/useEdit';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { renameDraft } from '../../store/editor/draftThunks';
import { selectDraft } from '../../store/slices/editorSlice';
import { Colors, MIN_TOUCH_SIZE, Spacing } from '../../theme';
import { AppText, Icon, ListRow, NameDialog, Sheet, Touchable } from '../ui';

/** The design's name in the header, and the menu that it opens. */
export function DesignTitleMenu() {
  const { t } = useTranslation();
  const runEdit = useEdit();
  const { isNarrow } = useWindowLayout();
  const name = useAppSelector(state => selectDraft(state)?.name ?? '');
  const [openPart, setOpenPart] = useState<'menu' | 'rename' | null>(null);
  const closeMenu = () => setOpenPart(null);

  return (
    <>
      <Touchable
        aria-label={t('editor.header.title', { name })}
        onPress={() => setOpenPart('menu')}
        style={styles.title}
      >
        <AppText
          variant={isNarrow ? 'bodyStrong' : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {name}
        </AppText>
        {!isNarrow && (
          <Icon name="chevron-down" size={14} color={Colors.textSecondary} />
        )}
      </Touchable>
      <Sheet isOpen={openPart === 'menu'} title={name} onClose={closeMenu}>
        <ListRow
          icon="pencil-outline"
          title={t('common.rename')}
          onPress={() => setOpenPart('rename')}
        />
      </Sheet>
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
  name: { flexShrink: 1 },
});
