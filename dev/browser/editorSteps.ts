import type { Point } from '../../src/engine/geometry/types';
import type { AppSession } from './openApp';
import { createLinePath, dragFingers, waitForFrame } from './touchSteps';

export type ItemOptions = { marginMm?: number } & (
  | { widthMm: number; heightMm: number }
  | { diameterMm: number }
);

function getField({ page }: AppSession, label: string) {
  return page.getByRole('textbox', { name: label, exact: true }).last();
}

export async function waitForSheetToClose({ page }: AppSession): Promise<void> {
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** From Home. */
export async function openNewDesign(app: AppSession): Promise<void> {
  await app.tap('New design');
  await app.page.getByRole('img', { name: 'Canvas, empty' }).waitFor();
}

/** On a phone the selection's panel covers the toolbar, so this closes it first. */
export async function selectTool(
  app: AppSession,
  toolName: string,
): Promise<void> {
  const toolbar = app.page.getByRole('toolbar', { name: 'Tools' });
  if (!(await toolbar.isVisible())) {
    await app.tap('Done');
  }
  await toolbar.getByRole('button', { name: toolName, exact: true }).tap();
}

/** A newline in `text` starts a line. The text stays selected. */
export async function addText(app: AppSession, text: string): Promise<void> {
  await selectTool(app, 'Text');
  await app.page
    .getByPlaceholder('Type a name')
    .and(app.page.locator(':focus'))
    .waitFor();
  await app.fill('Text', text);
}

/** `shapeName` is the tile's label, such as "Heart". The shape stays selected. */
export async function addShape(
  app: AppSession,
  shapeName: string,
  style: 'Solid' | 'Border' = 'Solid',
): Promise<void> {
  await selectTool(app, 'Shape');
  const sheet = app.page.getByRole('dialog', { name: 'Add a shape' });
  await sheet.getByRole('radio', { name: style }).tap();
  await sheet.getByRole('button', { name: shapeName, exact: true }).tap();
  await waitForSheetToClose(app);
}

export async function chooseMaterial(
  app: AppSession,
  materialName: string,
): Promise<void> {
  await app.tap(/^Material: /);
  await app.tap(materialName, 'radio');
  await waitForSheetToClose(app);
}

export async function fitToItem(
  app: AppSession,
  item: ItemOptions,
): Promise<void> {
  await app.tap(/^Fit to material/);
  if ('diameterMm' in item) {
    await app.tap('Circle', 'radio');
    await app.fill('Diameter', String(item.diameterMm));
  } else {
    await app.tap('Rectangle', 'radio');
    await app.fill('Item width', String(item.widthMm));
    await app.fill('Item height', String(item.heightMm));
  }
  if (item.marginMm !== undefined) {
    await app.fill('Margin', String(item.marginMm));
  }
  await app.tap(/^(Fit design|Set item)$/);
  await waitForSheetToClose(app);
}

/** `name` is the row's title in the Layers sheet. */
export async function selectLayer(
  app: AppSession,
  name: string,
): Promise<void> {
  await app.tap('Layers');
  await app.tap(`Select ${name}`);
  await waitForSheetToClose(app);
}

export async function readNumberField(
  app: AppSession,
  label: string,
): Promise<number> {
  return Number(await getField(app, label).inputValue());
}

/** Returns the element's box on the page, once it has stopped moving. */
async function getSettledBox({ page }: AppSession, testId: string) {
  let previousBox = null;
  for (;;) {
    await waitForFrame(page);
    await waitForFrame(page);
    const box = await page.getByTestId(testId).boundingBox();
    if (box && JSON.stringify(box) === JSON.stringify(previousBox)) {
      return box;
    }
    previousBox = box;
  }
}

/** `u` and `v` run from 0 at the element's top left to 1 at its bottom right. */
export async function getPagePoint(
  app: AppSession,
  testId: 'editor-canvas' | 'selection-frame' | 'rotate-handle',
  u = 0.5,
  v = 0.5,
): Promise<Point> {
  const { x, y, width, height } = await getSettledBox(app, testId);
  return { x: x + u * width, y: y + v * height };
}

export function dragBy(
  app: AppSession,
  from: Point,
  offset: Point,
  beforeRelease?: () => Promise<unknown>,
): Promise<void> {
  const to = { x: from.x + offset.x, y: from.y + offset.y };
  return dragFingers(app.page, [createLinePath(from, to)], beforeRelease);
}

/** In Draw mode. `offsets` are in points from the centre of the canvas. */
export async function drawStroke(
  app: AppSession,
  offsets: Point[],
): Promise<void> {
  const center = await getPagePoint(app, 'editor-canvas');
  await dragFingers(app.page, [
    offsets.map(({ x, y }) => ({ x: center.x + x, y: center.y + y })),
  ]);
}
