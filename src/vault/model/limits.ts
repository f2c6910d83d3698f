import { toJsonBytes } from '../../lib/json';

/** These bind the editor and the importers. Sync and backups take whatever was once stored. */
export const MAX_TITLE_LENGTH = 100;
export const MAX_LABEL_LENGTH = 40;
export const MAX_VALUE_LENGTH = 10_000;
export const MAX_FIELDS = 100;

/** The server takes 256 KiB. The rest is room for ticked codes, edit counts and the tag. */
export const MAX_ENTRY_BYTES = 240 * 1024;

export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_FILES_PER_ENTRY = 20;
export const MAX_FILE_BYTES_PER_VAULT = 500 * 1024 * 1024;

export const FREE_PLAN_ENTRIES = 5;

/** Lengths count code points, so that an emoji is one character and is never cut in half. */
export function isLongerThan(text: string, limit: number): boolean {
  return text.length > limit && Array.from(text).length > limit;
}

export function shorten(text: string, limit: number): string {
  if (!isLongerThan(text, limit)) return text;
  const kept = Array.from(text).slice(0, limit - 1);
  return `${kept.join('')}…`;
}

export function jsonByteLength(value: object): number {
  return toJsonBytes(value).length;
}
