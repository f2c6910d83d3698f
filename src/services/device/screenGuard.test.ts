import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenGuard } from './screenGuard';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-screen-capture');

beforeEach(() => jest.clearAllMocks());

it('blocks screenshots and recordings', async () => {
  await screenGuard.protect();
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

it('blurs the app switcher on iOS only, since that call throws on Android', async () => {
  await screenGuard.protect();
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('protects a new window under a key that the library has not seen', async () => {
  await screenGuard.protect();
  await screenGuard.protect();
  const [[firstKey], [secondKey]] = preventScreenCaptureAsync.mock.calls;
  expect(secondKey).not.toBe(firstKey);
});

it('lets the screen sleep again after work that failed', async () => {
  await screenGuard.keepAwakeDuring(Promise.reject(new Error('Full'))).catch(() => {});
  await new Promise(setImmediate);

  expect(deactivateKeepAwake).toHaveBeenCalledWith(...activateKeepAwakeAsync.mock.lastCall);
});
