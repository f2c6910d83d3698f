import { checkLicences, readCatalogue, toCatalogue } from './catalogue';
import { listLibraries } from './libraries';

const library = (name, ...texts) => ({ name, licence: 'MIT', texts });

it('stores a text once, however it is wrapped', () => {
  const { texts } = toCatalogue([library('a', 'Use it\nfreely.'), library('b', 'Use it freely.')]);
  expect(Object.values(texts)).toEqual([['Use it freely.']]);
});

it('refuses a shipped package that the app does not list', () => {
  const problems = checkLicences([library('a', 'Terms')], toCatalogue([]));
  expect(problems).toEqual([expect.stringContaining('lacks the licence of a.')]);
});

it('refuses a shipped package whose text has changed', () => {
  const problems = checkLicences([library('a', 'New')], toCatalogue([library('a', 'Old')]));
  expect(problems).toEqual([expect.stringContaining('lacks the licence of a.')]);
});

it('refuses a shipped package that has no text', () => {
  const problems = checkLicences([library('a')], toCatalogue([library('a')]));
  expect(problems).toEqual([expect.stringContaining('a has no licence file.')]);
});

it('ships the current texts of React Native, pdf.js and all that they enclose', () => {
  expect(checkLicences(listLibraries(['node_modules/react-native']), readCatalogue())).toEqual([]);
});
