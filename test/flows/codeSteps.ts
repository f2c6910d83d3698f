import { screen } from '@testing-library/react-native';

import { QrCode } from '../../src/components/ui/text/QrCode';
import { tap, type } from '../user';

export async function enterCode(code: string) {
  await type('Link code or rescue code', code);
  await tap('Continue');
}

/** What the QR code on the screen holds. */
export function shownCode(): string {
  return screen.UNSAFE_getByType(QrCode).props.value;
}
