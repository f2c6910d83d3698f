import type { TFunction } from 'i18next';

import { arrange, tagFields, type FieldContent } from './arrange';
import { attach, type Attachments } from './attachments';
import { fitLimits } from './fitLimits';
import type { Labels } from './labels';
import { checksumOfTitle } from './newEntries';
import {
  ITEM_PARTS,
  type ItemPart,
  type SourceFile,
  type SourceItem,
  type Skipped,
  type SkipReason,
} from './sourceItem';
import { formatDateTime } from '../i18n/formatDates';
import { randomId } from '../security/randomId';
import type { Crypto } from '../services/crypto';
import { suggestedTitle } from '../vault/editing/newDraft';
import type { Entry } from '../vault/model/entry';
import { MAX_FILE_BYTES, MAX_TITLE_LENGTH, shorten } from '../vault/model/limits';
import { isCategory, storedTemplate } from '../vault/model/templates';

export interface Conversion {
  attachments: Attachments;
  crypto: Crypto;
  now: Date;
  labels: Labels;
  t: TFunction;
  /** Sees each item's fields before they are split, and throws when the file has given too much. */
  checkSize: (fields: FieldContent[]) => void;
}

const NAMING_ROLES = ['wifiName', 'website', 'username', 'account', 'fullName', 'cardholder'];

/** One item as entries (more than one only past the limits), and what it leaves behind. */
export function toEntries(
  item: SourceItem,
  conversion: Conversion,
): { entries: Entry[]; skipped: Skipped[] } {
  const { crypto, now, labels, t, checkSize } = conversion;
  const { template, fields } = arrange(item, labels);
  const stored = storedTemplate(template);
  const ownTitle = item.title.trim();
  const name =
    ownTitle ||
    (isCategory(template) ? nameFromFields(fields) : suggestedTitle({ ...stored, fields }, t));
  const title = name.replace(/[\r\n]+/g, ' ') || datedTitle(item, now, t) || labels.untitled;
  const skip = (reason: SkipReason, whole: boolean): Skipped => ({
    title: shorten(title, MAX_TITLE_LENGTH),
    reason,
    whole,
  });

  if (item.trashed) return { entries: [], skipped: [skip('trashed', true)] };
  const parts = partsLeftBehind(item);
  const files = item.files?.filter(fitsInVault) ?? [];
  if (fields.length + files.length === 0 && parts.some((part) => part !== 'oldVersions')) {
    return { entries: [], skipped: parts.map((part, index) => skip(part, index === 0)) };
  }
  const skipped = parts.map((part) => skip(part, false));
  const allFields = fields.concat(
    files.map((file) => attach(file, conversion)),
    tagFields(item, labels),
  );
  if (allFields.length === 0 && !ownTitle) {
    return { entries: [], skipped: [skip('empty', true), ...skipped] };
  }

  checkSize(allFields);
  const changedAt = pastTime(item.changedAt, now);
  const updatedAt = changedAt.toISOString();
  const createdAt = item.createdAt ? pastTime(item.createdAt, changedAt).toISOString() : updatedAt;
  const entries = fitLimits(title, allFields, labels).map((page) => {
    const id = randomId(crypto);
    const entry: Entry = {
      id,
      title: page.title,
      ...stored,
      fields: page.fields.map((field, order) => ({
        id: `${id}-${order}`,
        order,
        valueChangedAt: updatedAt,
        ...field,
      })),
      createdAt,
      updatedAt,
      deleted: false,
      revision: 1,
      importedAs: checksumOfTitle(ownTitle && page.title),
    };
    if (item.favorite) entry.favorite = true;
    return entry;
  });
  return { entries, skipped };
}

function fitsInVault(file: SourceFile | undefined): file is SourceFile {
  return file !== undefined && file.bytes.length <= MAX_FILE_BYTES;
}

function partsLeftBehind({ files = [], leftBehind }: SourceItem): ItemPart[] {
  const parts = new Set(ITEM_PARTS.filter((part) => leftBehind?.[part]));
  if (files.includes(undefined)) parts.add('attachment');
  if (files.some((file) => file && !fitsInVault(file))) parts.add('largeFile');
  return [...parts];
}

/** A title shows in the list, so only a visible value or a host name may stand in for one. */
function nameFromFields(fields: FieldContent[]): string {
  const names = NAMING_ROLES.map((role) => {
    const { value = '', hidden } = fields.find((field) => field.role === role) ?? {};
    // A hidden value without a slash may be no address at all, but a password with a dot in it.
    if (role === 'website' && (!hidden || value.includes('/'))) return hostOf(value.trim());
    return hidden ? '' : value.trim();
  });
  return names.find((name) => name !== '') ?? '';
}

/** A note has no visible value to be named after, but its day tells it from others. */
function datedTitle(
  { template, createdAt, changedAt }: SourceItem,
  now: Date,
  t: TFunction,
): string {
  const time = createdAt || changedAt;
  if (template !== 'note' || !time) return '';
  const { usedLng: language } = t('importLabels.untitled', { returnDetails: true });
  const date = formatDateTime(pastTime(time, now).toISOString(), language);
  return t('importFromApp.datedNote', { date });
}

/** The rest of an address can hold a password or a token. */
function hostOf(address: string): string {
  return /^(?:https?:\/\/)?([\w-]+\.[\w.-]+)(?::\d+)?(?:[/?#]|$)/.exec(address)?.[1] ?? '';
}

/** The source's own time, so that an old password still counts as old. */
function pastTime(time: number | undefined, latest: Date): Date {
  return time !== undefined && time > 0 && time < latest.getTime() ? new Date(time) : latest;
}
