import { useState, type ReactNode } from 'react';

import type { OnProgress } from '../../vault/slices';
import { Progress } from '../ui/Progress';

export interface TrackedProgress {
  /** The progress bar. Null unless tracked work has reported and is still running. */
  bar: ReactNode;
  track<Result>(work: (onProgress: OnProgress) => Promise<Result>): Promise<Result>;
}

export function useProgress(label: string): TrackedProgress {
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);

  return {
    bar: progress && <Progress label={label} {...progress} />,
    track: (work) =>
      work((done, total) => setProgress({ done, total })).finally(() => setProgress(null)),
  };
}
