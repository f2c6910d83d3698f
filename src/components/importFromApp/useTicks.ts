import { useCallback, useMemo, useState } from 'react';

import { splitOffer, type ImportPreview } from '../../actions/importFromApp';

export interface Ticks {
  /** The IDs of the entries to import. */
  ticked: ReadonlySet<string>;
  tick(ids: string[], isTicked: boolean): void;
}

/** Every entry starts ticked, except the doubtful ones and those that the vault probably holds. */
export function useTicks(preview: ImportPreview): Ticks {
  const [ticked, setTicked] = useState(() => new Set(splitOffer(preview).sure.map(({ id }) => id)));

  const tick = useCallback((ids: string[], isTicked: boolean): void => {
    setTicked((before) => {
      const after = new Set(before);
      for (const id of ids) {
        if (isTicked) after.add(id);
        else after.delete(id);
      }
      return after;
    });
  }, []);

  return useMemo(() => ({ ticked, tick }), [ticked, tick]);
}
