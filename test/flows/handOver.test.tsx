import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { openLargeType } from './entrySteps';
import { openEntry, stayAway } from '../app';
import { linkedPair } from '../devices';
import { editInEditor, star } from '../editing';
import { makeEntry, roleField } from '../entries';
import { openAppOn } from '../sync/screens';
import { tap, wait } from '../user';

const wifi = makeEntry({
  title: 'Home',
  category: 'wifi',
  fields: [roleField('wifiName', 'Birch House'), roleField('wifiPassword', 'O0l*')],
});
const openPassword = () => openLargeType('Wi-Fi password');

const cellNames = () =>
  screen.getAllByRole('button', { name: /^Position/ }).map((cell) => cell.props.accessibilityLabel);

async function handOverAndSync(open, changeElsewhere) {
  jest.useRealTimers();
  const { phone, tablet } = await linkedPair([wifi]);
  await openAppOn(phone);
  await tap('Home');
  await open();
  await tap('Lock on close', 'switch');
  await changeElsewhere(tablet);
  await wait(1);
  act(() => phone.phone.network.reconnect());
  await wait(1);
}

it('numbers each character in large type, and says what kind it is', async () => {
  await openEntry(wifi);
  await tap('Show Wi-Fi password');

  await openPassword();

  expect(cellNames()).toEqual([
    'Position 1, capital: O',
    'Position 2, digit: 0',
    'Position 3, lowercase: l',
    'Position 4, symbol: *',
  ]);
});

it('shows a chosen position without the rest', async () => {
  await openEntry(wifi);
  await openPassword();

  await tap('Position 3');

  expect(cellNames()).toEqual([
    'Position 1',
    'Position 2',
    'Position 3, lowercase: l',
    'Position 4',
  ]);
});

it('offers large type at a tap on a long value', async () => {
  const long = 'otter-Mango-47-quilt-heron';
  await openEntry({ ...wifi, fields: [roleField('wifiPassword', long)] });
  await tap('Show Wi-Fi password');

  fireEvent.press(screen.getByText(long));

  expect(screen.getByRole('button', { name: 'Show in large type' })).toBeOnTheScreen();
});

it("draws a network's QR code", async () => {
  await openEntry(wifi);

  await tap('Show QR code');

  expect(screen.getByRole('img', { name: 'Wi-Fi QR code' })).toBeVisible();
});

describe.each([
  ['large type', openPassword],
  ['the QR code', () => tap('Show QR code')],
])('%s', (_, open) => {
  it('locks on close when asked to', async () => {
    await openEntry(wifi);
    await open();
    await tap('Lock on close', 'switch');

    await tap('Back');

    expect(screen.getByRole('heading', { name: 'Unlock your vault' })).toBeVisible();
  });

  it('locks, once handed over, when sync brings a new value', async () => {
    await handOverAndSync(open, (other) => editInEditor(other, wifi.id, { wifiPassword: 'new!' }));

    expect(screen.getByRole('heading', { name: 'Unlock your vault' })).toBeVisible();
  });

  it('stays open, once handed over, when sync brings only a star', async () => {
    await handOverAndSync(open, (other) => star(other, wifi.id));

    expect(screen.getByRole('switch', { name: 'Lock on close' })).toBeChecked();
  });

  it('goes back to the entry when not asked to lock', async () => {
    await openEntry(wifi);
    await open();

    await tap('Back');

    expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
  });
});

describe('large type that was handed over with one position showing', () => {
  const AS_HANDED_OVER = ['Position 1', 'Position 2', 'Position 3, lowercase: l', 'Position 4'];

  async function handOver() {
    const phone = await openEntry(wifi);
    await openPassword();
    await tap('Position 3');
    await tap('Lock on close', 'switch');
    return phone;
  }

  it('shows no other position at a tap', async () => {
    await handOver();

    await tap('Position 1');

    expect(cellNames()).toEqual(AS_HANDED_OVER);
  });

  it('no longer offers to show all', async () => {
    await handOver();

    expect(screen.queryByRole('button', { name: 'Show all' })).toBeNull();
  });

  it('shows only that position again after all were hidden', async () => {
    await handOver();
    await tap('Hide all');

    await tap('Show again');

    expect(cellNames()).toEqual(AS_HANDED_OVER);
  });

  it('shows only that position again after a visit to another app', async () => {
    await stayAway(await handOver(), 5);

    await tap('Show again');

    expect(cellNames()).toEqual(AS_HANDED_OVER);
  });
});

it('shows nothing in large type that was handed over with nothing showing', async () => {
  await openEntry(wifi);
  await openPassword();

  await tap('Lock on close', 'switch');

  const usable = screen.getAllByRole('button', { disabled: false });
  expect(usable.map((button) => button.props.accessibilityLabel)).toEqual(['Back']);
});

it('does not let a guest turn "Lock on close" off', async () => {
  await openEntry(wifi);
  await tap('Show QR code');

  await tap('Lock on close', 'switch');

  expect(screen.getByRole('switch', { name: 'Lock on close' })).toBeDisabled();
});

describe('when the phone is turned', () => {
  const upright = Dimensions.get('window');
  afterEach(() => act(() => Dimensions.set({ window: upright })));

  it('"Lock on close" stays on, and the vault open', async () => {
    await openEntry(wifi);
    await tap('Show QR code');
    await tap('Lock on close', 'switch');

    act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } }));

    expect(screen.getByRole('switch', { name: 'Lock on close' })).toBeChecked();
  });
});
