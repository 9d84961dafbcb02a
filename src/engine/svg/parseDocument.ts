import {
  DOMParser,
  NAMESPACE,
  onErrorStopParsing,
  type Element,
} from '@xmldom/xmldom';
import { AppError } from '../../errors/AppError';
import type { TimeSlicer } from '../task';
import { splitMarkup } from './splitMarkup';
import type { SvgDocument, SvgElement } from './types';

const XLINK_NAMESPACE = 'http://www.w3.org/1999/xlink';
const HEADER_LENGTH = 2000;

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

function parseRoot(markup: string): Element | null {
  return new DOMParser({
    locator: false,
    onError: onErrorStopParsing,
    xmlns: { xlink: XLINK_NAMESPACE },
  }).parseFromString(markup, 'image/svg+xml').documentElement;
}

/** Throws for malformed or truncated XML, and when the root is no `svg` element. */
export async function parseDocument(
  markup: string,
  slicer: TimeSlicer,
): Promise<SvgDocument> {
  const elements: SvgElement[] = [];
  const elementsById = new Map<string, SvgElement>();

  function addElement(source: Element, parent: SvgElement | null): SvgElement {
    const element = createElement(source, parent);
    const { id } = element.attributes;
    elements.push(element);
    if (id !== undefined && !elementsById.has(id)) {
      elementsById.set(id, element);
    }
    parent?.children.push(element);
    parent?.nodes.push(element);
    return element;
  }

  /** Down to `reopenedDepth` levels, the first child of `source` continues the last of `element`. */
  function appendNodes(
    source: Element,
    element: SvgElement,
    reopenedDepth: number,
  ): void {
    const { children, nodes } = element;
    for (let node = source.firstChild; node; node = node.nextSibling) {
      if (reopenedDepth > 0 && node === source.firstChild) {
        appendNodes(
          node as Element,
          children[children.length - 1],
          reopenedDepth - 1,
        );
      } else if (node.nodeType === node.ELEMENT_NODE) {
        appendNodes(node as Element, addElement(node as Element, element), 0);
      } else if (
        node.nodeType === node.TEXT_NODE ||
        node.nodeType === node.CDATA_SECTION_NODE
      ) {
        nodes.push(node.nodeValue ?? '');
      }
    }
  }

  const chunks = await splitMarkup(markup, slicer);
  for (const [index, chunk] of chunks.entries()) {
    const source = parseRoot(chunk.markup);
    const root = source && (elements[0] ?? addElement(source, null));
    if (!source || root?.name !== 'svg') {
      throw new AppError('svgUnreadable');
    }
    appendNodes(source, root, chunk.reopenedCount - 1);
    if (slicer.isDue()) {
      await slicer.yieldToUi(index / chunks.length);
    }
  }
  const header = markup.slice(0, HEADER_LENGTH);
  return { root: elements[0], elements, elementsById, header };
}

export function getTextContent(node: SvgElement | string): string {
  return typeof node === 'string'
    ? node
    : node.nodes.map(getTextContent).join('');
}
