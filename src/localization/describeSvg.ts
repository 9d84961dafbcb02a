import { colord } from 'colord';
import { WHITE_HEX } from '../engine/svg/color';
import type { SvgColor, SvgNotice } from '../engine/svg/types';
import { i18n } from './i18n';

/** Each name applies below its hue, in degrees. */
const HUE_NAMES = [
  [15, 'red'],
  [42, 'orange'],
  [70, 'yellow'],
  [160, 'green'],
  [195, 'teal'],
  [255, 'blue'],
  [295, 'purple'],
  [345, 'pink'],
] as const;

function getColorName(hex: string) {
  const { h: hue, s: saturation, v: value } = colord(hex).toHsv();
  if (value < 22) {
    return 'black';
  }
  if (saturation < 12) {
    return hex === WHITE_HEX ? 'white' : 'gray';
  }
  const name = HUE_NAMES.find(([maxHue]) => hue < maxHue)?.[1] ?? 'red';
  return name === 'orange' && value < 70 ? 'brown' : name;
}

/** Returns a name such as "Red thin lines", so that the list does not rely on colour vision. */
export function describeSvgColor({ hex, isHairline }: SvgColor): string {
  return i18n.t(`svgImport.colors.${isHairline ? 'hairline' : 'area'}`, {
    color: i18n.t(`svgImport.colors.names.${getColorName(hex)}`),
  });
}

/** Returns one sentence for each notice; all missing characters share one. */
export function describeSvgNotices(notices: SvgNotice[]): string[] {
  const characters = notices.flatMap(({ details }) => details.character ?? []);
  const sentences = notices.map(({ kind, details }) =>
    i18n.t(`svgImport.notices.${kind}`, {
      replace: { ...details, characters: characters.join(' ') },
    }),
  );
  return [...new Set(sentences)];
}
