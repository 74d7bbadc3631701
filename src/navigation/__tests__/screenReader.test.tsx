import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTestRuntime, createTestStudio } from '../../../test/support/createTestRuntime';
import { enableSteps } from '../../../test/support/projectFixtures';
import { advanceTime, renderApp } from '../../../test/support/renderApp';
import { activate, findControl, listControlProblems, runAction } from '../../../test/support/screenReader';
import { getStrip } from '../../project/lookups';

async function renderStudio(tabName: string, engine: 'real' | 'silent' = 'silent') {
  const runtime = await createTestStudio({ engine });
  runtime.session.applyEdit((project) => enableSteps(project, 0, [0]));
  await renderApp(runtime);
  await activate('tab', tabName);
  return runtime;
}

describe('a screen-reader user', () => {
  test('creates a project', async () => {
    const runtime = await createTestRuntime({ engine: 'silent' });
    await renderApp(runtime);
    await activate('button', 'New project');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Low Tide');
    await runAction(findControl('adjustable', 'Tempo'), 'increment');
    await activate('radio', '3/4');
    await activate('button', 'Create project');
    expect(runtime.session.getProject()).toMatchObject({ name: 'Low Tide', tempo: 121, timeSig: [3, 4] });
  });

  test('programs a beat', async () => {
    const runtime = await renderStudio('Beat');
    await activate('button', 'Tracks, Kick selected');
    await activate('radio', 'Snare');
    await activate('button', 'Done');
    await activate('button', 'Snare, step 5, off');
    await runAction(findControl('button', /^Snare, step 5, on/), 'softer');
    expect(findControl('button', /^Snare, step 5, /)).toHaveAccessibleName('Snare, step 5, on, velocity 84');
    expect(runtime.session.getProject().patterns[0].tracks[1].steps).toMatchObject([
      { index: 4, on: true, velocity: 84 },
    ]);
  });

  test('mixes', async () => {
    const runtime = await renderStudio('Mix');
    const getKickStrip = (project = runtime.session.getProject()) =>
      getStrip(project, project.patterns[0].tracks[0].mixerChannelId);
    const initialVolumeDb = getKickStrip().volumeDb;
    await runAction(findControl('adjustable', 'Kick volume'), 'decrement');
    await runAction(findControl('adjustable', /Pan$/i), 'increment');
    await activate('switch', 'Solo Kick');
    await activate('button', 'Add effect');
    await activate('button', 'Compressor');
    expect(getKickStrip().volumeDb).toBeLessThan(initialVolumeDb);
    expect(getKickStrip()).toMatchObject({
      pan: expect.closeTo(0.1),
      solo: true,
      effects: [{ type: 'comp' }],
    });
  });

  test('exports, is told of the end, and shares', async () => {
    const runtime = await renderStudio('Mix', 'real');
    await activate('button', 'Export');
    await activate('radio', 'WAV 16');
    await activate('button', 'Export');
    while (runtime.exports.store.getState().job?.state !== 'done') await advanceTime();
    await activate('button', 'Share');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/export/i),
    );
    expect(runtime.ports.shareSheet.sentFiles).toHaveLength(1);
  });
});

test('every control of the five tabs has a role and a name, and can be focused', async () => {
  await renderStudio('Projects');
  const problems = listControlProblems();
  for (const tabName of ['Beat', 'Keys', 'Arrange', 'Mix']) {
    await activate('tab', tabName);
    problems.push(...listControlProblems());
  }
  expect(problems).toEqual([]);
});
