import { encode, renderSVG } from 'uqr';

/** The border is the margin that the QR standard asks for, in modules. */
const OPTIONS = { ecc: 'M', border: 4 } as const;

/** Far more than a real network or key needs, and well within what a QR code holds. */
const MAX_BYTES = 1000;

export function fitsQrCode(text: string): boolean {
  return new TextEncoder().encode(text).length <= MAX_BYTES;
}

/** The rows of a QR code. True is dark. */
export function qrModules(text: string): boolean[][] {
  return encode(text, OPTIONS).data;
}

export function qrSvg(text: string): string {
  return renderSVG(text, OPTIONS);
}
