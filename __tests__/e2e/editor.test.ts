import {
  addShape,
  addText,
  dragBy,
  drawStroke,
  fitToItem,
  getPagePoint,
  openNewDesign,
  readNumberField,
  selectTool,
  waitForSheetToClose,
} from '../../dev/browser/editorSteps';
import {
  createCoaster,
  createDraftState,
} from '../../dev/browser/sampleDesigns';
import { createLinePath, dragFingers } from '../../dev/browser/touchSteps';
import { openTestApp } from './support/openTestApp';

async function openEditor(options?) {
  const app = await openTestApp(options);
  await openNewDesign(app);
  return app;
}

/** The rectangle is 36 mm square and centred on the 100 mm bed. */
async function openEditorWithSquare() {
  const app = await openEditor();
  await addShape(app, 'Rectangle');
  return app;
}

/** A gesture reaches the store a frame after it ends. */
async function readChangedField(app, label, previousValue) {
  await app.page.waitForFunction(
    ([name, value]) =>
      Number(
        document.querySelector(`input[aria-label="${name}"]`)?.value ?? value,
      ) !== value,
    [label, previousValue],
  );
  return readNumberField(app, label);
}

function waitForHeading(app, name) {
  return app.page.getByRole('heading', { name, exact: true }).waitFor();
}

async function tapCanvas(app, point) {
  await app.page.touchscreen.tap(point.x, point.y);
}

it('acceptance check 7: fits a design to a 90 × 90 mm rectangle with a 2 mm margin: its longer side is 86 mm', async () => {
  const app = await openEditor();
  await addText(app, 'Sam &\nLee');

  await fitToItem(app, { widthMm: 90, heightMm: 90, marginMm: 2 });

  const sides = [
    await readNumberField(app, 'Width'),
    await readNumberField(app, 'Height'),
  ];
  expect(Math.max(...sides)).toBe(86);
});

it('keeps the Fit sheet open and states the range of an item larger than the bed', async () => {
  const app = await openEditor();
  await app.tap('Fit to material');
  await app.fill('Item width', '150');

  await app.tap('Set item');

  expect(
    await app.page.getByRole('dialog').getByRole('alert').innerText(),
  ).toBe('Enter a number from 5 to 100');
});

describe('touch', () => {
  it('moves an object with the finger, and undoes the drag in one step', async () => {
    const app = await openEditorWithSquare();

    await dragBy(app, await getPagePoint(app, 'selection-frame'), {
      x: 40,
      y: -40,
    });
    const movedX = await readChangedField(app, 'X', 32);
    const movedY = await readNumberField(app, 'Y');
    await app.tap('Undo');

    expect(Math.min(movedX, movedY)).toBeGreaterThan(40);
    expect(await readChangedField(app, 'X', movedX)).toBe(32);
  });

  it('draws the object under the finger before the drag ends', async () => {
    const app = await openEditorWithSquare();
    const ink = app.page
      .getByTestId('editor-canvas')
      .locator('path[fill-rule="nonzero"]');
    const start = await getPagePoint(app, 'selection-frame');
    let box;

    await dragBy(app, start, { x: 40, y: 0 }, async () => {
      await getPagePoint(app, 'selection-frame');
      box = await ink.boundingBox();
    });

    expect(box.x + box.width / 2 - start.x).toBeCloseTo(40, -1);
  });

  it('snaps a small drift back to the centre', async () => {
    const app = await openEditorWithSquare();

    await dragBy(app, await getPagePoint(app, 'selection-frame'), {
      x: 4,
      y: 40,
    });
    await readChangedField(app, 'Y', 32);

    expect(await readNumberField(app, 'X')).toBe(32);
  });

  it('resizes by a corner, with the opposite corner fixed', async () => {
    const app = await openEditorWithSquare();

    await dragBy(app, await getPagePoint(app, 'selection-frame', 1, 0), {
      x: 40,
      y: -40,
    });

    expect(await readChangedField(app, 'Width', 36)).toBeGreaterThan(44);
    expect([
      await readNumberField(app, 'X'),
      await readNumberField(app, 'Y'),
    ]).toEqual([32, 32]);
  });

  it('rotates by the handle', async () => {
    const app = await openEditorWithSquare();
    const handle = await getPagePoint(app, 'rotate-handle');
    const center = await getPagePoint(app, 'selection-frame');

    await dragBy(app, handle, { x: -90, y: center.y - handle.y });

    expect(await readChangedField(app, 'Rotation', 0)).toBe(90);
  });

  it('zooms with two fingers and leaves the object where it is', async () => {
    const app = await openEditorWithSquare();
    const center = await getPagePoint(app, 'selection-frame');
    const leftEdge = await getPagePoint(app, 'selection-frame', 0, 0);

    await dragFingers(
      app.page,
      [-1, 1].map(side =>
        createLinePath(
          { x: center.x + 20 * side, y: center.y },
          { x: center.x + 90 * side, y: center.y },
        ),
      ),
    );
    await app.page.getByRole('button', { name: 'Zoom to the bed' }).waitFor();

    expect((await getPagePoint(app, 'selection-frame', 0, 0)).x).toBeLessThan(
      leftEdge.x - 20,
    );
    expect([
      await readNumberField(app, 'X'),
      await readNumberField(app, 'Width'),
    ]).toEqual([32, 36]);
  });

  it('selects the text inside a ring with a tap', async () => {
    const app = await openEditor();
    await addText(app, 'Sam');
    await addShape(app, 'Ring');

    await tapCanvas(app, await getPagePoint(app, 'selection-frame'));
    await waitForHeading(app, 'Text');

    expect(
      await app.page.getByRole('textbox', { name: 'Text' }).inputValue(),
    ).toBe('Sam');
  });

  it('adds an object to the selection with a long press', async () => {
    const app = await openEditor();
    await addText(app, 'Sam');
    await addShape(app, 'Ring');

    await dragFingers(
      app.page,
      [[await getPagePoint(app, 'selection-frame')]],
      () => waitForHeading(app, '2 objects'),
    );
    await app.tap('Delete');

    await app.waitForText('What shall we make?');
    expect(
      await app.page.getByRole('img', { name: 'Canvas, empty' }).count(),
    ).toBe(1);
  });

  it('draws with a finger, and undoes one stroke at a time', async () => {
    const app = await openEditor();
    await selectTool(app, 'Draw');
    await app.waitForText('Burning a drawing needs Pro');
    await drawStroke(app, createLinePath({ x: -50, y: 0 }, { x: 50, y: 0 }));
    await drawStroke(app, createLinePath({ x: 0, y: -50 }, { x: 0, y: 50 }));

    await app.tap('Undo');
    await app.tap('Done');
    await waitForHeading(app, 'Drawing');

    expect(await readNumberField(app, 'Height')).toBe(1);
    expect(await readNumberField(app, 'Width')).toBeGreaterThan(20);
  });
});

it('focuses the field of a new text while its panel slides in', async () => {
  const app = await openEditor({ hasMotion: true });

  await addText(app, 'Sam');

  expect(
    await app.page.getByRole('textbox', { name: 'Text' }).inputValue(),
  ).toBe('Sam');
});

it('names a character that the font lacks', async () => {
  const app = await openEditor();

  await addText(app, 'Sam 東');

  expect(await app.page.getByRole('alert').innerText()).toContain(
    'Great Vibes has no 東',
  );
});

it('keeps the focused field in view when the window gets shorter, as under a keyboard', async () => {
  const app = await openEditorWithSquare();
  const field = app.page.getByRole('textbox', { name: 'Height' });
  await field.tap();

  await app.page.setViewportSize({ width: 390, height: 330 });

  const isInView = await app.page.waitForFunction(input => {
    const { x, bottom } = input.getBoundingClientRect();
    return document.elementFromPoint(x + 2, bottom - 2) === input;
  }, await field.elementHandle());
  expect(await isInView.jsonValue()).toBe(true);
});

it('keeps the draft across a restart', async () => {
  const app = await openEditor();
  await addText(app, 'Sam & Lee');
  await app.page.waitForFunction(() =>
    localStorage['persist:editor']?.includes('Sam & Lee'),
  );

  await app.restart();
  await app.tap(/Continue editing/);

  await app.page.getByRole('button', { name: 'Design: Sam & Lee' }).waitFor();
  expect(
    await app.page
      .getByRole('img', { name: /^Canvas/ })
      .getAttribute('aria-label'),
  ).toBe('Canvas, 1 object');
});

it('asks for a material when the preset of the draft is gone', async () => {
  const design = { ...(await createCoaster()), materialId: 'deleted-preset' };
  const app = await openTestApp({ storedState: createDraftState(design) });

  await app.tap(/Continue editing/);
  await app.waitForText('Choose a material to get the right settings');
  await app.tap('Slate', 'radio');
  await waitForSheetToClose(app);

  expect(
    await app.page
      .getByRole('button', { name: /^Material: / })
      .last()
      .innerText(),
  ).toContain('Slate');
});
