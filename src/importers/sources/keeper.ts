import type { TemplateName } from '../../vault/model/templates';
import { fieldsIn, isNode, list, node, nodes, text, type Node } from '../formats/json';
import { dayInUtc, fromUnixSeconds, localDay } from '../formats/times';
import { joinParagraphs } from '../notes/noteItem';
import {
  isFilled,
  nameKey,
  readableLabel,
  sourceField,
  type Export,
  type SourceField,
  type SourceItem,
} from '../sourceItem';

type NamedValue = [name: string, value: unknown];

interface CustomField {
  type: string;
  label: string;
  value: unknown;
}

const TEMPLATES = new Map<unknown, TemplateName>([
  ['address', 'other'],
  ['bankAccount', 'bankAccount'],
  ['bankCard', 'card'],
  ['birthCertificate', 'idDocument'],
  ['contact', 'other'],
  ['driverLicense', 'drivingLicence'],
  ['encryptedNotes', 'note'],
  ['healthInsurance', 'insurance'],
  ['login', 'password'],
  ['membership', 'membership'],
  ['passport', 'passport'],
  ['softwareLicense', 'softwareLicence'],
  ['sshKeys', 'other'],
  ['ssnCard', 'taxNumber'],
  ['wifiCredentials', 'wifi'],
]);

/** By a field's type, or by its type and the name of one of its parts. */
const KEYS = new Map([
  ['accountNumber', 'number'],
  ['isSSIDHidden', 'hiddennetwork'],
  ['licenseNumber', 'licensekey'],
  ['oneTimeCode', 'totp'],
  ['paymentCard cardexpirationdate', 'expiry'],
  ['paymentCard cardsecuritycode', 'securitycode'],
  ['phone number', 'phone'],
  ['wifiEncryption', 'encryption'],
]);

/** "$type:label:1", where the label and the number may be missing. */
const TYPED_NAME = /^\$([a-zA-Z]+)(?::([^]*?))??(?::\d+)?$/;
const DAY_MS = 24 * 60 * 60 * 1000;
const DATE_TYPES = ['date', 'birthDate', 'expirationDate'];
/** These hold no text of the user's. A linked address or card arrives as an item of its own. */
const UNREAD_TYPES = ['addressRef', 'cardRef', 'fileRef', 'passkey', 'type'];

export function readKeeper(file: Node): Export {
  const items = nodes(file.records).map((record) => () => {
    const { custom_fields: custom, ...standard } = record;
    return keeperItem(standard, Object.entries(node(custom)));
  });
  return { source: 'Keeper', items };
}

/** Keeper's CSV names its further fields as its JSON does. */
export function keeperItem(record: Node, namedValues: NamedValue[]): SourceItem {
  const {
    title,
    $type,
    login,
    password,
    login_url: url,
    notes,
    folders,
    attachments,
    ...rest
  } = record;
  const { uid, references, schema, last_modified: changed, ...unknown } = rest;
  const custom = namedValues.map(toCustomField);
  const valueOf = (type: string): unknown => custom.find((field) => field.type === type)?.value;
  const type = $type ?? valueOf('type');
  const isNote = (field: CustomField): boolean => field.type === 'note' && field.label === '';
  return {
    title: text(title),
    template: TEMPLATES.get(type),
    fields: [
      sourceField('Login', text(login)),
      sourceField('Password', text(password)),
      sourceField('URL', text(url)),
      ...custom.filter((field) => !isNote(field)).flatMap(toFields),
      ...fieldsIn(unknown),
    ],
    note: joinParagraphs([
      ...custom
        .filter(isNote)
        .flatMap(toFields)
        .map(({ value }) => value),
      text(notes),
    ]),
    folder: nodes(folders)
      .flatMap((place) => [text(place.shared_folder), text(place.folder)])
      .join('/'),
    changedAt: fromUnixSeconds(changed),
    leftBehind: {
      attachment:
        type === 'file' ||
        type === 'photo' ||
        list(attachments).length > 0 ||
        Boolean(valueOf('fileRef')),
      passkey: Boolean(valueOf('passkey')),
    },
  };
}

function toCustomField([name, value]: NamedValue): CustomField {
  if (name === 'TFC:Keeper') return { type: 'oneTimeCode', label: '', value };
  const [, type, label = ''] = TYPED_NAME.exec(name) ?? [];
  return type ? { type, label, value } : { type: 'text', label: name, value };
}

function toFields({ type, label: ownLabel, value: values }: CustomField): SourceField[] {
  if (UNREAD_TYPES.includes(type)) return [];
  const label = readableLabel(ownLabel || type);
  const key = KEYS.get(type) ?? nameKey(label);
  return [values].flat().flatMap((value): SourceField[] => {
    if (DATE_TYPES.includes(type) && typeof value === 'number') {
      return [{ key, label, value: dayOf(value), isDate: true }];
    }
    if (!isNode(value)) {
      return fieldsIn(value).map((field) => ({
        ...field,
        key,
        label,
        isConcealed: type === 'secret',
      }));
    }
    if (type === 'name') return nameFields(label, value);
    return fieldsIn(value).map((part) => ({
      ...part,
      key: KEYS.get(`${type} ${part.key}`) ?? part.key,
      section: label,
    }));
  });
}

function nameFields(label: string, { first, middle, last, ...others }: Node): SourceField[] {
  const name = [first, middle, last].map(text).filter(isFilled).join(' ');
  return [sourceField(label, name), ...fieldsIn(others)];
}

/** A day is stored as a time. Unless that is midnight in UTC, it is taken for the user's own. */
function dayOf(time: number): string {
  return (time % DAY_MS === 0 ? dayInUtc(time) : localDay(time)) ?? String(time);
}
