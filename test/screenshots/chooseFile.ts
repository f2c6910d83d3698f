import { pickWith } from '../browser/photos';

/** Presses an import's "Choose file", and picks a file with this name and text. */
export function chooseFile(user, name, text) {
  return pickWith(user, 'import.pick', { name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}
