import type { App } from './app';
import { checkPassword } from './checkPassword';
import { rescueCodeOf } from '../sync/codes';
import { requireVaultId } from '../sync/syncState';

/** False when the password is wrong. */
export async function showRescueCode(app: App, password: string): Promise<boolean> {
  const { database, key } = app.session.vault();
  if (!(await checkPassword(app, password))) return false;
  const vaultId = await database.read((sql) => requireVaultId(sql, key));
  app.sync.setRescueCode(rescueCodeOf(key, vaultId));
  return true;
}
