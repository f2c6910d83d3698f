import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AppConfig } from '../support';

/** One of the values that app.config.ts takes from the build's environment. */
function setting(name: string): string | null {
  return Constants.expoConfig?.extra?.[name]?.trim() || null;
}

function httpsSetting(name: string): string | null {
  const address = setting(name);
  return address?.toLowerCase().startsWith('https://') ? address : null;
}

export function readAppConfig(): AppConfig {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    version: Constants.expoConfig?.version ?? '',
    platform,
    feedbackAddress: setting('feedbackAddress'),
    storePage: setting(platform === 'ios' ? 'appStorePage' : 'playStorePage'),
    privacyPolicyPage: httpsSetting('privacyPolicyPage'),
    termsPage: httpsSetting('termsPage'),
  };
}

/** Null unless it is HTTPS: requests carry the vault ID, which is enough to erase synced data. */
export function readApiUrl(): string | null {
  return httpsSetting('apiUrl');
}
