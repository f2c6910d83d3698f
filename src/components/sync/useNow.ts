import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/AppContext';

/** The time, read again every second. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  return now;
}
