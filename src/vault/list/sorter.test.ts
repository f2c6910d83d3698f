import fc from 'fast-check';

import { createSorter } from './sorter';
import { makeEntry, manyEntries, roleField } from '../../../test/entries';
import { passport } from '../../../test/findings';
import { propertyRuns } from '../../../test/propertyRuns';

const clock = { now: () => new Date('2027-01-01') };
const titled = (titles) => titles.map((title) => makeEntry({ title }));
const titlesOf = (entries) => entries.map(({ title }) => title);

afterEach(() => jest.restoreAllMocks());

describe('by title', () => {
  it.each([
    ['en', ['apple', 'Éclair', 'Safe 2', 'Safe 10', 'Zoo']],
    ['pl', ['Lublin', 'Łódź', 'Malbork']],
    ['es', ['nube', 'ñandú', 'oso']],
    ['uk', ['Гараж', 'Ґанок', 'Дім', 'Євро']],
  ])('follows the alphabet of "%s"', (language, titles) => {
    const sorted = createSorter(language, clock).sort(titled(titles).reverse(), 'title');

    expect(titlesOf(sorted)).toEqual(titles);
  });

  it('gives the same order whatever it has sorted before', () => {
    const titles = fc.array(fc.stringMatching(/^[abB1-3 ]{0,4}$/));
    const { compare } = new Intl.Collator('en', { numeric: true });

    const property = fc.property(titles, titles, (earlier, later) => {
      const sorter = createSorter('en', clock);
      sorter.sort(titled(earlier), 'title');
      const all = [...later, ...earlier.slice(1)];

      expect(titlesOf(sorter.sort(titled(all), 'title'))).toEqual(all.sort(compare));
    });

    fc.assert(property, propertyRuns(200));
  });

  it('places a new entry among a thousand with ten comparisons', async () => {
    const compare = jest.fn(new Intl.Collator('en').compare);
    jest.spyOn(Intl, 'Collator').mockReturnValue({ compare, resolvedOptions: jest.fn() });
    const sorter = createSorter('en', clock);
    const entries = manyEntries(1000);
    await sorter.prepare(entries, 'title');
    compare.mockClear();

    sorter.sort([makeEntry({ title: 'Bike' }), ...entries], 'title');

    expect(compare).toHaveBeenCalledTimes(10);
  });
});

describe('by expiry', () => {
  function sorted(dates) {
    const entries = dates.map((title) =>
      makeEntry({ title, category: 'idDocument', fields: [roleField('expiry', title)] }),
    );
    return titlesOf(createSorter('en', clock).sort(entries, 'expiry'));
  }

  it('starts with what has expired', () => {
    expect(sorted(['2030-01-01', '2020-01-01'])).toEqual(['2020-01-01', '2030-01-01']);
  });

  it('takes a month to last until its end', () => {
    const dates = ['2030-03-14', '2030-03', '2030-04-01'];

    expect(sorted([...dates].reverse())).toEqual(dates);
  });

  it('does not give a hidden date away by its place', () => {
    const entries = [
      passport('Hidden', '2030-01-01', { hidden: true }),
      passport('Shown', '2031-01-01'),
    ];

    expect(titlesOf(createSorter('en', clock).sort(entries, 'expiry'))).toEqual([
      'Shown',
      'Hidden',
    ]);
  });

  it('ends with the entries that have no date, in the order that they came in', () => {
    expect(sorted(['unknown', '', '2030-01-01'])).toEqual(['2030-01-01', 'unknown', '']);
  });
});
