import type { UnknownAction } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { waitForEdits } from '../../store/editor/editQueue';
import {
  redoEdit,
  selectCanRedo,
  selectCanUndo,
  undoEdit,
} from '../../store/slices/editorSlice';
import { Spacing } from '../../theme';
import { Button, IconButton, Row } from '../ui';
import { DesignTitleMenu } from './DesignTitleMenu';

export function EditorHeader({ onPreview }: { onPreview(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isNarrow, hasLargeText } = useWindowLayout();
  const canUndo = useAppSelector(selectCanUndo);
  const canRedo = useAppSelector(selectCanRedo);

  async function stepHistory(createAction: () => UnknownAction) {
    // A focused field would go on showing what was typed.
    Keyboard.dismiss();
    await dispatch(waitForEdits());
    dispatch(createAction());
  }

  return (
    <Row gap={0} style={[styles.header, isNarrow && styles.narrowHeader]}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <Row style={styles.title}>
        <DesignTitleMenu />
      </Row>
      <IconButton
        icon="arrow-undo-outline"
        variant="plain"
        label={t('editor.header.undo')}
        isDisabled={!canUndo}
        onPress={() => stepHistory(undoEdit)}
      />
      <IconButton
        icon="arrow-redo-outline"
        variant="plain"
        label={t('editor.header.redo')}
        isDisabled={!canRedo}
        onPress={() => stepHistory(redoEdit)}
      />
      {/* In large text the word would leave no room for the design's name. */}
      {hasLargeText ? (
        <IconButton
          icon="eye-outline"
          variant="tinted"
          label={t('editor.header.preview')}
          onPress={onPreview}
        />
      ) : (
        <Button
          size="small"
          label={t('editor.header.preview')}
          onPress={onPreview}
          style={isNarrow && styles.narrowButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: Spacing.lg, paddingVertical: Spacing.sm },
  narrowHeader: { paddingHorizontal: Spacing.sm, paddingVertical: Spacing.xs },
  title: { flex: 1 },
  narrowButton: { paddingHorizontal: 10 },
});
