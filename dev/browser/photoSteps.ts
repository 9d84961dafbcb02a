import sharp from 'sharp';
import type { Point } from '../../src/engine/geometry/types';
import { selectTool, waitForSheetToClose } from './editorSteps';
import type { AppSession } from './openApp';
import { createLinePath, dragFingers } from './touchSteps';

const CAT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1200 900">
  <linearGradient id="garden" x2="0" y2="1"><stop stop-color="#8db4c4"/><stop offset="1" stop-color="#24502c"/></linearGradient>
  <radialGradient id="fur" cy="0.6" r="0.7"><stop stop-color="#ffe6c4"/><stop offset="1" stop-color="#c9691c"/></radialGradient>
  <filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="0.09 0.02" numOctaves="3"/><feColorMatrix type="saturate" values="0"/></filter>
  <rect width="1200" height="900" fill="url(#garden)"/>
  <ellipse cx="600" cy="900" rx="270" ry="310" fill="url(#fur)"/>
  <path d="M375 400 385 120 540 240H660L815 120 825 400C860 590 730 680 600 680S340 590 375 400Z" fill="url(#fur)"/>
  <path d="M415 300 412 180 495 250ZM785 300 788 180 705 250ZM570 500H630L600 540Z" fill="#a3452f"/>
  <g fill="#c8d860" stroke="#2a160a" stroke-width="9"><ellipse cx="505" cy="420" rx="48" ry="38"/><ellipse cx="695" cy="420" rx="48" ry="38"/></g>
  <g fill="#140a04"><ellipse cx="505" cy="420" rx="15" ry="34"/><ellipse cx="695" cy="420" rx="15" ry="34"/></g>
  <path d="M600 540Q580 590 540 572M600 540Q620 590 660 572M560 255 570 330M600 250V345M640 255 630 330" fill="none" stroke="#6b3010" stroke-width="11" stroke-linecap="round"/>
  <rect width="1200" height="900" filter="url(#grain)" opacity="0.3"/>
</svg>`;

/** Returns a 4:3 JPEG of a ginger cat in a garden. */
export function createCatPhoto(widthPx = 1200): Promise<Buffer> {
  return sharp(Buffer.from(CAT_SVG)).resize(widthPx).jpeg().toBuffer();
}

export function createBlankImage(color: string): Promise<Buffer> {
  const create = {
    width: 600,
    height: 600,
    channels: 4 as const,
    background: color,
  };
  return sharp({ create }).png().toBuffer();
}

/** Taps a row of the open "Add a photo" sheet, and answers its picker with `content`. */
export async function pickPhoto(
  app: AppSession,
  rowTitle: string,
  content: Buffer,
): Promise<void> {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap(new RegExp(rowTitle)),
  ]);
  await chooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: content,
  });
}

/** From the editor. The photo stays selected. */
export async function addPhoto(
  app: AppSession,
  content?: Buffer,
): Promise<void> {
  await selectTool(app, 'Photo');
  await pickPhoto(app, 'Take a photo', content ?? (await createCatPhoto()));
  await waitForSheetToClose(app);
  await app.page.getByRole('slider', { name: 'Brightness' }).waitFor();
}

export function denyPermissions(
  app: AppSession,
  names: Array<'camera' | 'photos'>,
) {
  return app.page.evaluate(`localStorage.deniedPermissions = '${names}'`);
}

export async function waitForBackgroundRemoval({
  page,
}: AppSession): Promise<void> {
  await page
    .getByRole('switch', { name: 'Remove background', checked: true })
    .waitFor();
}

/** `from` and `to` run from 0 at the control's top left to 1 at its bottom right. */
export async function dragAcross(
  { page }: AppSession,
  [role, name]: ['slider' | 'img', string],
  from: Point,
  to: Point,
  beforeRelease?: () => Promise<unknown>,
): Promise<void> {
  const control = page.getByRole(role, { name });
  // A trial tap waits until the control is in view and has stopped moving.
  await control.tap({ trial: true });
  const box = await control.boundingBox();
  if (!box) {
    throw new Error(`The control is not visible: role=${role} name=${name}`);
  }
  const toPagePoint = ({ x, y }: Point) => ({
    x: box.x + x * box.width,
    y: box.y + y * box.height,
  });
  await dragFingers(
    page,
    [createLinePath(toPagePoint(from), toPagePoint(to))],
    beforeRelease,
  );
}
