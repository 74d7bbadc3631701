// What must be sent to turn one render graph into another.
import { findChangedRange } from '../../core/arrays';
import type { ParameterValues } from '../../core/parameters';
import type { GraphEffect, GraphNode, GraphPattern, GraphSource, RenderGraph } from '../RenderGraph';
import type { HandleTable } from './handleTable';

type GraphObject = Readonly<{ id: string }>;
type SectionUpdate<Item> = Readonly<{ changed: Item[]; removedIds: string[] }>;

/** `position` is the parameter's index among its object's parameters. */
export type ParameterMove = Readonly<{ id: string; position: number; value: number }>;

/** `update` is absent when nothing but parameter values changed. */
export type GraphDiff = Readonly<{ update: object | undefined; moves: readonly ParameterMove[] }>;

export const EMPTY_GRAPH: RenderGraph = {
  timing: {
    tempoBpm: 120,
    ticksPerBeat: 960,
    beatsPerBar: 4,
    seed: 0,
    songEndTick: 0,
    loopStartTick: 0,
    loopEndTick: 0,
  },
  nodes: [],
  sequences: [],
  patterns: [],
  patternClips: [],
  audioClips: [],
  lanes: [],
  derivedAudio: [],
};

/** For objects of one type. zustand's `shallow` is several times slower on Hermes. */
function hasSameFields<Item extends object>(first: Item | undefined, second: Item | undefined): boolean {
  if (first === second) return true;
  if (!first || !second) return false;
  for (const field in first) if (first[field] !== second[field]) return false;
  return Object.keys(first).length === Object.keys(second).length;
}

/** `isUpToDate` tells whether the engine's copy of an item that changed identity may stay. */
function diffSection<Item extends GraphObject>(
  previous: readonly Item[],
  next: readonly Item[],
  isUpToDate: (previousItem: Item, nextItem: Item) => boolean = hasSameFields,
): SectionUpdate<Item> | undefined {
  if (previous === next) return undefined;
  const { start, previousEnd, nextEnd } = findChangedRange(previous, next);
  const unmatched = new Map(previous.slice(start, previousEnd).map((item) => [item.id, item]));
  const changed = next.slice(start, nextEnd).filter((item) => {
    const previousItem = unmatched.get(item.id);
    unmatched.delete(item.id);
    return !previousItem || (previousItem !== item && !isUpToDate(previousItem, item));
  });
  return changed.length + unmatched.size > 0 ? { changed, removedIds: [...unmatched.keys()] } : undefined;
}

function hasSameItems<Item>(
  first: readonly Item[],
  second: readonly Item[],
  isSame: (a: Item, b: Item) => boolean,
): boolean {
  return first.length === second.length && first.every((item, index) => isSame(item, second[index] as Item));
}

function hasSameOrder(previous: readonly GraphNode[], next: readonly GraphNode[]): boolean {
  if (previous === next) return true;
  const { start, previousEnd, nextEnd } = findChangedRange(previous, next);
  return hasSameItems(
    previous.slice(start, previousEnd),
    next.slice(start, nextEnd),
    (a, b) => a.id === b.id,
  );
}

function isSamePattern(first: GraphPattern, second: GraphPattern): boolean {
  return first.lengthTicks === second.lengthTicks && hasSameItems(first.tracks, second.tracks, hasSameFields);
}

function hasSameSource(first: GraphSource | undefined, second: GraphSource | undefined): boolean {
  return (
    first?.chokeGroup === second?.chokeGroup &&
    hasSameFields(first?.config, second?.config) &&
    hasSameFields(first?.arpeggiator, second?.arpeggiator)
  );
}

function hasSameEffect(first: GraphEffect, second: GraphEffect): boolean {
  return (['id', 'type', 'bypass', 'sidechainNodeId'] as const).every(
    (field) => first[field] === second[field],
  );
}

function hasSameStructure(first: GraphNode, second: GraphNode): boolean {
  return (
    (['routeTo', 'reverbSendTo', 'delaySendTo', 'keepsMono'] as const).every(
      (field) => first[field] === second[field],
    ) &&
    hasSameSource(first.source, second.source) &&
    hasSameItems(first.effects, second.effects, hasSameEffect)
  );
}

function listParameterOwners(node: GraphNode): Readonly<{ id: string; parameters: ParameterValues }>[] {
  return [node, ...(node.source ? [node.source] : []), ...node.effects];
}

/** The two nodes have the same structure. */
function listParameterMoves(previous: GraphNode, next: GraphNode): ParameterMove[] {
  const previousOwners = listParameterOwners(previous);
  return listParameterOwners(next).flatMap(({ id, parameters }, index) => {
    const previousValues = previousOwners[index]?.parameters;
    if (previousValues === parameters) return [];
    return Object.entries(parameters).flatMap(([name, value], position) =>
      previousValues?.[name] === value ? [] : [{ id, position, value }],
    );
  });
}

/** Gives every new object a handle in `handles`. */
export function diffGraphs(previous: RenderGraph, next: RenderGraph, handles: HandleTable): GraphDiff {
  const moves: ParameterMove[] = [];
  const update = {
    timing: hasSameFields(previous.timing, next.timing) ? undefined : next.timing,
    nodeOrder: hasSameOrder(previous.nodes, next.nodes) ? undefined : next.nodes.map((node) => node.id),
    nodes: diffSection(previous.nodes, next.nodes, (previousNode, nextNode) => {
      const isSame = hasSameStructure(previousNode, nextNode);
      if (isSame) moves.push(...listParameterMoves(previousNode, nextNode));
      return isSame;
    }),
    sequences: diffSection(previous.sequences, next.sequences),
    patterns: diffSection(previous.patterns, next.patterns, isSamePattern),
    patternClips: diffSection(previous.patternClips, next.patternClips),
    audioClips: diffSection(previous.audioClips, next.audioClips),
    lanes: diffSection(previous.lanes, next.lanes),
  };
  if (Object.values(update).every((section) => section === undefined)) return { update: undefined, moves };
  update.nodes?.changed.forEach(handles.addNode);
  [...(update.sequences?.changed ?? []), ...(update.patterns?.changed ?? [])].forEach(({ id }) =>
    handles.addId(id),
  );
  return { update: { ...update, handles: handles.takeNewHandles() }, moves };
}
