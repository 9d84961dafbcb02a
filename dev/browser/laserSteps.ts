import type { AppSession } from './openApp';

export function getButton({ page }: AppSession, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Waits for the monitor's status, such as "Burning" or "Paused". */
export function waitForStatus(app: AppSession, label: string): Promise<void> {
  return app.waitForText(new RegExp(`^${label}$`));
}

export function openLaserSetup(app: AppSession): Promise<void> {
  return app.tap(/\. Laser setup$/);
}

/** From any screen with the connection chip, and back to it. */
export async function joinLaser(app: AppSession): Promise<void> {
  await openLaserSetup(app);
  await app.tap('Join laser Wi-Fi');
  await app.waitForText('Your laser is connected');
  await app.tap('Done');
}

/** From any screen with the connection chip, and back to it. */
export async function changeLaserModel(
  app: AppSession,
  modelName: string,
): Promise<void> {
  await openLaserSetup(app);
  await app.tap('Change laser model');
  await app.tap(modelName, 'radio');
  await app.tap('Back');
}

/** From Home. */
export async function openDraftPreview(app: AppSession): Promise<void> {
  await app.tap(/Continue editing/);
  await app.tap('Preview');
}

export function confirmOrigin(app: AppSession): Promise<void> {
  return app.tap('The head is in the corner');
}

/** After a tap that leads to the confirmation: sets the origin if the app asks for it. */
export async function reachConfirmation(app: AppSession): Promise<void> {
  const originButton = getButton(app, 'The head is in the corner');
  await originButton.or(getButton(app, 'Start burn')).waitFor();
  if (await originButton.isVisible()) {
    await confirmOrigin(app);
  }
  await getButton(app, 'Start burn').waitFor();
}

/** After a tap that leads to the confirmation. It accepts a fire risk, and returns on the monitor. */
export async function confirmBurn(app: AppSession): Promise<void> {
  await reachConfirmation(app);
  const fireRiskCheckbox = app.page.getByRole('checkbox', {
    name: 'I understand the fire risk',
  });
  if (await fireRiskCheckbox.isVisible()) {
    await fireRiskCheckbox.tap();
  }
  await app.tap('Start burn');
  await getButton(app, 'Start burn').waitFor({ state: 'detached' });
}

/** From Preview, until the monitor shows the laser burning. */
export async function startBurn(app: AppSession): Promise<void> {
  await app.tap('Send & Burn');
  await confirmBurn(app);
  await waitForStatus(app, 'Burning');
}
