import { encode } from 'uqr';

/** The margin that the QR standard asks for, in modules. */
const QUIET_ZONE = 4;

/** The rows of a QR code. True is dark. */
export function qrModules(text: string): boolean[][] {
  return encode(text, { ecc: 'M', border: QUIET_ZONE }).data;
}
