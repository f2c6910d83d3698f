import type { App } from '../../actions/app';
import type { FileRef } from '../../vault/model/fileRef';
import { useFromFile, type Loaded } from '../files/useFromFile';

const open = ({ files }: App, file: FileRef): Promise<Uint8Array | null> => files.open(file);

export function useWholeFile(file: FileRef): Loaded {
  return useFromFile(file, open);
}
