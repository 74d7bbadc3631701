import { findById, findChangedRange, removeWhere } from '../arrays';
import { applyRecipe } from '../drafts';

const createItems = () => Array.from({ length: 100 }, (_, id) => ({ id }));

test('removeWhere keeps the order and the identity of the other items of a draft', () => {
  const items = createItems();
  const { next } = applyRecipe(items, (draft) => removeWhere(draft, ({ id }) => id % 2 === 0));
  expect(next.map((item) => items.indexOf(item))).toEqual([...items.keys()].filter((id) => id % 2 === 1));
});

test('removeWhere leaves a draft unchanged when nothing matches', () => {
  const items = createItems();
  expect(applyRecipe(items, (draft) => removeWhere(draft, () => false)).next).toBe(items);
});

test('removeWhere writes no more often than there are items', () => {
  const set = jest.fn(Reflect.set);
  removeWhere(new Proxy(createItems(), { set }), ({ id }) => id < 50);
  expect(set.mock.calls.length).toBeLessThanOrEqual(100);
});

test('findById finds an item of a draft that the same recipe has moved', () => {
  const { value } = applyRecipe([{ id: 'a' }, { id: 'b' }], (draft) => {
    draft.unshift({ id: 'c' });
    return ['a', 'b', 'c'].map((id) => findById(draft, id).id);
  });
  expect(value).toEqual(['a', 'b', 'c']);
});

test('findChangedRange does not count a repeated item in both the prefix and the suffix', () => {
  expect(findChangedRange([1, 1], [1, 1, 1])).toEqual({ start: 2, previousEnd: 2, nextEnd: 3 });
});
