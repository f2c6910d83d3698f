import type { RefObject } from 'react';
import { AccessibilityInfo, TextInput, type HostInstance } from 'react-native';

/**
 * An effect can run before the phone has mounted its views, and a screen reader passes over a view
 * that is still hidden, transparent or off the screen. This outlasts a sheet's slide.
 */
const SETTLING_MILLISECONDS = 300;

/** Moves a screen reader's focus, once the screen is still. Calling the result cancels that. */
export function moveReaderTo(view: RefObject<HostInstance | null>): () => void {
  const timer = setTimeout(() => {
    // An input that has opened the keyboard has taken the reader along.
    if (!view.current || TextInput.State.currentlyFocusedInput()) return;
    AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
  }, SETTLING_MILLISECONDS);
  return () => clearTimeout(timer);
}
