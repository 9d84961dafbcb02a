import { createCachedAccountState } from '../../browser/cachedAccount';
import {
  chooseMaterial,
  fitToItem,
  openNewDesign,
  selectTool,
  waitForSheetToClose,
} from '../../browser/editorSteps';
import {
  addPhoto,
  createBlankImage,
  createCatPhoto,
  denyPermissions,
  dragAcross,
  pickPhoto,
  waitForBackgroundRemoval,
} from '../../browser/photoSteps';
import type { Scene } from '../scene';

export const showPhotoSources: Scene = async ({ openApp, capture }) => {
  const app = await openApp();
  await openNewDesign(app);
  await selectTool(app, 'Photo');
  await capture('sources');
  await pickPhoto(
    app,
    'Choose from Files',
    (await createCatPhoto()).subarray(0, 5000),
  );
  await app.waitForText('damaged or incomplete');
  await capture('damaged-file');
  await denyPermissions(app, ['camera', 'photos']);
  await app.tap(/Take a photo/);
  await app.tap(/Choose from gallery/);
  await capture('denied');
};

export const showPhotoNotices: Scene = async ({ openApp, capture }) => {
  const app = await openApp();
  await openNewDesign(app);
  await addPhoto(app, await createCatPhoto(160));
  await app.waitForText('may look blurry');
  await capture('low-resolution');
  await app.tap('Delete');
  await addPhoto(app, await createBlankImage('white'));
  await app.waitForText('Nothing in this image would burn');
  await capture('nothing-to-burn');
};

export const showMissingSubject: Scene = async ({ openApp, capture }) => {
  const app = await openApp({ storedState: createCachedAccountState('pro') });
  await openNewDesign(app);
  await addPhoto(app, await createBlankImage('gray'));
  await app.tap('Remove background', 'switch');
  await app.waitForText('Erase by hand');
  await capture('no-subject');
};

export const showPhotoEditing: Scene = async ({ openApp, capture }) => {
  const app = await openApp({ storedState: createCachedAccountState('pro') });
  await openNewDesign(app);
  await chooseMaterial(app, 'Slate');
  await fitToItem(app, { diameterMm: 100 });
  await addPhoto(app);
  await app.tap('Laser-ready', 'switch');
  await capture('slate');
  await app.tap('Crop');
  await dragAcross(
    app,
    ['slider', 'Crop area'],
    { x: 0.82, y: 0.91 },
    { x: 0.76, y: 0.8 },
  );
  await capture('crop');
  await app.tap('Apply crop');
  await waitForSheetToClose(app);
  await app.tap('Remove background', 'switch');
  await waitForBackgroundRemoval(app);
  await app.tap(/^Invert/);
  await capture('background-removed');
  await app.tap('Touch up the cut-out');
  await dragAcross(
    app,
    ['img', 'Photo to touch up'],
    { x: 0.3, y: 0.66 },
    { x: 0.7, y: 0.66 },
  );
  await capture('touch-up');
};
