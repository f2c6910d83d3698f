import { useState, type ReactNode } from 'react';

import { Progress } from '../components/ui/feedback/Progress';
import { useServices } from '../contexts/AppContext';
import type { OnProgress } from '../lib/slices';

/** The screen is drawn again at each step, which holds the work up. */
const STEPS = 20;

export interface TrackedProgress {
  /** The progress bar. Null unless tracked work has reported and is still running. */
  bar: ReactNode;
  track<Result>(work: (onProgress: OnProgress) => Promise<Result>): Promise<Result>;
}

export function useProgress(label: string): TrackedProgress {
  const { screenGuard } = useServices();
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);

  function advance(done: number, total: number): void {
    setProgress((shown) => {
      const isSameStep = shown?.total === total && Math.abs(done - shown.done) < total / STEPS;
      return isSameStep && done < total ? shown : { done, total };
    });
  }

  return {
    bar: progress && <Progress label={label} {...progress} />,
    track: (work) => screenGuard.keepAwakeDuring(work(advance)).finally(() => setProgress(null)),
  };
}
