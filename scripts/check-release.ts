import { checkBundle } from './release/bundle';
import { PLATFORMS, runExpo } from './release/expo';
import { checkAndroidConfig, checkIosConfig, readNativeConfig } from './release/nativeConfig';
import { checkClipboardModule } from './release/nativeModules';

try {
  process.stdout.write(runExpo('expo', 'install', '--check'));

  const config = readNativeConfig();
  const problems = [
    ...checkIosConfig(config),
    ...checkAndroidConfig(config),
    ...PLATFORMS.flatMap(checkClipboardModule),
    ...PLATFORMS.flatMap(checkBundle),
  ];
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log('The native config and both bundles pass.');
} catch (error) {
  // A stack would only bury the reason, which a failed tool has already printed.
  console.error((error as Error).message);
  process.exitCode = 1;
}
