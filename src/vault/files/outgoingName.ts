import type { FileRef } from '../model/fileRef';

/** Even at four bytes each, these and an ending fit the 255 bytes that file systems allow. */
const MAX_CHARACTERS = 60;
/** All but letters, digits and the few signs that are safe in any path and URI. */
const UNSAFE = /[^\p{L}\p{M}\p{N}(),._-]+/gu;
const ENDING = /\.[a-z0-9]{1,12}$/i;

const ENDINGS = new Map([
  ['application/json', '.json'],
  ['application/pdf', '.pdf'],
  ['image/avif', '.avif'],
  ['image/gif', '.gif'],
  ['image/heic', '.heic'],
  ['image/heif', '.heif'],
  ['image/jpeg', '.jpg'],
  ['image/png', '.png'],
  ['image/webp', '.webp'],
]);

/** A plain file name from the label. Its ending is the type's, or else the original name's. */
export function outgoingName(
  label: string,
  { name, type }: Pick<FileRef, 'name' | 'type'>,
): string {
  const original = endingOf(name);
  const ending = ENDINGS.get(type) ?? (original || (type === 'text/plain' ? '.txt' : ''));
  // A picked file's label starts out as its name.
  const stem = [original, ending].includes(endingOf(label)) ? label.replace(ENDING, '') : label;
  const characters = Array.from(trim(stem.replace(UNSAFE, ' ')));
  return (trim(characters.slice(0, MAX_CHARACTERS).join('')) || 'file') + ending;
}

function endingOf(name: string): string {
  return ENDING.exec(name)?.[0].toLowerCase() ?? '';
}

/** A dot at the start would hide the file. */
function trim(text: string): string {
  return text.replace(/^[. ]+|[. ]+$/g, '');
}
