import { useEffect, useState } from 'react';

import { useApp } from '../../contexts/AppContext';
import { isLinkCodeSpent } from '../../sync/invitation';

const ASK_EVERY_MS = 3000;

/** Asks the server, for as long as the link code is valid, whether another device has used it. */
export function useIsCodeSpent(code: string, isValid: boolean): boolean {
  const { connection } = useApp();
  const [isSpent, setSpent] = useState(false);

  useEffect(() => {
    if (isSpent || !isValid) return;
    const timer = setInterval(async () => {
      if (await isLinkCodeSpent(connection, code).catch(() => false)) setSpent(true);
    }, ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [code, connection, isSpent, isValid]);

  return isSpent;
}
