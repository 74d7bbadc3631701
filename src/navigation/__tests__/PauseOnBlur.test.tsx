import { act, screen } from '@testing-library/react-native';
import { createTestStudio } from '../../../test/support/createTestRuntime';
import { press, renderApp } from '../../../test/support/renderApp';
import { setTrackMuted } from '../../project/edits/tracks';

async function muteKickWhileBeatIsHidden() {
  const runtime = await createTestStudio({ engine: 'silent' });
  await renderApp(runtime);
  await press('Beat');
  await press('Mix');
  const kickTrackId = runtime.session.getProject().patterns[0].tracks[0].id;
  act(() => void runtime.session.applyEdit((project) => setTrackMuted(project, 1, kickTrackId, true)));
}

test('an edit does not re-render a hidden tab', async () => {
  await muteKickWhileBeatIsHidden();
  expect(screen.queryByLabelText('Kick, muted', { includeHiddenElements: true })).toBeNull();
});

test('a tab shows the edits made while it was hidden when it regains focus', async () => {
  await muteKickWhileBeatIsHidden();
  await press('Beat');
  expect(screen.getByLabelText('Kick, muted')).toBeTruthy();
});
