import { readFileSync } from 'node:fs';

import { toParagraphs } from './paragraphs';

it('joins wrapped lines and keeps paragraphs apart', () => {
  expect(toParagraphs('One\r\n  two.\r\n \r\nThree.\r\n')).toEqual(['One two.', 'Three.']);
});

it('starts each item of a list on its own line', () => {
  expect(toParagraphs('If:\n 1. you keep\n    this\n 2. and that')).toEqual([
    'If:\n1. you keep this\n2. and that',
  ]);
});

it('drops the marks of a licence that is written as a comment', () => {
  expect(toParagraphs('// One\n// two.\n//\n// Three.')).toEqual(['One two.', 'Three.']);
});

it('keeps every word of a long licence', () => {
  const text = readFileSync('node_modules/pdfjs-dist/LICENSE', 'utf8');
  expect(toParagraphs(text).join(' ').split(/\s+/)).toEqual(text.trim().split(/\s+/));
});
