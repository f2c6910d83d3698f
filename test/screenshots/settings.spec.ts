import { tour } from './tour';

tour('settings', async ({ language, t, openDemo, openTab, press, tap, shot }) => {
  await openDemo();
  await openTab('tabs.generator');
  await shot('generator');

  await openTab('tabs.settings');
  await shot('top');
  await tap('autoLock.title');
  await shot('auto-lock');
  await tap('common.close');
  await tap('changePassword.title');
  await shot('change-password');
  await tap('common.back');
  await tap('settings.backups');
  await shot('backups');
  await tap('common.back');
  await tap('deleteVault.title');
  await shot('delete-vault');
  await tap('common.cancel');
  await shot('end');

  await tap('settings.preferences');
  await shot('preferences');
  await tap('language.title');
  await shot('language');
  await press(language === 'ar' ? 'English' : 'العربية', 'radio');
  await shot('language-restart');
  await tap('common.cancel');
  await tap('theme.title');
  await press(t('theme.black'), 'radio');
  await tap('common.back');
  await openTab('tabs.generator');
  await shot('true-black');
});
