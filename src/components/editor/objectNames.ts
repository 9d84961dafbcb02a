import type { DesignObject } from '../../../schemas/designObject';
import { i18n } from '../../localization/i18n';
import { getArtName } from '../../localization/searchArt';
import { deriveDesignName } from '../../store/editor/designName';
import { isBlankText } from '../../store/slices/editorSlice';

export function describeObjectKind(object: DesignObject): string {
  if (object.kind === 'shape') {
    return i18n.t(`editor.shape.types.${object.payload.type}`);
  }
  return i18n.t(
    `editor.kinds.${
      object.kind === 'path' ? object.payload.type : object.kind
    }`,
  );
}

export function describeObject(object: DesignObject): string {
  if (object.kind === 'text' && !isBlankText(object)) {
    return deriveDesignName([object]);
  }
  return object.kind === 'art'
    ? getArtName(object.payload.artId)
    : describeObjectKind(object);
}
