// Operates a rendered app only as VoiceOver or TalkBack could: by role, name and accessibility action.
import { fireEvent, isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { advanceTime } from './renderApp';

const ROLES = ['button', 'switch', 'radio', 'tab', 'adjustable', 'image'];

const isHost = (element: ReactTestInstance) => typeof element.type === 'string';
const getRole = ({ props }: ReactTestInstance) => props.role ?? props.accessibilityRole;
const getName = ({ props }: ReactTestInstance) => props['aria-label'] ?? props.accessibilityLabel;

/** A screen reader stays inside the topmost sheet. */
function getTopLayer() {
  return screen.UNSAFE_queryAllByType(Modal).at(-1) ?? screen.UNSAFE_root;
}

export function findControl(role: string, name: string | RegExp) {
  return within(getTopLayer())
    .getAllByLabelText(name)
    .findLast((element) => getRole(element) === role)!;
}

function hasAction({ props }: ReactTestInstance, actionName: string) {
  return props.accessibilityActions?.some(({ name }: { name: string }) => name === actionName) ?? false;
}

/** Throws unless the control offers the action. */
export async function runAction(control: ReactTestInstance, actionName: string) {
  if (!hasAction(control, actionName))
    throw new Error(`"${getName(control)}" has no action "${actionName}".`);
  fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

/** A screen reader's double tap. */
export async function activate(role: string, name: string | RegExp) {
  const control = findControl(role, name);
  if (hasAction(control, 'activate')) return runAction(control, 'activate');
  fireEvent.press(control);
  await advanceTime();
}

function isControl(element: ReactTestInstance) {
  const { onClick, onAccessibilityAction, onChangeText } = element.props;
  return isHost(element) && !!(onClick ?? onAccessibilityAction ?? onChangeText);
}

/** VoiceOver cannot focus what lies inside an accessible element. */
function hasAccessibleAncestor({ parent }: ReactTestInstance): boolean {
  return !!parent && ((isHost(parent) && parent.props.accessible === true) || hasAccessibleAncestor(parent));
}

/** Returns one line for each control on screen that a screen reader cannot name or reach. */
export function listControlProblems() {
  const controls = getTopLayer().findAll(
    (element) => isControl(element) && !isHiddenFromAccessibility(element),
  );
  if (controls.length === 0) return ['The screen has no control.'];
  return controls.flatMap((control) => {
    const isTextField = 'onChangeText' in control.props;
    const description = `${getRole(control)} "${getName(control)}"`;
    return [
      !getName(control) && `${description} has no name.`,
      !isTextField && !ROLES.includes(getRole(control)) && `${description} has no role.`,
      !isTextField && !control.props.accessible && `${description} is not accessible.`,
      hasAccessibleAncestor(control) && `${description} is inside another accessible element.`,
    ].filter(Boolean);
  });
}
