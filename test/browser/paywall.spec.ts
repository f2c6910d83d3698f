import { expect } from '@playwright/test';

import { openPreview, pressDevControl } from './preview';
import { expectInSight, testOnEveryScreen } from './screens';
import { YEARLY_PLAN } from '../../dev/fakeBilling';

testOnEveryScreen('the chosen plan stays in sight through a failed purchase', async (user) => {
  const { page, t, tap } = user;
  const chosenPlan = page.getByRole('radio', { name: YEARLY_PLAN.price, checked: true });
  const button = page.getByRole('button', { name: t('paywall.subscribe'), exact: true });
  await openPreview(page);
  await user.createVault();
  await user.openTab('tabs.settings');

  await tap('list.freePlan');
  await expectInSight(chosenPlan);
  await expectInSight(button);
  await expect(button).toContainText(t('paywall.year.name'));
  await expect(button).toContainText(YEARLY_PLAN.price);
  await expectInSight(page.getByText(t('paywall.year.terms', YEARLY_PLAN)));

  await pressDevControl(page, 'Store fails');
  await button.click();
  await expectInSight(page.getByText(t('plan.results.failed')));
  await expectInSight(chosenPlan);
});
