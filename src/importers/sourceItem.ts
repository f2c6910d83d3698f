import type { Archive } from './formats/zip';
import { ImportError } from './importError';
import type { Table } from './tables/table';
import type { Crypto } from '../services/crypto';
import type { TemplateName } from '../vault/model/templates';

const MAX_ITEMS = 50_000;

/** Names that read the same in every language. */
export type Source =
  | '1Password'
  | 'Bitwarden'
  | 'CSV'
  | 'Enpass'
  | 'Evernote'
  | 'Google Keep'
  | 'KeePass'
  | 'Keeper'
  | 'mSecure'
  | 'Proton Pass'
  | 'Safari'
  | 'SafeInCloud'
  | 'Simplenote'
  | 'Standard Notes'
  | 'TXT'
  | 'XLSX';

export const ITEM_PARTS = [
  'attachment',
  'largeFile',
  'passkey',
  'oldVersions',
  'reference',
  'roundedDigits',
  'encryptedText',
  'htmlEntities',
  'joinedRows',
] as const;
export type ItemPart = (typeof ITEM_PARTS)[number];
export type SkipReason =
  ItemPart | 'trashed' | 'empty' | 'leftOut' | 'outsideItems' | 'strayFile' | 'link';

/** What it may take to read a file, beside its bytes. */
export interface Reading {
  crypto: Crypto;
  fileName?: string;
  /** Wanted only after the reason `needsPassword` or `needsKey`. */
  password?: string;
  /** After `needsKey`, it may come with the password or in its place. */
  keyFile?: Uint8Array;
}

export interface Skipped {
  title: string;
  reason: SkipReason;
  /** True when a whole item was left out, and false for anything less. */
  whole: boolean;
}

export interface SourceField {
  /** The source's name for the field as a `nameKey`. It decides the field's role. */
  key: string;
  label: string;
  value: string;
  /** The heading that the field stood under. */
  section?: string;
  isDate?: boolean;
  isOneTimeKey?: boolean;
  /** The source masked the value, so it stays hidden whatever its role. */
  isConcealed?: boolean;
}

export interface SourceFile {
  name: string;
  bytes: Uint8Array;
  /** A media type. Without one, the name's ending decides. */
  type?: string;
}

/** One item of any source, before roles and limits are applied. */
export interface SourceItem {
  title: string;
  /** Worked out from the fields when the source does not say. */
  template?: TemplateName;
  fields: SourceField[];
  note?: string;
  /** Undefined stands for an attachment that the export names but does not hold. */
  files?: (SourceFile | undefined)[];
  /** A path such as "Money/Tax". Each level becomes a tag. */
  folder?: string;
  /** With commas, semicolons or line breaks between them. */
  tags?: string;
  favorite?: boolean;
  trashed?: boolean;
  /** Both in milliseconds since 1970. */
  createdAt?: number;
  changedAt?: number;
  leftBehind?: Partial<Record<ItemPart, boolean>>;
}

export interface Export {
  source: Source;
  /** A function for each item, so that the items can be read in slices. */
  items: (() => SourceItem)[];
  /** Tables whose columns are still to be decided. */
  tables?: Table[];
  /** What the file holds beside its items. */
  skipped?: Skipped[];
  /** The ZIP that it came in. Those of its files that no item takes are listed. */
  archive?: Archive;
}

/** Where a JSON export's attachments are. A bare JSON file has an empty archive. */
export interface Surroundings {
  archive: Archive;
  folder: string;
}

export function sourceField(label: string, value: string, key = nameKey(label)): SourceField {
  return { key, label, value };
}

/** "Card number", "card_number" and "cardNumber" all give "cardnumber". */
export function nameKey(name: string): string {
  return name.toLowerCase().replace(/[\s_.:/'’()\u2010-\u2015-]/g, '');
}

/** A list of `nameKey`s, written with spaces between them. */
export function keys(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** "passportNumber" and "passport_number" give "Passport number". Other names stay as typed. */
export function readableLabel(name: string): string {
  if (!/^[a-z](?:\w*|[a-z\d ]*)$/.test(name)) return name;
  const words = name.replace(/([a-z])([A-Z\d])/g, '$1 $2').replaceAll('_', ' ');
  return words
    .toLowerCase()
    .replace(/\b(?:cvv|iban|id|pin|puk|ssn|swift|url)\b|^./g, (s) => s.toUpperCase());
}

export function isFilled(text: string): boolean {
  return text.trim() !== '';
}

export function checkItemCount(count: number): void {
  if (count > MAX_ITEMS) throw new ImportError('tooManyItems');
}
