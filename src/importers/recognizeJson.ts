import { decodeText, parseJson, type Node } from './formats/tree';
import { Archive } from './formats/zip';
import { ImportError } from './importError';
import { isKeepNote, readKeepNote } from './notes/googleKeep';
import { readSimplenote } from './notes/simplenote';
import { readStandardNotes } from './notes/standardNotes';
import type { Export, Reading, Surroundings } from './sourceItem';
import { readBitwarden } from './sources/bitwarden';
import { decryptBitwarden } from './sources/bitwardenEncrypted';
import { readEnpass } from './sources/enpass';
import { readKeeper } from './sources/keeper';
import { readOnePassword } from './sources/onePassword';
import { readProtonPass } from './sources/protonPass';
import { isSafariCards, readSafariCards } from './sources/safariCards';

const OBJECT_START = /^\s*\{\s*(?:["}]|$)/;
/** A note may start with "[ ] milk" or "[[Link]]". */
const LIST_START = /^\s*\[\s*(?:[{"]|\[\s*[[\]{"]|\]\s*$)/;

export function isJson(text: string): boolean {
  return OBJECT_START.test(text) || LIST_START.test(text);
}

export async function recognizeJson(
  text: string,
  { crypto, password }: Reading,
  around: Surroundings = { archive: new Archive(), folder: '' },
): Promise<Export> {
  let json: Node = parseJson(text);
  if ('encKeyValidation_DO_NOT_EDIT' in json) {
    json = parseJson(decodeText(await decryptBitwarden(json, crypto, password)));
  }

  if (json.format === 'vault-backup') throw new ImportError('ownBackup');
  if (someHas(json.accounts, 'vaults')) return readOnePassword(json, around);
  if (json.vaults && 'version' in json) return readProtonPass(json, around);
  if (someHas(json.items, 'template_type')) return readEnpass(json, crypto);
  if (someHas(json.items, 'content_type')) return readStandardNotes(json, crypto, around);
  if (Array.isArray(json.activeNotes)) return readSimplenote(json, around);
  if (isKeepNote(json)) return readKeepNote(json, around);
  if (isKeeper(json)) return readKeeper(json);
  if (isSafariCards(json)) return readSafariCards(json);
  if (Array.isArray(json.items) && ('encrypted' in json || someHas(json.items, 'type'))) {
    return readBitwarden(json, around);
  }
  throw new ImportError('unknownFile');
}

function isKeeper({ records, shared_folders: sharedFolders }: Node): boolean {
  if (Array.isArray(records) && Array.isArray(sharedFolders)) return true;
  return ['$type', 'login_url', 'custom_fields'].some((key) => someHas(records, key));
}

function someHas(list: unknown, key: string): boolean {
  return Array.isArray(list) && list.some((item) => item?.[key] !== undefined);
}
