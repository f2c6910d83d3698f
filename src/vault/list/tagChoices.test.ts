import { countAfter, NO_CHANGES, offeredTags, withTagToggled, withTypedTags } from './tagChoices';

const tags = [
  { name: 'House', count: 0 },
  { name: 'Tom', count: 2 },
];
const namesOf = (offered) => offered.map(({ name }) => name);

it.each([
  [0, [3, 0, 3]],
  [1, [3, 0, 1]],
  [3, [0, 3, 0]],
])('takes a tag that %i of 3 entries have through %j, a tap at a time', (count, counts) => {
  const tag = { name: 'Tom', count };
  const first = withTagToggled(NO_CHANGES, tag, 3);
  const second = withTagToggled(first, tag, 3);
  const third = withTagToggled(second, tag, 3);

  expect([first, second, third].map((changes) => countAfter(changes, tag, 3))).toEqual(counts);
});

it("offers the entries' own tags first", () => {
  expect(namesOf(offeredTags(tags, NO_CHANGES, ''))).toEqual(['Tom', 'House']);
});

it('offers the tags that are like the typed text, and those being added', () => {
  const changes = { added: ['Anna'], removed: [] };

  expect(namesOf(offeredTags(tags, changes, 'hou'))).toEqual(['House', 'Anna']);
});

it('adds a typed tag in the spelling that is in use, even if it was unticked', () => {
  const changes = { added: [], removed: ['Tom'] };

  expect(withTypedTags(changes, 'tom', tags)).toEqual({ added: ['Tom'], removed: [] });
});
