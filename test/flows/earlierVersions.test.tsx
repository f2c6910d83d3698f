import { screen } from '@testing-library/react-native';

import { chooseInMenu } from './entrySteps';
import { openApp, openEditor, openEntry, stayAway } from '../app';
import { makeField, manyEntries, pinEntry } from '../entries';
import { damageKeptVersion, withValue } from '../history';
import { tap, type } from '../user';

const safe = pinEntry('Safe', '1111');
const changedSafe = withValue(safe, '2222');

async function openVersion(entries = [safe, changedSafe]) {
  const phone = await openApp({ entries });
  await tap('Safe');
  await chooseInMenu('Earlier versions');
  await tap(/^Changed: /);
  return phone;
}

it('says so when an entry has no earlier versions', async () => {
  await openEntry(safe);

  await chooseInMenu('Earlier versions');

  expect(screen.getByText('No earlier versions')).toBeVisible();
});

it('lists the version that an edit replaced, by what changed', async () => {
  await openEditor(safe);
  await type('Title', 'Hotel safe');
  await tap('Save');

  await chooseInMenu('Earlier versions');

  expect(screen.getByText('Changed: Title')).toBeVisible();
});

it('shows neither the old nor the new hidden value at first', async () => {
  await openVersion();

  expect(screen.getAllByLabelText('Hidden')).toHaveLength(2);
  expect(screen.queryByText(/1111|2222/)).toBeNull();
});

it('reveals the old value', async () => {
  await openVersion();

  await tap('Show PIN');

  expect(screen.getByText(/1111/)).toBeVisible();
});

it('reveals the value that replaced it', async () => {
  await openVersion();

  await tap('Show PIN (new)');

  expect(screen.getByText(/2222/)).toBeVisible();
});

it('copies an old value even over the limit of the free plan', async () => {
  const phone = await openVersion([safe, changedSafe, ...manyEntries(5)]);

  await tap('Copy PIN');

  expect(phone.clipboard.text()).toBe('1111');
});

it('shows which fields were added and removed', async () => {
  await openVersion([safe, { ...safe, fields: [makeField({ label: 'Dial' })] }]);

  const shown = screen
    .getAllByText(/^(Added|Removed|Dial|PIN)$/)
    .map(({ props }) => props.children);
  expect(shown).toEqual(['PIN', 'PIN', 'Added', 'Dial', 'Removed', 'PIN']);
});

it('shows the category that came next', async () => {
  await openVersion([safe, { ...safe, category: 'note' }]);

  expect(screen.getByText('Category (new)')).toBeVisible();
  expect(screen.getByText('Note')).toBeVisible();
});

it('returns to the entry with the restored value', async () => {
  const phone = await openVersion();

  await tap('Restore this version');

  expect(screen.getByRole('button', { name: 'Edit' })).toBeVisible();
  await tap('Copy PIN');
  expect(phone.clipboard.text()).toBe('1111');
});

it('stays on the version when the restore cannot be saved', async () => {
  const phone = await openVersion();
  phone.faults.fillDisk();

  await tap('Restore this version');

  expect(screen.getByText(/Couldn’t save/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Restore this version' })).toBeEnabled();
});

it('erases a version after a confirmation', async () => {
  await openVersion();

  await tap('Erase this version');
  await tap('Erase');

  expect(screen.getByText('No earlier versions')).toBeVisible();
});

it('keeps the version when erasing is cancelled', async () => {
  await openVersion();

  await tap('Erase this version');
  await tap('Cancel');

  await tap('Back');
  expect(screen.getByText('Changed: PIN')).toBeVisible();
});

it('offers to erase a damaged version, but not to restore it', async () => {
  const phone = await openEntry(safe, { entries: [safe, changedSafe] });
  await damageKeptVersion(phone, 1);

  await chooseInMenu('Earlier versions');
  await tap('Damaged version');

  expect(screen.getByRole('button', { name: 'Erase this version' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Restore this version' })).toBeNull();
});

it('reads the versions again on "Retry" after a storage failure', async () => {
  const phone = await openEntry(safe, { entries: [safe, changedSafe] });
  phone.faults.duringCall(1, () => {
    throw new Error('disk I/O error');
  });
  await chooseInMenu('Earlier versions');

  await tap('Retry');

  expect(screen.getByText('Changed: PIN')).toBeVisible();
});

it('takes a revealed old value off the screen when the vault locks', async () => {
  const phone = await openVersion();
  await tap('Show PIN');

  await stayAway(phone, 61);

  expect(screen.queryByText(/1111/, { includeHiddenElements: true })).toBeNull();
});
