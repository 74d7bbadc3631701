import fc from 'fast-check';
import { createSineWav, importTestFile } from '../../../test/support/audioFixtures';
import { createTestStudio } from '../../../test/support/createTestRuntime';
import { enableSteps } from '../../../test/support/projectFixtures';
import { buildRenderGraph } from '../../audio/graph/buildRenderGraph';
import { cloneData } from '../../core/drafts';
import * as audioClips from '../../project/edits/audioClips';
import * as automation from '../../project/edits/automation';
import * as bars from '../../project/edits/bars';
import { moveChannel, removeChannel } from '../../project/edits/channels';
import * as clips from '../../project/edits/clips';
import { setTempo, setTimeSignature } from '../../project/edits/settings';
import { addPatternToSong, addSampleToSong } from '../../project/edits/songPlacement';
import { projectSchema } from '../../project/schema';
import { repairProject } from '../../project/validation';

const BAR_TICKS = 3840;
const RENDERED_TICKS = 240;

const pickItem = (items, ratio) => items[Math.floor(ratio * items.length)];
const getRange = (ratio) => ({ startBar: Math.floor(ratio * 3), endBar: Math.floor(ratio * 4) + 1 });

/** An edit takes the project and two numbers from 0 to 1. These wrappers pick its subject by the first. */
const editItem = (listItems, edit) => (project, first, second) => {
  const item = pickItem(listItems(project), first);
  if (item) edit(project, item.id, second);
};
const editClip = (edit) => editItem((project) => project.clips, edit);
const editAudioClip = (edit) =>
  editItem((project) => project.clips.filter(({ kind }) => kind === 'audio'), edit);
const editChannel = (edit) => editItem((project) => project.channels, edit);

function listEdits(sample) {
  return [
    (project, first) => addSampleToSong(project, sample, first * 3 * BAR_TICKS),
    (project, first) => addPatternToSong(project, 1, Math.floor(first * 3) * BAR_TICKS),
    (project, first) => clips.splitClipsAt(project, project.clips, first * 2),
    (project, first) => setTempo(project, 60 + first * 120),
    (project, first) => setTimeSignature(project, [3 + Math.floor(first * 5), 4]),
    (project, first) => bars.insertBars(project, getRange(first)),
    (project, first) => bars.deleteBars(project, getRange(first)),
    (project, first, second) => bars.copyBars(project, getRange(first), Math.floor(second * 6)),
    (project, first, second) => bars.moveBars(project, getRange(first), Math.floor(second * 6)),
    (project, first) => bars.setLoopRange(project, getRange(first)),
    (project, first, second) => {
      const laneId = automation.addLane(project, {
        targetId: pickItem(project.strips.slice(-2), first).id,
        param: 'volumeDb',
      });
      automation.addPoint(project, laneId, second * 4 * BAR_TICKS, first);
    },
    editClip((project, id, ratio) =>
      clips.moveClips(project, [id], ratio * 4 - 2, Math.round(ratio * 2 - 1)),
    ),
    editClip((project, id, ratio) => clips.trimClip(project, id, 'start', ratio * 4)),
    editClip((project, id, ratio) => clips.trimClip(project, id, 'end', ratio * 4)),
    editClip((project, id) => clips.duplicateClips(project, [id])),
    editClip((project, id) => clips.removeClips(project, [id])),
    editAudioClip(audioClips.reverseClip),
    editAudioClip((project, id, ratio) => audioClips.setClipLoop(project, id, ratio < 0.7)),
    editAudioClip((project, id, ratio) => audioClips.setClipStretch(project, id, ratio < 0.5 ? 0.5 : 2)),
    editAudioClip((project, id, ratio) => audioClips.setClipValue(project, id, 'fadeInMs', ratio * 3000)),
    editChannel((project, id, ratio) =>
      moveChannel(project, id, Math.floor(ratio * project.channels.length)),
    ),
    editChannel(removeChannel),
  ];
}

async function expectValidAndRendering(project, audioEngine) {
  const repaired = projectSchema.parse(cloneData(project));
  Array.from(repairProject(repaired));
  expect(repaired).toEqual(cloneData(project));
  const startTick = (project.clips.at(-1)?.startBar ?? 0) * BAR_TICKS;
  const { outputs } = await audioEngine.renderOffline(buildRenderGraph(project), {
    scope: { type: 'song', startTick, endTick: startTick + RENDERED_TICKS },
    sampleRate: 48000,
    bitDepth: 32,
    tailMode: 'cut',
    outputs: [{ nodeId: 'master', path: 'exports/song.wav' }],
  });
  expect(outputs[0].peak).toBeLessThanOrEqual(1);
}

test('random edits keep the project valid and rendering, and undoing them all restores it', async () => {
  const studio = await createTestStudio();
  const { session } = studio;
  const sample = await importTestFile(studio, 'Tone.wav', createSineWav(440, 48000));
  const edits = listEdits(sample);
  session.applyEdit((project) => {
    enableSteps(project, 0, [0, 4, 8, 12]);
    addPatternToSong(project, 1);
    addSampleToSong(project, sample, 0);
  });
  const original = session.getProject();
  const ratio = fc.noBias(fc.nat(999)).map((thousandths) => thousandths / 1000);
  const steps = fc.array(fc.tuple(ratio, ratio, ratio), { minLength: 25, maxLength: 25 });

  await fc.assert(
    fc.asyncProperty(steps, async (choices) => {
      session.setProject(original);
      for (const [editRatio, first, second] of choices) {
        session.applyEdit((project) => void pickItem(edits, editRatio)(project, first, second));
        await expectValidAndRendering(session.getProject(), studio.ports.audioEngine);
      }
      while (session.store.getState().canUndo) session.undo();
      expect({ ...session.getProject(), updatedAt: original.updatedAt }).toEqual(original);
    }),
    { seed: 6, numRuns: 8, endOnFailure: true },
  );
}, 120_000);
