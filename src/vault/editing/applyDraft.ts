import { draftOf, ENTRY_KEYS, FIELD_KEYS, type Draft, type DraftField } from './draft';
import { withoutStrayTicks } from '../merge/marks';
import { orderedFields, type Entry, type Field } from '../model/entry';
import { withoutStrayLines } from '../values/codeSplits';
import { parseDate } from '../values/dates';
import { toAsciiDigits } from '../values/digits';

/** Makes the changes that the user made in a valid draft, and no others, to the stored entry. */
export function applyDraft(draft: Draft, stored: Entry, now: Date): Entry {
  const opened = draft.base ? draftOf(draft.base) : undefined;
  const updatedAt = now.toISOString();
  return {
    ...stored,
    ...changesTo(opened, draft, ENTRY_KEYS),
    fields: applyFields(opened?.fields ?? [], draft.fields, orderedFields(stored), updatedAt),
    updatedAt,
    revision: stored.revision + 1,
  };
}

/** True when `edited` undoes a change that was made elsewhere after the editor opened `base`. */
export function overwritesUnseenChange(base: Entry, stored: Entry, edited: Entry): boolean {
  return (
    overwrites(base, stored, edited, ENTRY_KEYS) ||
    stored.fields.some((field) =>
      overwrites(twinOf(field, base.fields), field, twinOf(field, edited.fields), FIELD_KEYS),
    )
  );
}

function applyFields(
  opened: DraftField[],
  typed: DraftField[],
  stored: Field[],
  time: string,
): Field[] {
  const kept = typed.flatMap((field) => {
    const changes = changesTo(twinOf(field, opened), field, FIELD_KEYS);
    const current = twinOf(field, stored);
    // A field that was removed elsewhere comes back only if the user changed it.
    if (Object.keys(changes).length === 0) return current ?? [];
    return toStoredField({ ...(current ?? field), ...changes }, current, time);
  });
  const addedElsewhere = stored.filter((field) => !twinOf(field, opened) && !twinOf(field, typed));

  const wereMoved = inOrderOf(opened, typed).some((field, index) => field !== typed[index]);
  const fields = inOrderOf(wereMoved ? typed : stored, [...kept, ...addedElsewhere]);
  return fields.map((field, order) => ({ ...field, order }));
}

function toStoredField(
  field: Omit<Field, 'order' | 'valueChangedAt'>,
  before: Field | undefined,
  time: string,
): Field {
  const value = normalisedValue(field);
  const valueChangedAt = before?.value === value ? before.valueChangedAt : time;
  return withoutStrayLines(withoutStrayTicks({ ...field, value, valueChangedAt, order: 0 }));
}

function normalisedValue({ kind, value }: Pick<Field, 'kind' | 'value'>): string {
  if (kind === 'date') return parseDate(value) ?? value.trim();
  if (kind === 'pin' || kind === 'number') return toAsciiDigits(value);
  return value;
}

function changesTo<Item, Key extends keyof Item>(
  before: Item | undefined,
  after: Item,
  keys: readonly Key[],
): Partial<Pick<Item, Key>> {
  const changes: Partial<Pick<Item, Key>> = {};
  for (const key of keys) {
    if (after[key] !== before?.[key]) changes[key] = after[key];
  }
  return changes;
}

function overwrites<Item>(
  base: Item | undefined,
  stored: Item,
  edited: Item | undefined,
  keys: readonly (keyof Item)[],
): boolean {
  return keys.some((key) => differ(stored[key], base?.[key]) && differ(edited?.[key], stored[key]));
}

/** By value, since another client may have stored a colour as an object. */
function differ(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) !== JSON.stringify(b);
}

/** Fields that the model lacks come last. */
function inOrderOf<Item extends { id: string }>(model: { id: string }[], fields: Item[]): Item[] {
  const known = model.flatMap((field) => twinOf(field, fields) ?? []);
  return [...known, ...fields.filter((field) => !twinOf(field, model))];
}

function twinOf<Item extends { id: string }>(
  { id }: { id: string },
  fields: Item[],
): Item | undefined {
  return fields.find((field) => field.id === id);
}
