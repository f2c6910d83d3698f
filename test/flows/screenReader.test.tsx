import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { passport } from './fileSteps';
import { openApp, openEntry } from '../app';
import { pinEntry } from '../entries';
import { readerMoves } from '../phone/screenReader';
import { openTab, tap } from '../user';

it("puts a tab's role into words only for VoiceOver", async () => {
  await openApp();

  const tab = screen.getByRole('tab', { name: 'Generator' });

  expect(tab.props.accessibilityValue.text).toBe(Platform.select({ ios: 'Tab 2 of 4' }));
});

it('reads the strength meter and its rating as one', async () => {
  await openApp();

  await openTab('Generator');

  expect(screen.getByLabelText(/strength: Strong$/i)).toBeVisible();
});

it('returns to the button that opened a sheet', async () => {
  await openApp({ entries: [pinEntry('Bike lock', '7310'), pinEntry('Safe', '4821')] });
  await tap('Sort');
  await readerMoves();

  await tap('Close');

  expect(await readerMoves()).toEqual(['Sort']);
});

it('moves into an overlay that fills the screen', async () => {
  await openEntry(passport);
  await tap('Add a photo or file');
  await readerMoves();

  await tap('Take a photo');

  expect(await readerMoves()).toEqual(['Take a photo']);
});
