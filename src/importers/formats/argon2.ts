import type { Argon2Parameters, Crypto } from '../../services/crypto';
import { ImportError } from '../importError';

/** More would get the app killed on many phones. */
const MAX_KIBIBYTES = 512 * 1024;
/** Memory times passes. This takes a phone about a minute. */
const MAX_WORK = 32 * 1024 * 1024;
/** RFC 9106 asks for this many bytes of salt, and for as many kibibytes in each lane. */
const LEAST = 8;

/** Checks what a file asks for before any work is done. */
export function checkedArgon2(
  crypto: Crypto,
  parameters: Argon2Parameters,
): (password: Uint8Array) => Promise<Uint8Array> {
  const { salt, kibibytes, passes, lanes } = parameters;
  const areCounts = [kibibytes, passes, lanes].every(
    (count) => Number.isInteger(count) && count > 0,
  );
  if (!areCounts || salt.length < LEAST || kibibytes < LEAST * lanes)
    throw new ImportError('damaged');
  if (kibibytes > MAX_KIBIBYTES || kibibytes * passes > MAX_WORK)
    throw new ImportError('tooMuchWork');
  return (password) => crypto.argon2(password, parameters);
}
