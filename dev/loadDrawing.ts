// Loads what a phone has before the app starts: Skia and the fonts.
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

export async function loadDrawing(): Promise<void> {
  const fontLoads = [...document.fonts].map((font) => font.load());
  await Promise.all([LoadSkiaWeb({ locateFile: () => canvasKitUrl }), ...fontLoads]);
}
