import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openApp } from '../app';
import { openTab } from '../user';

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
