import { AppError } from '../../errors/AppError';
import type { TimeSlicer } from '../task';
import { MAX_ELEMENT_COUNT, MAX_NESTING_DEPTH } from './limits';

/** A part of the file, completed to a document of its own. */
export interface MarkupChunk {
  markup: string;
  /** The start tags at its beginning that repeat those which the previous chunk left open. */
  reopenedCount: number;
}

/**
 * So short that a chunk's tree is collected in the young generation. Larger trees fragment the old
 * one, which makes Hermes's allocation time quadratic in a file of very many elements.
 */
export const MIN_CHUNK_LENGTH = 2000;

/**
 * Matches a comment, a CDATA section, a processing instruction, a DTD declaration or, with a capture
 * of its leading slash, a tag. As in xmldom, a quote starts a value only after `=`.
 */
const MARKUP_TOKEN =
  /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)|<\?[^]*?(?:\?>|$)|<![A-Z](?:[^<>"']+|"[^"]*"|'[^']*')*|<(\/?)[^!?<>"'/][^<>=]*(?:=\s*(?:"[^"<]*"|'[^'<]*'|(?![\s"']))[^<>=]*)*>/g;

function createEndTags(startTags: string[]): string {
  return startTags
    .map(tag => `</${tag.slice(1, tag.search(/[\s>]/))}>`)
    .reverse()
    .join('');
}

/**
 * Splits `markup` between tags, because xmldom cannot be interrupted and its tree of a whole file
 * would take hundreds of megabytes. Refuses a file past the limits; xmldom finds any other fault.
 */
export async function splitMarkup(
  markup: string,
  slicer: TimeSlicer,
): Promise<MarkupChunk[]> {
  const chunks: MarkupChunk[] = [];
  const openTags: string[] = [];
  let elementCount = 0;
  let start = 0;
  let prefix = '';
  let reopenedCount = 0;
  for (const { 0: token, 1: slash, index } of markup.matchAll(MARKUP_TOKEN)) {
    if (slash === '/') {
      openTags.pop();
    } else if (slash === '') {
      elementCount++;
      if (!token.slice(0, -1).trimEnd().endsWith('/')) {
        openTags.push(token);
      }
    }
    if (openTags.length > MAX_NESTING_DEPTH) {
      throw new AppError('svgTooDeep', { maxDepth: MAX_NESTING_DEPTH });
    }
    if (elementCount > MAX_ELEMENT_COUNT) {
      throw new AppError('svgTooComplex', { elementCount });
    }

    const end = index + token.length;
    // A chunk also outgrows its prefix, so that repeating long start tags keeps the time linear.
    const isFull = end - start > Math.max(MIN_CHUNK_LENGTH, prefix.length);
    if (isFull && openTags.length > 0) {
      const content = markup.slice(start, end) + createEndTags(openTags);
      chunks.push({ markup: prefix + content, reopenedCount });
      start = end;
      prefix = openTags.join('');
      reopenedCount = openTags.length;
      if (slicer.isDue()) {
        await slicer.yieldToUi();
      }
    }
  }
  return [...chunks, { markup: prefix + markup.slice(start), reopenedCount }];
}
