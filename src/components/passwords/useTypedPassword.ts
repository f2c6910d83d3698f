import { useEffect, useState } from 'react';

import { useApp } from '../../contexts/AppContext';

/** State for a password, emptied on leaving the app so that it is not there for the next person. */
export function useTypedPassword(): [password: string, setPassword: (password: string) => void] {
  const { presence } = useApp();
  const [password, setPassword] = useState('');

  useEffect(
    () =>
      presence.subscribe(({ departures }, before) => {
        if (departures !== before.departures) setPassword('');
      }),
    [presence],
  );
  return [password, setPassword];
}
