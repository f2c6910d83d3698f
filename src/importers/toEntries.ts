import { arrange, filingFields, type FieldContent } from './arrange';
import { fitLimits } from './fitLimits';
import type { Labels } from './labels';
import { ITEM_PARTS, type SourceItem, type Skipped, type SkipReason } from './sourceItem';
import { randomId } from '../security/randomId';
import type { Crypto } from '../services/crypto';
import type { Entry } from '../vault/model/entry';
import { MAX_TITLE_LENGTH, shorten } from '../vault/model/limits';

export interface ImportedEntry extends Entry {
  /** The title is the app's word for "untitled". `newEntries` reads this mark and removes it. */
  untitled?: true;
}

export interface Conversion {
  crypto: Crypto;
  now: Date;
  labels: Labels;
  /** Sees each item's fields before they are split, and throws when the file has given too much. */
  checkSize: (fields: FieldContent[]) => void;
}

const NAMING_ROLES = ['wifiName', 'website', 'username', 'account', 'fullName', 'cardholder'];

/** One item as entries (more than one only past the limits), and what it leaves behind. */
export function toEntries(
  item: SourceItem,
  { crypto, now, labels, checkSize }: Conversion,
): { entries: ImportedEntry[]; skipped: Skipped[] } {
  const { category, fields } = arrange(item, labels);
  const name = item.title.trim() || nameFromFields(fields);
  const title = name.replace(/[\r\n]+/g, ' ') || labels.untitled;
  const skip = (reason: SkipReason, whole: boolean): Skipped => ({
    title: shorten(title, MAX_TITLE_LENGTH),
    reason,
    whole,
  });

  if (item.trashed) return { entries: [], skipped: [skip('trashed', true)] };
  const parts = ITEM_PARTS.filter((part) => item.leftBehind?.[part]);
  const allFields = fields.concat(filingFields(item, labels));
  if (fields.length === 0 && parts.some((part) => part !== 'oldVersions')) {
    return { entries: [], skipped: parts.map((part, index) => skip(part, index === 0)) };
  }
  const skipped = parts.map((part) => skip(part, false));
  if (allFields.length === 0 && !name) {
    return { entries: [], skipped: [skip('empty', true), ...skipped] };
  }

  checkSize(allFields);
  const time = timeOfChange(item, now);
  const entries = fitLimits(title, allFields, labels).map((page) => {
    const id = randomId(crypto);
    const entry: ImportedEntry = {
      id,
      title: page.title,
      category,
      fields: page.fields.map((field, order) => ({
        ...field,
        id: `${id}-${order}`,
        order,
        valueChangedAt: time,
      })),
      createdAt: time,
      updatedAt: time,
      deleted: false,
      revision: 1,
    };
    if (item.favorite) entry.favorite = true;
    if (!name) entry.untitled = true;
    return entry;
  });
  return { entries, skipped };
}

/** A title shows in the list, so only a visible value or a host name may stand in for one. */
function nameFromFields(fields: FieldContent[]): string {
  const names = NAMING_ROLES.map((role) => {
    const { value = '', hidden } = fields.find((field) => field.role === role) ?? {};
    if (role === 'website') return hostOf(value.trim());
    return hidden ? '' : value.trim();
  });
  return names.find((name) => name !== '') ?? '';
}

/** The rest of an address can hold a password or a token. */
function hostOf(address: string): string {
  return /^(?:https?:\/\/)?([\w-]+\.[\w.-]+)(?::\d+)?(?:[/?#]|$)/.exec(address)?.[1] ?? '';
}

/** The source's own time, so that an old password still counts as old. */
function timeOfChange({ changedAt = 0 }: SourceItem, now: Date): string {
  return new Date(changedAt > 0 && changedAt < now.getTime() ? changedAt : now).toISOString();
}
