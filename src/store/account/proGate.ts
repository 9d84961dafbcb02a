import type { Design } from '../../../schemas/design';
import type { DesignObject } from '../../../schemas/designObject';
import { AppError } from '../../errors/AppError';
import { recordClock, selectProAccess } from '../slices/accountSlice';
import type { AppThunk } from '../types';
import type { ProAccess } from './entitlementCache';

/** Photos and drawings need Pro whatever their stored `requiresPro` flag says. */
function isProObject(object: DesignObject): boolean {
  return (
    object.requiresPro ||
    object.kind === 'image' ||
    (object.kind === 'path' && object.payload.type === 'drawing')
  );
}

export function hasProObjects(design: Pick<Design, 'objects'>): boolean {
  return design.objects.some(isProObject);
}

/** Reads the clock first, so the result does not depend on the last periodic reading. */
export function checkProAccess(): AppThunk<ProAccess> {
  return (dispatch, getState) => {
    dispatch(recordClock(Date.now()));
    return selectProAccess(getState());
  };
}

/** Throws `proRequired` or `proUnverified` unless the user has Pro. */
export function assertPro(): AppThunk {
  return dispatch => {
    const access = dispatch(checkProAccess());
    if (access !== 'granted') {
      throw new AppError(
        access === 'required' ? 'proRequired' : 'proUnverified',
      );
    }
  };
}

/** The gate that every burn passes before a job is built or sent. */
export function assertDesignBurnable(
  design: Pick<Design, 'objects'>,
): AppThunk {
  return dispatch => {
    if (hasProObjects(design)) {
      dispatch(assertPro());
    }
  };
}
