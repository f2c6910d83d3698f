import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { expectedFrom, type FileSource } from '../../sync/status';
import { filesNamedBy, type FileRef } from '../../vault/model/fileRef';

/** For a file that does not open here: where sync expects it from. Null when sync will not bring it. */
export function useExpectedFrom(file: Pick<FileRef, 'id'> | null): FileSource | null {
  const isOn = useSetting('syncEnabled');
  const { sync, vault } = useApp();
  const source = useStore(sync, (status) => file && expectedFrom(status, file, { isOn }));
  // A file that only an earlier version names does not sync.
  const isNamed = useStore(
    vault,
    ({ entries }) => file !== null && filesNamedBy(entries).some(({ id }) => id === file.id),
  );
  return isNamed ? source : null;
}
