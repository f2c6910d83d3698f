import { eraseVault } from './eraseVault';
import { openVault, PASSWORD } from '../../test/stores';

it('keeps the vault when the password is wrong', async () => {
  const app = await openVault();

  expect(await eraseVault(app, 'wrong')).toBe(false);
  expect(app.session.getState().phase).toBe('unlocked');
});

it('clears the clipboard', async () => {
  const app = await openVault();
  await app.phone.clipboard.copy('4821', 60);

  await eraseVault(app, PASSWORD);

  expect(app.phone.clipboard.text()).toBe('');
});
