import { MAX_NAME_LENGTH } from '../../../schemas/material';
import { i18n } from '../../localization/i18n';

type CopyKind = 'copy' | 'conflict' | 'recovered' | 'unsaved';

/** Shortens `name` by whole characters where the suffix would not fit. */
export function createCopyName(name: string, kind: CopyKind): string {
  const suffix = ` ${i18n.t(`designs.suffixes.${kind}`)}`;
  const characters = [...name];
  while (characters.join('').length + suffix.length > MAX_NAME_LENGTH) {
    characters.pop();
  }
  return characters.join('').trimEnd() + suffix;
}
