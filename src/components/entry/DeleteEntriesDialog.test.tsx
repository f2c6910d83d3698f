import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { DeleteEntriesDialog } from './DeleteEntriesDialog';
import { manyEntries } from '../../../test/entries';
import { renderWithKit } from '../../../test/renderWithKit';
import { openVault, titlesOf } from '../../../test/stores';
import { tap } from '../../../test/user';
import { useApp, useServices } from '../../contexts/AppContext';

jest.mock('../../contexts/AppContext');

const entries = manyEntries(3);

function Question() {
  const [isOpen, setOpen] = useState(true);
  return isOpen && <DeleteEntriesDialog entries={entries} onDeleted={() => setOpen(false)} />;
}

async function askAboutThree() {
  jest.useRealTimers();
  const app = await openVault({ entries });
  jest.useFakeTimers();
  useApp.mockReturnValue(app);
  useServices.mockReturnValue(app.services);
  renderWithKit(<Question />);
  return app;
}

async function deleteThree() {
  const app = await askAboutThree();
  await tap('Delete');
  await tap('Yes, delete');
  return app;
}

it('asks about several entries by their count', async () => {
  await askAboutThree();

  expect(screen.getByRole('heading', { name: 'Delete 3 entries?' })).toBeVisible();
});

it('deletes them all, and says how many', async () => {
  const app = await deleteThree();

  expect(titlesOf(app)).toEqual([]);
  expect(screen.getByText('3 entries deleted')).toBeVisible();
});

it('brings them all back with one Undo', async () => {
  const app = await deleteThree();

  await tap('Undo');

  expect(titlesOf(app)).toHaveLength(3);
  expect(screen.getByText('3 entries restored')).toBeVisible();
});
