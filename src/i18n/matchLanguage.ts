import { ENGLISH, LANGUAGES, type Language } from './languages';

/** The first of the user's languages that the app speaks, or else English. */
export function matchLanguage(preferredTags: string[]): Language {
  const matches = preferredTags
    .map(closestTag)
    .map((tag) => LANGUAGES.find((it) => it.tag === tag));
  return matches.find(Boolean) ?? ENGLISH;
}

/** Portuguese outside Brazil follows Portugal. Both systems mean Brazil by a plain `pt`. */
function closestTag(tag: string): string {
  const [language = '', ...subtags] = tag.split('-');
  if (language !== 'pt') return language;
  return subtags.length === 0 || subtags.includes('BR') ? 'pt-BR' : 'pt-PT';
}
