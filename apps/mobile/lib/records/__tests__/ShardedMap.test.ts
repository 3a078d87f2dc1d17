import { array, assert, constantFrom, integer, option, property, tuple } from 'fast-check';

import { ShardedMap } from '../ShardedMap';

const KEYS = ['a', 'a1', 'b1', 'xa1', 'ff', '0f'];
const editsArbitrary = array(tuple(constantFrom(...KEYS), option(integer({ min: 0, max: 3 }))));

function applyEdits(map, edits) {
  const editor = map.createEditor();
  for (const [key, value] of edits) {
    if (value === null) editor.delete(key);
    else editor.set(key, value);
  }
  return editor.build();
}

function assertForEditPairs(check) {
  assert(property(editsArbitrary, editsArbitrary, check), { seed: 1 });
}

it('leaves the base map unchanged', () => {
  assertForEditPairs((firstEdits, secondEdits) => {
    const base = applyEdits(new ShardedMap(), firstEdits);
    const expected = base.listValues();

    applyEdits(base, secondEdits);

    expect(base.listValues()).toEqual(expected);
  });
});

it('lists exactly the keys whose values differ', () => {
  assertForEditPairs((firstEdits, secondEdits) => {
    const base = applyEdits(new ShardedMap(), firstEdits);
    const edited = applyEdits(base, secondEdits);

    expect(new Set(edited.listChangedKeys(base))).toEqual(
      new Set(KEYS.filter((key) => base.get(key) !== edited.get(key))),
    );
  });
});
