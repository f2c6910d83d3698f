import { edit, linkedPair, syncInTurn } from '../devices';
import { pinEntry } from '../entries';
import { titlesOf } from '../stores';

const safe = pinEntry('Safe', '1111');

async function deletedOnThePhone() {
  const { phone, tablet } = await linkedPair([safe]);
  await phone.vault.remove(safe.id);
  await syncInTurn(phone, tablet);
  return { phone, tablet };
}

async function deletionOn({ history }) {
  return (await history.read(safe.id)).deletion;
}

it('lets one device undo an edit that the other made', async () => {
  const { phone, tablet } = await linkedPair([safe]);
  await edit(phone, safe.id, { title: 'A slip' });
  await syncInTurn(tablet);
  const { earlier } = await tablet.history.read(safe.id);

  await tablet.history.restore(earlier[0]);
  await syncInTurn(tablet, phone);

  expect(titlesOf(phone)).toEqual(['Safe']);
});

it('lets one device bring back what the other deleted', async () => {
  const { phone, tablet } = await deletedOnThePhone();

  await tablet.history.restore(await deletionOn(tablet));
  await syncInTurn(tablet, phone);

  expect(titlesOf(phone)).toEqual(['Safe']);
});

it('erases a deleted entry from one device only', async () => {
  const { phone, tablet } = await deletedOnThePhone();

  await phone.history.eraseDeleted([await deletionOn(phone)]);
  await syncInTurn(phone, tablet);

  expect((await deletionOn(tablet)).entry.title).toBe('Safe');
});
