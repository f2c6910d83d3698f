import { makeEntry, makeField, manyEntries, pinEntry } from '../../test/entries';
import { openVault, PASSWORD, reopen, restart, titlesOf } from '../../test/stores';
import { unlockWithPassword } from '../actions/unlock';
import { VaultLockedError } from '../security/vaultKey';

/** Unlocks, and stops at the first screenful. */
async function startLoading(entries) {
  const app = await restart(await openVault({ entries }));
  const firstScreen = new Promise((resolve) =>
    app.vault.subscribe(({ status }) => status === 'loading' && resolve()),
  );
  await unlockWithPassword(app, PASSWORD);
  await firstScreen;
  return app;
}

describe('loading', () => {
  it('lists the newest entry first', async () => {
    const app = await openVault({
      entries: [
        makeEntry({ title: 'Old', updatedAt: '2025-01-01T00:00:00.000Z' }),
        makeEntry({ title: 'New', updatedAt: '2026-01-01T00:00:00.000Z' }),
      ],
    });

    expect(titlesOf(app)).toEqual(['New', 'Old']);
  });

  it('shows one screenful before the rest', async () => {
    const app = await startLoading(manyEntries(60));

    expect(titlesOf(app)).toHaveLength(14);
  });

  it('delivers every entry once, across pages', async () => {
    const app = await startLoading(manyEntries(450));

    await app.vault.whenLoaded();

    expect(new Set(titlesOf(app)).size).toBe(450);
  });

  it('does not list twice an entry that was starred before it had loaded', async () => {
    const oldest = makeEntry({ updatedAt: '2020-01-01T00:00:00.000Z' });
    const app = await startLoading([oldest, ...manyEntries(60)]);

    await app.vault.mark(oldest.id, (entry) => ({ ...entry, favorite: true }));

    expect(await app.vault.whenLoaded()).toHaveLength(61);
  });

  it('keeps the newest first when an old entry is starred before it has loaded', async () => {
    const oldest = makeEntry({ title: 'Oldest', updatedAt: '2020-01-01T00:00:00.000Z' });
    const app = await startLoading([oldest, ...manyEntries(160)]);

    await app.vault.mark(oldest.id, (entry) => ({ ...entry, favorite: true }));
    await app.vault.whenLoaded();

    expect(titlesOf(app).at(-1)).toBe('Oldest');
  });

  it('stops, and holds nothing, when the vault locks', async () => {
    const app = await startLoading(manyEntries(60));
    const loaded = app.vault.whenLoaded();

    app.session.lock('user');

    await expect(loaded).rejects.toThrow(VaultLockedError);
    expect(titlesOf(app)).toEqual([]);
  });
});

describe('a damaged entry', () => {
  const damaged = pinEntry('Damaged', '1111');

  async function openDamagedVault() {
    const app = await openVault({ entries: [damaged, pinEntry('Whole', '2222')] });
    await app.phone.database.run("UPDATE entries SET ciphertext = x'00' WHERE id = ?", [
      damaged.id,
    ]);
    return reopen(app);
  }

  it('does not keep the others shut', async () => {
    expect(titlesOf(await openDamagedVault())).toEqual(['Whole']);
  });

  it('is reported at each unlock, because it stays on disk', async () => {
    const app = await reopen(await openDamagedVault());

    expect(app.vault.getState().damagedIds).toEqual([damaged.id]);
  });
});

it('stores no title, category, label or value in the clear', async () => {
  const field = makeField({ label: 'MARKED-label', value: 'MARKED-value', hidden: false });
  const entry = makeEntry({ title: 'MARKED-title', category: 'idDocument', fields: [field] });

  const app = await openVault({ entries: [entry] });

  const stored = Buffer.from(app.phone.database.bytes()).toString('latin1');
  expect(stored).toContain(entry.id);
  expect(stored).not.toMatch(/MARKED|idDocument/);
});

describe('deleting', () => {
  const entry = pinEntry('Bike', '0042');

  it('leaves an empty tombstone with the next revision', async () => {
    const app = await openVault({ entries: [entry] });

    await app.vault.remove(entry.id);

    const stored = await app.vault.change((transaction) => transaction.read(entry.id));
    expect(stored.entry).toMatchObject({ deleted: true, title: '', fields: [], revision: 2 });
  });

  it('keeps the entry in the list when the write fails', async () => {
    const app = await openVault({ entries: [entry] });
    app.phone.faults.fillDisk();

    await expect(app.vault.remove(entry.id)).rejects.toThrow();

    expect(titlesOf(app)).toEqual(['Bike']);
  });
});
