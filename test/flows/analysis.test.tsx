import { screen, waitFor } from '@testing-library/react-native';

import { openApp, openLockedApp, stayAway, unlock } from '../app';
import { makeEntry, makeField, manyEntries, pinEntry, roleField } from '../entries';
import { codesEntry, passport } from '../findings';
import { openTab, tap, type } from '../user';

const STRONG = 'v7#Kq2!mZx9$Lp4&';
const OTHER_STRONG = 'Rt5%wB8@nYc3^Hd6';

function login(title, password, field = {}) {
  return makeEntry({ title, fields: [makeField({ kind: 'password', value: password, ...field })] });
}

async function openAnalysis(entries, { isPro = true } = {}) {
  const phone = await openApp({ entries, isPro });
  await openTab('Security');
  return phone;
}

async function changePassword(title, password) {
  await tap(new RegExp(`^${title}`));
  await tap('Edit');
  await type('Secret', password);
  await tap('Save');
}

async function dismiss(title) {
  await tap(`Options for ${title}`);
  await tap('Dismiss');
}

/** FlashList recycles its rows, so their order in the tree is not their order on screen. */
const rowIndexOf = (element) => element.props.index ?? rowIndexOf(element.parent);

function listedTitles() {
  return screen
    .queryAllByText(/^(Bank|Mail)$/)
    .sort((a, b) => rowIndexOf(a) - rowIndexOf(b))
    .map((text) => text.props.children);
}

it('acceptance check 10: equal passwords are under Reused until one is edited', async () => {
  await openAnalysis([login('Bank', STRONG), login('Mail', STRONG)]);
  expect(screen.getByRole('heading', { name: 'Reused' })).toBeVisible();
  expect(listedTitles().sort()).toEqual(['Bank', 'Mail']);

  await changePassword('Bank', OTHER_STRONG);
  await tap('Back');

  expect(screen.getByText('All clear')).toBeVisible();
  expect(listedTitles()).toEqual([]);
});

it('shows the free plan a count of weak passwords and no more', async () => {
  await openAnalysis([login('Bank', 'kwzq'), login('Mail', 'kwzq')], { isPro: false });

  expect(screen.getByText('2')).toBeVisible();
  expect(screen.queryAllByText(/Bank|Mail|Reused|Old/)).toEqual([]);
  expect(screen.queryAllByLabelText(/Bank|Mail|Reused|Old/)).toEqual([]);
});

it('lists the findings as soon as the plan is bought', async () => {
  await openAnalysis([login('Bank', 'kwzq')], { isPro: false });

  await tap('See plans');
  await tap('Subscribe');

  expect(listedTitles()).toEqual(['Bank']);
});

it('has nothing to check in a vault of plain text', async () => {
  await openAnalysis([makeEntry({ fields: [makeField()] })]);

  expect(screen.getByText('Nothing to check yet')).toBeVisible();
});

it('tells the free plan that its count leaves PINs out', async () => {
  await openAnalysis([pinEntry('Bank', '1234')], { isPro: false });

  expect(screen.getByText('0')).toBeVisible();
  expect(screen.getByText(/doesn’t check PINs/)).toBeVisible();
});

it('says why a password is weak without showing it', async () => {
  await openAnalysis([login('Bank', 'letmein')]);

  expect(screen.getByText('Too common')).toBeVisible();
  expect(screen.queryByText(/letmein/)).toBeNull();
});

it.each([
  ['By title', ['Bank', 'Mail']],
  ['Weakest first', ['Mail', 'Bank']],
])('sorts the findings: %s', async (order, titles) => {
  await openAnalysis([login('Bank', 'kwzqhtp'), login('Mail', 'kwzq')]);

  await tap('Sort');
  await tap(order, 'radio');

  expect(listedTitles()).toEqual(titles);
});

it('narrows the list to one problem', async () => {
  const longAgo = { valueChangedAt: '2020-01-01T00:00:00.000Z' };
  await openAnalysis([login('Bank', 'kwzq'), login('Mail', STRONG, longAgo)]);

  await tap('Old');

  expect(listedTitles()).toEqual(['Mail']);
});

it('draws only a screenful of a long list', async () => {
  await openAnalysis(Array.from({ length: 500 }, () => login('Bank', 'kwzq')));

  expect(await screen.findByText('500 passwords')).toBeVisible();
  expect(listedTitles().length).toBeLessThan(50);
});

it('shows no totals while part of the vault is still to be read', async () => {
  const phone = await openLockedApp({ entries: [...manyEntries(200), login('Bank', 'kwzq')] });
  let allowOneRead = phone.faults.hold('sql.all');
  await unlock();
  await waitFor(() => {
    if (screen.queryAllByText(/^Entry \d+$/).length > 0) return;
    allowOneRead();
    allowOneRead = phone.faults.hold('sql.all');
    throw new Error('The first page has not been read.');
  });

  await openTab('Security');

  expect(screen.getByRole('progressbar')).toBeVisible();
  expect(screen.queryByText(/Weak passwords|Nothing to check/)).toBeNull();
});

it('runs no analysis for a save while its tab is out of view', async () => {
  await openAnalysis([login('Bank', 'kwzq')]);
  await openTab('Vault');

  await changePassword('Bank', STRONG);

  expect(screen.getByText('1 password', { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('a PIN that a thief would try', () => {
  const entries = [
    makeEntry({ title: 'Bank', category: 'card', fields: [roleField('pin', '2708')] }),
    makeEntry({ fields: [roleField('birthDate', '1984-08-27')] }),
  ];

  async function showWhy() {
    await tap('Options for Bank');
    await tap('Show why');
  }

  it('is listed with what to do', async () => {
    await openAnalysis(entries);

    expect(screen.getByRole('heading', { name: 'PINs a thief would try' })).toBeVisible();
    expect(screen.getByText(/^Change the PIN with your bank/)).toBeVisible();
  });

  it('gives an onlooker neither its digits nor where they come from', async () => {
    await openAnalysis(entries);

    await tap('Options for Bank');

    expect(screen.getByText('Easy to guess')).toBeVisible();
    expect(screen.queryByText(/2708|birth/, { includeHiddenElements: true })).toBeNull();
  });

  it('gives its exact reason when asked', async () => {
    await openAnalysis(entries);

    await showWhy();

    expect(screen.getByText('It is made from a date of birth in this vault.')).toBeVisible();
  });

  it('hides that reason again on leaving the app', async () => {
    const phone = await openAnalysis(entries);
    await showWhy();

    await stayAway(phone, 5);

    expect(screen.getByRole('button', { name: 'Show why' })).toBeVisible();
  });

  it('leaves the list once it is changed in its entry', async () => {
    await openAnalysis(entries);

    await tap(/^Bank/);
    await tap('Edit');
    await type('PIN', '4821');
    await tap('Save');
    await tap('Back');

    expect(screen.getByText('All clear')).toBeVisible();
  });
});

it.each([
  ['Expired May 2, 2020', passport('Passport', '2020-05-02')],
  ['Expired May 2020', passport('Passport', '2020-05')],
  ['Expired 05/20', makeEntry({ category: 'card', fields: [roleField('expiry', '2020-05')] })],
  ['2 of 8 left', codesEntry('Mail', { remaining: 2, total: 8 })],
  ['All used', codesEntry('Mail', { remaining: 0, total: 8 })],
])('says %j of what is running out', async (words, entry) => {
  await openAnalysis([entry]);

  expect(screen.getByRole('heading', { name: 'To renew' })).toBeVisible();
  expect(screen.getByText(words)).toBeVisible();
});

it('does not show an expiry date that is hidden', async () => {
  await openAnalysis([passport('Passport', '2020-05-02', { hidden: true })]);

  expect(screen.getByText('Expired')).toBeVisible();
  expect(screen.queryByText(/2020/)).toBeNull();
});

describe('dismissing', () => {
  const entries = [pinEntry('Bank', '1234'), pinEntry('Mail', '0000')];

  it('takes a finding out of the list and the totals', async () => {
    await openAnalysis(entries);

    await dismiss('Bank');

    expect(listedTitles()).toEqual(['Mail']);
    expect(screen.getByText('1 PIN')).toBeVisible();
  });

  it('moves it under Dismissed', async () => {
    await openAnalysis(entries);
    await dismiss('Bank');

    await tap('Dismissed');

    expect(listedTitles()).toEqual(['Bank']);
  });

  it('can be undone from there', async () => {
    await openAnalysis(entries);
    await dismiss('Bank');
    await tap('Dismissed');

    await tap('Options for Bank');
    await tap('Show again');

    expect(listedTitles().sort()).toEqual(['Bank', 'Mail']);
  });

  it('does not make the vault all clear', async () => {
    await openAnalysis([pinEntry('Bank', '1234')]);

    await dismiss('Bank');

    expect(screen.getByText('Only what you have dismissed is left.')).toBeVisible();
  });

  it('says so when it cannot be stored, and keeps the finding', async () => {
    const phone = await openAnalysis(entries);
    phone.faults.fillDisk();

    await dismiss('Bank');
    await tap('Close');

    expect(screen.getByText(/^Couldn’t save/)).toBeVisible();
    expect(listedTitles().sort()).toEqual(['Bank', 'Mail']);
  });

  it('does not lower the count of the free plan', async () => {
    const phone = await openAnalysis([login('Bank', 'kwzq')]);
    await dismiss('Bank');

    phone.billing.lapse();
    await stayAway(phone, 5);

    expect(screen.getByText('Weak passwords')).toBeVisible();
    expect(screen.getByText('1')).toBeVisible();
  });
});
