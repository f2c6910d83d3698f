import { screen } from '@testing-library/react-native';

import { openEntry } from '../app';
import { makeEntry, roleField } from '../entries';
import { tap } from '../user';

const CALL = 'Call: Phone number';
const number = roleField('phone', '+44 20 7946 0100');

const openWith = (field) => openEntry(makeEntry({ fields: [field] }));

it('calls a phone number', async () => {
  const phone = await openWith(number);

  await tap(CALL);

  expect(phone.links.opened).toEqual(['tel:+442079460100']);
});

it('opens a website', async () => {
  const phone = await openWith(roleField('website', 'example.com'));

  await tap('Open Website in the browser');

  expect(phone.links.opened).toEqual(['https://example.com']);
});

it('says so when the device has no dialler', async () => {
  const phone = await openWith(number);
  phone.links.hasApp = false;

  await tap(CALL);

  expect(screen.getByText(/^Couldn’t start a call/)).toBeVisible();
});

describe('a hidden number', () => {
  const hidden = { ...number, hidden: true };

  it('offers no call while it is masked, in its row or its sheet', async () => {
    await openWith(hidden);

    await tap('Phone number');

    expect(screen.queryByLabelText(CALL, { includeHiddenElements: true })).toBeNull();
  });

  it('can be called once it is revealed', async () => {
    const phone = await openWith(hidden);
    await tap('Show Phone number');

    await tap(CALL);

    expect(phone.links.opened).toHaveLength(1);
  });
});
