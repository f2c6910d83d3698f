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

/** The camera permission implies that both are required, which would hide the app from some tablets. */
function withOptionalCamera(config: ExpoConfig): ExpoConfig {
  const features = ['android.hardware.camera', 'android.hardware.camera.autofocus'];
  return withAndroidManifest(config, (manifest) => {
    const root = manifest.modResults.manifest;
    const others = root['uses-feature']?.filter(({ $ }) => !features.includes($['android:name']));
    const optional = features.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' as const },
    }));
    root['uses-feature'] = [...(others ?? []), ...optional];
    return manifest;
  });
}

/** Apple's codes for why the app and its libraries call each kind of API. */
const API_REASONS = {
  // To see whether a file fits before it is written.
  DiskSpace: ['E174.1'],
  // For the app's own files, and for those that the user picks.
  FileTimestamp: ['C617.1', '3B52.1'],
  // To measure time that has passed, as the auto-lock does.
  SystemBootTime: ['35F9.1'],
  // For settings that only this app reads.
  UserDefaults: ['CA92.1'],
};

/** All that reaches the server. docs/releasing.md gives the same answers for the stores' forms. */
const COLLECTED_DATA = [
  // Diagnostics carry no identifier. One of their events says how a purchase ended.
  { type: 'CrashData', purpose: 'AppFunctionality', isLinked: false },
  { type: 'ProductInteraction', purpose: 'Analytics', isLinked: false },
  { type: 'PurchaseHistory', purpose: 'Analytics', isLinked: false },
  // Sync keeps sealed entries and files under a random vault ID, which Apple counts as a link.
  { type: 'OtherUserContent', purpose: 'AppFunctionality', isLinked: true },
  { type: 'PhotosorVideos', purpose: 'AppFunctionality', isLinked: true },
  { type: 'UserID', purpose: 'AppFunctionality', isLinked: true },
];

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ type, purpose, isLinked }) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
  })),
};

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
    privacyManifests,
    // The app brings its own AES, from OpenSSL, and does not rely on the system's alone.
    config: { usesNonExemptEncryption: true },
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

export default withOptionalCamera(withoutGoogleReports(withoutPushEntitlement(config)));
