import { createListeners } from './listeners';
import type { AppConfig } from '../../src/services/support';
import type { AppPresence, Clock, Lifecycle } from '../../src/services/system';

export interface StandInLifecycle extends Lifecycle {
  moveTo(presence: AppPresence): void;
  /** The user goes to another app. iOS passes through `inactive` on the way. */
  leave(): void;
  comeBack(): void;
  /** iOS suspends the app at once, so that JavaScript hears of its leaving only on return. */
  suspendDuring(absence: () => void): void;
  /** A biometric, permission or store prompt comes and goes. */
  showPrompt(): Promise<void>;
  /** A picker, share sheet or composer comes and goes. iOS stays active under these. */
  showSheet(): Promise<void>;
  /** Keeps the next prompt or sheet up until `action` has finished. */
  duringNextSystemUi(action: () => unknown): void;
}

export function createLifecycle(platform: AppConfig['platform'], clock: Clock): StandInLifecycle {
  const isAndroid = platform === 'android';
  const listeners = createListeners<AppPresence>();
  const plannedActions: (() => unknown)[] = [];
  let presence: AppPresence = 'active';
  let userIsAway = false;
  let leftAt = 0;

  function moveTo(next: AppPresence): void {
    if (next === presence) return;
    presence = next;
    if (next === 'background') leftAt = clock.uptime();
    listeners.tell(next);
  }

  function travelTo(destination: AppPresence): void {
    userIsAway = destination === 'background';
    if (!isAndroid && presence !== destination) moveTo('inactive');
    moveTo(destination);
  }

  function suspendDuring(absence: () => void): void {
    presence = 'background';
    leftAt = clock.uptime();
    absence();
    listeners.tell('background');
    travelTo('active');
  }

  async function showSystemUi(presenceUnderIt: AppPresence): Promise<void> {
    const coversTheApp = presence === 'active';
    if (coversTheApp) moveTo(presenceUnderIt);
    await plannedActions.shift()?.();
    if (coversTheApp && presence === presenceUnderIt && !userIsAway) moveTo('active');
  }

  return {
    systemUiCausesBackground: isAndroid,
    current: () => presence,
    leftAt: () => leftAt,
    onChange: listeners.add,
    moveTo,
    leave: () => travelTo('background'),
    comeBack: () => travelTo('active'),
    suspendDuring,
    showPrompt: () => showSystemUi(isAndroid ? 'background' : 'inactive'),
    showSheet: () => showSystemUi(isAndroid ? 'background' : 'active'),
    duringNextSystemUi: (action) => void plannedActions.push(action),
  };
}
