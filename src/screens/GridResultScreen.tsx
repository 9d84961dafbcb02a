import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OperationSettings } from '../../schemas/material';
import { GridCellPicker } from '../components/materials/GridCellPicker';
import { OperationFields } from '../components/materials/OperationFields';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  Screen,
  ScreenHeader,
  TextField,
  useNameField,
} from '../components/ui';
import { useAppNavigation } from '../hooks/routes';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { saveGridCell } from '../store/materials/testPieceThunks';
import {
  clearBurntGrid,
  selectBurntGrid,
  type BurntGrid,
} from '../store/slices/testGridSlice';
import { Colors } from '../theme';

function CellChoice({
  grid,
  onSaved,
}: {
  grid: BurntGrid;
  onSaved(name: string): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [settings, setSettings] = useState<OperationSettings | null>(null);
  const { fieldProps, submitName } = useNameField(
    t('materials.result.defaultName', {
      material: t(`materials.names.${grid.baseMaterialId}`),
    }),
  );

  function savePreset(name: string) {
    if (settings) {
      dispatch(saveGridCell(grid, settings, name));
      onSaved(name);
    }
  }

  function discardGrid() {
    dispatch(clearBurntGrid());
    navigation.popTo('Home');
  }

  return (
    <Screen
      header={<ScreenHeader title={t('materials.result.title')} />}
      footer={
        <Button
          icon="bookmark"
          label={t('materials.result.save')}
          isDisabled={!settings}
          onPress={() => submitName(savePreset)}
        />
      }
    >
      <AppText color={Colors.textSecondary} align="center">
        {t('materials.result.message')}
      </AppText>
      <GridCellPicker
        grid={grid}
        selectedSettings={settings}
        onSelect={setSettings}
      />
      {settings ? (
        <Card>
          <OperationFields
            operation="engrave"
            settings={settings}
            onChange={setSettings}
          />
          <TextField {...fieldProps} selectTextOnFocus />
        </Card>
      ) : (
        <Button
          variant="text"
          size="small"
          label={t('materials.result.none')}
          onPress={discardGrid}
        />
      )}
    </Screen>
  );
}

export function GridResultScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const grid = useAppSelector(selectBurntGrid);
  const [savedName, setSavedName] = useState<string | null>(null);

  if (savedName === null) {
    return grid && <CellChoice grid={grid} onSaved={setSavedName} />;
  }
  return (
    <Screen
      isCentered
      footer={
        <Button
          label={t('common.done')}
          onPress={() => navigation.popTo('Home')}
        />
      }
    >
      <EmptyState
        title={t('materials.result.savedTitle', { name: savedName })}
        message={t('materials.result.savedMessage')}
        mascotSize={132}
      />
    </Screen>
  );
}
