// Random user actions over the app's services, for the stress run.
import { findById } from '../../src/core/arrays';
import { convertPositionToValue } from '../../src/core/parameters';
import { FACTORY_PRESETS } from '../../src/instruments/presets/factoryPresets';
import { listTargetGroups } from '../../src/mixer/parameterGroups';
import { listTargetParameters } from '../../src/mixer/parameterTargets';
import { setParameterValue } from '../../src/mixer/parameterValues';
import { reverseClip } from '../../src/project/edits/audioClips';
import { addLane, addPoint } from '../../src/project/edits/automation';
import { deleteBars, insertBars, setLoopRange } from '../../src/project/edits/bars';
import { removeChannel } from '../../src/project/edits/channels';
import { moveClips, removeClips, splitClipsAt } from '../../src/project/edits/clips';
import * as effects from '../../src/project/edits/effects';
import * as instruments from '../../src/project/edits/instruments';
import * as mixer from '../../src/project/edits/mixer';
import { createNote, putNotes } from '../../src/project/edits/notes';
import { clearPad, copyPad, swapPads, updatePad } from '../../src/project/edits/pads';
import { clearPattern, setPatternLength } from '../../src/project/edits/patterns';
import { addQuickControl } from '../../src/project/edits/quickControls';
import { setTempo, setTimeSignature } from '../../src/project/edits/settings';
import { addPatternToSong, addSampleToSong } from '../../src/project/edits/songPlacement';
import { toggleStep } from '../../src/project/edits/steps';
import { addTrack, removeTrack } from '../../src/project/edits/tracks';
import { getPattern, listEffects, listPads } from '../../src/project/lookups';
import { ARP_MODES, EFFECT_TYPES, PLAY_MODES, type Project } from '../../src/project/schema';
import type { TestRuntime } from './createTestRuntime';

const BAR_TICKS = 3840;
const SLOTS = [1, 2, 3];

function createPickers(random: () => number) {
  const pickInteger = (count: number) => Math.floor(random() * count);
  const pickItem = (items) => items[pickInteger(items.length)];
  const pickSourceId = (project: Project) => pickItem([...project.instruments, ...listPads(project)]).id;
  function pickChange(project: Project) {
    const { targetId } = pickItem(listTargetGroups(project).flatMap((group) => group.targets));
    const definition = pickItem(listTargetParameters(project, targetId));
    return { targetId, param: definition.id, value: convertPositionToValue(definition, random()) };
  }
  return { pickInteger, pickItem, pickSourceId, pickChange };
}

function listEdits(random: () => number): ((project: Project) => unknown)[] {
  const { pickInteger, pickItem, pickSourceId, pickChange } = createPickers(random);
  const editItem = (listItems, edit) => (project) => {
    const item = pickItem(listItems(project));
    if (item) edit(project, item.id);
  };
  const editTrack = (edit) => (project) => {
    const slot = pickItem(SLOTS);
    editItem(
      () => getPattern(project, slot).tracks,
      (_, id) => edit(project, slot, id),
    )(project);
  };
  const editPad = (edit) => editItem(listPads, edit);
  const editEffect = (edit) => editItem(listEffects, edit);
  const editStrip = (edit) =>
    editItem((project) => project.strips.filter(({ type }) => type !== 'master'), edit);
  const editInstrument = (edit) => editItem((project) => project.instruments, edit);
  const editClip = (edit) => editItem((project) => project.clips, edit);
  const pickRange = () => ({ startBar: pickInteger(2), endBar: 2 + pickInteger(2) });
  const pickNote = () =>
    createNote({
      startTick: pickInteger(BAR_TICKS),
      lengthTicks: pickInteger(BAR_TICKS),
      pitch: pickInteger(128),
      velocity: 100,
    });
  return [
    editTrack((project, slot, id) => toggleStep(project, slot, id, pickInteger(8))),
    editTrack((project, slot, id) => putNotes(project, slot, id, [pickNote(), pickNote()])),
    editTrack(removeTrack),
    (project) => addTrack(project, pickItem(SLOTS), pickSourceId(project)),
    (project) => random() < 0.2 && clearPattern(project, pickItem(SLOTS)),
    (project) => setPatternLength(project, pickItem(SLOTS), 8 + pickInteger(57)),
    (project) => setTempo(project, 60 + pickInteger(140)),
    (project) => setTimeSignature(project, [2 + pickInteger(6), pickItem([4, 8])]),
    (project) => instruments.addInstrumentTrack(project, pickItem(SLOTS), pickItem(FACTORY_PRESETS)),
    editInstrument((project, id) => instruments.loadPreset(project, id, pickItem(FACTORY_PRESETS))),
    editInstrument((project, id) =>
      instruments.updateArpeggiator(project, id, {
        on: random() < 0.5,
        latch: random() < 0.5,
        mode: pickItem(ARP_MODES),
      }),
    ),
    editInstrument(instruments.removeInstrument),
    editPad((project, id) =>
      updatePad(project, id, { playMode: pickItem(PLAY_MODES), reversed: random() < 0.5 }),
    ),
    editPad((project, id) => copyPad(project, id, pickItem(listPads(project)).id)),
    editPad((project, id) => swapPads(project, id, pickItem(listPads(project)).id)),
    editPad((project, id) => random() < 0.1 && clearPad(project, id)),
    (project) =>
      effects.addEffect(
        project,
        pickItem([...project.strips, ...listPads(project)]).id,
        pickItem(EFFECT_TYPES),
      ),
    editEffect(effects.removeEffect),
    editEffect((project, id) => effects.setEffectBypass(project, id, random() < 0.5)),
    editItem(
      (project) => listEffects(project).filter(({ type }) => type === 'comp' || type === 'gate'),
      (project, id) => effects.setEffectSidechain(project, id, pickItem(project.strips).id),
    ),
    (project) => mixer.addBus(project, mixer.suggestBusName(project)),
    editItem(
      (project) => project.strips.filter((strip) => mixer.isRemovableBus(project, strip)),
      mixer.removeBus,
    ),
    editStrip((project, id) => mixer.setStripRoute(project, id, pickItem(project.strips).id)),
    editStrip((project, id) => mixer.setStripFlag(project, id, pickItem(['mute', 'solo']), random() < 0.1)),
    (project) => {
      const change = pickChange(project);
      setParameterValue(project, change, change.value);
    },
    (project) =>
      addPoint(project, addLane(project, pickChange(project)), pickInteger(4 * BAR_TICKS), random()),
    (project) => addQuickControl(project, pickChange(project)),
    (project) => addPatternToSong(project, pickItem(SLOTS), pickInteger(4) * BAR_TICKS),
    editItem(
      (project) => project.samples,
      (project, id) =>
        reverseClip(
          project,
          addSampleToSong(project, findById(project.samples, id)!, pickInteger(BAR_TICKS)),
        ),
    ),
    editClip((project, id) => moveClips(project, [id], random() * 2 - 1, pickInteger(3) - 1)),
    editClip((project, id) => removeClips(project, [id])),
    editItem((project) => project.channels, removeChannel),
    (project) => splitClipsAt(project, project.clips, random() * 3),
    (project) => insertBars(project, pickRange()),
    (project) => deleteBars(project, pickRange()),
    (project) => setLoopRange(project, pickRange()),
  ];
}

export function createRandomEdit(random: () => number) {
  const edits = listEdits(random);
  return (project: Project) => void createPickers(random).pickItem(edits)(project);
}

export function createRandomAction(runtime: TestRuntime, random: () => number) {
  const { session, playback, performance, automation } = runtime;
  const { pickInteger, pickItem, pickSourceId, pickChange } = createPickers(random);
  const editRandomly = createRandomEdit(random);
  const heldNotes: [string, number][] = [];
  const actions = [
    () => {
      heldNotes.push([pickSourceId(session.getProject()), 36 + pickInteger(48)]);
      performance.noteOn(...heldNotes.at(-1)!, 1 + pickInteger(127));
    },
    () => heldNotes.splice(0).forEach((note) => performance.noteOff(...note)),
    () => performance.setNoteRepeat(pickItem([0, 0, 240, 160])),
    () => performance.setErasing(random() < 0.2),
    () => (random() < 0.3 ? performance.startRecording() : performance.stopRecording()),
    () => (random() < 0.3 ? automation.startRecording() : automation.stopRecording()),
    () => automation.commitChanges([pickChange(session.getProject())]),
    () => session.previewEdit(editRandomly),
    () => session.select({ patternSlot: pickItem(SLOTS) }),
    () => playback.setMode(pickItem(['pattern', 'song'])),
    () => playback.seek(pickInteger(4 * BAR_TICKS)),
    playback.stop,
    session.undo,
    session.redo,
  ];
  return () => (random() < 0.6 ? session.applyEdit(editRandomly) : pickItem(actions)());
}
