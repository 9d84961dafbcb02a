import type { Design } from '../../../schemas/design';
import type { DesignObject } from '../../../schemas/designObject';
import { MAX_NAME_LENGTH } from '../../../schemas/material';
import { i18n } from '../../localization/i18n';

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns the first text among `objects` on one line, or the default name when there is none. */
export function deriveDesignName(objects: DesignObject[]): string {
  const firstText = objects
    .map(object => (object.kind === 'text' ? object.payload.text.trim() : ''))
    .find(text => text !== '');
  return firstText
    ? firstText
        .replace(/\s+/g, ' ')
        .slice(0, MAX_NAME_LENGTH)
        .replace(TRAILING_HIGH_SURROGATE, '')
        .trim()
    : i18n.t('editor.defaultName');
}

/** The name follows the first text until the user gives the design another one. */
export function withDerivedName(previous: Design, next: Design): Design {
  const isUnnamed =
    next.name === previous.name &&
    previous.name === deriveDesignName(previous.objects);
  return isUnnamed ? { ...next, name: deriveDesignName(next.objects) } : next;
}
