import { tour } from './tour';

tour('settings', async ({ openDemo, openTab, tap, shot }) => {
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
  await tap('language.title');
  await shot('language');
  await tap('common.close');
  await shot('middle');
  await tap('deleteVault.title');
  await shot('delete-vault');
});
