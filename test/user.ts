import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Lets work in progress finish. It moves the clock by only a few milliseconds. */
export async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(20));
}

export async function wait(seconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

export async function tap(name: Name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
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
