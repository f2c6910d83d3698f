import { ImportError, type ImportErrorReason } from './importError';

const START_LENGTH = 32;

/** By a file's first bytes, each read as one character. */
const DOCUMENTS: [RegExp, ImportErrorReason][] = [
  [/^\s*%PDF-/, 'pdf'],
  [/^\{\\rtf/, 'rtf'],
  [/^(?:\xff\xd8\xff|\x89PNG|GIF8[79]a|II\*\0|MM\0\*)/, 'picture'],
  [/^(?:RIFF[^]{4}WEBP|[^]{4}ftyp(?:hei|mif|avif))/, 'picture'],
  // A web page that a browser has saved as one file.
  [/^(?:From: <Saved by|MIME-Version:)/, 'unknownFile'],
];

/** Names the files that people keep secrets in, but whose text cannot be read here. */
export function refuseDocument(bytes: Uint8Array, fileName = ''): void {
  const start = String.fromCharCode(...bytes.subarray(0, START_LENGTH));
  const [, reason] = DOCUMENTS.find(([pattern]) => pattern.test(start)) ?? [];
  if (reason) throw new ImportError(reason);
  // An old Word file starts just as an old Excel file does.
  if (/\.doc$/i.test(fileName)) throw new ImportError('wordFile');
}
