import { tour } from './tour';
import { openPreview } from '../browser/preview';

tour('onboarding', async ({ page, t, openTab, press, tap, type, see, shot }) => {
  await openPreview(page);
  await shot('welcome-1');
  await tap('welcome.next');
  await shot('welcome-2');
  await tap('welcome.next');
  await shot('welcome-3');

  await tap('welcome.create');
  await type('masterPassword.label', 'password');
  await tap('welcome.create');
  await shot('password-refused');
  await type('masterPassword.label', 'password123');
  await type('masterPassword.repeat', 'password123');
  await press(t('masterPassword.acknowledge'), 'checkbox');
  await tap('welcome.create');
  await shot('password-weak');
  await tap('masterPassword.chooseAnother');
  await type('masterPassword.label', 'walnut harbour lantern');
  await type('masterPassword.repeat', 'walnut harbour lantern');
  await shot('password');

  await tap('welcome.create');
  await see('biometrics.offer');
  await shot('biometrics');
  await tap('biometrics.turnOn');
  await shot('receipt');
  await tap('receipt.open');
  await shot('empty-vault');
  await openTab('tabs.analysis');
  await see('analysis.emptyTitle');
  await shot('no-passwords');
});
