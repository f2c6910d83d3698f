import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { runExpo } from './expo';
import english from '../../src/i18n/locales/en.json';

const PERMISSION_TEXTS = {
  NSFaceIDUsageDescription: english.permissions.faceId,
  NSCameraUsageDescription: english.permissions.camera,
  NSPhotoLibraryUsageDescription: english.permissions.photos,
  NSPhotoLibraryAddUsageDescription: english.permissions.savePhoto,
};

const UNWANTED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

/** The camera permission makes each of these required, unless the manifest says otherwise. */
const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** Expo's class, which opens the window and starts React Native in it. */
const SCENE_DELEGATE = 'EXExpoAppSceneDelegate';

interface SceneManifest {
  UISceneConfigurations?: {
    UIWindowSceneSessionRoleApplication?: { UISceneDelegateClassName?: string }[];
  };
}

export interface NativeConfig {
  ios: ExpoConfig['ios'];
  locales: Record<string, { ios: Record<string, string | undefined> }>;
  infoPlist: InfoPlist & { UIApplicationSceneManifest?: SceneManifest };
  entitlements: Record<string, unknown>;
  manifest: AndroidManifest['manifest'];
}

/** What `expo prebuild` would write, once every config plugin has run. */
export function readNativeConfig(): NativeConfig {
  const output = runExpo('expo', ['config', '--type', 'introspect', '--json']);
  const { ios, locales, _internal } = JSON.parse(output);
  const { infoPlist, entitlements } = _internal.modResults.ios;
  const { manifest } = _internal.modResults.android.manifest;
  return { ios, locales, infoPlist, entitlements, manifest };
}

export function checkIosConfig({ ios, locales, infoPlist, entitlements }: NativeConfig): string[] {
  const problems = [];
  for (const [key, text] of Object.entries(PERMISSION_TEXTS)) {
    if (infoPlist[key] !== text) problems.push(`${key} is not the app's own text.`);
    for (const [language, texts] of Object.entries(locales)) {
      // Expo puts a translation between straight quotes without escaping it.
      if (!/^[^"\\]+$/.test(texts.ios[key] ?? '')) {
        problems.push(`${key} in ${language} is missing, or has a straight quote or a backslash.`);
      }
    }
  }
  if ('NSMicrophoneUsageDescription' in infoPlist) problems.push('iOS asks for the microphone.');
  if ('aps-environment' in entitlements) problems.push('iOS has the push entitlement.');
  if (!ios?.supportsTablet) problems.push('iPad support is off.');
  if (infoPlist.ITSAppUsesNonExemptEncryption !== true) {
    problems.push('iOS does not declare that the app brings its own encryption.');
  }
  if (sceneDelegateOf(infoPlist.UIApplicationSceneManifest) !== SCENE_DELEGATE) {
    problems.push('The scene life cycle is off, so a build for iOS 27 would stop at launch.');
  }
  return problems;
}

function sceneDelegateOf(manifest?: SceneManifest): string | undefined {
  const scenes = manifest?.UISceneConfigurations?.UIWindowSceneSessionRoleApplication;
  return scenes?.[0]?.UISceneDelegateClassName;
}

export function checkAndroidConfig({ manifest }: NativeConfig): string[] {
  const isBlocked = (name: string): boolean =>
    (manifest['uses-permission'] ?? []).some(
      ({ $ }) => $['android:name'] === `android.permission.${name}` && $['tools:node'] === 'remove',
    );
  const isOptional = (name: string): boolean =>
    (manifest['uses-feature'] ?? []).some(
      ({ $ }) => $['android:name'] === name && $['android:required'] === 'false',
    );

  const problems = [];
  for (const name of CAMERA_FEATURES) {
    if (!isOptional(name)) problems.push(`Android requires ${name}.`);
  }
  for (const name of UNWANTED_PERMISSIONS) {
    if (!isBlocked(name)) problems.push(`Android does not block ${name}.`);
  }
  // The picker's plugin blocks it for the whole app when given `cameraPermission: false`.
  if (isBlocked('CAMERA')) problems.push('Android blocks CAMERA.');
  // From Android 14 on, expo-screen-capture needs this one as soon as the app starts.
  if (isBlocked('DETECT_SCREEN_CAPTURE')) problems.push('Android blocks DETECT_SCREEN_CAPTURE.');
  if (manifest.application?.[0]?.$['android:allowBackup'] !== 'false') {
    problems.push('Android backup is on.');
  }
  return problems;
}
