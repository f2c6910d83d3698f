import type { TemplateName } from '../../vault/model/templates';
import { nameKey, type SourceItem, type SourceField } from '../sourceItem';

/** Types that say no more than their template does. */
const PLAIN_TYPES: [RegExp, TemplateName][] = [
  [/^(?:credit|payment)?cards?$/, 'card'],
  [/^pins?$/, 'pin'],
  [/^wifi(?:password)?$/, 'wifi'],
  [/^id(?:document)?s?$/, 'idDocument'],
  [/^(?:recovery|backup)codes?$/, 'recoveryCodes'],
  [/^(?:secure)?notes?$/, 'note'],
  [/^(?:login|password)s?$/, 'password'],
  [/^other$/, 'other'],
  [/^passports?$/, 'passport'],
  [/^id(?:entity)?cards?$/, 'idCard'],
  [/^(?:drivers?|driving)?licen[cs]e$/, 'drivingLicence'],
  [/^insurance$/, 'insurance'],
  [/^taxnumber$/, 'taxNumber'],
  [/^bank(?:accounts?)?$/, 'bankAccount'],
  [/^(?:doorcode|combination)s?$/, 'doorCode'],
  [/^sim(?:card)?$/, 'simCard'],
  [/^cryptowallet$/, 'cryptoWallet'],
  [/^memberships?$/, 'membership'],
  [/^software(?:licen[cs]e)?$/, 'softwareLicence'],
];

const NARROWER_TYPES: [RegExp, TemplateName][] = [
  [/^(?:debit|bank)card$/, 'card'],
  [/^(?:wlan|router)$/, 'wifi'],
  [/^socialsecurity(?:number)?$/, 'taxNumber'],
  [/^(?:health|car|home|life|travel)insurance$/, 'insurance'],
  [/^identity$/, 'other'],
];

/** Sets the template that a type names. A type that says more than that is also kept as a field. */
export function applyType(item: SourceItem, type: SourceField): void {
  const key = nameKey(type.value);
  const templateIn = (types: [RegExp, TemplateName][]): TemplateName | undefined =>
    types.find(([pattern]) => pattern.test(key))?.[1];

  const plain = templateIn(PLAIN_TYPES);
  item.template ??= plain ?? templateIn(NARROWER_TYPES);
  if (!plain || plain !== item.template) item.fields.push(type);
}
