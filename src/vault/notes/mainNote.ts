import type { Field } from '../model/entry';
import { isNote } from '../values/fieldText';

/** The note that an entry of the Note category is about. */
export function mainNoteOf<Item extends Pick<Field, 'kind' | 'hidden' | 'role'>>(
  category: string,
  fields: Item[],
): Item | undefined {
  if (category !== 'note') return undefined;
  const notes = fields.filter(isNote);
  return notes.find(({ role }) => role === 'note') ?? notes[0];
}
