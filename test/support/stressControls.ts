// Lists what a user can do on the rendered screen, for the stress run across screens.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

const LAYOUT = { x: 0, y: 0, width: 360, height: 400 };
const TYPED_TEXTS = [
  '',
  ' ',
  '0',
  '3',
  '-7.5',
  '140',
  '2.3.1',
  '1e99',
  'Bass',
  '../a/b',
  '夜の船 🎹',
  'x'.repeat(300),
];

export type ScreenAction = Readonly<{ description: string; run(): void }>;

const laidOutElements = new WeakSet<ReactTestInstance>();

function isHidden({ props }: ReactTestInstance) {
  return (
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === 'no-hide-descendants' ||
    StyleSheet.flatten(props.style)?.display === 'none'
  );
}

function listHostElements(element: ReactTestInstance, found: ReactTestInstance[] = []) {
  if (typeof element.type === 'string') {
    if (isHidden(element)) return found;
    found.push(element);
  }
  for (const child of element.children) if (typeof child !== 'string') listHostElements(child, found);
  return found;
}

/** Jest has no layout pass, and the canvases and grids show their controls only once they have a size. */
function layOutNewElements(elements: ReactTestInstance[]) {
  const newElements = elements.filter((element) => element.props.onLayout && !laidOutElements.has(element));
  const event = { nativeEvent: { layout: LAYOUT }, persist: () => undefined };
  const handlers = newElements.map((element) => element.props.onLayout);
  newElements.forEach((element) => laidOutElements.add(element));
  act(() => handlers.forEach((handleLayout) => handleLayout(event)));
  return newElements.length > 0;
}

function listElementActions(element: ReactTestInstance, random: () => number): ScreenAction[] {
  const { props } = element;
  const name = props['aria-label'] ?? props.accessibilityLabel;
  if (name === undefined || props.accessibilityState?.disabled || props['aria-disabled']) return [];
  const actions = (props.accessibilityActions ?? []).map(({ name: actionName }) => ({
    description: `${actionName} "${name}"`,
    run: () => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  }));
  if (props.onClick) actions.push({ description: `press "${name}"`, run: () => fireEvent.press(element) });
  if (props.onChangeText) {
    const text = TYPED_TEXTS[Math.floor(random() * TYPED_TEXTS.length)];
    actions.push({ description: `type in "${name}"`, run: () => fireEvent.changeText(element, text) });
  }
  return actions;
}

/** The actions of the topmost sheet, with the system's Back, or else those of the screen. */
export function listScreenActions(random: () => number): ScreenAction[] {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  const elements = listHostElements(modal ?? screen.UNSAFE_root);
  if (layOutNewElements(elements)) return listScreenActions(random);
  const actions = elements.flatMap((element) => listElementActions(element, random));
  return modal
    ? [...actions, { description: 'system Back', run: () => act(() => void modal.props.onRequestClose()) }]
    : actions;
}
