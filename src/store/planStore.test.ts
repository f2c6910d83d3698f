import { YEARLY_PLAN } from '../../dev/fakeBilling';
import { openVault, reopen } from '../../test/stores';

const DAY = 24 * 60 * 60 * 1000;
const isPro = (app) => app.plan.getState().isPro;

it.each([
  ['succeed', 'succeeded', true],
  ['cancel', 'cancelled', false],
  ['fail', 'failed', false],
])('when the store says %s, a purchase has %s', async (outcome, result, grantsPlan) => {
  const app = await openVault();
  app.phone.billing.outcome = outcome;

  expect(await app.plan.buy(YEARLY_PLAN.productId)).toBe(result);
  expect(isPro(app)).toBe(grantsPlan);
});

it.each([
  [29, 'fail', true],
  [29, 'neverAnswer', true],
  [31, 'fail', false],
])('after %i days of a store that says %s, the plan holds: %s', async (days, outcome, holds) => {
  const app = await openVault({ isPro: true });
  app.phone.billing.outcome = outcome;
  app.phone.clock.advance(days * DAY);

  expect(isPro(await reopen(app))).toBe(holds);
});

it('ends the plan when the store says that it has lapsed', async () => {
  const app = await openVault({ isPro: true });
  app.phone.billing.lapse();

  await app.plan.refresh();

  expect(isPro(app)).toBe(false);
});

it('restores a plan that was bought on another device', async () => {
  const app = await openVault();
  app.phone.billing.subscribe();

  await app.plan.restore();

  expect(isPro(app)).toBe(true);
});

it('says so when there is nothing to restore', async () => {
  const app = await openVault();

  expect(await app.plan.restore()).toBe('nothingFound');
});

it('counts a store with no plans on offer as failed', async () => {
  const app = await openVault();
  app.phone.billing.getPlans = async () => [];

  expect(await app.plan.offers()).toBe('failed');
});

it.each(['buy', 'restore'])('fails to %s when the store never answers', async (action) => {
  const app = await openVault();
  app.phone.billing.outcome = 'neverAnswer';
  jest.useFakeTimers();

  const result = app.plan[action](YEARLY_PLAN.productId);
  await jest.runAllTimersAsync();
  jest.useRealTimers();

  expect(await result).toBe('failed');
});
