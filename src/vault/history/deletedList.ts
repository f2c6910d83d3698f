import dayjs from 'dayjs';

import type { Entry } from '../model/entry';
import type { KeptVersion } from '../storage/keptVersions';

/** A damaged deletion has no entry, and so cannot be searched for. */
export function entriesOf(deletions: KeptVersion[]): Entry[] {
  return deletions.flatMap(({ entry }) => entry ?? []);
}

/** The deletions of these entries, in the entries' order. */
export function deletionsOf(entries: Entry[], deletions: KeptVersion[]): KeptVersion[] {
  const byId = new Map(deletions.map((deletion) => [deletion.id, deletion]));
  return entries.flatMap(({ id }) => byId.get(id) ?? []);
}

/** Puts the start of each local day, as an ISO time, before its versions. They come newest first. */
export function withDayHeadings(versions: KeptVersion[]): (string | KeptVersion)[] {
  const items: (string | KeptVersion)[] = [];
  let dayStart: string | null = null;
  for (const version of versions) {
    if (dayStart === null || version.replacedAt < dayStart) {
      dayStart = dayjs(version.replacedAt).startOf('day').toISOString();
      items.push(dayStart);
    }
    items.push(version);
  }
  return items;
}
