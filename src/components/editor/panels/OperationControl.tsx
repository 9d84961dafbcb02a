import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { OPERATIONS } from '../../../../schemas/material';
import { useEdit } from '../../../hooks/useEdit';
import {
  hasOperation,
  setSelectionOperation,
} from '../../../store/editor/selectionThunks';
import { SegmentedControl } from '../../ui';
import { CannotCutNotice } from './CannotCutNotice';

export function OperationControl({ objects }: { objects: DesignObject[] }) {
  const { t } = useTranslation();
  const runEdit = useEdit();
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
      {operations.includes('cut') && <CannotCutNotice />}
    </>
  );
}
