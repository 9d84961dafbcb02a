import type { SavedDesign } from '../../../schemas/savedDesign';
import { getShownCopy } from './designSelectors';

/** Ignores letter case and accents, and the curly apostrophe that iOS types. */
function toSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .toLowerCase();
}

/** Returns the designs whose name contains every word of `query`. */
export function searchDesigns(
  designs: SavedDesign[],
  query: string,
): SavedDesign[] {
  if (query === '') {
    return designs;
  }
  const words = toSearchText(query).split(/\s+/);
  return designs.filter(design => {
    const name = toSearchText(getShownCopy(design).name);
    return words.every(word => name.includes(word));
  });
}
