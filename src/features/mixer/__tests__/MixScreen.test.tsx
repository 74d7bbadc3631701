import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { enableSteps } from '../../../../test/support/projectFixtures';
import {
  advanceTime,
  performAction,
  press,
  renderApp,
  renderWithRuntime,
} from '../../../../test/support/renderApp';
import { addQuickControl, getQuickControlSlots } from '../../../project/edits/quickControls';
import { getStrip } from '../../../project/lookups';
import { MixScreen } from '../../../screens/MixScreen';
import { useParameter } from '../../studio/useParameter';
import { Fader } from '../Fader';

const MASTER_VOLUME = { targetId: 'master', param: 'volumeDb' };

async function renderMix(engine = 'silent', prepareProject = (_project) => undefined) {
  const runtime = await createTestStudio({ engine });
  runtime.session.applyEdit(prepareProject);
  const view = await renderWithRuntime(runtime, <MixScreen />);
  fireEvent(screen.getByTestId('strip-list'), 'layout', {
    nativeEvent: { layout: { width: 290, height: 400 } },
  });
  await advanceTime();
  return { ...view, runtime, getProject: runtime.session.getProject };
}

function setWindowSize(width, height) {
  const size = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

function MasterFader() {
  return <Fader {...useParameter(MASTER_VOLUME)} height={234} isDimmed={false} />;
}

async function dragFaderDown(distances) {
  const updates = distances.map((translationY) => ({
    state: State.ACTIVE,
    translationY,
    numberOfPointers: 1,
  }));
  fireGestureHandler(getByGestureTestId('volumeDb-drag'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationY: 0 },
    ...updates,
    { state: State.END },
  ]);
  await advanceTime();
}

test('meters move during playback and cause no React commit', async () => {
  const { getCommitCount, runtime } = await renderMix('real', (project) => enableSteps(project, 0, [0, 8]));
  const rmsTexts = new Set();
  const playFor = async (tenthsOfSecond) => {
    for (let count = 0; count < tenthsOfSecond; count += 1) {
      await act(async () => runtime.host.renderFrames(4800));
      await advanceTime(100);
      rmsTexts.add(
        screen.getByTestId('master-rms', { includeHiddenElements: true }).props.jestAnimatedProps.value.text,
      );
    }
  };
  await press('Play');
  await playFor(3);
  const countBefore = getCommitCount();
  await playFor(10);
  expect(rmsTexts.size).toBeGreaterThan(3);
  expect(getCommitCount()).toBe(countBefore);
});

test('a fader drag is heard at each move and commits React only at its end', async () => {
  const runtime = await createTestStudio({ engine: 'silent' });
  const { getCommitCount } = await renderWithRuntime(runtime, <MasterFader />);
  const countBefore = getCommitCount();
  const commitCountsWhenHeard = [];
  runtime.session.audibleProject.subscribe(() => commitCountsWhenHeard.push(getCommitCount() - countBefore));
  await dragFaderDown([10, 20, 30, 40]);
  expect(commitCountsWhenHeard).toEqual([0, 0, 0, 0, 0]);
  expect(getCommitCount() - countBefore).toBeLessThanOrEqual(2);
});

test('a fader drag is one undo step', async () => {
  const runtime = await createTestStudio({ engine: 'silent' });
  await renderWithRuntime(runtime, <MasterFader />);
  await dragFaderDown([16, 32]);
  expect(getStrip(runtime.session.getProject(), 'master').volumeDb).toBeCloseTo(-6);
  act(runtime.session.undo);
  expect(getStrip(runtime.session.getProject(), 'master').volumeDb).toBe(0);
});

test('a second tap on a bus folds its tracks away', async () => {
  const { getProject } = await renderMix();
  await press(`${getProject().kits[0].name} strip`);
  await press(`${getProject().kits[0].name} strip`);
  expect(screen.queryByLabelText('Kick strip')).toBeNull();
});

test("removing an effect in its editor returns to the strip's chain", async () => {
  await renderApp(await createTestStudio({ engine: 'silent' }));
  await press('Mix');
  await press('Master strip');
  await press('Limiter');
  await press('Move or remove');
  await press('Remove');
  expect(screen.getByText('Add effect')).toBeTruthy();
});

test('a Quick Control moves the parameter that was picked for it', async () => {
  const { getProject } = await renderMix();
  await press('Add Quick Controls');
  await press('Add a control');
  await press('Master, Master');
  await press('Mixer, Volume');
  await press('Done');
  await performAction('Master Volume', 'decrement');
  expect(getStrip(getProject(), 'master').volumeDb).toBeLessThan(0);
});

test('a Quick Control can be moved down the list', async () => {
  const { getProject } = await renderMix('silent', (project) => {
    addQuickControl(project, MASTER_VOLUME);
    addQuickControl(project, { targetId: 'master', param: 'pan' });
  });
  await press('Edit Quick Controls');
  await performAction('Move Master Volume', 'increment');
  expect(getQuickControlSlots(getProject()).map(({ param }) => param)).toEqual(['pan', 'volumeDb']);
});

test('Mix opens on the strip of the instrument that Keys showed', async () => {
  const runtime = await createTestStudio({ engine: 'silent' });
  await renderApp(runtime);
  for (const label of ['Keys', 'Add instrument', 'Virtual analog', 'Mix']) await press(label);
  const [instrument] = runtime.session.getProject().instruments;
  expect(screen.getByLabelText(`${instrument.name} goes to, Master`)).toBeTruthy();
});

test('a sheet opened from the inspector stays open when the phone is rotated', async () => {
  await renderMix();
  await press('Add effect');
  act(() => setWindowSize(844, 390));
  await advanceTime();
  expect(screen.getByLabelText('Compressor', { includeHiddenElements: true })).toBeTruthy();
});

describe('on a short screen with Quick Controls', () => {
  function renderShortMix() {
    setWindowSize(360, 640);
    return renderMix('silent', (project) => void addQuickControl(project, MASTER_VOLUME));
  }

  test('the inspector starts collapsed', async () => {
    await renderShortMix();
    expect(screen.queryByLabelText('Add effect')).toBeNull();
  });

  test('a tap on a name opens the inspector', async () => {
    await renderShortMix();
    await press('Master strip');
    expect(screen.getByLabelText('Add effect')).toBeTruthy();
  });

  test('the inspector replaces the Quick Controls', async () => {
    await renderShortMix();
    await press('Master strip');
    expect(screen.queryByLabelText('Edit Quick Controls')).toBeNull();
  });

  test('the first Quick Control replaces the inspector', async () => {
    setWindowSize(360, 640);
    const { runtime } = await renderMix();
    await act(async () => runtime.session.applyEdit((project) => addQuickControl(project, MASTER_VOLUME)));
    expect(screen.getByLabelText('Edit Quick Controls')).toBeTruthy();
  });

  test('a new bus opens the inspector', async () => {
    await renderShortMix();
    await press('New bus');
    await press('Add bus');
    expect(screen.getByLabelText('Add effect')).toBeTruthy();
  });

  test('the header collapses the inspector again', async () => {
    await renderShortMix();
    await press('Master strip');
    await press('Hide strip details');
    expect(screen.queryByLabelText('Add effect')).toBeNull();
  });
});
