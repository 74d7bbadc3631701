import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, performAction, press } from '../../../../test/support/renderApp';
import { renderKeys } from '../../../../test/support/renderKeys';

async function submitName(name, buttonLabel = 'Save') {
  fireEvent.changeText(screen.getAllByLabelText('Name').at(-1), name);
  await press(buttonLabel);
}

test('a new sound for the second instrument leaves the first alone', async () => {
  const { getInstruments } = await renderKeys();
  const [first] = getInstruments();
  await press('Add instrument');
  await press('Bass');
  await press('Pluck');
  expect(getInstruments()).toEqual([first, expect.objectContaining({ engine: 'pluck' })]);
});

test('a renamed instrument keeps its name when the preset changes', async () => {
  const { getInstruments } = await renderKeys();
  await press('More');
  await press('Rename instrument');
  await submitName('Hook');
  await press('Next preset');
  expect(getInstruments()).toMatchObject([{ name: 'Hook', presetId: 'va-amber-strings' }]);
});

test('Previous preset undoes Next preset', async () => {
  const { getInstruments } = await renderKeys();
  const [{ presetId }] = getInstruments();
  await press('Next preset');
  await press('Previous preset');
  expect(getInstruments()).toMatchObject([{ presetId }]);
});

test('removing the last instrument shows the empty state', async () => {
  await renderKeys();
  await press('More');
  await press('Remove instrument');
  expect(screen.getByText('Find a sound')).toBeOnTheScreen();
});

test('a hybrid can be morphed while its arpeggiator panel is open', async () => {
  const { getInstruments } = await renderKeys({ engine: 'hybrid' });
  const [{ morph }] = getInstruments();
  await press('Arpeggiator settings');
  await performAction('Morph', 'increment');
  expect(getInstruments()[0].morph).toBeGreaterThan(morph);
});

describe('a user preset', () => {
  async function savePreset() {
    const view = await renderKeys();
    await performAction('Cutoff', 'increment');
    fireEvent.press(screen.getAllByLabelText('Harbour Brass')[0]);
    await advanceTime();
    await press('Save preset');
    await submitName('Slack Water');
    return { ...view, getPresets: () => view.runtime.library.getLibrary().presets };
  }

  test('holds the edited sound', async () => {
    const { getPresets, getInstruments } = await savePreset();
    const [{ params, presetId }] = getInstruments();
    expect(params.cutoff).toBeGreaterThan(620);
    expect(getPresets()).toMatchObject([{ id: presetId, name: 'Slack Water', params }]);
  });

  test('can be renamed', async () => {
    const { getPresets } = await savePreset();
    await press('Slack Water actions');
    await press('Rename');
    await submitName('High Water');
    expect(getPresets()).toMatchObject([{ name: 'High Water' }]);
  });

  test('can be deleted, and the instrument keeps its sound', async () => {
    const { getPresets, getInstruments } = await savePreset();
    const instruments = getInstruments();
    await press('Slack Water actions');
    await press('Delete');
    expect(getPresets()).toEqual([]);
    expect(getInstruments()).toBe(instruments);
  });
});

test('choosing side B of a hybrid keeps side A', async () => {
  const { getInstruments } = await renderKeys({ engine: 'hybrid' });
  const { sides } = getInstruments()[0];
  await press(/^Side B/);
  await press('Analog');
  await press('Amber Strings');
  expect(getInstruments()[0].sides).toEqual({
    a: sides.a,
    b: { engine: 'va', presetId: 'va-amber-strings' },
  });
});

test('the flute has no Ring control', async () => {
  await renderKeys({ engine: 'modelled' });
  await press('Edit Model');
  expect(screen.getByLabelText('Ring')).toBeOnTheScreen();
  await press('Flute');
  expect(screen.queryByLabelText('Ring')).toBeNull();
});
