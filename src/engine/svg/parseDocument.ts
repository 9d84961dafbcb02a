import {
  DOMParser,
  NAMESPACE,
  onErrorStopParsing,
  type Element,
} from '@xmldom/xmldom';
import { AppError } from '../../errors/AppError';
import type { TimeSlicer } from '../task';
import { MAX_ELEMENT_COUNT, MAX_NESTING_DEPTH } from './limits';
import type { SvgDocument, SvgElement } from './types';

const XLINK_NAMESPACE = 'http://www.w3.org/1999/xlink';
const HEADER_LENGTH = 2000;

/** Matches a comment, a CDATA section or, with a capture of its leading slash, a tag. */
const MARKUP_TOKEN =
  /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)|<(\/?)[^!?<>"'/][^<>"']*(?:(?:"[^"<]*"|'[^'<]*')[^<>"']*)*>/g;

/** xmldom cannot be interrupted, so the limits are checked before it starts. */
function assertWithinLimits(markup: string): void {
  let depth = 0;
  let elementCount = 0;
  for (const [tag, slash] of markup.matchAll(MARKUP_TOKEN)) {
    if (slash === '/') {
      depth--;
    } else if (slash === '') {
      depth += tag.endsWith('/>') ? 0 : 1;
      elementCount++;
    }
    if (depth > MAX_NESTING_DEPTH) {
      throw new AppError('svgTooDeep', { maxDepth: MAX_NESTING_DEPTH });
    }
    if (elementCount > MAX_ELEMENT_COUNT) {
      throw new AppError('svgTooComplex', { elementCount });
    }
  }
}

function createElement(source: Element, parent: SvgElement | null): SvgElement {
  const attributes: SvgElement['attributes'] = Object.create(null);
  for (let index = 0; index < source.attributes.length; index++) {
    const { name, localName, namespaceURI, value } = source.attributes[index];
    if (namespaceURI === XLINK_NAMESPACE && localName === 'href') {
      attributes.href ??= value;
    } else {
      attributes[name] = value;
    }
  }
  const isSvg = source.namespaceURI === NAMESPACE.SVG;
  return {
    name: isSvg ? String(source.localName) : `foreign:${source.localName}`,
    attributes,
    declarations: {},
    parent,
    children: [],
    nodes: [],
  };
}

/** Throws for malformed or truncated XML, and when the root is no `svg` element. */
export async function parseDocument(
  markup: string,
  slicer: TimeSlicer,
): Promise<SvgDocument> {
  assertWithinLimits(markup);
  const rootSource = new DOMParser({
    locator: false,
    onError: onErrorStopParsing,
    xmlns: { xlink: XLINK_NAMESPACE },
  }).parseFromString(markup, 'image/svg+xml').documentElement;
  const root = rootSource && createElement(rootSource, null);
  if (!rootSource || root?.name !== 'svg') {
    throw new AppError('svgUnreadable');
  }

  const elements: SvgElement[] = [];
  const elementsById = new Map<string, SvgElement>();
  const pending = [{ element: root, source: rootSource }];
  for (let entry = pending.pop(); entry; entry = pending.pop()) {
    const { element, source } = entry;
    const { id } = element.attributes;
    elements.push(element);
    if (id !== undefined && !elementsById.has(id)) {
      elementsById.set(id, element);
    }
    // Last to first, so that the stack returns the children in document order.
    for (let node = source.lastChild; node; node = node.previousSibling) {
      if (node.nodeType === node.ELEMENT_NODE) {
        const child = createElement(node as Element, element);
        element.children.push(child);
        element.nodes.push(child);
        pending.push({ element: child, source: node as Element });
      } else if (
        node.nodeType === node.TEXT_NODE ||
        node.nodeType === node.CDATA_SECTION_NODE
      ) {
        element.nodes.push(node.nodeValue ?? '');
      }
    }
    element.children.reverse();
    element.nodes.reverse();
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
  }
  const header = markup.slice(0, HEADER_LENGTH);
  return { root, elements, elementsById, header };
}

export function getTextContent(node: SvgElement | string): string {
  return typeof node === 'string'
    ? node
    : node.nodes.map(getTextContent).join('');
}
