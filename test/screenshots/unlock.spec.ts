import { tour } from './tour';
import { pressDevControl } from '../browser/preview';

tour('unlock', async ({ page, openDemo, openTab, tap, type, see, shot, turnOnBiometrics }) => {
  await openDemo();
  await openTab('tabs.settings');
  await turnOnBiometrics();
  await tap('lock.title');
  await shot('ways-to-lock');
  await tap('lock.now');
  await shot('locked');

  await tap('unlock.forgot');
  await shot('forgot');
  await tap('forgot.erase');
  await shot('erase');
  await tap('common.cancel');
  await tap('common.back');

  for (let attempt = 0; attempt < 5; attempt++) {
    await type('masterPassword.label', 'not the password');
    await tap('unlock.submit');
    await see('masterPassword.wrong');
  }
  await shot('delay');

  await pressDevControl(page, 'Go to the background');
  await shot('cover');
});
