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

/** Goes from any tab to the place in Settings that shows the row with this title. */
export async function showSetting(title: string) {
  await openTab('Settings');
  await screen.findAllByText(title);
}

export async function openSetting(title: string, role = 'button') {
  await showSetting(title);
  await tap(title, role);
}

/** Goes from a row in Settings to the Vault tab, whose name depends on the language. */
export function leaveSettings(vaultTab = 'Vault') {
  return openTab(vaultTab);
}
