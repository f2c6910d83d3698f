import { useEffect, useState } from 'react';

import type { PickedBackup } from '../../actions/importBackup';

/** Holds a picked backup, and deletes the picker's copy when it lets go or the screen closes. */
export function usePickedBackup(): [PickedBackup | null, (backup: PickedBackup | null) => void] {
  const [backup, setBackup] = useState<PickedBackup | null>(null);
  useEffect(() => () => void backup?.discard(), [backup]);
  return [backup, setBackup];
}
