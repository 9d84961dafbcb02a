import { selectProposedCutLineOffsetMm } from '../../../src/store/editor/cutLineOffset';
import { addObjects } from '../../../src/store/editor/draftThunks';
import { fitDraft } from '../../../src/store/editor/itemThunks';
import {
  createEditorStore,
  createSquare,
} from '../../support/createEditorStore';

it.each([
  [10, 3],
  [2, 1.5],
  [0, 3],
])(
  'for artwork fitted with a margin of %d mm, proposes an offset of %d mm',
  async (margin_mm, expectedOffsetMm) => {
    const { dispatch, getState } = await createEditorStore();
    dispatch(addObjects([createSquare()]));

    await dispatch(
      fitDraft(
        { shape: 'rectangle', w_mm: 76, h_mm: 51, margin_mm },
        { shouldScale: true },
      ),
    );

    expect(selectProposedCutLineOffsetMm(getState())).toBe(expectedOffsetMm);
  },
);
