import { fireEvent, screen } from '@testing-library/react-native';
import { synthesizeBeatbox } from '../../../../dev/browser/microphoneFiles';
import { encodeWav } from '../../../../dev/storage/wavBytes';
import { importTestFile } from '../../../../test/support/audioFixtures';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { createTestSample } from '../../../../test/support/projectFixtures';
import { advanceTime, playAudio, press } from '../../../../test/support/renderApp';
import {
  fireGesture,
  getPoint,
  getRulerPoint,
  renderArrange,
  tapTimeline,
} from '../../../../test/support/renderArrange';
import { joinSamples } from '../../../../test/support/signals';
import { addSampleToSong } from '../../../project/edits/songPlacement';

/** At 120 BPM: a quarter of a bar of silence, then beats at 100 BPM, 5 bars in all. */
const DRUMS_WAV = encodeWav(
  [joinSamples(new Float32Array(24000), synthesizeBeatbox('ks'.repeat(8), 0.6)).subarray(0, 480000)],
  48000,
);
/** The clip then spans x = 30 to 280, at 50 points a bar. */
const WAVEFORM_LAYOUT = { width: 310, height: 108 };
const getWaveformPoint = (bar, y = 90) => ({ x: 30 + 50 * bar, y });

async function renderDrums() {
  const runtime = await createTestStudio();
  const drums = await importTestFile(runtime, 'Drums.wav', DRUMS_WAV);
  await importTestFile(runtime, 'Tone.wav');
  runtime.session.applyEdit((project) => void addSampleToSong(project, drums, 0));
  const { getProject } = await renderArrange(runtime);
  const getSampleName = ({ refId }) => getProject().samples.find(({ id }) => id === refId).name;
  return { getProject, getSampleName, getClip: () => getProject().clips[0] };
}

async function inspectDrums() {
  const song = await renderDrums();
  await tapTimeline(getPoint(1));
  await press('Inspect');
  fireEvent(screen.getByTestId('clip-waveform', { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout: WAVEFORM_LAYOUT },
  });
  await advanceTime();
  return song;
}

async function pickSample(name) {
  fireEvent.changeText(screen.getByLabelText('Search'), name);
  await advanceTime();
  await press(name);
  await press('Use this sample');
}

test('a Library sample is added at the playhead', async () => {
  const { getProject, getSampleName } = await renderDrums();
  await tapTimeline(getRulerPoint(2));
  await press('Add');
  await press('Library sample');
  await pickSample('Tone');
  const clip = getProject().clips[1];
  expect([getSampleName(clip), clip.startBar]).toEqual(['Tone', 2]);
});

test('Replace audio gives the clip a Library sample', async () => {
  const { getClip, getSampleName } = await inspectDrums();
  await press('Replace audio');
  await pickSample('Tone');
  expect(getSampleName(getClip())).toBe('Tone');
});

test('the project takes the tempo of the audio', async () => {
  const { getProject } = await inspectDrums();
  await press('Set project tempo from this');
  expect(getProject().tempo).toBeCloseTo(100, 0);
});

test('the first hit moves to a bar line', async () => {
  const { getClip } = await inspectDrums();
  await press('First hit to a bar line');
  expect(getClip().startBar).toBeCloseTo(0.75, 2);
});

test('a point that is marked in the waveform moves to a bar line', async () => {
  const { getClip } = await inspectDrums();
  await fireGesture('clip-waveform-tap', getWaveformPoint(1.6));
  await press('Marked point to a bar line');
  expect(getClip().startBar).toBeCloseTo(0.4, 3);
});

test.each([
  ['start', getWaveformPoint(0), getWaveformPoint(1), { startBar: 1, lengthBars: 4, offsetMs: 2000 }],
  ['end', getWaveformPoint(5), getWaveformPoint(3), { startBar: 0, lengthBars: 3 }],
  ['fade-in', getWaveformPoint(0, 10), getWaveformPoint(1, 10), { fadeInMs: 2000, lengthBars: 5 }],
  ['fade-out', getWaveformPoint(5, 10), getWaveformPoint(4.5, 10), { fadeOutMs: 1000, lengthBars: 5 }],
])("a drag on the waveform's %s handle edits the clip", async (_, from, to, expected) => {
  const { getClip } = await inspectDrums();
  await fireGesture('clip-waveform-drag', from, to);
  for (const [field, value] of Object.entries(expected)) expect(getClip()[field]).toBeCloseTo(value);
});

test('a clip whose file is missing is named in a message', async () => {
  const runtime = await createTestStudio();
  runtime.session.applyEdit((project) => void addSampleToSong(project, createTestSample('Rain', 480000), 0));
  await renderArrange(runtime);
  await playAudio(runtime, 0.1);
  expect(runtime.listMessageTexts()).toContain('“Rain” is silent: its audio file is missing.');
});
