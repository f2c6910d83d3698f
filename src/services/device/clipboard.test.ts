import { requireNativeModule } from 'expo';
import { getStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

it('hands the text and its lifetime to the native module', async () => {
  const nativeModules = { ExpiringClipboard: { copy: jest.fn() } };
  requireNativeModule.mockImplementation((name) => nativeModules[name]);
  await clipboard.copy('0042', 60);
  expect(nativeModules.ExpiringClipboard.copy).toHaveBeenCalledWith('0042', 60);
});

it('pastes the text as it is', async () => {
  getStringAsync.mockResolvedValue(' 0042\n');
  expect(await clipboard.paste()).toBe(' 0042\n');
});
