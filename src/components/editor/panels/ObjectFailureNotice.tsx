import type { DesignObject } from '../../../../schemas/designObject';
import { useAppSelector } from '../../../hooks/store';
import { describeFailure } from '../../../localization/describeError';
import { selectDisplayedMaterial } from '../../../store/editor/sceneSelectors';
import { getMaterialLook } from '../../../theme/materialLooks';
import { Notice } from '../../ui';
import { useObjectLayers } from '../canvas/useObjectLayers';

/** Says why the canvas shows a red box in place of the object, such as a missing file. */
export function ObjectFailureNotice({ object }: { object: DesignObject }) {
  const look = getMaterialLook(useAppSelector(selectDisplayedMaterial));
  const { failure } = useObjectLayers(object, look.isDark);
  return failure && <Notice tone="danger" message={describeFailure(failure)} />;
}
