import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from './deviceServices';
import { nodeCrypto } from '../../../test/phone/crypto';
import { decrypt, encrypt } from '../../security/aes';
import { StoreUnavailableError } from '../billing';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
// These cannot load without their native halves.
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('react-native-quick-crypto', () => ({
  subtle: jest.requireActual('node:crypto').subtle,
}));

function builtWith(extra) {
  Constants.expoConfig = { version: '1.2.3', extra };
  return createDeviceServices();
}

it('has an API when the address is HTTPS', () => {
  expect(builtWith({ apiUrl: 'https://sync.example' }).api).not.toBeNull();
});

it.each(['http://sync.example', 'sync.example', '', undefined])(
  'has no API when the address is %p',
  (apiUrl) => {
    expect(builtWith({ apiUrl }).api).toBeNull();
  },
);

it("reads the version, the addresses and this platform's store page", () => {
  const { config } = builtWith({
    feedbackAddress: 'hello@maker.example',
    appStorePage: 'https://ios.example',
    playStorePage: 'https://android.example',
    privacyPolicyPage: 'https://maker.example/privacy',
    termsPage: 'https://maker.example/terms',
  });
  expect(config).toEqual({
    version: '1.2.3',
    platform: Platform.OS,
    feedbackAddress: 'hello@maker.example',
    storePage: `https://${Platform.OS}.example`,
    privacyPolicyPage: 'https://maker.example/privacy',
    termsPage: 'https://maker.example/terms',
  });
});

it('takes a page that is not HTTPS for a missing one', () => {
  const { config } = builtWith({
    privacyPolicyPage: 'maker.example',
    termsPage: 'http://a.example',
  });
  expect(config).toMatchObject({ privacyPolicyPage: null, termsPage: null });
});

it('takes a blank setting for a missing one', () => {
  const { config } = builtWith({ feedbackAddress: ' ' });
  expect(config).toMatchObject({ feedbackAddress: null, storePage: null });
});

it.each(['getPlans', 'buy', 'restore', 'currentEntitlement'])(
  'answers %s with an unavailable store',
  async (method) => {
    await expect(builtWith({}).billing[method]()).rejects.toThrow(StoreUnavailableError);
  },
);

it('provides the AES that Hermes lacks', async () => {
  delete globalThis.crypto;
  const key = nodeCrypto.randomBytes(32);

  builtWith({});

  const sealed = await encrypt(nodeCrypto, key, Uint8Array.of(4, 2));
  expect(await decrypt(key, sealed)).toEqual(Uint8Array.of(4, 2));
});
