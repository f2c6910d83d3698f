import { createHash } from 'node:crypto';

import { untilIdle } from './drivers';
import { OTHER_PASSWORD, type Scenario } from './scenarios';
import { unlockWithBiometrics, unlockWithPassword } from '../../src/actions/unlock';
import { contentOf } from '../../src/vault/model/content';
import { filesNamedBy, isFileField } from '../../src/vault/model/fileRef';
import { selectSealed } from '../../src/vault/storage/entryRows';
import { openEntry } from '../../src/vault/storage/sealedEntry';
import { NETWORKS } from '../devices';
import { storedFileIds } from '../files';
import { PASSWORD, restart, type Running } from '../stores';

/** Tries both passwords, and gives those that are right. */
export async function tryPasswords(app: Running) {
  const right = [];
  for (const password of [PASSWORD, OTHER_PASSWORD]) {
    if (await unlockWithPassword(app, password)) right.push(password);
  }
  return right;
}

/** Unlocks if need be, and tells what opens the vault and what the stores show of it. */
export async function stateOf(app) {
  // A sync would make up for what the fault left undone.
  if (app.line) app.line.carry = NETWORKS.offline;
  if (app.session.getState().phase === 'failed') await app.session.start();
  if (app.session.getState().phase === 'noVault') return 'no vault';

  const opensWithBiometrics = await unlockWithBiometrics(app);
  const passwords = await tryPasswords(app);
  expect(passwords).toHaveLength(1);
  await app.vault.whenLoaded();
  await untilIdle(app);
  const { entries } = app.vault.getState();
  const kept = await keptVersionsOf(app);
  return {
    passwords,
    opensWithBiometrics,
    entries: (await Promise.all(entries.map((entry) => contentWithFiles(app, entry)))).sort(),
    damagedIds: app.vault.getState().damagedIds,
    keptTitles: kept.map(({ title }) => title).sort(),
    strayFiles: await strayFilesOf(app, [...entries, ...kept]),
    isLinked: app.sync.getState().hasSpace,
  };
}

export async function stateAfterRestart(app) {
  return stateOf({ ...(await restart(app)), line: app.line });
}

/** The two states that a fault may leave: that before the action, and that after a clean run. */
export async function wholeStatesOf(scenario: Scenario) {
  const before = await stateAfterRestart((await scenario()).app);
  const { app, act } = await scenario();
  await act();
  await untilIdle(app);
  const after = await stateAfterRestart(app);
  expect(after).not.toEqual(before);
  return [before, after];
}

async function keptVersionsOf({ phone, session }: Running) {
  const rows = await selectSealed(phone.database, 'SELECT * FROM keptVersions');
  const versions = await Promise.all(rows.map((row) => openEntry(session.vault().key, row)));
  return versions.map(({ entry }) => entry);
}

/** A file's ID and key are random, so it is told by what it opens to. */
async function contentWithFiles({ files }: Running, entry) {
  async function opened(field) {
    if (!isFileField(field)) return field;
    const bytes = await files.open(field.file);
    const value = bytes ? createHash('sha256').update(bytes).digest('hex') : 'absent';
    return { ...field, value, file: undefined };
  }
  return contentOf({ ...entry, fields: await Promise.all(entry.fields.map(opened)) });
}

/** The files that are on disk although nothing names them. */
async function strayFilesOf({ editor, files, phone }: Running, versions) {
  await files.sweep();
  const named = filesNamedBy([...versions, ...(await editor.unsavedDrafts())]);
  return (await storedFileIds(phone)).filter((id) => !named.some((file) => file.id === id));
}
