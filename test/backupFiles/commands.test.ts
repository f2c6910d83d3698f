import { unzipSync } from 'fflate';
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { writeBackup } from '../../src/backup/backupFile';
import { sealPiece } from '../../src/vault/files/parts';
import { BACKUP_PASSWORD, backupOf } from '../backups';
import { exportedPhotos } from '../backupZips';
import { makeEntry, makeField } from '../entries';
import { zipOf } from '../importing';
import { withBitFlipped } from '../mutations';
import { nodeCrypto } from '../phone/crypto';

let photos;
let folder;
beforeAll(async () => {
  photos = await exportedPhotos({ crypto: nodeCrypto, sizes: [140_000, 0] });
});
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'backup-files-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

function put(name, bytes) {
  const path = join(folder, 'in', name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
  return path;
}

/** Each puts a backup's contents on disk as it takes them, and gives the arguments for Node. */
const COMMANDS = {
  'decrypt-backup'(contents) {
    for (const [name, bytes] of Object.entries(contents)) put(name, bytes);
    return ['scripts/decrypt-backup.mjs', join(folder, 'in/backup.json')];
  },
  'read-import'(contents) {
    return ['--import', 'tsx', 'dev/readImport.ts', put('backup.zip', zipOf(contents))];
  },
};

describe.each(Object.entries(COMMANDS))('%s --files', (_, prepare) => {
  function run(contents) {
    const args = [...prepare(contents), '--files', join(folder, 'out')];
    return spawnSync(process.execPath, args, { input: BACKUP_PASSWORD, encoding: 'utf8' });
  }

  it('writes each file under its ID, and prints the entries', () => {
    const { status, stdout } = run(unzipSync(photos.zip));

    expect([status, JSON.parse(stdout).entries]).toEqual([0, photos.app.vault.getState().entries]);
    for (const { file, content } of [photos.front, photos.back]) {
      expect(readFileSync(join(folder, 'out', file.id)).equals(content.bytes)).toBe(true);
    }
  });

  it.each([
    ['damaged', (path, sealed) => ({ [path]: withBitFlipped(sealed, sealed.length * 8 - 1) })],
    ['missing', () => ({})],
  ])('names a %s file, and writes the rest', (_, spoil) => {
    const { front, back, zip } = photos;
    const { [front.path]: sealed, ...rest } = unzipSync(zip);

    const result = run({ ...rest, ...spoil(front.path, sealed) });

    expect(result).toMatchObject({
      status: 1,
      stderr: `Damaged or missing file ${front.file.id}\n`,
    });
    expect(readdirSync(join(folder, 'out'))).toEqual([back.file.id]);
  });

  it('adds to a wrong password that the file may be damaged', async () => {
    const json = await writeBackup(nodeCrypto, backupOf([]), 'another password');

    expect(run({ 'backup.json': json }).stderr).toMatch(/^Wrong backup password\n.*may be damaged/);
  });

  it('writes nothing for an ID that leads out of the folder', async () => {
    const file = { ...photos.back.file, id: '../escaped-the-folder' };
    const entry = makeEntry({ fields: [makeField({ file })] });

    const { stderr } = run({
      'backup.json': await writeBackup(nodeCrypto, backupOf([entry]), BACKUP_PASSWORD),
      [`files/${file.id}`]: await sealPiece(nodeCrypto, file, 0, new Uint8Array(0)),
    });

    expect(stderr).toBe(`Malformed file in entry ${entry.id}\n`);
    expect(readdirSync(folder)).toEqual(['in', 'out']);
  });
});
