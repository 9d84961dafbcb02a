import {
  completeSignIn,
  setBackendReachable,
} from '../../dev/browser/accountSteps';
import {
  getDesignCard,
  saveNewDesign,
  selectDesignOption,
  tapSave,
} from '../../dev/browser/designSteps';
import { addShape, openNewDesign } from '../../dev/browser/editorSteps';
import { completeFirstRun } from '../../dev/browser/homeSteps';
import { getButton, joinLaser, startBurn } from '../../dev/browser/laserSteps';
import { addPhoto } from '../../dev/browser/photoSteps';
import { createDesign, putDesign } from '../server/support/fixtures';
import { waitUntil } from '../support/waitUntil';
import { setUpTestBackend } from './support/setUpTestBackend';

const backend = setUpTestBackend();
let user;

beforeEach(async () => {
  user = await backend.createUser({ hasTrial: true });
});

async function listBackendNames() {
  return (await user.get('/designs')).body.designs
    .map(({ name }) => name)
    .sort();
}

async function waitForBackendNames(names) {
  await waitUntil(
    async () => String(await listBackendNames()) === String(names),
  );
}

it('acceptance check 12: removes a deleted design from the list, and keeps it removed after a relaunch', async () => {
  const app = await backend.openAppAs(user);
  await openNewDesign(app);
  await addShape(app, 'Heart');
  await saveNewDesign(app, 'Valentine');
  await waitForBackendNames(['Valentine']);
  await app.tap('Back');

  await selectDesignOption(app, 'Valentine', 'Delete');
  await app.waitForText('Delete “Valentine”?');
  await app.tap('Delete');
  await app.waitForText('No saved designs yet');
  await app.restart();

  await app.waitForText('No saved designs yet');
  await waitForBackendNames([]);
  expect(await app.page.getByText('Valentine').count()).toBe(0);
});

it('starts the trial, saves, reopens and burns a photo offline, and later syncs it to another device', async () => {
  user = await backend.createUser();
  const app = await backend.openApp({ isFreshInstall: true });
  await completeFirstRun(app);
  await app.tap('See Pro');
  await app.tap('Start 7-day trial');
  await completeSignIn(app, backend, user.email);
  await app.waitForText('and choose Save');

  await setBackendReachable(app.page, backend, false);
  await joinLaser(app);
  await openNewDesign(app);
  await addPhoto(app);
  await saveNewDesign(app, 'Mochi');
  await app.restart();
  await getDesignCard(app, 'Mochi').tap();
  await app.waitForText('Saved on device');
  await app.tap('Preview');
  await startBurn(app);
  await app.tap('Stop');
  await app.waitForText('Burn stopped');
  expect(await listBackendNames()).toEqual([]);

  await setBackendReachable(app.page, backend, true);
  await app.setInForeground(true);
  await waitForBackendNames(['Mochi']);

  const tablet = await backend.openAppAs(user);
  await getButton(tablet, 'Open Mochi. Synced').tap();
  await tablet.tap('Preview');
  await tablet.waitForText('Estimated time');
});

it('offers Retry after a failed upload', async () => {
  const app = await backend.openAppAs(user);
  const designsUrl = `${backend.apiUrl}/designs/*`;
  await app.page.route(designsUrl, route =>
    route.fulfill({ status: 502, body: 'Bad Gateway' }),
  );
  await openNewDesign(app);
  await tapSave(app);
  await app.fill('Name', 'Tag');
  await app.tap('Save');
  await app.waitForText("Couldn't sync");
  await app.tap('Back');

  await app.page.unroute(designsUrl);
  await app.tap('Retry');

  await getButton(app, 'Open Tag. Synced').waitFor();
  expect(await listBackendNames()).toEqual(['Tag']);
});

it('searches, renames and duplicates in the list', async () => {
  await putDesign(user, createDesign({ name: "Zoë's mat" }));
  await putDesign(user, createDesign({ name: 'Hat patch' }));
  const app = await backend.openAppAs(user);
  await app.tap('See all');

  await app.page.getByRole('searchbox').fill('zoe');
  await getDesignCard(app, 'Hat patch').waitFor({ state: 'hidden' });
  await selectDesignOption(app, "Zoë's mat", 'Rename');
  await app.fill('Name', 'Zoe');
  await app.tap('Rename');
  await selectDesignOption(app, 'Zoe', 'Duplicate');

  await getButton(app, 'Open Zoe (copy). Synced').waitFor();
  expect(await listBackendNames()).toEqual(['Hat patch', 'Zoe', 'Zoe (copy)']);
});

it('takes a free user from Save through the trial to the name dialog', async () => {
  user = await backend.createUser();
  const app = await backend.openApp();
  await openNewDesign(app);
  await addShape(app, 'Heart');

  await tapSave(app);
  await app.tap('Start 7-day trial');
  await completeSignIn(app, backend, user.email);
  await app.fill('Name', 'First');
  await app.tap('Save');

  await app.waitForText(/^Saved$/);
  await waitForBackendNames(['First']);
});

it("returns to Home, without the previous user's design, when another user answers Sign-in", async () => {
  await putDesign(user, createDesign({ name: 'Private' }));
  const app = await backend.openAppAs(user);
  await getButton(app, 'Open Private. Synced').tap();
  await getButton(app, 'Preview').waitFor();
  await user.delete('/account');
  await app.setInForeground(true);

  await completeSignIn(app, backend, (await backend.createUser()).email);

  await app.waitForText('No saved designs yet');
  expect(await app.page.getByText('Private').count()).toBe(0);
});
