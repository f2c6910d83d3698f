import { useLayoutEffect } from 'react';

import { lockVault } from '../../actions/lock';
import { useApp } from '../../contexts/AppContext';

/** A view that was handed over also goes without being closed, when sync deletes its entry. */
export function useLockOnUnmount(isOn: boolean): void {
  const app = useApp();
  useLayoutEffect(() => (isOn ? () => lockVault(app) : undefined), [app, isOn]);
}
