import { mergeBackup } from '../../src/actions/importBackup';
import { exportedContents } from '../backups';
import { linkedPair, syncInTurn, whileOffline } from '../devices';
import { editInEditor, entryIn, linesOf, star, tick } from '../editing';
import { makeEntry, pinEntry, roleField } from '../entries';
import { openVault } from '../stores';

const safe = pinEntry('Safe', '4821');
const mail = makeEntry({
  fields: [roleField('recoveryCodes', 'aaaa-1111\nbbbb-2222\ncccc-3333')],
});

async function starThreeTimes(app) {
  for (const favorite of [true, false, true]) await star(app, safe.id, favorite);
}

async function twoVaultsWith(entry) {
  return [await openVault({ entries: [entry] }), await openVault({ entries: [entry] })];
}

describe('three stars do not beat a later edit', () => {
  it('that a backup brings', async () => {
    const [app, other] = await twoVaultsWith(safe);
    await starThreeTimes(app);
    await editInEditor(other, safe.id, { pin: '7777' });

    await mergeBackup(app, await exportedContents(other));

    expect(entryIn(app, safe.id)).toMatchObject({ favorite: true, fields: [{ value: '7777' }] });
  });

  it('that sync brings, when they sit on an edit of their own', async () => {
    const { phone, tablet } = await linkedPair([safe]);
    await whileOffline([phone, tablet], async () => {
      await editInEditor(phone, safe.id, { pin: '1111' });
      await starThreeTimes(phone);
      tablet.phone.clock.advance(1000);
      await editInEditor(tablet, safe.id, { pin: '7777' });
    });

    await syncInTurn(phone, tablet, phone);

    expect(linesOf(phone)).toEqual(['Safe (conflict): 1111', 'Safe: 7777']);
  });
});

it('takes the star and the tick of a backup that differs in nothing else', async () => {
  const [app, other] = await twoVaultsWith({ ...mail, favorite: false });
  await star(other, mail.id);
  await tick(other, mail.id, 'aaaa-1111');

  await mergeBackup(app, await exportedContents(other));

  expect(app.vault.getState().entries).toMatchObject([
    { favorite: true, fields: [{ usedCodes: ['aaaa-1111'] }] },
  ]);
});

it.each(['first', 'second'])(
  'holds an untick that arrives %s beside another tick',
  async (turn) => {
    const { phone, tablet } = await linkedPair([mail]);
    await tick(phone, mail.id, 'aaaa-1111');
    await syncInTurn(phone, tablet);
    const [unticking, ticking] = turn === 'first' ? [phone, tablet] : [tablet, phone];
    await whileOffline([phone, tablet], async () => {
      await tick(unticking, mail.id, 'aaaa-1111', false);
      await tick(ticking, mail.id, 'bbbb-2222');
    });

    await syncInTurn(phone, tablet, phone);

    expect(entryIn(phone, mail.id).fields[0].usedCodes).toEqual(['bbbb-2222']);
  },
);
