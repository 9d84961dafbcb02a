import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  MAX_TEXT_LENGTH,
  TEXT_SIZE_RANGE_MM,
  type TextObject,
} from '../../../../schemas/designObject';
import { FONTS } from '../../../catalog/fonts';
import { useAppDispatch } from '../../../hooks/store';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useEdit } from '../../../hooks/useEdit';
import { useServices } from '../../../hooks/useServices';
import { getArtworkResolver } from '../../../services/artworkResolver';
import { finishUndoStep } from '../../../store/editor/editQueue';
import { editText, getTypingMergeKey } from '../../../store/editor/textThunks';
import { Notice, NumberField, Row, TextField, Toggle } from '../../ui';
import { FontStrip, getFontSample } from './FontStrip';

const MAX_VISIBLE_LINE_COUNT = 3;
/** Roughly where a line wraps in the field, with and without a row of its own. */
const WRAP_LENGTHS = { ownRow: 28, sharedRow: 18 };

function MissingCharactersNotice({
  text,
  fontId,
}: {
  text: string;
  fontId: string;
}) {
  const { t } = useTranslation();
  const services = useServices();
  const { value: characters } = useAsyncResult(
    useCallback(
      () =>
        getArtworkResolver(services).findMissingCharacters({ text, fontId }),
      [services, text, fontId],
    ),
  );
  return characters?.length ? (
    <Notice
      tone="danger"
      message={t('errors.missingCharacters', {
        font: FONTS.find(({ id }) => id === fontId)?.family,
        characters: characters.join(' '),
      })}
    />
  ) : null;
}

interface TextControlsProps {
  object: TextObject;
  /** Gives the text field a row of its own. */
  isCompact: boolean;
}

export function TextControls({ object, isCompact }: TextControlsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runEdit = useEdit();
  const { id } = object;
  const { text, fontId, size_mm, multiline } = object.payload;
  const lines = text.split(/\r\n|\r|\n/);
  const selectFont = useCallback(
    (chosenId: string) => runEdit(editText(id, { fontId: chosenId })),
    [id, runEdit],
  );

  const wrapLength = isCompact ? WRAP_LENGTHS.ownRow : WRAP_LENGTHS.sharedRow;
  const lineCount = lines.reduce(
    (count, line) => count + Math.max(1, Math.ceil(line.length / wrapLength)),
    0,
  );

  const sizeFields = (
    <>
      <NumberField
        label={t('editor.text.size')}
        unit={t('common.units.mm')}
        value={size_mm}
        range={TEXT_SIZE_RANGE_MM}
        onCommit={sizeMm => runEdit(editText(id, { size_mm: sizeMm }))}
      />
      <Toggle
        layout="field"
        label={t('editor.text.multiline')}
        isOn={multiline}
        onChange={isOn => runEdit(editText(id, { multiline: isOn }))}
        style={isCompact && styles.field}
      />
    </>
  );

  return (
    <>
      <Row align="flex-start" gap={6}>
        <TextField
          // iOS cannot turn a mounted input from one line to several.
          key={String(multiline)}
          label={t('editor.text.label')}
          placeholder={t('editor.text.placeholder')}
          value={lines.join(multiline ? '\n' : ' ')}
          error={
            text.length >= MAX_TEXT_LENGTH
              ? t('editor.text.tooLong', { max: MAX_TEXT_LENGTH })
              : undefined
          }
          maxLength={MAX_TEXT_LENGTH}
          multiline={multiline}
          numberOfLines={
            multiline ? Math.min(lineCount, MAX_VISIBLE_LINE_COUNT) : 1
          }
          autoFocus={text === ''}
          autoCorrect={false}
          autoCapitalize="words"
          onChangeText={typedText =>
            runEdit(
              editText(
                id,
                { text: typedText },
                { mergeKey: getTypingMergeKey(id) },
              ),
            )
          }
          onBlur={() => dispatch(finishUndoStep())}
          style={styles.textField}
        />
        {!isCompact && sizeFields}
      </Row>
      <MissingCharactersNotice text={text} fontId={fontId} />
      <FontStrip
        sample={getFontSample(text)}
        fontId={fontId}
        onSelect={selectFont}
      />
      {isCompact && (
        <Row align="flex-start" gap={6}>
          {sizeFields}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  textField: { flex: 2.1 },
  field: { flex: 1 },
});
