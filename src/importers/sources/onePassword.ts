import type { TemplateName } from '../../vault/model/templates';
import { fieldsIn, isNode, list, node, nodes, text, type Node } from '../formats/json';
import { dayInUtc, fromUnixSeconds } from '../formats/times';
import {
  sourceField,
  nameKey,
  readableLabel,
  type SourceItem,
  type SourceField,
  type Export,
  type SourceFile,
  type Surroundings,
} from '../sourceItem';

const ROUTER = '109';
const TEMPLATES = new Map<string, TemplateName>([
  ['001', 'password'], // Login
  ['002', 'card'],
  ['003', 'note'],
  ['005', 'password'],
  ['100', 'softwareLicence'],
  ['101', 'bankAccount'],
  ['103', 'drivingLicence'],
  ['104', 'idDocument'], // Outdoor licence
  ['105', 'membership'],
  ['106', 'passport'],
  ['107', 'membership'], // Reward programme
  ['108', 'taxNumber'], // Social security number
  [ROUTER, 'wifi'],
  ['115', 'cryptoWallet'],
]);

/** The export's own description, and icons, whose names are a bare ID. */
const BOOKKEEPING = /(?:^|\/)(?:export\.attributes|files\/[a-z\d]{26}\.(?:png|jpe?g))$/;

/** A template's section is named by one short word. A section that the user added has a long ID. */
const TEMPLATE_SECTION = /^[A-Za-z]{0,20}$/;

export function readOnePassword(file: Node, around: Surroundings): Export {
  around.archive.ignore(BOOKKEEPING);
  const vaults = nodes(file.accounts).flatMap((account) => nodes(account.vaults));
  const items = vaults.flatMap((vault) => {
    const folder = vaults.length > 1 ? text(node(vault.attrs).name) : '';
    // Early exports wrap each item in an object.
    return nodes(vault.items).map(
      (item) => () => toSourceItem(node(item.item ?? item), folder, around),
    );
  });
  return { source: '1Password', items };
}

function toSourceItem(item: Node, folder: string, around: Surroundings): SourceItem {
  const type = text(item.categoryUuid);
  const overview = node(item.overview);
  const details = node(item.details);
  const sections = nodes(details.sections);
  const addresses = new Set([overview.url, ...nodes(overview.urls).map(({ url }) => url)]);
  const documents = sections
    .flatMap(({ fields }) => nodes(fields).map(({ value }) => node(value).file))
    .concat(details.documentAttributes ?? item.file)
    .filter(isNode);
  return {
    title: text(overview.title),
    template: TEMPLATES.get(type) ?? 'other',
    fields: [
      ...loginFields(nodes(details.loginFields)),
      sourceField('Password', text(details.password)),
      ...Array.from(addresses, (address) => sourceField('URL', text(address))),
      ...sections.flatMap((section) => sectionFields(section, type)),
    ],
    note: text(details.notesPlain),
    files: documents.map((document) => fileOf(document, around)),
    folder,
    tags: list(overview.tags).map(text).join(', '),
    favorite: Number(text(item.favIndex)) > 0,
    trashed: item.trashed === true || item.state === 'trashed',
    createdAt: fromUnixSeconds(item.createdAt),
    changedAt: fromUnixSeconds(item.updatedAt),
    leftBehind: {
      passkey: Boolean(details.passkey),
      oldVersions: list(details.passwordHistory).length > 0,
    },
  };
}

/** Early exports give a path. Later ones join the ID and the name, with two underscores or three. */
function fileOf(document: Node, { archive, folder }: Surroundings): SourceFile | undefined {
  const name = text(document.fileName ?? document.name);
  const start = `files/${text(document.documentId)}__`;
  const paths = [text(document.path), start + name, `${start}_${name}`].map(
    (path) => folder + path,
  );
  return archive.take(paths.find((path) => archive.peek(path)) ?? '', name);
}

/** The inputs of a saved web form. Those that 1Password marked as the sign-in come first. */
function loginFields(inputs: Node[]): SourceField[] {
  const marked = inputs.filter((input) => input.designation);
  const unmarked = inputs.filter((input) => !input.designation);
  return [...marked, ...unmarked].map(({ designation, name, id, value, fieldType }) => ({
    ...sourceField(readableLabel(text(designation || name || id)), text(value)),
    isConcealed: fieldType === 'P',
  }));
}

function sectionFields({ name, title, fields }: Node, type: string): SourceField[] {
  const section = TEMPLATE_SECTION.test(text(name)) ? '' : text(title);
  return nodes(fields)
    .flatMap((field) => toFields(field, type))
    .map((field) => ({ ...field, section }));
}

function toFields(field: Node, type: string): SourceField[] {
  // Titles are in the user's language, so a template field is known by its ID.
  const id = text(field.id);
  const isOfRouter = type === ROUTER && (id === 'name' || id === 'password');
  const key = nameKey(isOfRouter ? `base station ${id}` : id);

  // A value is an object whose one key names its type.
  return Object.entries(node(field.value)).flatMap(([valueType, value]): SourceField[] => {
    const label = text(field.title) || readableLabel(valueType);
    if (valueType === 'file') return [];
    if (valueType === 'date') return [{ key, label, value: dayOf(value), isDate: true }];
    if (valueType === 'monthYear') return [{ key, label, value: text(value || ''), isDate: true }];
    if (valueType === 'totp') return [{ key, label, value: text(value), isOneTimeKey: true }];
    if (valueType === 'email' && isNode(value)) {
      return [{ key, label, value: text(value.email_address) }];
    }
    if (typeof value === 'object') return fieldsIn(value, label);
    return [{ key, label, value: text(value), isConcealed: valueType === 'concealed' }];
  });
}

function dayOf(seconds: unknown): string {
  const day = typeof seconds === 'number' ? dayInUtc(fromUnixSeconds(seconds)) : null;
  return day ?? text(seconds);
}
