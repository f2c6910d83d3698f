import type { App } from '../../actions/app';
import { useSetting } from '../../hooks/useSetting';
import type { FileRef } from '../../vault/model/fileRef';
import { useFromFile } from '../files/useFromFile';

export type WholeFile = Uint8Array | 'loading' | 'notArrived' | 'damaged' | 'failed';

const open = ({ files }: App, file: FileRef): Promise<Uint8Array | null> => files.open(file);

export function useWholeFile(file: FileRef): WholeFile {
  const loaded = useFromFile(file, open);
  // Sync also fetches a damaged file again.
  const whyAbsent = useSetting('syncEnabled') ? 'notArrived' : 'damaged';
  return loaded === 'absent' ? whyAbsent : loaded;
}
