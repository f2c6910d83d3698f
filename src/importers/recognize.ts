import { bytesToHex } from '@noble/ciphers/utils.js';

import { decodeText } from './formats/text';
import { openArchive } from './formats/zip';
import { ImportError } from './importError';
import { isMarkdown, readTextFile } from './notes/textFiles';
import { recognizeCsv } from './recognizeCsv';
import { refuseDocument } from './recognizeDocument';
import { isJson, recognizeJson } from './recognizeJson';
import { isMarkup, recognizeXml } from './recognizeXml';
import { recognizeZip } from './recognizeZip';
import { isFilled, type Export, type Reading } from './sourceItem';
import { pause } from '../lib/slices';
import { readKdbx } from './kdbx/readKdbx';

const ZIP_SIGNATURE = '504b0304';
const KEEPASS_SIGNATURE = '03d9a29a';
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';

/** Finds the source by the file's content. */
export async function recognize(bytes: Uint8Array, reading: Reading): Promise<Export> {
  refuseDocument(bytes, reading.fileName);
  const signature = bytesToHex(bytes.subarray(0, 4));
  if (signature === ZIP_SIGNATURE) {
    const archive = await openArchive(bytes);
    return { ...(await recognizeZip(archive, reading)), archive };
  }
  if (signature === KEEPASS_SIGNATURE) return readKdbx(bytes, reading);
  if (signature === OLD_EXCEL_SIGNATURE) throw new ImportError('workbook');

  const text = decodeText(bytes);
  await pause();
  if (!isFilled(text)) throw new ImportError('emptyFile');
  if (/^\s*-----BEGIN PGP/.test(text)) throw new ImportError('pgp');

  const { fileName = '' } = reading;
  if (isMarkdown(fileName)) return readTextFile(text, fileName);
  if (isMarkup(text)) return recognizeXml(text, reading);
  if (isJson(text)) return recognizeJson(text, reading);
  return recognizeCsv(text) ?? readTextFile(text, fileName);
}
