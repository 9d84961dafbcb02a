import {
  addShape,
  addText,
  chooseMaterial,
  openNewDesign,
  readNumberField,
  waitForSheetToClose,
} from '../../dev/browser/editorSteps';
import { confirmBurn, joinLaser } from '../../dev/browser/laserSteps';
import { createCatPhoto } from '../../dev/browser/photoSteps';
import {
  confirmSvgImport,
  createLargeSvg,
  getColorOperation,
  PATCH_SVG,
  pickImportFile,
  wrapSvg,
} from '../../dev/browser/svgSteps';
import { measureBounds } from '../support/gcodeInterpreter';
import { waitUntil } from '../support/waitUntil';
import { openTestApp } from './support/openTestApp';

async function openEditor() {
  const app = await openTestApp();
  await openNewDesign(app);
  return app;
}

async function tapSlider({ page }, name, fraction) {
  const slider = page.getByRole('slider', { name });
  await slider.scrollIntoViewIfNeeded();
  const { width, height } = await slider.boundingBox();
  await slider.tap({ position: { x: fraction * width, y: height / 2 } });
}

/** Splits `segments` wherever the head moved with the beam off. */
function splitIntoPaths(segments) {
  const paths = [];
  segments.forEach((segment, index) => {
    const previous = segments[index - 1]?.to;
    if (
      !previous ||
      Math.hypot(previous.x - segment.from.x, previous.y - segment.from.y) >
        0.05
    ) {
      paths.push([]);
    }
    paths.at(-1).push(segment);
  });
  return paths;
}

it('burns a hat patch as engraving, then its holes, then its outline', async () => {
  const app = await openTestApp();
  await joinLaser(app);
  await openNewDesign(app);
  await chooseMaterial(app, 'Leatherette');
  await pickImportFile(app, PATCH_SVG);
  await confirmSvgImport(app);
  await addText(app, 'Riley');
  await app.fill('Size', '12');
  await tapSlider(app, 'Arc', 0.6);
  await app.fill('Y', '60');
  await addShape(app, 'Rectangle', 'Border');
  await app.tap('Layers');
  await app.tap('Select all');
  await app.tap('Close');
  await waitForSheetToClose(app);
  await app.tap('Add cut line');
  await app.page.getByRole('img', { name: 'Canvas, 4 objects' }).waitFor();
  const outlineWidthMm = await readNumberField(app, 'Width');

  await app.tap('Preview');
  await app.tap('Send & Burn');
  await confirmBurn(app);
  const { laser } = app.simulator;
  await waitUntil(() => laser.records.jobs.length === 1);
  laser.finishMotion();

  const { burnSegments, jobs } = laser.records;
  const cutFeed = burnSegments.at(-1).feedMmPerMin;
  const firstCutIndex = burnSegments.findIndex(
    segment => segment.feedMmPerMin === cutFeed,
  );
  const cuts = burnSegments.slice(firstCutIndex);
  const cutWidthsMm = splitIntoPaths(cuts)
    .map(measureBounds)
    .map(({ minX, maxX }) => maxX - minX);
  expect(jobs).toMatchObject([{ outcome: 'completed' }]);
  expect(firstCutIndex).toBeGreaterThan(100);
  expect(cuts.filter(segment => segment.feedMmPerMin !== cutFeed)).toEqual([]);
  expect(cutWidthsMm).toEqual(
    [4, 4, outlineWidthMm].map(widthMm => expect.closeTo(widthMm, 0)),
  );
});

describe('the import sheet', () => {
  it("offers the file's own size, and Cut for its hairlines", async () => {
    const app = await openEditor();

    await pickImportFile(app, PATCH_SVG);

    expect(await readNumberField(app, 'Import width')).toBe(56);
    expect(
      await getColorOperation(app, 'Red thin lines', 'Cut').isChecked(),
    ).toBe(true);
  });

  it('warns that hairlines are not cut on slate', async () => {
    const app = await openEditor();
    await chooseMaterial(app, 'Slate');

    await pickImportFile(app, PATCH_SVG);

    expect(await app.page.getByText(/can't be cut/).innerText()).toBe(
      "Slate can't be cut, so cuts will be burnt as outlines.",
    );
  });

  it('adds the artwork at a width that is still being typed', async () => {
    const app = await openEditor();
    await pickImportFile(app, PATCH_SVG);

    await app.page.getByRole('textbox', { name: 'Import width' }).fill('28,5');
    await confirmSvgImport(app);

    expect(await readNumberField(app, 'Width')).toBe(28.5);
  });

  it('asks for an operation before it adds an all-white file', async () => {
    const app = await openEditor();
    await pickImportFile(
      app,
      wrapSvg(
        '<circle cx="20" cy="20" r="20" fill="#fff"/>',
        'width="40mm" viewBox="0 0 40 40"',
      ),
    );
    await app.waitForText('Everything in this SVG is white');
    expect(
      await app.page
        .getByRole('button', { name: 'Add to design' })
        .isDisabled(),
    ).toBe(true);

    await getColorOperation(app, 'White areas', 'Engrave').tap();
    await confirmSvgImport(app);

    expect(await readNumberField(app, 'Width')).toBe(40);
  });

  it('takes another file after one that it could not read', async () => {
    const app = await openEditor();
    await pickImportFile(app, PATCH_SVG.slice(0, 200));
    await app.waitForText("Couldn't read this SVG");

    await pickImportFile(app, PATCH_SVG, () => app.tap('Choose another file'));

    expect(await readNumberField(app, 'Import width')).toBe(56);
  });

  it('closes by itself once an image has joined the design', async () => {
    const app = await openTestApp({ hasMotion: true });
    await openNewDesign(app);

    await pickImportFile(app, await createCatPhoto(64));
    await app.page.getByRole('img', { name: 'Canvas, 1 object' }).waitFor();
    await waitForSheetToClose(app);
    await app.tap('Done');

    expect(await app.page.getByRole('dialog').count()).toBe(0);
  });

  it('leaves the design empty when it is closed during a long import', async () => {
    const app = await openEditor();
    await pickImportFile(app, createLargeSvg());

    await app.tap('Close');
    await waitForSheetToClose(app);

    expect(
      await app.page.getByRole('img', { name: 'Canvas, empty' }).count(),
    ).toBe(1);
  });
});

it('measures an SVG on the canvas again when one of its colours is ignored', async () => {
  const app = await openEditor();
  await pickImportFile(app, PATCH_SVG);
  await confirmSvgImport(app);

  await getColorOperation(app, 'Red thin lines', 'Ignore').tap();

  await waitUntil(async () => (await readNumberField(app, 'Width')) !== 56);
  expect(await readNumberField(app, 'Width')).toBe(36);
});
