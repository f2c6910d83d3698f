import { ImportError } from './importError';
import type { Category } from '../vault/model/entry';

const MAX_ITEMS = 50_000;

/** Names that read the same in every language. */
export type Source = '1Password' | 'Bitwarden' | 'CSV' | 'Enpass' | 'KeePass' | 'Proton Pass';

export const ITEM_PARTS = ['attachment', 'passkey', 'oldVersions', 'roundedDigits'] as const;
export type ItemPart = (typeof ITEM_PARTS)[number];
export type SkipReason = ItemPart | 'trashed' | 'empty' | 'outsideItems';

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

/** One item of any source, before roles and limits are applied. */
export interface SourceItem {
  title: string;
  /** Worked out from the fields when the source does not say. */
  category?: Category;
  fields: SourceField[];
  note?: string;
  folder?: string;
  tags?: string;
  favorite?: boolean;
  trashed?: boolean;
  /** Milliseconds since 1970. */
  changedAt?: number;
  leftBehind?: Partial<Record<ItemPart, boolean>>;
}

export interface Export {
  source: Source;
  /** A function for each item, so that the items can be read in slices. */
  items: (() => SourceItem)[];
  /** What the file holds beside its items. */
  skipped?: Skipped[];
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
