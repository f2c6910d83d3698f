import { AccessibilityInfo } from 'react-native';

import { wait } from '../user';

/** Lets the screen settle, and names each view that the reader was moved to since the last call. */
export async function readerMoves(): Promise<string[]> {
  await wait(1);
  const send = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);
  const moves = send.mock.calls.filter(([, event]) => event === 'focus');
  send.mockClear();
  return moves.map(([{ props }]) => props.accessibilityLabel ?? props.children);
}
