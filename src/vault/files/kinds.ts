import type { FileRef } from '../model/fileRef';

export type FileKind = 'picture' | 'pdf' | 'text' | 'other';

/** SVG is left out, because it can point at the network. */
const PICTURE_TYPES = /^image\/(jpeg|png|webp|gif|heic|heif|avif)$/;
const TEXT_TYPES = /^text\/|^application\/(json|xml|yaml|pgp-keys|x-pem-file)$/;

/** How the app shows a file. */
export function kindOf({ type }: Pick<FileRef, 'type'>): FileKind {
  if (PICTURE_TYPES.test(type)) return 'picture';
  if (type === 'application/pdf') return 'pdf';
  return TEXT_TYPES.test(type) ? 'text' : 'other';
}
