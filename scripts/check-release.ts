import { checkBundle } from './release/bundle';
import { PLATFORMS, runExpo } from './release/expo';
import { checkAndroidConfig, checkIosConfig, readNativeConfig } from './release/nativeConfig';
import { checkClipboardModule } from './release/nativeModules';

process.stdout.write(runExpo('expo', 'install', '--check'));

const config = readNativeConfig();
const problems = [
  ...checkIosConfig(config),
  ...checkAndroidConfig(config),
  ...PLATFORMS.flatMap(checkClipboardModule),
  ...PLATFORMS.flatMap(checkBundle),
];

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The native config and both bundles pass.');
}
