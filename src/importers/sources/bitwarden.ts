import type { Category } from '../../vault/model/entry';
import { fieldsIn, isNode, list, node, nodes, text, type Node } from '../formats/tree';
import { ImportError } from '../importError';
import { identityCategory } from '../roles';
import { sourceField, type SourceItem, type SourceField, type Export } from '../sourceItem';

const CATEGORIES = new Map<string, Category>([
  ['1', 'password'],
  ['2', 'note'],
  ['3', 'card'],
]);
const HIDDEN_FIELD = '1';

export function readBitwarden(file: Node): Export {
  if (file.encrypted === true) throw new ImportError('accountLocked');
  const folders = [...nodes(file.folders), ...nodes(file.collections)];
  const folderNames = new Map(folders.map((folder) => [folder.id, text(folder.name)]));
  return {
    source: 'Bitwarden',
    items: nodes(file.items).map((item) => () => toSourceItem(item, folderNames)),
  };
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
    category: categoryOf(item, fields),
    fields,
    note: text(item.notes),
    folder: folderIds.flatMap((id) => folderNames.get(id) ?? []).join(', '),
    favorite: item.favorite === true,
    trashed: Boolean(item.deletedDate),
    changedAt: Date.parse(text(item.revisionDate)),
    leftBehind: {
      attachment: list(item.attachments).length > 0,
      passkey: list(fido2Credentials).length > 0,
      oldVersions: list(item.passwordHistory).length > 0,
    },
  };
}

function categoryOf(item: Node, fields: SourceField[]): Category {
  if (item.passport || item.driversLicense) return 'idDocument';
  if (item.identity) return identityCategory(fields);
  return CATEGORIES.get(text(item.type)) ?? 'other';
}

function customField({ name, value, type }: Node): SourceField {
  return { ...sourceField(text(name), text(value)), isConcealed: text(type) === HIDDEN_FIELD };
}
