import { VAULT_FILE } from '../../src/vault/storage/fileNames';
import { createPhone } from '../phone';

async function phoneWithNotes() {
  const phone = createPhone();
  const sql = await phone.services.databases.open(VAULT_FILE);
  await sql.exec("CREATE TABLE notes (body); INSERT INTO notes VALUES ('first')");
  return { phone, sql };
}

const notesOn = (phone) => phone.database.all('SELECT body FROM notes');

it('gives bytes back as a plain Uint8Array', async () => {
  const { phone, sql } = await phoneWithNotes();
  const bytes = phone.services.crypto.randomBytes(12);
  expect(await sql.all('SELECT ? AS bytes', [bytes])).toStrictEqual([{ bytes }]);
});

it('keeps its rows when it is closed and opened again', async () => {
  const { phone, sql } = await phoneWithNotes();
  await sql.close();
  const reopened = await phone.services.databases.open(VAULT_FILE);
  expect(await reopened.all('SELECT body FROM notes')).toEqual([{ body: 'first' }]);
});

it('keeps the PRAGMAs of the connection when its bytes are read', async () => {
  const { phone, sql } = await phoneWithNotes();
  await sql.exec('PRAGMA secure_delete = ON');
  phone.database.bytes();
  expect(await sql.all('PRAGMA secure_delete')).toEqual([{ secure_delete: 1 }]);
});

it('shows in its bytes what a careless delete left on a free page', async () => {
  const { phone, sql } = await phoneWithNotes();
  await sql.exec('PRAGMA secure_delete = OFF; DROP TABLE notes');
  expect(Buffer.from(phone.database.bytes()).includes('first')).toBe(true);
});

it('loses an open transaction when the app is killed', async () => {
  const { phone, sql } = await phoneWithNotes();
  await sql.exec('BEGIN; DELETE FROM notes');
  phone.kill();
  expect(await notesOn(phone)).toEqual([{ body: 'first' }]);
});

it('refuses a write from a run that was killed', async () => {
  const { phone, sql } = await phoneWithNotes();
  phone.kill();
  await expect(sql.run('DELETE FROM notes')).rejects.toThrow('killed');
});

it('counts COMMIT as a write', async () => {
  const { phone, sql } = await phoneWithNotes();
  phone.faults.failWrite(2);
  await sql.exec('BEGIN');
  await sql.run('DELETE FROM notes');
  await expect(sql.exec('COMMIT')).rejects.toThrow('full');
});

it('can roll back on a full disk', async () => {
  const { phone, sql } = await phoneWithNotes();
  await sql.exec('BEGIN; DELETE FROM notes');
  phone.faults.fillDisk();
  await sql.exec('ROLLBACK');
  expect(await notesOn(phone)).toEqual([{ body: 'first' }]);
});

it('refuses to remove the file while any connection is open', async () => {
  const { phone, sql } = await phoneWithNotes();
  await phone.services.databases.open(VAULT_FILE);
  await sql.close();
  await expect(phone.services.databases.remove(VAULT_FILE)).rejects.toThrow('open');
});
