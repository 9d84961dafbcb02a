import type { AppSession } from './openApp';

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
