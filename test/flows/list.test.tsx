import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { launchAndUnlock, openApp, phoneWithVault } from '../app';
import { makeEntry, pinEntry, roleField } from '../entries';
import { hold, tap, type } from '../user';

const pin = { ...pinEntry('Flat in Łódź', '0742'), updatedAt: '2020-01-01T00:00:00.000Z' };
const card = makeEntry({
  title: 'Everyday',
  category: 'card',
  fields: [roleField('cardNumber', '4242424242424242')],
});
const entries = [card, pin];

const listedTitles = () =>
  screen.queryAllByText(/^(Everyday|Flat in Łódź)$/).map((title) => title.props.children);

it('finds "Łódź" by "lodz"', async () => {
  await openApp({ entries });

  await type('Search entries', 'lodz');

  expect(listedTitles()).toEqual(['Flat in Łódź']);
});

it('says when nothing matches', async () => {
  await openApp({ entries });

  await type('Search entries', '0742');

  expect(screen.getByText('Nothing matches')).toBeVisible();
});

it('filters by category', async () => {
  await openApp({ entries });

  await tap('Card');

  expect(listedTitles()).toEqual(['Everyday']);
});

it('shows a card by its brand, and by none of its digits', async () => {
  await openApp({ entries });

  expect(screen.getByText('Card · Visa')).toBeVisible();
  expect(screen.queryByText(/4242/)).toBeNull();
});

it('has no counter on the paid plan', async () => {
  await openApp({ entries, isPro: true });

  expect(screen.queryByText('2 / 5')).toBeNull();
});

it.each([
  [/^Expires /, 3],
  [/^Expired /, -1],
])('marks a passport as "%s"', async (badge, months) => {
  const expiry = roleField('expiry', dayjs().add(months, 'month').format('YYYY-MM-DD'));

  await openApp({ entries: [makeEntry({ category: 'idDocument', fields: [expiry] })] });

  expect(screen.getByText(badge)).toBeVisible();
});

it('copies a secret from the long-press sheet', async () => {
  const phone = await openApp({ entries });
  await hold(/Flat in Łódź/);

  await tap('Copy PIN');

  expect(phone.clipboard.text()).toBe('0742');
});

describe('a starred entry', () => {
  async function starTheOlderEntry() {
    await openApp({ entries });
    await hold(/Flat in Łódź/);
    await tap('Add to favourites');
  }

  it('is what the Favourites chip shows', async () => {
    await starTheOlderEntry();

    await tap('Favourites');

    expect(listedTitles()).toEqual(['Flat in Łódź']);
  });

  it('keeps its place', async () => {
    await starTheOlderEntry();

    expect(listedTitles()).toEqual(['Everyday', 'Flat in Łódź']);
  });
});

it('reports a damaged entry beside the others', async () => {
  const phone = await phoneWithVault({ entries });
  await phone.database.run('UPDATE entries SET revision = 9 WHERE id = ?', [card.id]);

  await launchAndUnlock(phone);

  expect(screen.getByText(/^1 entry is damaged/)).toBeVisible();
  expect(listedTitles()).toEqual(['Flat in Łódź']);
});
