import type { Category } from '../../vault/model/entry';
import {
  fieldsIn,
  fromUnixSeconds,
  isNode,
  list,
  node,
  nodes,
  text,
  type Node,
} from '../formats/tree';
import { identityCategory } from '../roles';
import { sourceField, type SourceItem, type SourceField, type Export } from '../sourceItem';

const CATEGORIES = new Map<unknown, Category>([
  ['login', 'password'],
  ['note', 'note'],
  ['creditCard', 'card'],
  ['wifi', 'wifi'],
  ['alias', 'other'],
  ['sshKey', 'other'],
]);
const TRASHED = '2';
const WIFI_SECURITY = ['', 'WPA', 'WPA2', 'WPA3', 'WEP'];

export function readProtonPass(file: Node): Export {
  const vaults = Object.values(node(file.vaults)).map(node);
  const items = vaults.flatMap((vault) =>
    nodes(vault.items).map((item) => () => toSourceItem(item, text(vault.name))),
  );
  return { source: 'Proton Pass', items };
}

function toSourceItem(item: Node, folder: string): SourceItem {
  const data = node(item.data);
  const metadata = node(data.metadata);
  const { itemUsername, itemEmail, urls, passkeys, security, cardType, ...content } = node(
    data.content,
  );
  const fields = [
    sourceField('Username', text(itemUsername)),
    sourceField('Email', text(itemEmail)),
    sourceField('Email', text(item.aliasEmail)),
    ...list(urls).map((url) => sourceField('URL', text(url))),
    ...Object.entries(content).flatMap(([name, value]) => contentFields(name, value)),
    sourceField('Security', WIFI_SECURITY[Number(text(security))] ?? text(security)),
    ...extraFields(data.extraFields),
  ];
  return {
    title: text(metadata.name),
    // A custom item has no category, so its fields decide.
    category: data.type === 'identity' ? identityCategory(fields) : CATEGORIES.get(data.type),
    fields,
    note: text(metadata.note),
    folder,
    favorite: item.pinned === true,
    trashed: text(item.state) === TRASHED,
    changedAt: fromUnixSeconds(item.modifyTime),
    leftBehind: { attachment: list(item.files).length > 0, passkey: list(passkeys).length > 0 },
  };
}

/** Lists hold the user's own fields, alone or in sections. */
function contentFields(name: string, value: unknown): SourceField[] {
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
