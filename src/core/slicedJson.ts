// Plain JSON, laid out in lines so that it can be written and parsed in slices.
// A container of objects opens and closes on lines of its own; every other line holds whole members.
import type { SlicedTask } from './slicing';

const ITEMS_PER_LINE = 100;
const BYTE_ORDER_MARK = '\uFEFF';

type Container = unknown[] | Record<string, unknown>;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isObjectList(value: unknown): value is unknown[] {
  return Array.isArray(value) && isObject(value[0]);
}

function holdsObjectList(value: unknown): value is Record<string, unknown> {
  return isObject(value) && Object.values(value).some(isObjectList);
}

/** Every line ends in a comma, which closeContainer removes from a container's last member. */
function closeContainer(lines: string[], bracket: string): void {
  lines.push((lines.pop() ?? '').replace(/,$/, ''), `${bracket},`);
}

function* writeList(list: readonly unknown[], lines: string[]): SlicedTask<void> {
  for (let start = 0; start < list.length; start += ITEMS_PER_LINE) {
    const items = list.slice(start, start + ITEMS_PER_LINE);
    if (items.some(holdsObjectList)) {
      for (const item of items) yield* writeValue('', item, lines);
    } else {
      lines.push(`${JSON.stringify(items).slice(1, -1)},`);
      yield;
    }
  }
}

function* writeValue(prefix: string, value: unknown, lines: string[]): SlicedTask<void> {
  if (isObjectList(value)) {
    lines.push(`${prefix}[`);
    yield* writeList(value, lines);
    closeContainer(lines, ']');
  } else if (holdsObjectList(value) && !Array.isArray(value)) {
    lines.push(`${prefix}{`);
    for (const [key, member] of Object.entries(value)) {
      if (member !== undefined) yield* writeValue(`${JSON.stringify(key)}:`, member, lines);
    }
    closeContainer(lines, '}');
  } else {
    lines.push(`${prefix}${JSON.stringify(value)},`);
    yield;
  }
}

export function* stringifyJson(value: unknown): SlicedTask<string> {
  const lines: string[] = [];
  yield* writeValue('', value, lines);
  lines.push((lines.pop() ?? '').slice(0, -1));
  return lines.join('\n');
}

/** Adds the members in `text` to `container` and returns the last one. */
function addMembers(container: Container, text: string): unknown {
  if (Array.isArray(container)) {
    for (const item of JSON.parse(`[${text}]`) as unknown[]) container.push(item);
    return container[container.length - 1];
  }
  const members = JSON.parse(`{${text}}`) as Record<string, unknown>;
  Object.assign(container, members);
  return Object.values(members)[0];
}

function* parseLines(text: string): SlicedTask<unknown> {
  const roots: unknown[] = [];
  const parents: Container[] = [];
  let container: Container = roots;
  for (const rawLine of text.split('\n')) {
    const line = rawLine.trim().replace(/,$/, '');
    if (line === ']' || line === '}') {
      const parent = parents.pop();
      if (!parent) throw new SyntaxError(`Unmatched ${line}`);
      container = parent;
    } else if (/^("\w+": ?)?[[{]$/.test(line)) {
      parents.push(container);
      container = addMembers(container, line + (line.endsWith('[') ? ']' : '}')) as Container;
    } else {
      addMembers(container, line);
    }
    yield;
  }
  if (parents.length > 0 || roots.length !== 1) throw new SyntaxError('Expected one complete JSON value');
  return roots[0];
}

/** Accepts any JSON, with or without a byte-order mark. Throws a SyntaxError for other text. */
export function* parseJson(text: string): SlicedTask<unknown> {
  const json = text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text;
  try {
    return yield* parseLines(json);
  } catch {
    // Another program may have broken the lines elsewhere.
    return JSON.parse(json);
  }
}
