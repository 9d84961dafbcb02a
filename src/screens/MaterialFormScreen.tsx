import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH, type MaterialPreset } from '../../schemas/material';
import { useDiscardGuard } from '../components/app/useDiscardGuard';
import { PresetFields } from '../components/materials/PresetFields';
import {
  Button,
  Dialog,
  IconButton,
  Screen,
  ScreenHeader,
  TextField,
  useNameField,
} from '../components/ui';
import type { ScreenProps } from '../hooks/routes';
import { useAppDispatch, useAppStore } from '../hooks/store';
import {
  deleteCustomPreset,
  saveCustomPreset,
  selectCurrentMaterial,
  selectMaterialById,
} from '../store/slices/materialsSlice';
import { Colors } from '../theme';

function MaterialForm({
  initialPreset,
  isNew,
}: {
  initialPreset: MaterialPreset;
  isNew: boolean;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [preset, setPreset] = useState(initialPreset);
  const [isDeleting, setIsDeleting] = useState(false);
  const { fieldProps, submitName } = useNameField(initialPreset.name);
  const { leaveScreen, discardDialog } = useDiscardGuard(
    preset !== initialPreset || fieldProps.value !== initialPreset.name,
  );

  function savePreset(name: string) {
    dispatch(saveCustomPreset({ ...preset, name }));
    leaveScreen();
  }

  function deletePreset() {
    setIsDeleting(false);
    dispatch(deleteCustomPreset(preset.id));
    leaveScreen();
  }

  const deleteButton = (
    <IconButton
      icon="trash-outline"
      color={Colors.danger}
      label={t('materials.form.delete')}
      onPress={() => setIsDeleting(true)}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(isNew ? 'materials.new' : 'materials.edit')}
          trailing={!isNew && deleteButton}
        />
      }
      footer={
        <Button
          icon="bookmark"
          label={t('materials.form.save')}
          onPress={() => submitName(savePreset)}
        />
      }
    >
      <TextField
        {...fieldProps}
        isOnBackground
        autoFocus={initialPreset.name === ''}
      />
      <PresetFields preset={preset} onChange={setPreset} />
      <Dialog
        isOpen={isDeleting}
        icon="trash-outline"
        title={t('materials.form.deleteTitle', { name: initialPreset.name })}
        message={t('materials.form.deleteMessage')}
        actions={[
          {
            label: t('common.delete'),
            variant: 'danger',
            onPress: deletePreset,
          },
        ]}
        onClose={() => setIsDeleting(false)}
      />
      {discardDialog}
    </Screen>
  );
}

export function MaterialFormScreen({ route }: ScreenProps<'MaterialForm'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { presetId, sourceId } = route.params ?? {};
  const [initialPreset] = useState(() => {
    const state = store.getState();
    if (presetId) {
      return selectMaterialById(state, presetId);
    }
    const source = sourceId
      ? selectMaterialById(state, sourceId)
      : selectCurrentMaterial(state);
    const name = sourceId
      ? t('materials.copyName', { name: source?.name }).slice(
          0,
          MAX_NAME_LENGTH,
        )
      : '';
    return source && { ...source, id: nanoid(), name };
  });
  return (
    initialPreset && (
      <MaterialForm initialPreset={initialPreset} isNew={!presetId} />
    )
  );
}
