import type { FileRef } from '../../vault/model/fileRef';
import { useExpectedFrom } from '../sync/useExpectedFrom';

/** For a file that does not open. Sync also fetches a damaged one again. */
export function useWhyAbsent(file: FileRef): 'notArrived' | 'damaged' {
  return useExpectedFrom(file) ? 'notArrived' : 'damaged';
}
