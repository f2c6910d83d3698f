import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { MAX_IMPORT_BYTES, writeBackup } from '../src/backup/backupFile';
import { pinEntry } from '../test/entries';
import { nodeCrypto } from '../test/phone/crypto';

const PASSWORD = ' pão com café ';
const CONTENTS = {
  entries: [pinEntry('Łódź بطاقة 🔑', '0042')],
  exportedAt: '2027-01-07T12:00:00.000Z',
};

const folder = mkdtempSync(join(tmpdir(), 'decrypt-backup-'));
const path = join(folder, 'backup.json');
let exported;

beforeAll(async () => {
  exported = await writeBackup(nodeCrypto, CONTENTS, PASSWORD);
});
beforeEach(() => writeFileSync(path, exported));
afterAll(() => rmSync(folder, { recursive: true }));

function run(input, args = [path]) {
  const script = require.resolve('./decrypt-backup.mjs');
  return spawnSync(process.execPath, [script, ...args], { input, encoding: 'utf8' });
}

const failure = (message) => ({ status: 1, stdout: '', stderr: `${message}\n` });

it.each([
  ['as it is', PASSWORD],
  ['and a newline', `${PASSWORD}\n`],
  ['and CRLF', `${PASSWORD}\r\n`],
  ['with decomposed accents', PASSWORD.normalize('NFD')],
])('prints a real export, given its password %s', (_name, input) => {
  expect(JSON.parse(run(input).stdout)).toEqual(CONTENTS);
});

it('reads a file that an editor re-saved', () => {
  writeFileSync(path, `\ufeff${exported.replaceAll(',', ',\r\n  ')}\r\n`);
  expect(JSON.parse(run(PASSWORD).stdout)).toEqual(CONTENTS);
});

it('says that the password is wrong, or else the file damaged', () => {
  expect(run(PASSWORD.trim())).toMatchObject(
    failure(
      'Wrong backup password\nIf the password is right, the file may be damaged. Try another copy.',
    ),
  );
});

it.each([
  ['is cut off', (text) => text.slice(0, -20)],
  ['has another version', (text) => text.replace('"version":1', '"version":2')],
  ['has a bad salt', (text) => text.replace('"salt":"', '"salt":"!')],
  ['has no nonce', (text) => text.replace('"nonce"', '"other"')],
  ['is other JSON', () => 'null'],
])('refuses a file that %s', (_name, damage) => {
  writeFileSync(path, damage(exported));
  expect(run(PASSWORD)).toMatchObject(failure('Not a valid backup file'));
});

it('refuses too many iterations', () => {
  writeFileSync(path, exported.replace('600000', '10000001'));
  expect(run(PASSWORD)).toMatchObject(failure('The file asks for more than 10,000,000 iterations'));
});

it('refuses a file over 64 MiB', () => {
  truncateSync(path, MAX_IMPORT_BYTES + 1);
  expect(run(PASSWORD)).toMatchObject(failure('The file is larger than 64 MiB'));
});

it('names a file that is missing', () => {
  rmSync(path);
  expect(run(PASSWORD)).toMatchObject(failure(`Cannot read ${path} (ENOENT)`));
});

it('says to unzip a ZIP first', () => {
  expect(run(PASSWORD, ['innerpocket-2027-01-07.zip']).stderr).toMatch(/^Unzip the backup first/);
});

it('says how to call it when given no file', () => {
  expect(run('', [])).toMatchObject({ status: 1, stderr: expect.stringMatching(/^Usage: .*\n$/) });
});
