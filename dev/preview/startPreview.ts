import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { DEV_HOST } from '../devConfig';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const POLL_INTERVAL_MS = 250;

export interface Preview {
  /** On `localhost`, because passkeys reject an IP address. */
  url: string;
  close(): Promise<void>;
}

/** Starts Metro, and resolves once the bundle is built: about 90 s on an empty cache. */
export async function startPreview(port: number): Promise<Preview> {
  const metro = spawn(
    process.execPath,
    [
      'node_modules/metro/src/cli.js',
      'serve',
      '--config',
      'dev/preview/metro.config.js',
      '--host',
      DEV_HOST,
      '--port',
      String(port),
    ],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const exit = once(metro, 'exit');
  const killMetro = () => metro.kill();
  process.once('exit', killMetro);

  const bundleUrl = `http://${DEV_HOST}:${port}/dev/preview/index.bundle?platform=web&dev=true&minify=false`;
  let response: Response | null = null;
  while (!response) {
    if (metro.exitCode !== null) {
      throw new Error(
        `Metro exited before it answered: port=${port} exitCode=${metro.exitCode}`,
      );
    }
    await delay(POLL_INTERVAL_MS);
    response = await fetch(bundleUrl).catch(() => null);
  }
  const body = await response.text();
  if (!response.ok) {
    killMetro();
    throw new Error(
      `The preview bundle failed: status=${response.status} body=${body.slice(
        0,
        1000,
      )}`,
    );
  }
  return {
    url: `http://localhost:${port}`,
    async close() {
      killMetro();
      await exit;
    },
  };
}
