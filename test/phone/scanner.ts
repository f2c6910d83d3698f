import { useEffect } from 'react';

import type { StandInLifecycle } from '../../dev/standIns/lifecycle';
import { createListeners } from '../../dev/standIns/listeners';
import { createPermission, type Permission } from '../../dev/standIns/permission';
import type { Scanner, ViewfinderProps } from '../../src/services/scanner';

export interface StandInScanner extends Scanner {
  permission: Permission;
  /** Holds a QR code in front of the camera. Only a viewfinder that is on screen sees it. */
  scan(text: string): void;
}

export function createScanner(lifecycle: StandInLifecycle): StandInScanner {
  const permission = createPermission(lifecycle);
  const viewfinders = createListeners<string>();

  function Viewfinder({ onScan }: ViewfinderProps): null {
    useEffect(() => viewfinders.add(onScan), [onScan]);
    return null;
  }

  return { permission, requestPermission: permission.request, Viewfinder, scan: viewfinders.tell };
}
