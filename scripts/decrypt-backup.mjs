// Opens an Innerpocket backup with nothing but Node. See docs/backup-format.md.
import { Buffer } from 'node:buffer';
import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { text } from 'node:stream/consumers';

const USAGE = 'Usage: node decrypt-backup.mjs FILE, with the password on standard input';
const INVALID = 'Not a valid backup file';
const MAX_IMPORT_BYTES = 64 * 1024 * 1024;
const MAX_ITERATIONS = 10_000_000;
const TAG_BYTES = 16;

function fail(message) {
  console.error(message);
  process.exit(1);
}

function readFile(path) {
  try {
    if (statSync(path).size > MAX_IMPORT_BYTES) fail('The file is larger than 64 MiB');
    return readFileSync(path);
  } catch (error) {
    fail(`Cannot read ${path} (${error.code})`);
  }
}

function decodeJson(bytes) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    fail(INVALID);
  }
}

function decodeBase64(value) {
  const bytes = Buffer.from(typeof value === 'string' ? value : '', 'base64');
  // Node skips what is not base64, which would make a damaged file look like a wrong password.
  if (bytes.toString('base64') !== value) fail(INVALID);
  return bytes;
}

function parse(file) {
  if (file?.format !== 'vault-backup' || file.version !== 1) fail(INVALID);
  const { kdf, iterations } = file;
  if (kdf !== 'PBKDF2-SHA256' || !Number.isInteger(iterations) || iterations < 1) fail(INVALID);
  if (iterations > MAX_ITERATIONS) fail('The file asks for more than 10,000,000 iterations');

  const [salt, nonce, ciphertext] = [file.salt, file.nonce, file.ciphertext].map(decodeBase64);
  if (salt.length !== 16 || nonce.length !== 12 || ciphertext.length < TAG_BYTES) fail(INVALID);
  return { iterations, salt, nonce, ciphertext };
}

function decrypt({ iterations, salt, nonce, ciphertext }, password) {
  const key = pbkdf2Sync(password.normalize('NFC'), salt, iterations, 32, 'sha256');
  const decipher = createDecipheriv('aes-256-gcm', key, nonce);
  decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));
  try {
    return Buffer.concat([decipher.update(ciphertext.subarray(0, -TAG_BYTES)), decipher.final()]);
  } catch {
    fail('Wrong backup password');
  }
}

if (process.argv.length !== 3) fail(USAGE);
const backup = parse(decodeJson(readFile(process.argv[2])));
if (process.stdin.isTTY) console.error('Type the backup password, then Enter and Ctrl+D.');
const password = (await text(process.stdin)).replace(/\r?\n$/, '');
console.log(JSON.stringify(decodeJson(decrypt(backup, password)), null, 2));
