import type { ReactNode } from 'react';

export function SyncNotices(): ReactNode {
  return null;
}
