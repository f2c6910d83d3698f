import { tour } from './tour';
import { pressDevControl } from '../browser/preview';

tour(
  'care',
  async ({ page, t, openDemo, openTab, press, tap, type, see, shot, turnOnBiometrics }) => {
    await openDemo();
    await openTab('tabs.settings');
    await turnOnBiometrics();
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
  },
);

tour('enrolment', async ({ page, openDemo, openTab, unlock, see, shot, turnOnBiometrics }) => {
  await openDemo();
  await openTab('tabs.settings');
  await turnOnBiometrics();
  await pressDevControl(page, 'Change the enrolment');
  await pressDevControl(page, 'Come back after 10 minutes');
  await see('biometrics.voided');
  await shot('changed');
  await unlock();
  await see('biometrics.againTitle');
  await shot('again');
});
