import { decodeBase64 } from '../../lib/base64';
import type { Crypto } from '../../services/crypto';
import type { SourceFile } from '../sourceItem';

/** Undefined when the data is missing or damaged, so that the file is listed as left behind. */
export function fileInBase64(
  crypto: Crypto,
  data: string,
  file: Omit<SourceFile, 'bytes'>,
): SourceFile | undefined {
  const bytes = decodeBase64(crypto, data.replace(/\s/g, ''));
  return bytes?.length ? { ...file, bytes } : undefined;
}
