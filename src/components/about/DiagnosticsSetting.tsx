import type { ReactNode } from 'react';

export function DiagnosticsSetting(): ReactNode {
  return null;
}
