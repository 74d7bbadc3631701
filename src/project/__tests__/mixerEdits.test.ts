import { createTestProject } from '../../../test/support/projectFixtures';
import { COMPRESSOR } from '../../mixer/effects/dynamics';
import { REVERB } from '../../mixer/effects/timeEffects';
import { addEffect, applyEffectPreset, moveEffect, removeEffect, setEffectSidechain } from '../edits/effects';
import { addBus, removeBus, setStripRoute } from '../edits/mixer';
import { addQuickControl, getQuickControlSlots } from '../edits/quickControls';
import { addTrack, removeTrack } from '../edits/tracks';
import { findEffect, getStrip, getTrack } from '../lookups';

const DUCK_FROM_KICK = COMPRESSOR.presets.find(({ id }) => id === 'duck-from-kick');

function createMixer() {
  const project = createTestProject();
  const [kickId, snareId] = project.patterns[0].tracks.map((track) => track.mixerChannelId);
  const listTypes = (stripId) => getStrip(project, stripId).effects.map(({ type }) => type);
  return { project, kickId, snareId, listTypes };
}

test('a route that would close a loop is refused', () => {
  const { project } = createMixer();
  const [firstId, secondId] = [addBus(project, 'A'), addBus(project, 'B')];
  setStripRoute(project, firstId, secondId);
  expect(() => setStripRoute(project, secondId, firstId)).toThrow('loop');
});

test('the sidechain of a pad with no track counts towards a loop', () => {
  const { project } = createMixer();
  const busId = addBus(project, 'A');
  setEffectSidechain(project, addEffect(project, project.kits[0].pads[15].id, 'comp'), busId);
  expect(() => setStripRoute(project, project.kits[0].busId, busId)).toThrow('loop');
});

test('a pad that loses its track loses a sidechain that would then make a loop', () => {
  const { project } = createMixer();
  const { busId, pads } = project.kits[0];
  const trackId = addTrack(project, 1, pads[15].id);
  setStripRoute(project, getTrack(project, 1, trackId).mixerChannelId, 'master');
  setEffectSidechain(project, addEffect(project, pads[15].id, 'comp'), busId);
  removeTrack(project, 1, trackId);
  expect(pads[15].effects[0].sidechainStripId).toBeUndefined();
});

test("a deleted bus's sources go to the master", () => {
  const { project, kickId } = createMixer();
  const busId = addBus(project, 'Low');
  setStripRoute(project, kickId, busId);
  removeBus(project, busId);
  expect(getStrip(project, kickId).routeTo).toBe('master');
});

test("a kit's bus cannot be deleted", () => {
  const { project } = createMixer();
  expect(() => removeBus(project, project.kits[0].busId)).toThrow('cannot be deleted');
});

test("a new effect goes before the master's final limiter", () => {
  const { project, listTypes } = createMixer();
  addEffect(project, 'master', 'eq');
  expect(listTypes('master')).toEqual(['eq', 'limiter']);
});

test('an effect moves within its chain', () => {
  const { project, kickId, listTypes } = createMixer();
  addEffect(project, kickId, 'eq');
  moveEffect(project, addEffect(project, kickId, 'comp'), 0);
  expect(listTypes(kickId)).toEqual(['comp', 'eq']);
});

test('a ninth effect is refused', () => {
  const { project, kickId } = createMixer();
  for (let count = 0; count < 8; count += 1) addEffect(project, kickId, 'eq');
  expect(() => addEffect(project, kickId, 'eq')).toThrow('at most 8');
});

test('removing an effect removes its Quick Controls', () => {
  const { project, kickId } = createMixer();
  const effectId = addEffect(project, kickId, 'filter');
  addQuickControl(project, { targetId: effectId, param: 'cutoff' });
  removeEffect(project, effectId);
  expect(getQuickControlSlots(project)).toEqual([]);
});

test("Duck from kick points the sidechain at the kick's strip", () => {
  const { project, kickId, snareId } = createMixer();
  const effectId = addEffect(project, snareId, 'comp');
  applyEffectPreset(project, effectId, DUCK_FROM_KICK);
  expect(findEffect(project, effectId).sidechainStripId).toBe(kickId);
});

test('Duck from kick is refused on the only kick', () => {
  const { project, kickId } = createMixer();
  expect(() => applyEffectPreset(project, addEffect(project, kickId, 'comp'), DUCK_FROM_KICK)).toThrow(
    'kick on another track',
  );
});

test("the effect of a pad without a track cannot listen to its kit's bus", () => {
  const { project } = createMixer();
  const effectId = addEffect(project, project.kits[0].pads[15].id, 'gate');
  expect(() => setEffectSidechain(project, effectId, project.kits[0].busId)).toThrow('loop');
});

test('a preset keeps the reverb of a return fully wet', () => {
  const { project } = createMixer();
  const [reverb] = getStrip(project, 'reverb-return').effects;
  applyEffectPreset(project, reverb.id, REVERB.presets.at(-1));
  expect(reverb.params).toMatchObject({ decay: 20, mix: 1 });
});

test('a parameter is a Quick Control at most once', () => {
  const project = createTestProject();
  addQuickControl(project, { targetId: 'master', param: 'pan' });
  addQuickControl(project, { targetId: 'master', param: 'pan' });
  expect(getQuickControlSlots(project)).toHaveLength(1);
});
