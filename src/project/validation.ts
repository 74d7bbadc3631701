// What the schema cannot check. A broken structure refuses the project; an invalid setting is repaired and reported.
import { removeWhere } from '../core/arrays';
import { clampNumber } from '../core/numbers';
import type { ParameterDefinition } from '../core/parameters';
import type { SlicedTask } from '../core/slicing';
import { getSoundParameters } from '../instruments/soundParameters';
import { EFFECT_DEFINITIONS } from '../mixer/effects/effectDefinitions';
import { hasRoutingCycle, isRouteDestination, removeCyclicSidechains } from '../mixer/routing';
import { DamagedDocumentError } from '../storage/documentFormat';
import { listEffects, listPads, listTracks } from './lookups';
import {
  DELAY_RETURN_ID,
  MASTER_STRIP_ID,
  REVERB_RETURN_ID,
  type MixerStrip,
  type ParameterAddress,
  type Project,
} from './schema';

type Entity = Readonly<{ id: string }>;

function assertValid(isValid: boolean, cause: string): void {
  if (!isValid) throw new DamagedDocumentError('project', cause);
}

function createIdCheck(entities: readonly Entity[]): (id: string | undefined) => boolean {
  const ids = new Set(entities.map(({ id }) => id));
  return (id) => id !== undefined && ids.has(id);
}

function createStripCheck(project: Project, type: MixerStrip['type']): (id: string) => boolean {
  return createIdCheck(project.strips.filter((strip) => strip.type === type));
}

function listParameterTargets(project: Project): Entity[] {
  return [...project.strips, ...listEffects(project), ...project.instruments, ...listPads(project)];
}

function checkIdentity(project: Project): void {
  const { patterns, samples, kits, channels, clips, automationLanes, takes } = project;
  const lists = [patterns, listTracks(project), samples, kits, channels, clips, automationLanes, takes];
  for (const entities of [listParameterTargets(project), ...lists]) {
    assertValid(
      new Set(entities.map(({ id }) => id)).size === entities.length,
      'two of its parts have one id',
    );
  }
  assertValid(
    patterns.every((pattern, index) => pattern.slot === index + 1),
    'its patterns are out of order',
  );
  assertValid(
    kits.every((kit) => kit.pads.every((pad, index) => pad.index === index)),
    'its pads are out of order',
  );
}

function checkMixer(project: Project): void {
  const isBus = createStripCheck(project, 'bus');
  const isDestination = createIdCheck(project.strips.filter(isRouteDestination));
  const masters = project.strips.filter((strip) => strip.type === 'master');
  assertValid(masters.length === 1 && masters[0]?.id === MASTER_STRIP_ID, 'it has no single master');
  assertValid(isBus(REVERB_RETURN_ID) && isBus(DELAY_RETURN_ID), 'its reverb or delay return is missing');
  assertValid(!hasRoutingCycle(project), 'its mixer routing forms a loop');
  assertValid(
    project.strips.every(({ type, routeTo }) =>
      type === 'master' ? routeTo === undefined : isDestination(routeTo),
    ),
    'a mixer strip is routed to a missing bus',
  );
  assertValid(
    project.kits.every((kit) => isDestination(kit.busId) && isBus(kit.busId)),
    'the bus of a kit is missing',
  );
}

function checkSources(project: Project): void {
  const isPad = createIdCheck(listPads(project));
  const isInstrument = createIdCheck(project.instruments);
  const isTrackStrip = createStripCheck(project, 'track');
  const tracks = listTracks(project);
  assertValid(
    tracks.every(({ kind, sourceId }) => (kind === 'pad' ? isPad(sourceId) : isInstrument(sourceId))),
    'a track plays a missing pad or instrument',
  );
  const links = [
    ...tracks,
    ...project.instruments.map(({ id, mixerChannelId }) => ({ sourceId: id, mixerChannelId })),
  ];
  const stripIdsBySource = new Map(links.map((link) => [link.sourceId, link.mixerChannelId]));
  assertValid(
    new Set(stripIdsBySource.values()).size === stripIdsBySource.size &&
      links.every(
        (link) =>
          isTrackStrip(link.mixerChannelId) && stripIdsBySource.get(link.sourceId) === link.mixerChannelId,
      ),
    'a track has no mixer strip of its own',
  );
}

function checkAudioAndClips(project: Project): void {
  const isSample = createIdCheck(project.samples);
  const isPattern = createIdCheck(project.patterns);
  const isChannel = createIdCheck(project.channels);
  const isChannelStrip = createStripCheck(project, 'channel');
  assertValid(
    [...listPads(project), ...project.takes].every(
      ({ sampleId }) => sampleId === undefined || isSample(sampleId),
    ),
    'a pad or take refers to a missing sample',
  );
  assertValid(
    project.channels.every((channel) => isChannelStrip(channel.mixerChannelId)),
    'a channel has no mixer strip',
  );
  assertValid(
    project.clips.every(
      ({ channelId, kind, refId }) =>
        isChannel(channelId) && (kind === 'audio' ? isSample : isPattern)(refId),
    ),
    'a clip refers to a missing channel, pattern or sample',
  );
}

/** Returns whether any value changed. */
function clampParameters(
  params: Record<string, number>,
  definitions: readonly ParameterDefinition[],
): boolean {
  let hasChanged = false;
  for (const { id, minimum, maximum } of definitions) {
    const value = params[id];
    if (value === undefined || (value >= minimum && value <= maximum)) continue;
    params[id] = clampNumber(value, minimum, maximum);
    hasChanged = true;
  }
  return hasChanged;
}

function repairValues(project: Project): string[] {
  const changes = [
    ...listEffects(project).map(({ type, params }) =>
      clampParameters(params, EFFECT_DEFINITIONS[type].parameters),
    ),
    ...project.instruments.map((instrument) =>
      clampParameters(instrument.params, getSoundParameters(instrument)),
    ),
  ];
  const invertedPads = listPads(project).filter((pad) => pad.start > pad.end);
  for (const pad of invertedPads) [pad.start, pad.end] = [pad.end, pad.start];
  const hasChanged = changes.includes(true) || invertedPads.length > 0;
  return hasChanged ? ['Some settings were out of range and have been corrected.'] : [];
}

function repairControls(project: Project): string[] {
  const isTarget = createIdCheck(listParameterTargets(project));
  const isStrip = createIdCheck(project.strips);
  const isChannel = createIdCheck(project.channels);
  const addressLists: ParameterAddress[][] = [
    project.automationLanes,
    ...project.quickControls.map((page) => page.slots),
  ];
  const danglingEffects = listEffects(project).filter(
    ({ sidechainStripId }) => sidechainStripId !== undefined && !isStrip(sidechainStripId),
  );
  const hasDanglingAddress = addressLists.flat().some(({ targetId }) => !isTarget(targetId));
  for (const effect of danglingEffects) delete effect.sidechainStripId;
  for (const addresses of addressLists) removeWhere(addresses, ({ targetId }) => !isTarget(targetId));
  for (const lane of project.automationLanes) if (!isChannel(lane.channelId)) delete lane.channelId;
  return hasDanglingAddress || danglingEffects.length > 0
    ? ['Automation, controls or sidechains that pointed at nothing have been removed.']
    : [];
}

function* sortSequences(project: Project): SlicedTask<void> {
  for (const { steps } of listTracks(project)) {
    steps.sort((first, second) => first.index - second.index);
    assertValid(new Set(steps.map(({ index }) => index)).size === steps.length, 'a step is listed twice');
    yield;
  }
  for (const { points } of project.automationLanes) {
    // Points on one tick make a jump, and Hermes's sort may reorder them, so a sorted lane is left alone.
    const isSorted = points.every((point, index) => point.tick >= (points[index - 1]?.tick ?? 0));
    if (!isSorted) points.sort((first, second) => first.tick - second.tick);
    yield;
  }
}

export function* repairProject(project: Project): SlicedTask<string[]> {
  const routingRepairs = removeCyclicSidechains(project)
    ? ['A sidechain that made a loop has been removed.']
    : [];
  for (const check of [checkIdentity, checkMixer, checkSources, checkAudioAndClips]) {
    check(project);
    yield;
  }
  yield* sortSequences(project);
  return [...routingRepairs, ...repairValues(project), ...repairControls(project)];
}
