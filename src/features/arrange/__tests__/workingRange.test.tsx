import { screen } from '@testing-library/react-native';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { addTestClip } from '../../../../test/support/projectFixtures';
import { press } from '../../../../test/support/renderApp';
import { BAR_TICKS, renderArrange } from '../../../../test/support/renderArrange';
import { setLoopRange } from '../../../project/edits/bars';

async function renderSong(playheadBar, loopEnabled) {
  const runtime = await createTestStudio({ engine: 'silent' });
  runtime.session.applyEdit((project) => {
    addTestClip(project, { lengthBars: 32 });
    setLoopRange(project, { startBar: 2, endBar: 8 });
    project.loopEnabled = loopEnabled;
  });
  runtime.playback.seek(playheadBar * BAR_TICKS);
  return renderArrange(runtime);
}

test.each([
  ['the playhead while the loop is off', false, 'Bars 17–20'],
  ['the loop range while the loop is on', true, 'Bars 3–8'],
])('Bars starts from %s', async (_, loopEnabled, title) => {
  await renderSong(16, loopEnabled);
  await press('Bars');
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test.each([
  ['returns to the stored range when the playhead is not past it', 4, 2],
  ['starts at a playhead that is past the stored range', 16, 16],
])('Loop %s', async (_, playheadBar, expectedStartBar) => {
  const { getProject } = await renderSong(playheadBar, false);
  await press('Loop');
  expect(getProject()).toMatchObject({ loopEnabled: true, loopStartTick: expectedStartBar * BAR_TICKS });
});
