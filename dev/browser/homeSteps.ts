import type { AppSession } from './openApp';

/** From a fresh install to the model choice. */
export async function acceptSafetyNotice(app: AppSession): Promise<void> {
  await app.tap('I understand', 'checkbox');
  await app.tap('Continue');
}

/** From a fresh install to Home, with a T1-7W. */
export async function completeFirstRun(app: AppSession): Promise<void> {
  await acceptSafetyNotice(app);
  await app.tap('T1-7W', 'radio');
  await app.tap('Continue');
}

export async function openAbout(app: AppSession): Promise<void> {
  await app.tap('Account');
  await app.tap(/^About/);
}

/** From Home: opens About with a device service that throws, which fails its render. */
export async function causeRenderError(app: AppSession): Promise<void> {
  await app.page.evaluate(
    `Object.defineProperty(window.standIns.phone.device, 'appVersion', { get() { throw new Error('Injected render error'); } }), null`,
  );
  await openAbout(app);
  await app.waitForText('Something went wrong');
}
