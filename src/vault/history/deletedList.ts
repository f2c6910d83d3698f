import dayjs from 'dayjs';

import { search } from '../search';
import type { KeptVersion } from '../storage/keptVersions';

/** A damaged entry has nothing to match, so it is listed only when nothing is searched for. */
export function searchDeletions(deletions: KeptVersion[], query: string): KeptVersion[] {
  if (query === '') return deletions;
  const entries = deletions.flatMap(({ entry }) => entry ?? []);
  const foundIds = new Set(search(entries, query).map(({ id }) => id));
  return deletions.filter(({ id }) => foundIds.has(id));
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
