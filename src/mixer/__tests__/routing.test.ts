import { createTestProject } from '../../../test/support/projectFixtures';
import { createEffect } from '../../project/defaults';
import { addStrip } from '../../project/edits/strips';
import { REVERB_RETURN_ID } from '../../project/schema';
import { canRouteStrip, wouldCreateCycle } from '../routing';

function createBusChain() {
  const project = createTestProject();
  const lastId = addStrip(project, 'bus');
  const middleId = addStrip(project, 'bus', { routeTo: lastId });
  const firstId = addStrip(project, 'bus', { routeTo: middleId });
  return { project, firstId, middleId, lastId };
}

test('a bus may route further downstream', () => {
  const { project, firstId, lastId } = createBusChain();
  expect(canRouteStrip(project, firstId, lastId)).toBe(true);
});

test('a bus may not route to itself or to any bus upstream', () => {
  const { project, firstId, middleId, lastId } = createBusChain();
  expect([lastId, middleId, firstId].filter((id) => canRouteStrip(project, lastId, id))).toEqual([]);
});

test('a return takes no route', () => {
  const { project, firstId } = createBusChain();
  expect(canRouteStrip(project, firstId, REVERB_RETURN_ID)).toBe(false);
});

test('a return may not route to a bus, which has a send into it', () => {
  const { project, firstId } = createBusChain();
  expect(canRouteStrip(project, REVERB_RETURN_ID, firstId)).toBe(false);
});

test('two strips may not sidechain each other', () => {
  const project = createTestProject();
  const [kick, snare] = project.strips.filter((strip) => strip.type === 'track');
  snare!.effects.push({ ...createEffect('comp'), sidechainStripId: kick!.id });
  expect(wouldCreateCycle(project, snare!.id, kick!.id)).toBe(true);
});
