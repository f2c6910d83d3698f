import { mergeBackup } from '../../src/actions/importBackup';
import { tagEntries } from '../../src/actions/organise';
import { backupOf } from '../backups';
import { linkedPair, syncInTurn, whileOffline } from '../devices';
import { editInEditor, linesOf } from '../editing';
import { makeEntry, roleField } from '../entries';
import { openVault } from '../stores';

const bike = makeEntry({
  title: 'Bike',
  fields: [roleField('pin', '0742'), roleField('tags', 'Shed')],
});

const tag = (app, name) => tagEntries(app, [bike], { added: [name], removed: [] });
const untag = (app, name) => tagEntries(app, [bike], { added: [], removed: [name] });

/** Each device makes its change offline. Gives what both show once they have synced. */
async function afterSyncing(onPhone, onTablet) {
  const { phone, tablet } = await linkedPair([bike]);
  await whileOffline([phone, tablet], async () => {
    await onTablet(tablet);
    await onPhone(phone);
  });
  await syncInTurn(phone, tablet, phone);
  expect(linesOf(tablet)).toEqual(linesOf(phone));
  return linesOf(phone);
}

it('keeps a new PIN beside the tags that another device changed meanwhile', async () => {
  const lines = await afterSyncing(
    (phone) => tag(phone, 'Tom').then(() => untag(phone, 'Shed')),
    (tablet) => editInEditor(tablet, bike.id, { pin: '9911' }),
  );

  expect(lines).toEqual(['Bike: 9911, Tom']);
});

it.each([
  ['Tom', 'Shed\nTom'],
  ['Anna', 'Anna\nShed\nTom'],
])('makes no copy when one device adds Tom and the other %s', async (name, tags) => {
  const lines = await afterSyncing(
    (phone) => tag(phone, 'Tom'),
    (tablet) => tag(tablet, name),
  );

  expect(lines).toEqual([`Bike: 0742, ${tags}`]);
});

it('does not bring back an entry that another device deleted', async () => {
  const lines = await afterSyncing(
    (phone) => tag(phone, 'Tom'),
    (tablet) => tablet.vault.remove(bike.id),
  );

  expect(lines).toEqual([]);
});

it('makes no copy of an entry that was tagged after the backup that is merged', async () => {
  const app = await openVault({ entries: [bike] });
  await tag(app, 'Tom');

  await mergeBackup(app, backupOf([bike]));

  expect(linesOf(app)).toEqual(['Bike: 0742, Shed\nTom']);
});
