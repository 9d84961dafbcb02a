import { useTranslation } from 'react-i18next';
import type { DesignObject } from '../../../../schemas/designObject';
import { OPERATIONS } from '../../../../schemas/material';
import { canCut } from '../../../engine/material/materialSettings';
import { useAppSelector } from '../../../hooks/store';
import { useEdit } from '../../../hooks/useEdit';
import { selectDisplayedMaterial } from '../../../store/editor/sceneSelectors';
import {
  hasOperation,
  setSelectionOperation,
} from '../../../store/editor/selectionThunks';
import { Notice, SegmentedControl } from '../../ui';

export function OperationControl({ objects }: { objects: DesignObject[] }) {
  const { t } = useTranslation();
  const runEdit = useEdit();
  const preset = useAppSelector(selectDisplayedMaterial);
  const operations = [
    ...new Set(objects.filter(hasOperation).map(object => object.operation)),
  ];
  if (operations.length === 0) {
    return null;
  }
  return (
    <>
      <SegmentedControl
        label={t('editor.selection.operation')}
        options={OPERATIONS.map(value => ({
          value,
          label: t(`common.operations.${value}`),
        }))}
        value={operations.length === 1 ? operations[0] : null}
        onChange={operation => runEdit(setSelectionOperation(operation))}
      />
      {preset && !canCut(preset) && operations.includes('cut') && (
        <Notice
          tone="warning"
          message={t('editor.selection.cannotCut', { material: preset.name })}
        />
      )}
    </>
  );
}
