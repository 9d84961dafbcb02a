import { readNumberField } from '../../dev/browser/editorSteps';
import {
  changeLaserModel,
  confirmBurn,
  confirmOrigin,
  getButton,
  reachConfirmation,
  waitForStatus,
} from '../../dev/browser/laserSteps';
import { createCoaster, createTag } from '../../dev/browser/sampleDesigns';
import { createLinePath, dragFingers } from '../../dev/browser/touchSteps';
import { translateDesign } from '../../src/engine/design/transformObjects';
import { calculateBounds } from '../../src/engine/geometry/bounds';
import { waitUntil } from '../support/waitUntil';
import { openPreviewOf } from './support/openPreviewOf';
import { pausePageClock } from './support/pageClock';

function measureEndPoints(segments) {
  return calculateBounds([segments.flatMap(({ to }) => [to.x, to.y])]);
}

function closeToBounds(minX, minY, maxX, maxY) {
  return {
    minX: expect.closeTo(minX, 1),
    minY: expect.closeTo(minY, 1),
    maxX: expect.closeTo(maxX, 1),
    maxY: expect.closeTo(maxY, 1),
  };
}

describe('Frame', () => {
  it('acceptance check 11: says "Laser not found" within 5 s when the laser is off', async () => {
    const app = await openPreviewOf(createTag());
    await app.waitForText(/^\d+ s$/);
    app.simulator.laser.powerOff();
    await app.page.clock.install();
    await pausePageClock(app);

    await app.tap('Frame');
    await waitForStatus(app, 'Connecting');
    await app.page.clock.runFor(5000);

    await app.waitForText(
      "Laser not found. Check it's on and you're on its Wi-Fi",
    );
  });

  it("traces the design's bounds with the beam off, after the origin step", async () => {
    const app = await openPreviewOf(createTag());
    const { laser } = app.simulator;

    await app.tap('Frame');
    await app.waitForText('Move the head to the front-left corner');
    await confirmOrigin(app);
    await waitUntil(() => laser.records.movesOutsideJob.length >= 5);

    expect(measureEndPoints(laser.records.movesOutsideJob)).toEqual(
      closeToBounds(6.5, 6.5, 13.5, 13.5),
    );
    expect(laser.records.burnSegments).toEqual([]);
  });

  it.each(['Stop', 'Back'])('ends on %s', async buttonName => {
    const app = await openPreviewOf(await createCoaster(), {
      simulator: { timeScale: 0.02 },
    });
    const { laser } = app.simulator;
    await app.tap('Frame');
    await confirmOrigin(app);
    await waitUntil(() => laser.state === 'Run');

    await app.tap(buttonName);

    await waitUntil(() => laser.state === 'Idle');
    expect(laser.records.receivedText).toContain('\x18');
  });
});

describe('Send & Burn', () => {
  it('sends nothing when the confirmation is closed', async () => {
    const app = await openPreviewOf(createTag());

    await app.tap('Send & Burn');
    await reachConfirmation(app);
    await app.tap('Close');
    await getButton(app, 'Start burn').waitFor({ state: 'detached' });

    expect(app.simulator.laser.records.uploads).toEqual([]);
  });

  it('ignores a second tap that lands on "Start burn" as it appears', async () => {
    const app = await openPreviewOf(createTag(), {
      simulator: { homingCorner: 'frontLeft' },
    });
    const wasDisabled = app.page.evaluate(`new Promise(resolve =>
      new MutationObserver(() => {
        const button = document.querySelector('[aria-label="Start burn"]');
        if (button) resolve(button.disabled);
      }).observe(document.body, { childList: true, subtree: true }))`);

    await app.tap('Send & Burn');

    expect(await wasDisabled).toBe(true);
  });

  it('burns with the power that is still being typed', async () => {
    const app = await openPreviewOf(createTag());

    await app.page.getByRole('textbox', { name: 'Cut power' }).fill('37');
    // A click event leaves the field focused, as a tap on a phone does.
    await getButton(app, 'Send & Burn').dispatchEvent('click');
    await confirmBurn(app);
    await waitForStatus(app, 'Done');

    const { burnSegments } = app.simulator.laser.records;
    expect(burnSegments.at(-1).powerPercent).toBeCloseTo(37);
  });

  it('cannot start at a fire risk until the user accepts it', async () => {
    const app = await openPreviewOf(await createCoaster());
    await app.fill('Engrave speed', '100');

    await app.tap('Send & Burn');
    await reachConfirmation(app);
    await waitUntil(() => getButton(app, 'Frame').isEnabled());
    expect(await getButton(app, 'Start burn').isEnabled()).toBe(false);
    await app.tap('I understand the fire risk', 'checkbox');

    await waitUntil(() => getButton(app, 'Start burn').isEnabled());
  });

  it('is blocked until a design outside the bed is moved onto it', async () => {
    const design = translateDesign(createTag(), { x: 90, y: 0 });
    const app = await openPreviewOf(design);

    await app.waitForText('Design exceeds laser bed');
    expect(await getButton(app, 'Send & Burn').isEnabled()).toBe(false);
    await app.tap('Move it onto the bed');

    await waitUntil(() => getButton(app, 'Send & Burn').isEnabled());
  });

  it('is blocked until a material is chosen for another laser', async () => {
    const app = await openPreviewOf(createTag());

    await changeLaserModel(app, 'T1-12W');
    expect(await getButton(app, 'Send & Burn').isEnabled()).toBe(false);
    await app.tap('Choose a material');
    await app.tap('Cork', 'radio');

    await waitUntil(() => getButton(app, 'Send & Burn').isEnabled());
  });
});

describe('Position', () => {
  async function openPositionWithHead(design) {
    const app = await openPreviewOf(design);
    await app.tap('Position');
    await app.tap('Use the laser to position it');
    await confirmOrigin(app);
    return app;
  }

  it('burns the item where the head was jogged to', async () => {
    const app = await openPositionWithHead(createTag());

    await app.tap('50 mm', 'radio');
    await app.tap('Move the head right');
    await app.tap('10 mm', 'radio');
    await app.tap('Move the head back');
    await app.tap('Move the head back');
    await app.waitForText('Head at 50, 20 mm');
    await app.tap('Put the item under the laser by its centre');
    await app.tap('Done');
    await app.tap('Send & Burn');
    await confirmBurn(app);
    await waitForStatus(app, 'Done');

    expect(measureEndPoints(app.simulator.laser.records.burnSegments)).toEqual(
      closeToBounds(46.5, 16.5, 53.5, 23.5),
    );
  });

  it('refuses a position from which the design would leave the bed', async () => {
    const app = await openPositionWithHead(createTag());

    await app.tap('Put the item under the laser by its centre');

    await app.waitForText('the design would leave the bed');
    expect(await readNumberField(app, 'From the left')).toBe(0);
  });

  it('stops a dragged item at the edges of the bed', async () => {
    const app = await openPreviewOf(createTag());
    await app.tap('Position');
    const map = app.page
      .getByRole('dialog')
      .getByRole('img', { name: /^Bed map/ });
    await map.tap({ trial: true });
    const { x, y, width, height } = await map.boundingBox();

    await dragFingers(app.page, [
      createLinePath(
        { x: x + 10, y: y + height - 10 },
        { x: x + width + 60, y: y - 60 },
      ),
    ]);

    await waitUntil(
      async () => (await readNumberField(app, 'From the left')) > 0,
    );
    expect(await readNumberField(app, 'From the left')).toBe(80);
    expect(await readNumberField(app, 'From the front')).toBe(80);
  });
});
