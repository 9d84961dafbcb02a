import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LaserModel } from '../../../schemas/laserProfile';
import { LASER_MODEL_SPECS } from '../../catalog/laserModels';
import { describeSize } from '../../localization/measurements';
import { Button, Card, ListRow, Sheet } from '../ui';
import { LaserIllustration } from './LaserIllustration';
import { ModelList } from './ModelList';
import {
  BedFields,
  PowerField,
  type ProfileFieldsProps,
} from './profileFields';

interface ModelCardProps extends ProfileFieldsProps {
  onChangeModel(model: LaserModel): void;
}

export function ModelCard({
  profile,
  onChange,
  onChangeModel,
}: ModelCardProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const spec = LASER_MODEL_SPECS[profile.model];
  return (
    <Card>
      <ListRow
        title={spec.name}
        subtitle={t('laser.setup.modelSummary', {
          power: profile.power_w,
          size: describeSize(profile.bedW_mm, profile.bedH_mm),
        })}
        leading={<LaserIllustration model={profile.model} size={54} />}
        trailing={
          <Button
            variant="text"
            size="small"
            label={t('common.change')}
            accessibilityLabel={t('laser.setup.changeModel')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {spec.power_w === null && (
        <PowerField
          power={profile.power_w}
          onChange={power_w => onChange({ power_w })}
        />
      )}
      {profile.model === 'GENERIC' && (
        <BedFields profile={profile} onChange={onChange} />
      )}
      <Sheet
        isOpen={isSheetOpen}
        title={t('laser.setup.model')}
        onClose={() => setIsSheetOpen(false)}
      >
        <ModelList
          selectedModel={profile.model}
          onSelect={model => {
            setIsSheetOpen(false);
            if (model !== profile.model) {
              onChangeModel(model);
            }
          }}
        />
      </Sheet>
    </Card>
  );
}
