import { newEntries } from './newEntries';
import { fieldLabelled, read, readEntry, templateOf } from '../../test/importing';
import { oneTimeKeyOf } from '../vault/values/oneTimeKey';
import { wifiCodeOf } from '../vault/values/wifiCode';

function protonFile(type, content, extraFields = []) {
  const data = { type, metadata: { name: 'It' }, content, extraFields };
  return JSON.stringify({
    version: '1.40.0',
    vaults: { v: { name: 'Home', items: [{ state: 1, data }] } },
  });
}

const WEP_NETWORK = protonFile('wifi', { ssid: 'Attic', password: '0a1b2c3d4e', security: 4 });
const LOGIN = 'Title,Username,Password,OTPAuth\nIt,mira,pw,JBSWY3DP';

it("gives Proton Pass's WEP network a WEP code", async () => {
  expect(wifiCodeOf(await readEntry(WEP_NETWORK, 'It'))).toBe('WIFI:T:WEP;S:Attic;P:0a1b2c3d4e;;');
});

it("gives a network's options their roles", async () => {
  const entry = await readEntry(
    'ssid,passphrase,name,note,hidden,encription_type\nAttic,pw,It,,true,wep',
    'It',
  );

  expect(templateOf(entry)).toMatchObject({ wifiHidden: 'true', wifiSecurity: 'wep' });
});

it('keeps anything else under "Security" hidden', async () => {
  const entry = await readEntry('Title,SSID,Password,Security\nIt,Attic,pw,wpa-key-0483', 'It');

  expect(fieldLabelled(entry, 'Security')).toMatchObject({ value: 'wpa-key-0483', hidden: true });
});

it.each([
  ['its column', LOGIN],
  [
    'its type',
    protonFile('login', { password: 'pw' }, [
      { fieldName: 'Second', type: 'totp', data: { totpUri: 'JBSWY3DP' } },
    ]),
  ],
])('knows a one-time code key by %s', async (_name, file) => {
  expect(templateOf(await readEntry(file, 'It'))).toMatchObject({ oneTimeKey: 'JBSWY3DP' });
});

it.each([
  ['oneTimeKey', LOGIN],
  ['wifiSecurity', WEP_NETWORK],
])('does not add again what was once imported without the role %s', async (role, file) => {
  const { entries } = await read(file);
  const stored = entries.map((entry) => ({
    ...entry,
    fields: entry.fields.map((field) =>
      field.role === role ? { ...field, role: undefined } : field,
    ),
  }));

  expect(newEntries(entries, stored)).toEqual([]);
});

describe('a key from KeePass', () => {
  async function keyFrom(values) {
    const strings = Object.entries({ Title: 'It', ...values }).map(
      ([key, value]) => `<String><Key>${key}</Key><Value>${value}</Value></String>`,
    );
    const file = `<KeePassFile><Root><Group><Entry>${strings.join('')}</Entry></Group></Root></KeePassFile>`;
    const entry = await readEntry(file, 'It');
    return oneTimeKeyOf(entry, entry.fields[0]);
  }

  it.each([
    [{ 'TimeOtp-Secret-Base32': 'JBSWY3DP' }, { period: 30, digits: 6, algorithm: 'SHA1' }],
    [
      {
        'TimeOtp-Secret-Base32': 'JBSWY3DP',
        'TimeOtp-Length': 8,
        'TimeOtp-Algorithm': 'HMAC-SHA-256',
      },
      { digits: 8, algorithm: 'SHA256' },
    ],
    [
      { 'TOTP Seed': 'JBSW Y3DP', 'TOTP Settings': '60;7' },
      { period: 60, digits: 7 },
    ],
  ])('follows the settings beside it in %j', async (values, settings) => {
    expect(await keyFrom(values)).toMatchObject(settings);
  });

  it('gives no code when they say that it is for Steam', async () => {
    expect(await keyFrom({ 'TOTP Seed': 'JBSWY3DP', 'TOTP Settings': '30;S' })).toBeNull();
  });
});

it.each(['TimeOtp-Secret-Base32', 'TOTP Seed'])("gives codes for KeePass's %s", async (label) => {
  const { entries } = await read(`<KeePassFile><Root><Group><Entry>
    <String><Key>${label}</Key><Value>JBSWY3DPEHPK3PXP</Value></String>
    </Entry></Group></Root></KeePassFile>`);
  expect(oneTimeKeyOf(entries[0], entries[0].fields[0]).secret.base32).toBe('JBSWY3DPEHPK3PXP');
});
