import { matchLanguage } from './matchLanguage';

it.each([
  [['ar-EG'], 'ar'],
  [['de-CH'], 'de'],
  [['pt-AO'], 'pt-PT'],
  [['pt-BR'], 'pt-BR'],
  [['pt'], 'pt-BR'],
  [['es-419'], 'es'],
  [['fi-FI', 'pl-PL', 'en-GB'], 'pl'],
  [['zh-Hant-TW'], 'en'],
  [[], 'en'],
])('gives a device set to %j the language %s', (preferred, tag) => {
  expect(matchLanguage(preferred).tag).toBe(tag);
});
