import { setBackendReachable } from '../../dev/browser/accountSteps';
import { openNewDesign, selectTool } from '../../dev/browser/editorSteps';
import { getButton } from '../../dev/browser/laserSteps';
import { createCatPhoto, pickPhoto } from '../../dev/browser/photoSteps';
import { setUpTestBackend } from './support/setUpTestBackend';

const PROMPT_LABEL = 'What shall we draw?';

const backend = setUpTestBackend();

async function openPhotoSheet(options) {
  const app = await backend.openAppAs(
    await backend.createUser({ hasTrial: true }),
    options,
  );
  await openNewDesign(app);
  await selectTool(app, 'Photo');
  return app;
}

async function listDraftKinds({ page }) {
  return page.evaluate(
    "JSON.parse(JSON.parse(localStorage['persist:editor']).draft).objects.map(object => object.kind)",
  );
}

async function openAiArt(options) {
  const app = await openPhotoSheet(options);
  await app.tap(/AI art/);
  return app;
}

it('inserts the chosen candidate as an image object', async () => {
  const app = await openAiArt();
  await app.fill(PROMPT_LABEL, 'A sleeping fox');

  await app.tap('Create art');
  await app.tap('Picture 4', 'radio');
  await app.tap('Add to design');

  await app.page.getByRole('slider', { name: 'Brightness' }).waitFor();
  expect(await listDraftKinds(app)).toEqual(['image']);
});

it('keeps the prompt after a failure, and succeeds on Retry', async () => {
  const app = await openAiArt();
  backend.imageServer.setNextFault('error');
  await app.fill(PROMPT_LABEL, 'A wise owl');

  await app.tap('Create art');
  await app.waitForText("The AI couldn't draw that");
  expect(
    await app.page.getByRole('textbox', { name: PROMPT_LABEL }).inputValue(),
  ).toBe('A wise owl');
  await app.tap('Retry');

  await app.waitForText('Pick your favourite');
});

it('sends a photo only after the user has agreed', async () => {
  const app = await openAiArt();
  const uploadUrls = [];
  app.page.on(
    'request',
    request => request.method() === 'PUT' && uploadUrls.push(request.url()),
  );
  await app.tap('Sketch a photo', 'radio');
  await pickPhoto(app, '^Photos$', await createCatPhoto());
  await app.page.getByRole('img', { name: 'The photo to sketch' }).waitFor();

  await app.tap('Create art');
  await app.waitForText('Send this photo?');
  expect(uploadUrls).toEqual([]);
  await app.tap('Send photo');

  await app.waitForText('Pick your favourite');
  expect(uploadUrls).toHaveLength(1);
});

it('asks for the internet while the backend is unreachable', async () => {
  const app = await openPhotoSheet();
  await setBackendReachable(app.page, backend, false);

  await app.tap(/AI art/);

  await app.waitForText('Switch to internet to use AI');
  expect(await getButton(app, 'Create art').isDisabled()).toBe(true);
});

it('disables the controls on a device without AI capability', async () => {
  const app = await openAiArt({ phone: { isLowMemoryDevice: true } });

  await app.waitForText("AI art isn't available on this device");

  expect(await getButton(app, 'Create art').isDisabled()).toBe(true);
  expect(
    await app.page.getByRole('textbox', { name: PROMPT_LABEL }).isEditable(),
  ).toBe(false);
});
