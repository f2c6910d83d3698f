import { parseLine } from '../../vault/notes/lines';
import { isFilled, type SourceItem } from '../sourceItem';
import { namesSecret } from '../tables/columnNames';
import { looksLikeSecret, wordsOf } from '../tables/secretLooks';

const LONGEST_HEADING = 60;
const WORDS_IN_A_PASSPHRASE = 4;
/** Markdown has several ways to write a checkbox, and the vault has one. */
const CHECKBOX = /^([ \t]*)[-*+] \[([ xX])\] /gm;

/** A hidden note. Without a title of its own it takes its first line, where that is safe to show. */
export function noteItem(text: string, details: Partial<SourceItem> = {}): SourceItem {
  const { title = '' } = details;
  const note = text
    .replace(/\r\n?/g, '\n')
    .replace(
      CHECKBOX,
      (_match, indent: string, tick: string) =>
        indent.replaceAll('\t', '  ') + checkbox(tick !== ' '),
    );
  return {
    template: 'note',
    fields: [],
    ...details,
    title: isFilled(title) ? title : headingOf(note),
    note,
  };
}

export function checkbox(isTicked: boolean): string {
  return isTicked ? '- [x] ' : '- [ ] ';
}

export function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.filter(isFilled).join('\n\n');
}

function headingOf(note: string): string {
  const [first = '', second] = note.trim().split('\n', 2);
  const { kind, text } = parseLine(first.trim());
  // A note's only line is what the note is there to keep.
  const headsMore = second !== undefined && (kind === 'heading' || kind === 'plain');
  return headsMore && text.length <= LONGEST_HEADING && !mayBeSecret(text) ? text : '';
}

function mayBeSecret(line: string): boolean {
  const words = wordsOf(line);
  const holdsValue = /\p{Nd}(?:\P{L}*\p{Nd}){2}|[:：=]./u.test(line);
  // "Wi-Fi password" is a heading, but "Wi-Fi password sunshine" is not.
  const goesOnAfterSecretName = words.slice(0, -1).some(namesSecret);
  const isLikePassphrase =
    /^[\p{Ll} ]+$/u.test(line) && (words.length === 1 || words.length >= WORDS_IN_A_PASSPHRASE);
  return holdsValue || goesOnAfterSecretName || isLikePassphrase || looksLikeSecret(line);
}
