import { useTranslation } from 'react-i18next';
import type { BaseMaterialId } from '../../../schemas/material';
import { BASE_MATERIALS } from '../../catalog/materials';
import { Notice } from '../ui';

export function HazardNotice({
  baseMaterialId,
}: {
  baseMaterialId: BaseMaterialId;
}) {
  const { t } = useTranslation();
  const { hazard } = BASE_MATERIALS[baseMaterialId];
  return hazard ? (
    <Notice tone="warning" message={t(`materials.hazards.${hazard}`)} />
  ) : null;
}
