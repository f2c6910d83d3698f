import * as v from 'valibot';

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export function toJsonBytes(value: unknown): Uint8Array {
  return encoder.encode(JSON.stringify(value));
}

export function fromJsonBytes(bytes: Uint8Array): unknown {
  return JSON.parse(decoder.decode(bytes));
}

/** Null when it is not JSON of this shape. The errors are dropped, because they quote the text. */
export function parseJsonBytes<Value>(
  schema: v.GenericSchema<unknown, Value>,
  bytes: Uint8Array,
): Value | null {
  try {
    return v.parse(schema, fromJsonBytes(bytes));
  } catch {
    return null;
  }
}
