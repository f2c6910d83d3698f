import { screen } from '@testing-library/react-native';

import { makeContent } from '../files';
import { tap } from '../user';
import { openViewer } from '../viewing';

const photo = () => makeContent('photo.jpg', 2048);

it('goes on to the next file', async () => {
  await openViewer({ Front: photo(), Back: photo() });

  await tap('Next file');

  expect(screen.getByRole('heading', { name: 'Back' })).toBeVisible();
  expect(screen.getByText('2 of 2 · 2 kB')).toBeVisible();
});
