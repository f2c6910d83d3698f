import type { Crypto } from '../../services/crypto';
import type { TemplateName } from '../../vault/model/templates';
import { fileInBase64 } from '../formats/fileInBase64';
import { list, nodes, text, type Node } from '../formats/json';
import { fromUnixSeconds } from '../formats/times';
import { identityTemplate } from '../roles';
import {
  sourceField,
  nameKey,
  type SourceItem,
  type SourceField,
  type Export,
} from '../sourceItem';

/** By Enpass's type, such as "creditcard.default" or "travel.passport". */
const TEMPLATES: [RegExp, TemplateName][] = [
  [/^creditcard\./, 'card'],
  [/^(?:login|password)\./, 'password'],
  [/^note\./, 'note'],
  [/^travel\.passport/, 'passport'],
  [/^license\.driving/, 'drivingLicence'],
  [/^license\.software/, 'softwareLicence'],
  [/^travel\.visa|^license\./, 'idDocument'],
  [/socialsecurity/, 'taxNumber'],
  [/^finance\.bankaccount/, 'bankAccount'],
  [/insurance/, 'insurance'],
  [/membership|freqflyer/, 'membership'],
  [/wifi|wireless|router/, 'wifi'],
];

/** Labels are in the user's language, so fields are known by their type or number where possible. */
const TELLING_TYPE = /^(?:cc\w+|username|email|password|url|totp)$/;
const KEYS_BY_NUMBER = new Map([
  ['travel.passport 0', 'fullname'],
  ['travel.passport 2', 'number'],
  ['travel.passport 7', 'issuedon'],
  ['travel.passport 8', 'expiry'],
  ['travel.passport 9', 'issuingcountry'],
  ['travel.passport 10', 'issuer'],
  ['license.driving 0', 'fullname'],
  ['license.driving 1', 'number'],
  ['license.driving 5', 'expiry'],
  ['license.driving 6', 'issuedon'],
]);

const LAST_TEMPLATE_NUMBER = 999;

export function readEnpass(file: Node, crypto: Crypto): Export {
  const tagNames = new Map(nodes(file.folders).map((tag) => [tag.uuid, text(tag.title)]));
  return {
    source: 'Enpass',
    items: nodes(file.items).map((item) => () => toSourceItem(item, tagNames, crypto)),
  };
}

function toSourceItem(item: Node, tagNames: Map<unknown, string>, crypto: Crypto): SourceItem {
  const itemType = text(item.template_type);
  const template = TEMPLATES.find(([pattern]) => pattern.test(itemType))?.[1] ?? 'other';
  const stored = nodes(item.fields);
  const fields = toFields(stored, itemType, template);
  // A subtitle repeats a field or a note's start. Without either, it is the only copy.
  if (stored.length === 0 && template !== 'note') {
    fields.push(sourceField('Subtitle', text(item.subtitle)));
  }
  return {
    title: text(item.title),
    template: item.category === 'identity' ? identityTemplate(fields) : template,
    fields,
    note: text(item.note),
    files: nodes(item.attachments).map(({ name, kind, data }) =>
      typeof data === 'string'
        ? fileInBase64(crypto, data, { name: text(name), type: text(kind) })
        : undefined,
    ),
    tags: list(item.folders)
      .flatMap((id) => tagNames.get(id) ?? [])
      .join(', '),
    favorite: isSet(item.favorite),
    trashed: isSet(item.trashed),
    createdAt: fromUnixSeconds(item.createdAt),
    changedAt: fromUnixSeconds(item.updated_at),
    leftBehind: {
      oldVersions: stored.some(hasOldValue),
    },
  };
}

function toFields(stored: Node[], itemType: string, template: TemplateName): SourceField[] {
  const fields: SourceField[] = [];
  const labelsSeen = new Set<string>();
  let section: Node = {};
  for (const field of stored.filter(({ deleted }) => !isSet(deleted))) {
    const type = text(field.type);
    const label = text(field.label);
    if (type === 'section') section = field;
    // A template's heading is of use only to tell, say, the work street from the home street.
    const needsHeading = Number(text(section.uid)) > LAST_TEMPLATE_NUMBER || labelsSeen.has(label);
    labelsSeen.add(label);
    // A router has several fields of the type "password", and only the label tells them apart.
    const name = TELLING_TYPE.test(type) && template !== 'wifi' ? type : label;
    fields.push({
      key: KEYS_BY_NUMBER.get(`${itemType} ${text(field.uid)}`) ?? nameKey(name),
      label,
      value: text(field.value),
      section: needsHeading ? text(section.label) : undefined,
      isDate: type === 'date',
      isConcealed: isSet(field.sensitive),
    });
  }
  return fields;
}

function hasOldValue({ history, deleted, value }: Node): boolean {
  return list(history).length > 0 || (isSet(deleted) && text(value) !== '');
}

function isSet(flag: unknown): boolean {
  return flag === true || text(flag) === '1';
}
