import { screen } from '@testing-library/react-native';

import { billing as releaseBilling } from '../../src/services/device/billing';
import { openApp, stayAway } from '../app';
import { manyEntries } from '../entries';
import { doubleTap, hold, openTab, settle, tap, wait } from '../user';

const HEADLINE = 'Your free vault is full.';

/** Taps + on a full free vault. `store` overrides parts of the fake store. */
async function openPaywall(store = {}, options = {}) {
  const phone = await openApp({ entries: manyEntries(5), ...options });
  Object.assign(phone.billing, store);
  await tap('Add entry');
  return phone;
}

it('acceptance check 3: + opens the paywall and no editor at five free entries', async () => {
  await openApp({ entries: manyEntries(5) });

  await tap('Add entry');

  expect(screen.getByText(HEADLINE)).toBeVisible();
  expect(screen.queryByText('New entry', { includeHiddenElements: true })).toBeNull();
});

it('goes on to the editor after a purchase', async () => {
  await openPaywall();

  await tap('Subscribe');

  expect(screen.getByText('What are you adding?')).toBeVisible();
});

it('goes on with a duplicate that the limit had stopped', async () => {
  const entries = manyEntries(5);
  await openApp({ entries });
  await hold(new RegExp(entries[0].title));
  await tap('Duplicate');

  await tap('Subscribe');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(`${entries[0].title} (copy)`);
});

it('says at what price the chosen plan renews', async () => {
  await openPaywall();

  await tap(/Monthly/, 'radio');

  expect(screen.getByText(/^Renews automatically at \$1\.99 a month/)).toBeVisible();
});

it('names the yearly plan and its price on the button at first', async () => {
  await openPaywall();

  expect(screen.getByRole('button', { name: 'Subscribe' })).toHaveTextContent(/Yearly · \$14\.99/);
});

it('has a screen reader say which plan the button buys', async () => {
  await openPaywall();

  await tap(/Monthly/, 'radio');

  expect(screen.getByRole('button', { name: 'Subscribe' })).toHaveAccessibilityValue({
    text: 'Monthly · $1.99 a month',
  });
});

it('buys the chosen plan once on a double tap', async () => {
  const phone = await openPaywall();
  const buy = jest.spyOn(phone.billing, 'buy');
  await tap(/Monthly/, 'radio');

  await doubleTap('Subscribe');

  expect(buy.mock.calls).toEqual([['pro.monthly']]);
});

it('stays open after a cancelled purchase', async () => {
  await openPaywall({ outcome: 'cancel' });

  await tap('Subscribe');

  expect(screen.getByText(/^Purchase cancelled/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

it('completes a failed purchase on Retry', async () => {
  const phone = await openPaywall();
  phone.billing.outcome = 'fail';
  await tap('Subscribe');
  phone.billing.outcome = 'succeed';

  await tap('Retry');

  expect(screen.getByText(/^Innerpocket Pro is active/)).toBeVisible();
});

it('shows the prices on Retry after the store never answered', async () => {
  const phone = await openPaywall({ outcome: 'neverAnswer' });
  await wait(15);
  phone.billing.outcome = 'succeed';

  await tap('Retry');

  expect(screen.getByText('$14.99 a year')).toBeVisible();
});

it('says that a release build has no store, and offers nothing to buy or retry', async () => {
  await openPaywall(releaseBilling);

  expect(screen.getByText(/^The store isn’t available/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Subscribe|Retry|Restore/ })).toBeNull();
});

it('does not promise sync in a build that has no server', async () => {
  await openPaywall({}, { api: null });

  expect(screen.getByText('Unlimited entries')).toBeVisible();
  expect(screen.queryByText('Sync across devices')).toBeNull();
});

it('closes while the store has not answered a purchase', async () => {
  const phone = await openPaywall();
  phone.billing.outcome = 'neverAnswer';
  await tap('Subscribe');

  await tap('Close');

  expect(screen.getByText('5 / 5')).toBeVisible();
});

it('closes no other screen when a purchase succeeds after the paywall has closed', async () => {
  const phone = await openPaywall();
  const answer = phone.faults.hold('billing.buy');
  await tap('Subscribe');
  await tap('Close');
  await tap(/Entry 3/);

  answer();
  await settle();

  expect(screen.getByRole('button', { name: 'Edit' })).toBeVisible();
});

it('stays unlocked through a purchase with auto-lock on "immediately"', async () => {
  await openPaywall({}, { settings: { autoLockSeconds: 0 } });

  await tap('Subscribe');

  expect(screen.getByText('What are you adding?')).toBeVisible();
});

it('locks immediately again once a purchase has gone unanswered for two minutes', async () => {
  const phone = await openPaywall({}, { settings: { autoLockSeconds: 0 } });
  phone.billing.outcome = 'neverAnswer';
  await tap('Subscribe');
  await wait(120);

  await stayAway(phone);

  expect(screen.getByText('Unlock your vault')).toBeVisible();
});

it('closes after restoring a plan that was bought elsewhere', async () => {
  const phone = await openPaywall();
  phone.billing.subscribe();

  await tap('Restore purchases');

  expect(screen.getByText('What are you adding?')).toBeVisible();
  expect(screen.queryByText('5 / 5')).toBeNull();
});

it('sells nothing to someone who already has the plan', async () => {
  await openApp({ isPro: true });
  await openTab('Settings');

  await tap('Innerpocket Pro');

  expect(screen.getByText('You have Pro.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

it('says in Settings when there is nothing to restore', async () => {
  await openApp();
  await openTab('Settings');

  await tap('Restore purchases');

  expect(screen.getByText('This store account has no active purchase.')).toBeVisible();
});
