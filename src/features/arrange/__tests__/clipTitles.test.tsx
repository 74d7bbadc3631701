import { Skia } from '@shopify/react-native-skia';
import { act } from '@testing-library/react-native';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { createTestSample } from '../../../../test/support/projectFixtures';
import { advanceTime } from '../../../../test/support/renderApp';
import { renderArrange } from '../../../../test/support/renderArrange';
import { addSampleToSong } from '../../../project/edits/songPlacement';

afterEach(() => jest.restoreAllMocks());

async function renderClip(name) {
  const builder = Skia.ParagraphBuilder.Make({}, Skia.TypefaceFontProvider.Make());
  const addText = jest.spyOn(Object.getPrototypeOf(builder), 'addText');
  const paint = jest.spyOn(Object.getPrototypeOf(builder.build()), 'paint');
  const runtime = await createTestStudio({ engine: 'silent' });
  runtime.session.applyEdit((project) => addSampleToSong(project, createTestSample(name, 480000), 0));
  await renderArrange(runtime);
  return { addText, paint, session: runtime.session };
}

test('a title in another script is drawn as a paragraph, which has fallback fonts', async () => {
  const { addText, paint } = await renderClip('밤의 페리 🌙');
  expect(addText).toHaveBeenCalledWith(expect.stringContaining('밤의 페리 🌙'));
  expect(paint).toHaveBeenCalled();
});

test('an ASCII title needs no paragraph', async () => {
  const { addText } = await renderClip('Verse');
  expect(addText).not.toHaveBeenCalled();
});

test('an edit that changes no title builds no paragraph', async () => {
  const { addText, session } = await renderClip('रात की नौका');
  addText.mockClear();
  act(() => void session.applyEdit((project) => void (project.clips[0].startBar += 1)));
  await advanceTime();
  expect(addText).not.toHaveBeenCalled();
});
