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

tour('enrolment', async ({ page, t, openDemo, openTab, unlock, press, see, shot }) => {
  await openDemo();
  await openTab('tabs.settings');
  await press(t('biometrics.title'), 'switch');
  await page.getByRole('switch', { name: t('biometrics.title'), checked: true }).waitFor();
  await pressDevControl(page, 'Change the enrolment');
  await pressDevControl(page, 'Come back after 10 minutes');
  await see('biometrics.voided');
  await shot('changed');
  await unlock();
  await see('biometrics.againTitle');
  await shot('again');
});
