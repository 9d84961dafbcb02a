import { useTranslation } from 'react-i18next';
import {
  OBJECT_SIZE_RANGE_MM,
  POSITION_RANGE_MM,
} from '../../../../schemas/designObject';
import { resizeBox, type Box } from '../../../engine/canvas/box';
import type { Selection } from '../../../engine/canvas/drag';
import { useEdit } from '../../../hooks/useEdit';
import { editSelectionFrame } from '../../../store/editor/selectionThunks';
import { NumberField, Row } from '../../ui';

const SIZE_RANGE_MM = { min: 0.1, max: OBJECT_SIZE_RANGE_MM.max };

interface FrameFieldsProps {
  selection: Selection;
  /** Puts the position and the size on separate rows. */
  isCompact: boolean;
}

/** X and Y are the front-left corner of the selection before its rotation. */
export function FrameFields({
  selection: { frame, canStretch },
  isCompact,
}: FrameFieldsProps) {
  const { t } = useTranslation();
  const runEdit = useEdit();
  const unit = t('common.units.mm');
  const editFrame = (edit: (current: Box) => Box) =>
    runEdit(editSelectionFrame(edit));

  const positionFields = (
    <>
      <NumberField
        label={t('editor.selection.x')}
        unit={unit}
        value={frame.centerX - frame.width / 2}
        range={POSITION_RANGE_MM}
        onCommit={x =>
          editFrame(box => ({ ...box, centerX: x + box.width / 2 }))
        }
      />
      <NumberField
        label={t('editor.selection.y')}
        unit={unit}
        value={frame.centerY - frame.height / 2}
        range={POSITION_RANGE_MM}
        onCommit={y =>
          editFrame(box => ({ ...box, centerY: y + box.height / 2 }))
        }
      />
    </>
  );
  const sizeFields = (['width', 'height'] as const).map(side => (
    <NumberField
      key={side}
      label={t(`editor.selection.${side}`)}
      unit={unit}
      value={frame[side]}
      range={SIZE_RANGE_MM}
      onCommit={sizeMm =>
        editFrame(box => resizeBox(box, side, sizeMm, canStretch))
      }
    />
  ));

  return (
    <>
      <Row align="flex-start" gap={6}>
        {positionFields}
        {!isCompact && sizeFields}
      </Row>
      {isCompact && (
        <Row align="flex-start" gap={6}>
          {sizeFields}
        </Row>
      )}
    </>
  );
}
