import { getObjectBox, resizeBox } from '../../../src/engine/canvas/box';
import { addObjects } from '../../../src/store/editor/draftThunks';
import { selectSceneSelection } from '../../../src/store/editor/sceneSelectors';
import {
  centerSelection,
  deleteSelection,
  duplicateSelection,
  editSelectionFrame,
  flipSelection,
  moveObjectLayer,
  setObjectBoxes,
  setSelectionOperation,
} from '../../../src/store/editor/selectionThunks';
import {
  selectSelectedIds,
  setSelection,
  undoEdit,
} from '../../../src/store/slices/editorSlice';
import {
  createEditorStore,
  createSquare,
} from '../../support/createEditorStore';

let editor;
let squares;

beforeEach(async () => {
  editor = await createEditorStore();
  squares = [
    createSquare(20, 20),
    { ...createSquare(60, 20), rotation_deg: 90 },
  ];
  editor.dispatch(addObjects(squares));
});

it.each([
  ['centring', centerSelection()],
  ['flipping', flipSelection('flipX')],
  ['duplicating', duplicateSelection()],
  ['deleting', deleteSelection()],
  ['an operation', setSelectionOperation('cut')],
])('makes %s of several objects one undo step', (_name, edit) => {
  editor.dispatch(edit);
  expect(editor.getDraft().objects).not.toEqual(squares);

  editor.dispatch(undoEdit());

  expect(editor.getDraft().objects).toEqual(squares);
});

it('centres a group as a whole', () => {
  editor.dispatch(centerSelection());

  const { centerX, centerY, width } = selectSceneSelection(
    editor.getState(),
  ).frame;
  expect([centerX, centerY, width].map(Math.round)).toEqual([50, 50, 60]);
});

it('mirrors the positions and rotations of a group', () => {
  editor.dispatch(flipSelection('flipX'));

  const { x_mm, rotation_deg, flipX } = editor.getDraft().objects[1];
  expect([Math.round(x_mm), rotation_deg, flipX]).toEqual([10, -90, true]);
});

it('selects the copies after duplicating', () => {
  editor.dispatch(duplicateSelection());

  const copyIds = editor
    .getDraft()
    .objects.slice(2)
    .map(({ id }) => id);
  expect(selectSelectedIds(editor.getState())).toEqual(copyIds);
});

it('records no edit for a drag that ends where it began', () => {
  const draft = editor.getDraft();

  editor.dispatch(
    setObjectBoxes({ [squares[0].id]: getObjectBox(squares[0]) }),
  );

  expect(editor.getDraft()).toBe(draft);
});

it('scales the font size with the width of a text', async () => {
  const id = await editor.typeText('Sam');
  editor.dispatch(setSelection([id]));
  const before = editor.getDraft().objects[2];

  editor.dispatch(
    editSelectionFrame(frame =>
      resizeBox(frame, 'width', before.w_mm / 2, false),
    ),
  );

  expect(editor.getDraft().objects[2].payload.size_mm).toBeCloseTo(
    before.payload.size_mm / 2,
  );
});

it('keeps X and Y when a width is entered', () => {
  editor.dispatch(setSelection([squares[0].id]));

  editor.dispatch(
    editSelectionFrame(frame => resizeBox(frame, 'width', 50, true)),
  );

  expect(editor.getDraft().objects[0]).toMatchObject({
    x_mm: 10,
    y_mm: 10,
    w_mm: 50,
    h_mm: 20,
  });
});

it('brings an object forward', () => {
  editor.dispatch(moveObjectLayer(squares[0].id, 1));

  expect(editor.getDraft().objects).toEqual([squares[1], squares[0]]);
});

it('leaves the back object at the back', () => {
  editor.dispatch(moveObjectLayer(squares[0].id, -1));

  expect(editor.getDraft().objects).toEqual(squares);
});
