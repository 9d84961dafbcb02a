import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImageObject } from '../../../schemas/designObject';
import { useAppDispatch } from '../../hooks/store';
import { editImage, updateImagePayload } from '../../store/photo/editImage';
import { endUndoStep } from '../../store/slices/editorSlice';
import { Slider } from '../ui';
import { InvertControl } from './InvertControl';

const ADJUSTMENTS = ['brightness', 'contrast'] as const;

interface PhotoAdjustmentsProps {
  object: ImageObject;
  isDarkMaterial: boolean;
}

function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}

export function PhotoAdjustments({
  object,
  isDarkMaterial,
}: PhotoAdjustmentsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function setAdjustment(name: (typeof ADJUSTMENTS)[number], value: number) {
    const mergeKey = `${name} ${object.id}`;
    dispatch(updateImagePayload(object.id, { [name]: value }, { mergeKey }));
  }

  return (
    <View>
      {ADJUSTMENTS.map(name => (
        <Slider
          key={name}
          label={t(`photo.${name}`)}
          value={object.payload[name]}
          min={-100}
          max={100}
          step={2}
          formatValue={formatSigned}
          onChange={value => setAdjustment(name, value)}
          onCommit={value => {
            setAdjustment(name, value);
            dispatch(endUndoStep());
          }}
        />
      ))}
      <InvertControl
        value={object.invert}
        isDarkMaterial={isDarkMaterial}
        onChange={invert =>
          dispatch(editImage(object.id, image => ({ ...image, invert })))
        }
      />
    </View>
  );
}
