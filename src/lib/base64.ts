interface Base64 {
  toBase64(bytes: Uint8Array): string;
  fromBase64(text: string): Uint8Array;
}

/** Undefined unless the text is base64 to the letter. */
export function decodeBase64(native: Base64, text: string): Uint8Array | undefined {
  try {
    const bytes = native.fromBase64(text);
    return native.toBase64(bytes) === text ? bytes : undefined;
  } catch {
    // Native decoders differ in what they refuse, and what they pass over.
    return undefined;
  }
}
