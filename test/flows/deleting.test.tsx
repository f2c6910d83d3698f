import { fireEvent, screen } from '@testing-library/react-native';

import { openApp, stayAway, unlock } from '../app';
import { manyEntries, pinEntry } from '../entries';
import { deleted } from '../history';
import { doubleTap, hold, openTab, tap, type, wait } from '../user';

const safe = pinEntry('Safe', '1111');
const bike = pinEntry('Bike', '2222');

const undoButton = () => screen.queryByRole('button', { name: 'Undo' });

/** The second half of a double tap, which lands on whatever has come under the finger. */
async function tapStraightAfter(name) {
  await wait(0.2);
  fireEvent.press(screen.getByRole('button', { name }));
  await wait(1);
}

async function confirmOnce(title) {
  await hold(title);
  await tap('Delete entry');
  await tap('Delete');
}

async function deleteEntry(title) {
  await confirmOnce(title);
  await tap('Yes, delete');
}

describe('a double tap', () => {
  async function openRecentlyDeleted() {
    await openApp({ entries: [safe, bike].flatMap(deleted) });
    await openTab('Settings');
    await tap('Recently deleted');
  }

  it('does not pass both confirmations', async () => {
    await openApp({ entries: [safe] });
    await confirmOnce(/Safe/);

    await tapStraightAfter('Yes, delete');

    await tap('Cancel');
    expect(screen.getByText('Safe')).toBeVisible();
  });

  it('does not undo the deletion that it confirmed', async () => {
    await openApp({ entries: [safe] });
    await deleteEntry(/Safe/);

    await tapStraightAfter('Undo');

    expect(screen.queryByText('Safe')).toBeNull();
  });

  it('on Undo brings the entry back without an error', async () => {
    await openApp({ entries: [safe] });
    await deleteEntry(/Safe/);
    await wait(1);

    await doubleTap('Undo');

    expect(screen.getByText('Entry restored')).toBeVisible();
  });

  it('does not restore two rows', async () => {
    await openRecentlyDeleted();
    await tap('Restore Bike');

    await tapStraightAfter('Restore Safe');

    expect(screen.getByRole('button', { name: 'Restore Safe' })).toBeEnabled();
  });

  it('does not restore the row that follows an erased one', async () => {
    await openRecentlyDeleted();
    await tap('Erase Bike');
    await tap('Erase');

    await tapStraightAfter('Restore Safe');

    expect(screen.getByRole('button', { name: 'Restore Safe' })).toBeEnabled();
  });

  it('does not confirm "Erase all"', async () => {
    await openRecentlyDeleted();
    await tap('Erase all');

    await tapStraightAfter('Erase');

    await tap('Cancel');
    expect(screen.getByText('2 entries')).toBeVisible();
  });
});

describe('Undo', () => {
  it('brings the entry back, even past the limit of a lapsed plan', async () => {
    await openApp({ entries: [safe, ...manyEntries(6)] });
    await deleteEntry(/Safe/);

    await tap('Undo');

    expect(screen.getByText('Safe')).toBeVisible();
  });

  it('opens the paywall once a new entry has taken the last free place', async () => {
    await openApp({ entries: [safe, ...manyEntries(4)] });
    await deleteEntry(/Safe/);
    await tap('Add entry');
    await tap('Other');
    await type('Title', 'Shed');
    await tap('Save');

    await tap('Undo');

    expect(screen.getByText('Room for everything.')).toBeVisible();
  });

  it('says so when it cannot be saved', async () => {
    const phone = await openApp({ entries: [safe] });
    await deleteEntry(/Safe/);
    phone.faults.fillDisk();

    await tap('Undo');

    expect(screen.getByText(/^Couldn’t save/)).toBeVisible();
  });

  it('goes at lock, and does not come back', async () => {
    const phone = await openApp({ entries: [safe], settings: { autoLockSeconds: 0 } });
    await deleteEntry(/Safe/);

    await stayAway(phone);

    expect(undoButton()).toBeNull();
    await unlock();
    expect(undoButton()).toBeNull();
  });

  it('gets out of the way of the next sheet', async () => {
    await openApp({ entries: [safe, bike] });
    await deleteEntry(/Safe/);

    await hold(/Bike/);

    expect(undoButton()).toBeNull();
  });
});
