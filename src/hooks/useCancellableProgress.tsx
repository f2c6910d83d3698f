import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProgress } from './useProgress';
import { useSnackbar } from '../components/ui/feedback/Snackbar';
import { Button } from '../components/ui/inputs/Button';
import { Column } from '../components/ui/layout/Column';
import { Row } from '../components/ui/layout/Row';
import { CancelledError } from '../lib/progress';
import type { OnProgress } from '../lib/slices';
import { VaultLockedError } from '../security/vaultKey';

export interface CancellableProgress {
  /** The progress bar, with its Cancel button. */
  bar: ReactNode;
  /** Gives `stopped`, and says why, after Cancel, a lock or leaving the screen. */
  track<Result>(work: (onProgress: OnProgress) => Promise<Result>): Promise<Result | 'stopped'>;
}

/** For work that saves nothing when its `onProgress` throws. */
export function useCancellableProgress(label: string): CancellableProgress {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const progress = useProgress(label);
  const isCancelled = useRef(false);

  function cancel(): void {
    isCancelled.current = true;
  }

  useEffect(() => cancel, []);

  const track: CancellableProgress['track'] = (work) => {
    isCancelled.current = false;
    return progress
      .track((advance) =>
        work((done, total) => {
          if (isCancelled.current) throw new CancelledError();
          advance(done, total);
        }),
      )
      .catch(explainStop);
  };

  function explainStop(error: unknown): 'stopped' {
    if (error instanceof CancelledError) showSnackbar(t('backup.cancelled'), 'info');
    else if (error instanceof VaultLockedError) showSnackbar(t('backup.stoppedByLock'), 'warning');
    else throw error;
    return 'stopped';
  }

  const bar = progress.bar && (
    <Row gap="md">
      <Column grow>{progress.bar}</Column>
      <Button label={t('common.cancel')} variant="secondary" size="small" onPress={cancel} />
    </Row>
  );
  return { bar, track };
}
