import { checkLicences, readCatalogue } from './licences/catalogue';
import { listLibraries } from './licences/libraries';
import { bundledFiles, checkDevelopmentFiles } from './release/bundle';
import { PLATFORMS, runExpo } from './release/expo';
import { checkAndroidConfig, checkIosConfig, readNativeConfig } from './release/nativeConfig';
import { checkLocalModules, linkedPackages } from './release/nativeModules';
import { apiCategoriesOf, checkPrivacyManifest } from './release/privacyManifest';
import { checkStartUp } from './release/startUp';

async function main(): Promise<void> {
  process.stdout.write(runExpo('expo', ['install', '--check']));

  const config = readNativeConfig();
  const bundled = PLATFORMS.flatMap(bundledFiles);
  const linked = { ios: linkedPackages('ios'), android: linkedPackages('android') };
  const libraries = listLibraries([...bundled, ...linked.ios, ...linked.android]);

  const problems = [
    ...checkIosConfig(config),
    ...checkPrivacyManifest(config.ios?.privacyManifests, apiCategoriesOf(linked.ios)),
    ...checkAndroidConfig(config),
    ...PLATFORMS.flatMap(checkLocalModules),
    ...checkDevelopmentFiles(bundled),
    ...checkLicences(libraries, readCatalogue()),
    ...(await checkStartUp()),
  ];
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log('The native config, both bundles, the licences and the start-up pass.');
}

main().catch((error: Error) => {
  // A stack would only bury the reason, which a failed tool has already printed.
  console.error(error.message);
  process.exitCode = 1;
});
