import { act, screen } from '@testing-library/react-native';

import { openApp, openEditor, openEntry } from '../app';
import { makeEntry, makeField, roleField } from '../entries';
import { hold, tap, wait } from '../user';

const entryWith = (...fields) => makeEntry({ fields });

const KEY = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
const login = entryWith(roleField('oneTimeKey', KEY));

/** Ten seconds before RFC 6238's code 081804 gives way to 050471. */
async function openList() {
  const phone = await openApp({ entries: [login] });
  phone.clock.shiftDate(1_111_111_100_000 - phone.clock.now().getTime());
  return phone;
}

async function openLogin() {
  const phone = await openList();
  await tap(login.title);
  return phone;
}

it('shows its code without the key', async () => {
  await openLogin();

  await tap('Show One-time code');

  expect(screen.getByText('081 804')).toBeVisible();
  expect(screen.queryByText(KEY)).toBeNull();
});

it('counts down', async () => {
  await openLogin();

  await wait(3);

  expect(screen.getByText('New code in 7 s')).toBeVisible();
});

it('copies the new code once the time is up', async () => {
  const phone = await openLogin();
  await wait(11);

  await tap('Copy one-time code');

  expect(phone.clipboard.text()).toBe('050471');
});

it("gives its code from the row's sheet", async () => {
  const phone = await openList();
  await hold(login.title);

  await tap('Copy one-time code');

  expect(phone.clipboard.text()).toBe('081804');
});

it('draws the QR code for another device', async () => {
  await openLogin();

  await tap('Set up another device');

  expect(screen.getByRole('img', { name: 'QR code of the one-time code key' })).toBeVisible();
});

it('says so when its codes cannot be worked out', async () => {
  await openEntry(entryWith(makeField({ value: `steam://${KEY}` })));

  expect(screen.getByText(/can’t work out its codes/)).toBeVisible();
});

describe('in front of the camera', () => {
  async function scan(text) {
    const phone = await openEditor(entryWith(roleField('oneTimeKey', '')));
    await tap('Scan QR code');
    await screen.findByRole('button', { name: 'Close camera' });
    act(() => phone.scanner.scan(text));
  }

  it('fills in its field', async () => {
    await scan(`otpauth://totp/Mail?secret=${KEY}`);

    expect(screen.getByLabelText('One-time code key').props.value).toBe(
      `otpauth://totp/Mail?secret=${KEY}`,
    );
  });

  it('is told from any other QR code', async () => {
    await scan('https://example.com/menu');

    expect(screen.getByText(/holds no key/)).toBeVisible();
  });
});
