import { AppError } from '../../errors/AppError';
import type { TimeSlicer } from '../task';
import { MAX_SELECTOR_TEST_COUNT } from './limits';
import { getTextContent } from './parseDocument';
import { INHERITED_DEFAULTS } from './style';
import {
  parseStyleAttribute,
  parseStylesheet,
  type Declaration,
  type StyleRule,
} from './stylesheet';
import type { AddNotice, SvgDocument, SvgElement } from './types';

const PRESENTATION_ATTRIBUTES = new Set([
  ...Object.keys(INHERITED_DEFAULTS),
  'clip-path',
  'display',
  'filter',
  'font-size',
  'mask',
  'mask-type',
  'opacity',
  'overflow',
  'stop-color',
  'stop-opacity',
  'transform',
  'transform-origin',
  'vector-effect',
]);

/** Captures the style and weight keywords, the size and the family. */
const FONT_SHORTHAND =
  /^((?:[\w-]+\s+){0,4}?)([\d.]+(?:[a-z]+|%))(?:\s*\/\s*\S+)?\s+(.+)$/;

function applyDeclaration(
  { declarations }: SvgElement,
  { property, value }: Declaration,
): void {
  const font = property === 'font' && FONT_SHORTHAND.exec(value);
  if (font) {
    const [, keywords, size, family] = font;
    declarations['font-style'] = keywords;
    declarations['font-weight'] = keywords;
    declarations['font-size'] = size;
    declarations['font-family'] = family;
  } else {
    declarations[property] = value;
  }
}

function indexRules(rules: StyleRule[]): Map<string, StyleRule[]> {
  const rulesByKey = new Map<string, StyleRule[]>();
  for (const rule of rules) {
    const keyRules = rulesByKey.get(rule.subjectKey) ?? [];
    keyRules.push(rule);
    rulesByKey.set(rule.subjectKey, keyRules);
  }
  return rulesByKey;
}

function listSubjectKeys({ name, attributes }: SvgElement): string[] {
  const classNames = attributes.class?.trim().split(/\s+/) ?? [];
  return [
    '*',
    name,
    `#${attributes.id}`,
    ...classNames.map(className => `.${className}`),
  ];
}

/** Fills in each element's `declarations` from its attributes, the stylesheets and its `style`. */
export async function applyCascade(
  { elements }: SvgDocument,
  addNotice: AddNotice,
  slicer: TimeSlicer,
): Promise<void> {
  const css = elements
    .filter(({ name }) => name === 'style')
    .map(getTextContent)
    .join('\n');
  const rulesByKey = indexRules(parseStylesheet(css, addNotice));
  const declarationsByStyle = new Map<string, Declaration[]>();
  let selectorTestCount = 0;

  function listRuleDeclarations(element: SvgElement): Declaration[] {
    const rules = listSubjectKeys(element).flatMap(
      key => rulesByKey.get(key) ?? [],
    );
    selectorTestCount += rules.length;
    if (selectorTestCount > MAX_SELECTOR_TEST_COUNT) {
      throw new AppError('svgTooComplex', { selectorTestCount });
    }
    return rules
      .filter(rule => rule.matches(element))
      .sort((first, second) => first.priority - second.priority)
      .flatMap(rule => rule.declarations);
  }

  function listInlineDeclarations({ attributes }: SvgElement): Declaration[] {
    const style = attributes.style ?? '';
    const declarations =
      declarationsByStyle.get(style) ?? parseStyleAttribute(style);
    declarationsByStyle.set(style, declarations);
    return declarations;
  }

  for (const element of elements) {
    for (const name in element.attributes) {
      if (PRESENTATION_ATTRIBUTES.has(name)) {
        element.declarations[name] = element.attributes[name]?.trim();
      }
    }
    const inlineDeclarations = listInlineDeclarations(element);
    const declarations =
      rulesByKey.size > 0
        ? listRuleDeclarations(element).concat(inlineDeclarations)
        : inlineDeclarations;
    for (const isImportant of [false, true]) {
      for (const declaration of declarations) {
        if (declaration.isImportant === isImportant) {
          applyDeclaration(element, declaration);
        }
      }
    }
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
  }
}
