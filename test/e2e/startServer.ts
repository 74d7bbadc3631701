// Jest's global set-up: serves the preview and passes its address to the tests.
import { servePreview } from '../../dev/browser/servePreview';

export default async function startServer() {
  globalThis.previewServer = await servePreview();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
