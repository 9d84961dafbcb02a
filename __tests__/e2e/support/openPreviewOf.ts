import { openDraftPreview } from '../../../dev/browser/laserSteps';
import type { OpenAppOptions } from '../../../dev/browser/openApp';
import { createDraftState } from '../../../dev/browser/sampleDesigns';
import type { Design } from '../../../schemas/design';
import { openTestApp } from './openTestApp';

/** Opens the app on the Preview of a draft. */
export async function openPreviewOf(design: Design, options?: OpenAppOptions) {
  const app = await openTestApp({
    ...options,
    storedState: createDraftState(design),
  });
  await openDraftPreview(app);
  return app;
}
