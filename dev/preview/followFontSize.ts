// Scales the app's text by the browser's font size, as a phone does by its own. react-native-web has no font scaling.
import { Dimensions, StyleSheet, type TextProps } from 'react-native';

const DEFAULT_FONT_SIZE_PX = 16;
const TEXT_SELECTOR = 'div[dir], h1[dir], input';

/** The part of React's tree that leads from an element to the components that rendered it. */
type Fiber = Readonly<{ memoizedProps: TextProps | null; return: Fiber | null }>;

/** react-native-web passes `maxFontSizeMultiplier` to no element, so only React's tree has it. */
function findTextProps(element: HTMLElement): TextProps | undefined {
  const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (let ancestor = fiber?.return; ancestor; ancestor = ancestor.return) {
    if (ancestor.memoizedProps?.maxFontSizeMultiplier !== undefined) return ancestor.memoizedProps;
  }
  return undefined;
}

function scaleText(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
    const props = findTextProps(element);
    if (!props?.maxFontSizeMultiplier || props.allowFontScaling === false) continue;
    const style = StyleSheet.flatten(props.style);
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier);
    for (const name of ['fontSize', 'lineHeight', 'letterSpacing'] as const) {
      const size = style?.[name];
      if (size !== undefined) element.style[name] = `${size * scale}px`;
    }
  }
}

/** Call it before the app mounts. The font size is read again whenever the window is resized. */
export function followFontSize(): void {
  let fontScale = 1;
  const observer = new MutationObserver(() => scaleText(fontScale));

  function applyFontSize(): void {
    const previousScale = fontScale;
    fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX;
    Dimensions.get('window').fontScale = fontScale;
    if (fontScale === previousScale) return;
    scaleText(fontScale);
    if (fontScale === 1) observer.disconnect();
    else observer.observe(document.body, { childList: true, subtree: true });
  }

  applyFontSize();
  Dimensions.addEventListener('change', applyFontSize);
}
