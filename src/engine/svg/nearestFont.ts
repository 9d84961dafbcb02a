import { FONTS, REGULAR_SANS_FONT } from '../../catalog/fonts';

/** The first pattern that a family name matches gives its regular and its bold replacement. */
const REPLACEMENTS: Array<
  [pattern: RegExp, regularId: string, boldId: string]
> = [
  [/mono|courier|consol|menlo|typewriter/, 'courier-prime', 'courier-prime'],
  [/stencil/, 'saira-stencil-one', 'saira-stencil-one'],
  [/comic|hand|marker|chalk/, 'patrick-hand', 'caveat'],
  [
    /script|cursive|brush|calligraph|zapfino|allura/,
    'great-vibes',
    'dancing-script',
  ],
  [/impact|condensed|narrow|anton|fantasy/, 'oswald', 'oswald'],
  [
    /sans|arial|helvet|verdana|myriad|calibri|roboto|segoe|system/,
    REGULAR_SANS_FONT.id,
    'dm-sans',
  ],
  [
    /serif|times|georgia|garamond|minion|cambria|palatino|baskerville|bodoni|didot/,
    'lora',
    'playfair-display',
  ],
];

/** Covers the most scripts of the bundled fonts. */
export const FALLBACK_FONT_ID = 'montserrat';

function compactName(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

export function splitFontFamilies(fontFamily: string): string[] {
  return fontFamily.split(',').map(name => name.replace(/["']/g, '').trim());
}

/** Illustrator writes PostScript names such as `GreatVibes-Regular`. */
export function isSameFamily(requestedName: string, family: string): boolean {
  return compactName(requestedName).startsWith(compactName(family));
}

/** Returns the id of the bundled font nearest to the CSS `fontFamily` and `fontWeight`. */
export function findNearestFontId(
  fontFamily: string,
  fontWeight: string,
): string {
  const names = splitFontFamilies(fontFamily);
  const isBold = /bold|black|[6-9]00/i.test(`${fontWeight} ${names[0]}`);
  for (const name of names) {
    const replacement = REPLACEMENTS.find(([pattern]) =>
      pattern.test(name.toLowerCase()),
    );
    const candidates = isBold ? FONTS : [REGULAR_SANS_FONT, ...FONTS];
    const fontId =
      candidates.find(({ family }) => isSameFamily(name, family))?.id ??
      replacement?.[isBold ? 2 : 1];
    if (fontId) {
      return fontId;
    }
  }
  return isBold ? 'dm-sans' : REGULAR_SANS_FONT.id;
}
