import { MAX_OBJECT_COUNT } from '../../../schemas/design';
import { createStore } from '../../../src/store';
import {
  addObjects,
  renameDraft,
  startNewDesign,
  updateObject,
} from '../../../src/store/editor/draftThunks';
import { addText, editText } from '../../../src/store/editor/textThunks';
import { flushState } from '../../../src/store/flushState';
import {
  endUndoStep,
  markDraftSaved,
  MAX_UNDO_STEP_COUNT,
  redoEdit,
  selectCanRedo,
  selectCanUndo,
  selectDraft,
  selectIsDraftUnsaved,
  selectSelectedIds,
  setSelection,
  undoEdit,
} from '../../../src/store/slices/editorSlice';
import {
  createEditorStore,
  createSquare,
} from '../../support/createEditorStore';

let editor;
let square;

beforeEach(async () => {
  editor = await createEditorStore();
  square = createSquare();
});

function moveSquare(x_mm, options?) {
  editor.dispatch(updateObject({ ...square, x_mm }, options));
}

describe('history', () => {
  beforeEach(() => editor.dispatch(addObjects([square])));

  it('undoes one edit at a time', () => {
    moveSquare(1);
    moveSquare(2);

    editor.dispatch(undoEdit());

    expect(editor.getDraft().objects[0].x_mm).toBe(1);
  });

  it('redoes an undone edit', () => {
    moveSquare(1);
    editor.dispatch(undoEdit());

    editor.dispatch(redoEdit());

    expect(editor.getDraft().objects[0].x_mm).toBe(1);
  });

  it('forgets the undone edits at the next edit', () => {
    moveSquare(1);
    editor.dispatch(undoEdit());

    moveSquare(2);

    expect(selectCanRedo(editor.getState())).toBe(false);
  });

  it('merges edits with one key until the step is ended', () => {
    moveSquare(1, { mergeKey: 'slider' });
    moveSquare(2, { mergeKey: 'slider' });
    editor.dispatch(endUndoStep());
    moveSquare(3, { mergeKey: 'slider' });
    moveSquare(4, { mergeKey: 'slider' });

    editor.dispatch(undoEdit());

    expect(editor.getDraft().objects[0].x_mm).toBe(2);
  });

  it('keeps only the latest steps', () => {
    const editCount = MAX_UNDO_STEP_COUNT + 5;
    for (let x = 1; x <= editCount; x++) {
      moveSquare(x);
    }

    for (let index = 0; index < editCount; index++) {
      editor.dispatch(undoEdit());
    }

    expect(editor.getDraft().objects[0].x_mm).toBe(5);
  });

  it('deselects an object whose addition is undone', () => {
    editor.dispatch(undoEdit());

    expect(selectSelectedIds(editor.getState())).toEqual([]);
  });

  it('starts a new design without history', () => {
    editor.dispatch(startNewDesign());

    expect(selectCanUndo(editor.getState())).toBe(false);
  });
});

describe('typing', () => {
  it('is one undo step', async () => {
    await editor.typeText('Sam & Lee');

    editor.dispatch(undoEdit());

    expect(editor.getDraft().objects).toEqual([]);
  });

  it('leaves no object and no undo step when the text stays blank', async () => {
    await editor.dispatch(addText());

    editor.dispatch(setSelection([]));

    expect(editor.getDraft().objects).toEqual([]);
    expect(selectCanUndo(editor.getState())).toBe(false);
  });

  it('can restore a text that was cleared and deselected', async () => {
    const id = await editor.typeText('Sam');
    await editor.dispatch(editText(id, { text: '' }));
    editor.dispatch(setSelection([]));

    editor.dispatch(undoEdit());

    expect(editor.getDraft().objects[0].payload.text).toBe('Sam');
  });
});

describe('name', () => {
  it('follows the first text, on one line', async () => {
    await editor.typeText('Sam &\nLee');
    await editor.typeText('2026');

    expect(editor.getDraft().name).toBe('Sam & Lee');
  });

  it('is cut to 60 characters', async () => {
    await editor.dispatch(addText());

    await editor.dispatch(
      editText(editor.getDraft().objects[0].id, { text: 'a'.repeat(80) }),
    );

    expect(editor.getDraft().name).toBe('a'.repeat(60));
  });

  it('stays once the user has chosen it', async () => {
    editor.dispatch(renameDraft('Wedding gift'));

    await editor.typeText('Sam');

    expect(editor.getDraft().name).toBe('Wedding gift');
  });
});

describe('validation', () => {
  it('refuses an object past the limit', () => {
    editor.dispatch(
      addObjects(
        Array.from({ length: MAX_OBJECT_COUNT }, () => createSquare()),
      ),
    );

    expect(() => editor.dispatch(addObjects([square]))).toThrow(
      'tooManyObjects',
    );
    expect(editor.getDraft().objects).toHaveLength(MAX_OBJECT_COUNT);
  });

  it.each([NaN, 5000])(
    'refuses x_mm=%d, which could not be loaded again',
    x_mm => {
      editor.dispatch(addObjects([square]));

      expect(() => moveSquare(x_mm)).toThrow('editOutOfRange');
      expect(editor.getDraft().objects).toEqual([square]);
    },
  );
});

describe('saving', () => {
  const isUnsaved = () => selectIsDraftUnsaved(editor.getState());

  it('has nothing to lose in an empty design', () => {
    editor.dispatch(renameDraft('Empty'));

    expect(isUnsaved()).toBe(false);
  });

  it('is saved once its current revision is marked', () => {
    editor.dispatch(addObjects([square]));

    editor.dispatch(markDraftSaved(editor.getDraft()));

    expect(isUnsaved()).toBe(false);
  });

  it('stays unsaved when it was edited during the save', () => {
    editor.dispatch(addObjects([square]));
    const savedRevision = editor.getDraft();
    moveSquare(1);

    editor.dispatch(markDraftSaved(savedRevision));

    expect(isUnsaved()).toBe(true);
  });

  it('keeps the unsaved draft across a restart', async () => {
    await editor.typeText('Sam');
    await editor.dispatch(flushState());

    const state = (await createStore(editor.services)).getState();

    expect(selectDraft(state)).toEqual(editor.getDraft());
    expect(selectIsDraftUnsaved(state)).toBe(true);
  });
});
