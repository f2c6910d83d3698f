import { parseLine } from '../../vault/notes/lines';
import { isFilled, keys, nameKey, type SourceItem } from '../sourceItem';
import { isColumnName } from '../tables/columnNames';
import { statesValue, wordsOf } from '../tables/secretLooks';

const LONGEST_HEADING = 60;
const WORDS_IN_A_PASSPHRASE = 4;
const LOCKED_THINGS = keys(`wifi wlan network router hotspot login alarm safe door gate garage lock
  padlock locker phone laptop computer`);
/** Markdown has several ways to write a checkbox, and the vault has one. */
const CHECKBOX = /^([ \t]*)[-*+] \[([ xX])\] /gm;

/** A hidden note. Without a title of its own it takes its first line, if that is surely a heading. */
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

/** For an app that itself shows the first line as the title. Empty if that looks like a secret. */
export function firstLineAsTitle(note: string): string {
  const { text } = firstLineOf(note);
  const isOneWord = /^[\p{Lu}\p{Ll}]+$/u.test(text);
  return isOneWord || mayBeSecret(text) || mayGiveAccess(text) ? '' : text;
}

/** "Wifi sunshine" may say what opens the Wi-Fi, which "Wifi password" and "Bike lock" do not. */
function mayGiveAccess(line: string): boolean {
  const words = wordsOf(line);
  const thing = words.findIndex((word) => LOCKED_THINGS.includes(nameKey(word)));
  return thing !== -1 && !words.slice(thing + 1).every(isColumnName);
}

/** Any plain words may be a password, so a line must be marked as a heading or be made of known names. */
function headingOf(note: string): string {
  const { text, isMarked } = firstLineOf(note);
  return isColumnName(text) || (isMarked && !mayBeSecret(text)) ? text : '';
}

/** Its text is empty unless the line could head the rest. */
function firstLineOf(note: string): { text: string; isMarked: boolean } {
  const [first = '', second] = note.trim().split(/[\r\n]/, 2);
  const { kind, text } = parseLine(first.trim());
  const isMarked = kind === 'heading';
  // A note's only line is what the note is there to keep.
  const headsMore = second !== undefined && (isMarked || kind === 'plain');
  return { text: headsMore && text.length <= LONGEST_HEADING ? text : '', isMarked };
}

function mayBeSecret(line: string): boolean {
  const { length } = wordsOf(line);
  const isLikePassphrase =
    /^[\p{Ll} ]+$/u.test(line) && (length === 1 || length >= WORDS_IN_A_PASSPHRASE);
  return isLikePassphrase || statesValue(line);
}
