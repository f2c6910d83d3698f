import { useEffect } from 'react';

import type { StandInLifecycle } from '../../dev/standIns/lifecycle';
import { createListeners } from '../../dev/standIns/listeners';
import { createPermission, type Permission } from '../../dev/standIns/permission';
import type { Scanner, ViewfinderProps } from '../../src/services/scanner';

export interface StandInScanner extends Scanner {
  permission: Permission;
  /** Holds a QR code in front of the camera. Only a viewfinder that is on screen sees it. */
  scan(text: string): void;
  /** The camera of the viewfinder that is on screen fails, as when another app takes it. */
  fail(): void;
}

export function createScanner(lifecycle: StandInLifecycle): StandInScanner {
  const permission = createPermission(lifecycle);
  const viewfinders = createListeners<string>();
  const failures = createListeners();

  function Viewfinder({ onScan, onFailure }: ViewfinderProps): null {
    useEffect(() => viewfinders.add(onScan), [onScan]);
    useEffect(() => failures.add(onFailure), [onFailure]);
    return null;
  }

  return {
    permission,
    requestPermission: permission.request,
    Viewfinder,
    scan: viewfinders.tell,
    fail: failures.tell,
  };
}
