import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const POLL_INTERVAL_MS = 250;

export interface ServerProcess {
  close(): Promise<void>;
}

function fetchOrNull(url: string): Promise<Response | null> {
  return fetch(url).catch(() => null);
}

/** Runs Node with `nodeArguments`, and resolves once `readyUrl` answers with success. */
export async function startServerProcess(
  nodeArguments: string[],
  readyUrl: string,
): Promise<ServerProcess> {
  const { origin } = new URL(readyUrl);
  if (await fetchOrNull(origin)) {
    throw new Error(`Another server already listens at ${origin}`);
  }
  const child = spawn(process.execPath, nodeArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  process.once('exit', () => child.kill());
  async function close() {
    child.kill();
    await exit;
  }

  let response: Response | null = null;
  while (!response) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(
        `The server exited before it answered: url=${readyUrl} exitCode=${child.exitCode}`,
      );
    }
    await delay(POLL_INTERVAL_MS);
    response = await fetchOrNull(readyUrl);
  }
  const body = await response.text();
  if (!response.ok) {
    await close();
    throw new Error(
      `The server failed: url=${readyUrl} status=${
        response.status
      } body=${body.slice(0, 1000)}`,
    );
  }
  return { close };
}
