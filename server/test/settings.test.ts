import { readSettings } from '../src/settings';

const DATABASE_URL = 'postgres://db.example/innerpocket';

it('listens on loopback and trusts no proxy by default', () => {
  expect(readSettings({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL,
    host: '127.0.0.1',
    port: 8787,
    rateLimitPerMinute: 12_000,
    newSpacesPerDay: 100,
    uploadMibPerDay: 2048,
    idleSpaceDays: 730,
    trustedProxies: undefined,
  });
});

it.each([
  ['HOST', '0.0.0.0', { host: '0.0.0.0' }],
  ['PORT', ' 9000 ', { port: 9000 }],
  ['PORT', '', { port: 8787 }],
  ['RATE_LIMIT_PER_MINUTE', '600', { rateLimitPerMinute: 600 }],
  ['NEW_SPACES_PER_DAY', '5', { newSpacesPerDay: 5 }],
  ['UPLOAD_MIB_PER_DAY', '64', { uploadMibPerDay: 64 }],
  ['IDLE_SPACE_DAYS', '1000', { idleSpaceDays: 1000 }],
  ['TRUSTED_PROXIES', '::1, 10.0.0.0/8', { trustedProxies: '::1, 10.0.0.0/8' }],
])('reads %s=%j', (name, value, expected) => {
  expect(readSettings({ DATABASE_URL, [name]: value })).toMatchObject(expected);
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'db.example:5432'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['RATE_LIMIT_PER_MINUTE', '12,000'],
  ['NEW_SPACES_PER_DAY', '-1'],
  ['UPLOAD_MIB_PER_DAY', '2G'],
  ['IDLE_SPACE_DAYS', '0'],
  ['IDLE_SPACE_DAYS', '999999999'],
  ['TRUSTED_PROXIES', 'true'],
])('refuses %s=%j by name', (name, value) => {
  expect(() => readSettings({ DATABASE_URL, [name]: value })).toThrow(`Set ${name} to`);
});
