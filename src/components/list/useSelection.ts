import { useCallback, useMemo, useState } from 'react';

import type { Entry } from '../../vault/model/entry';

export interface Selection {
  /** Null unless the user is selecting. */
  tickedIds: ReadonlySet<string> | null;
  /** Only those that the list shows, so that nothing is done to an entry that a filter hides. */
  entries: Entry[];
  hasAll: boolean;
  start(firstId?: string): void;
  toggle(id: string): void;
  toggleAll(): void;
  stop(): void;
}

export function useSelection(shown: Entry[]): Selection {
  const [tickedIds, setTickedIds] = useState<ReadonlySet<string> | null>(null);
  const entries = useMemo(
    () => (tickedIds ? shown.filter(({ id }) => tickedIds.has(id)) : []),
    [shown, tickedIds],
  );
  const hasAll = entries.length > 0 && entries.length === shown.length;

  const toggle = useCallback((id: string) => {
    setTickedIds((before) => {
      const after = new Set(before);
      if (after.has(id)) after.delete(id);
      else after.add(id);
      return after;
    });
  }, []);

  return {
    tickedIds,
    entries,
    hasAll,
    start: (firstId) => setTickedIds(new Set(firstId ? [firstId] : [])),
    toggle,
    toggleAll: () => setTickedIds(new Set(hasAll ? [] : shown.map(({ id }) => id))),
    stop: () => setTickedIds(null),
  };
}
