import type { ReactNode } from 'react';

export function PlanSection(): ReactNode {
  return null;
}
