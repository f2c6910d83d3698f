import { encode, renderSVG } from 'uqr';

/** The border is the margin that the QR standard asks for, in modules. */
const OPTIONS = { ecc: 'M', border: 4 } as const;

/** The rows of a QR code. True is dark. */
export function qrModules(text: string): boolean[][] {
  return encode(text, OPTIONS).data;
}

export function qrSvg(text: string): string {
  return renderSVG(text, OPTIONS);
}
