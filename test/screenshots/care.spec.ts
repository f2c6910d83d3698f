import { tour } from './tour';
import { pressDevControl } from '../browser/preview';

tour('care', async ({ page, t, openDemo, openTab, press, tap, type, see, shot }) => {
  await openDemo();
  await openTab('tabs.settings');
  await press(t('biometrics.title'), 'switch');
  await press(t('reminders.title'), 'switch');
  await shot('reminders');

  await pressDevControl(page, 'Skip ahead 31 days');
  await see('practice.title');
  await type('masterPassword.label', 'not the password');
  await tap('practice.check');
  await see('masterPassword.wrong');
  await shot('practice');
  await tap('unlock.forgot');
  await shot('forgotten');
});
