import { screen, waitFor } from '@testing-library/react-native';

import { chooseInMenu } from './entrySteps';
import { openEntry, stayAway } from '../app';
import { makeEntry, makeField, pinEntry, roleField } from '../entries';
import { tap, type, wait } from '../user';

const bike = pinEntry('Bike lock', '0742');
const rendered = () =>
  JSON.stringify(screen.toJSON(), ['children', 'props', 'aria-label', 'value']);

it('acceptance check 4: reveals and copies a PIN, and the clipboard is empty 60 s later', async () => {
  const phone = await openEntry(bike);

  await tap('Show PIN');
  await tap('Copy PIN');

  expect(screen.getByText('0742')).toBeVisible();
  expect(phone.clipboard.text()).toBe('0742');
  await wait(60);
  expect(phone.clipboard.text()).toBe('');
});

it('says that a value was copied', async () => {
  await openEntry(bike);

  await tap('Copy PIN');

  expect(screen.getByText(/^Copied/)).toBeVisible();
});

it('ticks when a value is copied', async () => {
  const phone = await openEntry(bike);

  await tap('Copy PIN');

  expect(phone.haptics.ticks).toBe(1);
});

describe('a field that was copied', () => {
  const TICK = 'PIN copied. Copy again';
  const tick = () => screen.queryByRole('button', { name: TICK });

  async function copyPin() {
    const phone = await openEntry(bike);
    await tap('Copy PIN');
    return phone;
  }

  it('keeps its tick through a visit to another app', async () => {
    await stayAway(await copyPin(), 5);

    expect(tick()).toBeVisible();
  });

  it('can be copied again', async () => {
    const phone = await copyPin();
    await wait(60);

    await tap(TICK);

    expect(phone.clipboard.text()).toBe('0742');
  });

  it('loses its tick when the entry is left', async () => {
    await copyPin();

    await tap('Back');
    await tap(bike.title);

    expect(tick()).toBeNull();
  });

  it('loses its tick when its value changes', async () => {
    await openEntry({ ...bike, category: 'other' });
    await tap('Copy PIN');

    await tap('Edit');
    await type('PIN', '9911');
    await tap('Save');

    expect(screen.getByRole('button', { name: 'Copy PIN' })).toBeVisible();
  });
});

it('shows no tick when the clipboard refuses a value', async () => {
  const phone = await openEntry(bike);
  jest.spyOn(phone.clipboard, 'copy').mockRejectedValue(new Error('Refused'));

  await tap('Copy PIN');

  expect(screen.getByRole('button', { name: 'Copy PIN' })).toBeVisible();
});

it('has every one of 100 fields, without any scrolling', async () => {
  const fields = Array.from({ length: 100 }, (_, index) => makeField({ label: `Box ${index}` }));

  await openEntry(makeEntry({ fields }));

  await waitFor(() => expect(screen.getAllByText(/^Box /).length).toBe(100));
});

describe('a hidden value', () => {
  it('is rendered only once it is revealed', async () => {
    await openEntry(bike);
    expect(rendered()).not.toContain('0742');

    await tap('Show PIN');

    expect(rendered()).toContain('0742');
  });

  it('has a mask that gives away no length', async () => {
    await openEntry(
      makeEntry({ fields: [roleField('pin', '1'), roleField('secret', 'x'.repeat(50))] }),
    );

    expect(screen.getAllByText('••••••••')).toHaveLength(2);
  });

  it('is masked again after a visit to another screen', async () => {
    await openEntry(bike);
    await tap('Show PIN');

    await tap('Edit');
    await tap('Back');

    expect(screen.getByLabelText('Hidden')).toBeVisible();
  });

  it('is masked again after a visit to another app', async () => {
    const phone = await openEntry(bike);
    await tap('Show PIN');

    await stayAway(phone, 5);

    expect(screen.getByLabelText('Hidden')).toBeVisible();
  });
});

describe('a card number', () => {
  const amex = makeEntry({
    category: 'card',
    fields: [roleField('cardNumber', '3782 8224 6310 005')],
  });

  it('is grouped as printed', async () => {
    await openEntry(amex);

    await tap('Show Card number');

    expect(screen.getByText('3782 822463 10005')).toBeVisible();
  });

  it('is copied without spaces', async () => {
    const phone = await openEntry(amex);

    await tap('Copy Card number');

    expect(phone.clipboard.text()).toBe('378282246310005');
  });
});

describe('deleting', () => {
  it('acceptance check 5: keeps the entry when the dialog is cancelled', async () => {
    await openEntry(bike);
    await chooseInMenu('Delete entry');

    await tap('Cancel');
    await tap('Back');

    expect(screen.getByText('Bike lock')).toBeVisible();
  });

  it('keeps the entry when the second question is cancelled', async () => {
    await openEntry(bike);
    await chooseInMenu('Delete entry');
    await tap('Delete');

    await tap('Cancel');

    expect(screen.getByRole('heading', { name: 'Bike lock' })).toBeVisible();
  });

  it('removes the entry after two confirmations', async () => {
    await openEntry(bike);
    await chooseInMenu('Delete entry');

    await tap('Delete');
    await tap('Yes, delete');

    expect(screen.getByText('No entries yet')).toBeVisible();
  });

  it('quotes a title exactly as it was typed', async () => {
    const title = '{{title}} $t(app.name) <b> $&';
    await openEntry(makeEntry({ title }));

    await chooseInMenu('Delete entry');

    expect(screen.getByText(`Delete “${title}”?`)).toBeVisible();
  });
});

it('shows an unknown category as Other, and a field of an unknown kind as hidden text', async () => {
  const berth = makeField({ label: 'Berth', kind: 'position', value: 'B12', hidden: false });

  await openEntry(makeEntry({ title: 'Boat', category: 'vessel', fields: [berth] }));

  expect(screen.getByText('Other')).toBeVisible();
  expect(screen.getByText('Berth')).toBeVisible();
  expect(screen.queryByText(/B12/)).toBeNull();
});
