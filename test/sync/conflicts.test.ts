import { withCodeUsed } from '../../src/vault/values/recoveryCodes';
import {
  duringNext,
  edit,
  linkedPair,
  NETWORKS,
  reopenDevice,
  sortedTitles,
  syncInTurn,
  whileOffline,
} from '../devices';
import { makeEntry, pinEntry, roleField } from '../entries';

const safe = pinEntry('Safe', '4821');
const entriesOf = (device) => device.vault.getState().entries;

/** Each device makes its changes offline. The phone then syncs first, so the tablet merges. */
async function afterDiverging(phoneChanges, tabletChanges, entry = safe) {
  const { phone, tablet } = await linkedPair([entry]);
  const apply = (device, change) =>
    change === 'delete' ? device.vault.remove(entry.id) : edit(device, entry.id, change);
  await whileOffline([phone, tablet], async () => {
    for (const change of phoneChanges) await apply(phone, change);
    for (const change of tabletChanges) await apply(tablet, change);
  });
  await syncInTurn(phone, tablet, phone);
  return { phone, tablet };
}

describe('two edits', () => {
  it('keeps the higher revision, and the other as a copy', async () => {
    const { phone } = await afterDiverging(
      [{ title: 'Once' }, { title: 'Twice' }],
      [{ title: 'Other' }],
    );

    expect(sortedTitles(phone)).toEqual(['Other (conflict)', 'Twice']);
  });

  it('keeps the later of two equal revisions', async () => {
    const later = { title: 'Later', updatedAt: '2099-01-01T00:00:00.000Z' };
    const { phone } = await afterDiverging([{ title: 'Earlier' }], [later]);

    expect(sortedTitles(phone)).toEqual(['Earlier (conflict)', 'Later']);
  });

  it('makes no copy when both say the same', async () => {
    const { phone } = await afterDiverging([{ title: 'Same' }], [{ title: 'Same' }]);

    expect(sortedTitles(phone)).toEqual(['Same']);
  });

  it('tells both devices of the copy, also after a restart', async () => {
    const { phone, tablet } = await afterDiverging([{ title: 'One' }], [{ title: 'Other' }]);

    expect(phone.sync.getState().copyIds).toHaveLength(1);
    expect((await reopenDevice(tablet)).sync.getState().copyIds).toHaveLength(1);
  });
});

it('keeps an edit as a copy when a deletion wins', async () => {
  const { phone } = await afterDiverging([{ title: 'Old' }, 'delete'], [{ title: 'Edited' }]);

  expect(sortedTitles(phone)).toEqual(['Edited (conflict)']);
});

describe('a star beside an edit gives the edit with the star, and no copy', () => {
  const oneStar = [{ favorite: true }];
  const threeStars = [{ favorite: true }, { favorite: false }, { favorite: true }];
  const twoEdits = [{ title: 'Draft' }, { title: 'Edited' }];

  it.each([
    ['the edit is higher and arrives first', twoEdits, oneStar],
    ['the edit is higher and arrives second', oneStar, twoEdits],
    ['the star is higher and arrives first', threeStars, twoEdits],
    ['the star is higher and arrives second', twoEdits, threeStars],
  ])('when %s', async (_, phoneChanges, tabletChanges) => {
    const { phone } = await afterDiverging(phoneChanges, tabletChanges, {
      ...safe,
      favorite: false,
    });

    expect(entriesOf(phone)).toMatchObject([{ title: 'Edited', favorite: true }]);
  });
});

it('takes a star away beside an edit', async () => {
  const starred = { ...safe, favorite: true };
  const { phone } = await afterDiverging([{ favorite: false }], [{ title: 'Edited' }], starred);

  expect(entriesOf(phone)).toMatchObject([{ title: 'Edited', favorite: false }]);
});

it('lets a deletion stand beside a star', async () => {
  const { phone } = await afterDiverging(['delete'], [{ favorite: false }, { favorite: true }]);

  expect(entriesOf(phone)).toEqual([]);
});

it('keeps the codes that were ticked on either device', async () => {
  const codes = roleField('recoveryCodes', 'aaaa-1111\nbbbb-2222\ncccc-3333');
  const tick = (code) => [{ fields: [withCodeUsed(codes, code, true)] }];

  const { phone } = await afterDiverging(
    tick('aaaa-1111'),
    tick('bbbb-2222'),
    makeEntry({ fields: [codes] }),
  );

  expect(entriesOf(phone)).toMatchObject([{ fields: [{ usedCodes: ['aaaa-1111', 'bbbb-2222'] }] }]);
});

describe('a push whose reply was lost', () => {
  async function afterLostReply() {
    const { phone, tablet } = await linkedPair([safe]);
    phone.line.carry = NETWORKS.losesPushReplies;
    await edit(phone, safe.id, { title: 'First' });
    phone.line.carry = NETWORKS.online;
    return { phone, tablet };
  }

  it('makes no copy when the entry is edited again', async () => {
    const { phone, tablet } = await afterLostReply();

    await edit(phone, safe.id, { title: 'Second' });
    await syncInTurn(tablet);

    expect(sortedTitles(tablet)).toEqual(['Second']);
  });

  it('lets its edit be taken back after another device starred it', async () => {
    const { phone, tablet } = await afterLostReply();
    await edit(tablet, safe.id, { favorite: true });

    await edit(phone, safe.id, { title: 'Safe' });

    expect(entriesOf(phone)).toMatchObject([{ title: 'Safe', favorite: true }]);
  });
});

describe('while a push is in flight', () => {
  it('an edit on the same device goes out after it, with no copy', async () => {
    const { phone, tablet } = await linkedPair([safe]);
    duringNext('PUT', phone, () =>
      phone.vault.mark(safe.id, (entry) => ({ ...entry, title: 'Second' })),
    );

    await edit(phone, safe.id, { title: 'First' });
    await phone.sync.whenIdle();
    await syncInTurn(tablet);

    expect(sortedTitles(tablet)).toEqual(['Second']);
  });

  it('an edit from another device is merged in the same run, and not overwritten', async () => {
    const { phone, tablet } = await linkedPair([safe]);
    duringNext('PUT', phone, () => edit(tablet, safe.id, { title: 'Tablet' }));

    await edit(phone, safe.id, { title: 'Phone' });
    await syncInTurn(tablet);

    expect(sortedTitles(tablet)).toEqual(['Phone (conflict)', 'Tablet']);
  });
});

it('keeps both edits when a phone that was put back in time reuses a count', async () => {
  const { phone } = await linkedPair([safe]);
  const earlierDatabase = phone.phone.database.bytes();
  await edit(phone, safe.id, { title: 'Forgotten' });
  phone.phone.database.replaceWith(earlierDatabase);
  phone.line.carry = NETWORKS.offline;
  const restored = await reopenDevice(phone);

  await whileOffline([restored], () => edit(restored, safe.id, { title: 'New' }));
  await syncInTurn(restored);

  expect(sortedTitles(restored)).toEqual(['Forgotten', 'New (conflict)']);
});
