import { compile, type Options } from 'css-select';
import type { CssNode, List, Selector } from 'css-tree';
import parseCss from 'css-tree/parser';
import { getTextContent } from './parseDocument';
import type { AddNotice, SvgElement } from './types';

export interface Declaration {
  property: string;
  value: string;
  isImportant: boolean;
}

export interface StyleRule {
  /** The id, class or name that a matching element must have, as `#id`, `.class` or `name`; else `*`. */
  subjectKey: string;
  matches(element: SvgElement): boolean;
  /** Rules apply in ascending order: by specificity, then by position. */
  priority: number;
  declarations: Declaration[];
}

const SPECIFICITIES: Partial<Record<CssNode['type'], number>> = {
  IdSelector: 10000,
  ClassSelector: 100,
  AttributeSelector: 100,
  PseudoClassSelector: 100,
  TypeSelector: 1,
};
const MAX_RULE_COUNT = 1e7;
const APPLICABLE_MEDIA = /^\s*(all|screen)\s*$/i;

const SELECT_OPTIONS: Options<SvgElement, SvgElement> = {
  xmlMode: true,
  adapter: {
    isTag: (node): node is SvgElement => node !== null,
    getAttributeValue: (element, name) => element.attributes[name],
    hasAttrib: (element, name) => name in element.attributes,
    getChildren: element => element.children,
    getName: element => element.name,
    getParent: element => element.parent,
    getSiblings: element => element.parent?.children ?? [element],
    getText: getTextContent,
    removeSubsets: elements => elements,
  },
};

function listDeclarations(nodes: List<CssNode>): Declaration[] {
  return nodes.toArray().flatMap(node =>
    node.type === 'Declaration' && node.value.type === 'Raw'
      ? {
          property: node.property.toLowerCase(),
          value: node.value.value.replace(/\/\*[^]*?(\*\/|$)/g, '').trim(),
          isImportant: Boolean(node.important),
        }
      : [],
  );
}

export function parseStyleAttribute(style: string): Declaration[] {
  const list = parseCss(style, {
    context: 'declarationList',
    parseValue: false,
  });
  return list.type === 'DeclarationList' ? listDeclarations(list.children) : [];
}

function getSubjectKey(selector: Selector): string {
  let key = '*';
  for (const part of selector.children) {
    if (part.type === 'Combinator') {
      key = '*';
    } else if (part.type === 'IdSelector') {
      key = `#${part.name}`;
    } else if (part.type === 'ClassSelector') {
      key = `.${part.name}`;
    } else if (part.type === 'TypeSelector') {
      key = part.name;
    }
  }
  return key.includes('\\') ? '*' : key;
}

function calculateSpecificity(selector: Selector): number {
  return selector.children
    .toArray()
    .filter(part => !(part.type === 'TypeSelector' && part.name === '*'))
    .reduce((sum, part) => sum + (SPECIFICITIES[part.type] ?? 0), 0);
}

function compileSelector(text: string): StyleRule['matches'] {
  try {
    return compile(text, SELECT_OPTIONS);
  } catch {
    // A browser also ignores a selector that it does not know.
    return () => false;
  }
}

export function parseStylesheet(
  css: string,
  addNotice: AddNotice,
): StyleRule[] {
  const rules: StyleRule[] = [];
  function addRules(node: CssNode): void {
    if (node.type === 'StyleSheet' || node.type === 'Block') {
      node.children.forEach(addRules);
    } else if (node.type === 'Atrule') {
      const condition = node.prelude?.type === 'Raw' ? node.prelude.value : '';
      if (node.name === 'import') {
        addNotice('externalReference');
      } else if (node.name === 'media' && APPLICABLE_MEDIA.test(condition)) {
        node.block?.children.forEach(addRules);
      }
    } else if (node.type === 'Rule' && node.prelude.type === 'SelectorList') {
      const declarations = listDeclarations(node.block.children);
      for (const selector of node.prelude.children) {
        if (selector.type === 'Selector' && selector.loc) {
          const { start, end } = selector.loc;
          rules.push({
            subjectKey: getSubjectKey(selector),
            matches: compileSelector(css.slice(start.offset, end.offset)),
            priority:
              calculateSpecificity(selector) * MAX_RULE_COUNT + rules.length,
            declarations,
          });
        }
      }
    }
  }
  addRules(
    parseCss(css, {
      positions: true,
      parseValue: false,
      parseAtrulePrelude: false,
    }),
  );
  return rules;
}
