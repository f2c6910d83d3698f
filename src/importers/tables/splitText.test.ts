import { tableIn } from './splitText';

describe('tableIn', () => {
  it.each([
    ['a letter', 'Dear Ines,\nthe key is, as ever, under the mat.\nMira'],
    ['prose with a comma in each line', 'Hello Tom, the word is heron.\nSee you soon, Anna'],
    ['one sentence', 'Back door heron, front door kelp'],
    ['a list of codes', '4410 2873\n9921 0045'],
    ['codes in two columns', 'Backup codes\na1b2-c3d4\tkqzt-mwpa\n4410 2873\t9921 0045'],
    ['labelled values', 'Gate: 4821,side door\nSafe: 1944,bedroom'],
    ['a Markdown list', '# Codes\n- Gate,4821\n- Safe,1944'],
    ['a Markdown table', '| Title | PIN |\n| --- | --- |\n| Gate | 4821 |'],
    ['indented lines', 'Codes\n\tGate 4821\n\tSafe 1944'],
  ])('finds no table in %s', (_, text) => {
    expect(tableIn(text)).toBeNull();
  });

  it.each([
    ['a comma in the title', 'Bank, cards and codes;;\nWhat;Code;Who\nSafe;1944;Tom'],
    ['short rows', 'My codes\nWhat;Code;Who\nGate;0742\nShed;5590\nSafe;1944;Tom'],
    ['commas in a long note', 'Gate;0742;"a,b\nc,d\ne,f\ng,h"\nSafe;1944;Tom'],
    ['a comma before a closing quote', 'Gate|"07,"|Anna\nSafe|1944|Tom'],
    ['a line that names the separator', 'sep=|\nSafe|1944|Tom'],
    ['spaces before quoted cells', '"Gate", "0742", "Anna"\n"Safe", "1944", "Tom"'],
  ])('finds the separator of a table with %s', (_, text) => {
    expect(tableIn(text).rows.at(-1)).toEqual(['Safe', '1944', 'Tom']);
  });
});

it('takes the earlier of two separators that fit equally well', () => {
  expect(tableIn('Netflix,Sun;shine\nBank,Mari;gold').rows[0]).toEqual(['Netflix', 'Sun;shine']);
});

it('refuses a table of millions of cells', () => {
  const wideRows = `A,1${','.repeat(1000)}\n`.repeat(2500);
  expect(() => tableIn(`Name,PIN\n${wideRows}`)).toThrow('tooLarge');
});
