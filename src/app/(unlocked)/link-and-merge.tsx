import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CodeStep } from '../../components/link/CodeStep';
import { LinkFinished } from '../../components/link/LinkFinished';
import { LinkStep } from '../../components/link/LinkStep';
import { MergeStep } from '../../components/link/MergeStep';
import type { Claim } from '../../sync/invitation';

const STEPS = 4;

/** Links a device that has a vault, and merges its entries in. */
export default function LinkAndMergeScreen(): ReactNode {
  const [ownPassword, setOwnPassword] = useState<string | null>(null);
  const [claim, setClaim] = useState<Claim | null>(null);
  const [isLinked, setLinked] = useState(false);
  const place = { steps: STEPS, onBack: router.back };

  if (isLinked) return <LinkFinished steps={STEPS} />;
  if (ownPassword === null) return <MergeStep step={1} {...place} onConfirmed={setOwnPassword} />;
  if (!claim) return <CodeStep step={2} {...place} onClaimed={setClaim} />;
  return (
    <LinkStep
      step={3}
      steps={STEPS}
      onBack={() => setClaim(null)}
      claim={claim}
      ownPassword={ownPassword}
      onLinked={() => setLinked(true)}
    />
  );
}
