import type { Category } from '../../vault/model/entry';
import { nameKey, type SourceItem, type SourceField } from '../sourceItem';

/** Types that say no more than their category does. */
const PLAIN_TYPES: [RegExp, Category][] = [
  [/^(?:credit|payment)?cards?$/, 'card'],
  [/^pins?$/, 'pin'],
  [/^wifi(?:password)?$/, 'wifi'],
  [/^id(?:document)?s?$/, 'idDocument'],
  [/^(?:recovery|backup)codes?$/, 'recoveryCodes'],
  [/^(?:secure)?notes?$/, 'note'],
  [/^(?:login|password)s?$/, 'password'],
  [/^other$/, 'other'],
];

const NARROWER_TYPES: [RegExp, Category][] = [
  [/^(?:debit|bank)card$/, 'card'],
  [/^(?:wlan|router)$/, 'wifi'],
  [/^(?:passport|(?:drivers?|driving)?licen[cs]e|idcard|socialsecurity|taxnumber)$/, 'idDocument'],
  [/^(?:bank|bankaccount|identity)$/, 'other'],
];

/** Sets the category that a type names. A type that says more than that is also kept as a field. */
export function applyType(item: SourceItem, type: SourceField): void {
  const key = nameKey(type.value);
  const categoryIn = (types: [RegExp, Category][]): Category | undefined =>
    types.find(([pattern]) => pattern.test(key))?.[1];

  const plain = categoryIn(PLAIN_TYPES);
  item.category ??= plain ?? categoryIn(NARROWER_TYPES);
  if (!plain || plain !== item.category) item.fields.push(type);
}
