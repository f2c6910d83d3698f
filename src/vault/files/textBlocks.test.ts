import { textBlocksOf } from './textBlocks';

const ENCODINGS = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-8 with a mark': (text) => Buffer.from(`\uFEFF${text}`),
  'UTF-16 LE': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  'UTF-16 BE': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
};

function blocksOf(bytes) {
  const { count, read } = textBlocksOf(bytes);
  return Array.from({ length: count }, (_, index) => read(index));
}

describe.each(Object.entries(ENCODINGS))('in %s', (_, encode) => {
  it('reads any script', () => {
    expect(blocksOf(encode('Grüße, مرحبا, 日本 🔑'))).toEqual(['Grüße, مرحبا, 日本 🔑']);
  });

  it('ends each block with a whole line', () => {
    const text = Array.from({ length: 2000 }, (_, line) => 'é'.repeat(line % 7)).join('\n');

    const blocks = blocksOf(encode(text));

    expect(blocks.length).toBeGreaterThan(3);
    expect(blocks.join('\n')).toBe(text);
  });

  it('cuts one endless line between characters', () => {
    const text = `a${'🔑'.repeat(9000)}`;

    const blocks = blocksOf(encode(text));

    expect(blocks.every((block) => block.isWellFormed() && block.length < 3100)).toBe(true);
    expect(blocks.join('')).toBe(text);
  });

  it('adds no empty block after a last line that runs over', () => {
    expect(blocksOf(encode('a'.repeat(2100)))).toHaveLength(1);
  });
});

it("takes Windows's line ends for plain ones", () => {
  expect(blocksOf(Buffer.from('one\r\ntwo\r\n'))).toEqual(['one\ntwo']);
});

it('marks bytes that are not text, and shows the rest', () => {
  expect(blocksOf(Buffer.from('caf\xe9 4821', 'latin1'))).toEqual(['caf\uFFFD 4821']);
});

it('leaves out half a unit at the end of UTF-16', () => {
  expect(blocksOf(Buffer.of(0xff, 0xfe, 0x61, 0, 0x62))).toEqual(['a']);
});
