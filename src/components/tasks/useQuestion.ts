import { useEffect, useState } from 'react';

export interface OpenQuestion<Subject> {
  subject: Subject;
  answer(isYes: boolean): void;
}

interface Question<Subject> {
  /** Resolves to the user's answer. */
  ask(subject: Subject): Promise<boolean>;
  /** For the dialog to show. Null while nothing is being asked. */
  open: OpenQuestion<Subject> | null;
}

/** Lets work that is under way wait for a yes or a no. */
export function useQuestion<Subject>(): Question<Subject> {
  const [open, setOpen] = useState<OpenQuestion<Subject> | null>(null);

  // A screen that closes unanswered, as at a lock, counts as a no.
  useEffect(() => () => open?.answer(false), [open]);

  async function ask(subject: Subject): Promise<boolean> {
    const isYes = await new Promise<boolean>((answer) => setOpen({ subject, answer }));
    setOpen(null);
    return isYes;
  }

  return { ask, open };
}
