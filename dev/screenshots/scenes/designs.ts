import { DAY_MS } from '../../../schemas/entitlement';
import type { DevBackend } from '../../backend/startDevBackend';
import { TEST_LOGINS } from '../../backend/testLogins';
import {
  setBackendReachable,
  signInFromHome,
} from '../../browser/accountSteps';
import {
  saveNewDesign,
  selectDesignOption,
  tapSave,
} from '../../browser/designSteps';
import {
  addShape,
  chooseMaterial,
  fitToItem,
  openNewDesign,
  selectTool,
} from '../../browser/editorSteps';
import type { AppSession } from '../../browser/openApp';
import {
  addPhoto,
  createCatPhoto,
  denyPermissions,
  pickPhoto,
} from '../../browser/photoSteps';
import {
  createCoaster,
  createDraftState,
  createPatch,
} from '../../browser/sampleDesigns';
import { createBackendScene } from '../backendScene';
import type { Scene } from '../scene';

async function signInAsPro(app: AppSession, backend: DevBackend) {
  await signInFromHome(app, backend, TEST_LOGINS.pro);
  await app.tap('Back');
}

async function saveDraftFromHome(app: AppSession, name: string) {
  await app.tap(/Continue editing/);
  await saveNewDesign(app, name);
  await app.tap('Back');
}

export const showSavedDesigns = createBackendScene(
  async ({ openApp, capture }, backend) => {
    const tablet = await openApp({
      storedState: createDraftState(await createPatch()),
    });
    await signInAsPro(tablet, backend);
    await saveDraftFromHome(tablet, 'Hat patch');

    const app = await openApp({
      storedState: createDraftState(await createCoaster()),
    });
    await signInAsPro(app, backend);
    await saveDraftFromHome(app, 'Sam & Lee');
    await openNewDesign(app);
    await chooseMaterial(app, 'Slate');
    await fitToItem(app, { widthMm: 90, heightMm: 90 });
    await addPhoto(app);
    await setBackendReachable(app.page, backend, false);
    await saveNewDesign(app, 'Mochi in the garden, summer of last year');
    await capture('editor-saved');
    await app.tap(/^Design: /);
    await capture('editor-menu');
    await app.tap('Close');
    await app.tap('Back');
    await app.page.getByText('1 change is saved').scrollIntoViewIfNeeded();
    await capture('home');
    await app.tap('See all');
    await capture('list-offline');
    await setBackendReachable(app.page, backend, true);
    await app.tap('Retry');
    await app.waitForText('Slate · today');
    await capture('list');
    await app.tap('Options for Hat patch');
    await capture('options');
    await app.tap('Close');
    await selectDesignOption(app, 'Hat patch', 'Delete');
    await capture('delete-dialog');
    await app.tap('Cancel');
    await app.page.getByRole('searchbox').fill('mug');
    await capture('no-match');
    await app.tap('Clear search');
    await app.page.clock.setSystemTime(Date.now() + 31 * DAY_MS);
    await app.setInForeground(false);
    await capture('list-locked');
  },
);

export const showFailedUpload = createBackendScene(
  async ({ openApp, capture }, backend) => {
    const app = await openApp();
    await signInAsPro(app, backend);
    await app.page.route(`${backend.apiUrl}/designs/*`, route =>
      route.fulfill({ status: 502 }),
    );
    await openNewDesign(app);
    await addShape(app, 'Heart');
    await tapSave(app);
    await capture('name-dialog');
    await app.tap('Save');
    await app.waitForText("Couldn't sync");
    await app.tap('Back');
    await app.tap('See all');
    await capture('list-failed');
  },
);

export const showLoading = createBackendScene(
  async ({ openApp, capture }, backend) => {
    const app = await openApp();
    await app.page.route(`${backend.apiUrl}/design-changes*`, () => {});
    await signInAsPro(app, backend);
    await app.page.getByText('Saved designs').scrollIntoViewIfNeeded();
    await capture('home-loading');
  },
);

async function openAiArt(app: AppSession) {
  await openNewDesign(app);
  await selectTool(app, 'Photo');
  await app.tap(/AI art/);
}

export const showAiArt = createBackendScene(
  async ({ openApp, capture }, backend) => {
    const app = await openApp();
    await signInAsPro(app, backend);
    await openAiArt(app);
    await capture('ai-prompt');
    await app.tap('A sunflower mandala');
    backend.imageServer.setNextFault('error');
    await app.tap('Create art');
    await capture('ai-generating');
    await app.waitForText("couldn't draw that");
    await capture('ai-failed');
    await app.tap('Retry');
    await app.tap('Picture 2', 'radio');
    await capture('ai-candidates');
    await app.tap('Back');
    await selectTool(app, 'Photo');
    await app.tap(/AI art/);
    await app.tap('Sketch a photo', 'radio');
    await capture('ai-photo-empty');
    await denyPermissions(app, ['camera']);
    await app.tap('Camera');
    await capture('ai-camera-denied');
    await pickPhoto(app, '^Photos$', await createCatPhoto());
    await app.page.getByRole('img', { name: 'The photo to sketch' }).waitFor();
    await capture('ai-photo');
    await app.tap('Create art');
    await capture('ai-consent');
  },
);

export const showAiUnavailable: Scene = async ({ openApp, capture }) => {
  await openAiArt(await openApp());
  await capture('ai-offline');
  await openAiArt(await openApp({ phone: { isLowMemoryDevice: true } }));
  await capture('ai-unavailable');
};
