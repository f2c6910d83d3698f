import type { ComponentProps, ReactNode } from 'react';

import { Button } from '../ui/inputs/Button';
import { useTapGuard } from '../ui/inputs/useTapGuard';

/** For a step that must be read. Its button stands where the last one's did, so a double tap would skip it. */
export function GuardedButton({ disabled, ...props }: ComponentProps<typeof Button>): ReactNode {
  const guard = useTapGuard({ startsUp: true });
  return <Button {...props} disabled={disabled || guard.isUp} />;
}
