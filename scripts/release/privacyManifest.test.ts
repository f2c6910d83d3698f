import { apiCategoriesOf, checkPrivacyManifest } from './privacyManifest';
import config from '../../app.config';

const manifest = config.ios.privacyManifests;
const BOOT_TIME = 'NSPrivacyAccessedAPICategorySystemBootTime';

it("passes the app's own manifest with what React Native and the file system call", () => {
  const categories = apiCategoriesOf([
    'node_modules/react-native',
    'node_modules/expo-file-system',
  ]);
  expect(checkPrivacyManifest(manifest, categories)).toEqual([]);
});

it("reads the kinds of API from a package's own manifest", () => {
  expect(apiCategoriesOf(['node_modules/expo-file-system'])).toEqual([
    'NSPrivacyAccessedAPICategoryFileTimestamp',
    'NSPrivacyAccessedAPICategoryDiskSpace',
  ]);
});

it('refuses a build with no manifest', () => {
  expect(checkPrivacyManifest(undefined, [])).toEqual(['iOS has no privacy manifest.']);
});

it('refuses a manifest that lacks a kind of API that a library calls', () => {
  const problems = checkPrivacyManifest(manifest, ['NSPrivacyAccessedAPICategoryActiveKeyboards']);
  expect(problems).toEqual([expect.stringContaining('ActiveKeyboards')]);
});

it('refuses a manifest that gives no reason for the uptime clock', () => {
  const NSPrivacyAccessedAPITypes = [
    { NSPrivacyAccessedAPIType: BOOT_TIME, NSPrivacyAccessedAPITypeReasons: [] },
  ];
  const problems = checkPrivacyManifest({ ...manifest, NSPrivacyAccessedAPITypes }, []);
  expect(problems).toEqual([`The privacy manifest does not declare ${BOOT_TIME}.`]);
});

it('refuses a manifest that says that no data is collected', () => {
  const problems = checkPrivacyManifest({ ...manifest, NSPrivacyCollectedDataTypes: [] }, []);
  expect(problems).toContainEqual(expect.stringContaining('CrashData'));
});

it('refuses a manifest that leaves tracking open', () => {
  const problems = checkPrivacyManifest({ ...manifest, NSPrivacyTracking: undefined }, []);
  expect(problems).toEqual(['The privacy manifest does not rule out tracking.']);
});
