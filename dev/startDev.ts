import { DatabaseUnavailableError } from './backend/database';
import { startDevBackend, type DevBackend } from './backend/startDevBackend';
import { TEST_LOGINS } from './backend/testLogins';
import { DEV_HOST, DEV_PORTS } from './devConfig';
import { startPreview } from './preview/startPreview';
import { CONTROL_PATH } from './simulator/controlApi';
import { startServerProcess } from './startServerProcess';

const SIMULATOR_URL = `http://${DEV_HOST}:${DEV_PORTS.laserHttp}`;

/** Resolves null without PostgreSQL, since designing and burning need no backend. */
async function startBackend(): Promise<DevBackend | null> {
  try {
    return await startDevBackend({
      port: DEV_PORTS.backend,
      inboxPort: DEV_PORTS.inbox,
      onMessage: ({ to, text }) =>
        console.log(`Mail to ${to}: ${text.replaceAll('\n\n', ' ')}`),
    });
  } catch (error) {
    if (!(error instanceof DatabaseUnavailableError)) {
      throw error;
    }
    console.warn(
      `${error.message} The app runs without sign-in, Pro, sync and AI art.`,
    );
    return null;
  }
}

async function startDev(): Promise<void> {
  // The child processes end with this one.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => process.exit(0));
  }
  console.log('Building the preview. The first build takes a minute or two.');
  const [preview, backend] = await Promise.all([
    startPreview(DEV_PORTS.preview, 'development'),
    startBackend(),
    startServerProcess(
      ['--import', 'tsx', 'dev/laser.fake.ts'],
      `${SIMULATOR_URL}${CONTROL_PATH}state`,
    ),
  ]);
  console.log(`
App preview      ${preview.url}
Laser simulator  ${SIMULATOR_URL} (TCP port ${DEV_PORTS.laserTcp})
Burnt so far     ${SIMULATOR_URL}${CONTROL_PATH}burn.png`);
  if (backend) {
    console.log(`Backend          ${backend.apiUrl}
Mail inbox       ${backend.inboxUrl}/messages
Test logins      ${Object.values(TEST_LOGINS).join(
      ', ',
    )} (each code is printed here)`);
  }
  console.log('\nCtrl-C stops everything.');
}

startDev().catch(error => {
  console.error(String(error));
  process.exit(1);
});
