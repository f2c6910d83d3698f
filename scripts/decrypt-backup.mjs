// Opens an Innerpocket backup with nothing but Node. See docs/backup-format.md.
import { Buffer } from 'node:buffer';
import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

const USAGE =
  'Usage: node decrypt-backup.mjs FILE [--files DIR], with the password on standard input';
const INVALID = 'Not a valid backup file';
const MAX_IMPORT_BYTES = 64 * 1024 * 1024;
const MAX_ITERATIONS = 10_000_000;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const PART_BYTES = 131_072;
const SEALED_PART_BYTES = NONCE_BYTES + PART_BYTES + TAG_BYTES;
const ID = /^[\w-]{21}$/;

function complain(message) {
  console.error(message);
  process.exitCode = 1;
}

function fail(message) {
  complain(message);
  process.exit();
}

function readArguments() {
  try {
    const options = { files: { type: 'string' } };
    const { positionals, values } = parseArgs({ options, allowPositionals: true });
    if (positionals.length !== 1) fail(USAGE);
    return { path: positionals[0], folder: values.files };
  } catch {
    fail(USAGE);
  }
}

function readFile(path) {
  if (/\.zip$/i.test(path)) fail('Unzip the backup first, and give the backup.json from inside it');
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
  if (salt.length !== 16 || nonce.length !== NONCE_BYTES || ciphertext.length < TAG_BYTES)
    fail(INVALID);
  return { iterations, salt, nonce, ciphertext };
}

/** Throws when the key is wrong or anything was altered. */
function unseal(key, nonce, ciphertext, associatedData = '') {
  const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_BYTES });
  decipher.setAAD(Buffer.from(associatedData)).setAuthTag(ciphertext.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(ciphertext.subarray(0, -TAG_BYTES)), decipher.final()]);
}

function decrypt({ iterations, salt, nonce, ciphertext }, password) {
  const key = pbkdf2Sync(password.normalize('NFC'), salt, iterations, 32, 'sha256');
  try {
    return unseal(key, nonce, ciphertext);
  } catch {
    complain('Wrong backup password');
    fail('If the password is right, the file may be damaged. Try another copy.');
  }
}

/** Null when the file is damaged or missing. */
function decryptFile({ id, key, bytes }, from) {
  try {
    const sealed = readFileSync(join(from, id));
    const count = Math.max(1, Math.ceil(bytes / PART_BYTES));
    const parts = [];
    for (let index = 0; index < count; index++) {
      const part = sealed.subarray(index * SEALED_PART_BYTES, (index + 1) * SEALED_PART_BYTES);
      const [nonce, ciphertext] = [part.subarray(0, NONCE_BYTES), part.subarray(NONCE_BYTES)];
      const place = `file|1|${id}|${index}|${count}`;
      parts.push(unseal(Buffer.from(key, 'base64'), nonce, ciphertext, place));
    }
    return Buffer.concat(parts);
  } catch {
    return null;
  }
}

/** The ID becomes a path, so it may hold no dot and no slash. */
function isWellFormed(file) {
  return typeof file?.id === 'string' && ID.test(file.id) && Number.isInteger(file.bytes);
}

/** Each file once, although several entries may name it. */
function filesIn(contents) {
  if (!Array.isArray(contents?.entries)) fail(INVALID);
  const byId = new Map();
  for (const entry of contents.entries) {
    if (!Array.isArray(entry?.fields) || !ID.test(entry.id)) fail(INVALID);
    for (const { file } of entry.fields.filter((field) => field?.file !== undefined)) {
      if (isWellFormed(file)) byId.set(file.id, file);
      else complain(`Malformed file in entry ${entry.id}`);
    }
  }
  return byId.values();
}

function writeFiles(files, from, to) {
  try {
    mkdirSync(to, { recursive: true, mode: 0o700 });
    for (const file of files) {
      const bytes = decryptFile(file, from);
      if (bytes) writeFileSync(join(to, file.id), bytes, { mode: 0o600 });
      else complain(`Damaged or missing file ${file.id}`);
    }
  } catch (error) {
    fail(`Cannot write to ${to} (${error.code})`);
  }
}

const { path, folder } = readArguments();
const backup = parse(decodeJson(readFile(path)));
if (process.stdin.isTTY) console.error('Type the backup password, then Enter and Ctrl+D.');
const password = (await text(process.stdin)).replace(/\r?\n$/, '');
const contents = decodeJson(decrypt(backup, password));
if (folder !== undefined) writeFiles(filesIn(contents), join(dirname(path), 'files'), folder);
console.log(JSON.stringify(contents, null, 2));
