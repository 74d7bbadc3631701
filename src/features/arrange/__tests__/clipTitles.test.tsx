import { Skia, TextDirection } from '@shopify/react-native-skia';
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

test.each([
  ['02 عبّارة الليل', true],
  ['夜のフェリー', false],
])('the title %s is laid out from right to left: %s', async (name, isRightToLeft) => {
  const makeBuilder = jest.spyOn(Skia.ParagraphBuilder, 'Make');
  await renderClip(name);
  const directions = makeBuilder.mock.calls.map(([style]) => style.textDirection);
  expect(directions.includes(TextDirection.RTL)).toBe(isRightToLeft);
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
