import { matchLanguage } from './matchLanguage';

// As on the phone, whose engine has none.
delete Intl.PluralRules;
const { createI18n } = jest.requireActual('./i18n');

function formFor(tag, count) {
  const i18n = createI18n();
  i18n.addResourceBundle(tag, 'translation', matchLanguage([tag]).strings());
  return i18n.t('list.count', { count, lng: tag, returnDetails: true }).exactUsedKey;
}

it.each([
  ['pl', 22, 'few'],
  ['pl', 12, 'many'],
  ['uk', 21, 'one'],
  ['uk', 5, 'many'],
  ['ar', 2, 'two'],
  ['ar', 7, 'few'],
  ['ar', 11, 'many'],
  ['pt-PT', 0, 'other'],
  ['ja', 1, 'other'],
])('in %s, %i takes the form "%s"', (tag, count, form) => {
  expect(formFor(tag, count)).toBe(`list.count_${form}`);
});
