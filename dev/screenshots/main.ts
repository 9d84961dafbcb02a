import { program } from 'commander';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { launchBrowser } from '../browser/launchBrowser';
import { openApp, VIEWPORTS, type AppSession } from '../browser/openApp';
import { resolvePreview } from '../browser/resolvePreview';
import type { Scene } from './scene';

type ViewportName = keyof typeof VIEWPORTS;

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
/** Lets progress bars, dialogs and images finish drawing. */
const SETTLE_DELAY_MS = 600;

const options = program
  .description('Captures each screen in each of its states as a PNG.')
  .option('--scene <pattern>', 'a regular expression for "file/scene"', '')
  .option('--viewport <names...>', 'the viewports', Object.keys(VIEWPORTS))
  .option('--pixel-ratio <ratio>', 'the device pixel ratio', Number, 1)
  .option('--font-scale <scale>', "the phone's text size: 2 is 200%", Number)
  .option('--output-directory <path>', 'where the files go', 'screenshots')
  .parse()
  .opts<{
    scene: string;
    viewport: ViewportName[];
    pixelRatio: number;
    fontScale?: number;
    outputDirectory: string;
  }>();

function listScenes() {
  return readdirSync(SCENE_DIRECTORY)
    .flatMap(fileName => {
      const scenes: Record<string, Scene> = require(path.join(
        SCENE_DIRECTORY,
        fileName,
      ));
      const area = path.parse(fileName).name;
      return Object.entries(scenes).map(([name, scene]) => ({
        area,
        id: `${area}/${name}`,
        scene,
      }));
    })
    .filter(({ id }) => new RegExp(options.scene).test(id));
}

async function runScene(
  browser: Browser,
  previewUrl: string,
  viewport: ViewportName,
  { area, id, scene }: ReturnType<typeof listScenes>[number],
) {
  const sessions: AppSession[] = [];
  async function capture(stateName: string) {
    const { page } = sessions[sessions.length - 1];
    const filePath = path.join(
      options.outputDirectory,
      viewport,
      `${area}-${stateName}.png`,
    );
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: filePath });
    console.log(filePath);
  }
  try {
    await scene({
      async openApp(appOptions) {
        const session = await openApp(browser, previewUrl, {
          ...appOptions,
          viewport,
          pixelRatio: options.pixelRatio,
          fontScale: options.fontScale,
        });
        sessions.push(session);
        return session;
      },
      capture,
    });
  } catch (error) {
    process.exitCode = 1;
    console.error(`Scene failed: scene=${id} viewport=${viewport}`, error);
    if (sessions.length > 0) {
      await capture('failure');
    }
  } finally {
    const errorTexts = sessions.flatMap(session => [
      ...session.pageErrors.map(String),
      ...session.consoleErrors,
    ]);
    new Set(errorTexts).forEach(text =>
      console.error(`Page error: scene=${id}`, text.slice(0, 600)),
    );
    await Promise.all(sessions.map(session => session.close()));
  }
}

async function captureScreenshots() {
  const preview = await resolvePreview();
  const browser = await launchBrowser();
  for (const viewport of options.viewport) {
    for (const scene of listScenes()) {
      await runScene(browser, preview.url, viewport, scene);
    }
  }
  await browser.close();
  await preview.close();
}

captureScreenshots();
