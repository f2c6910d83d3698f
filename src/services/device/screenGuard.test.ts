import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenGuard } from './screenGuard';

jest.mock('expo-screen-capture');

beforeEach(() => jest.clearAllMocks());

test('blocks screenshots and recordings', async () => {
  await screenGuard.protect();
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

test('blurs the app switcher on iOS only, since that call throws on Android', async () => {
  await screenGuard.protect();
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('protects a new window under a key that the library has not seen', async () => {
  await screenGuard.protect();
  await screenGuard.protect();
  const [[firstKey], [secondKey]] = preventScreenCaptureAsync.mock.calls;
  expect(secondKey).not.toBe(firstKey);
});
