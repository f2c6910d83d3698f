import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import de from '../../src/i18n/locales/de.json';
import { openApp, unlock } from '../app';
import { makeEntry, manyEntries, pinEntry, roleField } from '../entries';
import { DAY, deleted } from '../history';
import { leaveSettings, openSetting, settle, tap, type, wait } from '../user';

const INSIDE = 'Search inside notes and hidden values';

const card = makeEntry({
  title: 'Everyday',
  category: 'card',
  fields: [roleField('cardNumber', '4000056655665556')],
});
const note = makeEntry({
  title: 'Summer house',
  category: 'note',
  fields: [roleField('note', 'The key is in the woodshed')],
});
const permitUntil = (date) =>
  makeEntry({ title: 'Permit', category: 'idDocument', fields: [roleField('expiry', date)] });

async function searchFor(query, label = 'Search entries') {
  await type(label, query);
  await settle();
}

afterEach(() => jest.restoreAllMocks());

describe('the last four digits', () => {
  async function turnThemOn() {
    await openSetting('Last four digits', 'switch');
    await leaveSettings();
  }

  it('show in the row once they are turned on', async () => {
    await openApp({ entries: [card] });

    await turnThemOn();

    expect(screen.getByText('Card · Visa •• 5556')).toBeVisible();
  });

  it('are found only once they are turned on', async () => {
    await openApp({ entries: [card] });
    await searchFor('5556');
    expect(screen.queryByText('Everyday')).toBeNull();

    await turnThemOn();

    expect(screen.getByText('Everyday')).toBeVisible();
  });
});

it('finds a date in the language that was just chosen', async () => {
  await openApp({ entries: [permitUntil('2099-10-04')] });
  await openSetting('Language');
  await tap('Deutsch', 'radio');
  await leaveSettings({ back: de.common.back, vaultTab: de.tabs.vault });

  await searchFor('4. Oktober 2099', de.list.search);

  expect(screen.getByText('Permit')).toBeVisible();
});

it('finds a document as expired once its last day is over', async () => {
  const phone = await openApp({ entries: [permitUntil(dayjs().format('YYYY-MM-DD'))] });
  await searchFor('expired');
  expect(screen.queryByText('Permit')).toBeNull();

  phone.clock.advance(DAY);
  await wait(60);

  expect(screen.getByRole('button', { name: /Permit/ })).toHaveTextContent(/Expired/);
});

describe('searching inside notes and hidden values', () => {
  async function searchInside(query, entries = [card, note]) {
    await openApp({ entries });
    await searchFor(query);
    await tap(INSIDE, 'checkbox');
  }

  it('is not offered before there is a query', async () => {
    await openApp({ entries: [note] });

    expect(screen.queryByRole('checkbox', { name: INSIDE })).toBeNull();
  });

  it('is off at first', async () => {
    await openApp({ entries: [note] });

    await searchFor('woodshed');

    expect(screen.getByText('Nothing matches')).toBeVisible();
    expect(screen.getByRole('checkbox', { name: INSIDE })).not.toBeChecked();
  });

  it('lists the entry, and not the matching text', async () => {
    await searchInside('woodshed');

    expect(screen.getByText('Summer house')).toBeVisible();
    expect(screen.queryByText(/woodshed|Everyday/)).toBeNull();
  });

  it('reaches the end of a vault that takes many slices', async () => {
    await openApp({ entries: [...manyEntries(30), note] });
    await searchFor('woodshed');
    let now = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (now += 10));

    await tap(INSIDE, 'checkbox');

    expect(await screen.findByText('Summer house')).toBeVisible();
  });

  it('stays on while the query is changed', async () => {
    await searchInside('woodshed');

    await searchFor('0566');

    expect(screen.getByText('Everyday')).toBeVisible();
  });

  it('goes off when the search is cleared', async () => {
    await searchInside('woodshed');

    await tap('Clear search');
    await searchFor('woodshed');

    expect(screen.queryByText('Summer house')).toBeNull();
  });

  it('goes off at lock', async () => {
    await searchInside('woodshed');

    await tap(/^Lock/);
    await unlock();
    await searchFor('woodshed');

    expect(screen.getByText('Nothing matches')).toBeVisible();
  });
});

describe('in Recently deleted', () => {
  async function searchDeleted(query) {
    await openApp({ entries: [card, pinEntry('Gym locker', '5590')].flatMap(deleted) });
    await openSetting('Recently deleted');
    await searchFor(query, 'Search deleted entries');
  }

  it('finds a card by its brand', async () => {
    await searchDeleted('visa');

    expect(screen.getByText('Everyday')).toBeVisible();
    expect(screen.queryByText('Gym locker')).toBeNull();
  });

  it('finds a hidden value only when asked to', async () => {
    await searchDeleted('5590');
    expect(screen.queryByText('Gym locker')).toBeNull();

    await tap(INSIDE, 'checkbox');

    expect(screen.getByText('Gym locker')).toBeVisible();
  });
});
