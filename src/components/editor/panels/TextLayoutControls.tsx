import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  textPayloadSchema,
  type TextObject,
} from '../../../../schemas/designObject';
import { useAppNavigation } from '../../../hooks/routes';
import { useAppDispatch } from '../../../hooks/store';
import { useEdit } from '../../../hooks/useEdit';
import { formatNumber } from '../../../localization/numbers';
import { finishUndoStep } from '../../../store/editor/editQueue';
import { editText } from '../../../store/editor/textThunks';
import { isBlankText } from '../../../store/slices/editorSlice';
import { ListRow, SegmentedControl, Slider } from '../../ui';

const SLIDER_RANGES = {
  arc_deg: { min: -360, max: 360, step: 10 },
  letterSpacing: { min: -0.2, max: 1, step: 0.02 },
  lineSpacing: { min: 0.5, max: 3, step: 0.05 },
};

type LayoutValues = Pick<
  TextObject['payload'],
  keyof typeof SLIDER_RANGES | 'align'
>;

interface LayoutFieldsProps extends LayoutValues {
  id: string;
  hasSeveralLines: boolean;
  isBlank: boolean;
}

/** Takes no text, so that typing does not re-render it. */
const LayoutFields = memo(function LayoutFieldsView({
  id,
  hasSeveralLines,
  isBlank,
  ...payload
}: LayoutFieldsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runEdit = useEdit();
  const navigation = useAppNavigation();

  function renderSlider(
    key: keyof typeof SLIDER_RANGES,
    label: string,
    formatValue: (value: number) => string,
  ) {
    const setValue = (value: number) =>
      runEdit(editText(id, { [key]: value }, { mergeKey: `${key}:${id}` }));
    return (
      <Slider
        label={label}
        value={payload[key]}
        {...SLIDER_RANGES[key]}
        formatValue={formatValue}
        onChange={setValue}
        onCommit={value => {
          setValue(value);
          dispatch(finishUndoStep());
        }}
      />
    );
  }
  const formatPercent = (value: number) =>
    t('editor.percent', { value: formatNumber(100 * value, 0) });

  return (
    <>
      <View>
        {renderSlider('arc_deg', t('editor.text.arc'), value =>
          t('editor.degrees', { value }),
        )}
        {renderSlider(
          'letterSpacing',
          t('editor.text.letterSpacing'),
          formatPercent,
        )}
        {hasSeveralLines &&
          renderSlider(
            'lineSpacing',
            t('editor.text.lineSpacing'),
            formatPercent,
          )}
      </View>
      {hasSeveralLines && (
        <SegmentedControl
          label={t('editor.text.alignment')}
          options={textPayloadSchema.shape.align.options.map(value => ({
            value,
            label: t(`editor.text.align.${value}`),
          }))}
          value={payload.align}
          onChange={align => runEdit(editText(id, { align }))}
        />
      )}
      <ListRow
        icon="people-outline"
        title={t('editor.text.nameBatch')}
        subtitle={t('editor.text.nameBatchHint')}
        isDisabled={isBlank}
        onPress={() => navigation.navigate('NameBatch', { objectId: id })}
      />
    </>
  );
});

export function TextLayoutControls({ object }: { object: TextObject }) {
  const { id, payload } = object;
  return (
    <LayoutFields
      id={id}
      hasSeveralLines={payload.multiline && /[\r\n]/.test(payload.text.trim())}
      isBlank={isBlankText(object)}
      arc_deg={payload.arc_deg}
      letterSpacing={payload.letterSpacing}
      lineSpacing={payload.lineSpacing}
      align={payload.align}
    />
  );
}
