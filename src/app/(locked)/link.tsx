import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CodeStep } from '../../components/sync/CodeStep';
import { LinkStep } from '../../components/sync/LinkStep';
import type { Invitation } from '../../sync/invitation';

/** Links a device that has no vault yet. */
export default function LinkScreen(): ReactNode {
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const place = { steps: 2, onBack: router.back };

  if (!invitation) return <CodeStep step={1} {...place} onClaimed={setInvitation} />;
  return <LinkStep step={2} {...place} invitation={invitation} />;
}
