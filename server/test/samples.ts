import { randomBytes } from 'node:crypto';

import type { Report } from '../../src/diagnostics/report';
import type { WireBlob, WireRescue } from '../../src/sync/wire';

export const randomBase64 = (bytes: number) => randomBytes(bytes).toString('base64');
export const newVaultId = () => randomBytes(32).toString('base64url');
export const newPairingId = newVaultId;
export const bearer = (vaultId: string) => ({ authorization: `Bearer ${vaultId}` });

export const newSealed = (bytes = 48) => ({
  nonce: randomBase64(12),
  ciphertext: randomBase64(bytes),
});

export const newRescue = (changes: Partial<WireRescue> = {}): WireRescue => ({
  id: newVaultId(),
  ...newSealed(),
  ...changes,
});

const newId = () => randomBytes(16).toString('base64url').slice(0, 21);

export const newFileId = newId;
export const newPart = (bytes = 48) => new Uint8Array(randomBytes(bytes));

export const newBlob = (changes: Partial<WireBlob> = {}): WireBlob => ({
  id: newId(),
  revision: 1,
  updatedAt: '2026-03-01T09:30:00.000Z',
  deleted: false,
  ...newSealed(),
  ...changes,
});

/** The next revision of a blob, sealed afresh. */
export const edited = (blob: WireBlob, changes: Partial<WireBlob> = {}) =>
  newBlob({ id: blob.id, revision: blob.revision + 1, ...changes });

export const usageReport: Report = {
  appVersion: '1.0.0',
  platform: 'ios',
  event: { name: 'unlock', method: 'biometrics' },
};

export const crashReport: Report = {
  ...usageReport,
  event: {
    name: 'crash',
    errorClass: 'TypeError',
    frames: [{ functionName: 'saveEntry', line: 1, column: 482_113 }],
  },
};
