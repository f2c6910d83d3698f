import type { StandInLifecycle } from './lifecycle';

export interface Permission {
  /** What the user answers to the prompt, or has since chosen in the phone's settings. */
  allowed: boolean;
  /** The system asks only once. */
  wasAsked: boolean;
  request(): Promise<boolean>;
}

export function createPermission(lifecycle: StandInLifecycle): Permission {
  const permission: Permission = {
    allowed: true,
    wasAsked: false,
    async request() {
      if (!permission.wasAsked) await lifecycle.showPrompt();
      permission.wasAsked = true;
      return permission.allowed;
    },
  };
  return permission;
}
