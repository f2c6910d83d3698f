import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenGuard } from './screenGuard';
import { leftToRightGuard } from '../../../modules/left-to-right-guard';

const isIos = Platform.OS === 'ios';
const mockAwakeFor = new Set();
/** The app's window on a right-to-left phone, as the libraries leave it. */
let window;

jest.mock('../../../modules/left-to-right-guard');
jest.mock('expo-screen-capture');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockAwakeFor.add(tag),
  deactivateKeepAwake: async (tag) => mockAwakeFor.delete(tag),
}));

const seenKeys = new Set();
preventScreenCaptureAsync.mockImplementation(async (key) => {
  if (seenKeys.has(key)) return;
  if (!window.isOnScreen) throw new Error('The app has no key window yet');
  seenKeys.add(key);
  Object.assign(window, { isSecure: true, isShifted: isIos });
});
enableAppSwitcherProtectionAsync.mockImplementation(async () => {
  if (!isIos) throw new Error('Not available on Android');
  window.isBlurredInSwitcher = true;
});
leftToRightGuard.mockReturnValue(isIos && { apply: async () => (window.isShifted = false) });

function openWindow({ isOnScreen = true } = {}) {
  window = { isOnScreen, isSecure: false, isShifted: false, isBlurredInSwitcher: false };
}

const settle = () => new Promise(setImmediate);

beforeEach(() => mockAwakeFor.clear());

it('secures the window, and only then puts it back in its place', async () => {
  openWindow();
  await screenGuard.protect();
  expect(window).toMatchObject({ isSecure: true, isShifted: false });
});

it('blurs the app switcher on iOS, where securing the window does not', async () => {
  openWindow();
  await screenGuard.protect();
  expect(window.isBlurredInSwitcher).toBe(isIos);
});

it('also secures a window that takes the place of the first', async () => {
  openWindow();
  await screenGuard.protect();
  openWindow();
  await screenGuard.protect();
  expect(window.isSecure).toBe(true);
});

it('rejects before the window is on screen, so that it is tried again', async () => {
  openWindow({ isOnScreen: false });
  await expect(screenGuard.protect()).rejects.toThrow('no key window');
});

it('keeps the screen awake while any work goes on', async () => {
  void screenGuard.keepAwakeDuring(new Promise(() => {}));
  await screenGuard.keepAwakeDuring(Promise.resolve());
  await settle();
  expect(mockAwakeFor.size).toBe(1);
});

it('lets the screen sleep again after work that failed', async () => {
  await screenGuard.keepAwakeDuring(Promise.reject(new Error('Full'))).catch(() => {});
  await settle();
  expect(mockAwakeFor.size).toBe(0);
});
