import type { Phone } from './phone';
import { reopen } from './stores';
import { checkVaultFile } from '../src/actions/repair';
import { PAGE_BYTES } from '../src/vault/repair/sqliteRecords';

/** Pages count from 1. */
export function withPageZeroed(file: Uint8Array, number: number) {
  return file.slice().fill(0, (number - 1) * PAGE_BYTES, number * PAGE_BYTES);
}

/** Kills the app, and zeroes the first page of a table or an index. */
export async function zeroRootPage(phone: Phone, name: string) {
  phone.kill();
  const query = 'SELECT rootpage FROM sqlite_master WHERE name = ?';
  const [{ rootpage }] = await phone.database.all(query, [name]);
  phone.database.replaceWith(withPageZeroed(phone.database.bytes(), rootpage));
}

/** Restarts, unlocks and waits for the app's look at its file. */
export async function reopenAndCheck(app: { phone: Phone }) {
  const reopened = await reopen(app);
  await checkVaultFile(reopened);
  await reopened.vault.whenLoaded();
  return reopened;
}
