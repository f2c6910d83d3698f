import { useState } from 'react';

import { useTask, type Task } from '../../hooks/useTask';

interface TaskWithProblem<Args extends unknown[], Problem> extends Task<Args> {
  /** What `explain` made of the last run's failure. Null again once the next run starts. */
  problem: Problem | null;
}

/** A `useTask` whose failure stays on the page, where a snackbar would go too soon. */
export function useTaskWithProblem<Args extends unknown[], Problem>(
  work: (...args: Args) => Promise<unknown>,
  explain: (error: unknown) => Problem,
): TaskWithProblem<Args, Problem> {
  const [problem, setProblem] = useState<Problem | null>(null);

  function start(...args: Args): Promise<unknown> {
    setProblem(null);
    return work(...args);
  }

  return { ...useTask(start, (error) => setProblem(explain(error))), problem };
}
