import type { ReactNode } from 'react';

export default function RestoreScreen(): ReactNode {
  return null;
}
