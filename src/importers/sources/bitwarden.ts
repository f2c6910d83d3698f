import { groupBy } from '../../lib/groupBy';
import type { TemplateName } from '../../vault/model/templates';
import { fieldsIn, isNode, list, node, nodes, text, type Node } from '../formats/json';
import { parseTime } from '../formats/times';
import { folderOf } from '../formats/zip';
import { ImportError } from '../importError';
import { identityTemplate } from '../roles';
import {
  sourceField,
  type SourceItem,
  type SourceField,
  type Export,
  type Surroundings,
} from '../sourceItem';

const TEMPLATES = new Map<string, TemplateName>([
  ['1', 'password'],
  ['2', 'note'],
  ['3', 'card'],
  ['6', 'bankAccount'],
  ['7', 'drivingLicence'],
  ['8', 'passport'],
]);
const HIDDEN_FIELD = '1';

export function readBitwarden(file: Node, around: Surroundings): Export {
  if (file.encrypted === true) throw new ImportError('accountLocked');
  const folders = [...nodes(file.folders), ...nodes(file.collections)];
  const folderNames = new Map(folders.map((folder) => [folder.id, text(folder.name)]));
  const items = nodes(file.items);
  const filesOf = attachmentFinder(items, around);
  return {
    source: 'Bitwarden',
    items: items.map((item) => () => ({
      ...toSourceItem(item, folderNames),
      files: filesOf(item),
    })),
  };
}

/** The ZIP has a folder for each item with attachments: by its name, or in older exports its ID. */
function attachmentFinder(
  items: Node[],
  { archive, folder }: Surroundings,
): (item: Node) => SourceItem['files'] {
  const pathsByFolder = groupBy(archive.paths(), folderOf);
  const namesakes = groupBy(items, folderNameOf);
  const pathsUnder = (name: string): string[] | undefined =>
    pathsByFolder.get(`${folder}attachments/${name}/`);

  return (item) => {
    // Nothing says which of two items of one name a folder belongs to, so its files are listed.
    const isOnlyOne = namesakes.get(folderNameOf(item))?.length === 1;
    const paths =
      pathsUnder(text(item.id)) ?? (isOnlyOne ? pathsUnder(folderNameOf(item)) : undefined);
    return paths?.map((path) => archive.take(path)) ?? list(item.attachments).map(() => undefined);
  };
}

/** Bitwarden puts one underscore in place of what a file name cannot hold. */
function folderNameOf(item: Node): string {
  return text(item.name).replace(/[/\\><:"|?*_]+/g, '_');
}

function toSourceItem(item: Node, folderNames: Map<unknown, string>): SourceItem {
  // Each type keeps its values in an object of its own: card, identity, sshKey, passport and so on.
  const { login, secureNote, permissions, ...others } = item;
  const { uris, fido2Credentials, passwordRevisionDate, ...credentials } = node(login);
  const fields = [
    ...fieldsIn(credentials),
    ...nodes(uris).map(({ uri }) => sourceField('URL', text(uri))),
    ...fieldsIn(Object.values(others).filter(isNode)),
    ...nodes(item.fields).map(customField),
  ];
  const folderIds = [item.folderId, ...list(item.collectionIds)];
  return {
    title: text(item.name),
    template: templateOf(item, fields),
    fields,
    note: text(item.notes),
    folder: folderIds.flatMap((id) => folderNames.get(id) ?? []).join('/'),
    favorite: item.favorite === true,
    trashed: Boolean(item.deletedDate),
    createdAt: parseTime(item.creationDate),
    changedAt: parseTime(item.revisionDate),
    leftBehind: {
      passkey: list(fido2Credentials).length > 0,
      oldVersions: list(item.passwordHistory).length > 0,
    },
  };
}

function templateOf(item: Node, fields: SourceField[]): TemplateName {
  if (item.identity) return identityTemplate(fields);
  return TEMPLATES.get(text(item.type)) ?? 'other';
}

function customField({ name, value, type }: Node): SourceField {
  return { ...sourceField(text(name), text(value)), isConcealed: text(type) === HIDDEN_FIELD };
}
