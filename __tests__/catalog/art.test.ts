import {
  ART_IDS_BY_CATEGORY,
  ART_VIEW_SIZE,
  getArtPathData,
} from '../../src/catalog/art';
import {
  calculateBounds,
  containsBounds,
} from '../../src/engine/geometry/bounds';
import { flattenPathData } from '../../src/engine/geometry/pathData';
import { toRings } from '../../src/engine/geometry/polygon';
import { searchArt } from '../../src/localization/searchArt';

const ART_IDS = Object.values(ART_IDS_BY_CATEGORY).flat();

it('has at least 150 distinct pieces', () => {
  expect(new Set(ART_IDS).size).toBe(ART_IDS.length);
  expect(ART_IDS.length).toBeGreaterThanOrEqual(150);
});

it('draws every piece inside the view square', () => {
  const square = {
    minX: -1,
    minY: -1,
    maxX: ART_VIEW_SIZE + 1,
    maxY: ART_VIEW_SIZE + 1,
  };
  const clippedIds = ART_IDS.filter(
    id =>
      !containsBounds(
        square,
        calculateBounds(toRings(flattenPathData(getArtPathData(id)))),
      ),
  );

  expect(clippedIds).toEqual([]);
});

it('throws unknownArt for an id that is not in the library', () => {
  expect(() => getArtPathData('constructor')).toThrow('unknownArt');
});

describe('searchArt', () => {
  it('lists name matches before keyword matches', () => {
    expect(searchArt('cat')[0]).toBe('cat');
  });

  it('matches keywords', () => {
    expect(searchArt('firefly')).toEqual(ART_IDS_BY_CATEGORY.mascot);
  });

  it('ignores letter case and a plural', () => {
    expect(searchArt('Hearts')).toEqual(searchArt('heart'));
  });

  it('returns every piece for an empty query', () => {
    expect(searchArt('')).toEqual(ART_IDS);
  });
});
