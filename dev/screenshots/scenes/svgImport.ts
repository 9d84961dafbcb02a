import { chooseMaterial, openNewDesign } from '../../browser/editorSteps';
import type { AppSession } from '../../browser/openApp';
import {
  confirmSvgImport,
  createLargeSvg,
  PATCH_SVG,
  pickImportFile,
  wrapSvg,
} from '../../browser/svgSteps';
import type { Scene } from '../scene';

const SIGN = `<linearGradient id="sky"><stop stop-color="#036"/><stop offset="1" stop-color="#39c"/></linearGradient>
  <rect x="10" y="10" width="380" height="180" rx="40" fill="url(#sky)" filter="url(#shadow)"/>
  <text x="200" y="125" font-family="Georgia" font-weight="bold" font-size="64" text-anchor="middle" fill="#fff">The Shed</text>`;

async function reviewSvg(app: AppSession, source: string): Promise<void> {
  await pickImportFile(app, source);
  await app.page.getByRole('radio', { name: 'Ignore' }).first().waitFor();
  await app.page.getByRole('dialog').getByRole('img').first().waitFor();
}

export const showReview: Scene = async ({ openApp, capture }) => {
  const app = await openApp();
  await openNewDesign(app);
  await reviewSvg(app, PATCH_SVG);
  await capture('review');
  await confirmSvgImport(app);
  await capture('selected');
  await chooseMaterial(app, 'Slate');
  await app.page.getByText("Slate can't be cut").scrollIntoViewIfNeeded();
  await capture('cut-on-slate');
};

export const showPrompts: Scene = async ({ openApp, capture }) => {
  const app = await openApp();
  await openNewDesign(app);
  const sourcesByState = {
    'no-size': wrapSvg(SIGN, 'viewBox="0 0 400 200"'),
    'larger-than-bed': PATCH_SVG.replace('60mm', '600mm').replace(
      '30mm',
      '300mm',
    ),
    'all-white': wrapSvg(
      '<circle cx="20" cy="20" r="20" fill="#fff"/>',
      'width="40mm" viewBox="0 0 40 40"',
    ),
  };
  for (const [stateName, source] of Object.entries(sourcesByState)) {
    await reviewSvg(app, source);
    await capture(stateName);
    await app.tap('Close');
    await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  }
};

export const showProgressAndRefusals: Scene = async ({ openApp, capture }) => {
  const app = await openApp();
  const chooseAnother = () => app.tap('Choose another file');
  await openNewDesign(app);
  await pickImportFile(app, PATCH_SVG.slice(0, 200));
  await app.waitForText("Couldn't read this SVG");
  await capture('unreadable');
  await pickImportFile(app, wrapSvg('<g/>', ''), chooseAnother);
  await app.waitForText('nothing visible');
  await capture('empty');
  await pickImportFile(app, createLargeSvg(), chooseAnother);
  await app.waitForText('Reading mountain-badge.svg');
  await capture('progress');
};
