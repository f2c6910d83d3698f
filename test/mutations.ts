/** An edit that removes no given length overwrites, which leaves a ZIP's offsets right. */
export function applyEdit(bytes, { position, insertion, removed }) {
  const at = position % (bytes.length + 1);
  const rest = bytes.subarray(at + (removed ?? insertion.length));
  return Buffer.concat([bytes.subarray(0, at), insertion, rest]);
}

export function withBitFlipped(bytes: Uint8Array, bit: number) {
  const changed = Buffer.from(bytes);
  changed[Math.floor(bit / 8)] ^= 1 << (bit % 8);
  return changed;
}
