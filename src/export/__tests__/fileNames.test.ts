import fc from 'fast-check';
import { createNameAllocator, createSafeName } from '../fileNames';

test.each([
  ['AC/DC: live?', 'AC-DC- live-'],
  ['../..', '-'],
  ['...', 'Untitled'],
  ['NUL', '_NUL'],
  ['Beat 🎹 é', 'Beat 🎹 é'],
])('"%s" becomes "%s"', (text, expected) => {
  expect(createSafeName(text)).toBe(expected);
});

test('a long name is shortened between characters', () => {
  expect(createSafeName('🎹'.repeat(60))).toBe('🎹'.repeat(25));
});

test('any texts give names that are valid and distinct without regard to case', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 120 }),
    fc.constantFrom('Kick', 'kick', 'Kick 2', 'a/b', 'a:b'),
  );
  fc.assert(
    fc.property(fc.array(text), (texts) => {
      const names = texts.map(createNameAllocator());
      expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(texts.length);
      for (const name of names) expect(name).toMatch(/^(?!\.)[^/\\:*?"<>|]+$/);
    }),
    { seed: 1, numRuns: 100 },
  );
});
