import type { Databases } from '../../services/storage';

export const VAULT_FILE = 'vault.db';
/** Where a repair builds the next vault file. */
export const REPAIRED_FILE = 'repaired.db';
const SET_ASIDE = 'damaged-';

/** Gives the closed vault file, and any journal of it, a name that no earlier one has. */
export async function setAside(databases: Databases): Promise<void> {
  const earlier = await namesStarting(SET_ASIDE, databases);
  let number = 1;
  while (earlier.some((name) => name.startsWith(`${SET_ASIDE}${number}-`))) number += 1;
  for (const name of await namesStarting(VAULT_FILE, databases)) {
    await databases.rename(name, `${SET_ASIDE}${number}-${name}`);
  }
}

export async function hasSetAside(databases: Databases): Promise<boolean> {
  return (await namesStarting(SET_ASIDE, databases)).length > 0;
}

export function eraseSetAside(databases: Databases): Promise<void> {
  return removeStarting(SET_ASIDE, databases);
}

/** A repair counts from when it has set the vault file aside. One that did not get so far is undone. */
export async function concludeRepair(databases: Databases): Promise<void> {
  const names = await databases.list();
  if (!names.includes(REPAIRED_FILE)) return;
  if (names.includes(VAULT_FILE)) await removeStarting(REPAIRED_FILE, databases);
  else await databases.rename(REPAIRED_FILE, VAULT_FILE);
}

async function removeStarting(prefix: string, databases: Databases): Promise<void> {
  for (const name of await namesStarting(prefix, databases)) await databases.remove(name);
}

async function namesStarting(prefix: string, databases: Databases): Promise<string[]> {
  return (await databases.list()).filter((name) => name.startsWith(prefix));
}
