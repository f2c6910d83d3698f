import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  launchAndUnlock,
  LOCKS_AT_ONCE,
  mountApp,
  openApp,
  openEditor,
  stayAway,
  unlock,
} from '../app';
import { pinEntry } from '../entries';
import { doubleTap, tap, type } from '../user';

const bike = pinEntry('Bike lock', '0742');

async function startPinEntry(options) {
  const phone = await openApp(options);
  await tap('Add entry');
  await tap('PIN');
  await type('Title', 'Garage');
  return phone;
}

const pinInput = () => screen.getAllByLabelText('PIN').at(-1);

describe('saving', () => {
  it("leads to the new entry's detail", async () => {
    await startPinEntry();
    await type('Used for', 'The side door');

    await tap('Save');

    expect(screen.getByRole('heading', { name: 'Garage' })).toBeVisible();
    expect(screen.getByText('The side door')).toBeVisible();
  });

  it('shows an edit in the list', async () => {
    await openEditor(bike);
    await type('Title', 'Tandem');

    await tap('Save');
    await tap('Back');

    expect(screen.getByRole('button', { name: /Tandem/ })).toBeVisible();
  });

  it('makes one entry of a double tap', async () => {
    await startPinEntry();

    await doubleTap('Save');
    await tap('Back');

    expect(screen.getByText('1 / 5')).toBeVisible();
  });

  it('refuses a title that is too long, and does not cut it', async () => {
    await startPinEntry();
    await type('Title', 'x'.repeat(101));

    await tap('Save');

    expect(screen.getByText('A title can have at most 100 characters.')).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('x'.repeat(101));
  });
});

describe('on a full disk', () => {
  async function failToSaveEdit() {
    const phone = await openEditor(bike);
    await type('Title', 'Tandem');
    phone.faults.fillDisk();
    await tap('Save');
  }

  it('shows an error and keeps what was typed', async () => {
    await failToSaveEdit();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tandem');
  });

  it('keeps the old entry', async () => {
    await failToSaveEdit();

    await tap('Back');
    await tap('Discard');

    expect(screen.getByRole('heading', { name: 'Bike lock' })).toBeVisible();
  });
});

describe('leaving', () => {
  it("asks first when the system's own back would lose changes", async () => {
    await startPinEntry();

    act(() => router.back());

    expect(screen.getByText('Discard changes?')).toBeVisible();
  });

  it('keeps the text after "Keep editing"', async () => {
    await startPinEntry();
    await tap('Back');

    await tap('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Garage');
  });

  it('does not ask when nothing was typed', async () => {
    await openApp();
    await tap('Add entry');
    await tap('Passport');

    await tap('Back');

    expect(screen.getByText('No entries yet')).toBeVisible();
  });
});

describe('an unsaved edit', () => {
  it('does not hold off the auto-lock', async () => {
    const phone = await startPinEntry(LOCKS_AT_ONCE);

    await stayAway(phone);

    expect(screen.queryByDisplayValue('Garage', { includeHiddenElements: true })).toBeNull();
  });

  it('is back after the auto-lock', async () => {
    const phone = await startPinEntry(LOCKS_AT_ONCE);
    await stayAway(phone);

    await unlock();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Garage');
  });

  it('is back after Android rebuilt the screens in the background', async () => {
    const phone = await startPinEntry();
    act(() => phone.lifecycle.leave());

    await mountApp(phone);
    act(() => phone.lifecycle.comeBack());

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Garage');
  });

  it('can be saved after the app was killed', async () => {
    const phone = await startPinEntry();
    await stayAway(phone);
    await launchAndUnlock(phone);

    await tap('Save');
    await tap('Back');

    expect(screen.getByRole('button', { name: /Garage/ })).toBeVisible();
  });
});

it('gives a PIN a masked number pad', async () => {
  await startPinEntry();

  expect(pinInput().props).toMatchObject({ keyboardType: 'number-pad', secureTextEntry: true });
});

it('inserts a generated value', async () => {
  await startPinEntry();
  await tap('Generate PIN');

  await tap('Insert');

  expect(pinInput()).toHaveDisplayValue(/^\d{4}$/);
});

it('unmasks a stored PIN for editing, so that iOS does not empty it', async () => {
  await openEditor(bike);

  fireEvent(pinInput(), 'focus');

  expect(pinInput().props.secureTextEntry).toBe(false);
});

it('masks a revealed value again after a visit to another app', async () => {
  const phone = await startPinEntry();
  await tap('Show PIN');

  await stayAway(phone, 5);

  expect(pinInput().props.secureTextEntry).toBe(true);
});
