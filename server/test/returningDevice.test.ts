import { linkedPair, sortedTitles, syncedPhone, syncInTurn } from '../../test/devices';
import { manyEntries, pinEntry } from '../../test/entries';

const safe = pinEntry('Safe', '4821');

async function add({ vault, sync }, entries) {
  for (const entry of entries) await vault.change((transaction) => transaction.save(entry));
  await sync.whenIdle();
}

describe('a device that returns after its space expired', () => {
  it('refills it', async () => {
    const { server, phone } = await syncedPhone({ entries: [safe] });
    await server.expireSpaces();

    await syncInTurn(phone);

    expect(server.blobs().map((blob) => blob.id)).toContain(safe.id);
  });

  it('adds what only it holds, though another device has refilled it with more', async () => {
    const { server, phone, tablet } = await linkedPair();
    await add(phone, [safe]);
    await server.expireSpaces();
    await add(tablet, manyEntries(5));

    await syncInTurn(phone, tablet);

    expect(sortedTitles(tablet)).toContain('Safe');
  });
});
