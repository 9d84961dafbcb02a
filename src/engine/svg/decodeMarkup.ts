import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { AppError } from '../../errors/AppError';
import { MAX_EXPANDED_LENGTH, MAX_NESTING_DEPTH } from './limits';
import type { AddNotice } from './types';

const DECLARATION_BYTE_COUNT = 100;
const SINGLE_BYTE_ENCODING = /encoding=["'](iso-8859-\d+|windows-125\d)["']/i;
const ENTITY_DECLARATION =
  /<!ENTITY\s+([\w.:-]+)\s+(?:"([^"]*)"|'([^']*)'|SYSTEM|PUBLIC)/g;
const ENTITY_REFERENCE = /&([\w.:-]+);/g;

/** A byte order mark overrides the result. */
function detectEncoding(bytes: Uint8Array): string {
  if (bytes[0] === 0 || bytes[1] === 0) {
    return bytes[0] === 0 ? 'utf-16be' : 'utf-16le';
  }
  const declaration = legacyHookDecode(
    bytes.subarray(0, DECLARATION_BYTE_COUNT),
  );
  return SINGLE_BYTE_ENCODING.exec(declaration)?.[1] ?? 'utf-8';
}

/** Illustrator keeps namespaces and styles in DOCTYPE entities, which xmldom does not expand. */
function expandEntities(markup: string, addNotice: AddNotice): string {
  const subsetStart = markup.indexOf('<!ENTITY');
  const subsetLength =
    subsetStart < 0 ? -1 : markup.slice(subsetStart).search(/>\s*\]\s*>/);
  if (subsetLength < 0) {
    return markup;
  }
  const bodyStart = subsetStart + subsetLength;
  const values = new Map<string, string>();
  const subset = markup.slice(subsetStart, bodyStart);
  for (const match of subset.matchAll(ENTITY_DECLARATION)) {
    const value: string | undefined = match[2] ?? match[3];
    if (value === undefined) {
      addNotice('externalReference');
    }
    values.set(match[1], value ?? '');
  }

  const expandedValues = new Map<string, string>();
  let expandedLength = markup.length;
  function expandText(text: string, depth: number): string {
    if (depth > MAX_NESTING_DEPTH) {
      throw new AppError('svgReferenceCycle');
    }
    return text.replace(ENTITY_REFERENCE, (reference, name: string) => {
      const value = values.get(name);
      if (value === undefined) {
        return reference;
      }
      const expanded = expandedValues.get(name) ?? expandText(value, depth + 1);
      expandedValues.set(name, expanded);
      expandedLength += expanded.length;
      if (expandedLength > MAX_EXPANDED_LENGTH) {
        throw new AppError('svgTooComplex', { expandedLength });
      }
      return expanded;
    });
  }
  return markup.slice(0, bodyStart) + expandText(markup.slice(bodyStart), 0);
}

/** Returns the file as text, with its own entities expanded. External ones are never loaded. */
export function decodeMarkup(bytes: Uint8Array, addNotice: AddNotice): string {
  const markup = legacyHookDecode(bytes, detectEncoding(bytes)).trimStart();
  return expandEntities(markup, addNotice);
}

/** True for a file that starts like XML, whatever its name. */
export function isMarkup(bytes: Uint8Array): boolean {
  const start = bytes.subarray(0, DECLARATION_BYTE_COUNT);
  return legacyHookDecode(start, detectEncoding(start))
    .trimStart()
    .startsWith('<');
}
