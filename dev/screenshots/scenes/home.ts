import { causeRenderError, openAbout } from '../../browser/homeSteps';
import { createCoaster, createDraftState } from '../../browser/sampleDesigns';
import type { Scene } from '../scene';

export const showSafetyNotice: Scene = async ({ openApp, capture }) => {
  const app = await openApp({ isFreshInstall: true });
  await capture('safety');
  await app.tap('I understand', 'checkbox');
  await capture('safety-accepted');
};

export const showHome: Scene = async ({ openApp, capture }) => {
  const app = await openApp();
  await capture('empty');
  await app.tap('Material: Wood');
  await capture('material-picker');
};

export const showUnreadableData: Scene = async ({ openApp, capture }) => {
  await openApp({ storedState: { materials: { customPresets: 'corrupt' } } });
  await capture('unreadable-data');
};

export const showDraft: Scene = async ({ openApp, capture }) => {
  const app = await openApp({
    storedState: createDraftState(await createCoaster()),
  });
  await capture('draft');
  await app.tap('New design');
  await capture('replace-draft');
};

export const showAbout: Scene = async ({ openApp, capture }) => {
  const app = await openApp();
  await openAbout(app);
  await capture('about');
  await app.tap(/^Great Vibes/);
  await capture('license');
};

export const showRecovery: Scene = async ({ openApp, capture }) => {
  await causeRenderError(await openApp());
  await capture('recovery');
};
