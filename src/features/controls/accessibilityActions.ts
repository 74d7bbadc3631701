// The screen-reader actions of a canvas.
import type { ViewProps } from 'react-native';

type Handlers = Readonly<Record<string, () => void>>;

/** `standard` is keyed by the system's action names, such as `increment`; `custom` by the labels that are spoken. */
export function getActionProps(
  standard: Handlers,
  custom: Handlers,
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: [
      ...Object.keys(standard).map((name) => ({ name })),
      ...Object.keys(custom).map((name) => ({ name, label: name })),
    ],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      (standard[actionName] ?? custom[actionName])?.(),
  };
}
