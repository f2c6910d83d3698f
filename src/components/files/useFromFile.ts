import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { App } from '../../actions/app';
import { useApp } from '../../contexts/AppContext';
import type { FileRef } from '../../vault/model/fileRef';
import { useExpectedFrom } from '../sync/useExpectedFrom';

type Load = (app: App, file: FileRef) => Promise<Uint8Array | null>;

export type Loaded = Uint8Array | 'loading' | 'notArrived' | 'damaged' | 'failed';

type Outcome = Uint8Array | 'absent' | 'failed';

/** Decrypts something of a file for as long as the screen shows, and again when parts of it arrive. */
export function useFromFile(file: FileRef, load: Load, { isPaused = false } = {}): Loaded {
  const app = useApp();
  const arrivals = useStore(app.files, (state) => state.arrivals[file.id]);
  const [result, setResult] = useState<{ id: string; outcome: Outcome }>();

  useEffect(() => {
    if (isPaused) return;
    let isWanted = true;
    const show = (outcome: Outcome): void => {
      if (isWanted) setResult({ id: file.id, outcome });
    };
    load(app, file).then(
      (bytes) => show(bytes ?? 'absent'),
      () => show('failed'),
    );
    return () => {
      isWanted = false;
    };
  }, [app, arrivals, file, isPaused, load]);

  const outcome = result?.id === file.id ? result.outcome : 'loading';
  // Only an absent file is asked about, because the answer takes a search of every entry.
  const expectedFrom = useExpectedFrom(outcome === 'absent' ? file : null);
  if (outcome !== 'absent') return outcome;
  return expectedFrom ? 'notArrived' : 'damaged';
}
