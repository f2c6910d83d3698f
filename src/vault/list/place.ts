import * as v from 'valibot';

import { GROUPS, isFiltering, type Filter } from './filters';

/** Long enough for a queue at a desk. After that, the user has come for something else. */
const KEPT_MILLISECONDS = 60 * 60 * 1000;

export interface Narrowing {
  query: string;
  filter: Filter;
}

/** Where the user is in the vault. */
export interface Place extends Narrowing {
  /** The entry that is open. */
  openId: string | null;
}

export interface LeftPlace extends Place {
  /** By the date, in milliseconds, since the phone may restart meanwhile. */
  leftAt: number;
}

const leftPlaceSchema: v.GenericSchema<LeftPlace> = v.object({
  query: v.string(),
  filter: v.object({ group: v.picklist(GROUPS), tag: v.nullable(v.string()) }),
  openId: v.nullable(v.string()),
  leftAt: v.number(),
});

export function isNarrowed({ query, filter }: Narrowing): boolean {
  return query !== '' || isFiltering(filter);
}

export function isWorthKeeping(place: Place): boolean {
  return isNarrowed(place) || place.openId !== null;
}

/** A negative absence means that the date was set back, so its length is unknown. */
export function isShortAbsence(milliseconds: number): boolean {
  return milliseconds >= 0 && milliseconds <= KEPT_MILLISECONDS;
}

/** Null unless what was stored is a place, and was left a short while ago. */
export function recentPlace(stored: unknown, now: Date): Place | null {
  const isRecent = v.is(leftPlaceSchema, stored) && isShortAbsence(now.getTime() - stored.leftAt);
  return isRecent ? stored : null;
}
