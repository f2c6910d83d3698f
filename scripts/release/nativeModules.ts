import { type Platform, runExpo } from './expo';

const MODULE_CLASS = 'ExpiringClipboardModule';

/** A build without the local module still succeeds, and then fails at the first copy. */
export function checkClipboardModule(platform: Platform): string[] {
  const target = platform === 'ios' ? 'apple' : platform;
  const linked = runExpo('expo-modules-autolinking', ['resolve', '--platform', target, '--json']);
  return linked.includes(MODULE_CLASS) ? [] : [`${MODULE_CLASS} is not linked on ${platform}.`];
}
