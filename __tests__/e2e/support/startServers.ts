import { resolvePreview } from '../../../dev/browser/resolvePreview';

export default async function startServers() {
  globalThis.preview = await resolvePreview();
  process.env.PREVIEW_URL = globalThis.preview.url;
}
