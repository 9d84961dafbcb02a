import { useTranslation } from 'react-i18next';
import {
  clampOffsetToBed,
  translateBounds,
} from '../../engine/design/bedPlacement';
import type { Bounds } from '../../engine/geometry/types';
import { isInsideBed } from '../../engine/toolpath/checkJob';
import type { Machine } from '../../engine/toolpath/jobTypes';
import type { Failure } from '../../errors/AppError';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch } from '../../hooks/store';
import { describeFailure } from '../../localization/describeError';
import { describeSize } from '../../localization/measurements';
import { movePreviewDesign } from '../../store/preview/previewThunks';
import { Notice } from '../ui';

interface RefusalNoticeProps {
  refusal: Failure;
  inkBounds: Bounds | null;
  machine: Machine;
}

/** Why the design cannot be burnt, and the way to fix it. */
export function RefusalNotice({
  refusal,
  inkBounds,
  machine,
}: RefusalNoticeProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const backAction = {
    label: t('burn.preview.backToDesign'),
    onPress: navigation.goBack,
  };
  if (refusal.code !== 'designExceedsBed' || !inkBounds) {
    return (
      <Notice
        tone="danger"
        message={describeFailure(refusal)}
        actions={[backAction]}
      />
    );
  }

  const size = describeSize(machine.bedWidthMm, machine.bedHeightMm);
  const offset = clampOffsetToBed({ x: 0, y: 0 }, inkBounds, machine);
  const canFit = isInsideBed(translateBounds(inkBounds, offset), machine);
  const moveAction = {
    label: t('burn.preview.moveOntoBed'),
    onPress: () => dispatch(movePreviewDesign(offset)),
  };
  return (
    <Notice
      tone="danger"
      title={describeFailure(refusal)}
      message={t(
        canFit ? 'burn.preview.offBedHint' : 'burn.preview.exceedsBedHint',
        { size },
      )}
      actions={[canFit ? moveAction : backAction]}
    />
  );
}

export function WarningNotice({ warning }: { warning: Failure }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { moveXMm } = warning.details;
  return (
    <Notice
      tone="warning"
      message={describeFailure(warning)}
      actions={
        typeof moveXMm === 'number'
          ? [
              {
                label: t('burn.preview.moveIn'),
                onPress: () =>
                  dispatch(movePreviewDesign({ x: moveXMm, y: 0 })),
              },
            ]
          : []
      }
    />
  );
}
