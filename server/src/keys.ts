import { createHash } from 'node:crypto';

import type { RescueKey, SpaceKey } from './store';

export function spaceKeyOf(vaultId: string): SpaceKey {
  return sha256(vaultId);
}

export function rescueKeyOf(rescueId: string): RescueKey {
  return sha256(rescueId);
}

function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
