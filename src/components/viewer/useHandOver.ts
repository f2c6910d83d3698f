import { useState } from 'react';

import type { LabelledFile } from '../../vault/model/fileRef';
import { useLockOnUnmount } from '../handOver/useLockOnUnmount';

interface HandOver {
  isOn: boolean;
  /** All of the files, or only the one that was handed over. */
  allowed: LabelledFile[];
  /** It cannot be turned off again, or whoever was handed the phone would do just that. */
  turnOn(shown: LabelledFile): void;
}

/** The viewer's "Lock on close". */
export function useHandOver(files: LabelledFile[]): HandOver {
  const [handedOver, turnOn] = useState<LabelledFile>();
  const isOn = handedOver !== undefined;
  useLockOnUnmount(isOn);

  const allowed = handedOver
    ? files.filter(({ id, file }) => id === handedOver.id && file.id === handedOver.file.id)
    : files;
  return { isOn, allowed, turnOn };
}
