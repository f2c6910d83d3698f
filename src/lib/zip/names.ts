/** The upper half of code page 437. */
const DOS_LETTERS =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

/** Folders, and what macOS adds to a ZIP by itself. */
const CLUTTER = /\/$|(?:^|\/)__MACOSX\/|\.DS_Store$/;

/** The UTF-8 flag is no guide: without it macOS writes UTF-8 too, and Windows a DOS code page. */
export function decodeName(bytes: Uint8Array): string {
  return (asUtf8(bytes) ?? asDosText(bytes)).replaceAll('\\', '/');
}

export function isClutter(name: string): boolean {
  return CLUTTER.test(name);
}

function asUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

function asDosText(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => DOS_LETTERS[byte - 128] ?? String.fromCharCode(byte)).join('');
}
