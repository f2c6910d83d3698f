import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { launchAndUnlock, openApp, openEntry, stayAway } from '../app';
import { makeEntry, pinEntry, roleField } from '../entries';
import { openTab, tap, tapInTurn, wait } from '../user';

const letter = roleField('note', '# The house\nAlarm 73*10*#\n7. Deeds\n- [ ] Move the car');
const away = makeEntry({ title: 'If I am away', category: 'note', fields: [letter] });
const safe = makeEntry({
  title: 'Safe',
  category: 'pin',
  fields: [roleField('pin', '4821'), letter],
});

const alarmLine = () => screen.queryByText('Alarm 73*10*#', { includeHiddenElements: true });

async function openRevealed(entry = away) {
  const phone = await openEntry(entry);
  await tap('Show Note');
  return phone;
}

it('formats whole lines, and nothing inside them', async () => {
  await openRevealed();

  expect(screen.getByRole('heading', { name: 'The house' })).toBeVisible();
  expect(alarmLine()).toBeVisible();
  expect(screen.getByText('7.')).toBeVisible();
});

it('shows the further fields of a Note entry', async () => {
  await openEntry({ ...safe, category: 'note' });

  await tap('Show PIN');

  expect(screen.getByText('4821')).toBeVisible();
});

it('deletes a Note entry from its options', async () => {
  await openEntry(away);

  await tapInTurn('More options', 'Delete entry', 'Delete', 'Yes, delete');

  expect(screen.getByRole('tab', { name: 'Vault' })).toBeVisible();
  expect(screen.queryByText('If I am away')).toBeNull();
});

it('opens a note among other fields to the whole screen, still revealed', async () => {
  await openRevealed(safe);

  await tap('Note');
  await tap('Open Note on the whole screen');

  expect(screen.getByRole('heading', { name: 'The house' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Show PIN' })).toBeNull();
});

describe('a tick', () => {
  it('outlasts a restart', async () => {
    const phone = await openRevealed();
    await tap('Move the car', 'checkbox');

    await launchAndUnlock(phone);
    await tap(away.title);
    await tap('Show Note');

    expect(screen.getByRole('checkbox', { name: 'Move the car' })).toBeChecked();
  });

  it('that cannot be saved says so, and does not show', async () => {
    const phone = await openRevealed();
    phone.faults.fillDisk();

    await tap('Move the car', 'checkbox');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Move the car' })).not.toBeChecked();
  });
});

describe('a hidden note', () => {
  it('is not rendered until it is revealed', async () => {
    await openEntry(away);

    expect(alarmLine()).toBeNull();
  });

  it('stays revealed through a long read', async () => {
    await openRevealed();

    await wait(600);

    expect(alarmLine()).toBeVisible();
  });

  it('hides on leaving the app', async () => {
    await stayAway(await openRevealed());

    expect(screen.getByText('This note is hidden')).toBeVisible();
  });

  it('hides on going back to the list', async () => {
    await openRevealed();

    await tap('Back');
    await tap(away.title);

    expect(alarmLine()).toBeNull();
  });

  it('hides under another screen', async () => {
    await openRevealed();

    await tap('More options');
    await tap('Earlier versions');

    expect(screen.getByRole('heading', { name: 'Earlier versions' })).toBeVisible();
    expect(alarmLine()).toBeNull();
  });
});

describe('beside the list, a revealed note', () => {
  const phoneWindow = Dimensions.get('window');
  afterEach(() => act(() => Dimensions.set({ window: phoneWindow })));

  it.each([
    ['another entry', () => tap(/Garage/).then(() => tap(/If I am away/))],
    ['another tab', () => openTab('Settings')],
  ])('hides when %s is opened', async (_, leave) => {
    await openApp({ entries: [away, pinEntry('Garage', '9911')] });
    act(() => Dimensions.set({ window: { ...phoneWindow, width: 1080 } }));
    await tap(/If I am away/);
    await tap('Show Note');
    expect(alarmLine()).toBeVisible();

    await leave();

    expect(alarmLine()).toBeNull();
  });
});
