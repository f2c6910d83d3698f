import { memoize } from '../../lib/memoize';
import { fileFields, shownFields, type Entry, type Field } from '../model/entry';
import { templateOf, TEMPLATES, type TemplateName } from '../model/templates';
import { templateLabel } from '../model/templateWords';
import { dateInWords, expiryWarningOf, rowDetailOf, type Wording } from '../rowWords';
import { parseDate } from '../values/dates';
import { monthOnCard } from '../values/fieldText';
import { wifiChoiceOf } from '../values/wifiOptions';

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

/** A date that another app wrote its own way shows as it was written. */
function dateFormsOf(value: string, language: string): string[] {
  return parseDate(value) === value ? [dateInWords(value, language), monthOnCard(value)] : [value];
}
