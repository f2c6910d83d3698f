import { shownFields, type Entry } from './model/entry';
import { shorten } from './model/limits';
import { fieldWithRole } from './model/roles';
import { isCategory, templateOf } from './model/templates';
import { nameIn } from './model/templateWords';
import { cardBrand } from './values/cards';

const MAX_SUMMARY_LENGTH = 32;

/** A few words that tell an entry from others of its kind in the list. Never a hidden value. */
export function summaryOf(entry: Entry): string | null {
  const cardNumber = fieldWithRole(entry, 'cardNumber');
  const brand = cardNumber && cardBrand(cardNumber.value);
  if (brand) return brand;

  const template = templateOf(entry);
  const name = !isCategory(template) && nameIn(template, shownFields(entry));
  if (name) return shorten(name, MAX_SUMMARY_LENGTH);

  const shown = shownFields(entry).find(({ kind, hidden }) => kind === 'text' && !hidden);
  return shown ? shorten(shown.value, MAX_SUMMARY_LENGTH) : null;
}
