import { decodeText, parseJson, type Node } from './formats/tree';
import { Archive } from './formats/zip';
import { ImportError } from './importError';
import type { Export, Reading, Surroundings } from './sourceItem';
import { readBitwarden } from './sources/bitwarden';
import { decryptBitwarden } from './sources/bitwardenEncrypted';
import { readEnpass } from './sources/enpass';
import { readOnePassword } from './sources/onePassword';
import { readProtonPass } from './sources/protonPass';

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
  if (Array.isArray(json.items) && ('encrypted' in json || someHas(json.items, 'type'))) {
    return readBitwarden(json, around);
  }
  throw new ImportError('unknownFile');
}

function someHas(list: unknown, key: string): boolean {
  return Array.isArray(list) && list.some((item) => item?.[key] !== undefined);
}
