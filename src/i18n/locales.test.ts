import { readdirSync } from 'node:fs';

import { ENGLISH, LANGUAGES } from './languages';

function flatten(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const english = Object.fromEntries(flatten(ENGLISH.strings()));
const PLURAL_ENDING = /_(zero|one|two|few|many|other)$/;

/** Arabic's words for none, one and two take the place of the number. */
const placeholdersOf = (text) => (text.match(/{{(?!count).*?}}/g) ?? []).sort();

it('lists every language that has a file', () => {
  const listed = LANGUAGES.map(({ tag }) => `${tag}.json`);

  expect(listed.sort()).toEqual(readdirSync('src/i18n/locales'));
});

describe.each(LANGUAGES)('$tag', ({ tag, strings }) => {
  const translated = flatten(strings());

  it("has every key, in each of the language's plural forms", () => {
    const forms = new Intl.PluralRules(tag).resolvedOptions().pluralCategories;
    const wanted = Object.keys(english).flatMap((key) =>
      forms.map((form) => key.replace(PLURAL_ENDING, `_${form}`)),
    );

    expect(new Set(translated.map(([key]) => key))).toEqual(new Set(wanted));
  });

  it('keeps every placeholder', () => {
    const found = translated.map(([key, text]) => [key, placeholdersOf(text)]);
    const wanted = translated.map(([key]) => [
      key,
      placeholdersOf(english[key.replace(PLURAL_ENDING, '_other')]),
    ]);

    expect(found).toEqual(wanted);
  });

  it('shows the count in every form that stands for several numbers', () => {
    const withoutCount = translated.filter(
      ([key, text]) => /_(few|many|other)$/.test(key) && !text.includes('{{count, number}}'),
    );

    expect(withoutCount).toEqual([]);
  });
});
