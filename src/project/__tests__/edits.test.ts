import {
  addTestClip,
  createTestKit,
  createTestProject,
  createTestSample,
  enableSteps,
} from '../../../test/support/projectFixtures';
import { applyRecipe } from '../../core/drafts';
import { createEffect } from '../defaults';
import { addKit, extractKitTemplate, removeKit, renameKit, swapKit } from '../edits/kits';
import { clearPattern, doublePattern, pastePattern, setPatternLength } from '../edits/patterns';
import { removeDanglingReferences } from '../edits/removal';
import { assignPadSample } from '../edits/samples';
import { setTempo, setTimeSignature } from '../edits/settings';
import { getStep, toggleStep, updateStep } from '../edits/steps';
import { addStrip } from '../edits/strips';
import { addTrack, moveTrack, removeTrack } from '../edits/tracks';
import { getStripName, getTrackName, isPatternEmpty } from '../lookups';
import { guessPadRole } from '../padRoles';
import type { Project } from '../schema';

const getTracks = (project: Project, slot = 1) => project.patterns[slot - 1]!.tracks;
const listTrackNames = (project: Project, slot = 1) =>
  getTracks(project, slot).map((track) => getTrackName(project, track));
const listStepIndexes = (project: Project, slot = 1) =>
  getTracks(project, slot)[0]!.steps.map((step) => step.index);

describe('a new project', () => {
  test('has the master, the returns, the kit bus and one strip a track', () => {
    const project = createTestProject();
    const names = project.strips.map((strip) => getStripName(project, strip));
    expect(names).toEqual(['Master', 'Reverb', 'Delay', 'Kit', 'Kick', 'Snare', 'Hat']);
  });

  test.each([
    [[4, 4], 16],
    [[3, 4], 24],
    [[7, 8], 28],
    [[5, 4], 20],
  ] as const)('in %j has patterns of %i steps', (timeSig, lengthSteps) => {
    expect(createTestProject({ timeSig }).patterns[15]!.lengthSteps).toBe(lengthSteps);
  });

  test.each([
    [{ name: ' \n' }, 'Enter a name.'],
    [{ name: 'x'.repeat(121) }, 'at most 120'],
    [{ tempo: 0 }, 'from 40 to 300'],
    [{ tempo: NaN }, 'from 40 to 300'],
    [{ timeSig: [4, 3] as const }, 'quarter or eighth'],
  ])('refuses %j', (options, message) => {
    expect(() => createTestProject(options)).toThrow(message);
  });
});

describe('settings', () => {
  test('the tempo is rounded to 0.01 BPM', () => {
    const project = createTestProject();
    setTempo(project, 92.456);
    expect(project.tempo).toBe(92.46);
  });

  test('a new time signature resizes only the unused patterns', () => {
    const project = createTestProject();
    enableSteps(project, 0, [0]);
    setTimeSignature(project, [3, 4]);
    expect(project.patterns.slice(0, 2).map((pattern) => pattern.lengthSteps)).toEqual([16, 24]);
  });
});

describe('steps', () => {
  test('stay sorted by index', () => {
    const project = createTestProject();
    enableSteps(project, 0, [8, 0, 4]);
    expect(listStepIndexes(project)).toEqual([0, 4, 8]);
  });

  test('keep their settings while off', () => {
    const project = createTestProject();
    const [track] = getTracks(project);
    updateStep(project, 1, track!.id, 3, { on: true, velocity: 40 });
    toggleStep(project, 1, track!.id, 3);
    expect(getStep(track!, 3)).toMatchObject({ on: false, velocity: 40 });
  });

  test('refuse a value out of range', () => {
    const project = createTestProject();
    expect(() => updateStep(project, 1, getTracks(project)[0]!.id, 0, { repeat: 9 })).toThrow(
      'outside the range',
    );
  });

  test('an edit keeps the identity of every other track, pattern and strip', () => {
    const project = createTestProject();
    const { next } = applyRecipe(project, (draft) => enableSteps(draft, 0, [0]));
    expect(getTracks(next)[1]).toBe(getTracks(project)[1]);
    expect(next.patterns[1]).toBe(project.patterns[1]);
    expect(next.strips).toBe(project.strips);
  });
});

describe('patterns', () => {
  test('shortening keeps the steps past the end', () => {
    const project = createTestProject();
    setPatternLength(project, 1, 32);
    enableSteps(project, 0, [20]);
    setPatternLength(project, 1, 16);
    expect([isPatternEmpty(project.patterns[0]!), listStepIndexes(project)]).toEqual([true, [20]]);
  });

  test('doubling repeats steps and notes', () => {
    const project = createTestProject();
    enableSteps(project, 0, [0, 5]);
    getTracks(project)[0]!.notes.push({ id: 'note', startTick: 10, lengthTicks: 5, pitch: 60, velocity: 1 });
    doublePattern(project, 1);
    expect(listStepIndexes(project)).toEqual([0, 5, 16, 21]);
    expect(getTracks(project)[0]!.notes.map((note) => note.startTick)).toEqual([10, 3850]);
  });

  test('doubling past 64 steps is refused', () => {
    const project = createTestProject();
    setPatternLength(project, 1, 48);
    expect(() => doublePattern(project, 1)).toThrow('16 to 64 steps');
  });

  test('a pasted pattern is independent of its source', () => {
    const project = createTestProject();
    enableSteps(project, 0, [2]);
    pastePattern(project, 2, project.patterns[0]!);
    clearPattern(project, 1);
    expect([listStepIndexes(project, 1), listStepIndexes(project, 2)]).toEqual([[], [2]]);
  });

  test('pasting leaves out the tracks of a kit that is gone', () => {
    const project = createTestProject();
    const copied = structuredClone(project.patterns[0]!);
    addKit(project, createTestKit(['Clap']));
    removeKit(project, project.kits[0]!.id);
    pastePattern(project, 2, copied);
    expect(getTracks(project, 2)).toEqual([]);
  });
});

describe('tracks and strips', () => {
  test('one pad has one strip in every pattern, routed to its kit', () => {
    const project = createTestProject();
    const { pads, busId } = project.kits[0]!;
    addTrack(project, 1, pads[5]!.id);
    addTrack(project, 2, pads[5]!.id);
    const strip = project.strips.at(-1)!;
    expect([1, 2].map((slot) => getTracks(project, slot)[3]!.mixerChannelId)).toEqual([strip.id, strip.id]);
    expect(strip.routeTo).toBe(busId);
  });

  test('moving a track reorders only its pattern', () => {
    const project = createTestProject();
    moveTrack(project, 1, getTracks(project)[0]!.id, 2);
    expect([listTrackNames(project, 1)[2], listTrackNames(project, 2)[2]]).toEqual(['Kick', 'Hat']);
  });

  test("removing a pad's last track removes its strip and what controlled it", () => {
    const project = createTestProject();
    const trackId = addTrack(project, 1, project.kits[0]!.pads[5]!.id);
    const address = { targetId: project.strips.at(-1)!.id, param: 'pan' };
    project.automationLanes.push({ ...address, id: 'lane', points: [] });
    project.quickControls.push({ id: 'page', slots: [address] });
    project.strips[3]!.effects.push({ ...createEffect('comp'), sidechainStripId: address.targetId });
    removeTrack(project, 1, trackId);
    expect(JSON.stringify(project)).not.toContain(address.targetId);
  });

  test('the sources of a deleted bus go to the master', () => {
    const project = createTestProject();
    project.strips[4]!.routeTo = addStrip(project, 'bus');
    project.strips.pop();
    removeDanglingReferences(project);
    expect(project.strips[4]!.routeTo).toBe('master');
  });

  test('a deleted channel takes its clips and its strip along', () => {
    const project = createTestProject();
    addTestClip(project);
    project.channels.pop();
    removeDanglingReferences(project);
    expect([project.clips.length, project.strips.length]).toEqual([0, 7]);
  });

  test('strip 257 is refused', () => {
    const project = createTestProject();
    while (project.strips.length < 256) addStrip(project, 'bus');
    expect(() => addStrip(project, 'bus')).toThrow('at most 256');
  });
});

describe('kits and pads', () => {
  test('swapping a kit keeps the steps and changes the sounds', () => {
    const project = createTestProject();
    enableSteps(project, 0, [0]);
    swapKit(project, project.kits[0]!.id, createTestKit(['Boom', 'Crack', 'Tick']));
    expect([listTrackNames(project), listStepIndexes(project)]).toEqual([['Boom', 'Crack', 'Tick'], [0]]);
    expect(project.samples).toHaveLength(3);
  });

  test('an extracted kit can be added again under a distinct name', () => {
    const project = createTestProject();
    renameKit(project, project.kits[0]!.id, 'Drums');
    addKit(project, extractKitTemplate(project, project.kits[0]!.id));
    expect(project.kits[1]).toMatchObject({
      name: 'Drums 2',
      pads: project.kits[0]!.pads.map(({ id, ...pad }) => pad),
    });
  });

  test('the last kit cannot be removed', () => {
    const project = createTestProject();
    expect(() => removeKit(project, project.kits[0]!.id)).toThrow('at least one kit');
  });

  test("assigning a sample replaces the pad's name, range and role", () => {
    const project = createTestProject();
    const pad = Object.assign(project.kits[0]!.pads[0]!, { name: 'Slice', start: 0.5 });
    assignPadSample(project, pad.id, createTestSample('Big clap'));
    expect([listTrackNames(project)[0], pad.start, pad.role]).toEqual(['Big clap', 0, 'clap']);
  });

  test('more than 256 MB of pad audio is refused', () => {
    const project = createTestProject();
    const longSample = createTestSample('Set', 30 * 60 * 48000);
    expect(() => assignPadSample(project, project.kits[0]!.pads[0]!.id, longSample)).toThrow('256 MB');
  });

  test.each([
    ['808_Kick01', 'kick'],
    ['OpenHat 2', 'openHat'],
    ['hh-closed', 'closedHat'],
    ['That atom', 'other'],
  ])('the role of "%s" is %s', (name, role) => {
    expect(guessPadRole(name)).toBe(role);
  });
});
