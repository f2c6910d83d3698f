import { generateWords } from './words';
import { repeatableCrypto } from '../../test/repeatableCrypto';

const drawn = [...new Set(generateWords(repeatableCrypto(), 150_000))];

it('draws on all 7,776 words', () => {
  expect(drawn).toHaveLength(7776);
});

it('has no word with a space or a hyphen, which would pass for two', () => {
  expect(drawn.filter((word) => /[^a-z]/.test(word))).toEqual([]);
});
