import dayjs from 'dayjs';
import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from '../contexts/AppContext';
import type { Unsubscribe } from '../services/system';

/** The start of the local day. Unlike `useNow`, it draws nothing again until the day changes. */
export function useToday(): Date {
  const { clock } = useServices();
  const start = useSyncExternalStore(everyMinute, () =>
    dayjs(clock.now()).startOf('day').valueOf(),
  );
  return useMemo(() => new Date(start), [start]);
}

function everyMinute(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, 60_000);
  return () => clearInterval(timer);
}
