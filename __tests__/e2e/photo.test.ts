import sharp from 'sharp';
import { createCachedAccountState } from '../../dev/browser/cachedAccount';
import {
  chooseMaterial,
  fitToItem,
  getPagePoint,
  openNewDesign,
  readNumberField,
  selectTool,
  waitForSheetToClose,
} from '../../dev/browser/editorSteps';
import { confirmBurn, joinLaser } from '../../dev/browser/laserSteps';
import {
  addPhoto,
  createBlankImage,
  createCatPhoto,
  denyPermissions,
  dragAcross,
  pickPhoto,
  waitForBackgroundRemoval,
} from '../../dev/browser/photoSteps';
import { measureBounds } from '../support/gcodeInterpreter';
import { waitUntil } from '../support/waitUntil';
import { openTestApp } from './support/openTestApp';

const MAX_DARK_TONE = 80;
const MIN_LIGHT_TONE = 160;
const MASK_CANVAS = ['img', 'Photo to touch up'];

async function openEditor({ hasPro = true, materialName = '' } = {}) {
  const app = await openTestApp(
    hasPro ? { storedState: createCachedAccountState('pro') } : {},
  );
  await openNewDesign(app);
  if (materialName) {
    await chooseMaterial(app, materialName);
  }
  return app;
}

/** Returns the mean grey, from 0 to 255, of the screen around `point`. */
async function readTone({ page }, { x, y }) {
  const screenshot = await page.screenshot({
    clip: { x: x - 3, y: y - 3, width: 6, height: 6 },
  });
  const tones = await sharp(screenshot).greyscale().raw().toBuffer();
  return tones.reduce((sum, tone) => sum + tone, 0) / tones.length;
}

/** The canvas draws a photo some frames after an edit. Rejects when the tone never becomes the expected one. */
function waitForTone(app, point, isExpected) {
  return waitUntil(async () => isExpected(await readTone(app, point)));
}

/** The cat's cheek, and the sky beside it. */
async function locatePhotoParts(app) {
  return {
    cheek: await getPagePoint(app, 'selection-frame', 0.42, 0.56),
    sky: await getPagePoint(app, 'selection-frame', 0.12, 0.12),
  };
}

it('acceptance check 6: shows a photo on slate as light marks on dark, with invert "auto (on)"', async () => {
  const app = await openEditor({ materialName: 'Slate' });
  await fitToItem(app, { widthMm: 100, heightMm: 100, marginMm: 10 });
  await addPhoto(app);
  await app.waitForText('auto (on)');

  await app.tap('Preview');

  const piece = app.page
    .getByRole('img', { name: /in light marks on Slate/ })
    .last();
  const readPieceTone = async (u, v) => {
    const { x, y, width, height } = await piece.boundingBox();
    const side = Math.min(width, height);
    return readTone(app, {
      x: x + width / 2 + u * side,
      y: y + height / 2 + v * side,
    });
  };
  await waitUntil(
    async () => (await readPieceTone(-0.08, 0.05)) > MIN_LIGHT_TONE,
  );
  expect(await readPieceTone(0.42, 0)).toBeLessThan(MAX_DARK_TONE);
});

it('burns a pet on a round slate coaster, and none of its background', async () => {
  const app = await openTestApp({
    storedState: createCachedAccountState('pro'),
  });
  await joinLaser(app);
  await openNewDesign(app);
  await chooseMaterial(app, 'Slate');
  await fitToItem(app, { diameterMm: 40 });
  await addPhoto(app);
  await app.tap('Remove background', 'switch');
  await waitForBackgroundRemoval(app);

  await app.tap('Preview');
  await app.tap('Send & Burn');
  await confirmBurn(app);
  const { laser } = app.simulator;
  await waitUntil(() => laser.records.jobs.length === 1);
  laser.finishMotion();

  // With its background the photo would span 2 to 38 mm. The cat is about 20 mm wide.
  const { minX, maxX, maxY } = measureBounds(laser.records.burnSegments);
  expect(maxX - minX).toBeGreaterThan(17);
  expect(maxX - minX).toBeLessThan(24);
  expect(maxY).toBeLessThan(35);
});

it('fills a round item that is set after the photo', async () => {
  const app = await openEditor();
  await addPhoto(app);
  await fitToItem(app, { diameterMm: 100 });

  await app.tap('Fill the item');
  await app.page
    .getByRole('button', { name: 'Fill the item' })
    .waitFor({ state: 'detached' });

  expect([
    await readNumberField(app, 'Width'),
    await readNumberField(app, 'Height'),
  ]).toEqual([96, 96]);
});

it('burns the dark tones on slate once invert is turned off', async () => {
  const app = await openEditor({ materialName: 'Slate' });
  await addPhoto(app);
  const { cheek } = await locatePhotoParts(app);
  await waitForTone(app, cheek, tone => tone > MIN_LIGHT_TONE);

  await app.tap('Invert: auto (on)');
  await app.tap('Off', 'radio');

  await waitForTone(app, cheek, tone => tone < 120);
  expect(
    await app.page.getByRole('button', { name: 'Invert: off' }).count(),
  ).toBe(1);
});

it('redraws while a slider moves, and undoes the drag in one step', async () => {
  const app = await openEditor({ materialName: 'Slate' });
  await addPhoto(app);
  const { sky } = await locatePhotoParts(app);
  await waitForTone(app, sky, tone => tone > 140);

  await dragAcross(
    app,
    ['slider', 'Brightness'],
    { x: 0.5, y: 0.5 },
    { x: 0, y: 0.5 },
    () => waitForTone(app, sky, tone => tone < 125),
  );
  await app.tap('Undo');

  expect(
    await app.page
      .getByRole('slider', { name: 'Brightness' })
      .getAttribute('aria-valuetext'),
  ).toBe('0');
});

it('crops to a circle', async () => {
  const app = await openEditor();
  await addPhoto(app);

  await app.tap('Crop');
  await app.tap('Circle', 'radio');
  await app.tap('Apply crop');
  await waitForSheetToClose(app);

  expect([
    await readNumberField(app, 'Width'),
    await readNumberField(app, 'Height'),
  ]).toEqual([60, 60]);
});

it('removes the background, and restores a part of it with the Keep brush', async () => {
  const app = await openEditor({ materialName: 'Slate' });
  await addPhoto(app);
  const { sky } = await locatePhotoParts(app);
  await app.tap('Remove background', 'switch');
  await waitForBackgroundRemoval(app);
  await waitForTone(app, sky, tone => tone < MAX_DARK_TONE);

  await app.tap('Touch up the cut-out');
  await app.tap('Keep', 'radio');
  await dragAcross(app, MASK_CANVAS, { x: 0.17, y: 0.2 }, { x: 0.17, y: 0.5 });
  await app.tap('Apply');
  await waitForSheetToClose(app);

  await waitForTone(app, sky, tone => tone > 140);
  expect(
    await app.page
      .getByRole('switch', { name: 'Remove background' })
      .isChecked(),
  ).toBe(true);
});

it('closes Touch up completely, although the photo is redrawn while it closes', async () => {
  const app = await openEditor();
  await addPhoto(app, await createBlankImage('gray'));
  await app.tap('Laser-ready', 'switch');
  await app.tap('Remove background', 'switch');
  await app.tap('Erase by hand');
  await app.tap('Photo to touch up', 'img');

  await app.tap('Apply');
  await waitForSheetToClose(app);
  await app.tap('Touch up the cut-out');

  expect(
    await app.page.getByRole('button', { name: 'Undo stroke' }).isDisabled(),
  ).toBe(true);
});

it('asks before it discards brush strokes', async () => {
  const app = await openEditor();
  await addPhoto(app, await createBlankImage('gray'));
  await app.tap('Remove background', 'switch');
  await app.tap('Erase by hand');
  await dragAcross(app, MASK_CANVAS, { x: 0.3, y: 0.5 }, { x: 0.7, y: 0.5 });

  await app.tap('Close');
  await app.page
    .getByRole('dialog', { name: 'Touch up' })
    .waitFor({ state: 'detached' });
  await app.tap('Keep editing');

  expect(
    await app.page.getByRole('button', { name: 'Undo stroke' }).isEnabled(),
  ).toBe(true);
});

it('shows a free user the Paywall in place of turning Laser-ready on', async () => {
  const app = await openEditor({ hasPro: false });
  await addPhoto(app);

  await app.tap('Laser-ready', 'switch');

  await app.waitForText('Start 7-day trial');
  await app.tap('Close');
  expect(
    await app.page.getByRole('switch', { name: 'Laser-ready' }).isChecked(),
  ).toBe(false);
});

it('still imports from Files when the camera and the gallery are denied', async () => {
  const app = await openEditor();
  await denyPermissions(app, ['camera', 'photos']);
  await selectTool(app, 'Photo');
  await app.tap(/Take a photo/);
  await app.waitForText('Allow camera in Settings');
  await app.tap(/Choose from gallery/);
  await app.waitForText('allow photos in Settings');

  await pickPhoto(app, 'Choose from Files', await createCatPhoto());

  await waitForSheetToClose(app);
  expect(await readNumberField(app, 'Width')).toBe(80);
});
