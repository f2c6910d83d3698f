import type { App } from '../../actions/app';
import type { FileRef } from '../../vault/model/fileRef';
import { useFromFile } from '../files/useFromFile';
import { useWhyAbsent } from '../files/useWhyAbsent';

export type WholeFile = Uint8Array | 'loading' | 'notArrived' | 'damaged' | 'failed';

const open = ({ files }: App, file: FileRef): Promise<Uint8Array | null> => files.open(file);

export function useWholeFile(file: FileRef): WholeFile {
  const loaded = useFromFile(file, open);
  const whyAbsent = useWhyAbsent(file);
  return loaded === 'absent' ? whyAbsent : loaded;
}
