import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { version } from './package.json';

const IDENTIFIER = 'app.innerpocket.vault';
const BRAND_BLUE = '#1D4ED8';
const LOCALES_FOLDER = join(__dirname, 'src/i18n/locales');

const languages = readdirSync(LOCALES_FOLDER)
  .filter((file) => file.endsWith('.json'))
  .map((file) => basename(file, '.json'));

function iosPermissionTexts(language: string): Record<string, string> {
  const file = join(LOCALES_FOLDER, `${language}.json`);
  const { faceId, camera, photos, savePhoto } = JSON.parse(readFileSync(file, 'utf8')).permissions;
  return {
    NSFaceIDUsageDescription: faceId,
    NSCameraUsageDescription: camera,
    NSPhotoLibraryUsageDescription: photos,
    // The share sheet's "Save Image" needs it.
    NSPhotoLibraryAddUsageDescription: savePhoto,
  };
}

/** Reminders are local, but expo-notifications always asks for the push entitlement. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

/**
 * On Android, expo-notifications brings Firebase along, and expo-camera brings ML Kit. ML Kit has
 * no switch for its usage reports, but Google's uploader drops them without this service.
 */
function withoutGoogleReports(config: ExpoConfig): ExpoConfig {
  const service = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
  return withAndroidManifest(config, (manifest) => {
    const { getMainApplicationOrThrow, addMetaDataItemToMainApplication } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(manifest.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    const others = application.service?.filter(({ $ }) => $['android:name'] !== service) ?? [];
    const removal = { 'android:name': service, 'tools:node': 'remove' };
    application.service = [...others, { $: removal }];
    return manifest;
  });
}

const config: ExpoConfig = {
  name: 'Innerpocket',
  slug: 'innerpocket',
  scheme: 'innerpocket',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(languages.map((tag) => [tag, { ios: iosPermissionTexts(tag) }])),
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    infoPlist: { ...iosPermissionTexts('en'), CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_BLUE,
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Built for iOS 27, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: languages }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_BLUE }],
    ['expo-router', { sitemap: false }],
    // Its backup rules also keep the database out of Android's phone-to-phone transfer.
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F3F5F8',
        dark: { backgroundColor: '#0B0F14' },
      },
    ],
    'react-native-quick-crypto',
  ],
  extra: {
    apiUrl: process.env.INNERPOCKET_API_URL,
    feedbackAddress: process.env.INNERPOCKET_FEEDBACK_ADDRESS,
    appStorePage: process.env.INNERPOCKET_APP_STORE_PAGE,
    playStorePage: process.env.INNERPOCKET_PLAY_STORE_PAGE,
    privacyPolicyPage: process.env.INNERPOCKET_PRIVACY_POLICY_PAGE,
    termsPage: process.env.INNERPOCKET_TERMS_PAGE,
  },
};

export default withoutGoogleReports(withoutPushEntitlement(config));
