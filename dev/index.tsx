// The preview's entry point: the app at phone size, on the browser's stand-ins.
// It imports nothing statically, so that it can show the engine's build progress while the rest loads.

/** A window larger than this in both directions is not a phone. */
const LARGEST_PHONE_SIDE = 500;

function showProgress(message: string): void {
  const progress = document.getElementById('progress');
  if (progress) progress.textContent = message;
}

/** The app reads the window's size, so a desktop browser shows this page again in a phone-sized frame. */
function showPhoneFrame(root: HTMLElement): void {
  const frame = document.createElement('iframe');
  Object.assign(frame, {
    id: 'phone',
    title: 'Tactus',
    src: location.href,
    allow: 'autoplay; microphone; midi',
  });
  root.replaceChildren(frame);
}

async function startApp(root: HTMLElement): Promise<void> {
  const { loadDrawing } = await import('./loadDrawing');
  // Skia's modules read CanvasKit when they are imported, so it must load before the app.
  await loadDrawing();
  const { mountApp } = await import('./mountApp');
  await mountApp(root);
}

const root = document.getElementById('root') as HTMLElement;
import.meta.hot?.on('engine:progress', showProgress);
if (Math.min(innerWidth, innerHeight) > LARGEST_PHONE_SIDE) showPhoneFrame(root);
else {
  startApp(root).catch((error: unknown) => {
    showProgress(String(error));
    throw error;
  });
}
