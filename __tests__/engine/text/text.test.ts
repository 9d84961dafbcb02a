import { FONTS } from '../../../src/catalog/fonts';
import { calculateInkBounds } from '../../../src/engine/artwork/layers';
import {
  createTextObject,
  DEFAULT_TEXT_PAYLOAD,
  updateTextObject,
} from '../../../src/engine/design/textObject';
import { resizeObject } from '../../../src/engine/design/transformObjects';
import { calculateBounds } from '../../../src/engine/geometry/bounds';
import { unionRings } from '../../../src/engine/geometry/clipper';
import { calculateSignedArea } from '../../../src/engine/geometry/polygon';
import { layOutText } from '../../../src/engine/text/layOutText';
import {
  createTestResolver,
  isEngravedAt,
  LIGHT_MATERIAL,
  listLines,
  measureArea,
  resolveObjects,
} from '../../support/artwork';

const resolver = createTestResolver();
const CENTER = { x: 50, y: 50 };

function createText(text, fields = {}) {
  return createTextObject(
    resolver,
    { text, fontId: 'dm-sans', ...fields },
    CENTER,
  );
}

async function layOut(text, fields = {}) {
  const payload = {
    ...DEFAULT_TEXT_PAYLOAD,
    fontId: 'dm-sans',
    text,
    ...fields,
  };
  return layOutText(await resolver.loadFont(payload.fontId), payload);
}

const countOuterRings = rings =>
  rings.filter(ring => calculateSignedArea(ring) > 0).length;

describe('text', () => {
  it.each(FONTS.map(font => font.id))(
    'in %s spans its box exactly',
    async fontId => {
      const object = await createText('Zoë & Jürgen\n1984', { fontId });

      const { bounds } = await resolveObjects(resolver, object);

      expect(bounds).toEqual({
        minX: expect.closeTo(object.x_mm, 6),
        minY: expect.closeTo(object.y_mm, 6),
        maxX: expect.closeTo(object.x_mm + object.w_mm, 6),
        maxY: expect.closeTo(object.y_mm + object.h_mm, 6),
      });
    },
  );

  it('is not mirrored: an F has its stem at the least X and its bar at the greatest Y', async () => {
    const { layers, bounds } = await resolveObjects(
      resolver,
      await createText('F'),
    );

    expect(isEngravedAt(layers, bounds.minX + 0.5, bounds.minY + 0.5)).toBe(
      true,
    );
    expect(isEngravedAt(layers, bounds.maxX - 0.5, bounds.maxY - 0.5)).toBe(
      true,
    );
    expect(isEngravedAt(layers, bounds.maxX - 0.5, bounds.minY + 0.5)).toBe(
      false,
    );
  });

  it('is kerned', async () => {
    const measureWidth = async text => (await createText(text)).w_mm;

    // The same letters between the same ends: only the kerning of A and V differs.
    expect(await measureWidth('HAVHH')).toBeLessThan(
      (await measureWidth('HAHVH')) - 0.3,
    );
  });

  it('adds the letter spacing between letters only', async () => {
    const plain = await createText('HHH');

    const spaced = await createText('HHH', { letterSpacing: 0.25 });

    expect(spaced.w_mm - plain.w_mm).toBeCloseTo(2 * 0.25 * 20);
  });

  it('puts each line one line spacing below the last', async () => {
    const oneLine = await createText('H');

    const twoLines = await createText('H\r\nH', { lineSpacing: 1.5 });

    expect(twoLines.h_mm - oneLine.h_mm).toBeCloseTo(1.5 * 20);
  });

  it('sets line breaks as spaces when it is not multiline', async () => {
    expect(await layOut('a\nb', { multiline: false })).toEqual(
      await layOut('a b'),
    );
  });

  it.each([
    ['left', 'minX'],
    ['right', 'maxX'],
  ])('aligns its lines to the %s', async (align, edge) => {
    const rings = await layOut('HHH\nH', { align });

    const secondLine = rings.filter(ring => calculateBounds([ring]).maxY < -7);

    expect(calculateBounds(secondLine)[edge]).toBeCloseTo(
      calculateBounds(rings)[edge],
    );
  });

  it('sets a decomposed accent as the composed letter', async () => {
    expect(await layOut('Zoe\u0308')).toEqual(await layOut('Zoë'));
  });

  it('has no ink when it is blank', async () => {
    expect(await resolveObjects(resolver, await createText(' \n'))).toEqual({
      layers: [],
      bounds: null,
    });
  });
});

describe('text on an arc', () => {
  async function measureRise(arc_deg) {
    const letters = (await layOut('IIIIIIIII', { arc_deg })).map(ring =>
      calculateBounds([ring]),
    );
    return (
      letters[4].minY + letters[4].maxY - letters[0].minY - letters[0].maxY
    );
  }

  it('arches up for a positive angle', async () => {
    expect(await measureRise(90)).toBeGreaterThan(5);
  });

  it('arches down for a negative angle', async () => {
    expect(await measureRise(-90)).toBeLessThan(-5);
  });

  it('keeps script letters joined', async () => {
    const countParts = async arc_deg =>
      countOuterRings(
        unionRings(
          await layOut('emmanuelle', { fontId: 'great-vibes', arc_deg }),
        ),
      );

    expect(await countParts(200)).toBe(await countParts(0));
  });

  it('does not run into itself on a full circle', async () => {
    const rings = await layOut('HHHHHHHHHHHH', {
      arc_deg: 360,
      letterSpacing: 0.1,
    });

    expect(countOuterRings(unionRings(rings))).toBe(12);
  });
});

describe('overlapping script letters', () => {
  const createEmma = () => createText('emma', { fontId: 'pacifico' });

  it('leave no gap where they cross', async () => {
    const { layers } = await resolveObjects(resolver, await createEmma());

    const [{ rings }] = layers;
    const outerRings = rings.filter(ring => calculateSignedArea(ring) > 0);
    const counters = rings.filter(ring => calculateSignedArea(ring) < 0);
    expect(measureArea(rings)).toBeGreaterThanOrEqual(
      measureArea(outerRings) - measureArea(counters) - 0.01,
    );
  });

  it('are welded into one outline with the counters of e and a when cut', async () => {
    const { layers } = await resolveObjects(resolver, {
      ...(await createEmma()),
      operation: 'cut',
    });

    const rings = listLines(layers).map(line => line.coordinates);
    expect(countOuterRings(rings)).toBe(1);
    expect(rings).toHaveLength(3);
  });
});

describe('a character that the font lacks', () => {
  it('is named once', async () => {
    expect(
      await resolver.findMissingCharacters({
        fontId: 'lobster',
        text: 'Rex 🐶🐶\n花',
      }),
    ).toEqual(['🐶', '花']);
  });

  it('is not reported for invisible marks and unusual spaces', async () => {
    const text = '\ufeffA\u200d\ufe0f\u00a0\u2009\tB';

    expect(
      await resolver.findMissingCharacters({ fontId: 'great-vibes', text }),
    ).toEqual([]);
  });

  it('stops the design from being burnt', async () => {
    await expect(
      resolveObjects(resolver, await createText('Rex 🐶')),
    ).rejects.toMatchObject({
      code: 'missingCharacters',
      details: { font: 'DM Sans', characters: '🐶' },
    });
  });

  it('is not drawn as a box on the canvas', async () => {
    const layers = await resolver.resolveObjectLayers(
      await createText('Rex🐶'),
      LIGHT_MATERIAL,
    );

    expect(calculateInkBounds(layers).maxX).toBeCloseTo(
      (await createText('Rex')).w_mm,
    );
  });
});

describe('editing a text', () => {
  it('keeps its centre', async () => {
    const edited = await updateTextObject(resolver, await createText('Al'), {
      text: 'Alexandra\nSmith',
    });

    expect(edited.x_mm + edited.w_mm / 2).toBeCloseTo(CENTER.x);
    expect(edited.y_mm + edited.h_mm / 2).toBeCloseTo(CENTER.y);
  });

  it('keeps the stretch that the user gave it', async () => {
    const original = await createText('Al');
    const stretched = resizeObject(original, {
      ...original,
      w_mm: 2 * original.w_mm,
    });

    const edited = await updateTextObject(resolver, stretched, {
      text: 'Alex',
    });

    expect(edited.w_mm).toBeCloseTo(2 * (await createText('Alex')).w_mm);
  });

  it('refuses an unknown font', async () => {
    await expect(
      createText('Al', { fontId: 'wingdings' }),
    ).rejects.toMatchObject({ code: 'unknownFont' });
  });
});
