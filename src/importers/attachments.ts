import mime from 'mime/lite';

import type { FieldContent } from './arrange';
import type { Labels } from './labels';
import type { SourceFile } from './sourceItem';
import { crc32 } from '../lib/zip/crc32';
import type { Crypto } from '../services/crypto';
import { UNKNOWN_TYPE } from '../services/files';
import { fileField } from '../vault/editing/draftFiles';
import { newFileRef } from '../vault/files/storedFiles';
import { shorten } from '../vault/model/limits';

/** As many as file systems allow. */
const MAX_NAME_LENGTH = 255;

/** The plain bytes of an export's attachments, by file ID. They are stored with their entries. */
export type Attachments = Map<string, Uint8Array>;

/** Gives the file's field, and adds its bytes to the attachments. */
export function attach(
  { name, type, bytes }: SourceFile,
  { attachments, crypto, labels }: { attachments: Attachments; crypto: Crypto; labels: Labels },
): FieldContent {
  const file = newFileRef(crypto, {
    name: shorten(name.trim(), MAX_NAME_LENGTH) || labels.untitled,
    type: mime.getType(name) ?? (type?.slice(0, MAX_NAME_LENGTH) || UNKNOWN_TYPE),
    bytes,
  });
  attachments.set(file.id, bytes);
  return fileField(file.id, file.name, { ...file, checksum: crc32(bytes) });
}
