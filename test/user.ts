import { act, fireEvent, screen } from '@testing-library/react-native';

import { TAP_GUARD_MILLISECONDS } from '../src/components/ui/inputs/useTapGuard';

type Name = string | RegExp;

/** Lets work in progress finish. It moves the clock by only a few milliseconds. */
export async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(20));
}

export async function wait(seconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

/** Like a user who reads first, it waits for a control that is guarded against a double tap. */
export async function tap(name: Name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  if (control.props.accessibilityState?.disabled) await wait(TAP_GUARD_MILLISECONDS / 1000);
  fireEvent.press(control);
  await settle();
}

export async function tapInTurn(...names: Name[]) {
  for (const name of names) await tap(name);
}

export async function doubleTap(name: Name) {
  const button = await screen.findByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await settle();
}

export async function hold(name: Name) {
  fireEvent(await screen.findByRole('button', { name }), 'longPress');
  await settle();
}

/** Replaces the text of the input with this label. */
export async function type(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function openTab(name: string) {
  return tap(name, 'tab');
}

/** The pages under Settings, and their rows. */
const SETTINGS_PAGES = {
  'Backups and import': [
    'Automatic backups',
    'Export backup',
    'Check a backup',
    'Import backup',
    'Import from another app',
  ],
  Preferences: ['Theme', 'Language', 'Expiry reminders', 'Last four digits'],
  Privacy: ['Anonymous diagnostics'],
  About: ['Rate the app', 'Send feedback', 'Licences'],
};

async function leaveSettingsPage(back = 'Back') {
  if (screen.queryByRole('button', { name: back })) await tap(back);
}

/** Goes from any tab, or from a page under Settings, to where the row with this title is. */
export async function showSetting(title: string) {
  await leaveSettingsPage();
  await openTab('Settings');
  const [page] = Object.entries(SETTINGS_PAGES).find(([, rows]) => rows.includes(title)) ?? [];
  if (page) await tap(page);
  await screen.findAllByText(title);
}

export async function openSetting(title: string, role = 'button') {
  await showSetting(title);
  await tap(title, role);
}

/** Goes from a row in Settings to the Vault tab. The names depend on the language. */
export async function leaveSettings({ back = 'Back', vaultTab = 'Vault' } = {}) {
  await leaveSettingsPage(back);
  await openTab(vaultTab);
}
