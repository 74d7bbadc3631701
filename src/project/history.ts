// Undo and redo over immutable snapshots, which share whatever an edit left unchanged.

const MAXIMUM_UNDO_STEPS = 100;

export type History<Snapshot> = Readonly<{
  past: readonly Snapshot[];
  present: Snapshot;
  future: readonly Snapshot[];
  /** The mergeKey of the edit that produced `present`. */
  mergeKey?: string;
}>;

export function createHistory<Snapshot>(present: Snapshot): History<Snapshot> {
  return { past: [], present, future: [] };
}

/** Consecutive edits with the same mergeKey become one step. */
export function recordEdit<Snapshot>(
  history: History<Snapshot>,
  present: Snapshot,
  mergeKey?: string,
): History<Snapshot> {
  const isMerged = mergeKey !== undefined && mergeKey === history.mergeKey;
  const past = isMerged ? history.past : [...history.past, history.present].slice(-MAXIMUM_UNDO_STEPS);
  return { past, present, future: [], mergeKey };
}

/** Changes every snapshot, so that neither undo nor redo takes the change back. */
export function amendHistory<Snapshot>(
  history: History<Snapshot>,
  amend: (snapshot: Snapshot) => Snapshot,
): History<Snapshot> {
  return {
    ...history,
    past: history.past.map(amend),
    present: amend(history.present),
    future: history.future.map(amend),
  };
}

export function undoEdit<Snapshot>(history: History<Snapshot>): History<Snapshot> {
  const present = history.past[history.past.length - 1];
  if (present === undefined) return history;
  return { past: history.past.slice(0, -1), present, future: [history.present, ...history.future] };
}

export function redoEdit<Snapshot>(history: History<Snapshot>): History<Snapshot> {
  const [present, ...future] = history.future;
  if (present === undefined) return history;
  return { past: [...history.past, history.present], present, future };
}
