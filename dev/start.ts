// `npm run dev`: the sync API and Expo's dev server, side by side. Arguments go on to Expo.
import { type ChildProcess, spawn } from 'node:child_process';

import { API_PORT, PREVIEW_PORT } from './ports';

function startApi(): ChildProcess {
  const [entry, storage] = process.env.DATABASE_URL
    ? ['server/src/main.ts', 'on PostgreSQL']
    : ['dev/memoryApi.ts', 'in memory. Set DATABASE_URL to use PostgreSQL'];
  console.log(`Sync API: port ${API_PORT}, ${storage}.`);

  return spawn(process.execPath, ['--import', 'tsx', entry], {
    stdio: ['ignore', 'inherit', 'inherit'],
    // On every interface, so that a phone on the same network reaches it.
    env: { HOST: '0.0.0.0', ...process.env, PORT: String(API_PORT) },
  });
}

function startExpo(): ChildProcess {
  const options = ['--dev-client', '--port', String(PREVIEW_PORT), ...process.argv.slice(2)];

  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev', ...options], {
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      ...process.env,
      // Expo adds this as it serves a bundle. A value in the app config would be cached instead.
      EXPO_PUBLIC_API_PORT: String(API_PORT),
    },
  });
}

const children = [startApi(), startExpo()];

function stopBoth(): void {
  for (const child of children) child.kill();
}

for (const child of children) {
  child.on('exit', (code) => {
    if (!child.killed) process.exitCode = code ?? 1;
    stopBoth();
  });
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopBoth);
