import {
  addShape,
  addText,
  chooseMaterial,
  dragBy,
  drawStroke,
  fitToItem,
  getPagePoint,
  openNewDesign,
  selectLayer,
  selectTool,
  waitForSheetToClose,
} from '../../browser/editorSteps';
import type { Scene } from '../scene';

export const designCoaster: Scene = async ({ openApp, capture }) => {
  const app = await openApp();
  await openNewDesign(app);
  await capture('empty');
  await addText(app, 'Sam &\nLee');
  await capture('text-on-bed');
  await fitToItem(app, { diameterMm: 100, marginMm: 4 });
  await app.fill('Size', '24');
  await selectTool(app, 'Shape');
  await capture('shapes');
  await app.tap('Ring');
  await waitForSheetToClose(app);
  await capture('shape');
  await selectLayer(app, 'Sam & Lee');
  await capture('text');
  await dragBy(
    app,
    await getPagePoint(app, 'selection-frame', 1, 1),
    { x: 12, y: 12 },
    () => capture('resizing'),
  );
  await dragBy(
    app,
    await getPagePoint(app, 'selection-frame'),
    { x: 0, y: -30 },
    () => capture('snapping'),
  );
  await app.page
    .getByRole('button', { name: 'Add cut line' })
    .scrollIntoViewIfNeeded();
  await capture('text-options');
  await app.tap('Layers');
  await app.tap('Select all');
  await capture('layers');
  await app.tap('Done');
  await waitForSheetToClose(app);
  await capture('multi-selection');
  await app.tap(/^Fit to material/);
  await capture('fit');
  await app.fill('Diameter', '250');
  await capture('fit-error');
};

export const showWarnings: Scene = async ({ openApp, capture }) => {
  const app = await openApp({ laserModel: 'A4_400' });
  await openNewDesign(app);
  await app.tap('Layers');
  await capture('layers-empty');
  await app.tap('Close');
  await waitForSheetToClose(app);
  await chooseMaterial(app, 'Slate');
  await fitToItem(app, { widthMm: 200, heightMm: 100 });
  await capture('empty-item');
  await addText(app, 'The Featherstonehaugh family of 東京');
  await capture('missing-characters');
  await addShape(app, 'Star');
  await app.fill('X', '-12');
  await capture('outside-bed');
  await app.tap('Layers');
  await app.tap('Lock Star');
  await app.tap('Done');
  await waitForSheetToClose(app);
  await capture('locked');
  await app.tap(/^Design: /);
  await capture('title-menu');
};

export const drawHeart: Scene = async ({ openApp, capture }) => {
  const app = await openApp();
  await openNewDesign(app);
  await selectTool(app, 'Draw');
  const heart = Array.from({ length: 41 }, (_, index) => {
    const angle = (index / 40) * 2 * Math.PI;
    return {
      x: 72 * Math.sin(angle) ** 3,
      y:
        -58 * Math.cos(angle) +
        22 * Math.cos(2 * angle) +
        9 * Math.cos(3 * angle),
    };
  });
  await drawStroke(app, heart);
  await app.tap('Eraser', 'radio');
  await drawStroke(app, [
    { x: 30, y: 0 },
    { x: 50, y: 10 },
    { x: 80, y: 20 },
  ]);
  await capture('draw');
  await app.tap('Done');
  await capture('drawing');
};

export const browseArt: Scene = async ({ openApp, capture }) => {
  const app = await openApp();
  await openNewDesign(app);
  await chooseMaterial(app, 'Slate');
  await selectTool(app, 'Art');
  await capture('art');
  const searchField = app.page.getByRole('dialog').locator('input');
  await searchField.fill('zeppelin');
  await app.waitForText('zeppelin');
  await capture('art-no-match');
  await searchField.fill('cat');
  await app.tap('Cat');
  await waitForSheetToClose(app);
  await app.tap('Cut', 'radio');
  await app.page.getByText("Slate can't be cut").scrollIntoViewIfNeeded();
  await capture('cut-on-slate');
  for (let copyIndex = 0; copyIndex < 8; copyIndex++) {
    await app.tap('Duplicate');
  }
  await app.tap('Layers');
  await capture('layers-long');
};
