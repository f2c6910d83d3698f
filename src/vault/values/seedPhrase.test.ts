import { textToCopy } from './fieldText';
import { hasCodes } from './recoveryCodes';
import { isSeedPhrase, seedDoubt, seedWords } from './seedPhrase';
import { makeField, roleField } from '../../../test/entries';

/** One of BIP39's test vectors. */
const PHRASE = 'legal winner thank year wave sausage worth useful legal winner thank yellow';
const WORDS = PHRASE.split(' ');
const numbered = (mark) => WORDS.map((word, index) => `${index + 1}${mark}${word}`);
const inColumns = (items) => items.slice(0, 6).map((item, index) => `${item}\t${items[index + 6]}`);

describe.each([
  ['on one line', PHRASE],
  ['in capitals, with commas', WORDS.join(', ').toUpperCase()],
  ['as a numbered list', numbered('. ').join('\n')],
  ['numbered with no space', numbered('.').join(' ')],
  ['with each number on its own line', numbered('\n').join('\n')],
  ['in two numbered columns', inColumns(numbered(') ')).join('\n')],
  ['in two columns, with a full stop', `${inColumns(numbered('. ')).join('\n')}.`],
])('a phrase %s', (_name, text) => {
  it('gives its words in order', () => {
    expect(seedWords(text)).toEqual(WORDS);
  });

  it('raises no doubt', () => {
    expect(seedDoubt(text)).toBeNull();
  });
});

it.each(['Ábaco abdomen, abeja', '0012 1893 7 44'])('keeps %j as it was typed', (text) => {
  expect(seedWords(text).join(' ')).toBe(text);
});

it('names the place of each word outside the list', () => {
  expect(seedDoubt(PHRASE.replaceAll('winner', 'winer'))).toEqual({
    kind: 'unlisted',
    positions: [2, 10],
  });
});

it('notices two swapped words', () => {
  expect(seedDoubt(PHRASE.replace('year wave', 'wave year'))).toEqual({ kind: 'checksum' });
});

it('only counts the words while the last is half typed', () => {
  expect(seedDoubt('legal winner tha')).toEqual({ kind: 'length', length: 3 });
});

it("recognises a valid phrase in a field of the user's own", () => {
  expect(isSeedPhrase(makeField({ value: PHRASE }))).toBe(true);
});

it('takes no other words for a phrase', () => {
  expect(isSeedPhrase(makeField({ value: 'legal winner thank' }))).toBe(false);
});

it('makes no checklist of a phrase that was kept as recovery codes', () => {
  expect(hasCodes(roleField('recoveryCodes', `${'abandon\n'.repeat(11)}about`))).toBe(false);
});

it('copies two columns under a heading as typed, with their numbers', () => {
  const text = `Recovery phrase\n${inColumns(numbered('. ')).join('\n')}`;

  expect(textToCopy(roleField('seedPhrase', text))).toBe(text);
});
