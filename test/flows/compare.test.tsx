import { screen } from '@testing-library/react-native';

import { openApp } from '../app';
import { linkedPair, whileOffline } from '../devices';
import { editInEditor } from '../editing';
import { makeEntry, roleField } from '../entries';
import { openAppOn } from '../sync/screens';
import { tap } from '../user';

const fields = [roleField('pin', '1111'), roleField('expiry', '2027-01')];
const card = makeEntry({ title: 'Visa', category: 'card', fields });

async function openWithConflict() {
  jest.useRealTimers();
  const { phone, tablet } = await linkedPair([card]);
  await whileOffline([tablet], () => editInEditor(tablet, card.id, { pin: '2222' }));
  await editInEditor(phone, card.id, { expiry: '08/31' });
  await phone.sync.whenIdle();
  await openAppOn(tablet);
}

it('shows the differing fields from the notice, with the PINs masked', async () => {
  await openWithConflict();

  await tap('Compare');

  expect(screen.getByRole('radio', { name: /08\/31/ })).toBeChecked();
  expect(screen.queryByText(/1111|2222/)).toBeNull();
});

it.each(['Visa', 'Visa (conflict)'])('combines from %s, and shows the one entry', async (title) => {
  await openWithConflict();
  await screen.findByText('Visa (conflict)');
  await tap(title);
  await tap('Compare');

  await tap('Combine');

  await tap('Show PIN');
  expect(screen.getByText(/2222/)).toBeVisible();
  expect(screen.getByText(/08\/31/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Compare' })).toBeNull();
});

it('offers the colours of a card by name', async () => {
  const copy = { ...card, id: makeEntry().id, title: 'Visa (conflict)', color: 'red' };
  await openApp({ entries: [card, copy] });
  await tap('Visa (conflict)');

  await tap('Compare');

  expect(screen.getByRole('radio', { name: 'Red' })).toBeChecked();
});

it('keeps both, without the suffix or the notice', async () => {
  await openWithConflict();
  await tap('Compare');

  await tap('Keep both');

  expect(screen.getAllByText('Visa')).toHaveLength(2);
  expect(screen.queryByText(/conflict/)).toBeNull();
});
