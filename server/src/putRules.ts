import { hasRoom, type Usage, usageAfter } from './quota';
import type { WireBlob } from '../../src/sync/wire';

export interface PutRequest {
  blob: WireBlob;
  /** From `If-Match`. */
  expectedNonce?: string;
  /** From `If-None-Match: *`. */
  mustBeNew?: boolean;
}

export interface SpaceState extends Usage {
  erased: boolean;
}

export type Verdict =
  { outcome: 'written'; usage: Usage } | { outcome: 'unchanged' | 'erased' | 'stale' | 'full' };

export type PutOutcome = Verdict['outcome'];

/** Decides a PUT for every store. On `written`, the store saves the blob and the new usage. */
export function judgePut(
  space: SpaceState,
  stored: WireBlob | undefined,
  request: PutRequest,
): Verdict {
  if (space.erased) return { outcome: 'erased' };
  // A client whose answer was lost repeats its PUT, with a precondition that no longer holds.
  if (stored && isSameBlob(stored, request.blob)) return { outcome: 'unchanged' };
  if (!preconditionHolds(stored, request)) return { outcome: 'stale' };
  if (!hasRoom(space, stored, request.blob)) return { outcome: 'full' };
  return { outcome: 'written', usage: usageAfter(space, stored, request.blob) };
}

function preconditionHolds(stored: WireBlob | undefined, request: PutRequest): boolean {
  if (!stored) return request.expectedNonce === undefined;
  if (request.mustBeNew) return false;
  if (request.expectedNonce !== undefined) return request.expectedNonce === stored.nonce;
  return request.blob.revision > stored.revision;
}

function isSameBlob(a: WireBlob, b: WireBlob): boolean {
  return (
    a.nonce === b.nonce &&
    a.revision === b.revision &&
    a.updatedAt === b.updatedAt &&
    a.deleted === b.deleted &&
    a.ciphertext === b.ciphertext
  );
}
