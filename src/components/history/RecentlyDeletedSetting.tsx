import type { ReactNode } from 'react';

export function RecentlyDeletedSetting(): ReactNode {
  return null;
}
