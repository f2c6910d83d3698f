import { screen } from '@testing-library/react-native';

import { openApp, openLockedApp, unlock } from '../app';
import { makeEntry, makeField, manyEntries, pinEntry } from '../entries';
import { openTab, tap, type } from '../user';

const STRONG = 'v7#Kq2!mZx9$Lp4&';
const OTHER_STRONG = 'Rt5%wB8@nYc3^Hd6';

function login(title, password, field = {}) {
  return makeEntry({ title, fields: [makeField({ kind: 'password', value: password, ...field })] });
}

async function openAnalysis(entries, { isPro = true } = {}) {
  await openApp({ entries, isPro });
  await openTab('Security');
}

async function changePassword(title, password) {
  await tap(new RegExp(title));
  await tap('Edit');
  await type('Secret', password);
  await tap('Save');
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

it('has nothing to check in a vault without password fields', async () => {
  await openAnalysis([pinEntry('Bank', '1234')]);

  expect(screen.getByText('No passwords to check')).toBeVisible();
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

  expect(await screen.findByLabelText('Weak: 500')).toBeVisible();
  expect(listedTitles().length).toBeLessThan(50);
});

it('shows no totals while part of the vault is still to be read', async () => {
  const phone = await openLockedApp({ entries: [...manyEntries(200), login('Bank', 'kwzq')] });
  const readFirstPage = phone.faults.hold('sql.all');
  await unlock();
  readFirstPage();
  phone.faults.hold('sql.all');
  await screen.findAllByText(/^Entry \d+$/);

  await openTab('Security');

  expect(screen.getByRole('progressbar')).toBeVisible();
  expect(screen.queryByText(/Weak passwords|No passwords/)).toBeNull();
});

it('runs no analysis for a save while its tab is out of view', async () => {
  await openAnalysis([login('Bank', 'kwzq')]);
  await openTab('Vault');

  await changePassword('Bank', STRONG);

  expect(screen.getByLabelText('Weak: 1', { includeHiddenElements: true })).toBeOnTheScreen();
});
