import { useEffect, useState } from 'react';

import { useServices } from '../contexts/AppContext';

/** The time, kept fresh. */
export function useNow(everySeconds: number): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), everySeconds * 1000);
    return () => clearInterval(timer);
  }, [clock, everySeconds]);

  return now;
}
