import { ART_IDS_BY_CATEGORY, type ArtCategory } from '../catalog/art';
import { i18n } from './i18n';
import type { en } from './locales/en';

type ArtId = keyof typeof en.artPieces;

export const ART_CATEGORIES = Object.keys(ART_IDS_BY_CATEGORY) as ArtCategory[];

export function getArtName(artId: string): string {
  return i18n.t(`artPieces.${artId as ArtId}.name`);
}

function matchesWords(text: string, queryWords: string[]): boolean {
  const words = text.toLowerCase().split(/[\s,]+/);
  return queryWords.every(queryWord =>
    words.some(word => word.startsWith(queryWord)),
  );
}

/** Returns the pieces whose name, keywords or category match every word of `query`, names first. */
export function searchArt(query: string): string[] {
  // Without its plural "s", a word is still a prefix of both forms.
  const queryWords = query
    .toLowerCase()
    .split(/\s+/)
    .map(word => word.replace(/(...)s$/, '$1'));
  const matchingIds = ART_CATEGORIES.flatMap(category =>
    ART_IDS_BY_CATEGORY[category].filter(artId =>
      matchesWords(
        [
          getArtName(artId),
          i18n.t(`artPieces.${artId as ArtId}.keywords`),
          i18n.t(`art.categories.${category}`),
        ].join(' '),
        queryWords,
      ),
    ),
  );
  const nameMatchIds = matchingIds.filter(artId =>
    matchesWords(getArtName(artId), queryWords),
  );
  return [...new Set([...nameMatchIds, ...matchingIds])];
}
