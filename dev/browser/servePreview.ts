// Builds the preview once and serves it, for the end-to-end tests and the screenshots.

const CONFIG_FILE = 'dev/vite.config.mts';

export type PreviewServer = Readonly<{ url: string; close(): Promise<void> }>;

/** With PREVIEW_URL set, uses that running server (`npm run dev`) and builds nothing. */
export async function servePreview(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: async () => {} };
  const { build, preview } = await import('vite');
  // Jest sets NODE_ENV to "test", which would select React's development build.
  const { NODE_ENV } = process.env;
  Object.assign(process.env, { NODE_ENV: 'production' });
  await build({ configFile: CONFIG_FILE, logLevel: 'error' });
  const server = await preview({
    configFile: CONFIG_FILE,
    logLevel: 'error',
    preview: { host: '127.0.0.1', port: 0 },
  });
  Object.assign(process.env, { NODE_ENV: NODE_ENV ?? '' });
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error('The Vite preview server reported no local URL.');
  return { url, close: () => server.close() };
}
