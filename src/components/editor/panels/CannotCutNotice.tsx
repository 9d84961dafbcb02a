import { useTranslation } from 'react-i18next';
import { canCut } from '../../../engine/material/materialSettings';
import { useAppSelector } from '../../../hooks/store';
import { selectDisplayedMaterial } from '../../../store/editor/sceneSelectors';
import { Notice } from '../../ui';

/** Goes beside a choice of Cut. Renders nothing when the draft's material can be cut. */
export function CannotCutNotice() {
  const { t } = useTranslation();
  const preset = useAppSelector(selectDisplayedMaterial);
  return preset && !canCut(preset) ? (
    <Notice
      tone="warning"
      message={t('editor.selection.cannotCut', { material: preset.name })}
    />
  ) : null;
}
