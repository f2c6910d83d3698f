import { useState } from 'react';

import type { StoreResult } from './StoreNotice';
import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import type { Plan } from '../../services/billing';

type Request = 'buy' | 'restore';

export interface Checkout {
  /** What the store is still working on. It takes one request at a time. */
  pending: Request | null;
  result: StoreResult | null;
  send(request: Request): void;
  retry(): void;
}

export function useCheckout(chosen: Plan | undefined): Checkout {
  const { plan } = useApp();
  const [latest, setLatest] = useState<Request>('buy');
  const [result, setResult] = useState<StoreResult | null>(null);

  const { run, busy } = useTask(async (request: Request) => {
    setLatest(request);
    setResult(null);
    if (request === 'restore') setResult(await plan.restore());
    else if (chosen) setResult(await plan.buy(chosen.productId));
  });

  return { pending: busy ? latest : null, result, send: run, retry: () => run(latest) };
}
