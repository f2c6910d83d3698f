import { inspect } from 'node:util';

import { bitwardenCsv, bitwardenJson, keePassXml } from '../../bench/app/importFiles';
import { fixture, read, refusalOf, zipOf } from '../../test/importing';
import { MAX_IMPORT_BYTES } from '../backup/backupFile';
import { contentOf } from '../vault/model/content';

const UNPACKED_SIZE_AT = 24;

/** Rewrites the size that the ZIP's directory gives for its first file. */
function claimingSize(size, zip) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02') + UNPACKED_SIZE_AT);
  return bytes;
}

describe('readImport', () => {
  it.each([
    ['Bitwarden', 'bitwarden.json'],
    ['1Password', 'onePassword.json'],
    ['Proton Pass', 'protonPass.json'],
    ['Enpass', 'enpass.json'],
    ['KeePass', 'keePass.xml'],
    ['CSV', 'lastPass.csv'],
    ['Evernote', 'evernote.enex'],
    ['Google Keep', 'googleKeep.json'],
    ['Keeper', 'keeper.json'],
    ['SafeInCloud', 'safeInCloud.xml'],
    ['Simplenote', 'simplenote.json'],
    ['Standard Notes', 'standardNotes.json'],
  ])('knows %s by its content', async (source, name) => {
    expect((await read(fixture(name))).source).toBe(source);
  });

  it.each([bitwardenCsv, keePassXml])('reads from %p what it reads from JSON', async (make) => {
    const contents = async (file) => (await read(file)).entries.map(contentOf).sort();
    expect(await contents(make(50))).toEqual(await contents(bitwardenJson(50)));
  });

  it.each([
    ['little-endian', Buffer.from('\uFEFFTitle\tPIN\n金庫🔑\t0071', 'utf16le')],
    ['big-endian', Buffer.from('\uFEFFTitle\tPIN\n金庫🔑\t0071', 'utf16le').swap16()],
    ['unmarked', Buffer.from('Title\tPIN\n金庫🔑\t0071', 'utf16le')],
  ])('reads %s UTF-16', async (_, file) => {
    expect((await read(file)).entries).toMatchObject([
      { title: '金庫🔑', fields: [{ value: '0071' }] },
    ]);
  });

  it('knows an export that was zipped under any name', async () => {
    const zip = zipOf({ 'bitwarden_export.json': fixture('bitwarden.json') });
    expect((await read(zip)).source).toBe('Bitwarden');
  });

  it('reports its progress', async () => {
    const onProgress = jest.fn();
    await read(bitwardenJson(3), { onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(3, 3);
  });

  it.each([
    ['nothing', 'emptyFile', ' \n'],
    ['Latin-1 text', 'notUtf8', Buffer.from('Title,PIN\nCafé,1', 'latin1')],
    ['UTF-32 text', 'notUtf8', Buffer.from('fffe000041000000', 'hex')],
    ['half a letter of UTF-16', 'notUtf8', Buffer.from('fffe410042', 'hex')],
    ['a KeePass 1 database', 'keePassUnsupported', Buffer.from('03d9a29a65fb4bb5', 'hex')],
    ['an OpenDocument workbook', 'workbook', zipOf({ 'content.xml': '<content/>' })],
    ['a ZIP with PGP inside', 'pgp', zipOf({ 'Proton Pass/data.pgp': 'x' })],
    ['a PGP message', 'pgp', '-----BEGIN PGP MESSAGE-----'],
    ['a backup', 'ownBackup', '{"format":"vault-backup","version":1}'],
    ['a backup with files', 'ownBackup', zipOf({ 'backup.json': '{}', 'files/a': 'x' })],
    ['a PDF', 'pdf', '%PDF-1.7\n1 0 obj'],
    ['rich text', 'rtf', '{\\rtf1\\ansi PIN 0042}'],
    ['a photo', 'picture', Buffer.from('ffd8ffe000104a464946', 'hex')],
    ['a Word file', 'wordFile', zipOf({ 'word/document.xml': '<document/>' })],
    ['control characters', 'unknownFile', 'ab\x01\x02'],
    ['other JSON', 'unknownFile', '[{"name":"Gym","password":"x"}]'],
    ['a web page', 'unknownFile', '<!DOCTYPE html><html></html>'],
    ['another ZIP', 'unknownFile', zipOf({ 'photo.jpg': 'x' })],
    ['half a JSON file', 'damaged', fixture('bitwarden.json').slice(0, 500)],
    ['half a ZIP', 'damaged', zipOf({ 'export.data': fixture('onePassword.json') }).slice(0, 500)],
  ])('refuses %s as %s', async (_, reason, file) => {
    expect(await refusalOf(file)).toBe(reason);
  });

  it("puts none of the file's text in an error", async () => {
    const error = await read('{"items": [marked-secret]}').catch((thrown) => thrown);
    expect(error.reason).toBe('damaged');
    expect(inspect(error)).not.toContain('marked');
  });
});

describe('the limits of a file', () => {
  const tooMuch = new Uint8Array(MAX_IMPORT_BYTES + 1);

  it('refuses a file over 64 MiB', async () => {
    expect(await refusalOf(tooMuch)).toBe('tooLarge');
  });

  it('refuses a ZIP whose directory lists over 64 MiB, before it unpacks any', async () => {
    const zip = claimingSize(tooMuch.length, zipOf({ 'export.data': '{}' }));
    expect(await refusalOf(zip)).toBe('tooLarge');
  });

  it.each([20, 5000])('refuses a ZIP that wrongly claims to hold %d bytes', async (size) => {
    const zip = zipOf({ 'codes.csv': `Title,PIN\n${'Gym,0042\n'.repeat(100)}` });
    expect(await refusalOf(claimingSize(size, zip))).toBe('damaged');
  });

  it('reads 50,000 items', async () => {
    expect((await read(`Title,PIN\n${'Gym,1\n'.repeat(50_000)}`)).entries.length).toBe(50_000);
  });

  it.each([
    ['CSV', `Title,PIN\n${'Gym,1\n'.repeat(50_001)}`],
    ['JSON', JSON.stringify({ encrypted: false, items: Array(50_001).fill({}) })],
    ['XML', `<KeePassFile>${'<Entry></Entry>'.repeat(50_001)}</KeePassFile>`],
  ])('refuses one item more in %s', async (_, file) => {
    expect(await refusalOf(file)).toBe('tooManyItems');
  });

  it("refuses a folder's name that would swell past the limit by repetition", async () => {
    const folders = [{ id: 'f', name: 'L'.repeat(1_000_000) }];
    const items = Array(100).fill({ type: 2, name: 'Gym', folderId: 'f' });
    const file = JSON.stringify({ encrypted: false, folders, items });
    expect(await refusalOf(file)).toBe('tooLarge');
  });

  it.each([
    ['empty objects', `{"items":[${'{},'.repeat(2_000_000)}`],
    ['open lists', `{"items":${'['.repeat(2_000_000)}`],
    ['numbers', `{"items":[${'0,'.repeat(4_000_001)}`],
  ])('refuses millions of %s before it parses them', async (_, file) => {
    expect(await refusalOf(file)).toBe('tooManyItems');
  });

  it('refuses values nested without end', async () => {
    const nested = '['.repeat(100_000) + ']'.repeat(100_000);
    expect(await refusalOf(`{"items":[{"type":3,"card":{"a":${nested}}}]}`)).toBe('damaged');
  });
});
