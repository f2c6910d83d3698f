import type { ReactNode } from 'react';

export function PasswordChangedElsewhere(): ReactNode {
  return null;
}
