import { useCallback, useEffect, useState } from 'react';

/** Longer than the gap in a double tap, and shorter than it takes to read a question. */
export const TAP_GUARD_MILLISECONDS = 500;

interface TapGuard {
  /** Keep the control disabled while this is true. It ends by itself. */
  isUp: boolean;
  raise(): void;
}

/** For a control that appears or slides under the finger, where a double tap would press it too. */
export function useTapGuard({ startsUp }: { startsUp: boolean }): TapGuard {
  const [isUp, setUp] = useState(startsUp);

  useEffect(() => {
    if (!isUp) return;
    const timer = setTimeout(() => setUp(false), TAP_GUARD_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [isUp]);

  const raise = useCallback(() => setUp(true), []);
  return { isUp, raise };
}
