import { exportedContents, restoreOn } from '../backups';
import { linkedPair, linkTo, NETWORKS, newDevice, syncInTurn } from '../devices';
import { editInEditor, linesOf } from '../editing';
import { pinEntry } from '../entries';

const [safe, bike, shed] = [
  pinEntry('Safe', '1111'),
  pinEntry('Bike', '2222'),
  pinEntry('Shed', '3333'),
];

const BACKUPS = {
  'this release': (contents) => contents,
  'the first release': ({ edits, ...contents }) => contents,
};

describe.each(Object.entries(BACKUPS))('a phone restored from a backup of %s', (_, asWritten) => {
  async function restoredFrom(contents, server) {
    return restoreOn(await newDevice(server), asWritten(contents));
  }

  it('catches up with the surviving device, and brings nothing old back', async () => {
    const { server, phone, tablet } = await linkedPair([safe, bike, shed]);
    const restored = await restoredFrom(await exportedContents(phone), server);
    await editInEditor(tablet, safe.id, { pin: '9999' });
    await tablet.vault.remove(bike.id);

    await linkTo(tablet, restored);
    await syncInTurn(tablet);

    expect(linesOf(restored)).toEqual(['Safe: 9999', 'Shed: 3333']);
    expect(linesOf(tablet)).toEqual(linesOf(restored));
  });

  it('uploads nothing that the surviving device has', async () => {
    const { server, phone, tablet } = await linkedPair([safe, bike]);
    const restored = await restoredFrom(await exportedContents(phone), server);
    const blobs = server.blobs();

    await linkTo(tablet, restored);

    expect(server.blobs()).toEqual(blobs);
  });

  it('brings a value that the lost phone never synced', async () => {
    const { server, phone, tablet } = await linkedPair([safe]);
    phone.line.carry = NETWORKS.offline;
    await editInEditor(phone, safe.id, { pin: '5555' });

    await linkTo(tablet, await restoredFrom(await exportedContents(phone), server));
    await syncInTurn(tablet);

    expect(linesOf(tablet)).toContain('Safe: 5555');
  });

  it('keeps its newer value beside a higher revision', async () => {
    const { server, phone, tablet } = await linkedPair([safe]);
    phone.line.carry = NETWORKS.offline;
    for (const pin of ['7777', '8888']) await editInEditor(tablet, safe.id, { pin });
    phone.phone.clock.advance(1000);
    await editInEditor(phone, safe.id, { pin: '5555' });

    await linkTo(tablet, await restoredFrom(await exportedContents(phone), server));
    await syncInTurn(tablet);

    expect(linesOf(tablet)).toEqual(['Safe (conflict): 5555', 'Safe: 8888']);
  });

  it('keeps its newer value beside a later change of title', async () => {
    const { server, phone, tablet } = await linkedPair([safe]);
    phone.line.carry = NETWORKS.offline;
    await editInEditor(phone, safe.id, { pin: '5555' });
    for (const title of ['Box', 'Strongbox']) await editInEditor(tablet, safe.id, { title });

    await linkTo(tablet, await restoredFrom(await exportedContents(phone), server));
    await syncInTurn(tablet);

    expect(linesOf(tablet)).toEqual(['Safe (conflict): 5555', 'Strongbox: 1111']);
  });

  it('keeps an edit that was made after restoring', async () => {
    const { server, phone, tablet } = await linkedPair([safe]);
    const restored = await restoredFrom(await exportedContents(phone), server);
    await editInEditor(restored, safe.id, { pin: '5555' });
    for (const pin of ['7777', '8888']) await editInEditor(tablet, safe.id, { pin });

    await linkTo(tablet, restored);

    expect(linesOf(restored)).toEqual(['Safe (conflict): 5555', 'Safe: 8888']);
  });
});
