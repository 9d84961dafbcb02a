import { selectTool, waitForSheetToClose } from './editorSteps';
import type { AppSession } from './openApp';

/** A 56 by 22 mm mountain badge with snow in white, and a red hairline hole at each end. */
export const PATCH_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="60mm" height="30mm" viewBox="0 0 120 60">
  <style>.hole { fill: none; stroke: red; stroke-width: 0.2 }</style>
  <defs><path id="pine" d="M0 -20l7 11h-4l6 9h-7v4h-4v-4h-7l6-9h-4z"/></defs>
  <path d="M24 52L52 8l14 21 8-11 22 34z"/>
  <path fill="#fff" d="M52 14l7 11-4-2-3 5-3-5-4 2zM74 24l4 6-3-1-2 3-3-3z"/>
  <use href="#pine" x="44" y="46" fill="#fff"/>
  <use href="#pine" transform="translate(62 47) scale(.7)" fill="#fff"/>
  <circle class="hole" cx="8" cy="36" r="4"/>
  <circle class="hole" cx="112" cy="36" r="4"/>
</svg>`;

export function wrapSvg(content: string, attributes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`;
}

/** Answers the picker that `openPicker`, by default the Import tool, opens. */
export async function pickImportFile(
  app: AppSession,
  content: string | Buffer,
  openPicker = () => selectTool(app, 'Import'),
): Promise<void> {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    openPicker(),
  ]);
  await chooser.setFiles({
    name: 'mountain-badge.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(content),
  });
}

/** `colorName` is the start of a row's name, such as "Red thin lines". */
export function getColorOperation(
  { page }: AppSession,
  colorName: string,
  operationName: string,
) {
  return page
    .getByRole('radiogroup', { name: colorName })
    .last()
    .getByRole('radio', { name: operationName });
}

export async function confirmSvgImport(app: AppSession): Promise<void> {
  await app.tap('Add to design');
  await waitForSheetToClose(app);
}

/** Returns about 4 MB of small shapes, which take long enough to show progress. */
export function createLargeSvg(): string {
  const circles = Array.from(
    { length: 100000 },
    (_, index) =>
      `<circle cx="${index % 400}" cy="${Math.floor(index / 400)}" r=".4"/>`,
  );
  return wrapSvg(circles.join(''), 'viewBox="0 0 400 250"');
}
