import type { ReactNode } from 'react';

export default function AnalysisScreen(): ReactNode {
  return null;
}
