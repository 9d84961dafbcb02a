import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { DEFAULT_MARGIN_MM, fitTargetSchema } from '../../../../schemas/design';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { describeError } from '../../../localization/describeError';
import {
  createItemForm,
  parseItemForm,
  type ItemField,
} from '../../../store/editor/itemForm';
import { fitDraft, removeItem } from '../../../store/editor/itemThunks';
import { selectBedBounds, selectItem } from '../../../store/editor/placement';
import { selectObjects } from '../../../store/slices/editorSlice';
import { Colors } from '../../../theme';
import {
  AppText,
  Notice,
  Row,
  SegmentedControl,
  Sheet,
  SheetFooter,
  TextField,
  Toggle,
} from '../../ui';
import { CommonItemStrip } from './CommonItemStrip';

const DEFAULT_ITEM_SIZE_MM = 100;

function FitForm({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { hasLargeText } = useWindowLayout();
  const item = useAppSelector(selectItem);
  const bed = useAppSelector(selectBedBounds);
  const hasObjects = useAppSelector(state => selectObjects(state).length > 0);
  const [form, setForm] = useState(() =>
    createItemForm(
      item ?? {
        shape: 'rectangle',
        w_mm: Math.min(DEFAULT_ITEM_SIZE_MM, bed.maxX),
        h_mm: Math.min(DEFAULT_ITEM_SIZE_MM, bed.maxY),
        margin_mm: DEFAULT_MARGIN_MM,
      },
    ),
  );
  const [shouldScale, setShouldScale] = useState(true);
  /** A number is out of range on its way to being typed, so this field shows no error yet. */
  const [typingField, setTypingField] = useState<ItemField | null>(null);
  const [isFitting, setIsFitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { size, errors } = parseItemForm(form, bed);

  async function submitForm() {
    setTypingField(null);
    if (!size) {
      return;
    }
    setIsFitting(true);
    try {
      await dispatch(fitDraft(size, { shouldScale }));
      onClose();
    } catch (error) {
      setErrorMessage(describeError(error));
    } finally {
      setIsFitting(false);
    }
  }

  const renderField = (field: ItemField, label: string) => (
    <TextField
      label={label}
      unit={t('common.units.mm')}
      value={form[field]}
      error={typingField === field ? undefined : errors[field]}
      keyboardType="decimal-pad"
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={text => {
        setTypingField(field);
        setForm(current => ({ ...current, [field]: text }));
      }}
      onBlur={() => setTypingField(null)}
      style={hasLargeText ? styles.ownRowField : styles.field}
    />
  );

  return (
    <>
      <AppText color={Colors.textSecondary}>
        {t(hasObjects ? 'editor.fit.message' : 'editor.fit.emptyMessage')}
      </AppText>
      <CommonItemStrip
        size={size}
        onSelect={commonItem => {
          Keyboard.dismiss();
          setForm({
            ...createItemForm({ ...commonItem, margin_mm: 0 }),
            margin: form.margin,
          });
        }}
      />
      <SegmentedControl
        label={t('editor.fit.shape')}
        options={fitTargetSchema.shape.shape.options.map(value => ({
          value,
          label: t(`editor.fit.shapes.${value}`),
        }))}
        value={form.shape}
        onChange={shape => setForm({ ...form, shape })}
      />
      <Row align="flex-start" shouldWrap>
        {renderField(
          'width',
          t(
            form.shape === 'circle'
              ? 'editor.fit.diameter'
              : 'editor.fit.width',
          ),
        )}
        {form.shape === 'rectangle' &&
          renderField('height', t('editor.fit.height'))}
        {renderField('margin', t('editor.fit.margin'))}
      </Row>
      {hasObjects && (
        <Toggle
          label={t('editor.fit.scale')}
          isOn={shouldScale}
          onChange={setShouldScale}
        />
      )}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <SheetFooter
        secondaryAction={
          item && {
            label: t('editor.fit.removeItem'),
            onPress() {
              dispatch(removeItem());
              onClose();
            },
          }
        }
        mainAction={{
          label: t(
            hasObjects && shouldScale
              ? 'editor.fit.submitDesign'
              : 'editor.fit.submitItem',
          ),
          isLoading: isFitting,
          onPress: submitForm,
        }}
      />
    </>
  );
}

export function FitSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose(): void;
}) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('editor.fit.title')}
      hasGestures
      onClose={onClose}
    >
      <FitForm onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  ownRowField: { width: '100%' },
});
