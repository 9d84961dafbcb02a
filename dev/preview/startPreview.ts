import { DEV_HOST } from '../devConfig';
import { startServerProcess, type ServerProcess } from '../startServerProcess';

export interface Preview extends ServerProcess {
  /** On `localhost`, because passkeys reject an IP address. */
  url: string;
}

/** Starts Metro, and resolves once the bundle is built, which takes a minute or two on an empty cache. */
export async function startPreview(
  port: number,
  mode: 'development' | 'release',
): Promise<Preview> {
  const isDev = mode === 'development';
  const { close } = await startServerProcess(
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
    `http://${DEV_HOST}:${port}/dev/preview/index.bundle?platform=web&dev=${isDev}&minify=false`,
  );
  return { url: `http://localhost:${port}${isDev ? '' : '/?release'}`, close };
}
