import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/store';
import { useEdit } from '../../../hooks/useEdit';
import { addArt, addShape } from '../../../store/editor/insertThunks';
import { setDraftMaterial } from '../../../store/editor/itemThunks';
import { selectDraftMaterial } from '../../../store/editor/sceneSelectors';
import type { AppThunk } from '../../../store/types';
import { ArtSheet } from '../../art/ArtSheet';
import { MaterialSheet } from '../../materials/MaterialSheet';
import { PhotoSourceSheet } from '../../photo/PhotoSourceSheet';
import type { EditorSheetName } from '../useEditorActions';
import { FitSheet } from './FitSheet';
import { LayersSheet } from './LayersSheet';
import { ShapeSheet } from './ShapeSheet';

interface EditorSheetsProps {
  sheetName: EditorSheetName | null;
  onClose(): void;
}

export function EditorSheets({ sheetName, onClose }: EditorSheetsProps) {
  const { t } = useTranslation();
  const runEdit = useEdit();
  const preset = useAppSelector(selectDraftMaterial);

  function closeWithEdit(edit: AppThunk<void | Promise<void>>) {
    onClose();
    runEdit(edit);
  }

  return (
    <>
      <MaterialSheet
        isOpen={sheetName === 'material'}
        selectedId={preset?.id ?? null}
        message={preset ? undefined : t('editor.chips.materialMissing')}
        onSelect={chosenPreset => closeWithEdit(setDraftMaterial(chosenPreset))}
        onClose={onClose}
      />
      <FitSheet isOpen={sheetName === 'fit'} onClose={onClose} />
      <LayersSheet isOpen={sheetName === 'layers'} onClose={onClose} />
      <ShapeSheet
        isOpen={sheetName === 'shape'}
        onSelect={(type, isBorder) => closeWithEdit(addShape(type, isBorder))}
        onClose={onClose}
      />
      <ArtSheet
        isOpen={sheetName === 'art'}
        onSelect={artId => closeWithEdit(addArt(artId))}
        onClose={onClose}
      />
      <PhotoSourceSheet isOpen={sheetName === 'photo'} onClose={onClose} />
    </>
  );
}
