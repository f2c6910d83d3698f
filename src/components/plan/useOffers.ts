import { useEffect, useState } from 'react';

import { useApp } from '../../contexts/AppContext';
import type { Plan } from '../../services/billing';
import type { StoreFailure } from '../../store/planStore';

/** With neither a chosen plan nor a failure, the store has yet to answer. */
export interface Offers {
  plans: Plan[];
  chosen: Plan | undefined;
  failure: StoreFailure | null;
  choose(plan: Plan): void;
  retry(): void;
}

export function useOffers(): Offers {
  const { plan } = useApp();
  const [answer, setAnswer] = useState<Plan[] | StoreFailure | null>(null);
  const [choice, choose] = useState<Plan>();

  useEffect(() => {
    if (answer === null) void plan.offers().then(setAnswer);
  }, [answer, plan]);

  const plans = Array.isArray(answer) ? answer : [];
  return {
    plans,
    chosen: choice ?? plans.find(({ period }) => period === 'year') ?? plans[0],
    failure: Array.isArray(answer) ? null : answer,
    choose,
    retry: () => setAnswer(null),
  };
}
