import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs one of Expo's tools offline and returns what it printed. Throws when it fails. */
export function runExpo(
  tool: 'expo' | 'expo-modules-autolinking',
  parameters: string[],
  variables: Record<string, string> = {},
): string {
  return execFileSync('npx', ['--no', '--', tool, ...parameters], {
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
}
