import type { ExpoConfig } from 'expo/config';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

type PrivacyManifest = NonNullable<ExpoConfig['ios']>['privacyManifests'];

const API_CATEGORY = /NSPrivacyAccessedAPICategory\w+/g;

/** modules/steady-clock reads the time since the phone started. */
const OWN_API_CATEGORIES = ['NSPrivacyAccessedAPICategorySystemBootTime'];

/** What diagnostics and sync send. */
const SENT_DATA = [
  'CrashData',
  'ProductInteraction',
  'PurchaseHistory',
  'OtherUserContent',
  'UserID',
].map((type) => `NSPrivacyCollectedDataType${type}`);

/** The kinds of API that these packages' own manifests say they call. */
export function apiCategoriesOf(packageFolders: string[]): string[] {
  return packageFolders.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.xcprivacy'))
      .flatMap((file) => readFileSync(join(folder, file), 'utf8').match(API_CATEGORY) ?? []),
  );
}

/** Apple can miss the manifest of a library that is linked statically, so the app's covers them. */
export function checkPrivacyManifest(
  manifest: PrivacyManifest,
  libraryApiCategories: string[],
): string[] {
  if (!manifest) return ['iOS has no privacy manifest.'];
  const { NSPrivacyAccessedAPITypes: apis = [], NSPrivacyCollectedDataTypes: data = [] } = manifest;
  const declared = [
    ...apis
      .filter((api) => api.NSPrivacyAccessedAPITypeReasons.length > 0)
      .map((api) => api.NSPrivacyAccessedAPIType),
    ...data.map((item) => item.NSPrivacyCollectedDataType),
  ];
  const needed = new Set([...OWN_API_CATEGORIES, ...libraryApiCategories, ...SENT_DATA]);

  const problems = [...needed]
    .filter((name) => !declared.includes(name))
    .map((name) => `The privacy manifest does not declare ${name}.`);
  if (manifest.NSPrivacyTracking !== false) {
    problems.push('The privacy manifest does not rule out tracking.');
  }
  return problems;
}
