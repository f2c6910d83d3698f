import { type Platform, runExpo } from './expo';
import { packageFolders } from './packages';

const ON_BOTH = ['ExpiringClipboardModule', 'PickedFoldersModule', 'SteadyClockModule'];
const CLASSES = {
  android: [...ON_BOTH, 'PrivateKeyboardPackage'],
  ios: [...ON_BOTH, 'LeftToRightGuardModule', 'PlainPunctuationSubscriber'],
};

/** Autolinking files Expo's own modules for iOS under this name. */
const EXPO_PLATFORMS = { android: 'android', ios: 'apple' };

function runAutolinking(command: string, platform: string): string {
  return runExpo('expo-modules-autolinking', [command, '--platform', platform, '--json']);
}

/** A build without a local module still succeeds, and then fails in use. */
export function checkLocalModules(platform: Platform): string[] {
  const linked = runAutolinking('resolve', EXPO_PLATFORMS[platform]);
  const missing = CLASSES[platform].filter((name) => !linked.includes(name));
  return missing.map((name) => `${name} is not linked on ${platform}.`);
}

/** The folders of the packages whose native code is built into the app. */
export function linkedPackages(platform: Platform): string[] {
  const expoModules: Record<string, { path: string }> = JSON.parse(
    runAutolinking('search', EXPO_PLATFORMS[platform]),
  );
  const others: Record<string, { root: string }> = JSON.parse(
    runAutolinking('react-native-config', platform),
  ).dependencies;
  return packageFolders([
    'node_modules/react-native',
    ...Object.values(expoModules).map(({ path }) => path),
    ...Object.values(others).map(({ root }) => root),
  ]);
}
