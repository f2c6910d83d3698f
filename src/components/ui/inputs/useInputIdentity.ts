import { useState } from 'react';
import { type KeyboardTypeOptions, Platform } from 'react-native';

interface InputIdentity {
  /** The input's `key`. */
  key: string | undefined;
  /** Also its `autoFocus`, so that a new input takes the focus over from the one before it. */
  isFocused: boolean;
  setFocused(isFocused: boolean): void;
}

/**
 * On Android, React Native keeps the keyboard's kind and the mask in the bits of one number, and a
 * change of kind leaves old bits behind, which can undo the mask. So each kind gets a new input.
 */
export function useInputIdentity(keyboard: KeyboardTypeOptions, isMasked = false): InputIdentity {
  const key = Platform.OS === 'android' ? keyboard : undefined;
  const [lastKey, setLastKey] = useState(key);
  const [isFocused, setFocused] = useState(false);

  if (key !== lastKey) {
    setLastKey(key);
    // Masking a value ends its editing, and the input that has gone reports no blur.
    if (isMasked) setFocused(false);
  }
  return { key, isFocused, setFocused };
}
