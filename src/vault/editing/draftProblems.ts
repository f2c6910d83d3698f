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
import { lacksCentury } from '../values/typedDates';

export type Problem =
  | 'titleMissing'
  | 'titleTooLong'
  | 'labelMissing'
  | 'labelTooLong'
  | 'valueTooLong'
  | 'dateInvalid'
  | 'dateAmbiguous'
  | 'monthInvalid'
  | 'yearTooShort'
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

function valueProblem(field: DraftField, category: Category): Problem | undefined {
  const { kind, value } = field;
  if (isLongerThan(value, MAX_VALUE_LENGTH)) return 'valueTooLong';
  return kind === 'date' && value.trim() !== '' ? dateProblem(field, category) : undefined;
}

function dateProblem({ role, value }: DraftField, category: Category): Problem | undefined {
  if (isAmbiguousDate(value)) return 'dateAmbiguous';
  const isCard = category === 'card';
  const date = parseDate(value);
  if (!date && isCard && role === 'expiry') return 'monthInvalid';
  if (!date) return lacksCentury(value) ? 'yearTooShort' : 'dateInvalid';

  // A birthday typed as 04/03 lacks its year, and must not pass for April 2003.
  const needsDay = !isCard && (role === 'birthDate' || role === 'issuedOn');
  return needsDay && !isFullDate(date) ? 'dateInvalid' : undefined;
}

function sizeProblem({ title, fields }: Draft): Problem | undefined {
  if (fields.length > MAX_FIELDS) return 'tooManyFields';
  return jsonByteLength({ title, fields }) > MAX_ENTRY_BYTES ? 'entryTooLarge' : undefined;
}
