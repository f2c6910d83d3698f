import type { ReactNode } from 'react';

export function AboutSection(): ReactNode {
  return null;
}
