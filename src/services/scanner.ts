import type { ComponentType } from 'react';

export interface ViewfinderProps {
  /** May be called many times while a code is in view. */
  onScan(text: string): void;
  /** The camera did not start. */
  onFailure(): void;
}

/** Reads QR codes with the camera. */
export interface Scanner {
  /** Prompts if the system still allows that. True when the camera may be used. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
