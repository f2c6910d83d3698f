import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { App } from '../../actions/app';
import { useApp } from '../../contexts/AppContext';
import type { FileRef } from '../../vault/model/fileRef';

type Load = (app: App, file: FileRef) => Promise<Uint8Array | null>;

/** `absent` means that the file has not arrived, or is damaged. */
export type Loaded = Uint8Array | 'loading' | 'absent' | 'failed';

/** Decrypts something of a file for as long as the screen shows, and again when parts of it arrive. */
export function useFromFile(file: FileRef, load: Load, { isPaused = false } = {}): Loaded {
  const app = useApp();
  const arrivals = useStore(app.files, (state) => state.arrivals[file.id]);
  const [result, setResult] = useState<{ id: string; loaded: Loaded }>();

  useEffect(() => {
    if (isPaused) return;
    let isWanted = true;
    const show = (loaded: Loaded): void => {
      if (isWanted) setResult({ id: file.id, loaded });
    };
    load(app, file).then(
      (bytes) => show(bytes ?? 'absent'),
      () => show('failed'),
    );
    return () => {
      isWanted = false;
    };
  }, [app, arrivals, file, isPaused, load]);

  return result?.id === file.id ? result.loaded : 'loading';
}
