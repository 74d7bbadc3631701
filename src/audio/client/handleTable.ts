// Small integers that stand for graph ids in real-time events and in the status.
import { INPUT_METER_ID } from '../AudioEngine';
import type { GraphNode } from '../RenderGraph';

/** kInputMeterHandle in the engine. */
const INPUT_METER_HANDLE = -2;

/** What a handle's readings belong to in the document. */
export type HandleOwner = Readonly<{ documentId: string; isClipOnly?: boolean }>;

export type HandleTable = Readonly<{
  /** -1 for an id that the engine has not been sent. */
  getHandle(id: string): number;
  getOwner(handle: number): HandleOwner | undefined;
  addId(id: string, owner?: HandleOwner): void;
  addNode(node: GraphNode): void;
  /** Returns the handles added since the previous call, for the next command to declare. */
  takeNewHandles(): Record<string, number>;
}>;

export function createHandleTable(): HandleTable {
  const handles = new Map<string, number>();
  const owners = new Map<number, HandleOwner>([[INPUT_METER_HANDLE, { documentId: INPUT_METER_ID }]]);
  let newHandles: Record<string, number> = {};

  function addId(id: string, owner: HandleOwner = { documentId: id }): void {
    // 0 stands for the song.
    const handle = handles.get(id) ?? (newHandles[id] = handles.size + 1);
    handles.set(id, handle);
    owners.set(handle, owner);
  }

  return {
    addId,
    getHandle: (id) => handles.get(id) ?? -1,
    getOwner: (handle) => owners.get(handle),
    addNode({ id, meter, source, effects }) {
      addId(id, meter && { documentId: meter.stripId, isClipOnly: meter.isClipOnly });
      for (const part of source ? [source, ...effects] : effects)
        addId(part.id, { documentId: part.documentId });
    },
    takeNewHandles() {
      const taken = newHandles;
      newHandles = {};
      return taken;
    },
  };
}
