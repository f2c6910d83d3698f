/** Calls are named by service and method: `keychain.read`, `crypto.pbkdf2`, `sql.run`. */
export interface Faults {
  /** Every asynchronous service call so far. */
  calls: string[];
  /** Those of them that tried to write. */
  writes: string[];
  /** Fails the nth write from now. The next one is 1. */
  failWrite(nth: number): void;
  /** Fails every write but a removal, until `freeDisk`. */
  fillDisk(): void;
  freeDisk(): void;
  /** Starts `action` while the app waits for its nth call from now, which then carries on. */
  duringCall(nth: number, action: () => unknown): void;
  /** Keeps every call of this name waiting, until the function that it returns is called. */
  hold(name: string): () => void;
}

/** The side of the faults that the services pass through. */
export interface Gate {
  passCall(name: string): Promise<void>;
  passWrite(name: string): void;
}

export function createFaults(): { faults: Faults; gate: Gate } {
  const calls: string[] = [];
  const writes: string[] = [];
  const failingWrites = new Set<number>();
  const plannedActions = new Map<number, () => unknown>();
  const holds = new Map<string, Promise<void>>();
  let diskIsFull = false;

  const faults: Faults = {
    calls,
    writes,
    failWrite: (nth) => void failingWrites.add(writes.length + nth),
    fillDisk() {
      diskIsFull = true;
    },
    freeDisk() {
      diskIsFull = false;
    },
    duringCall: (nth, action) => void plannedActions.set(calls.length + nth, action),
    hold(name) {
      let release: () => void;
      holds.set(name, new Promise((resolve) => (release = resolve)));
      return () => release();
    },
  };

  const gate: Gate = {
    async passCall(name) {
      calls.push(name);
      const action = plannedActions.get(calls.length);
      await holds.get(name);
      // Not awaited: the action may itself be queued behind this call.
      action?.();
    },
    passWrite(name) {
      writes.push(name);
      const lacksRoom = diskIsFull && !name.endsWith('.remove');
      if (lacksRoom || failingWrites.has(writes.length)) throw new Error('The disk is full.');
    },
  };

  return { faults, gate };
}
