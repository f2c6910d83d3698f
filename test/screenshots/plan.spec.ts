import { tour } from './tour';
import { pressDevControl } from '../browser/preview';

tour('plan', async ({ page, openDemo, openTab, tap, see, shot }) => {
  await openDemo({ isPro: false });
  await shot('free-list');
  await openTab('tabs.analysis');
  await shot('free-analysis');

  await pressDevControl(page, 'Store never answers');
  await tap('analysis.seePlans');
  await shot('loading');
  await tap('common.close');

  await pressDevControl(page, 'Purchase is cancelled');
  await tap('analysis.seePlans');
  await shot('offers');
  await tap('paywall.subscribe');
  await see('plan.results.cancelled');
  await shot('cancelled');
  await pressDevControl(page, 'Store fails');
  await tap('paywall.subscribe');
  await shot('failed');

  await pressDevControl(page, 'Store succeeds');
  await tap('common.retry');
  await see('plan.results.succeeded');
  await openTab('tabs.settings');
  await tap('plan.pro');
  await shot('paid');
});

tour('about', async ({ page, openDemo, openSettingsPage, tap, see, shot }) => {
  await openDemo();
  await openSettingsPage('privacy.title');
  await shot('privacy');
  await tap('common.back');
  await tap('about.section');
  await shot('page');
  await tap('about.licences');
  await shot('licences');

  await pressDevControl(page, 'Test crash');
  await see('crash.title');
  await shot('crash');
});
