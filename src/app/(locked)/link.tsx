import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CodeStep } from '../../components/link/CodeStep';
import { LinkStep } from '../../components/link/LinkStep';
import type { Claim } from '../../sync/invitation';

/** Links a device that has no vault yet. */
export default function LinkScreen(): ReactNode {
  const [claim, setClaim] = useState<Claim | null>(null);

  if (!claim) return <CodeStep step={1} steps={2} onBack={router.back} onClaimed={setClaim} />;
  return <LinkStep step={2} steps={2} onBack={() => setClaim(null)} claim={claim} />;
}
