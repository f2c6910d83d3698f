import { tour } from './tour';
import { openPreview, pressDevControl } from '../browser/preview';

tour(
  'care',
  async ({ page, t, openDemo, openTab, press, tap, type, see, shot, turnOnBiometrics }) => {
    await openDemo();
    await openTab('tabs.settings');
    await turnOnBiometrics();
    await tap('settings.preferences');
    await press(t('reminders.title'), 'switch');
    await shot('reminders');

    await pressDevControl(page, 'Skip ahead 31 days');
    await see('practice.title');
    await type('masterPassword.label', 'not the password');
    await tap('practice.check');
    await see('masterPassword.wrong');
    await shot('practice');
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

tour('analysis', async ({ openDemo, openTab, tap, see, shot }) => {
  await openDemo();
  await openTab('tabs.analysis');
  await see('analysis.needAttention');
  await shot('findings');
  await tap('analysis.problems.runningOut');
  await shot('running-out');
  await tap('common.sort');
  await shot('sort');
  await tap('common.close');

  await tap('analysis.problems.pins');
  await shot('pins');
  await tap('analysis.options', { title: 'Everyday card' });
  await shot('options');
  await tap('analysis.showWhy');
  await shot('why');
  await tap('analysis.dismiss');
  await tap('analysis.dismissed');
  await shot('dismissed');
});

tour(
  'first-card',
  async ({ page, createVault, startEntry, openTab, tap, type, see, shot, changeEntry }) => {
    await openPreview(page);
    await createVault();
    await startEntry('card');
    await type('editor.title', 'Harbour Bank');
    await type('roles.expiry', '08/49');
    await type('roles.pin', '1234');
    await tap('common.save');
    await see('reminders.offer');
    await shot('reminder-offer');

    await tap('common.back');
    await openTab('tabs.analysis');
    await shot('free-analysis');
    await tap('analysis.seePlans');
    await tap('paywall.subscribe');
    await tap('analysis.options', { title: 'Harbour Bank' });
    await tap('analysis.dismiss');
    await see('analysis.allDismissedTitle');
    await shot('all-dismissed');

    await tap('analysis.dismissed');
    await changeEntry('Harbour Bank', 'roles.pin', '4821');
    await see('analysis.clearTitle');
    await shot('all-clear');
  },
);
