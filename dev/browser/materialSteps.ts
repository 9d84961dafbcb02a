import { addText, fitToItem, openNewDesign } from './editorSteps';
import { confirmBurn, waitForStatus } from './laserSteps';
import type { AppSession } from './openApp';

/** Makes a burn of several minutes end in a few seconds. */
const FAST_TIME_SCALE = 100;

export function openMaterialTest(app: AppSession): Promise<void> {
  return app.tap(/^Test card \/ Grid/);
}

/** Taps a button that leads to the confirmation, confirms, and waits for the burn to be done. */
export async function completeBurn(
  app: AppSession,
  buttonName: string,
): Promise<void> {
  await app.tap(buttonName);
  await confirmBurn(app);
  await waitForStatus(app, 'Burning');
  app.simulator.laser.configure({ timeScale: FAST_TIME_SCALE });
  await waitForStatus(app, 'Done');
  app.simulator.laser.configure({ timeScale: 1 });
}

/** From Home: designs a coaster with a name, and opens the form for its list of names. */
export async function openNameList(app: AppSession): Promise<void> {
  await openNewDesign(app);
  await fitToItem(app, { diameterMm: 90 });
  await addText(app, 'Name');
  await app.tap(/^Name batch/);
}

export async function submitNameList(
  app: AppSession,
  nameList: string,
): Promise<void> {
  await app.fill('Names, one a line', nameList);
  await app.tap('Show the pieces');
}
