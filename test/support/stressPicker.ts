// Chooses the next action of the stress run across screens, so that the run spreads over the whole app.
import type { ScreenAction } from './stressControls';

const CANDIDATE_COUNT = 4;
const ROUTE_PROBABILITY = 0.07;
/** Patterns of the labels to press in turn. Random presses alone seldom get this deep. */
const ROUTES = [
  ['Beat', 'Steps'],
  ['Beat', 'Notes'],
  ['Beat', 'Pads', 'Options for pad \\d+'],
  ['Beat', 'Pads', 'Options for pad \\d+', 'Edit sample'],
  ['Beat', 'Pads', 'Library', 'Tone.*'],
  ['Beat', 'Pads', 'Library', 'Tone.*', 'Edit sample'],
  ['Beat', 'Idea Rec', 'Record', 'Stop'],
  ['Keys'],
  ['Arrange'],
  ['Arrange', 'Record audio', 'Record take \\d+', 'Stop'],
  ['Mix'],
  ['Mix', 'Add effect'],
];
const BACK_PATTERN = /^(system Back|press "(Back|Close)")$/;

/** Equal for controls that differ only in a number or a value, such as the steps of a track. */
const getActionKind = ({ description }: ScreenAction) => description.replace(/\d+|,.*/g, '');

/** `useCounts` receives how often each kind of action was chosen. */
export function createActionPicker(random: () => number, useCounts: Map<string, number>) {
  const pickItem = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)]!;
  const getUseCount = (kind: string) => useCounts.get(kind) ?? 0;
  let route: string[] = [];
  let hasRouteStarted = false;

  /** Goes back until the route's tab shows, and abandons the route when a later label is missing. */
  function followRoute(actions: ScreenAction[]) {
    if (route.length === 0) return undefined;
    const action = actions.findLast(({ description }) =>
      new RegExp(`^press "${route[0]}"$`).test(description),
    );
    if (action) {
      route.shift();
      hasRouteStarted = true;
      return action;
    }
    const back = hasRouteStarted
      ? undefined
      : actions.findLast(({ description }) => BACK_PATTERN.test(description));
    if (!back || random() < ROUTE_PROBABILITY) route = [];
    return back;
  }

  /** Half of the time the kind is the least used of a few. */
  function pickByKind(actions: ScreenAction[]) {
    const kinds = [...new Set(actions.map(getActionKind))];
    const candidates = Array.from({ length: random() < 0.5 ? 1 : CANDIDATE_COUNT }, () => pickItem(kinds));
    const [kind] = candidates.sort((first, second) => getUseCount(first) - getUseCount(second));
    return pickItem(actions.filter((action) => getActionKind(action) === kind));
  }

  return function pickAction(actions: ScreenAction[]) {
    if (route.length === 0 && random() < ROUTE_PROBABILITY) {
      route = [...pickItem(ROUTES)];
      hasRouteStarted = false;
    }
    const action = followRoute(actions) ?? pickByKind(actions);
    useCounts.set(getActionKind(action), getUseCount(getActionKind(action)) + 1);
    return action;
  };
}
