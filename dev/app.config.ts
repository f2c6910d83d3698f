// Expo compiles only this file. This lets it import the app's own config, which is TypeScript too.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';

import release from '../app.config';

const config: ExpoConfig = {
  ...release,
  platforms: ['ios', 'android', 'web'],
  extra: {
    ...release.extra,
    feedbackAddress: 'feedback@example.com',
    appStorePage: 'https://example.com/app-store/innerpocket',
    playStorePage: 'https://example.com/play-store/innerpocket',
    privacyPolicyPage: 'https://example.com/privacy',
    termsPage: 'https://example.com/terms',
  },
};

export default config;
