import { useTranslation } from 'react-i18next';
import type { ShapeObject } from '../../../../schemas/designObject';
import type { ShapePayload } from '../../../engine/shapes/shapeOutline';
import { useEdit } from '../../../hooks/useEdit';
import { updateObject } from '../../../store/editor/draftThunks';
import { calculateDefaultBorderMm } from '../../../store/editor/insertThunks';
import { NumberField, Row, SegmentedControl } from '../../ui';

const MIN_BORDER_MM = 0.1;
const POINT_COUNT_RANGE = { min: 3, max: 24, isInteger: true };

interface ShapeStyleControlProps {
  isBorder: boolean;
  onChange(isBorder: boolean): void;
}

export function ShapeStyleControl({
  isBorder,
  onChange,
}: ShapeStyleControlProps) {
  const { t } = useTranslation();
  const value = isBorder ? 'border' : 'solid';
  return (
    <SegmentedControl
      label={t('editor.shape.style')}
      options={[
        { value: 'solid', label: t('editor.shape.solid') },
        { value: 'border', label: t('editor.shape.border') },
      ]}
      value={value}
      onChange={style => style !== value && onChange(style === 'border')}
    />
  );
}

/** A line has no options: its thickness is its height. */
export function ShapeControls({ object }: { object: ShapeObject }) {
  const { t } = useTranslation();
  const runEdit = useEdit();
  const { type, border_mm, cornerRadius_mm, pointCount } = object.payload;
  const shorterSideMm = Math.min(object.w_mm, object.h_mm);
  const hasBorder = border_mm > 0;
  const hasPoints = type === 'polygon' || type === 'star';
  if (type === 'line' || type === 'toneRamp') {
    return null;
  }

  function editShape(changes: Partial<ShapePayload>) {
    runEdit(
      updateObject({ ...object, payload: { ...object.payload, ...changes } }),
    );
  }

  return (
    <>
      {type !== 'ring' && (
        <ShapeStyleControl
          isBorder={hasBorder}
          onChange={isBorder =>
            editShape({
              border_mm: isBorder ? calculateDefaultBorderMm(shorterSideMm) : 0,
            })
          }
        />
      )}
      {(hasBorder || hasPoints || type === 'rectangle') && (
        <Row align="flex-start" gap={6}>
          {hasBorder && (
            <NumberField
              label={t('editor.shape.thickness')}
              unit={t('common.units.mm')}
              value={border_mm}
              range={{
                min: MIN_BORDER_MM,
                max: Math.max(MIN_BORDER_MM, shorterSideMm / 2),
              }}
              onCommit={value => editShape({ border_mm: value })}
            />
          )}
          {type === 'rectangle' && (
            <NumberField
              label={t('editor.shape.cornerRadius')}
              unit={t('common.units.mm')}
              value={cornerRadius_mm}
              range={{ min: 0, max: shorterSideMm / 2 }}
              onCommit={value => editShape({ cornerRadius_mm: value })}
            />
          )}
          {hasPoints && (
            <NumberField
              label={t(
                type === 'star' ? 'editor.shape.points' : 'editor.shape.sides',
              )}
              value={pointCount}
              range={POINT_COUNT_RANGE}
              onCommit={value => editShape({ pointCount: value })}
            />
          )}
        </Row>
      )}
    </>
  );
}
