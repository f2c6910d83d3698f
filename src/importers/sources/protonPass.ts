import type { TemplateName } from '../../vault/model/templates';
import { fieldsIn, isNode, list, node, nodes, text, type Node } from '../formats/json';
import { fromUnixSeconds } from '../formats/times';
import { identityTemplate } from '../roles';
import {
  sourceField,
  type SourceItem,
  type SourceField,
  type Export,
  type SourceFile,
  type Surroundings,
} from '../sourceItem';

const TEMPLATES = new Map<unknown, TemplateName>([
  ['login', 'password'],
  ['note', 'note'],
  ['creditCard', 'card'],
  ['wifi', 'wifi'],
  ['alias', 'other'],
  ['sshKey', 'other'],
]);
/** It also ends a circle of folders. */
const MAX_FOLDER_DEPTH = 20;
const TRASHED = '2';
const WIFI_SECURITY = ['', 'WPA', 'WPA2', 'WPA3', 'WEP'];

export function readProtonPass(file: Node, around: Surroundings): Export {
  const vaults = Object.values(node(file.vaults)).map(node);
  const items = vaults.flatMap((vault) => {
    const top = vaults.length > 1 ? text(vault.name) : '';
    const folders = new Map(nodes(vault.folders).map((folder) => [folder.folderId, folder]));
    return nodes(vault.items).map(
      (item) => () =>
        toSourceItem(item, [top, ...pathTo(item.folderId, folders)].join('/'), around),
    );
  });
  return { source: 'Proton Pass', items };
}

function pathTo(folderId: unknown, folders: Map<unknown, Node>): string[] {
  const path: string[] = [];
  let folder = folders.get(folderId);
  while (folder && path.length < MAX_FOLDER_DEPTH) {
    path.unshift(text(folder.name));
    folder = folders.get(folder.parentFolderId);
  }
  return path;
}

/** The export puts 16 hexadecimal digits before a name's ending, to keep the names apart. */
function fileOf(name: string, { archive, folder }: Surroundings): SourceFile | undefined {
  return archive.take(`${folder}files/${name}`, name.replace(/\.[\da-f]{16}(?=\.[^.]*$|$)/, ''));
}

function toSourceItem(item: Node, folder: string, around: Surroundings): SourceItem {
  const data = node(item.data);
  const metadata = node(data.metadata);
  const { itemUsername, itemEmail, urls, autofillUrls, passkeys, security, cardType, ...content } =
    node(data.content);
  const addresses = new Set([...list(urls), ...nodes(autofillUrls).map(({ url }) => url)]);
  const fields = [
    sourceField('Username', text(itemUsername)),
    sourceField('Email', text(itemEmail)),
    sourceField('Email', text(item.aliasEmail)),
    ...Array.from(addresses, (url) => sourceField('URL', text(url))),
    ...Object.entries(content).flatMap(([name, value]) => contentFields(name, value)),
    sourceField('Security', WIFI_SECURITY[Number(text(security))] ?? text(security)),
    ...extraFields(data.extraFields),
  ];
  return {
    title: text(metadata.name),
    // A custom item has no template, so its fields decide.
    template: data.type === 'identity' ? identityTemplate(fields) : TEMPLATES.get(data.type),
    fields,
    note: text(metadata.note),
    files: list(item.files).map((name) => fileOf(text(name), around)),
    folder,
    favorite: item.pinned === true,
    trashed: text(item.state) === TRASHED,
    createdAt: fromUnixSeconds(item.createTime),
    changedAt: fromUnixSeconds(item.modifyTime),
    leftBehind: { passkey: list(passkeys).length > 0 },
  };
}

/** Lists hold the user's own fields, alone or in sections. */
export function contentFields(name: string, value: unknown): SourceField[] {
  if (!Array.isArray(value)) return fieldsIn(value, name);
  return value.flatMap((part) => {
    if (isNode(part) && 'fieldName' in part) return extraFields([part]);
    if (isNode(part) && 'sectionFields' in part) {
      return extraFields(part.sectionFields, text(part.sectionName));
    }
    return fieldsIn(part, name);
  });
}

function extraFields(fields: unknown, section?: string): SourceField[] {
  return nodes(fields).flatMap(({ fieldName, type, data }) =>
    fieldsIn(data).map(({ value }) => ({
      ...sourceField(text(fieldName), value),
      section,
      isDate: type === 'timestamp',
      isOneTimeKey: type === 'totp',
      isConcealed: type === 'hidden' || type === 'totp',
    })),
  );
}
