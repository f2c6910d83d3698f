import type { OnProgress } from './slices';

/** Long work is stopped by its `OnProgress`, which throws this at the next report. */
export class CancelledError extends Error {
  override name = 'CancelledError';
}

/** Reports a stage of some work as the `length` units after `start`, out of the work's `total`. */
export function stageOf(
  onProgress: OnProgress | undefined,
  { start, length, total }: { start: number; length: number; total: number },
): OnProgress {
  return (done, ofStage) => {
    const fraction = ofStage > 0 ? done / ofStage : 1;
    onProgress?.(start + Math.round(fraction * length), total);
  };
}

/** One progress bar for two stages, of these lengths. */
export function twoStages(
  onProgress: OnProgress | undefined,
  first: number,
  second: number,
): [OnProgress, OnProgress] {
  const total = first + second;
  return [
    stageOf(onProgress, { start: 0, length: first, total }),
    stageOf(onProgress, { start: first, length: second, total }),
  ];
}
