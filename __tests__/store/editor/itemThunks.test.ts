import { translateDesign } from '../../../src/engine/design/transformObjects';
import { addObjects, updateDraft } from '../../../src/store/editor/draftThunks';
import {
  fitDraft,
  setDraftMaterial,
} from '../../../src/store/editor/itemThunks';
import { selectMaterialById } from '../../../src/store/slices/materialsSlice';
import {
  createEditorStore,
  createSquare,
} from '../../support/createEditorStore';

let editor;

beforeEach(async () => {
  editor = await createEditorStore();
  editor.dispatch(addObjects([createSquare(70, 70, 20)]));
});

function fitToSquare(sizeMm, shouldScale = true) {
  return editor.dispatch(
    fitDraft(
      { shape: 'rectangle', w_mm: sizeMm, h_mm: sizeMm, margin_mm: 2 },
      { shouldScale },
    ),
  );
}

it('fills an item at the origin up to its margin', async () => {
  await fitToSquare(90);

  expect(editor.getDraft().objects[0]).toMatchObject({
    x_mm: expect.closeTo(2),
    w_mm: expect.closeTo(86),
  });
});

it('only centres the artwork when scaling is off', async () => {
  await fitToSquare(90, false);

  expect(editor.getDraft().objects[0]).toMatchObject({
    x_mm: expect.closeTo(35),
    w_mm: 20,
  });
});

it.each([
  [60, 30],
  [80, 0],
])(
  'puts a moved item that is resized to %d mm at X=%d',
  async (sizeMm, expectedX) => {
    await fitToSquare(50);
    editor.dispatch(
      updateDraft(draft => translateDesign(draft, { x: 30, y: 0 })),
    );

    await fitToSquare(sizeMm);

    expect(editor.getDraft().fitTarget.x_mm).toBe(expectedX);
  },
);

it.each([
  ['wood', ['engrave']],
  ['slate', []],
])(
  'after choosing %s for a design on wood, keeps the overrides %j',
  (materialId, expectedKeys) => {
    const engrave = { power_pct: 50, speed_mmmin: 1000, passes: 1 };
    editor.dispatch(
      updateDraft(draft => ({ ...draft, settingsOverrides: { engrave } })),
    );

    editor.dispatch(
      setDraftMaterial(selectMaterialById(editor.getState(), materialId)),
    );

    expect(Object.keys(editor.getDraft().settingsOverrides)).toEqual(
      expectedKeys,
    );
  },
);
