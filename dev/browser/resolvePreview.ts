import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { DEV_HOST } from '../devConfig';
import { startPreview, type Preview } from '../preview/startPreview';

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, DEV_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Uses the running preview that `PREVIEW_URL` names, or serves the faster release bundle on a free port. */
export async function resolvePreview(): Promise<Preview> {
  const url = process.env.PREVIEW_URL;
  return url
    ? { url, close: async () => {} }
    : startPreview(await findFreePort(), 'release');
}
