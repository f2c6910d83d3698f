import { changePassword } from '../../src/actions/changePassword';
import { mergeBackup } from '../../src/actions/importBackup';
import { applyFilter } from '../../src/vault/list/filters';
import { exportedContents } from '../backups';
import {
  linkedPair,
  linkTo,
  newDevice,
  reopenDevice,
  syncedPhone,
  syncInTurn,
  whileOffline,
} from '../devices';
import { editInEditor } from '../editing';
import { makeEntry, makeField, pinEntry } from '../entries';
import { save } from '../history';
import { search } from '../searching';
import { openVault, PASSWORD } from '../stores';

const safe = { ...pinEntry('Safe', '4821'), colour: 'red' };
const boat = makeEntry({
  title: 'Boat',
  category: 'vessel',
  fields: [makeField({ kind: 'position', value: 'berth 12', hidden: false })],
});

it('loses nothing when one device changes an unknown key and the other the title', async () => {
  const { phone, tablet } = await linkedPair([safe]);
  await whileOffline([phone, tablet], async () => {
    await save(phone, { ...safe, colour: 'teal' });
    await editInEditor(tablet, safe.id, { title: 'Strongbox' });
  });

  await syncInTurn(phone, tablet, phone);

  expect(phone.vault.getState().entries).toMatchObject([
    { title: 'Strongbox', colour: 'red' },
    { title: 'Safe (conflict)', colour: 'teal' },
  ]);
});

describe('an unknown category and field kind', () => {
  it('go through an import, an edit, a sync and an export as they came', async () => {
    const { phone, tablet } = await linkedPair();
    await mergeBackup(phone, await exportedContents(await openVault({ entries: [boat] })));
    await editInEditor(phone, boat.id, { title: 'Dinghy' });
    await syncInTurn(phone, tablet);

    const { entries } = await exportedContents(tablet);

    expect(entries).toMatchObject([{ title: 'Dinghy', category: 'vessel', fields: boat.fields }]);
  });

  it('are listed under Other', () => {
    expect(applyFilter([boat], [], { group: 'other', tag: null })).toEqual([boat]);
  });

  it('keep the value out of search', async () => {
    expect(await search([boat], 'berth')).toEqual([]);
  });
});

it("carries VaultMeta's unknown keys through a password change and a link", async () => {
  const { server, phone } = await syncedPhone();
  await phone.session.replaceMeta({ ...phone.session.meta(), hint: 'later' });
  const reopened = await reopenDevice(phone);
  await changePassword(reopened, PASSWORD, 'a new master password');

  const tablet = await linkTo(reopened, await newDevice(server), 'a new master password');

  expect(tablet.session.meta().hint).toBe('later');
});
