import { createTestProject } from '../../../test/support/projectFixtures';
import { addBus, setStripFlag, setStripRoute } from '../../project/edits/mixer';
import { getStrip, getStripName } from '../../project/lookups';
import { layOutStrips } from '../stripLayout';

function listNames(project) {
  return layOutStrips(project.strips).map(({ stripId }) => getStripName(project, getStrip(project, stripId)));
}

test('a bus follows its sources, and the returns come last', () => {
  const project = createTestProject();
  setStripRoute(project, project.patterns[0].tracks[0].mixerChannelId, addBus(project, 'Low'));
  expect(listNames(project)).toEqual(['Snare', 'Hat', 'Kit', 'Kick', 'Low', 'Reverb', 'Delay']);
});

test('a folded bus hides its sources', () => {
  const project = createTestProject();
  setStripFlag(project, project.kits[0].busId, 'folded', true);
  expect(listNames(project)).toEqual(['Kit', 'Reverb', 'Delay']);
});

test('a bus inside a bus adds an inner bracket', () => {
  const project = createTestProject();
  setStripRoute(project, project.kits[0].busId, addBus(project, 'Glue'));
  expect(layOutStrips(project.strips).map(({ brackets }) => brackets.length)).toEqual([2, 2, 2, 2, 1, 0, 0]);
});
