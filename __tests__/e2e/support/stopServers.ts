export default async function stopServers() {
  await globalThis.preview.close();
}
