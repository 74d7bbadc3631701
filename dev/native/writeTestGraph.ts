// Writes the engine commands that the C++ tests replay: a song with every effect and synth, then edits of it.
import { writeFileSync } from 'node:fs';
import { diffGraphs, EMPTY_GRAPH } from '../../src/audio/client/graphDiff';
import { createHandleTable } from '../../src/audio/client/handleTable';
import { encodeGraph } from '../../src/audio/client/offlineClient';
import { buildRenderGraph } from '../../src/audio/graph/buildRenderGraph';
import { addMonitorNode } from '../../src/audio/graph/monitorNode';
import { applyRecipe } from '../../src/core/drafts';
import { createId } from '../../src/core/ids';
import { createSample } from '../../src/library/sampleRecords';
import { createProject } from '../../src/project/createProject';
import { createEffect } from '../../src/project/defaults';
import { addChannel, addClip } from '../../src/project/edits/channels';
import { addInstrument } from '../../src/project/edits/instruments';
import { createEmptyKitTemplate } from '../../src/project/edits/kits';
import { toggleStep } from '../../src/project/edits/steps';
import { addTrack } from '../../src/project/edits/tracks';
import { getPattern, listPads } from '../../src/project/lookups';
import {
  EFFECT_TYPES,
  INSTRUMENT_ENGINES,
  MASTER_STRIP_ID,
  type MixerStrip,
  type Project,
} from '../../src/project/schema';

const TRACK_COUNT = INSTRUMENT_ENGINES.length + 3;

const listTrackStrips = (project: Project): MixerStrip[] =>
  project.strips.filter(({ type }) => type === 'track');

function createSong(): Project {
  const project = createProject({ name: 'Test song', tempo: 240 }, createEmptyKitTemplate());
  const sample = createSample('Tone', 'audio/tone.wav', {
    frameCount: 4 * 44100,
    channelCount: 2,
    sampleRate: 44100,
  });
  project.samples.push(sample);
  const pads = listPads(project).slice(0, 3);
  pads.forEach((pad, index) =>
    Object.assign(pad, {
      sampleId: sample.id,
      end: 0.1,
      chokeGroup: 1,
      playMode: index === 0 ? 'loop' : 'oneShot',
    }),
  );
  const instrumentIds = INSTRUMENT_ENGINES.map((engine) =>
    addInstrument(project, engine, { engine, params: {}, morph: 0.5 }),
  );
  [...pads.map(({ id }) => id), ...instrumentIds].forEach((sourceId, index) =>
    toggleStep(project, 1, addTrack(project, 1, sourceId), index),
  );
  project.instruments.forEach(({ arp }, index) => (arp.on = index % 3 === 0));

  const strips = listTrackStrips(project);
  strips.forEach((strip, index) => {
    const type = EFFECT_TYPES[index % EFFECT_TYPES.length] ?? 'eq';
    const effects = [
      createEffect(type),
      { ...createEffect('comp'), sidechainStripId: index > 0 ? strips[0]?.id : undefined },
    ];
    Object.assign(strip, { effects, volumeDb: -9, sendReverb: -20, sendDelay: -30 });
  });
  addClip(project, {
    channelId: addChannel(project, 'Notes'),
    kind: 'pattern',
    refId: getPattern(project, 1).id,
    startBar: 0,
    lengthBars: 2,
  });
  addClip(project, {
    channelId: addChannel(project, 'Audio'),
    kind: 'audio',
    refId: sample.id,
    startBar: 0.1,
    lengthBars: 1.9,
    loop: true,
    reversed: true,
  });
  project.automationLanes.push({
    id: createId(),
    targetId: MASTER_STRIP_ID,
    param: 'volumeDb',
    points: [
      { tick: 0, value: 0.5 },
      { tick: 7000, value: 0.8 },
    ],
  });
  return Object.assign(project, { loopEnabled: true, loopEndTick: 7680 });
}

/** After an even number of rounds of these, the project is as it began. */
const EDITS: readonly ((project: Project) => void)[] = [
  (project) => listTrackStrips(project).forEach((strip) => strip.effects.reverse()),
  (project) =>
    listTrackStrips(project).forEach((strip) =>
      strip.effects.forEach((effect) => (effect.bypass = !effect.bypass)),
    ),
  (project) =>
    getPattern(project, 1).tracks.forEach((track, index) =>
      toggleStep(project, 1, track.id, (index + TRACK_COUNT) % 16),
    ),
  (project) =>
    project.instruments.forEach(
      (instrument, index) =>
        index < 2 && (instrument.engine = instrument.engine === 'va' ? 'wavetable' : 'va'),
    ),
  (project) => project.clips.forEach((clip) => (clip.gainDb = 3 - clip.gainDb)),
  (project) => (project.tempo = 440 - project.tempo),
];

const handles = createHandleTable();
const song = createSong();
const monitorEffects = [createEffect('pitchCorrect')];
let [project, graph] = [song, EMPTY_GRAPH];
const commands = [() => undefined, ...EDITS, ...EDITS].map((edit) => {
  project = applyRecipe(project, edit).next;
  const previous = graph;
  graph = addMonitorNode(buildRenderGraph(project), monitorEffects);
  return { type: 'updateGraph', ...diffGraphs(previous, graph, handles).update };
});
const spectrumCommand = { type: 'setSpectrumTap', effectId: listTrackStrips(song)[0]?.effects[0]?.id };
const outputs = [MASTER_STRIP_ID, ...listTrackStrips(song).map(({ id }) => id)].map((nodeId) => ({
  nodeId,
  path: `${nodeId}.wav`,
}));
const scope = { type: 'song', startTick: 0, endTick: 3840 };

writeFileSync(
  process.argv[2] ?? '',
  JSON.stringify({
    commands: [...commands, spectrumCommand],
    sourceHandles: getPattern(song, 1).tracks.map((track) => handles.getHandle(track.sourceId)),
    renderRequest: {
      type: 'renderOffline',
      graph: encodeGraph(buildRenderGraph(song)),
      scope,
      sampleRate: 48000,
      bitDepth: 32,
      tailMode: 'ring',
      outputs,
    },
  }),
);
