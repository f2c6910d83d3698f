import type { ReactNode } from 'react';

export function SyncSetting(): ReactNode {
  return null;
}
