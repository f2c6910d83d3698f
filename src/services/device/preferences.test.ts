import { preferences } from './preferences';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('returns what was set', async () => {
  await preferences.set('theme', 'dark');
  expect(await preferences.get('theme')).toBe('dark');
});

it('returns null for what was never set', async () => {
  expect(await preferences.get('language')).toBeNull();
});
