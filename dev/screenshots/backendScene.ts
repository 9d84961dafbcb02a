import type { DevBackend } from '../backend/startDevBackend';
import { startTemporaryBackend } from '../browser/accountSteps';
import type { Scene, SceneTools } from './scene';

/** Returns a scene whose apps talk to a real backend of its own. */
export function createBackendScene(
  runScene: (tools: SceneTools, backend: DevBackend) => Promise<void>,
): Scene {
  return async tools => {
    const backend = await startTemporaryBackend();
    const openApp: SceneTools['openApp'] = options =>
      tools.openApp({ ...options, config: { apiBaseUrl: backend.apiUrl } });
    try {
      await runScene({ ...tools, openApp }, backend);
    } finally {
      await backend.close();
    }
  };
}
