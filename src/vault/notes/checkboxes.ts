import { joinLines, parseLines } from './lines';
import { groupBy } from '../../lib/groupBy';
import type { Entry, Field } from '../model/entry';
import { isNote } from '../values/fieldText';

export const EMPTY_BOX = '- [ ] ';
const TICKED_BOX = '- [x] ';

export interface Box {
  /** Finds the same box in another version of the note, where its line may have moved. */
  key: string;
  lineIndex: number;
  isTicked: boolean;
}

/**
 * A box is known by its words. Boxes with the same words are told apart by their order, their number
 * and the line that their list stands under. When one of those changes, the key finds no box.
 */
export function boxesOf(field: Field): Box[] {
  if (!isNote(field)) return [];
  const found = [];
  let under = '';
  for (const [lineIndex, { kind, marker, text }] of parseLines(field.value).entries()) {
    const words = text.trim();
    const isTicked = marker === TICKED_BOX;
    if (kind === 'checkbox') found.push({ words, under, lineIndex, isTicked });
    else if (words !== '') under = words;
  }

  return [...groupBy(found, ({ words }) => words).values()].flatMap((alike) =>
    alike.map(({ words, under, ...box }, position) => ({
      ...box,
      key: JSON.stringify(alike.length === 1 ? [words] : [words, under, position, alike.length]),
    })),
  );
}

export function tickedKeysOf(field: Field): string[] {
  return boxesOf(field).flatMap(({ key, isTicked }) => (isTicked ? key : []));
}

/** Decides each box anew, and changes no other character. */
export function withTicks(field: Field, isTicked: (box: Box) => boolean): Field {
  const markers = new Map(
    boxesOf(field).map((box) => [box.lineIndex, isTicked(box) ? TICKED_BOX : EMPTY_BOX]),
  );
  if (markers.size === 0) return field;
  const lines = parseLines(field.value).map((line, index) => ({
    ...line,
    marker: markers.get(index) ?? line.marker,
  }));
  return { ...field, value: joinLines(lines) };
}

export function withBoxSet(entry: Entry, fieldId: string, key: string, isTicked: boolean): Entry {
  const fields = entry.fields.map((field) =>
    field.id === fieldId
      ? withTicks(field, (box) => (box.key === key ? isTicked : box.isTicked))
      : field,
  );
  return { ...entry, fields };
}

export function withEmptyBoxes(field: Field): Field {
  return field.value.includes(TICKED_BOX) ? withTicks(field, () => false) : field;
}
