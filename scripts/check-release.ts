import { checkBundle } from './release/bundle';
import { PLATFORMS, runExpo } from './release/expo';
import { checkAndroidConfig, checkIosConfig, readNativeConfig } from './release/nativeConfig';
import { checkLocalModules } from './release/nativeModules';
import { checkStartUp } from './release/startUp';

async function main(): Promise<void> {
  process.stdout.write(runExpo('expo', ['install', '--check']));

  const config = readNativeConfig();
  const problems = [
    ...checkIosConfig(config),
    ...checkAndroidConfig(config),
    ...PLATFORMS.flatMap(checkLocalModules),
    ...PLATFORMS.flatMap(checkBundle),
    ...(await checkStartUp()),
  ];
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log('The native config, both bundles and the start-up pass.');
}

main().catch((error: Error) => {
  // A stack would only bury the reason, which a failed tool has already printed.
  console.error(error.message);
  process.exitCode = 1;
});
