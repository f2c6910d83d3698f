import type { Draft, DraftField } from './draft';
import type { Category } from '../model/entry';
import {
  isLongerThan,
  jsonByteLength,
  MAX_ENTRY_BYTES,
  MAX_FIELDS,
  MAX_LABEL_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_VALUE_LENGTH,
} from '../model/limits';
import { isTagsField } from '../tags';
import { isAmbiguousDate, isFullDate, parseDate } from '../values/dates';

export type Problem =
  | 'titleMissing'
  | 'titleTooLong'
  | 'labelMissing'
  | 'labelTooLong'
  | 'valueTooLong'
  | 'dateInvalid'
  | 'dateAmbiguous'
  | 'monthInvalid'
  | 'tooManyFields'
  | 'entryTooLarge';

export interface DraftProblems {
  title?: Problem;
  /** By field ID. */
  fields: Record<string, Problem | undefined>;
  tags?: Problem;
  entry?: Problem;
}

/** Null when the draft can be saved. */
export function problemsOf(draft: Draft): DraftProblems | null {
  const title = titleProblem(draft.title);
  const fields = Object.fromEntries(
    draft.fields.map((field) => [field.id, valueProblem(field, draft.category)]),
  );
  const entry = sizeProblem(draft);
  const tags = fields[draft.fields.find(isTagsField)?.id ?? ''];
  return title || entry || Object.values(fields).some(Boolean)
    ? { title, fields, tags, entry }
    : null;
}

export function labelProblem(label: string): Problem | undefined {
  if (label.trim() === '') return 'labelMissing';
  return isLongerThan(label, MAX_LABEL_LENGTH) ? 'labelTooLong' : undefined;
}

function titleProblem(title: string): Problem | undefined {
  if (title.trim() === '') return 'titleMissing';
  return isLongerThan(title, MAX_TITLE_LENGTH) ? 'titleTooLong' : undefined;
}

function valueProblem({ kind, value }: DraftField, category: Category): Problem | undefined {
  if (isLongerThan(value, MAX_VALUE_LENGTH)) return 'valueTooLong';
  return kind === 'date' && value.trim() !== '' ? dateProblem(value, category) : undefined;
}

/** Only a card's date may go without a day. */
function dateProblem(text: string, category: Category): Problem | undefined {
  if (isAmbiguousDate(text)) return 'dateAmbiguous';
  const date = parseDate(text);
  if (category === 'card') return date ? undefined : 'monthInvalid';
  return date && isFullDate(date) ? undefined : 'dateInvalid';
}

function sizeProblem({ title, fields }: Draft): Problem | undefined {
  if (fields.length > MAX_FIELDS) return 'tooManyFields';
  return jsonByteLength({ title, fields }) > MAX_ENTRY_BYTES ? 'entryTooLarge' : undefined;
}
