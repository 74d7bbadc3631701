// Jest's global teardown.

export default async function stopServer() {
  await globalThis.previewServer.close();
}
