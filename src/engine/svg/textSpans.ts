import { listRenderedChildren } from './references';
import { inheritStyle, type Style } from './style';
import type { AddNotice, SvgElement } from './types';
import { parseLengths } from './values';

/** Characters of one style that follow each other without a position of their own. */
export interface TextSpan {
  text: string;
  style: Style;
  x?: number;
  y?: number;
  dx?: number;
  dy?: number;
}

const POSITION_AXES = { x: 'x', y: 'y', dx: 'x', dy: 'y' } as const;
type PositionName = keyof typeof POSITION_AXES;
const POSITION_NAMES = Object.keys(POSITION_AXES) as PositionName[];

function preservesSpaces({ properties }: Style): boolean {
  return properties['white-space'].startsWith('pre');
}

/** Splits a `text` element wherever its style changes or a character has its own position. */
export function listTextSpans(
  textElement: SvgElement,
  textStyle: Style,
  addNotice: AddNotice,
): TextSpan[] {
  const characters: TextSpan[] = [];

  function addText(text: string, style: Style): void {
    for (const character of text.replace(/[\t\r\n]/g, ' ')) {
      const followsSpace = (characters.at(-1)?.text ?? ' ') === ' ';
      if (character !== ' ' || !followsSpace || preservesSpaces(style)) {
        characters.push({ text: character, style });
      }
    }
  }

  function addElement(element: SvgElement, style: Style): void {
    const firstIndex = characters.length;
    const renderedChildren = new Set(listRenderedChildren(element));
    for (const node of element.nodes) {
      if (typeof node === 'string') {
        addText(node, style);
      } else if (node.name === 'textPath') {
        addNotice('curvedText');
      } else if (/^(tspan|a)$/.test(node.name) && renderedChildren.has(node)) {
        addElement(node, inheritStyle(node, style));
      }
    }
    for (const name of POSITION_NAMES) {
      parseLengths(element.attributes[name], POSITION_AXES[name], style)
        .slice(0, characters.length - firstIndex)
        .forEach((value, index) => {
          // A descendant's position, set earlier, wins.
          characters[firstIndex + index][name] ??= value;
        });
    }
  }

  addElement(textElement, textStyle);
  const last = characters.at(-1);
  if (last?.text === ' ' && !preservesSpaces(last.style)) {
    characters.pop();
  }

  const spans: TextSpan[] = [];
  for (const character of characters) {
    const span = spans.at(-1);
    const isPositioned = POSITION_NAMES.some(name => name in character);
    if (span?.style === character.style && !isPositioned) {
      span.text += character.text;
    } else {
      spans.push(character);
    }
  }
  return spans;
}
