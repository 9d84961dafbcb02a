import { loadMask } from '../../../src/services/subjectMasks';
import { updateDraft } from '../../../src/store/editor/draftThunks';
import { addImage, importImageBytes } from '../../../src/store/photo/addImage';
import {
  correctMask,
  editImage,
  removeBackground,
  updateImagePayload,
} from '../../../src/store/photo/editImage';
import { startSession } from '../../../src/store/slices/accountSlice';
import { selectSelectedIds } from '../../../src/store/slices/editorSlice';
import { createEditorStore } from '../../support/createEditorStore';
import {
  BLACK,
  createRgbaImage,
  encodeImage,
  WHITE,
} from '../../support/images';

const PHOTO = {
  imageUri: 'media/a.jpg',
  width: 400,
  height: 300,
  hasTransparency: false,
};
const COASTER = {
  shape: 'circle',
  x_mm: 0,
  y_mm: 0,
  w_mm: 90,
  h_mm: 90,
  margin_mm: 2,
};
const DISC = createRgbaImage(80, 80, (x, y) =>
  Math.hypot(x - 40, y - 40) < 20 ? BLACK : WHITE,
);
const USER_ID = '00000000-0000-4000-8000-000000000001';

let dispatch;
let getState;
let getDraft;
let services;

beforeEach(async () => {
  ({ dispatch, getState, getDraft, services } = await createEditorStore());
});

function getPhoto() {
  return getDraft().objects.at(-1);
}

function setItem(fitTarget) {
  dispatch(updateDraft(draft => ({ ...draft, fitTarget })));
}

function grantPro() {
  const entitlement = {
    userId: USER_ID,
    status: 'pro',
    trialStartedAt: null,
    trialEndsAt: null,
    purchaseId: 'purchase',
    verifiedAt: new Date().toISOString(),
  };
  dispatch(
    startSession({
      user: { id: USER_ID, email: 'maker@example.com' },
      entitlement,
      clockMs: Date.now(),
    }),
  );
}

describe('adding an image', () => {
  it('centres it on the bed, selected and marked as needing Pro', () => {
    dispatch(addImage(PHOTO));

    expect(getPhoto()).toMatchObject({
      x_mm: 10,
      y_mm: 20,
      w_mm: 80,
      h_mm: 60,
      requiresPro: true,
    });
    expect(selectSelectedIds(getState())).toEqual([getPhoto().id]);
  });

  it('fills an empty item with a photo', () => {
    setItem(COASTER);

    dispatch(addImage(PHOTO, { shouldFillItem: true }));

    expect(getPhoto()).toMatchObject({
      w_mm: 86,
      h_mm: 86,
      payload: { crop: { shape: 'circle' } },
    });
  });

  it('keeps the whole of a transparent image on a round item', () => {
    setItem(COASTER);

    dispatch(
      addImage({ ...PHOTO, hasTransparency: true }, { shouldFillItem: true }),
    );

    expect(Math.hypot(getPhoto().w_mm, getPhoto().h_mm)).toBeCloseTo(86);
  });

  it('does not cover an item that already has artwork', () => {
    setItem(COASTER);
    dispatch(addImage(PHOTO));

    dispatch(addImage(PHOTO, { shouldFillItem: true }));

    expect(getPhoto().payload.crop.shape).toBe('rectangle');
  });
});

it('adds no undo step for an edit that changes nothing', () => {
  dispatch(addImage(PHOTO));
  const draft = getDraft();

  dispatch(updateImagePayload(getPhoto().id, { brightness: 0 }));

  expect(getDraft()).toBe(draft);
});

describe('background removal', () => {
  beforeEach(async () => dispatch(importImageBytes(await encodeImage(DISC))));

  it('needs Pro', async () => {
    await expect(dispatch(removeBackground(getPhoto()))).rejects.toMatchObject({
      code: 'proRequired',
    });
  });

  describe('with Pro', () => {
    beforeEach(grantPro);

    it('keeps an edit made while it runs', async () => {
      const removal = dispatch(removeBackground(getPhoto()));
      dispatch(updateImagePayload(getPhoto().id, { contrast: 20 }));
      await removal;

      expect(getPhoto()).toMatchObject({
        bgRemoved: true,
        payload: { contrast: 20 },
      });
    });

    it('changes nothing when cancelled', async () => {
      const controller = new AbortController();
      const photo = getPhoto();

      const removal = dispatch(
        removeBackground(photo, { signal: controller.signal }),
      );
      controller.abort();

      await expect(removal).rejects.toMatchObject({ code: 'cancelled' });
      expect(getPhoto()).toBe(photo);
    });

    it('reuses the mask when turned on again', async () => {
      await dispatch(removeBackground(getPhoto()));
      const { maskUri } = getPhoto().payload;
      dispatch(
        editImage(getPhoto().id, photo => ({ ...photo, bgRemoved: false })),
      );

      await dispatch(removeBackground(getPhoto()));

      expect(getPhoto()).toMatchObject({
        bgRemoved: true,
        payload: { maskUri },
      });
    });

    it('writes brush strokes to a new mask, so that undo can restore the old one', async () => {
      await dispatch(removeBackground(getPhoto()));
      const previousPayload = getPhoto().payload;
      const readCenter = async payload =>
        (await loadMask(services, payload)).values[40 * 80 + 40];

      await dispatch(
        correctMask(getPhoto(), [
          { mode: 'erase', radius: 0.1, points: [{ x: 0.5, y: 0.5 }] },
        ]),
      );

      expect(await readCenter(getPhoto().payload)).toBe(0);
      expect(await readCenter(previousPayload)).toBe(255);
    });
  });
});
