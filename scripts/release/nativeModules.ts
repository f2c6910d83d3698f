import { type Platform, runExpo } from './expo';

const ON_BOTH = ['ExpiringClipboardModule', 'PickedFoldersModule', 'SteadyClockModule'];
const CLASSES = { android: ON_BOTH, ios: [...ON_BOTH, 'PlainPunctuationSubscriber'] };

/** A build without a local module still succeeds, and then fails in use. */
export function checkLocalModules(platform: Platform): string[] {
  const target = platform === 'ios' ? 'apple' : platform;
  const linked = runExpo('expo-modules-autolinking', ['resolve', '--platform', target, '--json']);
  const missing = CLASSES[platform].filter((name) => !linked.includes(name));
  return missing.map((name) => `${name} is not linked on ${platform}.`);
}
