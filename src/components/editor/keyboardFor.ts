import { Platform, type KeyboardTypeOptions } from 'react-native';

import type { FieldKind } from '../../vault/model/entry';

/** Undefined leaves the choice to the input, which gives a secret a keyboard that alters nothing. */
export function keyboardFor(kind: FieldKind, isMasked: boolean): KeyboardTypeOptions | undefined {
  const isIos = Platform.OS === 'ios';
  switch (kind) {
    case 'number':
    case 'pin':
      return 'number-pad';
    case 'date':
      // These two pads have a slash and a dash. Android's cannot mask.
      if (isIos) return 'numbers-and-punctuation';
      return isMasked ? 'default' : 'phone-pad';
    case 'text':
      // A network's name or a document's number may be in any script.
      return 'default';
    case 'multiline':
      // Android's keyboard for secrets has no key for a new line.
      return isIos ? undefined : 'default';
    case 'password':
      return undefined;
  }
}
