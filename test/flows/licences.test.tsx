import { screen } from '@testing-library/react-native';

import { openApp } from '../app';
import { openSetting, tap } from '../user';

async function openLicences() {
  await openApp();
  await openSetting('Licences');
}

it("opens a library's full licence from the list", async () => {
  await openLicences();

  await tap(/^abort-controller/);

  expect(screen.getByRole('heading', { name: 'abort-controller' })).toBeVisible();
  expect(screen.getByText(/Copyright \(c\) 2017 Toru Nagashima/)).toBeVisible();
  expect(screen.getByText(/^Permission is hereby granted/)).toBeVisible();
});

it('returns to the list from a licence', async () => {
  await openLicences();
  await tap(/^abort-controller/);

  await tap('Back');

  expect(screen.getByRole('heading', { name: 'Licences' })).toBeVisible();
});
