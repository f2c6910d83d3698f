import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { expectedFrom, type FileSource } from '../../sync/status';
import type { FileRef } from '../../vault/model/fileRef';

/** For a file that does not open here: where sync expects it from. Null when sync will not bring it. */
export function useExpectedFrom(file: Pick<FileRef, 'id'>): FileSource | null {
  const isOn = useSetting('syncEnabled');
  return useStore(useApp().sync, (status) => expectedFrom(status, file, { isOn }));
}
