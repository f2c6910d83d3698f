import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { openEntry } from '../app';
import { makeEntry, roleField } from '../entries';
import { tap } from '../user';

const wifi = makeEntry({
  title: 'Home',
  category: 'wifi',
  fields: [roleField('wifiName', 'Birch House'), roleField('wifiPassword', 'O0l*')],
});
const LARGE_TYPE = 'Show Wi-Fi password in large type';

const cellNames = () =>
  screen.getAllByRole('button', { name: /^Position/ }).map((cell) => cell.props.accessibilityLabel);

it('numbers each character in large type, and says what kind it is', async () => {
  await openEntry(wifi);
  await tap('Show Wi-Fi password');

  await tap(LARGE_TYPE);

  expect(cellNames()).toEqual([
    'Position 1, capital: O',
    'Position 2, digit: 0',
    'Position 3, small: l',
    'Position 4, symbol: *',
  ]);
});

it('shows a chosen position without the rest', async () => {
  await openEntry(wifi);
  await tap(LARGE_TYPE);

  await tap('Position 3');

  expect(cellNames()).toEqual(['Position 1', 'Position 2', 'Position 3, small: l', 'Position 4']);
});

it("draws a network's QR code", async () => {
  await openEntry(wifi);

  await tap('Show QR code');

  expect(screen.getByRole('img', { name: 'Wi-Fi QR code' })).toBeVisible();
});

describe.each([LARGE_TYPE, 'Show QR code'])('after "%s"', (opener) => {
  it('locks on close when asked to', async () => {
    await openEntry(wifi);
    await tap(opener);
    await tap('Lock on close', 'switch');

    await tap('Back');

    expect(screen.getByRole('heading', { name: 'Unlock your vault' })).toBeVisible();
  });

  it('otherwise goes back to the entry', async () => {
    await openEntry(wifi);
    await tap(opener);

    await tap('Back');

    expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
  });
});

it('does not let a guest turn "Lock on close" off', async () => {
  await openEntry(wifi);
  await tap('Show QR code');

  await tap('Lock on close', 'switch');

  expect(screen.getByRole('switch', { name: 'Lock on close' })).toBeDisabled();
});

it('keeps "Lock on close" on, and the vault open, when the phone is turned', async () => {
  await openEntry(wifi);
  await tap('Show QR code');
  await tap('Lock on close', 'switch');

  act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } }));

  expect(screen.getByRole('switch', { name: 'Lock on close' })).toBeChecked();
});
