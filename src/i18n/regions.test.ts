import { formatDate } from './formatDates';
import { dateStyleOf, regionalTag } from './regions';
import { writeRegionalDate } from '../vault/values/typedDates';

it.each([
  ['GB', '04/03/2029'],
  ['US', '03/04/2029'],
  ['DE', '04.03.2029'],
  ['NL', '04-03-2029'],
  ['JP', '2029/03/04'],
  [null, '2029-03-04'],
])('writes the fourth of March in %s as %s', (region, text) => {
  expect(writeRegionalDate('2029-03-04', dateStyleOf(region))).toBe(text);
});

it.each([
  ['en', 'GB', '4 March 2029'],
  ['en', 'US', 'March 4, 2029'],
  ['en', 'BR', '4 March 2029'],
  ['de', 'US', '4. März 2029'],
  ['pt-PT', 'FR', '4 de março de 2029'],
  ['ja', null, '2029年3月4日'],
])('spells it out in %s for %s as %s', (language, region, words) => {
  expect(formatDate('2029-03-04', regionalTag(language, region))).toBe(words);
});

it('keeps to the Gregorian calendar in a region that has another', () => {
  expect(formatDate('2029-03-04', regionalTag('ar', 'SA'))).toContain('مارس');
});
