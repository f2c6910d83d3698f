import { useLayoutEffect, useState } from 'react';

import { useApp } from '../../contexts/AppContext';
import type { LabelledFile } from '../../vault/model/fileRef';

interface HandOver {
  isOn: boolean;
  /** All of the files, or only the one that was handed over. */
  allowed: LabelledFile[];
  /** It cannot be turned off again, or whoever was handed the phone would do just that. */
  turnOn(shown: LabelledFile): void;
}

/** The viewer's "Lock on close". */
export function useHandOver(files: LabelledFile[]): HandOver {
  const { session } = useApp();
  const [handedOver, turnOn] = useState<LabelledFile>();
  const isOn = handedOver !== undefined;

  // The viewer also goes without being closed, when sync deletes its entry.
  useLayoutEffect(() => (isOn ? () => session.lock('user') : undefined), [isOn, session]);

  const allowed = handedOver
    ? files.filter(({ id, file }) => id === handedOver.id && file.id === handedOver.file.id)
    : files;
  return { isOn, allowed, turnOn };
}
