import { createFakeBilling, YEARLY_PLAN } from './fakeBilling';
import { createClock } from './standIns/clock';

const { productId } = YEARLY_PLAN;

function storeThatWill(outcome) {
  const billing = createFakeBilling({ clock: createClock() });
  billing.outcome = outcome;
  return billing;
}

it('restores what was bought', async () => {
  const billing = storeThatWill('succeed');
  await billing.buy(productId);
  expect(await billing.restore()).toMatchObject({ isPro: true, productId });
});

it('has nothing to restore after a cancelled purchase', async () => {
  const billing = storeThatWill('cancel');
  await billing.buy(productId);
  expect(await billing.restore()).toBeNull();
});

it('rejects a purchase when the store fails', async () => {
  await expect(storeThatWill('fail').buy(productId)).rejects.toThrow('refused');
});

it('no longer grants a plan that has lapsed', async () => {
  const billing = storeThatWill('succeed');
  await billing.buy(productId);
  billing.lapse();
  expect(await billing.currentEntitlement()).toMatchObject({ isPro: false });
});
