import fc from 'fast-check';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { applyRecipe, cloneData } from '../../core/drafts';
import { addLane } from '../../project/edits/automation';
import { addChannel, removeChannel } from '../../project/edits/channels';
import { duplicateClips, removeClips } from '../../project/edits/clips';
import { addEffect, removeEffect } from '../../project/edits/effects';
import { addBus } from '../../project/edits/mixer';
import { listEffects } from '../../project/lookups';
import { buildRenderGraph } from '../graph/buildRenderGraph';

const pickItem = (items, index) => items[index % items.length];

const EDITS = [
  (project, index) => (pickItem(project.strips, index).volumeDb = -(index % 20)),
  (project, index) => (pickItem(project.strips, index).mute = index % 2 === 0),
  (project, index) => (pickItem(project.strips, index).solo = index % 2 === 0),
  (project, index) => (pickItem(project.clips, index).startBar = index % 50),
  (project, index) => (pickItem(project.clips, index).channelId = pickItem(project.channels, index).id),
  (project, index) => duplicateClips(project, [pickItem(project.clips, index).id]),
  (project, index) => removeClips(project, [pickItem(project.clips, index).id]),
  (project, index) => addEffect(project, pickItem(project.strips, index).id, 'filter'),
  (project, index) => removeEffect(project, pickItem(listEffects(project), index).id),
  (project, index) => addLane(project, { targetId: pickItem(project.strips, index).id, param: 'pan' }),
  (project, index) => removeChannel(project, addChannel(project, `Channel ${index}`)),
  (project, index) => (pickItem(project.strips, index).sendReverb = index % 2 === 0 ? -96 : -6),
  (project, index) => addBus(project, `Bus ${index}`),
];

test('a graph built from the caches equals one built from a copy of the project', async () => {
  const runtime = await createTestRuntime();
  await runtime.projects.openDemoProject();
  const demoProject = runtime.session.getProject();
  const editSequences = fc.array(fc.tuple(fc.constantFrom(...EDITS), fc.nat(1000)), {
    minLength: 6,
    maxLength: 6,
  });
  fc.assert(
    fc.property(editSequences, (edits) => {
      let project = demoProject;
      const versions = edits.map(([edit, index]) => {
        project = applyRecipe(project, (draft) => void edit(draft, index)).next;
        return { project, graph: buildRenderGraph(project) };
      });
      for (const version of versions)
        expect(version.graph).toEqual(buildRenderGraph(cloneData(version.project)));
    }),
    { seed: 11, numRuns: 20 },
  );
});
