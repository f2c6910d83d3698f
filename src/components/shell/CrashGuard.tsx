import type { ReactNode } from 'react';

export function CrashGuard({ children }: { children: ReactNode }): ReactNode {
  return children;
}
