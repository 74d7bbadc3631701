import fc from 'fast-check';
import { createTestProject, createTestSample } from '../../../test/support/projectFixtures';
import { listEqualEdges } from '../../library/slicing';
import { createEffect } from '../defaults';
import { addKit, createEmptyKitTemplate } from '../edits/kits';
import { chopToPads, clearPad, copyPad, swapPads } from '../edits/pads';
import { getKit, getPadName, getTrackName } from '../lookups';

const SOUND = { sample: createTestSample('Loop', 384000), start: 0, end: 1, pitch: 0, warp: false };
const listLoopEdges = (sliceCount: number) => listEqualEdges({ startFrame: 0, endFrame: 384000 }, sliceCount);

function setUpKit() {
  const project = createTestProject();
  return { project, kit: project.kits[0]! };
}

test('equal slices cover the range with no gap, overlap or empty slice', () => {
  const frames = fc.integer({ min: 1, max: 1e8 });
  fc.assert(
    fc.property(frames, frames, fc.integer({ min: 1, max: 16 }), (startFrame, length, sliceCount) => {
      const edges = listEqualEdges({ startFrame, endFrame: startFrame + length }, sliceCount);
      expect([edges[0], edges.at(-1)]).toEqual([startFrame, startFrame + length]);
      expect(edges.slice(1).every((edge, index) => edge > edges[index]!)).toBe(true);
    }),
    { seed: 1 },
  );
});

test('eight slices fill pads 1-8 of an empty kit and leave 9-16 empty', () => {
  const { project } = setUpKit();
  const kit = getKit(project, addKit(project, createEmptyKitTemplate()));
  chopToPads(project, kit.id, SOUND, listLoopEdges(8));
  expect(kit.pads.map((pad) => pad.sampleId && [pad.start * 8, pad.end * 8])).toEqual(
    Array.from({ length: 16 }, (_, index) => (index < 8 ? [index, index + 1] : undefined)),
  );
});

test('with too few empty pads, no occupied pad changes', () => {
  const { project, kit } = setUpKit();
  const occupiedPads = structuredClone(kit.pads.slice(0, 3));
  expect(chopToPads(project, kit.id, SOUND, listLoopEdges(16))).toHaveLength(13);
  expect(kit.pads.slice(0, 3)).toEqual(occupiedPads);
});

test('a full kit refuses slices', () => {
  const { project, kit } = setUpKit();
  chopToPads(project, kit.id, SOUND, listLoopEdges(13));
  expect(() => chopToPads(project, kit.id, SOUND, listLoopEdges(2))).toThrow('No empty pads');
});

test('slices share a choke group that no other pad is in', () => {
  const { project, kit } = setUpKit();
  kit.pads[2]!.chokeGroup = 1;
  chopToPads(project, kit.id, SOUND, listLoopEdges(3));
  expect(kit.pads.slice(3, 6).map((pad) => pad.chokeGroup)).toEqual([2, 2, 2]);
});

test('a copied pad has effects of its own', () => {
  const { project, kit } = setUpKit();
  kit.pads[0]!.effects.push(createEffect('delay'));
  copyPad(project, kit.pads[0]!.id, kit.pads[5]!.id);
  expect(kit.pads[5]).toMatchObject({
    index: 5,
    sampleId: kit.pads[0]!.sampleId,
    effects: [{ type: 'delay' }],
  });
  expect(kit.pads[5]!.effects[0]!.id).not.toBe(kit.pads[0]!.effects[0]!.id);
});

test('a track follows its sound to another pad', () => {
  const { project, kit } = setUpKit();
  swapPads(project, kit.pads[0]!.id, kit.pads[9]!.id);
  expect(getPadName(project, kit.pads[9]!)).toBe('Kick');
  expect(getTrackName(project, project.patterns[0]!.tracks[0]!)).toBe('Kick');
});

test('clearing a pad keeps its track', () => {
  const { project, kit } = setUpKit();
  clearPad(project, kit.pads[0]!.id);
  expect(getTrackName(project, project.patterns[0]!.tracks[0]!)).toBe('Pad 1');
});

test('pads of two kits cannot be swapped', () => {
  const project = createTestProject();
  addKit(project, createEmptyKitTemplate());
  const [first, second] = project.kits;
  expect(() => swapPads(project, first.pads[0].id, second.pads[1].id)).toThrow('only within its kit');
});
