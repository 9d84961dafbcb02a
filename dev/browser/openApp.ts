import type { Browser, Page } from 'playwright-core';
import type { LaserModel, LaserProfile } from '../../schemas/laserProfile';
import { createLaserProfile } from '../../src/catalog/laserModels';
import { UNREACHABLE_API_URL } from '../devConfig';
import {
  startLaserSimulator,
  type LaserSimulator,
  type SimulatorOptions,
} from '../laser.fake';
import type { PreviewOptions } from '../preview/previewOptions';
import { toStorageEntries } from '../standIns/storageStandIns';

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tabletPortrait: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
};

const ACTION_TIMEOUT_MS = 30000;
const LOAD_TIMEOUT_MS = 120000;

export interface OpenAppOptions extends PreviewOptions {
  viewport?: keyof typeof VIEWPORTS;
  pixelRatio?: number;
  /** Starts at the safety notice. Otherwise the app starts on Home, with `laserModel` chosen. */
  isFreshInstall?: boolean;
  laserModel?: LaserModel;
  profile?: Partial<LaserProfile>;
  simulator?: SimulatorOptions;
  /** The stored state of whole slices, by slice name. */
  storedState?: Record<string, object>;
  /** Off by default: sheets and presses then settle at once, so a tap cannot land mid-animation. */
  hasMotion?: boolean;
}

export interface AppSession {
  page: Page;
  simulator: LaserSimulator;
  /** The uncaught errors of the page. */
  pageErrors: Error[];
  /** What the page logged as an error, failed connections aside. */
  consoleErrors: string[];
  /** Taps the visible control with this exact accessible name. */
  tap(
    name: string | RegExp,
    role?: Parameters<Page['getByRole']>[0],
  ): Promise<void>;
  /** Types into the visible field with this exact label, then leaves the field. */
  fill(label: string, text: string): Promise<void>;
  /** A string matches a part of a visible text. */
  waitForText(text: string | RegExp, timeoutMs?: number): Promise<void>;
  /** As locking and unlocking the phone does. */
  setInForeground(isInForeground: boolean): Promise<void>;
  /** As killing and reopening the app does. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

/** Opens the preview in a new touch context, with a laser simulator of its own. */
export async function openApp(
  browser: Browser,
  previewUrl: string,
  options: OpenAppOptions = {},
): Promise<AppSession> {
  const simulator = await startLaserSimulator(options.simulator);
  const profile = {
    ...createLaserProfile(options.laserModel ?? 'T1_7W', simulator.endpoint),
    ...options.profile,
  };
  const setUpState = options.isFreshInstall
    ? {}
    : {
        settings: { hasAcceptedSafetyNotice: true },
        laserProfile: { profile },
      };
  const context = await browser.newContext({
    viewport: VIEWPORTS[options.viewport ?? 'phone'],
    deviceScaleFactor: options.pixelRatio ?? 1,
    hasTouch: true,
    isMobile: true,
    reducedMotion: options.hasMotion ? 'no-preference' : 'reduce',
    storageState: {
      cookies: [],
      origins: [
        {
          origin: new URL(previewUrl).origin,
          localStorage: toStorageEntries({
            ...setUpState,
            ...options.storedState,
          } as Record<string, object>),
        },
      ],
    },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  const previewOptions: PreviewOptions = {
    fontScale: options.fontScale,
    phone: options.phone,
    config: {
      apiBaseUrl: UNREACHABLE_API_URL,
      defaultLaserEndpoint: simulator.endpoint,
      ...options.config,
    },
  };
  await context.addInitScript(
    `window.previewOptions = ${JSON.stringify(previewOptions)}`,
  );

  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', error => pageErrors.push(error));
  const consoleErrors: string[] = [];
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !/^(Failed to load resource|WebSocket connection)/.test(message.text())
    ) {
      consoleErrors.push(message.text());
    }
  });

  async function loadPage(): Promise<void> {
    await page.goto(previewUrl);
    await page
      .getByRole('button')
      .first()
      .waitFor({ timeout: LOAD_TIMEOUT_MS });
  }
  await loadPage();

  return {
    page,
    simulator,
    pageErrors,
    consoleErrors,
    // A sheet or a dialog comes last in the document, above a control of the same name.
    tap: (name, role = 'button') =>
      page.getByRole(role, { name, exact: true }).last().tap(),
    async fill(label, text) {
      const field = page
        .getByRole('textbox', { name: label, exact: true })
        .last();
      await field.fill(text);
      await field.blur();
    },
    waitForText: (text, timeoutMs) =>
      page
        .getByText(text)
        .filter({ visible: true })
        .first()
        .waitFor({ timeout: timeoutMs }),
    setInForeground: isInForeground =>
      page.evaluate(`window.standIns.phone.setInForeground(${isInForeground})`),
    restart: loadPage,
    async close() {
      await context.close();
      await simulator.close();
    },
  };
}
