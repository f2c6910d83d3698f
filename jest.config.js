const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  '@noble',
  '@scure',
  'crypto-es',
  'otpauth',
  'mime/',
  'numfmt',
  'saxen',
];

// In Jest's sandbox, each use of a global is a slow call. These become local to every module.
// Symbol cannot, because react-native-svg declares a class of that name.
const BUSY_GLOBALS = [
  'Array',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Promise',
  'Set',
  'String',
  'Uint8Array',
  'WeakMap',
];

const shared = {
  sandboxInjectedGlobals: BUSY_GLOBALS,
  setupFiles: ['<rootDir>/test/setUpAes.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-worklets/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Screens, components and device services run under both phone presets. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
  setupFilesAfterEnv: ['<rootDir>/test/setUpPhone.js'],
  testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/services/device/**/*.test.ts'],
});

/** The vault's rules, the stores and the server are plain TypeScript. */
const plain = {
  ...shared,
  displayName: 'plain',
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '/src/services/device/', '\\.postgres\\.test\\.ts$'],
};

module.exports = {
  projects: [plain, phone('ios'), phone('android')],
  testTimeout: 300_000,
  // Also keeps the suites in workers on a small machine, where Jest would run them all in one.
  workerIdleMemoryLimit: '2GB',
};
