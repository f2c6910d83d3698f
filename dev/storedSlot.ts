import { memorySlot, type Slot } from './standIns/slot';
import { preferences } from '../src/services/device/preferences';

/** A slot whose value survives a restart. */
export async function storedSlot<Value>(name: string): Promise<Slot<Value>> {
  const key = `standIn.${name}`;
  const memory = memorySlot<Value>();
  memory.set(JSON.parse((await preferences.get(key)) ?? 'null'));
  return {
    get: memory.get,
    set(value) {
      memory.set(value);
      void preferences.set(key, JSON.stringify(value));
    },
  };
}
