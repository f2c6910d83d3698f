import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openApp } from '../app';
import { bytesOf } from '../importing';
import { tap, type } from '../user';

const keyFile = bytesOf('any file at all');
const database = readFileSync(join(__dirname, '../../src/importers/fixtures/withKeyFile.kdbx'));

async function pickAndTypePassword() {
  const phone = await openApp();
  await tap('Import from another app');
  phone.files.queuePick('Passwords.kdbx', database);
  await tap('Choose file');
  await type('File password', 'Łódź lantern');
  return phone;
}

it('opens a KeePass database with its password and key file', async () => {
  const phone = await pickAndTypePassword();
  phone.files.queuePick('key.keyx', keyFile);

  await tap('Add a key file');
  await tap('Open file');

  expect(screen.getByRole('button', { name: 'Import 2 entries' })).toBeVisible();
});

it('mentions the key file when the password alone does not open it', async () => {
  await pickAndTypePassword();

  await tap('Open file');

  expect(screen.getByRole('alert')).toHaveTextContent(/key file/);
});
