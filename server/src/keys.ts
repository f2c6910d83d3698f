import { createHash } from 'node:crypto';

import type { RescueKey, SpaceKey } from './store';

export function spaceKeyOf(vaultId: string): SpaceKey {
  return sha256(vaultId);
}

export function rescueKeyOf(rescueId: string): RescueKey {
  return sha256(rescueId);
}

/** A key as the database's columns hold it. */
export function keyBytes(key: SpaceKey | RescueKey): Buffer {
  return Buffer.from(key, 'hex');
}

function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
