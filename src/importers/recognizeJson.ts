import { jsonIn, parseJson, type Node } from './formats/json';
import { decodeText } from './formats/text';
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
import type { Crypto } from '../services/crypto';

type Reader = (around: Surroundings, crypto: Crypto) => Export | Promise<Export>;

/** An empty object, or a first key with its colon. The file may be cut off anywhere on the way. */
const OBJECT_START = /^\s*\{\s*(?:$|\}\s*$|"[^"\n]*(?:$|"\s*(?:$|:)))/;
/** A note may start with "[ ] milk" or "[[Link]]". */
const LIST_START = /^\s*\[\s*(?:[{"]|\[\s*[[\]{"]|\]\s*$)/;

/** Every export is an object. So a broken object is a damaged export, while a broken list is a note. */
export function isJson(text: string): boolean {
  return OBJECT_START.test(text) || (LIST_START.test(text) && jsonIn(text) !== undefined);
}

/** Whether it holds all of an app's items. Keep and Safari spread theirs over several files. */
export function isWholeExport(json: Node): boolean {
  return isLockedBitwarden(json) || readerOfWhole(json) !== null;
}

export async function recognizeJson(
  text: string,
  { crypto, password }: Reading,
  around: Surroundings = { archive: new Archive(), folder: '' },
): Promise<Export> {
  let json: Node = parseJson(text);
  if (isLockedBitwarden(json)) {
    json = parseJson(decodeText(await decryptBitwarden(json, crypto, password)));
  }

  if (json.format === 'vault-backup') throw new ImportError('ownBackup');
  if (isKeepNote(json)) return readKeepNote(json, around);
  if (isSafariCards(json)) return readSafariCards(json);
  const read = readerOfWhole(json);
  if (!read) throw new ImportError('unknownFile');
  return read(around, crypto);
}

function readerOfWhole(json: Node): Reader | null {
  const { accounts, activeNotes, items, vaults } = json;
  if (someHas(accounts, 'vaults')) return (around) => readOnePassword(json, around);
  if (vaults && 'version' in json) return (around) => readProtonPass(json, around);
  if (someHas(items, 'template_type')) return (_, crypto) => readEnpass(json, crypto);
  if (someHas(items, 'content_type')) {
    return (around, crypto) => readStandardNotes(json, crypto, around);
  }
  if (Array.isArray(activeNotes)) return (around) => readSimplenote(json, around);
  if (isKeeper(json)) return () => readKeeper(json);
  if (Array.isArray(items) && ('encrypted' in json || someHas(items, 'type'))) {
    return (around) => readBitwarden(json, around);
  }
  return null;
}

function isLockedBitwarden(json: Node): boolean {
  return 'encKeyValidation_DO_NOT_EDIT' in json;
}

function isKeeper({ records, shared_folders: sharedFolders }: Node): boolean {
  if (Array.isArray(records) && Array.isArray(sharedFolders)) return true;
  return ['$type', 'login_url', 'custom_fields'].some((key) => someHas(records, key));
}

function someHas(list: unknown, key: string): boolean {
  return Array.isArray(list) && list.some((item) => item?.[key] !== undefined);
}
