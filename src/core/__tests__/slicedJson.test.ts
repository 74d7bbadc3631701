import fc from 'fast-check';
import { parseJson, stringifyJson } from '../slicedJson';
import { createTaskRunner } from '../slicing';

const { runTask } = createTaskRunner();
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const jsonData = fc
  .json()
  .filter((text) => !text.includes('__proto__'))
  .map((text) => JSON.parse(text));
const LARGE_DOCUMENT = {
  tracks: [{ name: 'a', notes: Array.from({ length: 5000 }, (_, tick) => ({ tick })) }],
};

test('writes text that JSON.parse reads back', async () => {
  await fc.assert(
    fc.asyncProperty(jsonData, async (value) => {
      expect(JSON.parse(await runTask(stringifyJson(value)))).toEqual(value);
    }),
    PROPERTY_OPTIONS,
  );
});

test('reads its own layout, compact JSON and indented JSON alike', async () => {
  await fc.assert(
    fc.asyncProperty(jsonData, async (value) => {
      const texts = [
        await runTask(stringifyJson(value)),
        JSON.stringify(value),
        JSON.stringify(value, null, 2),
      ];
      for (const text of texts) expect(await runTask(parseJson(text))).toEqual(value);
    }),
    PROPERTY_OPTIONS,
  );
});

test('reads JSON whose lines break anywhere', async () => {
  expect(await runTask(parseJson('{"a"\n:[1,\n2]}'))).toEqual({ a: [1, 2] });
});

test('refuses its own text when that is cut off at any point', async () => {
  const text = await runTask(stringifyJson({ a: [{ b: [{ c: 1 }] }], d: 2 }));
  for (let length = 0; length < text.length; length += 1) {
    await expect(runTask(parseJson(text.slice(0, length)))).rejects.toThrow(SyntaxError);
  }
});

test('can pause at least once for every 100 notes, when writing and when reading', async () => {
  const text = await runTask(stringifyJson(LARGE_DOCUMENT));
  expect([...stringifyJson(LARGE_DOCUMENT)].length).toBeGreaterThanOrEqual(50);
  expect([...parseJson(text)].length).toBeGreaterThanOrEqual(50);
});
