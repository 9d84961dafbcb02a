import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { OPERATIONS } from '../../../../schemas/material';
import { useAppSelector } from '../../../hooks/store';
import { useEdit } from '../../../hooks/useEdit';
import {
  hasOperation,
  setSelectionOperation,
} from '../../../store/editor/selectionThunks';
import { selectSelectedObjects } from '../../../store/slices/editorSlice';
import type { RootState } from '../../../store/types';
import { SegmentedControl } from '../../ui';
import { CannotCutNotice } from './CannotCutNotice';

function selectOperations(state: RootState) {
  const objects = selectSelectedObjects(state).filter(hasOperation);
  return [...new Set(objects.map(object => object.operation))];
}

export const OperationControl = memo(function OperationControlView() {
  const { t } = useTranslation();
  const runEdit = useEdit();
  const operations = useAppSelector(selectOperations, shallowEqual);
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
      {operations.includes('cut') && <CannotCutNotice />}
    </>
  );
});
