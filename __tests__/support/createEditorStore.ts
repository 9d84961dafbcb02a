import { createShapeObject } from '../../src/engine/design/shapeObject';
import { startNewDesign } from '../../src/store/editor/draftThunks';
import {
  addText,
  editText,
  getTypingMergeKey,
} from '../../src/store/editor/textThunks';
import {
  selectDraft,
  selectSelectedIds,
} from '../../src/store/slices/editorSlice';
import { createTestStore } from './createTestStore';

export function createSquare(x = 50, y = 50, sizeMm = 20) {
  return createShapeObject({ type: 'rectangle' }, { x, y }, sizeMm);
}

/** Returns a test store with an empty draft open. */
export async function createEditorStore() {
  const context = await createTestStore();
  const { dispatch, getState } = context.store;
  dispatch(startNewDesign());

  /** Adds a text and types it one character at a time, as the text field does. */
  async function typeText(text) {
    await dispatch(addText());
    const [id] = selectSelectedIds(getState());
    await Promise.all(
      [...text].map((_, index) =>
        dispatch(
          editText(
            id,
            { text: text.slice(0, index + 1) },
            { mergeKey: getTypingMergeKey(id) },
          ),
        ),
      ),
    );
    return id;
  }

  return {
    ...context,
    dispatch,
    getState,
    typeText,
    getDraft: () => selectDraft(getState()),
  };
}
