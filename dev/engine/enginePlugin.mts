// Builds the WebAssembly engine while Vite starts, and reports progress to the terminal and the page.
import type { Plugin } from 'vite';
import { buildEngine } from './buildEngine.mjs';

export function createEnginePlugin(): Plugin {
  let engineBuild: Promise<unknown> | undefined;
  let latestMessage = '';
  let sendToPage: ((message: string) => void) | undefined;

  function reportProgress(message: string): void {
    latestMessage = message;
    console.info(message);
    sendToPage?.(message);
  }

  return {
    name: 'engine',
    enforce: 'pre',
    configureServer({ ws }) {
      sendToPage = (message) => ws.send('engine:progress', message);
      ws.on('connection', () => latestMessage && sendToPage?.(latestMessage));
    },
    buildStart() {
      engineBuild = buildEngine({
        onProgress: ({ label, ratio }) =>
          reportProgress(`Building the audio engine, ${Math.round(ratio * 100)}%: ${label}`),
      });
      engineBuild.catch((error: unknown) => reportProgress(`The engine did not build: ${String(error)}`));
    },
    async resolveId(source) {
      // Only the module that imports the engine waits, so the server and the progress page are ready at once.
      if (source.includes('engine.wasm')) await engineBuild;
      return null;
    },
  };
}
