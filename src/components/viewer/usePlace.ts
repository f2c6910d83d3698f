import { useState } from 'react';

import type { LabelledFile } from '../../vault/model/fileRef';

/** The index of the shown file. It follows a file that moves, and stays when one is replaced or removed. */
export function usePlace(
  files: LabelledFile[],
  startId: string,
): [index: number, show: (id: string) => void] {
  const [place, setPlace] = useState({ id: startId, index: 0 });
  const found = files.findIndex(({ id }) => id === place.id);
  const index = found >= 0 ? found : Math.min(place.index, files.length - 1);
  const id = files[index]?.id;
  if (id !== undefined && (id !== place.id || index !== place.index)) setPlace({ id, index });

  return [index, (next) => setPlace((current) => ({ ...current, id: next }))];
}
