import { createI18n } from './i18n';
import { LANGUAGES } from './languages';
import { matchLanguage } from './matchLanguage';

const NodePluralRules = Intl.PluralRules;
// As on the phone, whose engine has none.
delete Intl.PluralRules;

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
  ['ar', 1003, 'few'],
  ['ar', 1011, 'many'],
  ['fr', 1_000_000, 'many'],
  ['pt-PT', 0, 'other'],
  ['ja', 1, 'other'],
])('in %s, %i takes the form "%s"', (tag, count, form) => {
  expect(formFor(tag, count)).toBe(`list.count_${form}`);
});

it.each(LANGUAGES)("agrees with Node's own rules for $tag, up to 1,200", ({ tag }) => {
  createI18n();
  const counts = Array.from({ length: 1201 }, (_, count) => count);
  const [ours, nodes] = [new Intl.PluralRules(tag), new NodePluralRules(tag)];

  expect(counts.filter((count) => ours.select(count) !== nodes.select(count))).toEqual([]);
});
