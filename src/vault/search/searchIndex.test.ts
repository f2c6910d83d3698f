import { makeEntry, makeField, manyEntries } from '../../../test/entries';
import { searchIndex } from '../../../test/searching';

/** Each look at the clock finds ten milliseconds gone. */
function slowDown() {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += 10));
}

afterEach(() => jest.restoreAllMocks());

it('searches part of a long list at once, and says that it is only part', () => {
  const entries = manyEntries(20);
  slowDown();

  const finder = searchIndex().prepareAtOnce(entries);

  expect(finder.find('entry')).toEqual(entries.slice(0, 2));
  expect(finder.isComplete).toBe(false);
});

it('takes one new entry into a long list at once', async () => {
  const index = searchIndex();
  const entries = manyEntries(20);
  await index.prepare(entries);
  slowDown();

  const finder = index.prepareAtOnce([...entries, makeEntry()]);

  expect(finder.find('entry')).toHaveLength(21);
});

it('indexes nothing more once it is called off', async () => {
  const work = new AbortController();
  const preparing = searchIndex().prepare(manyEntries(3), work.signal);

  work.abort();

  expect((await preparing).find('entry')).toEqual([]);
});

it('stops finding a value once it has been hidden', async () => {
  const index = searchIndex();
  const field = makeField({ value: 'walnut', hidden: false });
  const entry = makeEntry({ fields: [field] });
  await index.prepare([entry]);

  const finder = await index.prepare([{ ...entry, fields: [{ ...field, hidden: true }] }]);

  expect(finder.find('walnut')).toEqual([]);
});
