import { Platform, type KeyboardTypeOptions, type TextInputProps } from 'react-native';

import type { DraftField } from '../../vault/editing/draft';
import { isPhoneRole, isRole, type Role } from '../../vault/model/roles';

const CAPITALS: Partial<Record<Role, TextInputProps['autoCapitalize']>> = {
  cardholder: 'words',
  fullName: 'words',
  surname: 'words',
  givenNames: 'words',
  issuer: 'words',
  bank: 'words',
  nationality: 'words',
  birthPlace: 'words',
  country: 'words',
  usedFor: 'sentences',
  question: 'sentences',
  sex: 'sentences',
  bankCode: 'characters',
  classes: 'characters',
};

/** Anything else may be a secret, and gets no capital that the user did not ask for. */
export function capitalsFor({ role }: DraftField): TextInputProps['autoCapitalize'] {
  return (isRole(role) && CAPITALS[role]) || 'none';
}

/** Undefined leaves the choice to the input, which gives a secret a keyboard that alters nothing. */
export function keyboardFor(
  { kind, role }: DraftField,
  isMasked: boolean,
): KeyboardTypeOptions | undefined {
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
      if (isPhoneRole(role) && !isMasked) return 'phone-pad';
      // A network's name or a document's number may be in any script.
      return 'default';
    case 'multiline':
      // Android's keyboard for secrets has no key for a new line.
      return isIos ? undefined : 'default';
    case 'password':
      return undefined;
  }
}
