import { SHAPE_TYPES } from '../../../schemas/designObject';
import { getArtworkResolver } from '../../../src/services/artworkResolver';
import { listInkPaths } from '../../../src/engine/artwork/layers';
import {
  addArt,
  addCutLine,
  addDrawingStroke,
  addShape,
} from '../../../src/store/editor/insertThunks';
import { fitDraft } from '../../../src/store/editor/itemThunks';
import { editText } from '../../../src/store/editor/textThunks';
import { undoEdit } from '../../../src/store/slices/editorSlice';
import { createEditorStore } from '../../support/createEditorStore';

const PATCH = { shape: 'rectangle', w_mm: 76, h_mm: 51, margin_mm: 2 };
const PET_TAG = { shape: 'circle', w_mm: 30, h_mm: 30, margin_mm: 2 };

let editor;

beforeEach(async () => {
  editor = await createEditorStore();
});

const setItem = size => editor.dispatch(fitDraft(size, { shouldScale: true }));

/** Returns the largest distance of the ink from the centre of the pet tag. */
async function measureInkRadius() {
  const { layers } = await getArtworkResolver(editor.services).resolveArtwork(
    editor.getDraft(),
    { isDarkMaterial: false },
  );
  return Math.max(
    ...listInkPaths(layers).flatMap(path =>
      path.flatMap((x, index) =>
        index % 2 ? [] : Math.hypot(x - 15, path[index + 1] - 15),
      ),
    ),
  );
}

describe('on a round item', () => {
  beforeEach(() => setItem(PET_TAG));

  it.each(SHAPE_TYPES)(
    'keeps a new %s border inside the margin',
    async type => {
      await editor.dispatch(addShape(type, true));

      expect(await measureInkRadius()).toBeLessThan(13.05);
    },
  );

  it.each(['laurel-wreath', 'corner-frame', 'cat'])(
    'keeps the new art "%s" inside the margin',
    async artId => {
      await editor.dispatch(addArt(artId));

      expect(await measureInkRadius()).toBeLessThan(13.05);
    },
  );
});

describe('on a rectangular item', () => {
  beforeEach(() => setItem(PATCH));

  it('puts a rectangular border on the margin, behind the text', async () => {
    await editor.typeText('Sam');

    await editor.dispatch(addShape('rectangle', true));

    expect(editor.getDraft().objects[0]).toMatchObject({
      kind: 'shape',
      x_mm: 2,
      y_mm: 2,
      w_mm: 72,
      h_mm: 47,
    });
  });

  it('shrinks a text that outgrows the item as it is typed', async () => {
    await editor.typeText('Alexandra Featherstonehaugh');

    expect(editor.getDraft().objects[0].w_mm).toBeCloseTo(72, 0);
  });

  it('keeps a size that the user enters, even when it is too large', async () => {
    const id = await editor.typeText('Sam');

    await editor.dispatch(editText(id, { size_mm: 90 }));

    expect(editor.getDraft().objects[0].payload.size_mm).toBe(90);
  });
});

it('puts a cut line round the selection at the offset', async () => {
  await editor.dispatch(addShape('rectangle', false));

  await editor.dispatch(addCutLine(3));

  const [cutLine, square] = editor.getDraft().objects;
  expect(cutLine.operation).toBe('cut');
  expect(cutLine.w_mm).toBeCloseTo(square.w_mm + 6, 1);
});

it('adds no cut line once it is cancelled', async () => {
  await editor.dispatch(addShape('rectangle', false));

  const result = editor.dispatch(addCutLine(3, AbortSignal.abort()));

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(editor.getDraft().objects).toHaveLength(1);
});

describe('drawing', () => {
  const drawLine = (tool, width_mm, y) =>
    editor.dispatch(
      addDrawingStroke('drawing', {
        tool,
        width_mm,
        coordinates: [10, y, 30, y],
      }),
    );

  it('collects strokes made in quick succession in one Pro object', async () => {
    await Promise.all([drawLine('pen', 1, 10), drawLine('pen', 1, 20)]);

    expect(editor.getDraft().objects).toMatchObject([
      { requiresPro: true, h_mm: expect.closeTo(11, 1) },
    ]);
  });

  it('undoes one stroke at a time', async () => {
    await Promise.all([drawLine('pen', 1, 10), drawLine('pen', 1, 20)]);

    editor.dispatch(undoEdit());

    expect(editor.getDraft().objects[0].h_mm).toBeCloseTo(1, 1);
  });

  it('does not bring an undone stroke back with the next one', async () => {
    await Promise.all([drawLine('pen', 1, 10), drawLine('pen', 1, 50)]);
    editor.dispatch(undoEdit());

    await drawLine('pen', 1, 15);

    expect(editor.getDraft().objects[0].h_mm).toBeCloseTo(6, 1);
  });

  it('removes a drawing that is erased completely', async () => {
    await drawLine('pen', 1, 10);

    await drawLine('eraser', 5, 10);

    expect(editor.getDraft().objects).toEqual([]);
  });
});
