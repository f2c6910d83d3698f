import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../components/ui/feedback/Snackbar';
import { VaultLockedError } from '../security/vaultKey';
import { PlanLimitError } from '../vault/plan';
import { VaultDamagedError } from '../vault/storage/database';

export interface Task<Args extends unknown[] = []> {
  run(...args: Args): Promise<void>;
  busy: boolean;
}

/**
 * Runs what a button does. A second tap is ignored while the first is at work. The free plan's
 * limit opens the paywall, and a damaged file the repair. Any other failure is shown: by
 * `onFailure`, or else as a failed save.
 */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onFailure?: (error: unknown) => void,
): Task<Args> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [busy, setBusy] = useState(false);
  // Two taps can arrive before the render that `busy` asks for.
  const isRunning = useRef(false);

  function fail(error: unknown): void {
    if (error instanceof VaultLockedError) return;
    if (error instanceof PlanLimitError) router.navigate('/paywall');
    else if (error instanceof VaultDamagedError) router.navigate('/repair');
    else if (onFailure) onFailure(error);
    else showSnackbar(t('common.notSaved'), 'danger');
  }

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    await work(...args).catch(fail);
    isRunning.current = false;
    setBusy(false);
  }

  return { run, busy };
}
