import { memoize } from '../../lib/memoize';
import { fileFields, shownFields, type Entry, type Field } from '../model/entry';
import { templateOf, TEMPLATES, type TemplateName } from '../model/templates';
import { templateLabel } from '../model/templateWords';
import { dateInWords, expiryWarningOf, rowDetailOf, type Wording } from '../rowWords';
import { parseDate } from '../values/dates';
import { monthOnCard } from '../values/fieldText';
import { wifiChoiceOf } from '../values/wifiOptions';

const LEADING_ZEROS = /\b0/g;

export interface SearchScope extends Wording {
  includesHidden: boolean;
}

/**
 * The reader gathers what an entry and its row show beside the title. Translating and working out
 * dates are slow, so it remembers the texts that entries share.
 */
export function createTextReader(scope: SearchScope): (entry: Entry) => string[] {
  const { t, language, includesHidden } = scope;
  const kindNames = memoize((name: TemplateName) => [
    templateLabel(t, name),
    templateLabel(t, TEMPLATES[name].category),
  ]);
  const dateForms = memoize((value: string) => dateFormsOf(value, language));

  function textsOfField(field: Field): string[] {
    const { label, kind, value, hidden } = field;
    if (hidden && !includesHidden) return [label];
    if (kind === 'date') return [label, ...dateForms(value)];
    const choice = wifiChoiceOf(field);
    return choice ? [label, value, t(`wifi.choices.${choice}`)] : [label, value];
  }

  return (entry) => [
    ...kindNames(templateOf(entry)),
    rowDetailOf(entry, scope),
    expiryWarningOf(entry, scope)?.label ?? '',
    ...shownFields(entry).flatMap(textsOfField),
    ...fileFields(entry).map(({ label }) => label),
  ];
}

/** The value itself comes first, since another app may have written it in its own way. */
function dateFormsOf(value: string, language: string): string[] {
  const date = parseDate(value);
  if (date === null) return [value];
  return [...new Set([value, dateInWords(date, language), monthOnCard(date), ...inFigures(date)])];
}

/** The ways in which people type a date. Search ignores punctuation, so a slash stands for any. */
function inFigures(date: string): string[] {
  const [year = '', month, day] = date.split('-');
  const forms = day
    ? [year, year.slice(2)].flatMap((end) => [`${day}/${month}/${end}`, `${month}/${day}/${end}`])
    : [`${month}/${year}`];
  return [date, ...forms].flatMap((form) => [form, form.replace(LEADING_ZEROS, '')]);
}
