/** Where a stand-in keeps something that outlives a run of the app. */
export interface Slot<Value> {
  get(): Value | null;
  set(value: Value | null): void;
}

export function memorySlot<Value>(): Slot<Value> {
  let kept: Value | null = null;
  return {
    get: () => kept,
    set(value) {
      kept = value;
    },
  };
}
